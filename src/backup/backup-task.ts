import { err, type Result } from 'neverthrow';

import { toStorageError, type StorageError } from '@/photos/photo-services';
import type { DeviceServices } from '@/services/device-services';

/** The services that work without a database, and thus on the recovery screen too. */
export type ArchiveServices = Pick<DeviceServices, 'archiver' | 'fileStorage' | 'system'>;

export type TaskPhase = 'opening' | 'checking' | 'archiving' | 'verifying' | 'saving' | 'restoring';

/** `fraction` runs from 0 to 1 within each phase. It is null for a copy, which reports no progress. */
export type TaskProgress = { phase: TaskPhase; fraction: number | null };

export type TaskOptions = { signal: AbortSignal; onProgress(progress: TaskProgress): void };

export type TaskError = { type: 'cancelled' } | StorageError;

/** Converts an exception from `task` to `cancelled` when `signal` is aborted, and otherwise to `storageFailed`. */
export async function catchTaskErrors<Value, Failure>(
  signal: AbortSignal,
  task: () => Promise<Result<Value, Failure>>,
): Promise<Result<Value, Failure | TaskError>> {
  try {
    return await task();
  } catch (cause) {
    return err(signal.aborted ? { type: 'cancelled' } : toStorageError(cause));
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal is aborted');
}
