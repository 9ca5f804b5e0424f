import { eq } from 'drizzle-orm';

import type { Room } from '@/domain/room';
import type { Database } from '@/services/database-driver';

import { rooms } from './schema';

export function listRooms(database: Database, residenceId: string): Room[] {
  return database
    .select()
    .from(rooms)
    .where(eq(rooms.residenceId, residenceId))
    .orderBy(rooms.sortOrder, rooms.id)
    .all();
}

export function getRoom(database: Database, roomId: string): Room | null {
  return database.select().from(rooms).where(eq(rooms.id, roomId)).get() ?? null;
}

export function insertRoom(database: Database, room: Room): void {
  database.insert(rooms).values(room).run();
}

/** Adds the room after the residence's existing rooms. */
export function appendRoom(transaction: Database, room: Omit<Room, 'sortOrder'>): void {
  const lastRoom = listRooms(transaction, room.residenceId).at(-1);
  insertRoom(transaction, { ...room, sortOrder: (lastRoom?.sortOrder ?? -1) + 1 });
}

export function updateRoom(
  database: Database,
  roomId: string,
  changes: Partial<Pick<Room, 'name' | 'kind' | 'sortOrder'>>,
): void {
  database.update(rooms).set(changes).where(eq(rooms.id, roomId)).run();
}

/** A foreign key makes this throw while the room has records. */
export function deleteRoom(database: Database, roomId: string): void {
  database.delete(rooms).where(eq(rooms.id, roomId)).run();
}
