// Faults that similar apps shipped. docs/photo-lifecycle.md lists their sources.
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { addRecord } from '../helpers/builders';
import { pressShutter } from '../helpers/camera';
import { pressButton } from '../helpers/controls';
import {
  countPhotoTiles,
  getAddRecordUrl,
  getEditRecordUrl,
  takePhoto,
  typeText,
} from '../helpers/draft-forms';
import { createLibraryPhotos } from '../helpers/draft-photos';
import { advanceTime, answerDialog, renderApp, restartApp } from '../helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../helpers/residence-fixture';
import { listSavedRecords } from '../helpers/saved-records';

const MEMO = 'Scratch under the sink';

let fixture: ResidenceFixture;

beforeEach(async () => {
  fixture = await createResidenceFixture();
});

async function openEditorWithMemo(): Promise<void> {
  await renderApp({ device: fixture.device, url: getAddRecordUrl(fixture.rooms.kitchen.id) });
  await typeText('Memo', MEMO);
}

async function expectDraftAfterRestart(expectedPhotoCount: number): Promise<void> {
  await restartApp(fixture.device);
  fireEvent.press(await screen.findByRole('button', { name: /^Continue your record/ }));
  expect(await screen.findByLabelText('Memo')).toHaveDisplayValue(MEMO);
  await waitFor(() => expect(countPhotoTiles()).toBe(expectedPhotoCount));
}

test('iNaturalist 1690: closing the camera right after the shutter keeps the last photo', async () => {
  await renderApp({ device: fixture.device, url: '/capture?timePoint=moveIn' });
  fixture.device.camera.mode = 'slow';
  fixture.device.imageProcessor.delayMs = 1000;

  await pressShutter();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime(5000);

  expect(listSavedRecords(fixture).flatMap(({ photos }) => photos)).toHaveLength(1);
});

test('iNaturalist 1143: a photo just taken for a saved record can be removed', async () => {
  const record = addRecord(fixture.services, fixture.rooms.kitchen);
  await renderApp({ device: fixture.device, url: getEditRecordUrl(record) });
  await takePhoto();

  await pressButton('Remove photo 2');
  await answerDialog(fixture.device, 'Delete');

  await waitFor(() => expect(countPhotoTiles()).toBe(1));
});

test('Ground 1067: the form keeps its text when the window rotates in the camera', async () => {
  await openEditorWithMemo();
  await pressButton('Take photo');

  const landscapeWindow = { width: 844, height: 390, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window: landscapeWindow, screen: landscapeWindow }));
  await pressShutter();
  fireEvent.press(await screen.findByRole('button', { name: 'Done', disabled: false }));

  expect(await screen.findByLabelText('Memo')).toHaveDisplayValue(MEMO);
});

test('ODK Collect 4250: the form and the selection return when Android ends the process behind the picker', async () => {
  await openEditorWithMemo();
  fixture.device.photoPicker.queueSelection(new Promise(() => {}));
  await pressButton('Choose photos');

  fixture.device.photoPicker.pendingPhotos = createLibraryPhotos(1);

  await expectDraftAfterRestart(1);
});

test('Survey123 200: the form and 4 unprocessed shots return after a crash in the camera', async () => {
  await openEditorWithMemo();
  await pressButton('Take photo');
  fixture.device.imageProcessor.delayMs = 600_000;
  for (let shotIndex = 0; shotIndex < 4; shotIndex += 1) await pressShutter();

  fixture.device.imageProcessor.delayMs = 0;

  await expectDraftAfterRestart(4);
});

test('Expo 29023: a selection that the picker cannot read shows a message and keeps the form', async () => {
  await openEditorWithMemo();
  fixture.device.photoPicker.mode = 'failing';

  await pressButton('Choose photos');

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue(MEMO);
});
