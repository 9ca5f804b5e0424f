import { listFileUris } from '@/domain/data-set';
import { getPreviewUri, storePhotoFile } from '@/photos/photo-files';
import type { FileStorage } from '@/services/file-storage';

import type { ArchiveServices, TaskOptions } from './backup-task';
import type { BackupArchive, PhotoEntry } from './read-archive';
import { findIntactFiles, verifyPhotoEntries } from './verify-photos';

export type FilePlan = {
  /** The backup's files that the device holds intact already. */
  intactFileUris: Set<string>;
  /** The entries of the files that the device lacks or holds damaged. */
  requiredEntries: PhotoEntry[];
};

/** Throws when `signal` aborts. */
export async function planFiles(
  fileStorage: FileStorage,
  { manifest, photoEntries }: BackupArchive,
  options: TaskOptions,
): Promise<FilePlan> {
  const intactFileUris = await findIntactFiles(fileStorage, listFileUris(manifest.photos), options);
  return {
    intactFileUris,
    requiredEntries: photoEntries.filter(({ fileUri }) => !intactFileUris.has(fileUri)),
  };
}

/**
 * Moves each entry that matches its hash into the photo directory and returns their `fileUri`s.
 * Decodes nothing: a preview is rebuilt when it is first displayed. Throws like `verifyPhotoEntries`.
 */
export function restoreFiles(
  services: ArchiveServices,
  archiveUri: string,
  entries: readonly PhotoEntry[],
  options: TaskOptions,
): Promise<Set<string>> {
  const { fileStorage } = services;
  return verifyPhotoEntries(services, archiveUri, entries, {
    ...options,
    phase: 'restoring',
    onVerified: async (fileUri, extractedUri) => {
      // An existing preview may have been built from the damaged file.
      fileStorage.deleteFile(getPreviewUri(fileStorage, fileUri));
      await storePhotoFile(fileStorage, extractedUri, fileUri);
    },
  });
}
