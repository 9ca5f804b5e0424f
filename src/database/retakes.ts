import { and, count, eq, isNull, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Reference, RetakeStatus } from '@/domain/capture-plan';
import type { Database } from '@/services/database-driver';

import { matchRecordFilter } from './records';
import { photos, recordLinks, records, rooms } from './schema';

export type RetakeProgress = {
  /** Move-in photos that are neither retaken nor skipped. */
  remainingCount: number;
  /** Move-in photos that were skipped and not retaken since. */
  skippedCount: number;
  /** The first room with a remaining photo. Null when there is none, or when only Whole home has one. */
  nextRoomId: string | null;
};

const retakes = alias(photos, 'retakes');
const linkedRecords = alias(records, 'linked_records');

/** Counts the residence's move-in photos that are not retaken, in one statement. */
export function getRetakeProgress(database: Database, residenceId: string): RetakeProgress {
  const roomCounts = database
    .select({
      roomId: records.roomId,
      remainingCount: sql<number>`count(*) filter (where not ${photos.isRetakeSkipped})`,
      skippedCount: sql<number>`count(*) filter (where ${photos.isRetakeSkipped})`,
    })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .leftJoin(rooms, eq(rooms.id, records.roomId))
    .where(and(matchRecordFilter({ residenceId, timePoint: 'moveIn' }), matchNotRetaken(database)))
    .groupBy(records.roomId)
    .orderBy(isNull(records.roomId), rooms.sortOrder, rooms.id)
    .all();

  const sumColumn = (column: 'remainingCount' | 'skippedCount'): number =>
    roomCounts.reduce((sum, row) => sum + row[column], 0);
  return {
    remainingCount: sumColumn('remainingCount'),
    skippedCount: sumColumn('skippedCount'),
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
        when not ${matchNotRetaken(database)} then 'retaken'
        when ${photos.isRetakeSkipped} then 'skipped'
        else 'remaining' end`,
    })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .where(matchRecordFilter({ residenceId, timePoint: 'moveIn' }))
    .orderBy(records.createdAt, records.id, photos.sortOrder)
    .all();
}

/** For a query that joins `records` and `photos`. */
function matchNotRetaken(database: Database): SQL | undefined {
  const pairedPhotos = database
    .select({ isFound: sql`1` })
    .from(retakes)
    .where(eq(retakes.referencePhotoId, photos.id));
  // A link made in the editor pairs no photos, so that record stands for the whole move-in record.
  const manuallyLinkedRecords = database
    .select({ id: linkedRecords.id })
    .from(recordLinks)
    .innerJoin(linkedRecords, eq(linkedRecords.id, recordLinks.recordId))
    .innerJoin(retakes, eq(retakes.recordId, linkedRecords.id))
    .where(and(eq(recordLinks.earlierRecordId, photos.recordId), eq(linkedRecords.timePoint, 'preMoveOut')))
    .groupBy(recordLinks.recordId)
    .having(eq(count(retakes.referencePhotoId), 0));
  return and(notExists(pairedPhotos), notExists(manuallyLinkedRecords));
}
