import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { readDataSet } from '@/database/data-set';
import { getPreMigrationCopyUri } from '@/database/database-files';
import appMigrations from '@/database/migrations/migrations';
import { openDatabase, type Migrations } from '@/database/open-database';
import { listFileUris, type DataSet } from '@/domain/data-set';
import { getPhotoFileUri } from '@/domain/photo-file';

import type { FakeDevice } from '../fakes/fake-device';
import { readPhotoHashes, restoreBackupFile } from '../helpers/backup';
import { createFakeDevice } from '../helpers/fake-device';
import { createTestServices } from '../helpers/test-services';

// The fixtures are what version 1.0.0 wrote. Never regenerate them: add new ones for a new format or schema.
const readFixture = (fileName: string): Uint8Array =>
  new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));
const databaseFile = readFixture('database-v1.sqlite');
const expectedRows = JSON.parse(new TextDecoder().decode(readFixture('rows-v1.json'))) as DataSet;

/** Rebuilds `records` as drizzle-kit does. Its pragmas have no effect inside the migrator's transaction. */
const REBUILD_RECORDS = [
  'PRAGMA foreign_keys=OFF',
  'CREATE TABLE __new_records AS SELECT * FROM records',
  'CREATE UNIQUE INDEX new_records_id ON __new_records (id)',
  'DROP TABLE records',
  'ALTER TABLE __new_records RENAME TO records',
  'PRAGMA foreign_keys=ON',
];

function appendMigration(statements: string[]): Migrations {
  const { journal, migrations } = appMigrations;
  const idx = journal.entries.length;
  return {
    journal: {
      entries: [...journal.entries, { idx, when: Number.MAX_SAFE_INTEGER, tag: 'test', breakpoints: true }],
    },
    migrations: {
      ...migrations,
      [`m${String(idx).padStart(4, '0')}`]: statements.join(';--> statement-breakpoint'),
    },
  };
}

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
  device.fileStorage.writeFile(device.databaseDriver.getFileUri(), databaseFile);
});

const readDatabaseFile = (): Uint8Array => device.fileStorage.readFile(device.databaseDriver.getFileUri());
const readPreMigrationCopy = (): Uint8Array =>
  device.fileStorage.readFile(getPreMigrationCopyUri(device.fileStorage));

async function readRowsAfterLaunch(migrations?: Migrations): Promise<DataSet> {
  return readDataSet((await openDatabase(device, migrations))._unsafeUnwrap().database);
}

describe('fixtures', () => {
  test('the database of version 1 opens with all its rows', async () => {
    expect(await readRowsAfterLaunch()).toMatchObject(expectedRows);
  });

  test('the backup of format version 1 restores all its rows and files', async () => {
    const phone = await createTestServices();

    await restoreBackupFile(phone, readFixture('backup-v1.zip'));

    expect(readDataSet(phone.services.database)).toMatchObject(expectedRows);
    expect(Object.values(readPhotoHashes(phone.device)).map(getPhotoFileUri)).toEqual(
      listFileUris(expectedRows.photos).sort(),
    );
  });
});

describe('a migration that succeeds', () => {
  test('keeps every photo row when it rebuilds the parent table', async () => {
    expect(await readRowsAfterLaunch(appendMigration(REBUILD_RECORDS))).toMatchObject(expectedRows);
  });

  test('leaves foreign keys on', async () => {
    const { database } = (await openDatabase(device, appendMigration(REBUILD_RECORDS)))._unsafeUnwrap();

    expect(database.values(sql`PRAGMA foreign_keys`)).toEqual([[1]]);
  });

  test('deletes the copy of the database', async () => {
    await openDatabase(device, appendMigration(REBUILD_RECORDS));

    expect(device.fileStorage.exists(getPreMigrationCopyUri(device.fileStorage))).toBe(false);
  });

  test('opens the database even when the copy cannot be deleted', async () => {
    device.fileStorage.shouldFailDeletion = true;

    expect(await readRowsAfterLaunch(appendMigration(REBUILD_RECORDS))).toMatchObject(expectedRows);
  });
});

describe('a migration that fails', () => {
  const failingMigrations = appendMigration(['DELETE FROM photos', 'SELECT * FROM unknown_table']);

  test('is rolled back', async () => {
    const result = await openDatabase(device, failingMigrations);

    expect(result._unsafeUnwrapErr().type).toBe('migrationFailed');
    expect(await readRowsAfterLaunch()).toMatchObject(expectedRows);
  });

  test('keeps the copy of the database', async () => {
    await openDatabase(device, failingMigrations);

    expect(readPreMigrationCopy()).toEqual(databaseFile);
  });

  test('keeps failing, with the first copy intact, when it has committed dangling references', async () => {
    const migrations = appendMigration(['DELETE FROM records']);
    await openDatabase(device, migrations);

    const result = await openDatabase(device, migrations);

    expect(result._unsafeUnwrapErr().type).toBe('migrationFailed');
    expect(readPreMigrationCopy()).toEqual(databaseFile);
  });

  test('does not start when the disk has no space for the copy', async () => {
    device.fileStorage.capacityBytes = 0;

    const result = await openDatabase(device, appendMigration(REBUILD_RECORDS));

    expect(result._unsafeUnwrapErr().type).toBe('migrationFailed');
    expect(readDatabaseFile()).toEqual(databaseFile);
  });
});

describe('a database that cannot be used', () => {
  const PAGE_BYTES = 4096;

  test.each([
    ['its header is overwritten', databaseFile.slice().fill(0xab, 0, 100)],
    ['a page is overwritten', databaseFile.slice().fill(0xab, 12 * PAGE_BYTES, 13 * PAGE_BYTES)],
    ['it is truncated', databaseFile.slice(0, 10 * PAGE_BYTES)],
  ])('is reported and left as it is when %s', async (_description, damagedFile) => {
    device.fileStorage.writeFile(device.databaseDriver.getFileUri(), damagedFile);

    const result = await openDatabase(device);

    expect(result._unsafeUnwrapErr().type).toBe('databaseDamaged');
    expect(readDatabaseFile()).toEqual(damagedFile);
  });

  test('is reported when a newer version of the app has migrated it', async () => {
    (await openDatabase(device, appendMigration(REBUILD_RECORDS)))._unsafeUnwrap().close();

    expect((await openDatabase(device))._unsafeUnwrapErr().type).toBe('databaseNewer');
  });
});
