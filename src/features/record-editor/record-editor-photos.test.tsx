import { screen } from 'expo-router/testing-library';

import type { RecordWithPhotos } from '@/domain/condition-record';

import { addRecord } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import {
  choosePhotos,
  countPhotoTiles,
  getAddRecordUrl,
  getEditRecordUrl,
  takePhoto,
  typeText,
} from '../../../test/helpers/draft-forms';
import { createLibraryPhotos } from '../../../test/helpers/draft-photos';
import { advanceTime, answerDialog, renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { listSavedRecords } from '../../../test/helpers/saved-records';
import { getFirstPhoto } from '../../../test/helpers/tenancy';

const IMPORT_DELAY_MS = 60_000;

let fixture: ResidenceFixture;

beforeEach(async () => {
  fixture = await createResidenceFixture();
});

async function openNewRecord(): Promise<void> {
  await renderApp({ device: fixture.device, url: getAddRecordUrl(fixture.rooms.kitchen.id) });
}

async function openRecordWithPhotos(photoCount: number): Promise<RecordWithPhotos> {
  const photos = Array.from({ length: photoCount }, () => ({}));
  const record = addRecord(fixture.services, fixture.rooms.kitchen, { memo: 'Stain', photos });
  await renderApp({ device: fixture.device, url: getEditRecordUrl(record) });
  return record;
}

async function openRecordWithMissingFile(): Promise<void> {
  const { device, services, rooms } = fixture;
  const record = addRecord(services, rooms.kitchen, { memo: 'Stain' });
  for (const { fileUri } of record.photos)
    services.fileStorage.deleteFile(services.fileStorage.getDocumentUri(fileUri));
  await renderApp({ device, url: getEditRecordUrl(record) });
}

describe('choosing photos', () => {
  test('of ten files, nine are added and the message names the one that cannot be decoded', async () => {
    await openNewRecord();
    const photos = createLibraryPhotos(10);
    photos[3] = { bytes: new Uint8Array([1, 2, 3]), fileName: 'broken.jpg' };
    await choosePhotos(fixture.device, photos);
    expect(await screen.findByText(/photo 4 \(broken\.jpg\)/)).toBeOnTheScreen();
    await advanceTime(0);
    expect(countPhotoTiles()).toBe(9);
  });

  test('a failing picker shows a message and keeps the memo', async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    fixture.device.photoPicker.mode = 'failing';
    await choosePhotos(fixture.device);
    expect(screen.getByRole('alert', { name: 'Could not open the photos' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Stain');
  });

  test('a permission error of the picker offers Settings', async () => {
    await openNewRecord();
    fixture.device.photoPicker.mode = 'denied';
    await choosePhotos(fixture.device);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('a full disk is named as the cause', async () => {
    await openNewRecord();
    jest
      .spyOn(fixture.device.fileStorage, 'moveFile')
      .mockRejectedValue(new Error('No space left on device'));
    await choosePhotos(fixture.device);
    expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
  });

  test('the 21st photo of a selection is refused with a message', async () => {
    await openRecordWithPhotos(19);
    await choosePhotos(fixture.device, createLibraryPhotos(2));
    expect(await screen.findByRole('alert', { name: '1 photo was not added' })).toBeOnTheScreen();
    await advanceTime(0);
    expect(countPhotoTiles()).toBe(20);
  });

  test('at 20 photos both buttons are disabled, with the reason', async () => {
    await openRecordWithPhotos(20);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Choose photos' })).toBeDisabled();
    expect(screen.getByText(/holds up to 20 photos/)).toBeOnTheScreen();
  });

  test('Save is refused until the picker has delivered its files', async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    fixture.device.photoPicker.queueSelection(new Promise(() => {}));
    await pressButton('Choose photos');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /not added yet/ })).toBeOnTheScreen();
  });

  test('an import shows its progress', async () => {
    await openNewRecord();
    fixture.device.imageProcessor.delayMs = IMPORT_DELAY_MS;
    await choosePhotos(fixture.device, createLibraryPhotos(2));
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });
});

describe.each([
  ['an import', (): Promise<void> => choosePhotos(fixture.device)],
  ['a pending capture', takePhoto],
])('during %s', (_description, addPhoto) => {
  beforeEach(async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    fixture.device.imageProcessor.delayMs = IMPORT_DELAY_MS;
    await addPhoto();
    await pressButton('Save');
  });

  test('Save is refused with a message', () => {
    expect(screen.getByRole('alert', { name: /not added yet/ })).toBeOnTheScreen();
    expect(listSavedRecords(fixture)).toEqual([]);
  });

  test('a second Save, after the photo arrives, includes it', async () => {
    await advanceTime(IMPORT_DELAY_MS + 1000);
    await pressButton('Save');
    expect(listSavedRecords(fixture)[0]?.photos).toHaveLength(1);
  });
});

