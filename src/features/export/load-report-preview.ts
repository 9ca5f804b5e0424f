import { listRecordCounts } from '@/database/record-counts';
import { listSamplePhotos, listSampleRetakes } from '@/database/sample-photos';
import type { Photo } from '@/domain/photo';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

export const PHOTOS_PER_PREVIEW_PAGE = 4;

export type ReportPreview = {
  recordCount: number;
  coverPhoto: Photo | null;
  /** The earliest time point that has photos. */
  sectionTimePoint: TimePoint;
  sectionPhotos: Photo[];
  /** Alternating: a move-in photo, then its retake. */
  comparisonPhotos: Photo[];
};

export function loadReportPreview(database: Database, residenceId: string): ReportPreview {
  const sections = TIME_POINTS.map((timePoint) => ({
    timePoint,
    photos: listSamplePhotos(database, residenceId, timePoint, PHOTOS_PER_PREVIEW_PAGE + 1),
  }));
  const section = sections.find(({ photos }) => photos.length > 0) ?? { timePoint: 'moveIn', photos: [] };
  const retakes = listSampleRetakes(database, residenceId, PHOTOS_PER_PREVIEW_PAGE / 2);

  return {
    recordCount: listRecordCounts(database, residenceId).reduce(
      (total, { recordCount }) => total + recordCount,
      0,
    ),
    coverPhoto: section.photos[0] ?? null,
    sectionTimePoint: section.timePoint,
    // Repeats the cover photo only when the page could not be filled without it.
    sectionPhotos: section.photos.slice(-PHOTOS_PER_PREVIEW_PAGE),
    comparisonPhotos: retakes.flatMap(({ referencePhoto, retakePhoto }) => [referencePhoto, retakePhoto]),
  };
}
