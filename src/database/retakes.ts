import { and, count, eq, exists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Reference, RetakeStatus } from '@/domain/capture-plan';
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
  const isRetaken = matchRetakenPhoto(database);
  const roomCounts = database
    .select({
      roomId: rooms.id,
      totalCount: count(),
      remainingCount: sql<number>`count(*) filter (where not ${photos.isRetakeSkipped} and not ${isRetaken})`,
      skippedCount: sql<number>`count(*) filter (where ${photos.isRetakeSkipped} and not ${isRetaken})`,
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

/** Returns the residence's move-in photos in the order in which they are retaken within a room. */
export function listReferences(
  database: Database,
  residenceId: string,
): (Reference & { recordId: string; roomId: string | null })[] {
  return database
    .select({
      photoId: photos.id,
      recordId: records.id,
      roomId: records.roomId,
      roomPart: records.roomPart,
      status: sql<RetakeStatus>`case
        when ${matchRetakenPhoto(database)} then 'retaken'
        when ${photos.isRetakeSkipped} then 'skipped'
        else 'remaining' end`,
    })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .where(matchRecordFilter({ residenceId, timePoint: 'moveIn' }))
    .orderBy(records.createdAt, records.id, photos.sortOrder)
    .all();
}

function matchRetakenPhoto(database: Database): SQL {
  return exists(
    database
      .select({ isFound: sql`1` })
      .from(retakes)
      .where(eq(retakes.referencePhotoId, photos.id)),
  );
}
