import { Result } from 'neverthrow';

import { listPendingCaptures } from '@/database/pending-captures';

import type { CaptureServices } from './capture-queue';

/** The cache directory of expo-camera, on both systems. */
const CAMERA_DIRECTORY_NAME = 'Camera';

/**
 * Queues the file of a shot whose process exited between the camera's write and the rename. Without exactly
 * one such row and one file, nothing says which belongs to which, and the directory is deleted as stale.
 * For launch, before the queue runs.
 */
export function recoverInterruptedShot({ captureQueue, database, fileStorage }: CaptureServices): void {
  // A failure is ignored: it must not stop the launch.
  Result.fromThrowable(() => {
    const directoryUri = fileStorage.getCacheUri(CAMERA_DIRECTORY_NAME);
    const [file, ...otherFiles] = fileStorage.listDirectory(directoryUri);
    if (file === undefined) return;

    const [capture, ...otherCaptures] = listPendingCaptures(database).filter(
      ({ rawFileUri }) => !fileStorage.exists(fileStorage.getDocumentUri(rawFileUri)),
    );
    if (capture !== undefined && otherCaptures.length === 0 && otherFiles.length === 0) {
      captureQueue.unmovedFileUris.set(capture.id, file.uri);
    } else {
      fileStorage.deleteDirectory(directoryUri);
    }
  })();
}
