import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver, ArchiveTaskOptions } from '../archiver';

export const expoArchiver: Archiver = {
  createArchive(fileUris, targetUri, { onProgress, signal }) {
    // Android reports 1 from the first file on. Both systems send one event at the start and one after each file.
    let archivedFileCount = 0;
    function reportProgress(): void {
      onProgress(Math.min(1, archivedFileCount / fileUris.length));
      archivedFileCount += 1;
    }
    return runWithProgress(reportProgress, () =>
      zip(fileUris.map(toFilePath), toFilePath(targetUri), { compressionLevel: NO_COMPRESSION, signal }),
    );
  },

  async listEntries(archiveUri) {
    const entries = await listContents(toFilePath(archiveUri));
    return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
  },

  async extractEntries(archiveUri, entryPaths, targetDirectoryUri, { onProgress, signal }) {
    // `unzip` rejects an empty `entries` array.
    if (entryPaths.length === 0) return;
    await runWithProgress(onProgress, () =>
      unzip(toFilePath(archiveUri), toFilePath(targetDirectoryUri), { entries: entryPaths, signal }),
    );
  },
};

/** The library strips `file://` without percent-decoding. */
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function runWithProgress(
  onProgress: ArchiveTaskOptions['onProgress'],
  runTask: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await runTask();
  } finally {
    subscription.remove();
  }
}
