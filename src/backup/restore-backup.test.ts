import { readDataSet } from '@/database/data-set';
import { countFailedFileDeletions } from '@/database/pending-file-deletions';
import { appendPhoto, deletePhotos, getPhoto, updatePhoto } from '@/database/photos';
import { setRecordLinks } from '@/database/record-links';
import { deleteRecords, getRecord, moveRecords, updateRecord } from '@/database/records';
import { getActiveResidence } from '@/database/residences';
import { deleteRoom, listRooms } from '@/database/rooms';
import { records } from '@/database/schema';
import { setSetting } from '@/database/settings';
import { MAX_PHOTOS_PER_RECORD } from '@/domain/condition-record';
import { getPhotoFileName } from '@/domain/photo-file';
import { processPendingFileDeletions } from '@/photos/file-cleanup';
import { getPhotoFileStatus, isPhotoFileIntact } from '@/photos/photo-files';

import {
  createBackupFile,
  createCancellingOptions,
  createTaskOptions,
  editEntries,
  readStoredState,
  restoreBackupFile,
} from '../../test/helpers/backup';
import { addRecord, addResidence } from '../../test/helpers/builders';
import { listCacheFiles } from '../../test/helpers/files';
import { createTenancy, type Tenancy } from '../../test/helpers/tenancy';
import { createTestServices } from '../../test/helpers/test-services';
import { loadBackupStatus } from './backup-status';
import { openBackup } from './open-backup';
import { hasChanges, previewRestore, restoreBackup, type RestoreSummary } from './restore-backup';

let tenancy: Tenancy;
let backupFile: Uint8Array;

beforeEach(async () => {
  tenancy = await createTenancy();
  backupFile = await createBackupFile(tenancy);
});

async function restoreOnSamePhone(): Promise<RestoreSummary> {
  return (await restoreBackupFile(tenancy, backupFile))._unsafeUnwrap();
}

describe('on a new phone', () => {
  test('derives the search text of each record', async () => {
    const newPhone = await createTestServices();

    await restoreBackupFile(newPhone, backupFile);

    expect(newPhone.services.database.select().from(records).all()).toEqual(
      tenancy.services.database.select().from(records).all(),
    );
  });

  test('activates the residence that was active in the backup', async () => {
    addResidence(tenancy.services, { name: 'Newer Flat' });
    setSetting(tenancy.services.database, 'activeResidenceId', tenancy.residence.id);
    const newPhone = await createTestServices();

    await restoreBackupFile(newPhone, await createBackupFile(tenancy));

    expect(getActiveResidence(newPhone.services.database)?.name).toBe('Test Flat');
  });

  test('keeps the active residence of a phone that has one', async () => {
    const newPhone = await createTestServices();
    addResidence(newPhone.services, { name: 'Current Flat' });

    await restoreBackupFile(newPhone, backupFile);

    expect(getActiveResidence(newPhone.services.database)?.name).toBe('Current Flat');
  });

  test('does not count the restored records as new', async () => {
    const newPhone = await createTestServices();

    await restoreBackupFile(newPhone, backupFile);

    expect(loadBackupStatus(newPhone.services).changedRecordCount).toBe(0);
  });

  test('cancelling leaves no row and no file', async () => {
    const newPhone = await createTestServices();
    const emptyState = readStoredState(newPhone);

    const result = await restoreBackupFile(newPhone, backupFile, createCancellingOptions('restoring'));

    expect(result._unsafeUnwrapErr().type).toBe('cancelled');
    expect(readStoredState(newPhone)).toEqual(emptyState);
    expect(listCacheFiles(newPhone.device)).toEqual([]);
  });

  test('the preview writes nothing and equals the summary', async () => {
    const { device, services } = await createTestServices();
    device.documentPicker.queueFile({ bytes: backupFile });
    const backup = (await openBackup(services, createTaskOptions()))._unsafeUnwrap();

    const preview = await previewRestore(services, backup, createTaskOptions());

    expect(readStoredState({ device, services })).toMatchObject({ residences: [], photoHashes: {} });
    expect(await restoreBackup(services, backup, createTaskOptions())).toEqual(preview);
  });

  test('a second restore supplies the photos that a first, incomplete backup lacked', async () => {
    const newPhone = await createTestServices();
    const photoName = getPhotoFileName(tenancy.moveInPhoto.fileUri);
    await restoreBackupFile(
      newPhone,
      editEntries(backupFile, (entries) => delete entries[photoName]),
    );

    await restoreBackupFile(newPhone, backupFile);

    expect(readStoredState(newPhone)).toEqual(readStoredState(tenancy));
  });
});

