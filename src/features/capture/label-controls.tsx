import Check from 'lucide-react-native/icons/check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoLabel } from '@/components/photo-label';
import { SYMPTOMS } from '@/domain/condition-record';
import { getRoomParts } from '@/domain/room-part';
import { getSymptomName } from '@/i18n/labels';

import { CameraChip, ChipStrip } from './camera-chip';
import type { CaptureFlow } from './use-capture-flow';

type FlowProps = { flow: CaptureFlow };

export function PartStrip({ flow: { roomPlan, label, changeLabel } }: FlowProps): ReactElement | null {
  const { t } = useTranslation();
  if (roomPlan.room === null) return null;
  return (
    <ChipStrip
      key={roomPlan.room.id}
      label={t('terms.part')}
      isFirstSelected={label.roomPart === 'wholeRoom'}
    >
      {getRoomParts(roomPlan.room.kind).map((roomPart) => {
        const name = t(`terms.roomPart.${roomPart}`);
        const isCovered = roomPlan.coveredParts.includes(roomPart);
        return (
          <CameraChip
            key={roomPart}
            label={name}
            accessibilityLabel={
              isCovered ? [name, t('terms.recorded')].join(t('common.listSeparator')) : name
            }
            icon={isCovered ? Check : undefined}
            isSelected={roomPart === label.roomPart}
            onPress={() => changeLabel({ roomPart })}
          />
        );
      })}
    </ChipStrip>
  );
}

export function SymptomStrip({ flow: { label, changeLabel } }: FlowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipStrip label={t('terms.symptomLabel')} isFirstSelected={label.symptom === null}>
      {[null, ...SYMPTOMS].map((symptom) => (
        <CameraChip
          key={String(symptom)}
          label={getSymptomName(t, symptom)}
          background="transparent"
          isSelected={symptom === label.symptom}
          onPress={() => changeLabel({ symptom })}
        />
      ))}
    </ChipStrip>
  );
}

/** Says what the next shot does, or offers a close-up of the last one. */
export function LabelHint({ flow }: FlowProps): ReactElement | null {
  const { t } = useTranslation();
  const { label, closeUpTarget, roomPlan } = flow;
  if (label.closeUpRecordId !== null) return <PhotoLabel label={t('capture.hint.closeUp')} />;
  if (label.symptom !== null) return <PhotoLabel label={t('capture.hint.symptom')} />;
  if (closeUpTarget !== null) {
    const { roomPart, symptom, recordId } = closeUpTarget;
    return (
      <CameraChip
        label={t('capture.addCloseUp')}
        icon={ScanSearch}
        onPress={() =>
          flow.changeLabel({ roomPart: roomPart ?? label.roomPart, symptom, closeUpRecordId: recordId })
        }
      />
    );
  }
  if (flow.isShootingNewDamage) return <PhotoLabel label={t('capture.hint.newDamage')} />;
  if (roomPlan.isRecorded) return null;
  const hasNoReference = flow.plan.timePoint === 'preMoveOut' && roomPlan.references.length === 0;
  return <PhotoLabel label={t(hasNoReference ? 'capture.hint.noReference' : 'capture.hint.start')} />;
}