describe('removing photos', () => {
  test('a saved photo is deleted on Save', async () => {
    const record = await openRecordWithPhotos(2);
    await pressButton('Remove photo 1');
    await pressButton('Save');
    expect(listSavedRecords(fixture)[0]?.photos).toEqual([record.photos[1]]);
  });

  test('Undo brings a removed photo back', async () => {
    await openRecordWithPhotos(2);
    await pressButton('Remove photo 1');
    await pressButton('Undo');
    expect(countPhotoTiles()).toBe(2);
  });

  test('a photo just taken for a saved record can be removed, after a question', async () => {
    const record = await openRecordWithPhotos(1);
    await takePhoto();
    await pressButton('Remove photo 2');
    await answerDialog(fixture.device, 'Delete');
    await pressButton('Save');
    expect(listSavedRecords(fixture)[0]?.photos).toEqual(record.photos);
  });
});

describe('an unreadable photo', () => {
  beforeEach(async () => {
    await openRecordWithMissingFile();
    await pressButton('Replace photo 1');
  });

  test('can be replaced', async () => {
    fixture.device.photoPicker.queueSelection(createLibraryPhotos(1));
    await answerDialog(fixture.device, 'Replace');
    await screen.findByRole('button', { name: /^Photo 1/ });
    await pressButton('Save');
    expect(listSavedRecords(fixture)[0]?.photos).toMatchObject([{ captureSource: 'library' }]);
  });

  test('stays when the picker is cancelled', async () => {
    await answerDialog(fixture.device, 'Replace');
    await advanceTime(0);
    expect(screen.getByText('Photo could not be loaded')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await answerDialog(fixture.device, 'Remove');
    await pressButton('Save');
    expect(listSavedRecords(fixture)[0]?.photos).toEqual([]);
  });
});

test('the replacement of an unreadable photo is shown and saved in its position', async () => {
  const { device, services, rooms } = fixture;
  const record = addRecord(services, rooms.kitchen, { photos: [{}, {}] });
  services.fileStorage.deleteFile(services.fileStorage.getDocumentUri(getFirstPhoto(record).fileUri));
  await renderApp({ device, url: getEditRecordUrl(record) });
  device.photoPicker.queueSelection(createLibraryPhotos(1));

  await pressButton('Replace photo 1');
  await answerDialog(device, 'Replace');
  expect(await screen.findByRole('button', { name: /^Photo 1.*unknown/i })).toBeOnTheScreen();
  await pressButton('Save');

  expect(listSavedRecords(fixture)[0]?.photos).toMatchObject([
    { captureSource: 'library' },
    { id: record.photos[1]?.id },
  ]);
});

test('pressing a photo opens the viewer at that photo', async () => {
  const record = await openRecordWithPhotos(2);
  await pressButton(/^Photo 2/);
  expect(screen).toHavePathname('/photo-viewer');
  expect(screen.getSearchParams()).toMatchObject({ photoId: record.photos[1]?.id });
});
