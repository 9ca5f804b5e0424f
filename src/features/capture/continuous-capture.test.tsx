import { fireEvent, screen } from 'expo-router/testing-library';

import type { FakeDevice } from '../../../test/fakes/fake-device';
import { addRecord } from '../../../test/helpers/builders';
import {
  changeAppState,
  openCamera,
  pressCameraControl,
  pressShutter,
  shootFloorScratch,
} from '../../../test/helpers/camera';
import { advanceTime } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { listSavedRecords } from '../../../test/helpers/saved-records';

const DELAY_MS = 2000;

let fixture: ResidenceFixture;
let device: FakeDevice;

beforeEach(async () => {
  jest.clearAllMocks();
  fixture = await createResidenceFixture({ moveInDate: '2023-03-28' });
  device = fixture.device;
  device.system.setCurrentTime('2023-03-28T01:00:00Z');
});

describe('continuous capture', () => {
  test('opens at the first unrecorded room and names the residence and the time point', async () => {
    addRecord(fixture.services, fixture.rooms.entrance);

    await openCamera(device);

    expect(
      screen.getByRole('button', { name: 'Change room: Living room, Test Flat, Move-in · room 2/8' }),
    ).toBeVisible();
  });

  test('hints when today does not fit the time point', async () => {
    device.system.setCurrentTime('2027-04-01T01:00:00Z');

    await openCamera(device);

    expect(await screen.findByText(/long after you moved in/)).toBeVisible();
  });

  test('does not carry a symptom or its part over to the next shot', async () => {
    await openCamera(device);

    await shootFloorScratch();
    await pressShutter();

    expect(listSavedRecords(fixture)).toMatchObject([
      { roomPart: 'floor', symptom: 'scratch' },
      { roomPart: 'wholeRoom', symptom: null },
    ]);
  });

  test('"Add close-up" continues the record of the last shot', async () => {
    await openCamera(device);
    await shootFloorScratch();

    await pressCameraControl('button', 'Add close-up');
    await pressShutter();

    expect(listSavedRecords(fixture)).toMatchObject([{ symptom: 'scratch', photos: [{}, {}] }]);
  });

  test('marks a part as recorded before its shot is imported', async () => {
    device.imageProcessor.delayMs = DELAY_MS;
    await openCamera(device);

    await shootFloorScratch();

    expect(screen.getByRole('radio', { name: 'Floor, Recorded' })).toBeVisible();
  });

  test('stores shots in the room chosen in the room sheet', async () => {
    await openCamera(device);

    await pressCameraControl('button', /^Change room/);
    await pressCameraControl('radio', /^Balcony/);
    await pressShutter();

    expect(listSavedRecords(fixture)).toMatchObject([{ roomId: fixture.rooms.balcony.id }]);
  });

  test('stores a sideways photo as landscape', async () => {
    await openCamera(device);

    await pressShutter();
    device.camera.isSideways = true;
    await pressShutter();

    expect(listSavedRecords(fixture)[0]?.photos.map(({ width, height }) => width > height)).toEqual([
      false,
      true,
    ]);
  });

  test('takes one photo for a double tap', async () => {
    await openCamera(device);
    const shutter = await screen.findByRole('button', { name: 'Shutter', disabled: false });

    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await advanceTime(0);

    expect(device.camera.shotCount).toBe(1);
  });

  test('undoes the last shot from the thumbnail', async () => {
    await openCamera(device);
    await pressShutter();
    await shootFloorScratch();

    await pressCameraControl('button', 'Last photo, 2 taken');
    await pressCameraControl('button', 'Undo last shot');

    expect(listSavedRecords(fixture)).toMatchObject([{ symptom: null }]);
  });

  test('offers no undo until a running capture has ended', async () => {
    await openCamera(device);
    await pressShutter();
    device.camera.mode = 'slow';
    await pressShutter();

    await pressCameraControl('button', /^Last photo/);
    expect(screen.queryByRole('button', { name: 'Undo last shot' })).toBeNull();
    await advanceTime(DELAY_MS);

    expect(await screen.findByRole('button', { name: 'Undo last shot' })).toBeVisible();
  });

  test('keeps the torch off until a restarted camera is ready', async () => {
    await openCamera(device);
    await pressCameraControl('switch', 'Torch');

    await changeAppState('background');
    device.camera.mode = 'neverReady';
    await changeAppState('active');

    expect(device.camera.viewSettings?.isTorchOn).toBe(false);
  });

  test('applies the torch to the camera', async () => {
    await openCamera(device);

    await pressCameraControl('switch', 'Torch');

    expect(device.camera.viewSettings).toEqual({ isTorchOn: true, zoom: 0 });
  });

  test('applies the zoom to the camera', async () => {
    await openCamera(device);

    await pressCameraControl('button', 'Zoom in');

    expect(device.camera.viewSettings).toEqual({ isTorchOn: false, zoom: 0.1 });
  });

  test('releases the camera and the wake lock while the editor covers it', async () => {
    await openCamera(device);
    await pressShutter();
    expect(device.system.wakeLockCount).toBe(1);

    await pressCameraControl('button', /^Last photo/);
    await pressCameraControl('button', 'Edit record');

    expect(device.camera.viewSettings).toBeNull();
    expect(device.system.wakeLockCount).toBe(0);
  });

  test('ends with what was recorded and the rooms that remain', async () => {
    await openCamera(device);
    await pressShutter(2);

    await pressCameraControl('button', 'Close');

    expect(screen.getByRole('button', { name: 'Entrance, 2 photos' })).toBeVisible();
    expect(screen.getAllByRole('button', { name: /, Unrecorded$/ })).toHaveLength(7);
  });
});
