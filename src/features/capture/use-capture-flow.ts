import { useRef, useState } from 'react';

import { useFeedback } from '@/components/use-feedback';
import { updatePhoto } from '@/database/photos';
import { runInTransaction } from '@/database/transaction';
import type { SymptomDestination } from '@/domain/capture-destination';
import {
  findNextStep,
  getContinuousStep,
  getRoomId,
  type CaptureStep,
  type Reference,
  type RoomPlan,
} from '@/domain/capture-plan';
import { MAX_PHOTOS_PER_RECORD, type RecordLocation } from '@/domain/condition-record';
import {
  getLabelAfterShot,
  getLabelDestination,
  INITIAL_SHOT_LABEL,
  type ShotLabel,
} from '@/domain/shot-label';
import type { CameraHandle } from '@/services/camera';
import { useServices } from '@/services/services-context';

import type { CapturePlan } from './load-capture-plan';
import type { Shot } from './load-shots';
import { useShutter, type Shutter } from './use-shutter';

export type CaptureFlow = {
  plan: CapturePlan;
  shutter: Shutter;
  step: CaptureStep;
  roomPlan: RoomPlan;
  /** The photo that the next shot retakes. Null in continuous capture and while shooting new damage. */
  reference: Reference | null;
  isShootingNewDamage: boolean;
  nextStep: CaptureStep | null;
  label: ShotLabel;
  /** The record of the last shot, while "Add close-up" can continue it. */
  closeUpTarget: SymptomDestination | null;
  isFinished: boolean;
  takeShot(camera: CameraHandle): Promise<void>;
  undoShot(shot: Shot): boolean;
  skipReference(reference: Reference): void;
  changeLabel(changes: Partial<Omit<ShotLabel, 'photoOnlyPart'>>): void;
  startNewDamage(): void;
  endNewDamage(): void;
  /** Null finishes the run. */
  goToStep(step: CaptureStep | null): void;
  finish(): void;
  resume(): void;
};

/** `firstRoomPlan` replaces a room that is deleted during the run. */
export function useCaptureFlow(
  plan: CapturePlan,
  firstRoomPlan: RoomPlan,
  firstStep: CaptureStep,
): CaptureFlow {
  const services = useServices();
  const { showSaveError } = useFeedback();
  const shutter = useShutter();
  const [step, setStep] = useState(firstStep);
  const [label, setLabel] = useState(INITIAL_SHOT_LABEL);
  const [isShootingNewDamage, setIsShootingNewDamage] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  // Cleared when the user chooses a room or new damage during the capture, because that choice must stand.
  const shouldAdvanceAfterRetake = useRef(false);

  const roomPlan = plan.rooms.find((room) => getRoomId(room) === step.roomId) ?? firstRoomPlan;
  const roomId = getRoomId(roomPlan);
  const location: RecordLocation = { residenceId: plan.residence.id, roomId, timePoint: plan.timePoint };
  const stepReference = roomPlan.references.find(({ photoId }) => photoId === step.referencePhotoId);
  const reference = isShootingNewDamage ? null : (stepReference ?? null);
  const nextStep = findNextStep(plan.rooms, step);

  function goToStep(targetStep: CaptureStep | null): void {
    shouldAdvanceAfterRetake.current = false;
    setStep(targetStep ?? getContinuousStep(roomId));
    setIsFinished(targetStep === null);
    setLabel(INITIAL_SHOT_LABEL);
    setIsShootingNewDamage(false);
  }

  async function takeRetake(camera: CameraHandle, { photoId, roomPart }: Reference): Promise<void> {
    shouldAdvanceAfterRetake.current = true;
    const isTaken = await shutter.takeShot(camera, {
      type: 'retake',
      location,
      roomPart,
      referencePhotoId: photoId,
    });
    if (isTaken && shouldAdvanceAfterRetake.current) goToStep(nextStep);
  }

  function startNewDamage(): void {
    shouldAdvanceAfterRetake.current = false;
    setIsShootingNewDamage(true);
  }

  function endNewDamage(): void {
    const isStepRetaken = shutter.shots.some(
      ({ destination }) =>
        destination.type === 'retake' && destination.referencePhotoId === step.referencePhotoId,
    );
    goToStep(isStepRetaken ? nextStep : step);
  }

  async function takeLabelledShot(camera: CameraHandle): Promise<void> {
    // The label resets at the press, so that a choice made during the capture applies to the next shot.
    // A failed shot restores it, unless the user has replaced this very object since.
    const nextLabel = { ...getLabelAfterShot(label) };
    setLabel(nextLabel);
    const isTaken = await shutter.takeShot(
      camera,
      getLabelDestination(label, location, services.system.createId()),
    );
    if (!isTaken) setLabel((currentLabel) => (currentLabel === nextLabel ? label : currentLabel));
  }

  function undoShot(shot: Shot): boolean {
    const isUndone = shutter.undoShot(shot);
    const { destination } = shot;
    if (isUndone && destination.type === 'retake') {
      goToStep({
        ...step,
        roomId: destination.location.roomId,
        referencePhotoId: destination.referencePhotoId,
      });
    }
    return isUndone;
  }

  function skipReference({ photoId }: Reference): void {
    services.haptics.playHaptic('selection');
    runInTransaction(services, (transaction) =>
      updatePhoto(transaction, photoId, { isRetakeSkipped: true }),
    ).match(() => goToStep(nextStep), showSaveError);
  }

  return {
    plan,
    shutter,
    step,
    roomPlan,
    reference,
    isShootingNewDamage,
    nextStep,
    label,
    closeUpTarget: findCloseUpTarget(shutter.shots, roomId),
    isFinished,
    takeShot: (camera) => (reference === null ? takeLabelledShot(camera) : takeRetake(camera, reference)),
    undoShot,
    skipReference,
    changeLabel: (changes) => setLabel({ ...label, closeUpRecordId: null, ...changes }),
    startNewDamage,
    endNewDamage,
    goToStep,
    finish: () => setIsFinished(true),
    resume: () => setIsFinished(false),
  };
}

function findCloseUpTarget(shots: readonly Shot[], roomId: string | null): SymptomDestination | null {
  const target = shots.at(-1)?.destination;
  if (target?.type !== 'symptom' || target.location.roomId !== roomId) return null;
  const recordShots = shots.filter(
    ({ destination }) => destination.type === 'symptom' && destination.recordId === target.recordId,
  );
  return recordShots.length < MAX_PHOTOS_PER_RECORD ? target : null;
}
