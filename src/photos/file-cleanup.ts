import type { Result } from 'neverthrow';

import {
  countFailedFileDeletions,
  listPendingFileDeletions,
  recordFailedDeletion,
  removePendingFileDeletion,
  unqueueReferencedFiles,
} from '@/database/pending-file-deletions';
import { runInTransaction, type DatabaseError } from '@/database/transaction';
import type { Database } from '@/services/database-driver';
import type { FileStorage } from '@/services/file-storage';

import { getPreviewUri } from './photo-files';
import type { PhotoServices } from './photo-services';

/** Attempts every queued deletion once and returns the number that failed. */
export function processPendingFileDeletions(services: PhotoServices): Promise<Result<number, DatabaseError>> {
  // One transaction serves all rows. If it rolls back, the next run finds the files missing and removes the rows.
  return services.photoFileMutex.runExclusive(() =>
    runInTransaction(services, (transaction) => {
      unqueueReferencedFiles(transaction);
      for (const { fileUri } of listPendingFileDeletions(transaction)) {
        attemptDeletion(transaction, services.fileStorage, fileUri);
      }
      return countFailedFileDeletions(transaction);
    }),
  );
}

/**
 * Commits a transaction that removes photos, then starts the deletion of the files that it queued.
 * The result does not wait for the files: a deletion that fails stays queued and is shown in Settings.
 */
export function commitPhotoRemoval(
  services: PhotoServices,
  callback: (transaction: Database) => void,
): Result<void, DatabaseError> {
  return runInTransaction(services, callback).andTee(() => void processPendingFileDeletions(services));
}

function attemptDeletion(transaction: Database, fileStorage: FileStorage, fileUri: string): void {
  try {
    fileStorage.deleteFile(getPreviewUri(fileStorage, fileUri));
    fileStorage.deleteFile(fileStorage.getDocumentUri(fileUri));
  } catch (error) {
    recordFailedDeletion(transaction, fileUri, String(error));
    return;
  }
  removePendingFileDeletion(transaction, fileUri);
}
