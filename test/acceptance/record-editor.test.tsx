import { screen } from 'expo-router/testing-library';

import { pressButton, pressControl } from '../helpers/controls';
import { choosePhotos, getAddRecordUrl, takePhoto } from '../helpers/draft-forms';
import { renderApp, waitForToast } from '../helpers/render-app';
import { createResidenceFixture } from '../helpers/residence-fixture';
import { listSavedRecords } from '../helpers/saved-records';

test('check 2: a Kitchen record with one camera photo makes Kitchen Recorded and the coverage 12%', async () => {
  const fixture = await createResidenceFixture();
  await renderApp({ device: fixture.device });

  await pressButton('Add a record');
  await pressButton('Room, Entrance');
  await pressControl('radio', 'Kitchen');
  await pressControl('radio', 'Move-in');
  await pressControl('radio', 'Scratch');
  await pressControl('radio', 'High');
  await takePhoto();
  await pressButton('Save');

  await waitForToast(fixture.device, 'Record saved');
  expect(await screen.findByRole('button', { name: /^Kitchen, Recorded/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/Coverage 12%/)).toBeOnTheScreen();
  expect(listSavedRecords(fixture)).toMatchObject([
    {
      roomId: fixture.rooms.kitchen.id,
      timePoint: 'moveIn',
      symptom: 'scratch',
      severity: 'high',
      photos: [{ captureSource: 'camera' }],
    },
  ]);
});

test('check 3: saving with no photo and an empty memo is blocked with a message', async () => {
  const fixture = await createResidenceFixture();
  await renderApp({ device: fixture.device, url: getAddRecordUrl(fixture.rooms.kitchen.id) });

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Add a photo or write a memo' })).toBeOnTheScreen();
  expect(listSavedRecords(fixture)).toEqual([]);
});

test('check 12: with the camera denied, a banner links to Settings and the picker still works', async () => {
  const { device, rooms } = await createResidenceFixture();
  device.camera.mode = 'denied';
  await renderApp({ device, url: getAddRecordUrl(rooms.kitchen.id) });

  await pressButton('Take photo');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(device.system.appSettingsOpenCount).toBe(1);

  await choosePhotos(device);
  expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
});
