export type DirectoryEntry = { name: string; uri: string; isDirectory: boolean };

/**
 * The app's private files. Every `uri` is an absolute, percent-encoded `file://` URI.
 * Methods throw or reject on failure (a full disk, for example); the synchronous ones block the JavaScript thread.
 */
export type FileStorage = {
  /** Resolves a path such as `photos/a.jpg`. The result can change between launches, so it is never stored. */
  getDocumentUri(relativePath: string): string;
  /** Resolves a path in the cache directory, which the operating system may empty while the app is closed. */
  getCacheUri(relativePath: string): string;
  /** Returns the URI from which an image view loads the file. */
  getImageSourceUri(uri: string): string;

  /** True for an existing file; false for a directory. */
  exists(uri: string): boolean;
  /** Null when the file is missing. */
  getSizeBytes(uri: string): number | null;
  /** Null when the operating system does not report it. */
  getAvailableBytes(): number | null;

  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(uri: string): void;
  /** Empty when the directory is missing. */
  listDirectory(uri: string): DirectoryEntry[];
  /** Recursive. A missing directory counts as deleted. */
  deleteDirectory(uri: string): void;

  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  readText(uri: string): Promise<string>;
  /** Returns lowercase hex. Reads the whole file into memory, so it is for single photos, never for archives. */
  calculateSha256(uri: string): Promise<string>;

  /** Creates or replaces the file, as UTF-8. The parent directory must exist. */
  writeText(uri: string, text: string): void;
  /** Creates the file when it is missing. The parent directory must exist. */
  appendBytes(uri: string, bytes: Uint8Array): void;
  /** Rejects when `targetUri` exists or its parent directory does not. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Rejects when `targetUri` exists or its parent directory does not. */
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** A missing file counts as deleted. */
  deleteFile(uri: string): void;
};
