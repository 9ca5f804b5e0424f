import { estimatePhotoArchiveBytes } from '@/backup/create-archive';
import { checkLimits } from '@/backup/limits';
import { readDataSet } from '@/database/data-set';
import { hasSetAsideDatabase } from '@/database/database-files';
import { countAllDraftPhotos } from '@/database/drafts';
import { listPendingCaptures } from '@/database/pending-captures';
import { listFileUris, listResidenceContents } from '@/domain/data-set';
import type { Photo } from '@/domain/photo';
import type { Residence } from '@/domain/residence';
import type { Services } from '@/services/services';

export const SAMPLE_PHOTO_COUNT = 4;

/** What a backup of one residence, or of all, would hold. */
export type BackupScope = {
  recordCount: number;
  photoCount: number;
  sizeBytes: number;
  samplePhotos: Photo[];
};

export type BackupOverview = {
  allResidences: BackupScope;
  /** Newest first. */
  residences: (BackupScope & Pick<Residence, 'id' | 'name'>)[];
  isOverLimit: boolean;
  /** Draft photos and unprocessed shots, which no backup holds. */
  unsavedPhotoCount: number;
  hasSetAsideData: boolean;
};

export function loadBackupOverview({
  database,
  fileStorage,
}: Pick<Services, 'database' | 'fileStorage'>): BackupOverview {
  function createScope(recordCount: number, photos: Photo[]): BackupScope {
    return {
      recordCount,
      photoCount: photos.length,
      sizeBytes: estimatePhotoArchiveBytes(fileStorage, listFileUris(photos)),
      samplePhotos: photos.slice(0, SAMPLE_PHOTO_COUNT),
    };
  }

  const dataSet = readDataSet(database);
  const allResidences = createScope(dataSet.records.length, dataSet.photos);
  return {
    allResidences,
    residences: listResidenceContents(dataSet)
      .reverse()
      .map(({ residence: { id, name }, recordCount, photos }) => ({
        id,
        name,
        ...createScope(recordCount, photos),
      })),
    isOverLimit: checkLimits({
      archiveBytes: allResidences.sizeBytes,
      photoCount: allResidences.photoCount,
    }).isErr(),
    unsavedPhotoCount: countAllDraftPhotos(database) + listPendingCaptures(database).length,
    hasSetAsideData: hasSetAsideDatabase(fileStorage),
  };
}
