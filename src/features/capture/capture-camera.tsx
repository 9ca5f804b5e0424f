import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigate-back';
import { OptionSheet } from '@/components/option-sheet';
import { PhotoLabel } from '@/components/photo-label';
import { getRoomIcon } from '@/components/term-icons';
import { getRoomId, getRoomStep } from '@/domain/capture-plan';
import { routes } from '@/features/navigation/routes';
import { getRoomName, joinLabels } from '@/i18n/labels';

import { CameraFrame, type CameraContent } from './camera-frame';
import { LabelHint, PartStrip, SymptomStrip } from './label-controls';
import { getRoomStatusLabel } from './room-status';
import type { CameraAction } from './shutter-bar';
import type { CaptureFlow } from './use-capture-flow';
import { useDateHint } from './use-date-hint';
import { useRetakeContent } from './use-retake-content';

/** The camera of continuous capture and of retake. One frame serves both, so switching never restarts it. */
export function CaptureCamera({ flow }: { flow: CaptureFlow }): ReactElement {
  const { t } = useTranslation();
  const { plan, roomPlan, shutter } = flow;
  const [isRoomSheetOpen, setIsRoomSheetOpen] = useState(false);
  const dateHint = useDateHint(plan);
  const content: CameraContent = useRetakeContent(flow) ?? {
    top: <PartStrip flow={flow} />,
    hint: <LabelHint flow={flow} />,
    controls: <SymptomStrip flow={flow} />,
    action: getContinuousAction(t, flow),
  };

  function selectRoom(roomId: string | null): void {
    const selectedPlan = plan.rooms.find((candidate) => getRoomId(candidate) === roomId);
    if (selectedPlan !== undefined) flow.goToStep(getRoomStep(selectedPlan));
  }

  return (
    <>
      <CameraFrame
        {...content}
        hint={
          <>
            {dateHint !== null && shutter.shots.length === 0 && <PhotoLabel label={dateHint} />}
            {content.hint}
          </>
        }
        heading={{
          residenceName: plan.residence.name,
          title: getRoomName(t, roomPlan.room),
          subtitle: joinLabels(t, [t(`terms.timePoint.${plan.timePoint}`), getProgressLabel(t, flow)]),
          timePoint: plan.timePoint,
          onChangeRoom: plan.rooms.length > 1 ? () => setIsRoomSheetOpen(true) : undefined,
        }}
        shutter={shutter}
        onShutter={flow.takeShot}
        onUndo={flow.undoShot}
        onChoosePhotos={() => router.replace(routes.photoImport())}
        onClose={shutter.shots.length > 0 ? flow.finish : navigateBack}
      />
      {isRoomSheetOpen && (
        <OptionSheet
          title={t('terms.room')}
          options={plan.rooms.map((option) => ({
            value: getRoomId(option),
            label: getRoomName(t, option.room),
            icon: getRoomIcon(option.room),
            detail: getRoomStatusLabel(t, option),
          }))}
          value={getRoomId(roomPlan)}
          onSelect={selectRoom}
          onClose={() => setIsRoomSheetOpen(false)}
        />
      )}
    </>
  );
}

function getProgressLabel(
  t: TFunction,
  { plan, roomPlan, reference, isShootingNewDamage }: CaptureFlow,
): string {
  if (isShootingNewDamage) return t('capture.newDamage');
  const { references } = roomPlan;
  return reference === null
    ? t('capture.roomProgress', { position: plan.rooms.indexOf(roomPlan) + 1, total: plan.rooms.length })
    : t('capture.retakeProgress', { position: references.indexOf(reference) + 1, total: references.length });
}

/** Undefined in the last incomplete room, where the button is Done. */
function getContinuousAction(t: TFunction, flow: CaptureFlow): CameraAction | undefined {
  if (flow.isShootingNewDamage) {
    return {
      label: t('capture.retake'),
      accessibilityLabel: t('capture.backToRetake'),
      isDisabled: flow.shutter.isCapturing,
      onPress: flow.endNewDamage,
    };
  }
  const { nextStep } = flow;
  const nextRoomPlan = flow.plan.rooms.find((candidate) => getRoomId(candidate) === nextStep?.roomId);
  if (nextRoomPlan === undefined) return undefined;
  const room = getRoomName(t, nextRoomPlan.room);
  return {
    label: t('capture.nextRoom', { room }),
    accessibilityLabel: t('capture.nextRoomLabel', { room }),
    onPress: () => flow.goToStep(nextStep),
  };
}
