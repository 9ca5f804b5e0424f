import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Photo } from '@/domain/photo';
import type { Database } from '@/services/database-driver';

import { photos, records } from './schema';

/** Returns up to `limit` retakes, each with the photo that it retakes. */
export function listSampleRetakes(
  database: Database,
  residenceId: string,
  limit: number,
): { referencePhoto: Photo; retakePhoto: Photo }[] {
  const referencePhotos = alias(photos, 'reference_photos');
  return database
    .select({ referencePhoto: referencePhotos, retakePhoto: photos })
    .from(records)
    .innerJoin(photos, eq(photos.recordId, records.id))
    .innerJoin(referencePhotos, eq(referencePhotos.id, photos.referencePhotoId))
    .where(and(eq(records.residenceId, residenceId), eq(records.timePoint, 'preMoveOut')))
    .limit(limit)
    .all();
}
