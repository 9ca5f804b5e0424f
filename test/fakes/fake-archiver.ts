import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, Archiver, ArchiveTaskOptions } from '@/services/archiver';

import { waitForDelay } from './delay';
import type { FakeFileStorage } from './fake-file-storage';
import { convertPathToUri, convertUriToPath, getFileName } from './memory-file-system';

export const ARCHIVER_MODES = ['normal', 'failing'] as const;

export type FakeArchiver = Archiver & {
  /** `failing` rejects at the first entry. */
  mode: (typeof ARCHIVER_MODES)[number];
  delayPerEntryMs: number;
};

/** Reads and writes real ZIP files, with the rules of react-native-zip-archive's Android module. */
export function createFakeArchiver(fileStorage: FakeFileStorage): FakeArchiver {
  async function processEntries<Entry>(
    entries: Entry[],
    { onProgress, signal }: ArchiveTaskOptions,
    processEntry: (entry: Entry) => void,
  ): Promise<void> {
    for (const [index, entry] of entries.entries()) {
      onProgress(index / entries.length);
      await waitForDelay(archiver.delayPerEntryMs);
      if (signal.aborted) throw createZipError('ERR_CANCELLED', 'Operation cancelled');
      if (archiver.mode === 'failing') throw createZipError('ERR_ZIP', `Entry ${index} could not be written`);
      processEntry(entry);
    }
    onProgress(1);
  }

  const archiver: FakeArchiver = {
    mode: 'normal',
    delayPerEntryMs: 0,
    async createArchive(fileUris, targetUri, options) {
      if (fileStorage.exists(targetUri))
        throw new Error(`targetUri ${targetUri} exists; Android would append`);
      // The native module creates the target first, so a failure leaves a partial file.
      fileStorage.appendBytes(targetUri, new Uint8Array());
      const files: Record<string, Uint8Array> = {};
      await processEntries(fileUris, options, (uri) => {
        files[getFileName(uri)] = fileStorage.readFile(uri);
      });
      fileStorage.appendBytes(targetUri, zipSync(files, { level: 0 }));
    },
    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileStorage.readFile(archiveUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archiveUri, entryPaths, targetDirectoryUri, options) {
      if (entryPaths.length === 0) return;
      const selectedPaths = new Set(entryPaths);
      const files = unzipSync(fileStorage.readFile(archiveUri), {
        filter: ({ name }) => selectedPaths.has(name) && !name.endsWith('/'),
      });
      if (Object.keys(files).length === 0) {
        throw createZipError('ERR_INVALID_ARGS', 'None of the requested entries were found in the archive');
      }
      const directoryPath = convertUriToPath(targetDirectoryUri);
      await processEntries(Object.entries(files), options, ([entryPath, bytes]) => {
        const uri = convertPathToUri(`${directoryPath}/${entryPath}`);
        if (!convertUriToPath(uri).startsWith(`${directoryPath}/`)) {
          throw createZipError('ERR_UNSAFE_PATH', `Entry ${entryPath} is outside the target directory`);
        }
        fileStorage.writeFile(uri, bytes);
      });
    },
  };
  return archiver;
}

function createZipError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}
