import { fireEvent, screen } from 'expo-router/testing-library';

import { listDrafts } from '@/database/drafts';
import { listRecords } from '@/database/records';

import { addResidence } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { createJpeg } from '../../../test/helpers/jpeg';
import { advanceTime, answerDialog, renderApp, restartApp } from '../../../test/helpers/render-app';
import { createTestServices } from '../../../test/helpers/test-services';

const createLibraryPhoto = (takenAt) => ({
  bytes: createJpeg(),
  captureTime: takenAt && { takenAt, utcOffsetMinutes: null },
});
const createMoveInPhotos = (count) =>
  Array.from({ length: count }, (_, index) => createLibraryPhoto(`2023-03-28T10:0${index}:00`));

async function openImport(libraryPhotos, prepareDevice = () => {}) {
  const { device, services } = await createTestServices();
  const { residence, rooms } = addResidence(services, { moveInDate: '2023-03-28' });
  prepareDevice(device);
  await renderApp({ device, url: '/photo-import' });
  device.photoPicker.queueSelection(libraryPhotos);
  await pressButton('Choose photos');
  await advanceTime(0);
  return { device, services, residence, rooms };
}

async function assignSelection(roomName) {
  await pressButton(/^File \d+ photo/);
  fireEvent.press(await screen.findByRole('radio', { name: roomName }));
  await advanceTime(0);
}

test('lists the picked photos by capture time, unknown times last', async () => {
  await openImport([
    createLibraryPhoto(null),
    createLibraryPhoto('2027-01-09T14:05:00'),
    createLibraryPhoto('2023-03-28T10:42:00'),
  ]);
  const tiles = await screen.findAllByRole('checkbox');
  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
    'Photo 3, 28 Mar 2023, 10:42',
    'Photo 2, 9 Jan 2027, 14:05',
    'Photo 1, Capture time unknown',
  ]);
});

test('files the selection as a Photo-only record that keeps the old dates', async () => {
  const { services, residence, rooms } = await openImport(createMoveInPhotos(2));
  await pressButton(/^Select all/);
  await assignSelection('Kitchen');
  expect(await screen.findByText('2 photos added')).toBeOnTheScreen();
  expect(listRecords(services.database, { residenceId: residence.id })).toMatchObject([
    {
      roomId: rooms.kitchen.id,
      timePoint: 'moveIn',
      symptom: null,
      photos: [{ takenAt: '2023-03-28T10:00:00' }, { takenAt: '2023-03-28T10:01:00' }],
    },
  ]);
});

test('a long press selects every photo up to the pressed one', async () => {
  await openImport(createMoveInPhotos(4));
  fireEvent(await screen.findByRole('checkbox', { name: /^Photo 3/ }), 'longPress');
  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('flags a photo that the residence already has', async () => {
  const libraryPhotos = createMoveInPhotos(1);
  const { device } = await openImport(libraryPhotos);
  await pressButton(/^Select all/);
  await assignSelection('Kitchen');
  device.photoPicker.queueSelection(libraryPhotos);
  await pressButton('Choose more photos');
  expect(await screen.findByRole('checkbox', { name: /Already added/ })).toBeOnTheScreen();
});

test('hints when the capture date does not fit the time point', async () => {
  await openImport([createLibraryPhoto('2027-01-09T14:05:00')]);
  await pressButton(/^Select all/);
  await pressButton('File 1 photo');
  expect(await screen.findByText(/Taken long after you moved in/)).toBeOnTheScreen();
});

test('names the file that could not be decoded', async () => {
  await openImport([...createMoveInPhotos(1), { bytes: new Uint8Array([1]), fileName: 'IMG_2.HEIC' }]);
  expect(await screen.findByText(/photo 2 \(IMG_2\.HEIC\)/)).toBeOnTheScreen();
});

test('Cancel stops the import and keeps the photos imported so far', async () => {
  await openImport(createMoveInPhotos(5), (device) => (device.imageProcessor.delayMs = 1000));
  await advanceTime(1500);
  await pressButton('Cancel');
  await advanceTime(5000);
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('photos that are not filed yet survive a restart', async () => {
  const { device } = await openImport(createMoveInPhotos(2));
  await screen.findAllByRole('checkbox');
  await restartApp(device, '/photo-import');
  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

test('discarding deletes the files of the remaining photos', async () => {
  const { device } = await openImport(createMoveInPhotos(2));
  await pressButton('Discard remaining photos');
  await answerDialog(device, 'Discard');
  await advanceTime(0);
  expect(device.fileStorage.listFilePaths(device.fileStorage.getDocumentUri('photos'))).toEqual([]);
});

test('a cancelled picker leaves no draft', async () => {
  const { services, residence } = await openImport([]);
  expect(listDrafts(services.database, residence.id)).toEqual([]);
});

test('filing the last photos while the picker is still delivering loses none of its selection', async () => {
  const { device } = await openImport(createMoveInPhotos(1));
  let deliverSelection;
  device.photoPicker.queueSelection(new Promise((resolve) => (deliverSelection = resolve)));
  await pressButton('Choose more photos');
  await pressButton(/^Select all/);
  await assignSelection('Kitchen');
  deliverSelection(createMoveInPhotos(2));
  await advanceTime(0);
  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});
