import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { ChipGroup, OptionChip } from '@/components/option-chip';
import type { Option } from '@/components/option-sheet';
import { getRoomOptions } from '@/components/room-options';
import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import { listResidences } from '@/database/residences';
import { listRooms } from '@/database/rooms';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import { useDatabaseQuery } from '@/features/data/use-database-query';

import type { MoveDestination } from './move-condition-records';

type MoveRecordsSheetProps = {
  recordCount: number;
  sourceResidenceId: string;
  onMove(destination: MoveDestination): void;
  onClose(): void;
};

export function MoveRecordsSheet({
  recordCount,
  sourceResidenceId,
  onMove,
  onClose,
}: MoveRecordsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [residenceId, setResidenceId] = useState(sourceResidenceId);
  const [roomId, setRoomId] = useState<string | null | undefined>();
  const [timePoint, setTimePoint] = useState<TimePoint | undefined>();
  const { residences, rooms } = useDatabaseQuery(['moveDestinations', residenceId], ({ database }) => ({
    residences: listResidences(database),
    rooms: listRooms(database, residenceId),
  }));

  const isOtherResidence = residenceId !== sourceResidenceId;
  const isRoomMissing = isOtherResidence && roomId === undefined;
  const hasChange = roomId !== undefined || timePoint !== undefined;
  const unchangedOption = { value: undefined, label: t('recordSelection.unchanged') };

  function selectResidence(selectedId: string): void {
    if (selectedId !== residenceId) setRoomId(undefined);
    setResidenceId(selectedId);
  }

  return (
    <Sheet
      title={t('recordSelection.moveTitle', { count: recordCount })}
      onClose={onClose}
      footer={
        <>
          {isRoomMissing && <InlineMessage type="hint" message={t('recordSelection.roomRequired')} />}
          <Button
            label={t('recordSelection.confirmMove')}
            isDisabled={isRoomMissing || !hasChange}
            onPress={() =>
              onMove({ room: roomId === undefined ? undefined : { residenceId, roomId }, timePoint })
            }
          />
        </>
      }
    >
      {residences.length > 1 && (
        <ChoiceSection
          label={t('terms.residence')}
          options={residences.map(({ id, name }) => ({ value: id, label: name }))}
          value={residenceId}
          onSelect={selectResidence}
        />
      )}
      <ChoiceSection
        label={t('terms.room')}
        options={[...(isOtherResidence ? [] : [unchangedOption]), ...getRoomOptions(t, rooms)]}
        value={roomId}
        onSelect={setRoomId}
      />
      <ChoiceSection
        label={t('terms.timePointLabel')}
        options={[
          unchangedOption,
          ...TIME_POINTS.map((value) => ({ value, label: t(`terms.timePoint.${value}`) })),
        ]}
        value={timePoint}
        onSelect={setTimePoint}
      />
    </Sheet>
  );
}

type ChoiceSectionProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
};

function ChoiceSection<Value>({ label, options, value, onSelect }: ChoiceSectionProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={label} />
      <ChipGroup>
        {options.map((option) => (
          <OptionChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            accessibilityLabel={[label, option.label].join(t('common.listSeparator'))}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
