import { and, count, countDistinct, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';

import type { TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

import { photos, records } from './schema';

/** The records of one residence at any of `timePoints` in any of `roomIds`. */
export type RecordScope = {
  residenceId: string;
  timePoints: readonly TimePoint[];
  /** Null is Whole home. */
  roomIds: readonly (string | null)[];
};

export function matchRecordScope({ residenceId, timePoints, roomIds }: RecordScope): SQL | undefined {
  const nonNullRoomIds = roomIds.filter((roomId) => roomId !== null);
  return and(
    eq(records.residenceId, residenceId),
    inArray(records.timePoint, timePoints),
    or(inArray(records.roomId, nonNullRoomIds), roomIds.includes(null) ? isNull(records.roomId) : undefined),
  );
}

export function countRecordsInScope(
  database: Database,
  scope: RecordScope,
): { recordCount: number; photoCount: number } {
  const counts = database
    .select({ recordCount: countDistinct(records.id), photoCount: count(photos.id) })
    .from(records)
    .leftJoin(photos, eq(photos.recordId, records.id))
    .where(matchRecordScope(scope))
    .get();
  return counts ?? { recordCount: 0, photoCount: 0 };
}

/** Returns one row per photo, with the fields of its record that `isBillDocument` reads. */
export function listPhotoFilesInScope(
  database: Database,
  scope: RecordScope,
): Pick<
  typeof photos.$inferSelect & typeof records.$inferSelect,
  'fileUri' | 'timePoint' | 'roomId' | 'claimItemName' | 'symptom'
>[] {
  const { timePoint, roomId, claimItemName, symptom } = records;
  return database
    .select({ fileUri: photos.fileUri, timePoint, roomId, claimItemName, symptom })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .where(matchRecordScope(scope))
    .all();
}
