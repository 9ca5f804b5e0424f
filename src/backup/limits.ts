import { err, ok, type Result } from 'neverthrow';

import type { FileStorage } from '@/services/file-storage';

/** Below 2^32, because the ZIP64 support of the native library is unverified. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
export const MAX_PHOTO_COUNT = 20_000;
/** The manifest is parsed in memory. */
export const MAX_MANIFEST_BYTES = 50_000_000;
/** A photo is hashed in memory. No 2,400 px JPEG is this large, so a larger entry counts as damaged. */
export const MAX_PHOTO_BYTES = 30_000_000;

/** Covers a small batch of extracted photos and the growth of the database. */
const FREE_SPACE_MARGIN_BYTES = 100_000_000;

export type BackupSize = { archiveBytes: number; photoCount: number; manifestBytes: number };

export type LimitError = { type: 'limitExceeded'; limit: keyof BackupSize };
export type FreeSpaceError = { type: 'insufficientSpace'; shortfallBytes: number };

/** Export and restore share this check, so the app never makes a backup that it would refuse. */
export function checkLimits({
  archiveBytes = 0,
  photoCount = 0,
  manifestBytes = 0,
}: Partial<BackupSize>): Result<void, LimitError> {
  if (archiveBytes > MAX_ARCHIVE_BYTES) return err({ type: 'limitExceeded', limit: 'archiveBytes' });
  if (photoCount > MAX_PHOTO_COUNT) return err({ type: 'limitExceeded', limit: 'photoCount' });
  if (manifestBytes > MAX_MANIFEST_BYTES) return err({ type: 'limitExceeded', limit: 'manifestBytes' });
  return ok();
}

/** Passes when the operating system does not report the free space; a write then fails instead. */
export function checkFreeSpace(
  fileStorage: FileStorage,
  requiredBytes: number,
): Result<void, FreeSpaceError> {
  const availableBytes = fileStorage.getAvailableBytes() ?? Infinity;
  const shortfallBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES - availableBytes;
  return shortfallBytes > 0 ? err({ type: 'insufficientSpace', shortfallBytes }) : ok();
}

export function sumSizeBytes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
