import { listPendingCapturesOfResidence } from '@/database/pending-captures';
import { listRecordedParts } from '@/database/recorded-parts';
import { getRecord } from '@/database/records';
import { getActiveResidence, getResidence } from '@/database/residences';
import { listReferences } from '@/database/retakes';
import { getRoom, listRooms } from '@/database/rooms';
import type { RecordDestination } from '@/domain/capture-destination';
import type { Reference, RoomPlan } from '@/domain/capture-plan';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import type { TimePoint } from '@/domain/time-point';
import type { CaptureServices } from '@/photos/capture-queue';

export type CapturePlan = {
  residence: Residence;
  timePoint: TimePoint;
  rooms: RoomPlan[];
  /** The one move-in record to retake, or null for a run through the residence. */
  retakeRecordId: string | null;
};

/** Returns the plan of a run through the active residence. Shots that await their import count as stored. */
export function loadResidencePlan(services: CaptureServices, timePoint: TimePoint): CapturePlan | null {
  const residence = getActiveResidence(services.database);
  if (residence === null) return null;
  const rooms = listRooms(services.database, residence.id);
  const plan = loadPlan(services, { residence, timePoint, retakeRecordId: null }, [...rooms, null]);
  // Whole home is not a room, so the run includes it only for its move-in photos.
  return {
    ...plan,
    rooms: plan.rooms.filter(({ room, references }) => room !== null || references.length > 0),
  };
}

/** Returns the plan of a single retake, or null when `retakeRecordId` is not a move-in record. */
export function loadRecordPlan(services: CaptureServices, retakeRecordId: string): CapturePlan | null {
  const { database } = services;
  const record = getRecord(database, retakeRecordId);
  const residence = record && getResidence(database, record.residenceId);
  if (record?.timePoint !== 'moveIn' || residence === null) return null;
  const room = record.roomId === null ? null : getRoom(database, record.roomId);
  return loadPlan(services, { residence, timePoint: 'preMoveOut', retakeRecordId }, [room]);
}

function loadPlan(
  services: CaptureServices,
  subject: Omit<CapturePlan, 'rooms'>,
  rooms: readonly (Room | null)[],
): CapturePlan {
  const { residence, timePoint, retakeRecordId } = subject;
  const pendingDestinations = listPendingDestinations(services, residence.id, timePoint);
  const recordedParts = [
    ...listRecordedParts(services.database, { residenceId: residence.id, timePoint }),
    ...pendingDestinations.map(({ location, roomPart }) => ({ roomId: location.roomId, roomPart })),
  ];
  const pendingRetakeIds = new Set(
    pendingDestinations.flatMap((pending) => (pending.type === 'retake' ? pending.referencePhotoId : [])),
  );
  const references = timePoint === 'preMoveOut' ? listReferences(services.database, residence.id) : [];

  function getRoomPlan(room: Room | null): RoomPlan {
    const isInRoom = ({ roomId }: { roomId: string | null }): boolean => roomId === (room?.id ?? null);
    const roomParts = recordedParts.filter(isInRoom);
    return {
      room,
      references: references
        .filter(isInRoom)
        .filter(({ recordId }) => retakeRecordId === null || recordId === retakeRecordId)
        .map(({ photoId, roomPart, status }): Reference => ({
          photoId,
          roomPart,
          status: pendingRetakeIds.has(photoId) ? 'retaken' : status,
        })),
      isRecorded: roomParts.length > 0,
      coveredParts: roomParts.flatMap(({ roomPart }) => roomPart ?? []),
    };
  }

  return { ...subject, rooms: rooms.map(getRoomPlan) };
}

function listPendingDestinations(
  { captureQueue, database }: CaptureServices,
  residenceId: string,
  timePoint: TimePoint,
): RecordDestination[] {
  return listPendingCapturesOfResidence(database, residenceId)
    .filter(({ id }) => !captureQueue.capturingIds.has(id))
    .flatMap(({ destination }) => (destination.type === 'draft' ? [] : destination))
    .filter(({ location }) => location.timePoint === timePoint);
}
