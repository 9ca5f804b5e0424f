import { listResidences } from '@/database/residences';
import { FULL_IMAGE_ENCODING } from '@/domain/photo-file';

import { addResidence } from '../helpers/builders';
import { createFakeDevice } from '../helpers/fake-device';
import { createJpeg } from '../helpers/jpeg';
import { createTestServices } from '../helpers/test-services';

const archiveOptions = { onProgress: () => {}, signal: new AbortController().signal };

test('committed rows survive a restart with a changed container path', async () => {
  const { device, services } = await createTestServices();
  const { residence } = addResidence(services);

  device.restart();
  device.fileStorage.changeContainerPath();

  expect(listResidences((await createTestServices(device)).services.database)).toEqual([residence]);
});

test('a copy of the open database file holds its rows', async () => {
  const { device, services } = await createTestServices();
  const { residence } = addResidence(services);
  const otherDevice = createFakeDevice();

  const content = device.fileStorage.readFile(device.databaseDriver.getFileUri());
  otherDevice.fileStorage.writeFile(otherDevice.databaseDriver.getFileUri(), content);

  expect(listResidences((await createTestServices(otherDevice)).services.database)).toEqual([residence]);
});

test('a damaged database file fails the launch', async () => {
  const device = createFakeDevice();
  device.databaseDriver.damageFile();

  await expect(createTestServices(device)).rejects.toThrow('databaseDamaged');
});

test('the services of an ended process cannot delete a file', () => {
  const device = createFakeDevice();
  const { fileStorage } = device.getServices();

  device.restart();

  expect(() => fileStorage.deleteFile(fileStorage.getDocumentUri('a.txt'))).toThrow('device.restart()');
});

test('the image processor applies the EXIF orientation', async () => {
  const { fileStorage, imageProcessor } = createFakeDevice();
  const uri = fileStorage.writeCacheFile(
    'Test',
    'jpg',
    createJpeg({ width: 40, height: 30, orientation: 6 }),
  );

  const image = await imageProcessor.decodeImage(uri);

  expect(await image.encodeJpeg(FULL_IMAGE_ENCODING)).toMatchObject({ width: 30, height: 40 });
});

test('the archiver extracts what it archived', async () => {
  const { archiver, fileStorage } = createFakeDevice();
  const [sourceUri, archiveUri] = [fileStorage.getDocumentUri('a.txt'), fileStorage.getCacheUri('a.zip')];
  fileStorage.writeText(sourceUri, '写真');

  await archiver.createArchive([sourceUri], archiveUri, archiveOptions);
  await archiver.extractEntries(archiveUri, ['a.txt'], fileStorage.getCacheUri('staging'), archiveOptions);

  expect(await fileStorage.readText(fileStorage.getCacheUri('staging/a.txt'))).toBe('写真');
});

test('the printer writes a real PDF', async () => {
  const { fileStorage, printer } = createFakeDevice();

  const uri = await printer.printToPdf('<p>Report</p>');

  expect(await fileStorage.readText(uri)).toMatch(/^%PDF-/);
});
