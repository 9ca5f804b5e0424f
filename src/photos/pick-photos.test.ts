import sharp from 'sharp';

import { listDraftPhotos, upsertDraft } from '@/database/drafts';

import { addResidence } from '../../test/helpers/builders';
import { createJpeg } from '../../test/helpers/jpeg';
import { createTestServices } from '../../test/helpers/test-services';
import { getPhotoFileStatus, getPreviewUri, isPhotoFileIntact } from './photo-files';
import { importInterruptedPick, pickPhotosIntoDraft } from './pick-photos';

const draftKey = 'draft';

async function createDraft() {
  const { device, services } = await createTestServices();
  const { residence } = addResidence(services);
  upsertDraft(services.database, {
    key: draftKey,
    residenceId: residence.id,
    content: {},
    updatedAt: residence.createdAt,
  });
  async function pickPhotos(libraryPhotos, options = {}) {
    device.photoPicker.queueSelection(libraryPhotos);
    return (
      await pickPhotosIntoDraft(services, { draftKey, selectionLimit: 20, ...options })
    )._unsafeUnwrap();
  }
  const readMetadata = (uri) => sharp(device.fileStorage.readFile(uri)).metadata();
  return { device, services, pickPhotos, readMetadata, fileStorage: device.fileStorage };
}

const createLibraryPhotos = (count) => Array.from({ length: count }, () => ({ bytes: createJpeg() }));

test('a large photo is stored at 2,400 px with a 1,000 px preview', async () => {
  const { pickPhotos, readMetadata, fileStorage } = await createDraft();
  const [{ fileUri }] = (await pickPhotos([{ bytes: createJpeg({ width: 4000, height: 3000 }) }]))
    .importedPhotos;
  expect(await readMetadata(fileStorage.getDocumentUri(fileUri))).toMatchObject({
    width: 2400,
    height: 1800,
  });
  expect(await readMetadata(getPreviewUri(fileStorage, fileUri))).toMatchObject({ width: 1000, height: 750 });
});

test('a photo with an EXIF rotation is stored upright, without metadata', async () => {
  const { pickPhotos, readMetadata, fileStorage } = await createDraft();
  const [photo] = (await pickPhotos([{ bytes: createJpeg({ width: 160, height: 120, orientation: 6 }) }]))
    .importedPhotos;
  expect(photo).toMatchObject({ width: 120, height: 160 });
  expect((await readMetadata(fileStorage.getDocumentUri(photo.fileUri))).exif).toBeUndefined();
});

test('an unknown capture time stays unknown', async () => {
  const { pickPhotos } = await createDraft();
  expect((await pickPhotos(createLibraryPhotos(1))).importedPhotos[0].takenAt).toBeNull();
});

test('identical photos share one file', async () => {
  const { pickPhotos, fileStorage } = await createDraft();
  const bytes = createJpeg();
  expect((await pickPhotos([{ bytes }, { bytes }])).importedPhotos).toHaveLength(2);
  expect(fileStorage.listFilePaths(fileStorage.getDocumentUri('photos'))).toHaveLength(1);
});

test('importing a photo again repairs its damaged file', async () => {
  const { pickPhotos, fileStorage } = await createDraft();
  const libraryPhotos = createLibraryPhotos(1);
  const [{ fileUri }] = (await pickPhotos(libraryPhotos)).importedPhotos;
  fileStorage.writeText(fileStorage.getDocumentUri(fileUri), 'damaged');
  await pickPhotos(libraryPhotos);
  expect(await isPhotoFileIntact(fileStorage, fileUri)).toBe(true);
});

test('one undecodable file of ten is reported, and nine are added', async () => {
  const { pickPhotos } = await createDraft();
  const libraryPhotos = createLibraryPhotos(10).with(3, {
    bytes: new Uint8Array([1, 2, 3]),
    fileName: 'IMG_4.HEIC',
  });
  const summary = await pickPhotos(libraryPhotos);
  expect(summary.importedPhotos).toHaveLength(9);
  expect(summary.unreadablePhotos).toEqual([{ index: 3, fileName: 'IMG_4.HEIC' }]);
});

test('photos past selectionLimit are counted and not added', async () => {
  const { pickPhotos } = await createDraft();
  expect(await pickPhotos(createLibraryPhotos(3), { selectionLimit: 2 })).toMatchObject({
    importedPhotos: { length: 2 },
    overLimitCount: 1,
  });
});

test('a full disk keeps the earlier photos and counts the rest', async () => {
  const { pickPhotos, fileStorage } = await createDraft();
  const fillDisk = (processedCount) => {
    if (processedCount === 1) fileStorage.capacityBytes = 0;
  };
  expect(await pickPhotos(createLibraryPhotos(3), { onProgress: fillDisk })).toMatchObject({
    importedPhotos: { length: 1 },
    unsavedCount: 2,
  });
});

test('a cancelled import leaves no picker copy and no decoded image behind', async () => {
  const { device, pickPhotos, fileStorage } = await createDraft();
  const controller = new AbortController();
  await pickPhotos(createLibraryPhotos(3), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(fileStorage.listFilePaths(fileStorage.getCacheUri(''))).toEqual([]);
  expect(device.imageProcessor.retainedImageCount).toBe(0);
});

test('a selection that Android delivers after a restart reaches its draft', async () => {
  const { device, services } = await createDraft();
  device.photoPicker.queueSelection(new Promise(() => {}));
  void pickPhotosIntoDraft(services, { draftKey, selectionLimit: 20 });
  device.restart();
  device.photoPicker.pendingPhotos = createLibraryPhotos(2);
  const { services: restartedServices } = await createTestServices(device);
  await importInterruptedPick(restartedServices);
  expect(listDraftPhotos(restartedServices.database, draftKey)).toHaveLength(2);
});

test('a photo still opens after the path of the document directory changes', async () => {
  const { device, pickPhotos, fileStorage } = await createDraft();
  await pickPhotos(createLibraryPhotos(1));
  device.restart();
  fileStorage.changeContainerPath();
  const { services } = await createTestServices(device);
  const [{ fileUri }] = listDraftPhotos(services.database, draftKey);
  expect(getPhotoFileStatus(services.fileStorage, fileUri)).toBe('ready');
});

test('a selection that Android delivers for a deleted draft leaves no picker copy', async () => {
  const { device, services } = await createTestServices();
  device.photoPicker.pendingPhotos = createLibraryPhotos(2);
  await importInterruptedPick(services);
  expect(device.fileStorage.listFilePaths(device.fileStorage.getCacheUri(''))).toEqual([]);
});
