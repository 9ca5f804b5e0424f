import { Result } from 'neverthrow';

import type { FileStorage } from '@/services/file-storage';

/**
 * The cache directories of expo-image-picker, expo-image-manipulator and expo-print, on both systems.
 * `recoverInterruptedShot` handles that of expo-camera.
 */
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Print'];

/** Deletes a file in the cache directory. A failure is ignored, because `deleteStaleTemporaryFiles` retries it. */
export function deleteTemporaryFile(fileStorage: FileStorage, uri: string): void {
  Result.fromThrowable(() => fileStorage.deleteFile(uri))();
}

/**
 * Deletes the copies of photos that a process exit or a failed selection left. The picker's copies hold the
 * original metadata, location included. For launch, before any import or report starts.
 */
export function deleteStaleTemporaryFiles(fileStorage: FileStorage): void {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    Result.fromThrowable(() => fileStorage.deleteDirectory(fileStorage.getCacheUri(directoryName)))();
  }
}
