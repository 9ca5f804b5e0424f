import { unzipSync } from 'fflate';

import { getPhotoFileName } from '@/domain/photo-file';
import { deleteRecords } from '@/database/records';
import { commitPhotoRemoval } from '@/photos/file-cleanup';

import {
  createBackupFile,
  createBackupOptions,
  createCancellingOptions,
  readEntryText,
} from '../../test/helpers/backup';
import { addRecord, addResidence } from '../../test/helpers/builders';
import { listCacheFiles } from '../../test/helpers/files';
import { createTenancy } from '../../test/helpers/tenancy';
import { loadBackupStatus } from './backup-status';
import { saveBackup, shareBackup } from './export-backup';
import { MAX_ARCHIVE_BYTES, MAX_MANIFEST_BYTES } from './limits';
import { parseManifest } from './manifest';

describe('saveBackup', () => {
  test('saves the manifest, the CSV and each full-size photo', async () => {
    const tenancy = await createTenancy();

    const entries = unzipSync(await createBackupFile(tenancy));

    expect(Object.keys(entries)).toEqual([
      'backup.json',
      'photos.csv',
      getPhotoFileName(tenancy.moveInPhoto.fileUri),
      getPhotoFileName(tenancy.retakePhoto.fileUri),
    ]);
  });

  test('names the file by the local time', async () => {
    const { device, services } = await createTenancy();
    device.system.setCurrentTime('2027-04-11T23:30:05Z');

    await saveBackup(services, createBackupOptions());

    expect(device.documentPicker.savedFiles[0]?.fileName).toMatch(
      /^rental-photo-log-backup-2027-04-12-0830\d\d\.zip$/,
    );
  });

  test('leaves no temporary file', async () => {
    const tenancy = await createTenancy();

    await createBackupFile(tenancy);

    expect(listCacheFiles(tenancy.device)).toEqual([]);
  });

  test('saves only the chosen residence', async () => {
    const tenancy = await createTenancy();
    const { residence, rooms } = addResidence(tenancy.services, { name: 'Second Flat' });
    const record = addRecord(tenancy.services, rooms.bath);

    const bytes = await createBackupFile(tenancy, { residenceId: residence.id });

    expect(parseManifest(readEntryText(bytes, 'backup.json'))._unsafeUnwrap()).toMatchObject({
      residences: [residence],
      records: [{ id: record.id }],
      recordLinks: [],
      photos: record.photos,
    });
  });

  test('counts a missing photo and saves the rest', async () => {
    const { device, services, moveInPhoto } = await createTenancy();
    device.fileStorage.deleteFile(device.fileStorage.getDocumentUri(moveInPhoto.fileUri));

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrap()).toMatchObject({ recordCount: 3, photoCount: 2, unreadablePhotoCount: 1 });
  });

  test('counts a stored file that does not match its hash', async () => {
    const { device, services, moveInPhoto } = await createTenancy();
    device.fileStorage.writeText(device.fileStorage.getDocumentUri(moveInPhoto.fileUri), 'damaged');

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrap().unreadablePhotoCount).toBe(1);
  });

  test('includes a photo whose record is deleted during the backup', async () => {
    const { services, moveInRecord } = await createTenancy();
    const onProgress = (): void =>
      void commitPhotoRemoval(services, (transaction) => deleteRecords(transaction, [moveInRecord.id]));

    const result = await saveBackup(services, createBackupOptions({ onProgress }));

    expect(result._unsafeUnwrap()).toMatchObject({ photoCount: 2, unreadablePhotoCount: 0 });
  });

  test('does not deliver an archive in which a photo fails verification', async () => {
    const { device, services, moveInPhoto } = await createTenancy();
    const { createArchive } = device.archiver;
    jest.spyOn(device.archiver, 'createArchive').mockImplementation((...parameters) => {
      device.fileStorage.writeText(device.fileStorage.getDocumentUri(moveInPhoto.fileUri), 'misread');
      return createArchive(...parameters);
    });

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrapErr().type).toBe('verificationFailed');
    expect(device.documentPicker.savedFiles).toEqual([]);
  });

  test.each(['checking', 'archiving', 'verifying'])(
    'cancelling in the phase %s leaves no file',
    async (phase) => {
      const { device, services } = await createTenancy();

      const result = await saveBackup(services, createBackupOptions(createCancellingOptions(phase)));

      expect(result._unsafeUnwrapErr().type).toBe('cancelled');
      expect([...device.documentPicker.savedFiles, ...listCacheFiles(device)]).toEqual([]);
    },
  );

  test('refuses before archiving when the free space is too small', async () => {
    const { device, services } = await createTenancy();
    device.fileStorage.capacityBytes = 1_000_000;

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrapErr().type).toBe('insufficientSpace');
  });

  test('reports a full disk when the free space is unknown', async () => {
    const { device, services } = await createTenancy();
    device.fileStorage.capacityBytes = 0;
    device.fileStorage.isAvailableSpaceReported = false;

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrapErr().type).toBe('storageFailed');
  });

  test('refuses photos that exceed MAX_ARCHIVE_BYTES', async () => {
    const { device, services } = await createTenancy();
    jest.spyOn(device.fileStorage, 'getSizeBytes').mockReturnValue(MAX_ARCHIVE_BYTES / 2);

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrapErr()).toEqual({ type: 'limitExceeded', limit: 'archiveBytes' });
  });

  test('does not deliver an archive that exceeds MAX_ARCHIVE_BYTES although its estimate did not', async () => {
    const { device, services } = await createTenancy();
    const { getSizeBytes } = device.fileStorage;
    jest
      .spyOn(device.fileStorage, 'getSizeBytes')
      .mockImplementation((uri) => (uri.endsWith('.zip') ? MAX_ARCHIVE_BYTES + 1 : getSizeBytes(uri)));

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrapErr()).toEqual({ type: 'limitExceeded', limit: 'archiveBytes' });
  });

  test('refuses a manifest that exceeds MAX_MANIFEST_BYTES in UTF-8', async () => {
    const { services, rooms } = await createTenancy();
    addRecord(services, rooms.bath, { memo: '床'.repeat(MAX_MANIFEST_BYTES / 3), photos: [] });

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrapErr()).toEqual({ type: 'limitExceeded', limit: 'manifestBytes' });
  });

  test('does not record a backup that the destination refused', async () => {
    const { device, services } = await createTenancy();
    device.documentPicker.mode = 'failing';

    const result = await saveBackup(services, createBackupOptions());

    expect(result._unsafeUnwrapErr().type).toBe('destinationFailed');
    expect(loadBackupStatus(services).lastSavedAt).toBeNull();
  });
});

describe('loadBackupStatus', () => {
  test('counts only the records that changed after the last save', async () => {
    const tenancy = await createTenancy();
    await createBackupFile(tenancy);
    tenancy.device.system.advanceTime(1000);
    addRecord(tenancy.services, tenancy.rooms.bath);

    expect(loadBackupStatus(tenancy.services).changedRecordCount).toBe(1);
  });

  test('counts the records of a residence that the last backup left out', async () => {
    const tenancy = await createTenancy();
    const { residence } = addResidence(tenancy.services);

    await createBackupFile(tenancy, { residenceId: residence.id });

    expect(loadBackupStatus(tenancy.services).changedRecordCount).toBe(3);
  });

  test('never counts a shared backup as saved', async () => {
    const { services } = await createTenancy();

    const { createdAt } = (await shareBackup(services, createBackupOptions()))._unsafeUnwrap();

    expect(loadBackupStatus(services)).toEqual({
      lastSavedAt: null,
      lastSharedAt: createdAt,
      changedRecordCount: 3,
    });
  });
});
