import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { listDraftPhotos, upsertDraft } from '@/database/drafts';
import { getRecord } from '@/database/records';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { PhotoMarker } from '@/domain/photo';
import { createAddDraft } from '@/domain/record-draft';

import { addRecord, type PhotoFields } from '../../../test/helpers/builders';
import { pressButton } from '../../../test/helpers/controls';
import { addDraftPhotos } from '../../../test/helpers/draft-photos';
import { createJpeg } from '../../../test/helpers/jpeg';
import { measurePhotoStage } from '../../../test/helpers/photo-stage';
import { renderApp, waitForToast } from '../../../test/helpers/render-app';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';

const MARKER = { x: 0.25, y: 0.5, radius: 0.1 };

type Viewer = ResidenceFixture & { record: RecordWithPhotos; getMarkers(): PhotoMarker[] | undefined };

/** Opens the first of `photos`, which a kitchen record holds. Each is drawn 400 by 300 points. */
async function openViewer(photos: PhotoFields[]): Promise<Viewer> {
  const fixture = await createResidenceFixture();
  const record = addRecord(fixture.services, fixture.rooms.kitchen, {
    photos,
    updatedAt: '2020-01-01T00:00:00.000Z',
  });
  await renderApp({
    device: fixture.device,
    url: `/photo-viewer?photoIds=${record.photos.map(({ id }) => id).join(',')}`,
  });
  await measurePhotoStage();
  return {
    ...fixture,
    record,
    getMarkers: () => getRecord(fixture.services.database, record.id)?.photos[0]?.markers,
  };
}

/** Opens the only photo of a draft of a kitchen record. */
async function openDraftViewer(): Promise<ResidenceFixture> {
  const fixture = await createResidenceFixture();
  const { device, services, residence, rooms } = fixture;
  const location = { residenceId: residence.id, roomId: rooms.kitchen.id, timePoint: 'moveIn' } as const;
  upsertDraft(services.database, {
    key: 'draft',
    residenceId: residence.id,
    content: createAddDraft('record', location),
    updatedAt: residence.createdAt,
  });
  const [photoId] = await addDraftPhotos(fixture, 'draft', 1);
  await renderApp({ device, url: `/photo-viewer?photoIds=${photoId}` });
  await measurePhotoStage();
  return fixture;
}

async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

test('Next shows the capture time of the next photo', async () => {
  await openViewer([{}, { takenAt: '2023-03-29T09:15:00' }]);

  await pressButtons('Next photo');

  expect(screen.getByText('29 Mar 2023, 09:15')).toBeOnTheScreen();
});

test('an unknown capture time is shown as unknown', async () => {
  await openViewer([{ takenAt: null, captureSource: 'library' }]);

  expect(screen.getByText('Capture time unknown')).toBeOnTheScreen();
});

test('only the current photo and its neighbours are mounted', async () => {
  await openViewer([{}, {}, {}, {}, {}, {}]);

  await pressButtons('Next photo', 'Next photo');

  const stage = within(screen.getByTestId('photo-stage'));
  expect(stage.getAllByTestId('photo-image', { includeHiddenElements: true })).toHaveLength(3);
});

test('a photo that fails to decode says so and offers no markers', async () => {
  await openViewer([{}]);

  fireEvent(screen.getByTestId('photo-image'), 'error', { nativeEvent: { error: 'Decoding failed' } });

  expect(await screen.findByText('Photo could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Circle a spot' })).toBeNull();
});

test('Add saves a marker at the centre at once', async () => {
  const { getMarkers } = await openViewer([{}]);

  await pressButtons('Circle a spot', 'Add a circle');

  expect(getMarkers()).toMatchObject([{ x: 0.5, y: 0.5 }]);
});

test('the buttons move and resize the selected marker', async () => {
  const { getMarkers } = await openViewer([{ markers: [MARKER] }]);

  await pressButtons('Edit circles', 'Move the circle right', 'Make the circle larger');

  expect(getMarkers()).toEqual([{ x: expect.closeTo(0.29), y: 0.5, radius: expect.closeTo(0.12) }]);
});

test('a screen reader selects the marker to remove', async () => {
  const otherMarker = { ...MARKER, x: 0.75 };
  const { getMarkers } = await openViewer([{ markers: [MARKER, otherMarker] }]);
  await pressButtons('Edit circles');

  const firstMarker = screen.getByRole('radio', { name: /^Circle 1, 25% from the left/ });
  fireEvent(firstMarker, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await pressButtons('Remove the circle');

  expect(getMarkers()).toEqual([otherMarker]);
});

test('a marker change updates the record', async () => {
  const { services, record } = await openViewer([{}]);

  await pressButtons('Circle a spot', 'Add a circle');

  expect(getRecord(services.database, record.id)?.updatedAt).not.toBe(record.updatedAt);
});

test('a marker that cannot be saved is reported and not drawn', async () => {
  const { device } = await openViewer([{}]);
  device.databaseDriver.shouldFailWrites = true;

  await pressButtons('Circle a spot', 'Add a circle');

  await waitForToast(device, 'Could not save');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('Hide removes the markers from view', async () => {
  await openViewer([{ markers: [MARKER] }]);
  expect(screen.getByTestId('marker')).toBeOnTheScreen();

  await pressButtons('Hide circles');

  expect(screen.queryByTestId('marker')).toBeNull();
});

test('a marker on a photo of a draft is saved in the draft', async () => {
  const { services } = await openDraftViewer();

  await pressButtons('Circle a spot', 'Add a circle');

  expect(listDraftPhotos(services.database, 'draft')[0]?.markers).toHaveLength(1);
});

test('Share sends the unaltered file, named by room and capture date', async () => {
  const bytes = createJpeg();
  const { device } = await openViewer([{ bytes, markers: [MARKER] }]);

  await pressButtons('Share photo');

  await waitFor(() =>
    expect(device.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Kitchen_2023-03-28.jpg' }]),
  );
  expect([...(device.shareSheet.sharedFiles[0]?.bytes ?? [])]).toEqual([...bytes]);
});

test('a shared photo of a draft is named by the room of the draft', async () => {
  const { device } = await openDraftViewer();

  await pressButtons('Share photo');

  await waitFor(() => expect(device.shareSheet.sharedFiles[0]?.fileName).toMatch(/^Kitchen_/));
});

test('a full disk makes Share report a failure', async () => {
  const { device } = await openViewer([{}]);
  device.fileStorage.capacityBytes = 0;

  await pressButtons('Share photo');

  await waitForToast(device, 'Could not share the photo');
  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('a link to a deleted photo shows a way back', async () => {
  const { device } = await createResidenceFixture();
  await renderApp({ device, url: '/photo-viewer?photoIds=deleted' });

  expect(await screen.findByRole('button', { name: 'Go to the Board' })).toBeOnTheScreen();
});
