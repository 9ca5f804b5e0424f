import { strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_ARCHIVE_BYTES, MAX_MANIFEST_BYTES, MAX_PHOTO_COUNT } from '@/backup/limits';
import { FORMAT_VERSION } from '@/backup/manifest';
import { openBackup } from '@/backup/open-backup';
import { restoreBackup } from '@/backup/restore-backup';
import { getPhotoFileName } from '@/domain/photo-file';
import { getPhotoFileStatus } from '@/photos/photo-files';
import type { ArchiveEntry } from '@/services/archiver';

import {
  createBackupFile,
  createTaskOptions,
  editEntries,
  editManifest,
  readStoredState,
  restoreBackupFile,
} from '../helpers/backup';
import { createJpeg } from '../helpers/jpeg';
import { createTenancy, type Tenancy } from '../helpers/tenancy';
import { createTestServices, type TestServices } from '../helpers/test-services';

let oldPhone: Tenancy;
let backupFile: Uint8Array;
let photoName: string;
let newPhone: TestServices;

beforeAll(async () => {
  oldPhone = await createTenancy();
  backupFile = await createBackupFile(oldPhone);
  photoName = getPhotoFileName(oldPhone.moveInPhoto.fileUri);
});

beforeEach(async () => {
  newPhone = await createTestServices();
});

/** Asserts that the restore fails with `expectedError` and leaves no row and no file. */
async function expectRefusal(bytes: Uint8Array, expectedError: object): Promise<void> {
  const { fileStorage } = newPhone.device;
  const stateBefore = readStoredState(newPhone);
  const filesBefore = fileStorage.listFilePaths(fileStorage.getDocumentUri('..'));

  const result = await restoreBackupFile(newPhone, bytes);

  expect(result._unsafeUnwrapErr()).toEqual(expectedError);
  expect(readStoredState(newPhone)).toEqual(stateBefore);
  expect(fileStorage.listFilePaths(fileStorage.getDocumentUri('..'))).toEqual(filesBefore);
}

function editFirstRow(
  tableName: 'rooms' | 'records' | 'recordLinks' | 'photos',
  changes: object,
): Uint8Array {
  return editManifest(backupFile, (manifest) => ({
    [tableName]: manifest[tableName].map((row, index) => (index === 0 ? { ...row, ...changes } : row)),
  }));
}

describe('a backup that was zipped again', () => {
  const zipAgain = (getPaths: (name: string) => string[]): Uint8Array =>
    zipSync(
      Object.fromEntries(
        Object.entries(unzipSync(backupFile)).flatMap(([name, content]) =>
          getPaths(name).map((path, index) => [path, index === 0 ? content : strToU8('AppleDouble')]),
        ),
      ),
      { level: 9 },
    );

  test.each<[string, (name: string) => string[]]>([
    ['with compression', (name) => [name]],
    [
      'by Finder',
      (name) => [`backup copy/${name}`, `__MACOSX/backup copy/._${name}`, 'backup copy/.DS_Store'],
    ],
    ['by Explorer under a Japanese name', (name) => [`退去 100%/${name}`, '退去 100%/Thumbs.db']],
    ['with backslashes', (name) => [`backup\\${name}`]],
  ])('%s restores the same', async (_description, getPaths) => {
    await restoreBackupFile(newPhone, zipAgain(getPaths));

    expect(readStoredState(newPhone)).toEqual(readStoredState(oldPhone));
  });

  test('with a byte order mark in backup.json restores the same', async () => {
    const bytes = editEntries(backupFile, (entries) => {
      entries['backup.json'] = new Uint8Array([0xef, 0xbb, 0xbf, ...(entries['backup.json'] ?? [])]);
    });

    await restoreBackupFile(newPhone, bytes);

    expect(readStoredState(newPhone)).toEqual(readStoredState(oldPhone));
  });
});

describe('a file that is refused with its cause', () => {
  test('an empty file', () => expectRefusal(new Uint8Array(), { type: 'unreadableArchive' }));

  test('a JPEG', () => expectRefusal(createJpeg(), { type: 'unreadableArchive' }));

  test('a truncated backup', () => expectRefusal(backupFile.slice(0, -100), { type: 'unreadableArchive' }));

  test('a ZIP with no backup.json', () =>
    expectRefusal(
      editEntries(backupFile, (entries) => delete entries['backup.json']),
      { type: 'notBackup' },
    ));

  test('the backup.json of another app', () =>
    expectRefusal(zipSync({ 'backup.json': strToU8('{"notes":[]}') }), { type: 'notBackup' }));

  test('a backup.json that is not JSON', () =>
    expectRefusal(zipSync({ 'backup.json': strToU8('{"format":') }), {
      type: 'invalidManifest',
      path: 'backup.json',
    }));

  test('a newer format version, whatever its rows', () =>
    expectRefusal(
      editManifest(backupFile, () => ({ formatVersion: FORMAT_VERSION + 1, records: {} })),
      { type: 'newerFormat' },
    ));

  test.each([
    ['records', 'timePoint', 'midTenancy'],
    ['records', 'claimAmountYen', -500],
    ['records', 'billedOn', '2027-02-30'],
    ['records', 'memo', null],
    ['photos', 'takenAt', '2023-03-28T10:42:00Z'],
    ['photos', 'width', 0],
    ['photos', 'id', '../photo'],
  ] as const)('%s with %s = %j', (tableName, fieldName, value) =>
    expectRefusal(editFirstRow(tableName, { [fieldName]: value }), {
      type: 'invalidManifest',
      path: `${tableName}[0].${fieldName}`,
    }),
  );

  test.each([
    ['rooms', 'residenceId'],
    ['records', 'residenceId'],
    ['records', 'roomId'],
    ['recordLinks', 'earlierRecordId'],
    ['photos', 'recordId'],
    ['photos', 'referencePhotoId'],
  ] as const)('%s with a dangling %s', (tableName, fieldName) =>
    expectRefusal(editFirstRow(tableName, { [fieldName]: 'unknown' }), {
      type: 'invalidManifest',
      path: `${tableName}[0]`,
    }),
  );

  test.each(['residences', 'rooms', 'records', 'recordLinks', 'photos'] as const)(
    '%s with a duplicate key',
    (tableName) =>
      expectRefusal(
        editManifest(backupFile, (manifest) => ({
          [tableName]: [...manifest[tableName], manifest[tableName][0]],
        })),
        { type: 'invalidManifest', path: `${tableName}[0]` },
      ),
  );
});

