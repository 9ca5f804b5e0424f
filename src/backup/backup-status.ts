import type { Result } from 'neverthrow';

import {
  countRecordsChangedSinceSave,
  getBackupHistories,
  listRecordGroups,
  updateBackupHistories,
} from '@/database/backup-history';
import { getActiveResidence, listResidences } from '@/database/residences';
import { listRooms } from '@/database/rooms';
import { runInTransaction, type DatabaseError, type DatabaseServices } from '@/database/transaction';
import {
  findBackupReminder,
  getLatestTimestamp,
  getReminderBaseline,
  type BackupReminder,
} from '@/domain/backup-reminder';
import type { Timestamp } from '@/domain/date-time';
import type { Services } from '@/services/services';

export type BackupStatus = {
  lastSavedAt: Timestamp | null;
  /** Null when a backup was saved since. A shared backup never counts as saved. */
  lastSharedAt: Timestamp | null;
  /** Records that were created or edited since their residence was last saved. */
  changedRecordCount: number;
};

export function loadBackupStatus({ database }: Pick<Services, 'database'>): BackupStatus {
  const histories = getBackupHistories(database);
  const residences = listResidences(database).map(({ id }) => ({ id, ...histories[id] }));
  const lastSavedAt = getLatestTimestamp(residences.map(({ savedAt }) => savedAt));
  const lastExportedAt = getLatestTimestamp(
    residences.flatMap(({ savedAt, sharedAt }) => [savedAt, sharedAt]),
  );
  return {
    lastSavedAt,
    lastSharedAt: lastExportedAt === lastSavedAt ? null : lastExportedAt,
    changedRecordCount: countRecordsChangedSinceSave(database, residences),
  };
}

/** The reminder of the active residence, or null when none is due. */
export function loadBackupReminder({
  database,
}: Pick<Services, 'database'>): (BackupReminder & { residenceId: string }) | null {
  const residenceId = getActiveResidence(database)?.id;
  if (residenceId === undefined) return null;
  const baseline = getReminderBaseline(getBackupHistories(database)[residenceId] ?? {});
  const groups = listRecordGroups(database, residenceId, baseline);
  const reminder = findBackupReminder(groups, listRooms(database, residenceId).length);
  return reminder === null ? null : { ...reminder, residenceId };
}

export function dismissBackupReminder(
  services: DatabaseServices & Pick<Services, 'system'>,
  residenceId: string,
): Result<void, DatabaseError> {
  const reminderDismissedAt = services.system.getCurrentTime().toISOString();
  return runInTransaction(services, (transaction) =>
    updateBackupHistories(transaction, [residenceId], { reminderDismissedAt }),
  );
}
