import type { Services } from '@/services/services';

export type PhotoServices = Pick<
  Services,
  'database' | 'notifyCommit' | 'photoFileMutex' | 'fileStorage' | 'imageProcessor' | 'system'
>;

/** A write failed, in practice because the disk is full. */
export type StorageError = { type: 'storageFailed'; cause: unknown };

export function toStorageError(cause: unknown): StorageError {
  return { type: 'storageFailed', cause };
}
