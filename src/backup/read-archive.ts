import { err, ResultAsync, type Result } from 'neverthrow';

import { listFileUris } from '@/domain/data-set';
import { getPhotoFileName } from '@/domain/photo-file';
import type { ArchiveEntry } from '@/services/archiver';

import type { ArchiveServices } from './backup-task';
import { extractEntries, getBaseName, splitEntryPath } from './extract-entries';
import { checkLimits, MAX_PHOTO_BYTES, sumSizeBytes, type LimitError } from './limits';
import { MANIFEST_FILE_NAME, parseManifest, type Manifest, type ManifestError } from './manifest';

export type PhotoEntry = ArchiveEntry & { fileUri: string };

export type BackupArchive = {
  archiveUri: string;
  manifest: Manifest;
  /** One for each file of the manifest that the archive holds. Their hashes are not verified yet. */
  photoEntries: PhotoEntry[];
};

/** `unreadableArchive`: not a ZIP, truncated or encrypted. */
export type ArchiveError = { type: 'unreadableArchive' } | ManifestError | LimitError;

const PHOTO_FILE_NAME_PATTERN = /^[0-9a-f]{64}\.jpg$/;
const ABSOLUTE_PATH_PATTERN = /^([/\\]|[a-z]:)/i;

/** Validates the archive's entries and manifest, extracting nothing but the manifest. Throws on storage failure. */
export async function readArchive(
  services: ArchiveServices,
  archiveUri: string,
  signal: AbortSignal,
): Promise<Result<BackupArchive, ArchiveError>> {
  const entries = await ResultAsync.fromPromise(services.archiver.listEntries(archiveUri), () => null);
  if (entries.isErr()) return err({ type: 'unreadableArchive' });
  if (entries.value.some(({ path }) => isUnsafePath(path))) return err({ type: 'unsafePath' });

  const entriesByBaseName = indexFilesByBaseName(entries.value);
  const manifestEntry = entriesByBaseName.get(MANIFEST_FILE_NAME);
  if (manifestEntry === undefined) return err({ type: 'notBackup' });

  const limits = checkLimits({
    archiveBytes: sumSizeBytes(entries.value),
    photoCount: [...entriesByBaseName.keys()].filter((name) => PHOTO_FILE_NAME_PATTERN.test(name)).length,
    manifestBytes: manifestEntry.sizeBytes,
  });
  if (limits.isErr()) return err(limits.error);

  const manifestText = await readEntryText(services, archiveUri, manifestEntry, signal);
  if (manifestText === null) return err({ type: 'unreadableArchive' });
  return parseManifest(manifestText)
    .andThrough((manifest) => checkLimits({ photoCount: manifest.photos.length }))
    .map((manifest) => ({
      archiveUri,
      manifest,
      photoEntries: listPhotoEntries(manifest, entriesByBaseName),
    }));
}

function isUnsafePath(path: string): boolean {
  return ABSOLUTE_PATH_PATTERN.test(path) || splitEntryPath(path).includes('..');
}

/** Directories are ignored, because zipping again adds one. Of two files with one name, the shallower is used. */
function indexFilesByBaseName(entries: ArchiveEntry[]): Map<string, ArchiveEntry> {
  const getDepth = (entry: ArchiveEntry): number => splitEntryPath(entry.path).length;
  const deepestFirst = entries
    .filter((entry) => !entry.isDirectory)
    .sort((first, second) => getDepth(second) - getDepth(first));
  return new Map(deepestFirst.map((entry) => [getBaseName(entry.path), entry]));
}

function listPhotoEntries(manifest: Manifest, entriesByBaseName: Map<string, ArchiveEntry>): PhotoEntry[] {
  return listFileUris(manifest.photos).flatMap((fileUri) => {
    const entry = entriesByBaseName.get(getPhotoFileName(fileUri));
    return entry === undefined || entry.sizeBytes > MAX_PHOTO_BYTES ? [] : [{ ...entry, fileUri }];
  });
}

/** Null when the entry is damaged. */
async function readEntryText(
  services: ArchiveServices,
  archiveUri: string,
  entry: ArchiveEntry,
  signal: AbortSignal,
): Promise<string | null> {
  let text: string | null = null;
  await extractEntries(services, archiveUri, [entry], {
    signal,
    onExtracted: async (_entry, extractedUri) => {
      text = await services.fileStorage.readText(extractedUri);
    },
  });
  return text;
}
