import { eq } from 'drizzle-orm';

import type { Database } from '@/services/database-driver';

import { getPhoto, updatePhoto } from './photos';
import { photos } from './schema';

/**
 * Gives `replacementId` the position of `photoId` in its record and in its retake pairs. Markers belong to
 * an image and are not transferred. Does nothing unless both photos are in one record.
 */
export function transferPhotoPosition(transaction: Database, photoId: string, replacementId: string): void {
  const photo = getPhoto(transaction, photoId);
  if (photo === null || getPhoto(transaction, replacementId)?.recordId !== photo.recordId) return;
  const { sortOrder, referencePhotoId, isRetakeSkipped } = photo;
  updatePhoto(transaction, replacementId, { sortOrder, referencePhotoId, isRetakeSkipped });
  transaction
    .update(photos)
    .set({ referencePhotoId: replacementId })
    .where(eq(photos.referencePhotoId, photoId))
    .run();
}
