import { and, count, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/services/database-driver';

import { matchRecordFilter } from './records';
import { photos, records, rooms } from './schema';

export type RetakeProgress = {
  /** Move-in photos that are neither retaken nor skipped. */
  remainingCount: number;
  /** Move-in photos that were skipped and not retaken since. */
  skippedCount: number;
  totalCount: number;
  /** The first room with a remaining photo. */
  nextRoomId: string | null;
};

const retakes = alias(photos, 'retakes');

/** Counts the move-in photos of the residence's rooms, in one statement. Whole home is not a room. */
export function getRetakeProgress(database: Database, residenceId: string): RetakeProgress {
  const retake = database
    .select({ isFound: sql`1` })
    .from(retakes)
    .where(eq(retakes.referencePhotoId, photos.id));
  const roomCounts = database
    .select({
      roomId: rooms.id,
      totalCount: count(),
      remainingCount: sql<number>`count(*) filter (where not ${photos.isRetakeSkipped} and not exists ${retake})`,
      skippedCount: sql<number>`count(*) filter (where ${photos.isRetakeSkipped} and not exists ${retake})`,
    })
    .from(rooms)
    .innerJoin(
      records,
      and(matchRecordFilter({ residenceId, timePoint: 'moveIn' }), eq(records.roomId, rooms.id)),
    )
    .innerJoin(photos, eq(photos.recordId, records.id))
    .where(eq(rooms.residenceId, residenceId))
    .groupBy(rooms.sortOrder, rooms.id)
    .orderBy(rooms.sortOrder, rooms.id)
    .all();

  const sumColumn = (column: 'totalCount' | 'remainingCount' | 'skippedCount'): number =>
    roomCounts.reduce((sum, row) => sum + row[column], 0);
  return {
    remainingCount: sumColumn('remainingCount'),
    skippedCount: sumColumn('skippedCount'),
    totalCount: sumColumn('totalCount'),
    nextRoomId: roomCounts.find((row) => row.remainingCount > 0)?.roomId ?? null,
  };
}
