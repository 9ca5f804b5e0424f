import type { TFunction } from 'i18next';
import { err, ok, type Result } from 'neverthrow';

import { readDataSet } from '@/database/data-set';
import { getActiveResidence } from '@/database/residences';
import { listFileUris } from '@/domain/data-set';
import { toLocalDateTime, type Timestamp } from '@/domain/date-time';
import type { Archiver } from '@/services/archiver';
import type { FileStorage } from '@/services/file-storage';
import type { Services } from '@/services/services';

import type { ArchiveServices, TaskOptions } from './backup-task';
import { MAX_BATCH_COUNT } from './extract-entries';
import { checkFreeSpace, checkLimits, type FreeSpaceError, type LimitError } from './limits';
import { FORMAT_NAME, FORMAT_VERSION, MANIFEST_FILE_NAME, type Manifest } from './manifest';
import { createPhotosCsv, PHOTOS_CSV_FILE_NAME } from './photos-csv';
import { readArchive } from './read-archive';
import { findIntactFiles, verifyPhotoEntries } from './verify-photos';

/** An estimate for the headers of one entry and the framing of its uncompressed deflate blocks. */
const ENTRY_OVERHEAD_BYTES = 512;

export type BackupServices = ArchiveServices & Pick<Services, 'database' | 'notifyCommit' | 'photoFileMutex'>;

export type BackupOptions = TaskOptions & {
  /** Null means every residence. */
  residenceId: string | null;
  /** Selects the language of `photos.csv`. */
  t: TFunction;
};

export type BackupSummary = {
  fileName: string;
  sizeBytes: number;
  /** When the rows were read. */
  createdAt: Timestamp;
  residenceIds: string[];
  recordCount: number;
  photoCount: number;
  /** Of `photoCount`, those whose stored file is missing or damaged. The archive has their rows only. */
  unreadablePhotoCount: number;
};

export type CreateArchiveError = LimitError | FreeSpaceError | { type: 'verificationFailed' };

/** Writes a verified archive into `directoryUri`. Throws on storage failure and when `signal` aborts. */
export function createArchive(
  services: BackupServices,
  directoryUri: string,
  options: BackupOptions,
): Promise<Result<BackupSummary, CreateArchiveError>> {
  // The mutex keeps the cleanup from deleting a file between the reading of its row and its archiving.
  return services.photoFileMutex.runExclusive(() => createArchiveUnderMutex(services, directoryUri, options));
}

/** A missing file adds only its overhead. */
export function estimatePhotoArchiveBytes(fileStorage: FileStorage, fileUris: readonly string[]): number {
  return toDocumentUris(fileStorage, fileUris).reduce(
    (sum, uri) => sum + (fileStorage.getSizeBytes(uri) ?? 0) + ENTRY_OVERHEAD_BYTES,
    0,
  );
}

/** ASCII, because the archiver needs ASCII paths. The time keeps two backups in one directory apart. */
export function createArchiveFileName(kind: string, time: Date): string {
  return `${FORMAT_NAME}-${kind}-${toLocalDateTime(time).replace('T', '-').replace(/:/g, '')}.zip`;
}

export function archiveFiles(
  archiver: Archiver,
  sourceUris: string[],
  archiveUri: string,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const reportProgress = (fraction: number): void => onProgress({ phase: 'archiving', fraction });
  reportProgress(0);
  return archiver.createArchive(sourceUris, archiveUri, { signal, onProgress: reportProgress });
}

async function createArchiveUnderMutex(
  services: BackupServices,
  directoryUri: string,
  options: BackupOptions,
): Promise<Result<BackupSummary, CreateArchiveError>> {
  const { archiver, fileStorage } = services;
  const manifest = createManifest(services, options.residenceId);
  const fileUris = listFileUris(manifest.photos);
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  const size = {
    photoCount: manifest.photos.length,
    manifestBytes: manifestBytes.length,
    // `photos.csv` does not exist yet, so it is assumed to be as large as the manifest.
    archiveBytes: estimatePhotoArchiveBytes(fileStorage, fileUris) + 2 * manifestBytes.length,
  };
  const verificationBatchBytes = size.archiveBytes / MAX_BATCH_COUNT;
  const precheck = checkLimits(size).andThen(() =>
    checkFreeSpace(fileStorage, size.archiveBytes + verificationBatchBytes),
  );
  if (precheck.isErr()) return err(precheck.error);

  const intactFileUris = await findIntactFiles(fileStorage, fileUris, options);
  const manifestUri = `${directoryUri}/${MANIFEST_FILE_NAME}`;
  const csvUri = `${directoryUri}/${PHOTOS_CSV_FILE_NAME}`;
  fileStorage.appendBytes(manifestUri, manifestBytes);
  // Written as bytes, so that no native string conversion can drop the byte order mark.
  fileStorage.appendBytes(
    csvUri,
    new TextEncoder().encode(createPhotosCsv(options.t, manifest, intactFileUris)),
  );

  const sourceUris = [manifestUri, csvUri, ...toDocumentUris(fileStorage, [...intactFileUris])];
  const fileName = createArchiveFileName('backup', new Date(manifest.createdAt));
  const archiveUri = `${directoryUri}/${fileName}`;
  await archiveFiles(archiver, sourceUris, archiveUri, options);

  // A restore checks the size of the file, which can exceed the estimate.
  const sizeBytes = fileStorage.getSizeBytes(archiveUri) ?? 0;
  const limits = checkLimits({ archiveBytes: sizeBytes });
  if (limits.isErr()) return err(limits.error);
  if (!(await isArchiveRestorable(services, archiveUri, intactFileUris.size, options))) {
    return err({ type: 'verificationFailed' });
  }

  return ok({
    fileName,
    sizeBytes,
    createdAt: manifest.createdAt,
    residenceIds: manifest.residences.map(({ id }) => id),
    recordCount: manifest.records.length,
    photoCount: manifest.photos.length,
    unreadablePhotoCount: manifest.photos.filter(({ fileUri }) => !intactFileUris.has(fileUri)).length,
  });
}

function createManifest({ database, system }: BackupServices, residenceId: string | null): Manifest {
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    appVersion: system.getAppVersion(),
    createdAt: system.getCurrentTime().toISOString(),
    activeResidenceId: residenceId ?? getActiveResidence(database)?.id ?? null,
    ...readDataSet(database, residenceId),
  };
}

/** Reads the archive with the code that restores it, and hashes every photo in it. */
async function isArchiveRestorable(
  services: ArchiveServices,
  archiveUri: string,
  expectedFileCount: number,
  options: TaskOptions,
): Promise<boolean> {
  const archive = await readArchive(services, archiveUri, options.signal);
  if (archive.isErr()) return false;
  const verifiedFileUris = await verifyPhotoEntries(services, archiveUri, archive.value.photoEntries, {
    ...options,
    phase: 'verifying',
  });
  return verifiedFileUris.size === expectedFileCount;
}

function toDocumentUris(fileStorage: FileStorage, fileUris: readonly string[]): string[] {
  return fileUris.map((fileUri) => fileStorage.getDocumentUri(fileUri));
}