describe('a path outside the photo directory', () => {
  test.each([
    '../outside.jpg',
    'backup/../../outside.jpg',
    '/outside.jpg',
    '..\\outside.jpg',
    'C:\\outside.jpg',
  ])('the entry %s is refused', (path) =>
    expectRefusal(zipSync({ ...unzipSync(backupFile), [path]: strToU8('x') }), { type: 'unsafePath' }),
  );

  test.each([
    '../outside.jpg',
    'photos/../SQLite/rental-photo-log.db',
    'file:///outside.jpg',
    'previews/a.jpg',
  ])('the fileUri %s is refused', (fileUri) =>
    expectRefusal(editFirstRow('photos', { fileUri }), { type: 'unsafePath' }),
  );
});

describe('a backup with an unusable photo', () => {
  async function expectOneUnreadablePhoto(bytes: Uint8Array): Promise<void> {
    const summary = (await restoreBackupFile(newPhone, bytes))._unsafeUnwrap();

    expect(summary).toMatchObject({ unreadablePhotoCount: 1, addedCounts: { records: 3, photos: 2 } });
    expect(getPhotoFileStatus(newPhone.device.fileStorage, oldPhone.moveInPhoto.fileUri)).toBe('missing');
    expect(getPhotoFileStatus(newPhone.device.fileStorage, oldPhone.retakePhoto.fileUri)).toBe(
      'previewMissing',
    );
  }

  test('restores the rest when the entry is missing', () =>
    expectOneUnreadablePhoto(editEntries(backupFile, (entries) => delete entries[photoName])));

  test('restores the rest when the entry does not match its hash', () =>
    expectOneUnreadablePhoto(zipSync({ ...unzipSync(backupFile), [photoName]: createJpeg() })));

  test('restores the rest when the entry fails the extraction of its batch', () => {
    const { archiver } = newPhone.device;
    const { extractEntries } = archiver;
    jest
      .spyOn(archiver, 'extractEntries')
      .mockImplementation((archiveUri, paths, ...rest) =>
        paths.includes(photoName)
          ? Promise.reject(new Error('CRC mismatch'))
          : extractEntries(archiveUri, paths, ...rest),
      );

    return expectOneUnreadablePhoto(backupFile);
  });
});

describe('limits', () => {
  const manifestEntry = { path: 'backup.json', sizeBytes: 100, isDirectory: false };
  const createPhotoEntries = (length: number, sizeBytes: number): ArchiveEntry[] =>
    Array.from({ length }, (_, index) => ({
      path: `${String(index).padStart(64, '0')}.jpg`,
      sizeBytes,
      isDirectory: false,
    }));

  test.each([
    ['archiveBytes', [manifestEntry, ...createPhotoEntries(1000, MAX_ARCHIVE_BYTES / 1000)]],
    ['photoCount', [manifestEntry, ...createPhotoEntries(MAX_PHOTO_COUNT + 1, 1)]],
    ['manifestBytes', [{ ...manifestEntry, sizeBytes: MAX_MANIFEST_BYTES + 1 }]],
  ])('entries past the limit %s are refused before extraction', async (limit, entries) => {
    jest.spyOn(newPhone.device.archiver, 'listEntries').mockResolvedValue(entries);
    const extractEntries = jest.spyOn(newPhone.device.archiver, 'extractEntries');

    await expectRefusal(backupFile, { type: 'limitExceeded', limit });

    expect(extractEntries).not.toHaveBeenCalled();
  });

  test.each([
    ['MAX_ARCHIVE_BYTES', MAX_ARCHIVE_BYTES + 1, 'limitExceeded'],
    ['the free space', 2_000_000_000, 'insufficientSpace'],
  ])('a file larger than %s is refused before it is copied', async (_limitName, sizeBytes, expectedType) => {
    const { device, services } = newPhone;
    device.fileStorage.capacityBytes = 1_000_000_000;
    device.documentPicker.queueFile({ bytes: backupFile, sizeBytes });
    const onProgress = jest.fn();

    const result = await openBackup(services, createTaskOptions({ onProgress }));

    expect(result._unsafeUnwrapErr().type).toBe(expectedType);
    expect(onProgress).not.toHaveBeenCalled();
  });

  test.each([
    [true, 'insufficientSpace'],
    [false, 'storageFailed'],
  ])(
    'a disk that fills before the restore adds no row (free space reported: %s)',
    async (isReported, expectedType) => {
      const { device, services } = newPhone;
      device.documentPicker.queueFile({ bytes: backupFile });
      const backup = (await openBackup(services, createTaskOptions()))._unsafeUnwrap();
      device.fileStorage.capacityBytes = 0;
      device.fileStorage.isAvailableSpaceReported = isReported;

      const result = await restoreBackup(services, backup, createTaskOptions());

      expect(result._unsafeUnwrapErr().type).toBe(expectedType);
      expect(readStoredState(newPhone).records).toEqual([]);
    },
  );
});
