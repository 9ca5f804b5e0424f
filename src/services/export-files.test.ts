import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/date-time';

import type { FakeDevice } from '../../test/fakes/fake-device';
import { createFakeDevice } from '../../test/helpers/fake-device';
import { createExportFileUri, deleteExpiredExports, shareExportFile } from './export-files';

let device: FakeDevice;
let uri: string;
beforeEach(() => {
  device = createFakeDevice();
  uri = createExportFileUri(device, '入退去 記録.pdf');
  device.fileStorage.writeText(uri, 'content');
});

function isKeptAfter(durationMs: number): boolean {
  device.system.advanceTime(durationMs);
  deleteExpiredExports(device);
  return device.fileStorage.exists(uri);
}

test('two exports with one name have different URIs', () => {
  expect(createExportFileUri(device, '入退去 記録.pdf')).not.toBe(uri);
});

test('an export is kept for a day', () => {
  expect(isKeptAfter(MS_PER_DAY - MS_PER_MINUTE)).toBe(true);
});

test('an export is removed after a day', () => {
  expect(isKeptAfter(MS_PER_DAY + MS_PER_MINUTE)).toBe(false);
});

test('the day is counted from the last share', async () => {
  device.system.advanceTime(MS_PER_DAY / 2);
  await shareExportFile(device, uri, 'application/pdf');
  expect([isKeptAfter(MS_PER_DAY - MS_PER_MINUTE), isKeptAfter(2 * MS_PER_MINUTE)]).toEqual([true, false]);
});

test('a failed removal does not throw', () => {
  device.fileStorage.shouldFailDeletion = true;
  expect(isKeptAfter(2 * MS_PER_DAY)).toBe(true);
});

test('a file that the operating system removed is reported as missing', async () => {
  device.fileStorage.clearCache();
  expect((await shareExportFile(device, uri, 'application/pdf'))._unsafeUnwrapErr()).toEqual({
    type: 'fileMissing',
  });
});

test('a full disk does not prevent sharing', async () => {
  device.fileStorage.capacityBytes = 0;
  await shareExportFile(device, uri, 'application/pdf');
  expect(device.shareSheet.sharedFiles).toHaveLength(1);
});
