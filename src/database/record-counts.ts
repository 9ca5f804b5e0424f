import { count, eq, sql, type SQL } from 'drizzle-orm';

import type { TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

import { records } from './schema';

export type RecordCount = {
  timePoint: TimePoint;
  roomId: string | null;
  recordCount: number;
  /** Null when none of the records has an amount. */
  claimTotalYen: number | null;
};

/** Returns one row per time point and room that has records. Reads only the `records_by_location` index. */
export function listRecordCounts(database: Database, residenceId: string): RecordCount[] {
  return listRecordCountsWhere(database, eq(records.residenceId, residenceId));
}

export function listRecordCountsWhere(database: Database, condition: SQL | undefined): RecordCount[] {
  return database
    .select({
      timePoint: records.timePoint,
      roomId: records.roomId,
      recordCount: count(),
      claimTotalYen: sql<number | null>`sum(${records.claimAmountYen})`,
    })
    .from(records)
    .where(condition)
    .groupBy(records.timePoint, records.roomId)
    .all();
}
