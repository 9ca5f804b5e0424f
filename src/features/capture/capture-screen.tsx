import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { useFeedback } from '@/components/use-feedback';
import {
  findFirstStep,
  findStepInRooms,
  getRoomId,
  getRoomStep,
  type CaptureStep,
  type RoomPlan,
} from '@/domain/capture-plan';
import { TIME_POINTS } from '@/domain/time-point';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { NotFoundScreen } from '@/features/navigation/not-found-screen';
import { routes } from '@/features/navigation/routes';
import { NoRoomsState } from '@/features/room-management/no-rooms-state';

import { CaptureCamera } from './capture-camera';
import { CaptureSummary } from './capture-summary';
import { loadRecordPlan, loadResidencePlan, type CapturePlan } from './load-capture-plan';
import { useCaptureFlow } from './use-capture-flow';

type CaptureParameters = { timePoint?: string; roomId?: string; retakeRecordId?: string };

export function CaptureScreen(): ReactElement {
  const { roomId, retakeRecordId, ...parameters } = useLocalSearchParams<CaptureParameters>();
  const timePoint = TIME_POINTS.find((candidate) => candidate === parameters.timePoint) ?? 'moveIn';
  const plan = useDatabaseQuery(['capturePlan', timePoint, retakeRecordId], (services) =>
    retakeRecordId === undefined
      ? loadResidencePlan(services, timePoint)
      : loadRecordPlan(services, retakeRecordId),
  );
  if (plan === null) return <NotFoundScreen />;

  const [firstRoomPlan] = plan.rooms;
  if (firstRoomPlan === undefined) return <NoRoomsScreen />;
  if (retakeRecordId !== undefined && firstRoomPlan.references.length === 0) {
    // A memo-only record has nothing to overlay, so its linked record is made in the editor.
    const location = { roomId: getRoomId(firstRoomPlan), timePoint: plan.timePoint };
    return <Redirect href={routes.addRecord({ ...location, earlierRecordId: retakeRecordId })} />;
  }
  const firstStep = findRequestedStep(plan, roomId) ?? getRoomStep(firstRoomPlan);
  return <CaptureRun plan={plan} firstRoomPlan={firstRoomPlan} firstStep={firstStep} />;
}

function findRequestedStep(
  { rooms, retakeRecordId }: CapturePlan,
  roomId: string | undefined,
): CaptureStep | null {
  // A single retake includes the skipped photos, and repeats a record that is already complete.
  if (retakeRecordId !== null) return findStepInRooms(rooms, 'skipped') ?? findStepInRooms(rooms, 'retaken');
  const requestedRoom = rooms.find((roomPlan) => getRoomId(roomPlan) === roomId);
  return requestedRoom === undefined ? findFirstStep(rooms) : getRoomStep(requestedRoom);
}

type CaptureRunProps = { plan: CapturePlan; firstRoomPlan: RoomPlan; firstStep: CaptureStep };

/** A run through the residence ends with its summary. A single retake returns to where it started. */
function CaptureRun({ plan, firstRoomPlan, firstStep }: CaptureRunProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const flow = useCaptureFlow(plan, firstRoomPlan, firstStep);
  const shouldLeave = flow.isFinished && plan.retakeRecordId !== null;

  const leaveCamera = useEffectEvent(() => {
    if (flow.shutter.shots.length > 0) showSuccess(t('capture.retakeSaved'));
    navigateBack();
  });
  useEffect(() => {
    if (shouldLeave) leaveCamera();
  }, [shouldLeave]);

  if (shouldLeave) return <Screen>{null}</Screen>;
  return flow.isFinished ? <CaptureSummary flow={flow} /> : <CaptureCamera flow={flow} />;
}

function NoRoomsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="" exitType="close" />
      <ScreenBody>
        <NoRoomsState onAddRoom={() => router.replace(routes.manageRooms())} />
      </ScreenBody>
    </Screen>
  );
}
