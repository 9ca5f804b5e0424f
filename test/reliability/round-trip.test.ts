import fc from 'fast-check';

import { MAX_BATCH_COUNT } from '@/backup/extract-entries';
import { hasChanges } from '@/backup/restore-backup';
import { insertDataSet } from '@/database/data-set';
import { runInTransaction } from '@/database/transaction';

import { createBackupFile, readStoredState, restoreBackupFile } from '../helpers/backup';
import { createTestServices, type TestServices } from '../helpers/test-services';
import { dataArbitrary, sampleData, type GeneratedData } from './data-set-arbitrary';

async function createPhoneWithData({ dataSet, files }: GeneratedData): Promise<TestServices> {
  const phone = await createTestServices();
  const { fileStorage } = phone.device;
  runInTransaction(phone.services, (transaction) => insertDataSet(transaction, dataSet))._unsafeUnwrap();
  files.forEach((bytes, fileUri) => fileStorage.writeFile(fileStorage.getDocumentUri(fileUri), bytes));
  return phone;
}

/** Asserts that an empty install equals the old phone after a restore, row for row and byte for byte. */
async function expectRoundTrip(
  data: GeneratedData,
): Promise<{ newPhone: TestServices; backupFile: Uint8Array }> {
  const oldPhone = await createPhoneWithData(data);
  const backupFile = await createBackupFile(oldPhone);
  const newPhone = await createTestServices();
  const decodeImage = jest.spyOn(newPhone.device.imageProcessor, 'decodeImage');

  await restoreBackupFile(newPhone, backupFile);

  const restoredState = readStoredState(newPhone);
  expect(restoredState).toEqual(readStoredState(oldPhone));
  expect(restoredState.photos).toHaveLength(data.dataSet.photos.length);
  expect(decodeImage).not.toHaveBeenCalled();
  return { newPhone, backupFile };
}

test('any data set is identical after a backup and a restore on an empty install', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => void (await expectRoundTrip(data))),
    { seed: 20270111, numRuns: 100 },
  );
});

test('restoring any backup a second time changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      const { newPhone, backupFile } = await expectRoundTrip(data);
      const stateBefore = readStoredState(newPhone);

      const summary = (await restoreBackupFile(newPhone, backupFile))._unsafeUnwrap();

      expect([hasChanges(summary), summary.differingRecordCount]).toEqual([false, 0]);
      expect(readStoredState(newPhone)).toEqual(stateBefore);
    }),
    { seed: 20270112, numRuns: 25 },
  );
});

test.each([
  { recordCount: 300, photosPerRecord: 5, photoCount: 1500 },
  { recordCount: 1, photosPerRecord: 1, photoCount: 1 },
  { recordCount: 10, photosPerRecord: 0, photoCount: 0 },
])(
  'a data set with $photoCount photos is identical after a restore',
  async ({ recordCount, photosPerRecord, photoCount }) => {
    const data = sampleData(recordCount, photosPerRecord);
    expect(data.files.size).toBe(photoCount);

    await expectRoundTrip(data);
  },
);

test('the number of extraction calls does not grow with the number of photos', async () => {
  const phone = await createPhoneWithData(sampleData(300, 5));
  const extractEntries = jest.spyOn(phone.device.archiver, 'extractEntries');

  await createBackupFile(phone);

  // One more call extracts the manifest.
  expect(extractEntries).toHaveBeenCalledTimes(MAX_BATCH_COUNT + 1);
});
