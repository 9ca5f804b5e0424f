import {
  findBackupReminder,
  getReminderBaseline,
  REMINDER_RECORD_COUNT,
  type RecordGroup,
} from './backup-reminder';

function createGroup(
  roomId: string | null,
  newRecordCount: number,
  recordCount = newRecordCount,
): RecordGroup {
  return { timePoint: 'moveIn', roomId, recordCount, newRecordCount };
}

test('is due when the last room of a time point gets its first record', () => {
  expect(findBackupReminder([createGroup('kitchen', 0, 1), createGroup('bath', 1)], 2)).toEqual({
    type: 'timePointCompleted',
    timePoint: 'moveIn',
  });
});

test('is not due again when a completed time point gains a record', () => {
  expect(findBackupReminder([createGroup('kitchen', 1, 2), createGroup('bath', 1, 2)], 2)).toBeNull();
});

test('does not count Whole home as a room', () => {
  expect(findBackupReminder([createGroup('kitchen', 1), createGroup(null, 1)], 2)).toBeNull();
});

test('is not due for a residence with no rooms and no records', () => {
  expect(findBackupReminder([], 0)).toBeNull();
});

test('is not due below REMINDER_RECORD_COUNT new records', () => {
  expect(findBackupReminder([createGroup('kitchen', REMINDER_RECORD_COUNT - 1)], 8)).toBeNull();
});

test('is due at REMINDER_RECORD_COUNT new records', () => {
  expect(findBackupReminder([createGroup('kitchen', REMINDER_RECORD_COUNT)], 8)?.type).toBe('manyNewRecords');
});

test('the baseline is the latest event', () => {
  const history = { savedAt: '2023-03-28T01:00:00.000Z', reminderDismissedAt: '2027-03-30T01:00:00.000Z' };

  expect(getReminderBaseline(history)).toBe(history.reminderDismissedAt);
});
