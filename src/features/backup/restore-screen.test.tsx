import { screen, waitFor } from 'expo-router/testing-library';

import { deleteRecords, updateRecord } from '@/database/records';
import { getPhotoFileName } from '@/domain/photo-file';
import { getPhotoFileStatus } from '@/photos/photo-files';

import { createBackupFile, editEntries, editManifest, readStoredState } from '../../../test/helpers/backup';
import { pressButton } from '../../../test/helpers/controls';
import { listCacheFiles } from '../../../test/helpers/files';
import { advanceTime, renderApp } from '../../../test/helpers/render-app';
import { createTenancy, type Tenancy } from '../../../test/helpers/tenancy';
import { createTestServices, type TestServices } from '../../../test/helpers/test-services';

let oldPhone: Tenancy;
let newPhone: TestServices;
let backupFile: Uint8Array;

beforeEach(async () => {
  oldPhone = await createTenancy();
  newPhone = await createTestServices();
  backupFile = await createBackupFile(oldPhone);
});

/** Both Onboarding and Settings have the button. */
async function chooseFile({ device }: TestServices, bytes: Uint8Array, url = '/'): Promise<void> {
  await renderApp({ device, url });
  await pressButton('Restore from a backup');
  device.documentPicker.queueFile({ bytes });
  await pressButton('Choose a backup file');
}

describe('from Onboarding', () => {
  test('shows what the file holds before it writes anything', async () => {
    await chooseFile(newPhone, backupFile);

    expect(await screen.findByText('3 records · 2 photos')).toBeVisible();
    expect(readStoredState(newPhone)).toMatchObject({ records: [], photoHashes: {} });
  });

  test('ends on the Board of the restored residence, whose previews are rebuilt', async () => {
    await chooseFile(newPhone, backupFile);

    await pressButton('Restore');
    await pressButton('Go to the Board');

    expect(await screen.findByText('Test Flat')).toBeVisible();
    expect(screen).toHavePathname('/');
    await waitFor(() =>
      expect(getPhotoFileStatus(newPhone.device.fileStorage, oldPhone.moveInPhoto.fileUri)).toBe('ready'),
    );
  });

  test('the summary counts a damaged photo', async () => {
    const damagedFile = editEntries(backupFile, (entries) => {
      entries[getPhotoFileName(oldPhone.moveInPhoto.fileUri)] = new Uint8Array(10);
    });
    await chooseFile(newPhone, damagedFile);

    await pressButton('Restore');

    expect(await screen.findByText('Photos missing or damaged')).toBeVisible();
  });

  test('Cancel during the restore returns to the preview with nothing added', async () => {
    await chooseFile(newPhone, backupFile);
    newPhone.device.archiver.delayPerEntryMs = 1000;
    await pressButton('Restore');

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
    expect(readStoredState(newPhone)).toMatchObject({ records: [], photoHashes: {} });
  });

  test('a failed restore is shown and can be repeated', async () => {
    await chooseFile(newPhone, backupFile);
    newPhone.device.databaseDriver.shouldFailWrites = true;
    await pressButton('Restore');
    expect(await screen.findByRole('alert')).toHaveTextContent('Could not write to this phone’s storage');

    newPhone.device.databaseDriver.shouldFailWrites = false;
    await pressButton('Restore');

    expect(await screen.findByText('Backup restored')).toBeVisible();
  });

  test('Back from the preview deletes the copy of the file', async () => {
    await chooseFile(newPhone, backupFile);
    await screen.findByText('What will change');

    await pressButton('Back');

    await waitFor(() => expect(listCacheFiles(newPhone.device)).toEqual([]));
  });

  test.each<[string, () => Uint8Array]>([
    ['This is not a complete ZIP file', () => backupFile.slice(0, 500)],
    [
      'This is not a backup from this app',
      () => editEntries(backupFile, (entries) => delete entries['backup.json']),
    ],
    ['This backup is from a newer version', () => editManifest(backupFile, () => ({ formatVersion: 2 }))],
    ['The records in this backup are damaged', () => editManifest(backupFile, () => ({ rooms: [] }))],
  ])('a bad file shows "%s"', async (expectedTitle, createFile) => {
    await chooseFile(newPhone, createFile());

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedTitle);
  });
});

describe('from Settings', () => {
  test('a backup with nothing new offers no Restore button', async () => {
    await chooseFile(oldPhone, backupFile, '/settings');

    expect(await screen.findByText('Nothing to add')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('the summary counts the records that differ and were kept', async () => {
    const { photos: _photos, ...record } = oldPhone.moveInRecord;
    updateRecord(oldPhone.services.database, { ...record, memo: 'Edited' });
    deleteRecords(oldPhone.services.database, [oldPhone.chargeRecord.id]);
    await chooseFile(oldPhone, backupFile, '/settings');

    await pressButton('Restore');

    await screen.findByText('Backup restored');
    expect(screen.getByText('Records that differ')).toBeVisible();
  });

  test('Go to the Board leaves the Settings tab', async () => {
    deleteRecords(oldPhone.services.database, [oldPhone.chargeRecord.id]);
    await chooseFile(oldPhone, backupFile, '/settings');
    await pressButton('Restore');

    await pressButton('Go to the Board');

    expect(screen).toHavePathname('/');
  });
});
