import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Photo } from '@/domain/photo';
import type { TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

import { photos, records, rooms } from './schema';

/** Returns the first photo of up to `limit` records in rooms. Whole-room shots come first, the living room's before others. */
export function listSamplePhotos(
  database: Database,
  residenceId: string,
  timePoint: TimePoint,
  limit: number,
): Photo[] {
  return database
    .select(getTableColumns(photos))
    .from(records)
    .innerJoin(rooms, eq(rooms.id, records.roomId))
    .innerJoin(photos, and(eq(photos.recordId, records.id), eq(photos.sortOrder, 0)))
    .where(and(eq(records.residenceId, residenceId), eq(records.timePoint, timePoint)))
    .orderBy(
      sql`${records.roomPart} is not 'wholeRoom'`,
      sql`${rooms.kind} != 'living'`,
      rooms.sortOrder,
      records.createdAt,
    )
    .limit(limit)
    .all();
}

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
