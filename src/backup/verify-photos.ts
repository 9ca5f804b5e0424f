import { getPhotoFileUri } from '@/domain/photo-file';
import { isPhotoFileIntact } from '@/photos/photo-files';
import type { FileStorage } from '@/services/file-storage';

import { throwIfAborted, type ArchiveServices, type TaskOptions } from './backup-task';
import { extractEntries } from './extract-entries';
import type { PhotoEntry } from './read-archive';

/** Returns those of `fileUris` whose stored file can be read and matches its hash. Throws when `signal` aborts. */
export async function findIntactFiles(
  fileStorage: FileStorage,
  fileUris: readonly string[],
  { signal, onProgress }: TaskOptions,
): Promise<Set<string>> {
  const intactFileUris = new Set<string>();
  for (const [index, fileUri] of fileUris.entries()) {
    throwIfAborted(signal);
    onProgress({ phase: 'checking', fraction: index / fileUris.length });
    if (await isPhotoFileIntact(fileStorage, fileUri).catch(() => false)) intactFileUris.add(fileUri);
  }
  return intactFileUris;
}

type VerifyOptions = TaskOptions & {
  phase: 'verifying' | 'restoring';
  /** May move the file. */
  onVerified?(fileUri: string, extractedUri: string): Promise<void>;
};

/** Extracts `entries` and returns the `fileUri` of each that matches its hash. Throws like `extractEntries`. */
export async function verifyPhotoEntries(
  services: ArchiveServices,
  archiveUri: string,
  entries: readonly PhotoEntry[],
  { phase, signal, onProgress, onVerified }: VerifyOptions,
): Promise<Set<string>> {
  const verifiedFileUris = new Set<string>();
  onProgress({ phase, fraction: 0 });
  await extractEntries(services, archiveUri, entries, {
    signal,
    onExtracted: async ({ fileUri }, extractedUri) => {
      if (getPhotoFileUri(await services.fileStorage.calculateSha256(extractedUri)) !== fileUri) return;
      await onVerified?.(fileUri, extractedUri);
      verifiedFileUris.add(fileUri);
      onProgress({ phase, fraction: verifiedFileUris.size / entries.length });
    },
  });
  return verifiedFileUris;
}
