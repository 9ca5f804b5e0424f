import { eq, inArray, max } from 'drizzle-orm';

import type { Photo, PhotoContent } from '@/domain/photo';
import type { Database } from '@/services/database-driver';

import { queueFileDeletions } from './pending-file-deletions';
import { photos } from './schema';

export function getPhoto(database: Database, photoId: string): Photo | null {
  return database.select().from(photos).where(eq(photos.id, photoId)).get() ?? null;
}

/** Adds the photo after the record's existing photos. */
export function appendPhoto(
  transaction: Database,
  recordId: string,
  content: Omit<PhotoContent, 'sortOrder'>,
  referencePhotoId: string | null = null,
): void {
  const last = transaction
    .select({ sortOrder: max(photos.sortOrder) })
    .from(photos)
    .where(eq(photos.recordId, recordId))
    .get();
  const sortOrder = (last?.sortOrder ?? -1) + 1;
  transaction
    .insert(photos)
    .values({ ...content, recordId, sortOrder, referencePhotoId, isRetakeSkipped: false })
    .run();
}

export function updatePhoto(
  database: Database,
  photoId: string,
  changes: Partial<Pick<Photo, 'markers' | 'sortOrder' | 'referencePhotoId' | 'isRetakeSkipped'>>,
): void {
  database.update(photos).set(changes).where(eq(photos.id, photoId)).run();
}

/** Queues the photos' files for deletion in the same transaction. */
export function deletePhotos(transaction: Database, photoIds: readonly string[]): void {
  const files = transaction
    .delete(photos)
    .where(inArray(photos.id, photoIds))
    .returning({ fileUri: photos.fileUri })
    .all();
  queueFileDeletions(transaction, files);
}
