import { screen } from 'expo-router/testing-library';

import { deleteRoom } from '@/database/rooms';
import { CAPTURE_TIMEOUT_MS } from '@/photos/take-shot';

import type { CameraMode } from '../../../test/fakes/fake-camera';
import type { FakeDevice } from '../../../test/fakes/fake-device';
import {
  changeAppState,
  openCamera,
  pressCameraControl,
  pressShutter,
  shootFloorScratch,
} from '../../../test/helpers/camera';
import { createJpeg } from '../../../test/helpers/jpeg';
import { advanceTime, answerDialog, restartApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { listSavedRecords } from '../../../test/helpers/saved-records';
import { createTestServices } from '../../../test/helpers/test-services';
import { CAMERA_START_TIMEOUT_MS } from './use-camera-session';

const DELAY_MS = 2000;

let fixture: ResidenceFixture;
let device: FakeDevice;

beforeEach(async () => {
  jest.clearAllMocks();
  fixture = await createResidenceFixture({ moveInDate: '2023-03-28' });
  device = fixture.device;
  device.system.setCurrentTime('2023-03-28T01:00:00Z');
});

test('a residence with no rooms offers to add one', async () => {
  for (const { id } of Object.values(fixture.rooms)) deleteRoom(fixture.services.database, id);

  await openCamera(device);

  expect(screen.getByRole('button', { name: 'Add a room' })).toBeVisible();
});

test('a denied camera starts after access is granted in Settings', async () => {
  await openCamera(device, 'promptDenied');
  await pressCameraControl('button', 'Open Settings');

  device.camera.mode = 'normal';
  await changeAppState('active');

  expect(device.system.appSettingsOpenCount).toBe(1);
  expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
});

test.each<CameraMode>(['unavailable', 'neverReady'])('a camera that is %s can be restarted', async (mode) => {
  await openCamera(device, mode);
  await advanceTime(CAMERA_START_TIMEOUT_MS);
  expect(screen.getByText('The camera did not start')).toBeVisible();

  device.camera.mode = 'normal';
  await pressCameraControl('button', 'Try again');

  expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
});

test('a capture that never settles can be repeated with the same part and symptom', async () => {
  await openCamera(device, 'hanging');
  await shootFloorScratch();
  await advanceTime(CAPTURE_TIMEOUT_MS);
  expect(screen.getByText('The camera did not respond')).toBeVisible();

  device.camera.mode = 'normal';
  await pressShutter();

  expect(listSavedRecords(fixture)).toMatchObject([{ roomPart: 'floor', symptom: 'scratch' }]);
});

test('a capture that never settles releases the camera before it restarts it', async () => {
  await openCamera(device, 'hanging');
  await pressShutter();

  await advanceTime(CAPTURE_TIMEOUT_MS);

  expect(device.camera.viewSettings).toBeNull();
  expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
});

test('closing right after the shutter waits for the photo', async () => {
  await openCamera(device, 'slow');
  await pressShutter();

  await pressCameraControl('button', 'Close');
  expect(device.camera.viewSettings).not.toBeNull();
  await advanceTime(DELAY_MS);

  expect(await screen.findByText('1 photo recorded')).toBeVisible();
});

test('closing during a capture that then fails stays in the camera', async () => {
  await openCamera(device, 'hanging');
  await pressShutter();

  await pressCameraControl('button', 'Close');
  await advanceTime(CAPTURE_TIMEOUT_MS);

  expect(screen.getByText('The camera did not respond')).toBeVisible();
});

test('a call during a capture keeps the photo, then pauses the camera until the app returns', async () => {
  await openCamera(device, 'slow');
  await pressShutter();

  await changeAppState('inactive');
  await advanceTime(DELAY_MS);
  expect(await screen.findByText('Camera paused')).toBeVisible();
  await changeAppState('active');

  expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
  expect(listSavedRecords(fixture)).toHaveLength(1);
});

test('a disk that fills during the run keeps the shot until a retry succeeds', async () => {
  device.imageProcessor.delayMs = DELAY_MS;
  await openCamera(device);
  await pressShutter();
  device.fileStorage.capacityBytes = 0;
  await advanceTime(DELAY_MS);
  expect(await screen.findByText('1 photo is waiting to be saved')).toBeVisible();

  device.fileStorage.capacityBytes = Infinity;
  await pressCameraControl('button', 'Try again');
  await advanceTime(DELAY_MS);

  expect(listSavedRecords(fixture)).toHaveLength(1);
  expect(screen.queryByText('1 photo is waiting to be saved')).toBeNull();
});

test('an undecodable shot is discarded after a confirmation', async () => {
  device.imageProcessor.shouldFailDecoding = true;
  await openCamera(device);
  await pressShutter();

  await pressCameraControl('button', 'Discard');
  await answerDialog(device, 'Discard');
  await advanceTime(10);

  expect(screen.queryByText('1 photo could not be processed')).toBeNull();
});

test('an unprocessed shot is imported after a restart', async () => {
  device.imageProcessor.delayMs = DELAY_MS;
  await openCamera(device);
  await pressShutter();

  await restartApp(device);
  await advanceTime(DELAY_MS);

  fixture = { ...fixture, ...(await createTestServices(device)) };
  expect(listSavedRecords(fixture)).toMatchObject([{ roomId: fixture.rooms.entrance.id, photos: [{}] }]);
});

test('a shot whose process exited before its file left the cache is imported', async () => {
  await openCamera(device, 'hanging');
  await shootFloorScratch();
  device.fileStorage.writeCacheFile('Camera', 'jpg', createJpeg());

  await restartApp(device);
  await advanceTime(0);

  fixture = { ...fixture, ...(await createTestServices(device)) };
  expect(listSavedRecords(fixture)).toMatchObject([{ roomPart: 'floor', symptom: 'scratch', photos: [{}] }]);
});
