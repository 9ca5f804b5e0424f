import { inArray } from 'drizzle-orm';

import type { DraftPhoto, Photo } from '@/domain/photo';
import type { Database } from '@/services/database-driver';

import { draftPhotos, photos } from './schema';

/** Returns those of `photoIds` that a record or a draft owns, in no particular order. */
export function listOwnedPhotos(database: Database, photoIds: readonly string[]): (Photo | DraftPhoto)[] {
  return [
    ...database.select().from(photos).where(inArray(photos.id, photoIds)).all(),
    ...database.select().from(draftPhotos).where(inArray(draftPhotos.id, photoIds)).all(),
  ];
}
