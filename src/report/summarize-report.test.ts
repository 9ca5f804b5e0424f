import { getPreviewUri } from '@/photos/photo-files';

import { addRecord } from '../../test/helpers/builders';
import { createReportFixture, type ReportFixture } from '../../test/helpers/report';
import { EMAIL_LIMIT_BYTES, MAX_REPORT_PHOTO_COUNT, summarizeReport } from './summarize-report';

let fixture: ReportFixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

const summarizeAll = () => summarizeReport(fixture.services, fixture.selection);

test('a selection without records is empty', () => {
  expect(summarizeAll()).toMatchObject({ status: 'empty', expectedSizeBytes: null });
});

test('only the selected time points and rooms are counted', () => {
  const { services, rooms, residence, selection } = fixture;
  addRecord(services, rooms.kitchen, { photos: [{}, {}] });
  addRecord(services, residence, { memo: 'Two keys', photos: [] });
  addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' });
  addRecord(services, rooms.bath);

  const summary = summarizeReport(services, {
    ...selection,
    timePoints: ['moveIn'],
    roomIds: [rooms.kitchen.id, null],
  });

  expect(summary).toMatchObject({ status: 'ready', recordCount: 2, photoCount: 2 });
});

test('a photo without its full-size file is unreadable, although its preview exists', () => {
  const { services, rooms } = fixture;
  const { photos } = addRecord(services, rooms.kitchen);
  services.fileStorage.deleteFile(services.fileStorage.getDocumentUri(photos[0]!.fileUri));
  expect(summarizeAll().unreadablePhotoCount).toBe(1);
});

test('previews above the e-mail limit give the hint to split', () => {
  const { device, services, rooms } = fixture;
  const { photos } = addRecord(services, rooms.kitchen);
  device.fileStorage.writeFile(
    getPreviewUri(services.fileStorage, photos[0]!.fileUri),
    new Uint8Array(EMAIL_LIMIT_BYTES),
  );
  expect(summarizeAll().status).toBe('exceedsEmailLimit');
});

test('a page of the bill counts with its full-size file', () => {
  const { device, services, residence } = fixture;
  const { photos } = addRecord(services, residence, { timePoint: 'postBilling' });
  device.fileStorage.writeFile(
    services.fileStorage.getDocumentUri(photos[0]!.fileUri),
    new Uint8Array(5_000_000),
  );
  expect(summarizeAll().expectedSizeBytes).toBeGreaterThan(5_000_000);
});

test.each([
  [MAX_REPORT_PHOTO_COUNT, 'ready'],
  [MAX_REPORT_PHOTO_COUNT + 1, 'tooManyPhotos'],
])('%d photos have the status %s', (photoCount, expectedStatus) => {
  addRecord(fixture.services, fixture.rooms.kitchen, {
    photos: Array(photoCount).fill({ bytes: new Uint8Array(1) }),
  });
  expect(summarizeAll().status).toBe(expectedStatus);
});
