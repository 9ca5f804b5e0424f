import { fireEvent, screen } from 'expo-router/testing-library';

import { listRecords } from '@/database/records';
import { deleteRoom } from '@/database/rooms';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { CAPTURE_TIMEOUT_MS } from '@/photos/take-shot';
import type { Services } from '@/services/services';

import type { CameraMode } from '../../../test/fakes/fake-camera';
import type { FakeDevice } from '../../../test/fakes/fake-device';
import { addRecord, addResidence } from '../../../test/helpers/builders';
import { changeAppState, pressControl, pressShutter } from '../../../test/helpers/camera';
import { createJpeg } from '../../../test/helpers/jpeg';
import { advanceTime, answerDialog, renderApp, restartApp } from '../../../test/helpers/render-app';
import { createTestServices } from '../../../test/helpers/test-services';
import { CAMERA_START_TIMEOUT_MS } from './use-camera-session';

const SLOW_MS = 2000;

let device: FakeDevice;
let services: Services;
let home: ReturnType<typeof addResidence>;

beforeEach(async () => {
  jest.clearAllMocks();
  ({ device, services } = await createTestServices());
  home = addResidence(services, { moveInDate: '2023-03-28' });
  device.system.setCurrentTime('2023-03-28T01:00:00Z');
});

async function openCamera(mode: CameraMode = 'normal'): Promise<void> {
  device.camera.mode = mode;
  await renderApp({ device, url: '/capture?timePoint=moveIn' });
}

function listStoredRecords(): RecordWithPhotos[] {
  return listRecords(services.database, { residenceId: home.residence.id });
}

async function shootFloorScratch(): Promise<void> {
  await pressControl('radio', /^Floor/);
  await pressControl('radio', 'Scratch');
  await pressShutter();
}

describe('continuous capture', () => {
  test('opens at the first unrecorded room and names the residence and the time point', async () => {
    addRecord(services, home.rooms.entrance);

    await openCamera();

    expect(
      screen.getByRole('button', { name: 'Change room: Living room, Test Flat, Move-in · room 2/8' }),
    ).toBeVisible();
  });

  test('hints when today does not fit the time point', async () => {
    device.system.setCurrentTime('2027-04-01T01:00:00Z');

    await openCamera();

    expect(await screen.findByText(/long after you moved in/)).toBeVisible();
  });

  test('does not carry a symptom or its part over to the next shot', async () => {
    await openCamera();

    await shootFloorScratch();
    await pressShutter();

    expect(listStoredRecords()).toMatchObject([
      { roomPart: 'floor', symptom: 'scratch' },
      { roomPart: 'wholeRoom', symptom: null },
    ]);
  });

  test('"Add close-up" continues the record of the last shot', async () => {
    await openCamera();
    await shootFloorScratch();

    await pressControl('button', 'Add close-up');
    await pressShutter();

    expect(listStoredRecords()).toMatchObject([{ symptom: 'scratch', photos: [{}, {}] }]);
  });

  test('ticks a part before its shot is imported', async () => {
    device.imageProcessor.delayMs = SLOW_MS;
    await openCamera();

    await shootFloorScratch();

    expect(screen.getByRole('radio', { name: 'Floor, Recorded' })).toBeVisible();
  });

  test('stores shots in the room chosen in the room sheet', async () => {
    await openCamera();

    await pressControl('button', /^Change room/);
    await pressControl('radio', /^Balcony/);
    await pressShutter();

    expect(listStoredRecords()).toMatchObject([{ roomId: home.rooms.balcony.id }]);
  });

  test('stores a sideways photo as landscape', async () => {
    await openCamera();

    await pressShutter();
    device.camera.isSideways = true;
    await pressShutter();

    expect(listStoredRecords()[0]?.photos.map(({ width, height }) => width > height)).toEqual([false, true]);
  });

  test('takes one photo for a double tap', async () => {
    await openCamera();
    const shutter = await screen.findByRole('button', { name: 'Shutter', disabled: false });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await advanceTime(0);

    expect(device.camera.shotCount).toBe(1);
  });

  test('undoes the last shot from the thumbnail', async () => {
    await openCamera();
    await pressShutter();
    await shootFloorScratch();

    await pressControl('button', 'Last photo, 2 taken');
    await pressControl('button', 'Undo last shot');

    expect(listStoredRecords()).toMatchObject([{ symptom: null }]);
  });

  test('offers no undo until a running capture has ended', async () => {
    await openCamera();
    await pressShutter();
    device.camera.mode = 'slow';
    await pressShutter();

    await pressControl('button', /^Last photo/);
    expect(screen.queryByRole('button', { name: 'Undo last shot' })).toBeNull();
    await advanceTime(SLOW_MS);

    expect(await screen.findByRole('button', { name: 'Undo last shot' })).toBeVisible();
  });

  test('keeps the torch off until a restarted camera is ready', async () => {
    await openCamera();
    await pressControl('switch', 'Torch');

    await changeAppState('background');
    device.camera.mode = 'neverReady';
    await changeAppState('active');

    expect(device.camera.viewSettings?.isTorchOn).toBe(false);
  });

  test('applies the torch and the zoom to the camera', async () => {
    await openCamera();

    await pressControl('switch', 'Torch');
    await pressControl('button', 'Zoom in');

    expect(device.camera.viewSettings).toEqual({ isTorchOn: true, zoom: 0.1 });
  });

  test('releases the camera and the wake lock while the editor covers it', async () => {
    await openCamera();
    await pressShutter();
    expect(device.system.wakeLockCount).toBe(1);

    await pressControl('button', /^Last photo/);
    await pressControl('button', 'Edit record');

    expect(device.camera.viewSettings).toBeNull();
    expect(device.system.wakeLockCount).toBe(0);
  });

  test('ends with what was recorded and the rooms that remain', async () => {
    await openCamera();
    await pressShutter(2);

    await pressControl('button', 'Close');

    expect(screen.getByRole('button', { name: 'Entrance, 2 photos' })).toBeVisible();
    expect(screen.getAllByRole('button', { name: /, Unrecorded$/ })).toHaveLength(7);
  });

  test('imports an unprocessed shot after a restart', async () => {
    device.imageProcessor.delayMs = SLOW_MS;
    await openCamera();
    await pressShutter();

    await restartApp(device);
    await advanceTime(SLOW_MS);

    ({ services } = await createTestServices(device));
    expect(listStoredRecords()).toMatchObject([{ roomId: home.rooms.entrance.id, photos: [{}] }]);
  });

  test('imports a shot whose process exited before its file left the cache', async () => {
    await openCamera('hanging');
    await shootFloorScratch();
    device.fileStorage.writeCacheFile('Camera', 'jpg', createJpeg());

    await restartApp(device);
    await advanceTime(0);

    ({ services } = await createTestServices(device));
    expect(listStoredRecords()).toMatchObject([{ roomPart: 'floor', symptom: 'scratch', photos: [{}] }]);
  });
});

