import { listPendingFileDeletions } from '@/database/pending-file-deletions';
import { deleteRecords } from '@/database/records';

import { addRecord, addResidence } from '../../test/helpers/builders';
import { createTestServices } from '../../test/helpers/test-services';
import { commitPhotoRemoval, processPendingFileDeletions } from './file-cleanup';
import { getPhotoFileStatus, getPreviewUri } from './photo-files';

async function createRecord() {
  const { device, services } = await createTestServices();
  const { rooms } = addResidence(services);
  const record = addRecord(services, rooms.living, { photos: [{ seed: 1 }] });
  async function deleteRecord() {
    commitPhotoRemoval(services, (transaction) => deleteRecords(transaction, [record.id]));
    await services.photoFileMutex.waitForUnlock();
  }
  return {
    services,
    rooms,
    deleteRecord,
    fileStorage: device.fileStorage,
    fileUri: record.photos[0].fileUri,
  };
}

test('deleting a record deletes both files of its photo', async () => {
  const { deleteRecord, fileStorage, fileUri } = await createRecord();
  await deleteRecord();
  expect(fileStorage.exists(fileStorage.getDocumentUri(fileUri))).toBe(false);
  expect(fileStorage.exists(getPreviewUri(fileStorage, fileUri))).toBe(false);
});

test('a file that another record uses is kept', async () => {
  const { services, rooms, deleteRecord, fileStorage, fileUri } = await createRecord();
  addRecord(services, rooms.kitchen, { photos: [{ seed: 1 }] });
  await deleteRecord();
  expect(getPhotoFileStatus(fileStorage, fileUri)).toBe('ready');
});

test('a file that is already missing counts as deleted', async () => {
  const { services, deleteRecord, fileStorage, fileUri } = await createRecord();
  fileStorage.deleteFile(fileStorage.getDocumentUri(fileUri));
  await deleteRecord();
  expect(listPendingFileDeletions(services.database)).toEqual([]);
});

test('each failed attempt increments attempts on the one row of the photo', async () => {
  const { services, deleteRecord, fileStorage, fileUri } = await createRecord();
  fileStorage.shouldFailDeletion = true;
  await deleteRecord();
  await processPendingFileDeletions(services);
  expect(listPendingFileDeletions(services.database)).toMatchObject([
    { fileUri, attempts: 2, lastError: expect.any(String) },
  ]);
});

test('a retry keeps a file that gained a reference after its failed deletion', async () => {
  const { services, rooms, deleteRecord, fileStorage, fileUri } = await createRecord();
  fileStorage.shouldFailDeletion = true;
  await deleteRecord();
  fileStorage.shouldFailDeletion = false;
  addRecord(services, rooms.kitchen, { photos: [{ seed: 1 }] });
  await processPendingFileDeletions(services);
  expect(getPhotoFileStatus(fileStorage, fileUri)).toBe('ready');
});