describe('on the phone that made the backup', () => {
  test('changes nothing when nothing is missing', async () => {
    const stateBefore = readStoredState(tenancy);

    const summary = await restoreOnSamePhone();

    expect(hasChanges(summary)).toBe(false);
    expect(readStoredState(tenancy)).toEqual(stateBefore);
  });

  test('keeps an edited record and counts it', async () => {
    const { photos: _photos, ...record } = tenancy.moveInRecord;
    updateRecord(tenancy.services.database, { ...record, memo: 'Edited' });

    const summary = await restoreOnSamePhone();

    expect(summary.differingRecordCount).toBe(1);
    expect(getRecord(tenancy.services.database, record.id)?.memo).toBe('Edited');
  });

  test('counts a record whose markers differ', async () => {
    updatePhoto(tenancy.services.database, tenancy.moveInPhoto.id, {
      markers: [{ x: 0.5, y: 0.5, radius: 0.1 }],
    });

    expect((await restoreOnSamePhone()).differingRecordCount).toBe(1);
  });

  test('restores a deleted room after the existing rooms, with its records', async () => {
    const { services, rooms, residence, moveInRecord, retakeRecord, chargeRecord } = tenancy;
    deleteRecords(services.database, [moveInRecord.id, retakeRecord.id, chargeRecord.id]);
    deleteRoom(services.database, rooms.kitchen.id);

    const summary = await restoreOnSamePhone();

    expect(summary.addedCounts).toEqual({ residences: 0, rooms: 1, records: 3, recordLinks: 2, photos: 2 });
    expect(listRooms(services.database, residence.id).at(-1)?.id).toBe(rooms.kitchen.id);
  });

  test('drops the link and the reference photo when the earlier record has moved to another room', async () => {
    const { services, rooms, moveInRecord, retakeRecord, retakePhoto } = tenancy;
    deleteRecords(services.database, [retakeRecord.id]);
    moveRecords(services.database, [moveInRecord.id], {
      roomId: rooms.bath.id,
      updatedAt: moveInRecord.updatedAt,
    });

    await restoreOnSamePhone();

    expect(readDataSet(services.database).recordLinks.map(({ earlierRecordId }) => earlierRecordId)).toEqual([
      retakeRecord.id,
    ]);
    expect(getPhoto(services.database, retakePhoto.id)?.referencePhotoId).toBeNull();
  });

  test('adds no second link to a Before-move-out record', async () => {
    const { services, rooms, retakeRecord } = tenancy;
    const otherRecord = addRecord(services, rooms.kitchen);
    setRecordLinks(services.database, retakeRecord.id, [otherRecord.id]);

    expect((await restoreOnSamePhone()).addedCounts.recordLinks).toBe(0);
  });

  test('appends a removed photo to its record', async () => {
    const { services, moveInRecord, moveInPhoto, retakePhoto } = tenancy;
    deletePhotos(services.database, [moveInPhoto.id]);
    appendPhoto(services.database, moveInRecord.id, { ...retakePhoto, id: 'replacement' });

    await restoreOnSamePhone();

    expect(getRecord(services.database, moveInRecord.id)?.photos).toMatchObject([
      { id: 'replacement', sortOrder: 0 },
      { id: moveInPhoto.id, sortOrder: 1 },
    ]);
  });

  test('leaves out a photo, and its file, when its record is full', async () => {
    const { services, moveInRecord, moveInPhoto, retakePhoto } = tenancy;
    deletePhotos(services.database, [moveInPhoto.id]);
    await processPendingFileDeletions(services);
    for (let index = 0; index < MAX_PHOTOS_PER_RECORD; index += 1) {
      appendPhoto(services.database, moveInRecord.id, { ...retakePhoto, id: `photo-${index}` });
    }

    const summary = await restoreOnSamePhone();

    expect(summary).toMatchObject({ overLimitPhotoCount: 1, addedCounts: { photos: 0 } });
    expect(getPhotoFileStatus(services.fileStorage, moveInPhoto.fileUri)).toBe('missing');
  });

  test('keeps a restored file whose earlier deletion is still pending', async () => {
    const { device, services, moveInRecord, moveInPhoto } = tenancy;
    device.fileStorage.shouldFailDeletion = true;
    deleteRecords(services.database, [moveInRecord.id]);
    await processPendingFileDeletions(services);
    device.fileStorage.shouldFailDeletion = false;

    await restoreOnSamePhone();

    expect(countFailedFileDeletions(services.database)).toBe(0);
    expect(await isPhotoFileIntact(services.fileStorage, moveInPhoto.fileUri)).toBe(true);
  });

  test('repairs a missing photo', async () => {
    const { services, moveInPhoto } = tenancy;
    services.fileStorage.deleteFile(services.fileStorage.getDocumentUri(moveInPhoto.fileUri));

    expect((await restoreOnSamePhone()).repairedPhotoCount).toBe(1);
    expect(await isPhotoFileIntact(services.fileStorage, moveInPhoto.fileUri)).toBe(true);
  });

  test('repairs a damaged photo and discards its preview', async () => {
    const { services, moveInPhoto } = tenancy;
    services.fileStorage.writeText(services.fileStorage.getDocumentUri(moveInPhoto.fileUri), 'damaged');

    await restoreOnSamePhone();

    expect(await isPhotoFileIntact(services.fileStorage, moveInPhoto.fileUri)).toBe(true);
    expect(getPhotoFileStatus(services.fileStorage, moveInPhoto.fileUri)).toBe('previewMissing');
  });

  test('never replaces an intact photo with a damaged entry', async () => {
    const stateBefore = readStoredState(tenancy);
    backupFile = editEntries(backupFile, (entries) => {
      entries[getPhotoFileName(tenancy.moveInPhoto.fileUri)] = new Uint8Array(100);
    });

    expect((await restoreOnSamePhone()).unreadablePhotoCount).toBe(0);
    expect(readStoredState(tenancy)).toEqual(stateBefore);
  });
});
