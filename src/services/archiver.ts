export type ArchiveEntry = { path: string; sizeBytes: number; isDirectory: boolean };

export type ArchiveTaskOptions = {
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
  /** Aborting rejects before the native work stops, so the output may still grow afterwards. */
  signal: AbortSignal;
};

/** Streaming ZIP. Keep file names ASCII: the native library's handling of others is unverified. Methods reject on failure. */
export type Archiver = {
  /** Stores the files uncompressed under their base names. One missing file fails the call. `targetUri` must be new. */
  createArchive(fileUris: string[], targetUri: string, options: ArchiveTaskOptions): Promise<void>;
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /** Extracts the entries at `entryPaths`, keeping their directories. A failure can leave partial files. */
  extractEntries(
    archiveUri: string,
    entryPaths: string[],
    targetDirectoryUri: string,
    options: ArchiveTaskOptions,
  ): Promise<void>;
};
