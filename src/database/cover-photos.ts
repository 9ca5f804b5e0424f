import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Photo } from '@/domain/photo';
import type { TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

import { photos, records, rooms } from './schema';

export type RoomCoverPhoto = Photo & { roomId: string };

const candidates = alias(photos, 'candidates');

/**
 * Returns, for each room with a photo at `timePoint`, the first photo of its oldest whole-room record,
 * else of its oldest record. Each search follows `records_by_location` and stops at its first match.
 */
export function listRoomCoverPhotos(
  database: Database,
  residenceId: string,
  timePoint: TimePoint,
): RoomCoverPhoto[] {
  const selectFirstPhotoId = (condition?: SQL): SQL =>
    database
      .select({ id: candidates.id })
      .from(records)
      .innerJoin(candidates, eq(candidates.recordId, records.id))
      .where(
        and(
          eq(records.residenceId, residenceId),
          eq(records.timePoint, timePoint),
          eq(records.roomId, rooms.id),
          condition,
        ),
      )
      .orderBy(records.createdAt, records.id, candidates.sortOrder)
      .limit(1)
      .getSQL();
  const coverPhotoId = sql`coalesce((${selectFirstPhotoId(eq(records.roomPart, 'wholeRoom'))}), (${selectFirstPhotoId()}))`;

  return database
    .select({ ...getTableColumns(photos), roomId: rooms.id })
    .from(rooms)
    .innerJoin(photos, eq(photos.id, coverPhotoId))
    .where(eq(rooms.residenceId, residenceId))
    .orderBy(rooms.sortOrder, rooms.id)
    .all();
}
