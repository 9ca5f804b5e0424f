import { and, eq, getTableColumns, inArray, isNull, type SQL } from 'drizzle-orm';

import type { ConditionRecord, RecordLocation, RecordWithPhotos } from '@/domain/condition-record';
import type { Timestamp } from '@/domain/date-time';
import { groupBy } from '@/domain/group-by';
import { normalizeSearchText } from '@/domain/text';
import type { Database } from '@/services/database-driver';

import { queueFileDeletions } from './pending-file-deletions';
import { deleteInvalidLinks } from './record-links';
import { photos, records } from './schema';

const { searchText: _searchText, ...conditionRecordColumns } = getTableColumns(records);
/** The columns of `ConditionRecord`, without the derived search column. */
export const recordColumns = conditionRecordColumns;

/** An omitted field matches every value; `roomId: null` matches Whole home. */
export type RecordFilter = Pick<RecordLocation, 'residenceId'> & Partial<RecordLocation>;

export function matchRecordFilter({ residenceId, roomId, timePoint }: RecordFilter): SQL | undefined {
  return and(
    eq(records.residenceId, residenceId),
    timePoint === undefined ? undefined : eq(records.timePoint, timePoint),
    roomId === undefined ? undefined : matchRoom(roomId),
  );
}

function matchRoom(roomId: string | null): SQL {
  return roomId === null ? isNull(records.roomId) : eq(records.roomId, roomId);
}

export function getRecord(database: Database, recordId: string): RecordWithPhotos | null {
  return listRecordsWhere(database, eq(records.id, recordId))[0] ?? null;
}

export function listRecords(database: Database, filter: RecordFilter): RecordWithPhotos[] {
  return listRecordsWhere(database, matchRecordFilter(filter));
}

export function listRecordsById(database: Database, recordIds: readonly string[]): RecordWithPhotos[] {
  return listRecordsWhere(database, inArray(records.id, recordIds));
}

/** Returns the matching records, oldest first, in two statements. */
export function listRecordsWhere(database: Database, condition: SQL | undefined): RecordWithPhotos[] {
  const photoRows = database
    .select(getTableColumns(photos))
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .where(condition)
    .orderBy(photos.sortOrder, photos.id)
    .all();
  const photosByRecordId = groupBy(photoRows, (photo) => photo.recordId);
  return database
    .select(recordColumns)
    .from(records)
    .where(condition)
    .orderBy(records.createdAt, records.id)
    .all()
    .map((record) => ({ ...record, photos: photosByRecordId.get(record.id) ?? [] }));
}

export function toRecordRow(record: ConditionRecord): typeof records.$inferInsert {
  return { ...record, searchText: normalizeSearchText(`${record.claimItemName ?? ''}\n${record.memo}`) };
}

export function insertRecord(database: Database, record: ConditionRecord): void {
  database.insert(records).values(toRecordRow(record)).run();
}

/** Replaces the record's fields and removes the links that its new location invalidates. */
export function updateRecord(transaction: Database, record: ConditionRecord): void {
  const { id, ...changes } = toRecordRow(record);
  transaction.update(records).set(changes).where(eq(records.id, id)).run();
  deleteInvalidLinks(transaction, [id]);
}

export function setRecordUpdatedAt(database: Database, recordId: string, updatedAt: Timestamp): void {
  database.update(records).set({ updatedAt }).where(eq(records.id, recordId)).run();
}

/** Links between records that move together are kept when they still hold. */
export function moveRecords(
  transaction: Database,
  recordIds: readonly string[],
  changes: Partial<RecordLocation> & { updatedAt: Timestamp },
): void {
  transaction.update(records).set(changes).where(inArray(records.id, recordIds)).run();
  deleteInvalidLinks(transaction, recordIds);
}

export function deleteRecords(transaction: Database, recordIds: readonly string[]): void {
  deleteRecordsWhere(transaction, inArray(records.id, recordIds));
}

/** Photos and links cascade. The photos' files are queued for deletion in the same transaction. */
export function deleteRecordsWhere(transaction: Database, condition: SQL): void {
  const files = transaction
    .select({ fileUri: photos.fileUri })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .where(condition)
    .all();
  queueFileDeletions(transaction, files);
  transaction.delete(records).where(condition).run();
}
