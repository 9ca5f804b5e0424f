import { listRoomCoverPhotos } from '@/database/cover-photos';
import { listSampleRetakes } from '@/database/sample-retakes';
import type { Photo } from '@/domain/photo';
import { TIME_POINTS, type TimePoint } from '@/domain/time-point';
import { loadResidenceSummaries } from '@/features/residence/load-residence-summaries';
import type { Database } from '@/services/database-driver';

const PHOTOS_PER_PREVIEW_PAGE = 4;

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
  const summary = loadResidenceSummaries({ database }).find(({ residence }) => residence.id === residenceId);
  const sections = TIME_POINTS.map((timePoint) => ({
    timePoint,
    photos: listRoomCoverPhotos(database, residenceId, timePoint),
  }));
  const section = sections.find(({ photos }) => photos.length > 0) ?? { timePoint: 'moveIn', photos: [] };
  const retakes = listSampleRetakes(database, residenceId, PHOTOS_PER_PREVIEW_PAGE / 2);

  return {
    recordCount: summary?.recordCount ?? 0,
    coverPhoto: summary?.coverPhoto ?? null,
    sectionTimePoint: section.timePoint,
    sectionPhotos: section.photos.slice(0, PHOTOS_PER_PREVIEW_PAGE),
    comparisonPhotos: retakes.flatMap(({ referencePhoto, retakePhoto }) => [referencePhoto, retakePhoto]),
  };
}
