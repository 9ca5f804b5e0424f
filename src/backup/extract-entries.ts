import { chunkItems } from '@/domain/chunk-items';
import type { ArchiveEntry } from '@/services/archiver';
import type { FileStorage } from '@/services/file-storage';

import { throwIfAborted, type ArchiveServices } from './backup-task';
import { sumSizeBytes } from './limits';
import { runInWorkDirectory } from './work-directory';

// Batches bound the temporary space. Each one rereads the archive's index, so their count is bounded too.
const MIN_ENTRIES_PER_BATCH = 50;
export const MAX_BATCH_COUNT = 10;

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
  const batchSize = Math.max(MIN_ENTRIES_PER_BATCH, Math.ceil(entries.length / MAX_BATCH_COUNT));
  for (const batch of chunkItems(entries, batchSize))
    await extractOrBisect(services, archiveUri, batch, options);
}

/** One damaged entry fails its whole batch. An entry counts as damaged when it fails twice on its own. */
async function extractOrBisect<Entry extends ArchiveEntry>(
  services: ArchiveServices,
  archiveUri: string,
  entries: Entry[],
  options: ExtractOptions<Entry>,
): Promise<void> {
  if (await extractBatch(services, archiveUri, entries, options)) return;
  if (entries.length > 1) {
    for (const half of chunkItems(entries, Math.ceil(entries.length / 2))) {
      await extractOrBisect(services, archiveUri, half, options);
    }
  } else if (!(await extractBatch(services, archiveUri, entries, options))) {
    await assertWritable(services, sumSizeBytes(entries));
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
