import { count, desc, eq, inArray, max, type SQL } from 'drizzle-orm';

import type { DraftPhoto, PhotoContent, PhotoMarker } from '@/domain/photo';
import type { Database } from '@/services/database-driver';

import { deletePendingCaptures, listPendingCapturesOfDraft } from './pending-captures';
import { queueFileDeletions } from './pending-file-deletions';
import { appendPhoto } from './photos';
import { draftPhotos, drafts } from './schema';

export type StoredDraft = typeof drafts.$inferSelect;

export function getDraft(database: Database, draftKey: string): StoredDraft | null {
  return database.select().from(drafts).where(eq(drafts.key, draftKey)).get() ?? null;
}

/** Newest first. */
export function listDrafts(database: Database, residenceId: string): StoredDraft[] {
  return database
    .select()
    .from(drafts)
    .where(eq(drafts.residenceId, residenceId))
    .orderBy(desc(drafts.updatedAt))
    .all();
}

export function upsertDraft(database: Database, draft: StoredDraft): void {
  const { key: _key, ...changes } = draft;
  database.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.key, set: changes }).run();
}

/** Queues the files of the draft's remaining photos and pending shots for deletion. */
export function deleteDraft(transaction: Database, draftKey: string): void {
  deleteDraftPhotosWhere(transaction, eq(draftPhotos.draftKey, draftKey));
  deletePendingCaptures(transaction, listPendingCapturesOfDraft(transaction, draftKey));
  transaction.delete(drafts).where(eq(drafts.key, draftKey)).run();
}

export function deleteDraftsOfResidence(transaction: Database, residenceId: string): void {
  for (const { key } of listDrafts(transaction, residenceId)) deleteDraft(transaction, key);
}

export function listDraftPhotos(database: Database, draftKey: string): DraftPhoto[] {
  return database
    .select()
    .from(draftPhotos)
    .where(eq(draftPhotos.draftKey, draftKey))
    .orderBy(draftPhotos.sortOrder)
    .all();
}

/** Counts the photos of every draft. */
export function countAllDraftPhotos(database: Database): number {
  return database.select({ rowCount: count() }).from(draftPhotos).get()?.rowCount ?? 0;
}

/** Adds the photo after the draft's existing photos. The draft must be stored first. */
export function appendDraftPhoto(
  transaction: Database,
  draftKey: string,
  content: Omit<PhotoContent, 'sortOrder'>,
): void {
  const last = transaction
    .select({ sortOrder: max(draftPhotos.sortOrder) })
    .from(draftPhotos)
    .where(eq(draftPhotos.draftKey, draftKey))
    .get();
  transaction
    .insert(draftPhotos)
    .values({ ...content, draftKey, sortOrder: (last?.sortOrder ?? -1) + 1 })
    .run();
}

export function setDraftPhotoMarkers(database: Database, photoId: string, markers: PhotoMarker[]): void {
  database.update(draftPhotos).set({ markers }).where(eq(draftPhotos.id, photoId)).run();
}

/** Appends `movedPhotos` to the record, in order and under the same IDs, and removes them from their draft. */
export function moveDraftPhotosToRecord(
  transaction: Database,
  movedPhotos: readonly DraftPhoto[],
  recordId: string,
): void {
  for (const { draftKey: _draftKey, ...content } of movedPhotos) {
    appendPhoto(transaction, recordId, content);
    transaction.delete(draftPhotos).where(eq(draftPhotos.id, content.id)).run();
  }
}

/** Queues the photos' files for deletion in the same transaction. */
export function deleteDraftPhotos(transaction: Database, photoIds: readonly string[]): void {
  deleteDraftPhotosWhere(transaction, inArray(draftPhotos.id, photoIds));
}

function deleteDraftPhotosWhere(transaction: Database, condition: SQL): void {
  const files = transaction
    .delete(draftPhotos)
    .where(condition)
    .returning({ fileUri: draftPhotos.fileUri })
    .all();
  queueFileDeletions(transaction, files);
}
