import { err, ok, Result, ResultAsync } from 'neverthrow';
import pTimeout, { TimeoutError } from 'p-timeout';

import { insertPendingCapture, type PendingCapture } from '@/database/pending-captures';
import { runInSilentTransaction } from '@/database/transaction';
import type { CaptureDestination } from '@/domain/capture-destination';
import { getCaptureTime } from '@/domain/capture-time';
import type { CameraHandle } from '@/services/camera';

import { discardCaptures, processPendingCaptures, storeRawFile, type CaptureServices } from './capture-queue';

export const CAPTURE_TIMEOUT_MS = 10_000;
export const RAW_FILE_DIRECTORY = 'captures';
/** The camera's errors name no cause. With less free space than this, the cause is taken to be the disk. */
const MIN_AVAILABLE_BYTES = 20_000_000;

/** No photo was taken. */
export type ShotError = { type: 'storageFull' | 'timedOut' | 'captureFailed' };

type ShotRequest = {
  camera: CameraHandle;
  destination: CaptureDestination;
  /** Called when the camera delivers the photo after `timedOut`. That photo is kept too. */
  onLateShot(photoId: string): void;
};

type ShotDetails = Pick<PendingCapture, 'takenAt' | 'utcOffsetMinutes' | 'destination'>;
type Reservation = Pick<PendingCapture, 'id' | 'rawFileUri'>;

/**
 * Takes a photo and queues it. Resolves with the ID that the photo will have, without waiting for its import.
 *
 * The row commits before the camera is called, so the only step between the camera's file and a shot that
 * survives a process exit is one rename, which needs no database write.
 */
export async function takeShot(
  services: CaptureServices,
  { camera, destination, onLateShot }: ShotRequest,
): Promise<Result<string, ShotError>> {
  const details = { ...getCaptureTime(services.system.getCurrentTime()), destination };
  const reservation = reserveCapture(services, details);
  if (reservation.isErr()) return err(reservation.error);

  const picture = camera.takePicture();
  const cacheUri = await ResultAsync.fromPromise(
    pTimeout(picture, { milliseconds: CAPTURE_TIMEOUT_MS }),
    (cause) => toShotError(services, cause),
  );
  if (cacheUri.isOk()) return ok(await completeCapture(services, reservation.value, cacheUri.value));

  services.captureQueue.capturingIds.delete(reservation.value.id);
  // If this write fails, the queue deletes the row when it finds no file.
  discardCaptures(services, [reservation.value]);
  void ResultAsync.fromPromise(picture, String).map(async (lateUri) => {
    const lateReservation = reserveCapture(services, details);
    if (lateReservation.isOk()) onLateShot(await completeCapture(services, lateReservation.value, lateUri));
  });
  return err(cacheUri.error);
}

function reserveCapture(services: CaptureServices, details: ShotDetails): Result<Reservation, ShotError> {
  const { captureQueue, fileStorage, system } = services;
  const id = system.createId();
  const reservation = { id, rawFileUri: `${RAW_FILE_DIRECTORY}/${id}.jpg` };
  return Result.fromThrowable(() =>
    fileStorage.createDirectory(fileStorage.getDocumentUri(RAW_FILE_DIRECTORY)),
  )()
    .andThen(() =>
      runInSilentTransaction(services, (transaction) =>
        insertPendingCapture(transaction, { ...reservation, ...details }),
      ),
    )
    .andTee(() => captureQueue.capturingIds.add(id))
    .map(() => reservation)
    .mapErr((): ShotError => ({ type: 'storageFull' }));
}

async function completeCapture(
  services: CaptureServices,
  reservation: Reservation,
  cacheUri: string,
): Promise<string> {
  await storeRawFile(services, reservation, cacheUri);
  services.captureQueue.capturingIds.delete(reservation.id);
  services.notifyCommit();
  void processPendingCaptures(services);
  return reservation.id;
}

function toShotError({ fileStorage }: CaptureServices, cause: unknown): ShotError {
  if (cause instanceof TimeoutError) return { type: 'timedOut' };
  const isStorageFull = (fileStorage.getAvailableBytes() ?? Infinity) < MIN_AVAILABLE_BYTES;
  return { type: isStorageFull ? 'storageFull' : 'captureFailed' };
}
