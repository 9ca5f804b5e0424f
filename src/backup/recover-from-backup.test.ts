import { unzipSync } from 'fflate';

import { SET_ASIDE_DIRECTORY } from '@/database/database-files';
import { openDatabase } from '@/database/open-database';
import { getPhotoFileName } from '@/domain/photo-file';
import { isPhotoFileIntact } from '@/photos/photo-files';

import {
  createBackupFile,
  createCancellingOptions,
  createTaskOptions,
  readStoredState,
} from '../../test/helpers/backup';
import { addRecord } from '../../test/helpers/builders';
import { createTenancy, getFirstPhoto, type Tenancy } from '../../test/helpers/tenancy';
import { createTestServices } from '../../test/helpers/test-services';
import type { TaskOptions } from './backup-task';
import { openBackup } from './open-backup';
import { recoverFromBackup } from './recover-from-backup';
import { MAX_PART_BYTES, saveRawData } from './save-raw-data';

let tenancy: Tenancy;
let backupFile: Uint8Array;

beforeEach(async () => {
  tenancy = await createTenancy();
  backupFile = await createBackupFile(tenancy);
});

/** Returns the content of the damaged file. */
function damageDatabase(): Uint8Array {
  const { databaseDriver, fileStorage } = tenancy.device;
  databaseDriver.damageFile();
  return fileStorage.readFile(databaseDriver.getFileUri());
}

async function runRecovery(options: TaskOptions = createTaskOptions()): Promise<void> {
  const services = tenancy.device.getServices();
  tenancy.device.documentPicker.queueFile({ bytes: backupFile });
  await recoverFromBackup(services, (await openBackup(services, options))._unsafeUnwrap(), options);
}

describe('recoverFromBackup', () => {
  test('the app starts with the rows of the backup', async () => {
    const expectedState = readStoredState(tenancy);
    damageDatabase();

    await runRecovery();

    expect(readStoredState(await createTestServices(tenancy.device))).toEqual(expectedState);
  });

  test('keeps the damaged database in the set-aside directory', async () => {
    const { fileStorage } = tenancy.device;
    const damagedContent = damageDatabase();

    await runRecovery();

    const files = fileStorage.listDirectory(fileStorage.getDocumentUri(SET_ASIDE_DIRECTORY));
    expect(files.map(({ uri }) => fileStorage.readFile(uri))).toEqual([damagedContent]);
  });

  test('keeps the file of a photo that is newer than the backup', async () => {
    const newerPhoto = getFirstPhoto(addRecord(tenancy.services, tenancy.rooms.bath));
    damageDatabase();

    await runRecovery();

    expect(await isPhotoFileIntact(tenancy.device.fileStorage, newerPhoto.fileUri)).toBe(true);
  });

  test('cancelling leaves the damaged database in place', async () => {
    const { databaseDriver, fileStorage } = tenancy.device;
    const damagedContent = damageDatabase();

    await runRecovery(createCancellingOptions('checking'));

    expect(fileStorage.readFile(databaseDriver.getFileUri())).toEqual(damagedContent);
  });
});

describe.each<[string, (uri: string) => void]>([
  ['missing', (uri) => tenancy.device.fileStorage.deleteFile(uri)],
  ['empty', (uri) => tenancy.device.fileStorage.writeFile(uri, new Uint8Array())],
])('a database file that is %s beside stored photos', (_description, loseFile) => {
  let openResult: Awaited<ReturnType<typeof openDatabase>>;

  beforeEach(async () => {
    tenancy.device.restart();
    loseFile(tenancy.device.databaseDriver.getFileUri());
    openResult = await openDatabase(tenancy.device.getServices());
  });

  test('counts as damaged', () => {
    expect(openResult).toMatchObject({ error: { type: 'databaseDamaged' } });
  });

  test('can be replaced from a backup', async () => {
    await runRecovery();

    expect(readStoredState(await createTestServices(tenancy.device)).records).toHaveLength(3);
  });
});

describe('saveRawData', () => {
  async function saveRawDataParts(): Promise<string[][]> {
    await saveRawData(tenancy.device.getServices(), createTaskOptions());
    return tenancy.device.documentPicker.savedFiles.map(({ bytes }) => Object.keys(unzipSync(bytes)).sort());
  }

  test('saves the damaged database and every photo', async () => {
    damageDatabase();
    const photoNames = [tenancy.moveInPhoto, tenancy.retakePhoto].map(({ fileUri }) =>
      getPhotoFileName(fileUri),
    );

    expect(await saveRawDataParts()).toEqual([[...photoNames, 'rental-photo-log.db'].sort()]);
  });

  test('starts a new part at MAX_PART_BYTES', async () => {
    damageDatabase();
    jest.spyOn(tenancy.device.fileStorage, 'getSizeBytes').mockReturnValue(MAX_PART_BYTES / 2);

    expect((await saveRawDataParts()).map((entryPaths) => entryPaths.length)).toEqual([2, 1]);
  });
});
