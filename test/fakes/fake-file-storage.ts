import type { FileStorage } from '@/services/file-storage';

import {
  convertPathToUri,
  convertUriToPath,
  getParentPath,
  MemoryFileSystem,
  readContent,
  type MemoryFile,
} from './memory-file-system';

const DEFAULT_CAPACITY_BYTES = 64_000_000_000;

/** The operations that Node and the browser implement differently. */
export type FileStorageRuntime = {
  encodeBase64(bytes: Uint8Array): string;
  calculateSha256(bytes: Uint8Array): string | Promise<string>;
  /** Absent where image views accept any URI. */
  createImageUrl?(bytes: Uint8Array): string;
};

export type FakeFileStorage = FileStorage & {
  /** A write that would exceed it fails with ENOSPC. 0 is a full disk. */
  capacityBytes: number;
  /** False makes `getAvailableBytes` return null, as iOS can. */
  isAvailableSpaceReported: boolean;
  /** Makes the deletion of every existing file fail. */
  shouldFailDeletion: boolean;
  /** Creates or replaces a file, and its parent directories. */
  writeFile(uri: string, bytes: Uint8Array): void;
  readFile(uri: string): Uint8Array;
  /** Writes a new, uniquely named file below `directoryName` in the cache directory and returns its URI. */
  writeCacheFile(directoryName: string, extension: string, bytes: Uint8Array): string;
  /** Returns the sorted paths of all files below `directoryUri`, relative to it. */
  listFilePaths(directoryUri: string): string[];
  /** Creates the file when it is missing. Like a file descriptor, the result follows the file when it moves. */
  openFile(uri: string): MemoryFile;
  /** Invalidates every absolute URI and keeps the files, as an iOS update does. */
  changeContainerPath(): void;
  clearCache(): void;
  deleteAllFiles(): void;
};

export function createFakeFileStorage(runtime: FileStorageRuntime): FakeFileStorage {
  const fileSystem = new MemoryFileSystem();
  let containerNumber = 1;
  let cacheFileCount = 0;

  const getContainerPath = (): string => `/containers/app-${containerNumber}`;
  const readUri = (uri: string): Uint8Array => readContent(fileSystem.getFile(convertUriToPath(uri)));
  const createParentDirectory = (uri: string): void =>
    fileSystem.createDirectory(getParentPath(convertUriToPath(uri)));

  function resetDirectory(directoryName: 'Documents' | 'Caches'): void {
    fileSystem.deleteTree(`${getContainerPath()}/${directoryName}`);
    fileSystem.createDirectory(`${getContainerPath()}/${directoryName}`);
  }

  function assertFreeSpace(sizeBytes: number): void {
    // Summing all files is linear in their count, so it is skipped for the default capacity.
    if (storage.capacityBytes === DEFAULT_CAPACITY_BYTES) return;
    if (fileSystem.getUsedBytes() + sizeBytes > storage.capacityBytes) {
      throw new Error(`ENOSPC: No space left on device for ${sizeBytes} bytes`);
    }
  }

  function assertMissing(uri: string): void {
    if (storage.exists(uri)) throw new Error(`EEXIST: target ${uri} already exists`);
  }

  function assertDeletable(uri: string): void {
    if (storage.shouldFailDeletion) throw new Error(`EPERM: ${uri} could not be deleted`);
  }

  function writeUri(uri: string, bytes: Uint8Array): void {
    assertFreeSpace(bytes.length);
    fileSystem.setFile(convertUriToPath(uri), { chunks: [bytes] });
  }

  const storage: FakeFileStorage = {
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    isAvailableSpaceReported: true,
    shouldFailDeletion: false,

    getDocumentUri: (relativePath) => convertPathToUri(`${getContainerPath()}/Documents/${relativePath}`),
    getCacheUri: (relativePath) => convertPathToUri(`${getContainerPath()}/Caches/${relativePath}`),
    getImageSourceUri: (uri) =>
      runtime.createImageUrl?.(storage.exists(uri) ? readUri(uri) : new Uint8Array()) ?? uri,

    exists: (uri) => fileSystem.files.has(convertUriToPath(uri)),
    getSizeBytes: (uri) => (storage.exists(uri) ? readUri(uri).length : null),
    getAvailableBytes: () =>
      storage.isAvailableSpaceReported
        ? Math.max(0, storage.capacityBytes - fileSystem.getUsedBytes())
        : null,

    createDirectory: (uri) => fileSystem.createDirectory(convertUriToPath(uri)),
    listDirectory(uri) {
      const directoryPath = convertUriToPath(uri);
      return fileSystem
        .listDescendants(directoryPath)
        .filter((path) => getParentPath(path) === directoryPath)
        .map((path) => ({
          name: path.slice(directoryPath.length + 1),
          uri: convertPathToUri(path),
          isDirectory: fileSystem.directories.has(path),
        }));
    },
    deleteDirectory(uri) {
      if (!fileSystem.directories.has(convertUriToPath(uri))) return;
      assertDeletable(uri);
      fileSystem.deleteTree(convertUriToPath(uri));
    },

    readBytes: async (uri) => storage.readFile(uri),
    readBase64: async (uri) => runtime.encodeBase64(readUri(uri)),
    readText: async (uri) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(readUri(uri)),
    calculateSha256: async (uri) => runtime.calculateSha256(readUri(uri)),

    writeText: (uri, text) => writeUri(uri, new TextEncoder().encode(text)),
    appendBytes(uri, bytes) {
      if (!storage.exists(uri)) writeUri(uri, new Uint8Array());
      assertFreeSpace(bytes.length);
      fileSystem.getFile(convertUriToPath(uri)).chunks.push(new Uint8Array(bytes));
    },
    async copyFile(sourceUri, targetUri) {
      assertMissing(targetUri);
      writeUri(targetUri, readUri(sourceUri));
    },
    async moveFile(sourceUri, targetUri) {
      assertMissing(targetUri);
      fileSystem.setFile(convertUriToPath(targetUri), fileSystem.getFile(convertUriToPath(sourceUri)));
      fileSystem.files.delete(convertUriToPath(sourceUri));
    },
    deleteFile(uri) {
      if (!storage.exists(uri)) return;
      assertDeletable(uri);
      fileSystem.files.delete(convertUriToPath(uri));
    },

    writeFile(uri, bytes) {
      createParentDirectory(uri);
      writeUri(uri, new Uint8Array(bytes));
    },
    readFile: (uri) => new Uint8Array(readUri(uri)),
    writeCacheFile(directoryName, extension, bytes) {
      cacheFileCount += 1;
      const uri = storage.getCacheUri(`${directoryName}/${cacheFileCount}.${extension}`);
      storage.writeFile(uri, bytes);
      return uri;
    },
    listFilePaths(directoryUri) {
      const directoryPath = convertUriToPath(directoryUri);
      const filePaths = fileSystem
        .listDescendants(directoryPath)
        .filter((path) => fileSystem.files.has(path));
      return filePaths.map((path) => path.slice(directoryPath.length + 1)).sort();
    },
    openFile(uri) {
      createParentDirectory(uri);
      if (!storage.exists(uri)) fileSystem.setFile(convertUriToPath(uri), { chunks: [] });
      return fileSystem.getFile(convertUriToPath(uri));
    },
    changeContainerPath() {
      const previousPath = getContainerPath();
      containerNumber += 1;
      fileSystem.renameDirectory(previousPath, getContainerPath());
    },
    clearCache: () => resetDirectory('Caches'),
    deleteAllFiles() {
      resetDirectory('Documents');
      resetDirectory('Caches');
    },
  };

  storage.deleteAllFiles();
  return storage;
}
