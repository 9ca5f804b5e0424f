import { and, eq, getTableColumns, inArray, notExists, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { findInvalidLinks, type LinkEnds, type RecordLink } from '@/domain/record-link';
import type { Database } from '@/services/database-driver';

import { photos, recordLinks, records } from './schema';

const earlierRecords = alias(records, 'earlier_records');
const referencePhotos = alias(photos, 'reference_photos');

export function listLinksOfResidence(database: Database, residenceId: string): RecordLink[] {
  return database
    .select(getTableColumns(recordLinks))
    .from(recordLinks)
    .innerJoin(records, eq(records.id, recordLinks.recordId))
    .where(eq(records.residenceId, residenceId))
    .all();
}

/** Returns the links that have one of `recordIds` at either end. */
export function listLinksOfRecords(database: Database, recordIds: readonly string[]): RecordLink[] {
  return database.select().from(recordLinks).where(matchEitherEnd(recordIds)).all();
}

/** Returns the links from `recordIds` to earlier records. */
export function listLinksFromRecords(database: Database, recordIds: readonly string[]): RecordLink[] {
  return database.select().from(recordLinks).where(inArray(recordLinks.recordId, recordIds)).all();
}

/** Replaces the links from `recordId`. IDs of deleted records and links that `canLinkRecords` rejects are dropped. */
export function setRecordLinks(
  transaction: Database,
  recordId: string,
  earlierRecordIds: readonly string[],
): void {
  transaction.delete(recordLinks).where(eq(recordLinks.recordId, recordId)).run();
  const existingRecords = transaction
    .select({ id: records.id })
    .from(records)
    .where(inArray(records.id, earlierRecordIds))
    .all();
  for (const { id } of existingRecords) {
    transaction.insert(recordLinks).values({ recordId, earlierRecordId: id }).run();
  }
  deleteInvalidLinks(transaction, [recordId]);
}

/** Returns the links that have one of `recordIds` at either end, with the locations of both ends. */
export function listLinkEnds(database: Database, recordIds: readonly string[]): LinkEnds[] {
  return database
    .select({
      record: {
        id: records.id,
        residenceId: records.residenceId,
        roomId: records.roomId,
        timePoint: records.timePoint,
      },
      earlierRecord: {
        id: earlierRecords.id,
        residenceId: earlierRecords.residenceId,
        roomId: earlierRecords.roomId,
        timePoint: earlierRecords.timePoint,
      },
    })
    .from(recordLinks)
    .innerJoin(records, eq(records.id, recordLinks.recordId))
    .innerJoin(earlierRecords, eq(earlierRecords.id, recordLinks.earlierRecordId))
    .where(matchEitherEnd(recordIds))
    .all();
}

/** Deletes the links of `recordIds` that no longer hold, and clears the reference photos that relied on them. */
export function deleteInvalidLinks(transaction: Database, recordIds: readonly string[]): void {
  const links = listLinkEnds(transaction, recordIds);
  for (const link of findInvalidLinks(links)) {
    transaction
      .delete(recordLinks)
      .where(
        and(eq(recordLinks.recordId, link.record.id), eq(recordLinks.earlierRecordId, link.earlierRecord.id)),
      )
      .run();
  }
  clearUnlinkedReferencePhotos(transaction, [
    ...new Set([...recordIds, ...links.map(({ record }) => record.id)]),
  ]);
}

function clearUnlinkedReferencePhotos(transaction: Database, recordIds: string[]): void {
  const supportingLink = transaction
    .select({ id: referencePhotos.id })
    .from(referencePhotos)
    .innerJoin(recordLinks, eq(recordLinks.earlierRecordId, referencePhotos.recordId))
    .where(and(eq(referencePhotos.id, photos.referencePhotoId), eq(recordLinks.recordId, photos.recordId)));
  transaction
    .update(photos)
    .set({ referencePhotoId: null })
    .where(and(inArray(photos.recordId, recordIds), notExists(supportingLink)))
    .run();
}

function matchEitherEnd(recordIds: readonly string[]): SQL | undefined {
  return or(inArray(recordLinks.recordId, recordIds), inArray(recordLinks.earlierRecordId, recordIds));
}
