import { fireEvent, screen } from 'expo-router/testing-library';
import type { ReactTestInstance } from 'react-test-renderer';

import { listLinksOfResidence } from '@/database/record-links';
import { listRecords } from '@/database/records';
import type { RecordWithPhotos } from '@/domain/condition-record';

import { addRecord } from '../../../test/helpers/builders';
import { pressCameraControl, pressShutter } from '../../../test/helpers/camera';
import { advanceTime, renderApp, restartApp, waitForToast } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';

const RETAKE_URL = '/capture?timePoint=preMoveOut';

let fixture: ResidenceFixture;
let entrance: RecordWithPhotos;
let living: RecordWithPhotos;

beforeEach(async () => {
  fixture = await createResidenceFixture();
  entrance = addRecord(fixture.services, fixture.rooms.entrance, { roomPart: 'floor', photos: [{}, {}] });
  living = addRecord(fixture.services, fixture.rooms.living, { photos: [{ width: 90, height: 120 }] });
});

async function openRetake(url = RETAKE_URL): Promise<void> {
  await renderApp({ device: fixture.device, url });
}

function listRetakeRecords(): RecordWithPhotos[] {
  return listRecords(fixture.services.database, {
    residenceId: fixture.residence.id,
    timePoint: 'preMoveOut',
  });
}

function listReferenceIds(): (string | null)[][] {
  return listRetakeRecords().map((record) => record.photos.map((photo) => photo.referencePhotoId));
}

function findOverlay(): Promise<ReactTestInstance> {
  return screen.findByTestId('reference-overlay', { includeHiddenElements: true });
}

test('the shutter alone retakes every photo, room by room, while the imports are still running', async () => {
  fixture.device.imageProcessor.delayMs = 1000;
  await openRetake();

  await pressShutter(3);
  await advanceTime(3000);

  expect(listReferenceIds()).toEqual([entrance, living].map(({ photos }) => photos.map(({ id }) => id)));
});

test('a room with no move-in photo falls back to continuous capture', async () => {
  await openRetake();

  await pressShutter(3);

  expect(screen.getByText(/^No move-in photo here/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next room: Bathroom' })).toBeVisible();
});

test('the run includes the move-in photos of Whole home', async () => {
  const keys = addRecord(fixture.services, fixture.residence);
  await openRetake();

  await pressCameraControl('button', /^Change room/);
  await pressCameraControl('radio', /^Whole home/);
  await pressShutter();

  expect(listReferenceIds()).toEqual([[keys.photos[0]?.id]]);
});

test('a landscape reference is rotated', async () => {
  await openRetake();

  const [imageFrame] = (await findOverlay()).findAll((node) => typeof node.type === 'string').slice(1);

  expect(imageFrame).toHaveStyle({ width: 520, height: 390, transform: [{ rotate: '90deg' }] });
});

test('a screen reader adjusts the opacity of the overlay', async () => {
  await openRetake();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await findOverlay()).toHaveStyle({ opacity: 0.55 });
});

test('a skip persists after a restart', async () => {
  await openRetake();
  await pressCameraControl('button', 'Skip');

  await restartApp(fixture.device, RETAKE_URL);

  expect(screen.getByText('Before move-out · retake 2/2')).toBeVisible();
});

test('the summary revisits a skipped photo', async () => {
  await openRetake();
  await pressCameraControl('button', 'Skip');
  await pressShutter();
  await pressCameraControl('button', 'Close');

  await pressCameraControl('button', 'Revisit skipped photos, 1 photo');
  await pressShutter();

  expect(listReferenceIds()).toEqual([[entrance.photos[1]?.id, entrance.photos[0]?.id]]);
});

test('undo returns to the reference of the removed shot, also in the previous room', async () => {
  await openRetake();
  await pressShutter(2);

  await pressCameraControl('button', /^Last photo/);
  await pressCameraControl('button', 'Undo last shot');

  expect(screen.getByRole('button', { name: /^Change room: Entrance.*retake 2\/2$/ })).toBeVisible();
});

test('new damage makes an unlinked record and leaves the retake where it was', async () => {
  await openRetake();

  await pressCameraControl('button', 'New damage');
  await pressCameraControl('radio', 'Dirt');
  await pressShutter();
  await pressCameraControl('button', 'Back to Retake');

  expect(listRetakeRecords()).toMatchObject([{ symptom: 'dirt', roomId: fixture.rooms.entrance.id }]);
  expect(listLinksOfResidence(fixture.services.database, fixture.residence.id)).toEqual([]);
  expect(screen.getByText('Before move-out · retake 1/2')).toBeVisible();
});

describe('during a slow capture', () => {
  const SLOW_CAPTURE_MS = 2000;

  beforeEach(async () => {
    fixture.device.camera.mode = 'slow';
    await openRetake();
    await pressShutter();
  });

  test('a room that the user chooses stays selected', async () => {
    await pressCameraControl('button', /^Change room/);
    await pressCameraControl('radio', /^Balcony/);
    await advanceTime(SLOW_CAPTURE_MS);

    expect(screen.getByRole('button', { name: /^Change room: Balcony/ })).toBeVisible();
  });

  test('"New damage" stays selected, and then returns to the next reference', async () => {
    await pressCameraControl('button', 'New damage');
    await advanceTime(SLOW_CAPTURE_MS);

    await pressCameraControl('button', 'Back to Retake');

    expect(screen.getByText('Before move-out · retake 2/2')).toBeVisible();
  });
});

test('a missing reference photo is reported and can still be retaken', async () => {
  const { fileStorage } = fixture.device;
  fileStorage.deleteFile(fileStorage.getDocumentUri(entrance.photos[0]?.fileUri ?? ''));
  await openRetake();
  expect(screen.getByText('The move-in photo could not be loaded')).toBeVisible();

  await pressShutter();

  expect(listReferenceIds()).toEqual([[entrance.photos[0]?.id]]);
});

test('a single retake leaves the camera after the last photo of its record', async () => {
  await openRetake(`/capture?retakeRecordId=${living.id}`);

  await pressShutter();

  await waitForToast(fixture.device, 'Retake saved');
  expect(screen).toHavePathname('/');
  expect(listReferenceIds()).toEqual([[living.photos[0]?.id]]);
});

test('a single retake of a record with no photo opens the editor', async () => {
  const memo = addRecord(fixture.services, fixture.rooms.bath, { memo: 'Slow drain', photos: [] });

  await openRetake(`/capture?retakeRecordId=${memo.id}`);

  expect(screen).toHavePathname('/record-editor');
});

test('a single retake of a deleted record shows a way back', async () => {
  await openRetake('/capture?retakeRecordId=deleted');

  expect(screen.getByRole('button', { name: 'Go to the Board' })).toBeVisible();
});
