import { err, ok, type Result } from 'neverthrow';

import { listPendingCaptures } from '@/database/pending-captures';
import { listRecordCounts } from '@/database/record-counts';
import { appendRoom, deleteRoom, listRooms, updateRoom } from '@/database/rooms';
import { runInTransaction, type DatabaseError, type DatabaseServices } from '@/database/transaction';
import { clamp } from '@/domain/clamp';
import type { Room } from '@/domain/room';
import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

export type DeleteRoomError = DatabaseError | { type: 'roomNotEmpty' };

export function addRoom(
  services: DatabaseServices & Pick<Services, 'system'>,
  fields: Pick<Room, 'residenceId' | 'kind' | 'name'>,
): Result<void, DatabaseError> {
  return runInTransaction(services, (transaction) =>
    appendRoom(transaction, { ...fields, id: services.system.createId() }),
  );
}

export function renameRoom(
  services: DatabaseServices,
  roomId: string,
  name: string | null,
): Result<void, DatabaseError> {
  return runInTransaction(services, (transaction) => updateRoom(transaction, roomId, { name }));
}

/** Moves `room` by `offset` positions, at most to either end, and returns its new index. */
export function moveRoom(
  services: DatabaseServices,
  room: Room,
  offset: number,
): Result<number, DatabaseError> {
  return runInTransaction(services, (transaction) => {
    const roomIds = listRooms(transaction, room.residenceId).map(({ id }) => id);
    const newIndex = clamp(roomIds.indexOf(room.id) + offset, 0, roomIds.length - 1);
    const orderedIds = roomIds.filter((id) => id !== room.id);
    orderedIds.splice(newIndex, 0, room.id);
    // Every room is renumbered, because a restore can leave two rooms with the same sortOrder.
    orderedIds.forEach((id, sortOrder) => updateRoom(transaction, id, { sortOrder }));
    return newIndex;
  });
}

/** A shot that awaits processing counts as a record of its destination room. */
export function isRoomEmpty(database: Database, room: Room): boolean {
  const hasRecords = listRecordCounts(database, room.residenceId).some(({ roomId }) => roomId === room.id);
  const hasPendingCaptures = listPendingCaptures(database).some(
    ({ destination }) => destination.type !== 'draft' && destination.location.roomId === room.id,
  );
  return !hasRecords && !hasPendingCaptures;
}

export function deleteEmptyRoom(services: DatabaseServices, room: Room): Result<void, DeleteRoomError> {
  return runInTransaction(services, (transaction) => {
    const isEmpty = isRoomEmpty(transaction, room);
    if (isEmpty) deleteRoom(transaction, room.id);
    return isEmpty;
  }).andThen((isDeleted) => (isDeleted ? ok() : err({ type: 'roomNotEmpty' as const })));
}
