import { and, count, eq, exists, isNull, sql, type SQL } from 'drizzle-orm';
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
  totalCount: number;
  /** The first room with a remaining photo. Null when there is none, or when only Whole home has one. */
  nextRoomId: string | null;
};

const retakes = alias(photos, 'retakes');
const linkedRecords = alias(records, 'linked_records');

/** Counts the residence's move-in photos, in one statement. */
export function getRetakeProgress(database: Database, residenceId: string): RetakeProgress {
  const status = getRetakeStatusSql(database);
  const roomCounts = database
    .select({
      roomId: records.roomId,
      totalCount: count(),
      remainingCount: sql<number>`count(*) filter (where ${status} = 'remaining')`,
      skippedCount: sql<number>`count(*) filter (where ${status} = 'skipped')`,
    })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .leftJoin(rooms, eq(rooms.id, records.roomId))
    .where(matchRecordFilter({ residenceId, timePoint: 'moveIn' }))
    .groupBy(records.roomId)
    .orderBy(isNull(records.roomId), rooms.sortOrder, rooms.id)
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
      status: getRetakeStatusSql(database),
    })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .where(matchRecordFilter({ residenceId, timePoint: 'moveIn' }))
    .orderBy(records.createdAt, records.id, photos.sortOrder)
    .all();
}

function getRetakeStatusSql(database: Database): SQL<RetakeStatus> {
  const pairedPhotos = database
    .select({ id: retakes.id })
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
  return sql`case
    when ${exists(pairedPhotos)} or ${exists(manuallyLinkedRecords)} then 'retaken'
    when ${photos.isRetakeSkipped} then 'skipped'
    else 'remaining' end`;
}
