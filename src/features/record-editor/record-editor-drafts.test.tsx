import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listDrafts } from '@/database/drafts';
import { deleteRecords } from '@/database/records';
import { deleteRoom } from '@/database/rooms';
import type { RecordWithPhotos } from '@/domain/condition-record';
import { PHOTO_DIRECTORY } from '@/domain/photo-file';
import { routes } from '@/features/navigation/routes';

import { addRecord } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import {
  choosePhotos,
  countPhotoTiles,
  getEditRecordUrl,
  takePhoto,
  typeText,
} from '../../../test/helpers/draft-forms';
import {
  advanceTime,
  answerDialog,
  renderApp,
  restartApp,
  waitForToast,
} from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { listSavedRecords } from '../../../test/helpers/saved-records';

let fixture: ResidenceFixture;

beforeEach(async () => {
  fixture = await createResidenceFixture();
});

async function openNewRecord(): Promise<void> {
  await renderApp({ device: fixture.device });
  await pressButton('Add a record to Kitchen');
}

async function openSavedRecord(): Promise<RecordWithPhotos> {
  const record = addRecord(fixture.services, fixture.rooms.kitchen, { memo: 'Stain' });
  await renderApp({ device: fixture.device });
  act(() => router.push(routes.editRecord(record.id)));
  await screen.findByText('Edit record');
  return record;
}

async function closeEditor(answer: string): Promise<void> {
  await pressButton('Close');
  await answerDialog(fixture.device, answer);
  await advanceTime(0);
}

function countDrafts(): number {
  return listDrafts(fixture.services.database, fixture.residence.id).length;
}

function countPhotoFiles(): number {
  const { fileStorage } = fixture.device;
  return fileStorage.listFilePaths(fileStorage.getDocumentUri(PHOTO_DIRECTORY)).length;
}

describe('saving', () => {
  test('a double tap saves one record and shows one toast', async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);
    expect(listSavedRecords(fixture)).toHaveLength(1);
    expect(fixture.device.toaster.toasts).toHaveLength(1);
  });

  test('returns to the previous screen with no question and no draft', async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    await pressButton('Save');
    expect(screen).toHavePathname('/');
    expect(fixture.device.dialogs.shownDialogs).toEqual([]);
    expect(countDrafts()).toBe(0);
  });

  test('a failed write is shown, and a later Save keeps the text', async () => {
    await openNewRecord();
    fixture.device.databaseDriver.shouldFailWrites = true;
    await typeText('Memo', 'Stain');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /storage may be full\. Nothing was lost/ })).toBeOnTheScreen();
    fixture.device.databaseDriver.shouldFailWrites = false;
    await pressButton('Save');
    expect(listSavedRecords(fixture)).toMatchObject([{ memo: 'Stain' }]);
  });

  test('a draft that cannot be stored is reported', async () => {
    await openNewRecord();
    fixture.device.databaseDriver.shouldFailWrites = true;
    await typeText('Memo', 'Stain');
    expect(screen.getByRole('alert', { name: /Could not keep a draft/ })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an untouched editor closes with no question and no draft, also after a cancelled picker', async () => {
    await openNewRecord();
    await choosePhotos(fixture.device, []);
    await pressButton('Close');
    expect(screen).toHavePathname('/');
    expect(countDrafts()).toBe(0);
  });

  test('the system back action asks, and Keep editing stays', async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    act(() => router.back());
    await answerDialog(fixture.device, 'Keep editing');
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Stain');
  });

  test('the question warns about camera photos', async () => {
    await openNewRecord();
    await takePhoto();
    await pressButton('Close');
    expect(fixture.device.dialogs.openDialogs[0]?.message).toMatch(/deletes 1 photo that you took here/);
  });

  test('Discard deletes the draft and the files of its photos', async () => {
    await openNewRecord();
    await choosePhotos(fixture.device);
    await screen.findByRole('button', { name: /^Photo 1/ });
    await closeEditor('Discard');
    expect(screen).toHavePathname('/');
    expect([countDrafts(), countPhotoFiles()]).toEqual([0, 0]);
  });

  test('discarding an edit keeps the photo that it removed', async () => {
    const record = await openSavedRecord();
    await pressButton('Remove photo 1');
    await closeEditor('Discard');
    expect(listSavedRecords(fixture)).toEqual([record]);
    expect(countPhotoFiles()).toBe(1);
  });
});

describe('a stored draft', () => {
  beforeEach(async () => {
    await openNewRecord();
    await typeText('Memo', 'Stain');
    await choosePhotos(fixture.device);
    await screen.findByRole('button', { name: /^Photo 1/ });
  });

  test('is offered on the Board after a restart, with its text and photo', async () => {
    await restartApp(fixture.device);
    await pressButton('Continue your record, Kitchen · Move-in · 1 photo');
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Stain');
    expect(countPhotoTiles()).toBe(1);
  });

  test('is not overwritten by the draft of another room', async () => {
    await closeEditor('Keep draft');
    await pressButton('Add a record to Bedroom');
    await typeText('Memo', 'Dent');
    await closeEditor('Keep draft');
    await pressButton('Add a record to Kitchen');
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Stain');
  });

  test('is emptied by Start over', async () => {
    await closeEditor('Keep draft');
    await pressButton('Add a record to Kitchen');
    await pressButton('Start over');
    await answerDialog(fixture.device, 'Discard');
    await advanceTime(0);
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('');
    expect(countPhotoTiles()).toBe(0);
  });

  test('can be discarded from the Board', async () => {
    await closeEditor('Keep draft');
    await pressButton(/^Discard: /);
    await answerDialog(fixture.device, 'Discard');
    await advanceTime(0);
    expect(screen.queryByText('Continue your record')).toBeNull();
  });

  test('opens under Whole home, with a notice, after its room was deleted', async () => {
    deleteRoom(fixture.services.database, fixture.rooms.kitchen.id);
    await restartApp(fixture.device);
    await pressButton(/^Continue your record/);
    expect(screen.getByText(/A room in this draft was deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Room, Whole home' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('Cancel keeps the record', async () => {
    const record = await openSavedRecord();
    await pressButton('Delete record');
    await answerDialog(fixture.device, 'Cancel');
    expect(listSavedRecords(fixture)).toEqual([record]);
  });

  test('removes the record, its draft and its file, and returns to the previous screen', async () => {
    await openSavedRecord();
    await typeText('Memo', 'Changed');
    await pressButton('Delete record');
    await answerDialog(fixture.device, 'Delete');
    await waitForToast(fixture.device, 'Record deleted');
    expect(screen).toHavePathname('/');
    expect([listSavedRecords(fixture).length, countDrafts(), countPhotoFiles()]).toEqual([0, 0, 0]);
  });

  test('a draft whose record was deleted elsewhere is offered with a notice', async () => {
    const record = await openSavedRecord();
    await typeText('Memo', 'Changed');
    deleteRecords(fixture.services.database, [record.id]);
    await restartApp(fixture.device);
    await pressButton(/^Continue editing/);
    expect(screen.getByText('This record was deleted')).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Changed');
  });

  test('a link to a deleted record with no draft shows a way back', async () => {
    await renderApp({ device: fixture.device, url: getEditRecordUrl({ id: 'deleted' }) });
    expect(screen.getByRole('button', { name: 'Go to the Board' })).toBeOnTheScreen();
  });
});
