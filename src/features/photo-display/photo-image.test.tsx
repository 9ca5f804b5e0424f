import { fireEvent, screen } from 'expo-router/testing-library';

import { getPreviewUri } from '@/photos/photo-files';

import { addRecord } from '../../../test/helpers/builders';
import { advanceTime, renderApp } from '../../../test/helpers/render-app';
import { createResidenceFixture } from '../../../test/helpers/residence-fixture';

async function createPhotoFixture() {
  const { device, services, rooms } = await createResidenceFixture();
  const record = addRecord(services, rooms.kitchen);
  const getCurrentPreviewUri = () => getPreviewUri(device.fileStorage, record.photos[0].fileUri);
  return { device, record, getCurrentPreviewUri };
}

const listImages = () => screen.queryAllByTestId('photo-image', { includeHiddenElements: true });
const listImageUris = () => [...new Set(listImages().map((image) => image.props.source[0].uri))];

test.each([
  ['the Board', () => '/'],
  ['the Ledger', () => '/ledger'],
  ['Room Detail', (record) => `/room/${record.roomId}`],
  ['the editor', (record) => `/record-editor?recordId=${record.id}`],
])('%s loads previews and no full-size file', async (_screenName, getUrl) => {
  const { device, record, getCurrentPreviewUri } = await createPhotoFixture();
  await renderApp({ device, url: getUrl(record) });
  await advanceTime(100);
  expect(listImageUris()).toEqual([getCurrentPreviewUri()]);
});

test('a photo is shown after the path of the document directory changes', async () => {
  const { device, getCurrentPreviewUri } = await createPhotoFixture();
  device.restart();
  device.fileStorage.changeContainerPath();
  await renderApp({ device });
  expect(listImageUris()).toEqual([getCurrentPreviewUri()]);
});

test('a missing preview is rebuilt and shown', async () => {
  const { device, getCurrentPreviewUri } = await createPhotoFixture();
  device.fileStorage.deleteFile(getCurrentPreviewUri());
  await renderApp({ device });
  await advanceTime(100);
  expect(device.fileStorage.exists(getCurrentPreviewUri())).toBe(true);
  expect(listImageUris()).toEqual([getCurrentPreviewUri()]);
});

test('a preview that fails to load again after its rebuild shows the unreadable tile', async () => {
  const { device } = await createPhotoFixture();
  await renderApp({ device });
  for (let attempt = 0; attempt < 2; attempt += 1) {
    fireEvent(listImages()[0], 'error', { nativeEvent: { error: 'Could not decode' } });
    await advanceTime(100);
  }
  expect(screen.getByLabelText('Photo could not be loaded')).toBeOnTheScreen();
});
