import { err } from 'neverthrow';

import { listPendingCaptures } from '@/database/pending-captures';
import { listRecords } from '@/database/records';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { PHOTO_DIRECTORY } from '@/domain/photo-file';
import type { Room } from '@/domain/room';

import { waitForever } from '../../test/fakes/delay';
import { addResidence } from '../../test/helpers/builders';
import { listDocumentFiles } from '../../test/helpers/files';
import { createJpeg } from '../../test/helpers/jpeg';
import { getPhotoOnlyDestination, importShot } from '../../test/helpers/shots';
import { createTestServices, type TestServices } from '../../test/helpers/test-services';
import { processPendingCaptures, retryPendingCaptures } from './capture-queue';
import { processPendingFileDeletions } from './file-cleanup';
import { CAPTURE_TIMEOUT_MS, RAW_FILE_DIRECTORY, takeShot } from './take-shot';

let context: TestServices;
let kitchen: Room;

async function installApp(): Promise<void> {
  context = await createTestServices();
  ({ kitchen } = addResidence(context.services).rooms);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await installApp();
});

afterEach(() => jest.useRealTimers());

function takeShotWithCamera(
  takePicture: () => Promise<string>,
  onLateShot = jest.fn(),
): ReturnType<typeof takeShot> {
  const destination = getPhotoOnlyDestination(kitchen);
  return takeShot(context.services, { camera: { takePicture }, destination, onLateShot });
}

async function writePicture(): Promise<string> {
  return context.device.fileStorage.writeCacheFile('Camera', 'jpg', createJpeg());
}

function listKitchenRecords(): RecordWithPhotos[] {
  return listRecords(context.services.database, { residenceId: kitchen.residenceId, roomId: kitchen.id });
}

/** Starts a new process, with an emptied cache and a changed container path, and runs the launch tasks. */
async function relaunchApp(): Promise<void> {
  context.device.restart();
  context.device.fileStorage.clearCache();
  context.device.fileStorage.changeContainerPath();
  context = await createTestServices(context.device);
  await Promise.all([processPendingFileDeletions(context.services), retryPendingCaptures(context.services)]);
}

/**
 * Takes a shot and ends the process after `stepCount` steps, a step being a SQL statement or a file operation.
 * The count starts with the first step after the camera's answer. Returns false when the shot has fewer steps.
 */
async function exitDuringShot(stepCount: number): Promise<boolean> {
  const { device, services } = context;
  let remainingStepCount = Infinity;

  function beginStep(): void {
    remainingStepCount -= 1;
    // The process reaches neither a file nor the database from here on, and its open transaction rolls back.
    if (remainingStepCount < 0) throw new Error('The process has exited');
  }

  device.databaseDriver.onStatement = beginStep;
  for (const method of ['createDirectory', 'deleteFile', 'moveFile', 'calculateSha256'] as const) {
    const operation = services.fileStorage[method];
    Object.assign(services.fileStorage, {
      [method]: (...parameters: unknown[]): unknown => {
        beginStep();
        return Reflect.apply(operation, services.fileStorage, parameters);
      },
    });
  }
  // The process that exited cannot handle its errors, so its queue is stopped instead.
  const runExclusive = services.captureQueue.mutex.runExclusive.bind(services.captureQueue.mutex);
  jest
    .spyOn(services.captureQueue.mutex, 'runExclusive')
    .mockImplementation((task) => runExclusive(task).catch(waitForever));

  takeShotWithCamera(() => {
    remainingStepCount = stepCount;
    return writePicture();
  }).catch(waitForever);
  await jest.advanceTimersByTimeAsync(0);
  device.databaseDriver.onStatement = null;
  return remainingStepCount < 0;
}

test('an exit after any step that follows the camera’s answer loses no photo and leaves no orphaned file', async () => {
  let stepCount = 1;
  for (; await exitDuringShot(stepCount); stepCount += 1) {
    await relaunchApp();

    expect({
      stepCount,
      photoCounts: listKitchenRecords().map((record) => record.photos.length),
      photoFileCount: listDocumentFiles(context, PHOTO_DIRECTORY).length,
      rawFiles: listDocumentFiles(context, RAW_FILE_DIRECTORY),
    }).toEqual({ stepCount, photoCounts: [1], photoFileCount: 1, rawFiles: [] });
    await installApp();
  }
  expect(stepCount).toBeGreaterThan(20);
});

test('an exit before the camera answers leaves no pending capture', async () => {
  void takeShotWithCamera(waitForever);
  jest.clearAllTimers();

  await relaunchApp();

  expect(listPendingCaptures(context.services.database)).toEqual([]);
});

test('the queue keeps the row of a capture that is still running', async () => {
  void takeShotWithCamera(waitForever);

  await importShot(context, getPhotoOnlyDestination(kitchen));

  expect(listPendingCaptures(context.services.database)).toHaveLength(1);
});

test('a capture that never settles times out and leaves no pending capture', async () => {
  const shot = takeShotWithCamera(waitForever);

  await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

  expect(await shot).toEqual(err({ type: 'timedOut' }));
  expect(listPendingCaptures(context.services.database)).toEqual([]);
});

test('a photo that arrives after the timeout is kept, with the time of its shutter', async () => {
  context.device.system.setCurrentTime('2023-03-28T01:42:00Z');
  const onLateShot = jest.fn();
  const delayMs = 3 * CAPTURE_TIMEOUT_MS;
  void takeShotWithCamera(
    () => new Promise((resolve) => setTimeout(() => resolve(writePicture()), delayMs)),
    onLateShot,
  );

  await jest.advanceTimersByTimeAsync(delayMs);
  await processPendingCaptures(context.services);

  expect(listKitchenRecords()).toMatchObject([
    { photos: [{ id: onLateShot.mock.lastCall?.[0], takenAt: '2023-03-28T10:42:00' }] },
  ]);
});

test('no photo is taken when its row cannot be written', async () => {
  context.device.databaseDriver.shouldFailWrites = true;
  const takePicture = jest.fn(writePicture);

  expect(await takeShotWithCamera(takePicture)).toEqual(err({ type: 'storageFull' }));
  expect(takePicture).not.toHaveBeenCalled();
});

test('a camera error on a full disk is reported as storageFull', async () => {
  context.device.fileStorage.capacityBytes = 0;

  expect(await takeShotWithCamera(writePicture)).toEqual(err({ type: 'storageFull' }));
});

test('a camera error with free space is reported as captureFailed', async () => {
  expect(await takeShotWithCamera(() => Promise.reject(new Error('No image')))).toEqual(
    err({ type: 'captureFailed' }),
  );
});
