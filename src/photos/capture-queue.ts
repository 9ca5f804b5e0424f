import { ok, ResultAsync, type Result } from 'neverthrow';

import { getDraft } from '@/database/drafts';
import {
  deletePendingCaptures,
  getPendingCapture,
  listPendingCaptures,
  type PendingCapture,
} from '@/database/pending-captures';
import { getResidence } from '@/database/residences';
import { runInTransaction, type DatabaseError } from '@/database/transaction';
import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

import { assignShot } from './assign-shot';
import { commitPhotoRemoval, processPendingFileDeletions } from './file-cleanup';
import { importPhoto, type PhotoImportError, type ImportSource } from './import-photo';
import { toStorageError, type PhotoServices, type StorageError } from './photo-services';
import { deleteTemporaryFile } from './temporary-files';

export type CaptureServices = PhotoServices & Pick<Services, 'captureQueue'>;

export type CaptureFailures = {
  /** Shots that wait for a write that failed, in practice because the disk is full. */
  unsavedCount: number;
  unreadableCaptures: PendingCapture[];
};

/**
 * Imports the pending captures in shutter order. A failed write stops the run, which preserves the order;
 * an undecodable file is skipped. In both cases the row and the raw file are kept.
 */
export function processPendingCaptures(services: CaptureServices): Promise<void> {
  const { captureQueue } = services;
  return captureQueue.mutex.runExclusive(async () => {
    for (
      let capture = findNextCapture(services);
      capture !== undefined;
      capture = findNextCapture(services)
    ) {
      const result = await processCapture(services, capture);
      const isUnreadable = result.isErr() && result.error.type === 'unreadable';
      if (isUnreadable) captureQueue.unreadableIds.add(capture.id);
      captureQueue.isBlocked = result.isErr() && !isUnreadable;
      // Deletes the raw file, which can hold the camera's metadata, and makes the screens read the new state.
      if (result.isOk()) await processPendingFileDeletions(services);
      else services.notifyCommit();
      if (captureQueue.isBlocked) return;
    }
    captureQueue.isBlocked = false;
  });
}

/** `processPendingCaptures`, including the files that could not be decoded before. */
export function retryPendingCaptures(services: CaptureServices): Promise<void> {
  services.captureQueue.unreadableIds.clear();
  return processPendingCaptures(services);
}

export function getCaptureFailures(
  { captureQueue }: CaptureServices,
  captures: readonly PendingCapture[],
): CaptureFailures {
  const deliveredCaptures = captures.filter(({ id }) => !captureQueue.capturingIds.has(id));
  const unreadableCaptures = deliveredCaptures.filter(({ id }) => captureQueue.unreadableIds.has(id));
  const unsavedCount = captureQueue.isBlocked ? deliveredCaptures.length - unreadableCaptures.length : 0;
  return { unsavedCount, unreadableCaptures };
}

export function discardCaptures(
  services: CaptureServices,
  captures: readonly { id: string }[],
): Result<void, DatabaseError> {
  return commitPhotoRemoval(services, (transaction) => deletePendingCaptures(transaction, captures));
}

/** Moves the camera's file out of the cache directory. After a failure, the next run of the queue repeats it. */
export async function storeRawFile(
  { captureQueue, database, fileStorage }: CaptureServices,
  capture: Pick<PendingCapture, 'id' | 'rawFileUri'>,
  cacheUri: string,
): Promise<Result<void, StorageError>> {
  const rawUri = fileStorage.getDocumentUri(capture.rawFileUri);
  captureQueue.unmovedFileUris.set(capture.id, cacheUri);
  const moved = await ResultAsync.fromPromise(fileStorage.moveFile(cacheUri, rawUri), toStorageError);
  return moved.andTee(() => {
    captureQueue.unmovedFileUris.delete(capture.id);
    // The cleanup of a row that was deleted during the move found no file.
    if (getPendingCapture(database, capture.id) === null) deleteTemporaryFile(fileStorage, rawUri);
  });
}

function findNextCapture({ captureQueue, database }: CaptureServices): PendingCapture | undefined {
  return listPendingCaptures(database).find(
    ({ id }) => !captureQueue.capturingIds.has(id) && !captureQueue.unreadableIds.has(id),
  );
}

async function processCapture(
  services: CaptureServices,
  capture: PendingCapture,
): Promise<Result<unknown, PhotoImportError>> {
  const { captureQueue, database, fileStorage, system } = services;
  const cacheUri = captureQueue.unmovedFileUris.get(capture.id);
  // The system can empty the cache directory, and a move that can never succeed would block the queue.
  if (cacheUri !== undefined && fileStorage.exists(cacheUri)) {
    const moved = await storeRawFile(services, capture, cacheUri);
    if (moved.isErr()) return moved;
  }

  const uri = fileStorage.getDocumentUri(capture.rawFileUri);
  // A row with no file belongs to a shot that the camera never delivered.
  if (!fileStorage.exists(uri) || !hasOwner(database, capture)) {
    return runInTransaction(services, (transaction) => deletePendingCaptures(transaction, [capture]));
  }

  const source: ImportSource = { photoId: capture.id, uri, captureTime: capture, captureSource: 'camera' };
  const imported = await importPhoto(services, source, (transaction, photo) => {
    if (deletePendingCaptures(transaction, [capture]) === 0) {
      throw new Error(`PendingCapture ${capture.id} was deleted during its import`);
    }
    assignShot({ transaction, system, photo }, capture.destination);
  });
  // The rollback after an undo or a discard is not a failure.
  return getPendingCapture(database, capture.id) === null ? ok() : imported;
}

function hasOwner(database: Database, { destination }: PendingCapture): boolean {
  return destination.type === 'draft'
    ? getDraft(database, destination.draftKey) !== null
    : getResidence(database, destination.location.residenceId) !== null;
}