describe('bad input', () => {
  test('a residence with no rooms offers to add one', async () => {
    for (const { id } of Object.values(home.rooms)) deleteRoom(services.database, id);

    await openCamera();

    expect(screen.getByRole('button', { name: 'Add a room' })).toBeVisible();
  });

  test('a denied camera starts after access is granted in Settings', async () => {
    await openCamera('promptDenied');
    await pressControl('button', 'Open Settings');

    device.camera.mode = 'normal';
    await changeAppState('active');

    expect(device.system.appSettingsOpenCount).toBe(1);
    expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
  });

  test.each<CameraMode>(['unavailable', 'neverReady'])(
    'a camera that is %s can be restarted',
    async (mode) => {
      await openCamera(mode);
      await advanceTime(CAMERA_START_TIMEOUT_MS);
      expect(screen.getByText('The camera did not start')).toBeVisible();

      device.camera.mode = 'normal';
      await pressControl('button', 'Try again');

      expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
    },
  );

  test('a capture that never settles can be repeated with the same part and symptom', async () => {
    await openCamera('hanging');
    await shootFloorScratch();
    await advanceTime(CAPTURE_TIMEOUT_MS);
    expect(screen.getByText('The camera did not respond')).toBeVisible();

    device.camera.mode = 'normal';
    await pressShutter();

    expect(listStoredRecords()).toMatchObject([{ roomPart: 'floor', symptom: 'scratch' }]);
  });

  test('a capture that never settles releases the camera before it restarts it', async () => {
    await openCamera('hanging');
    await pressShutter();

    await advanceTime(CAPTURE_TIMEOUT_MS);

    expect(device.camera.viewSettings).toBeNull();
    expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
  });

  test('closing right after the shutter waits for the photo', async () => {
    await openCamera('slow');
    await pressShutter();

    await pressControl('button', 'Close');
    expect(device.camera.viewSettings).not.toBeNull();
    await advanceTime(SLOW_MS);

    expect(await screen.findByText('1 photo recorded')).toBeVisible();
  });

  test('closing during a capture that then fails stays in the camera', async () => {
    await openCamera('hanging');
    await pressShutter();

    await pressControl('button', 'Close');
    await advanceTime(CAPTURE_TIMEOUT_MS);

    expect(screen.getByText('The camera did not respond')).toBeVisible();
  });

  test('a call during a capture keeps the photo, then pauses the camera until the app returns', async () => {
    await openCamera('slow');
    await pressShutter();

    await changeAppState('inactive');
    await advanceTime(SLOW_MS);
    expect(await screen.findByText('Camera paused')).toBeVisible();
    await changeAppState('active');

    expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeVisible();
    expect(listStoredRecords()).toHaveLength(1);
  });

  test('a disk that fills during the run keeps the shot until a retry succeeds', async () => {
    device.imageProcessor.delayMs = SLOW_MS;
    await openCamera();
    await pressShutter();
    device.fileStorage.capacityBytes = 0;
    await advanceTime(SLOW_MS);
    expect(await screen.findByText('1 photo is waiting to be saved')).toBeVisible();

    device.fileStorage.capacityBytes = Infinity;
    await pressControl('button', 'Try again');
    await advanceTime(SLOW_MS);

    expect(listStoredRecords()).toHaveLength(1);
    expect(screen.queryByText('1 photo is waiting to be saved')).toBeNull();
  });

  test('an undecodable shot is discarded after a confirmation', async () => {
    device.imageProcessor.shouldFailDecoding = true;
    await openCamera();
    await pressShutter();

    await pressControl('button', 'Discard');
    await answerDialog(device, 'Discard');
    await advanceTime(10);

    expect(screen.queryByText('1 photo could not be processed')).toBeNull();
  });
});
