import { eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DataSet } from '@/domain/data-set';
import type { Database } from '@/services/database-driver';

import { splitIntoInsertBatches } from './insert-batches';
import { recordColumns, toRecordRow } from './records';
import { photos, recordLinks, records, residences, rooms } from './schema';

/** Reads one residence, or all of them when `residenceId` is null. The order of the rows is deterministic. */
export function readDataSet(database: Database, residenceId: string | null = null): DataSet {
  const matchResidence = (column: Column): SQL | undefined =>
    residenceId === null ? undefined : eq(column, residenceId);
  return {
    residences: database
      .select()
      .from(residences)
      .where(matchResidence(residences.id))
      .orderBy(residences.createdAt, residences.id)
      .all(),
    rooms: database
      .select()
      .from(rooms)
      .where(matchResidence(rooms.residenceId))
      .orderBy(rooms.residenceId, rooms.sortOrder, rooms.id)
      .all(),
    records: database
      .select(recordColumns)
      .from(records)
      .where(matchResidence(records.residenceId))
      .orderBy(records.createdAt, records.id)
      .all(),
    recordLinks: database
      .select(getTableColumns(recordLinks))
      .from(recordLinks)
      .innerJoin(records, eq(records.id, recordLinks.recordId))
      .where(matchResidence(records.residenceId))
      .orderBy(recordLinks.recordId, recordLinks.earlierRecordId)
      .all(),
    photos: database
      .select(getTableColumns(photos))
      .from(photos)
      .innerJoin(records, eq(records.id, photos.recordId))
      .where(matchResidence(records.residenceId))
      .orderBy(records.createdAt, records.id, photos.sortOrder, photos.id)
      .all(),
  };
}

/** Throws when a row exists already. */
export function insertDataSet(transaction: Database, dataSet: DataSet): void {
  // A photo can precede its reference photo. SQLite resets this pragma when the transaction ends.
  transaction.run(sql`PRAGMA defer_foreign_keys = ON`);
  insertRows(transaction, residences, dataSet.residences);
  insertRows(transaction, rooms, dataSet.rooms);
  insertRows(transaction, records, dataSet.records.map(toRecordRow));
  insertRows(transaction, recordLinks, dataSet.recordLinks);
  insertRows(transaction, photos, dataSet.photos);
}

function insertRows<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): void {
  for (const batch of splitIntoInsertBatches(rows)) transaction.insert(table).values(batch).run();
}
