import { and, eq } from 'drizzle-orm';

import type { Database } from '@/services/database-driver';

import { draftPhotos, photos, records } from './schema';

/** Returns the IDs of the draft's photos whose file a record of `residenceId` already uses. */
export function listDuplicateDraftPhotoIds(
  database: Database,
  draftKey: string,
  residenceId: string,
): string[] {
  // CROSS JOIN fixes SQLite's join order, so that it starts from the draft and not from every record.
  return database
    .selectDistinct({ id: draftPhotos.id })
    .from(draftPhotos)
    .crossJoin(photos)
    .crossJoin(records)
    .where(
      and(
        eq(draftPhotos.draftKey, draftKey),
        eq(photos.fileUri, draftPhotos.fileUri),
        eq(records.id, photos.recordId),
        eq(records.residenceId, residenceId),
      ),
    )
    .all()
    .map(({ id }) => id);
}
