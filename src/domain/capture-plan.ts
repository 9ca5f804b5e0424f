import type { Room } from './room';
import type { RoomPart } from './room-part';

/** Ordered by how much the photo needs a retake. */
const RETAKE_STATUSES = ['remaining', 'skipped', 'retaken'] as const;
export type RetakeStatus = (typeof RETAKE_STATUSES)[number];

export type Reference = { photoId: string; roomPart: RoomPart | null; status: RetakeStatus };

/** The state of one room at the time point being photographed. */
export type RoomPlan = {
  /** Null is Whole home. */
  room: Room | null;
  /** The move-in photos to retake, in order. Empty unless the time point is Before move-out. */
  references: Reference[];
  isRecorded: boolean;
  coveredParts: RoomPart[];
};

export type CaptureStep = {
  roomId: string | null;
  /** Null is continuous capture. */
  referencePhotoId: string | null;
  /** The following steps visit the references with this status or an earlier one in RETAKE_STATUSES. */
  scope: RetakeStatus;
};

export function getRoomId({ room }: RoomPlan): string | null {
  return room?.id ?? null;
}

export function countReferences({ references }: RoomPlan, status: RetakeStatus): number {
  return references.filter((reference) => reference.status === status).length;
}

/** A room with move-in photos is complete when none remains; any other room, when it has a record. */
export function isRoomIncomplete(plan: RoomPlan): boolean {
  return findOpenStep(plan, 'remaining') !== null;
}

/** Returns the first step of an incomplete room, else the first skipped photo. */
export function findFirstStep(plans: readonly RoomPlan[]): CaptureStep | null {
  return findStepInRooms(plans, 'remaining') ?? findStepInRooms(plans, 'skipped');
}

/** Returns where a room that the user chose starts. A complete room starts in continuous capture. */
export function getRoomStep(plan: RoomPlan): CaptureStep {
  return findFirstStep([plan]) ?? getContinuousStep(getRoomId(plan));
}

export function getContinuousStep(roomId: string | null): CaptureStep {
  return { roomId, referencePhotoId: null, scope: 'remaining' };
}

/** Looks only forward, so the result does not depend on whether `step` itself is already stored. */
export function findNextStep(plans: readonly RoomPlan[], step: CaptureStep): CaptureStep | null {
  const roomIndex = plans.findIndex((plan) => getRoomId(plan) === step.roomId);
  const references = plans[roomIndex]?.references ?? [];
  const referenceIndex = references.findIndex(({ photoId }) => photoId === step.referencePhotoId);
  const nextReference = references.slice(referenceIndex + 1).find(matchScope(step.scope));
  if (nextReference !== undefined) return { ...step, referencePhotoId: nextReference.photoId };
  return findStepInRooms(plans.slice(roomIndex + 1), step.scope);
}

export function findStepInRooms(plans: readonly RoomPlan[], scope: RetakeStatus): CaptureStep | null {
  return plans.map((plan) => findOpenStep(plan, scope)).find((step) => step !== null) ?? null;
}

function findOpenStep(plan: RoomPlan, scope: RetakeStatus): CaptureStep | null {
  const roomId = getRoomId(plan);
  if (plan.references.length === 0) {
    return scope === 'remaining' && !plan.isRecorded ? getContinuousStep(roomId) : null;
  }
  const reference = plan.references.find(matchScope(scope));
  return reference === undefined ? null : { roomId, referencePhotoId: reference.photoId, scope };
}

function matchScope(scope: RetakeStatus): (reference: Reference) => boolean {
  return ({ status }) => RETAKE_STATUSES.indexOf(status) <= RETAKE_STATUSES.indexOf(scope);
}
