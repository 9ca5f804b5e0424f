import { chunkItems } from '@/domain/chunk-items';
import type { ArchiveEntry } from '@/services/archiver';
import type { FileStorage } from '@/services/file-storage';

import { throwIfAborted, type ArchiveServices } from './backup-task';
import { runInWorkDirectory } from './work-directory';

/** Bounds the temporary space to about 50 MB, whatever the size of the archive. */
const ENTRIES_PER_BATCH = 50;

type ExtractOptions<Entry> = {
  signal: AbortSignal;
  /** Called once for each entry that could be extracted. The file is deleted afterwards unless it was moved. */
  onExtracted(entry: Entry, extractedUri: string): Promise<void>;
};

/** Some Windows tools write backslashes. */
export function splitEntryPath(path: string): string[] {
  return path.split(/[/\\]/);
}

export function getBaseName(path: string): string {
  return splitEntryPath(path).at(-1) ?? path;
}

/** Skips damaged entries. Throws when the storage fails or `signal` aborts. Base names must be unique. */
export async function extractEntries<Entry extends ArchiveEntry>(
  services: ArchiveServices,
  archiveUri: string,
  entries: readonly Entry[],
  options: ExtractOptions<Entry>,
): Promise<void> {
  for (const batch of chunkItems(entries, ENTRIES_PER_BATCH)) {
    if (await extractBatch(services, archiveUri, batch, options)) continue;
    // One damaged entry fails its whole batch.
    for (const entry of batch) {
      if (await extractBatch(services, archiveUri, [entry], options)) continue;
      await assertWritable(services, entry.sizeBytes);
    }
  }
}

/** Returns false, without calling `onExtracted`, when the archiver fails. */
function extractBatch<Entry extends ArchiveEntry>(
  services: ArchiveServices,
  archiveUri: string,
  entries: Entry[],
  { signal, onExtracted }: ExtractOptions<Entry>,
): Promise<boolean> {
  const { archiver, fileStorage } = services;
  return runInWorkDirectory(services, async (directoryUri) => {
    const paths = entries.map((entry) => entry.path);
    try {
      await archiver.extractEntries(archiveUri, paths, directoryUri, { signal, onProgress: () => undefined });
    } catch {
      throwIfAborted(signal);
      return false;
    }

    const urisByBaseName = new Map(listExtractedFiles(fileStorage, directoryUri));
    for (const entry of entries) {
      throwIfAborted(signal);
      const uri = urisByBaseName.get(getBaseName(entry.path));
      // The limits were checked against the declared size, which a damaged archive can understate.
      if (uri !== undefined && fileStorage.getSizeBytes(uri) === entry.sizeBytes)
        await onExtracted(entry, uri);
    }
    return true;
  });
}

/** Lists instead of joining paths, because a Japanese directory name can change its encoding in extraction. */
function listExtractedFiles(
  fileStorage: FileStorage,
  directoryUri: string,
): [baseName: string, uri: string][] {
  return fileStorage
    .listDirectory(directoryUri)
    .flatMap(({ name, uri, isDirectory }): [string, string][] =>
      isDirectory ? listExtractedFiles(fileStorage, uri) : [[getBaseName(name), uri]],
    );
}

/** The archiver rejects alike for a damaged entry and a full disk. A trial write throws only for the latter. */
function assertWritable(services: ArchiveServices, sizeBytes: number): Promise<void> {
  return runInWorkDirectory(services, (directoryUri) => {
    services.fileStorage.appendBytes(`${directoryUri}/trial-write`, new Uint8Array(sizeBytes));
    return Promise.resolve();
  });
}
