// Faults that similar apps shipped. docs/photo-lifecycle.md lists their sources.
import { shareBackup } from '@/backup/export-backup';
import { runLaunchTasks } from '@/features/startup/run-launch-tasks';
import { MS_PER_DAY } from '@/domain/date-time';
import type { Photo } from '@/domain/photo';
import { listRecords } from '@/database/records';
import { assignImportPhotos, pickImportPhotos } from '@/features/photo-import/import-draft';
import { isPhotoFileIntact } from '@/photos/photo-files';

import {
  createBackupFile,
  createBackupOptions,
  createTaskOptions,
  restoreBackupFile,
} from '../helpers/backup';
import { addRecord } from '../helpers/builders';
import { calculateSha256 } from '../helpers/fake-device';
import { listCacheFiles } from '../helpers/files';
import { createJpeg } from '../helpers/jpeg';
import { createReportFixture, printReport, type ReportFixture } from '../helpers/report';
import { createTestServices } from '../helpers/test-services';

const EXIF_ROTATE_90_CLOCKWISE = 6;
const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

let fixture: ReportFixture;

beforeEach(async () => {
  fixture = await createReportFixture();
});

/** Imports `bytes` from the library into a new kitchen record. */
async function importPhoto(bytes: Uint8Array): Promise<Photo | undefined> {
  const { device, services, residence, rooms } = fixture;
  device.photoPicker.queueSelection([{ bytes }]);
  const { importedPhotos } = (await pickImportPhotos(services, residence.id, {}))._unsafeUnwrap();
  const location = { residenceId: residence.id, roomId: rooms.kitchen.id, timePoint: 'moveIn' } as const;
  assignImportPhotos(services, location, new Set(importedPhotos.map(({ id }) => id)));
  return listRecords(services.database, location)[0]?.photos[0];
}

test('iNaturalist 1420: a saved photo opens after an update moves the container', async () => {
  const photo = await importPhoto(createJpeg());

  fixture.device.restart();
  fixture.device.fileStorage.changeContainerPath();

  const { services } = await createTestServices(fixture.device);
  expect(await isPhotoFileIntact(services.fileStorage, photo?.fileUri ?? '')).toBe(true);
});

test('ODK Collect 4571: a photo whose rotation is in EXIF is stored upright', async () => {
  const photo = await importPhoto(
    createJpeg({ width: 160, height: 120, orientation: EXIF_ROTATE_90_CLOCKWISE }),
  );

  expect(photo).toMatchObject({ width: 120, height: 160 });
});

test('eLabFTW 3262: a photo whose rotation is in EXIF is upright in the PDF', async () => {
  await importPhoto(createJpeg({ width: 160, height: 120, orientation: EXIF_ROTATE_90_CLOCKWISE }));

  const { images } = await printReport(fixture);

  expect(images.at(-1)?.stretchFactor).toBeCloseTo(1, 1);
  expect(images.at(-1)?.height).toBeGreaterThan(images.at(-1)?.width ?? Infinity);
});

test('Smart Receipts 171: an imported PNG is printed', async () => {
  await importPhoto(new Uint8Array(Buffer.from(ONE_PIXEL_PNG, 'base64')));

  expect((await printReport(fixture)).images).not.toHaveLength(0);
});

test('Smart Receipts 167: the PDF holds the bytes of its photo', async () => {
  const bytes = createJpeg();
  addRecord(fixture.services, fixture.rooms.kitchen, { photos: [{ bytes }] });

  expect((await printReport(fixture)).images.map(({ sha256 }) => sha256)).toContain(calculateSha256(bytes));
});

test('MyExpenses 287: Japanese text appears in an English PDF', async () => {
  addRecord(fixture.services, fixture.rooms.kitchen, { memo: '流し台の下に水漏れの跡' });

  expect((await printReport(fixture, { language: 'en' })).text).toContain('流し台の下に水漏れの跡');
});

test('bcr-gui 209: a shared file is still readable after a restart, almost a day later', async () => {
  const { device, services } = fixture;
  await shareBackup(services, createBackupOptions());

  device.system.advanceTime(0.9 * MS_PER_DAY);
  runLaunchTasks(services);

  expect(device.shareSheet.sharedFiles.map(({ uri }) => device.fileStorage.exists(uri))).toEqual([true]);
});

test('Daily You 331: a restore never loads the archive, and extracts it in batches', async () => {
  const photos = Array.from({ length: 120 }, (_, index) => ({ bytes: new Uint8Array([index]) }));
  addRecord(fixture.services, fixture.rooms.kitchen, { photos });
  const backupFile = await createBackupFile(fixture);
  const { device } = await createTestServices();
  const readSpies = (['readBytes', 'readBase64', 'readText', 'calculateSha256'] as const).map((name) =>
    jest.spyOn(device.fileStorage, name),
  );
  const extractedCounts: number[] = [];
  const onProgress = (): void =>
    void extractedCounts.push(listCacheFiles(device).filter((path) => path.endsWith('.jpg')).length);

  const summary = await restoreBackupFile(
    await createTestServices(device),
    backupFile,
    createTaskOptions({ onProgress }),
  );

  expect(summary._unsafeUnwrap().addedCounts.photos).toBe(120);
  expect(readSpies.flatMap((spy) => spy.mock.calls.flat()).filter((uri) => uri.endsWith('.zip'))).toEqual([]);
  expect(Math.max(...extractedCounts)).toBeLessThanOrEqual(50);
});
