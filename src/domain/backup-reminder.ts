import type { Timestamp } from './date-time';
import { TIME_POINTS, type TimePoint } from './time-point';

export const REMINDER_RECORD_COUNT = 20;

/** The latest time of each backup event of one residence. An event that never happened is absent. */
export type BackupHistory = {
  /** The rows were read for a backup that is known to exist outside the app. */
  savedAt?: Timestamp;
  /** The rows were read for a backup that went to the share sheet, which does not report the outcome. */
  sharedAt?: Timestamp;
  reminderDismissedAt?: Timestamp;
};

/** The records of one room and time point. */
export type RecordGroup = {
  timePoint: TimePoint;
  roomId: string | null;
  recordCount: number;
  /** Records created after the reminder baseline. */
  newRecordCount: number;
};

export type BackupReminder =
  { type: 'timePointCompleted'; timePoint: TimePoint } | { type: 'manyNewRecords'; newRecordCount: number };

/** Only records created after this time can raise the reminder. Null when no event has happened. */
export function getReminderBaseline({
  savedAt,
  sharedAt,
  reminderDismissedAt,
}: BackupHistory): Timestamp | null {
  return getLatestTimestamp([savedAt, sharedAt, reminderDismissedAt]);
}

export function getLatestTimestamp(timestamps: readonly (Timestamp | undefined)[]): Timestamp | null {
  return (
    timestamps
      .filter((timestamp) => timestamp !== undefined)
      .sort()
      .at(-1) ?? null
  );
}

export function findBackupReminder(groups: readonly RecordGroup[], roomCount: number): BackupReminder | null {
  const timePoint = TIME_POINTS.filter((candidate) => isNewlyCompleted(groups, candidate, roomCount)).at(-1);
  if (timePoint !== undefined) return { type: 'timePointCompleted', timePoint };

  const newRecordCount = groups.reduce((sum, group) => sum + group.newRecordCount, 0);
  return newRecordCount >= REMINDER_RECORD_COUNT ? { type: 'manyNewRecords', newRecordCount } : null;
}

/** Every room is recorded now, and at least one was not at the baseline. */
function isNewlyCompleted(groups: readonly RecordGroup[], timePoint: TimePoint, roomCount: number): boolean {
  const roomGroups = groups.filter((group) => group.timePoint === timePoint && group.roomId !== null);
  return (
    roomGroups.length === roomCount && roomGroups.some((group) => group.newRecordCount === group.recordCount)
  );
}
