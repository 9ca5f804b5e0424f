import { and, count, eq, gt, or, sql } from 'drizzle-orm';

import type { BackupHistory, RecordGroup } from '@/domain/backup-reminder';
import type { Timestamp } from '@/domain/date-time';
import type { Database } from '@/services/database-driver';

import { records } from './schema';
import { getSetting, setSetting } from './settings';

/** Sorts before every timestamp. */
const MIN_TIMESTAMP = '';

/** Keyed by residence ID. */
export function getBackupHistories(database: Database): Record<string, BackupHistory> {
  return getSetting(database, 'backupHistory') ?? {};
}

export function updateBackupHistories(
  transaction: Database,
  residenceIds: readonly string[],
  changes: BackupHistory,
): void {
  const histories = getBackupHistories(transaction);
  for (const id of residenceIds) histories[id] = { ...histories[id], ...changes };
  setSetting(transaction, 'backupHistory', histories);
}

/** Counts the records that were created or edited after their residence's `savedAt`. */
export function countRecordsChangedSinceSave(
  database: Database,
  residences: readonly { id: string; savedAt?: Timestamp }[],
): number {
  const conditions = residences.map(({ id, savedAt = MIN_TIMESTAMP }) =>
    and(eq(records.residenceId, id), gt(records.updatedAt, savedAt)),
  );
  return (
    database
      .select({ rowCount: count() })
      .from(records)
      .where(or(...conditions))
      .get()?.rowCount ?? 0
  );
}

/** Reads only the `records_by_location` index. With a null `baseline`, every record is new. */
export function listRecordGroups(
  database: Database,
  residenceId: string,
  baseline: Timestamp | null,
): RecordGroup[] {
  return database
    .select({
      timePoint: records.timePoint,
      roomId: records.roomId,
      recordCount: count(),
      newRecordCount: sql<number>`sum(${gt(records.createdAt, baseline ?? MIN_TIMESTAMP)})`,
    })
    .from(records)
    .where(eq(records.residenceId, residenceId))
    .groupBy(records.timePoint, records.roomId)
    .all();
}
