import { err, type Result } from 'neverthrow';

import { updateBackupHistories } from '@/database/backup-history';
import { insertDataSet, readDataSet } from '@/database/data-set';
import { queueFileDeletions } from '@/database/pending-file-deletions';
import { getActiveResidence } from '@/database/residences';
import { setSetting } from '@/database/settings';
import { runInSilentTransaction, runInTransaction, type DatabaseError } from '@/database/transaction';
import { indexById, type DataSet } from '@/domain/data-set';
import { processPendingFileDeletions } from '@/photos/file-cleanup';
import type { PhotoServices } from '@/photos/photo-services';
import type { Database } from '@/services/database-driver';

import {
  catchTaskErrors,
  throwIfAborted,
  type ArchiveServices,
  type TaskError,
  type TaskOptions,
} from './backup-task';
import { checkFreeSpace, sumSizeBytes, type FreeSpaceError } from './limits';
import type { Manifest } from './manifest';
import { planMerge, type MergePlan } from './plan-merge';
import type { BackupArchive } from './read-archive';
import { planFiles, restoreFiles } from './restore-files';

type RestoreServices = ArchiveServices & PhotoServices;

export type RestoreSummary = Omit<MergePlan, 'additions'> & {
  addedCounts: Record<keyof DataSet, number>;
  /** Stored photos whose missing or damaged file the backup replaces. */
  repairedPhotoCount: number;
  /** Photos of the backup of which neither the archive nor the device has an intact file. */
  unreadablePhotoCount: number;
};

export type RestoreError = FreeSpaceError | DatabaseError | TaskError;

type FileOutcome = { intactFileUris: ReadonlySet<string>; restoredFileUris: ReadonlySet<string> };

/** Returns what `restoreBackup` would do if every photo in the archive matched its hash. Writes nothing. */
export function previewRestore(
  { database, fileStorage }: RestoreServices,
  backup: BackupArchive,
  options: TaskOptions,
): Promise<Result<RestoreSummary, RestoreError>> {
  return catchTaskErrors(options.signal, async () => {
    const { intactFileUris, requiredEntries } = await planFiles(fileStorage, backup, options);
    const restoredFileUris = new Set(requiredEntries.map(({ fileUri }) => fileUri));
    const stored = readDataSet(database);
    const plan = planMerge(stored, backup.manifest);
    return checkFreeSpace(fileStorage, sumSizeBytes(requiredEntries)).map(() =>
      summarizeRestore(stored, backup.manifest, plan, { intactFileUris, restoredFileUris }),
    );
  });
}

/** Puts the verified files in place, then commits all rows in one transaction. A failure changes no row. */
export async function restoreBackup(
  services: RestoreServices,
  backup: BackupArchive,
  options: TaskOptions,
): Promise<Result<RestoreSummary, RestoreError>> {
  const result = await services.photoFileMutex.runExclusive(() =>
    catchTaskErrors(options.signal, () => restoreBackupUnderMutex(services, backup, options)),
  );
  // Keeps the queued files that gained a row and deletes the others.
  await processPendingFileDeletions(services);
  return result;
}

export function hasChanges({ addedCounts, repairedPhotoCount }: RestoreSummary): boolean {
  return repairedPhotoCount > 0 || Object.values(addedCounts).some((rowCount) => rowCount > 0);
}

/** Inserts the rows that the database lacks. The merge is planned here, so it sees the latest rows. */
export function mergeRows(transaction: Database, manifest: Manifest, files: FileOutcome): RestoreSummary {
  const stored = readDataSet(transaction);
  const plan = planMerge(stored, manifest);
  const activeResidenceId = getActiveResidence(transaction)?.id ?? manifest.activeResidenceId;
  insertDataSet(transaction, plan.additions);

  const addedResidenceIds = plan.additions.residences.map(({ id }) => id);
  if (addedResidenceIds.length > 0) {
    updateBackupHistories(transaction, addedResidenceIds, { savedAt: manifest.createdAt });
    // Without the setting the newest residence is active, so an added one could displace the current one.
    if (activeResidenceId !== null) setSetting(transaction, 'activeResidenceId', activeResidenceId);
  }
  return summarizeRestore(stored, manifest, plan, files);
}

async function restoreBackupUnderMutex(
  services: RestoreServices,
  backup: BackupArchive,
  options: TaskOptions,
): Promise<Result<RestoreSummary, RestoreError>> {
  const { intactFileUris, requiredEntries } = await planFiles(services.fileStorage, backup, options);
  const prepared = checkFreeSpace(services.fileStorage, sumSizeBytes(requiredEntries)).andThen(() =>
    // Queued before the files exist, so that a restore that fails or is killed leaves no unreferenced file behind.
    runInSilentTransaction(services, (transaction) => queueFileDeletions(transaction, requiredEntries)),
  );
  if (prepared.isErr()) return err(prepared.error);

  const restoredFileUris = await restoreFiles(services, backup.archiveUri, requiredEntries, options);
  throwIfAborted(options.signal);
  return runInTransaction(services, (transaction) =>
    mergeRows(transaction, backup.manifest, { intactFileUris, restoredFileUris }),
  );
}

function summarizeRestore(
  stored: DataSet,
  backup: DataSet,
  { additions, ...counts }: MergePlan,
  { intactFileUris, restoredFileUris }: FileOutcome,
): RestoreSummary {
  const mergedPhotos = indexById([...stored.photos, ...additions.photos]);
  return {
    ...counts,
    addedCounts: {
      residences: additions.residences.length,
      rooms: additions.rooms.length,
      records: additions.records.length,
      recordLinks: additions.recordLinks.length,
      photos: additions.photos.length,
    },
    repairedPhotoCount: stored.photos.filter(({ fileUri }) => restoredFileUris.has(fileUri)).length,
    unreadablePhotoCount: backup.photos.filter(
      ({ id, fileUri }) =>
        mergedPhotos.has(id) && !intactFileUris.has(fileUri) && !restoredFileUris.has(fileUri),
    ).length,
  };
}
