import { deleteDraft, listDraftPhotos, upsertDraft } from '@/database/drafts';
import { listPendingCaptures } from '@/database/pending-captures';
import { getPhoto } from '@/database/photos';
import { getRecord, listRecords } from '@/database/records';
import { deleteResidence } from '@/database/residences';
import type { CaptureDestination } from '@/domain/capture-destination';
import { PHOTO_DIRECTORY } from '@/domain/photo-file';
import type { Room } from '@/domain/room';

import { addRecord, addResidence } from '../../test/helpers/builders';
import { listDocumentFiles } from '../../test/helpers/files';
import { getPhotoOnlyDestination, getRoomLocation, importShot, queueShot } from '../../test/helpers/shots';
import { createTestServices, type TestServices } from '../../test/helpers/test-services';
import {
  getCaptureFailures,
  processPendingCaptures,
  retryPendingCaptures,
  type CaptureFailures,
} from './capture-queue';
import { processPendingFileDeletions } from './file-cleanup';
import { RAW_FILE_DIRECTORY } from './take-shot';
import { undoShot } from './undo-shot';

const SLOW_DECODE_MS = 20;
const NOT_AN_IMAGE = new Uint8Array([1, 2, 3]);

let context: TestServices;
let kitchen: Room;
let bath: Room;

beforeEach(async () => {
  context = await createTestServices();
  context.device.imageProcessor.delayMs = SLOW_DECODE_MS;
  ({ kitchen, bath } = addResidence(context.services).rooms);
});

function listPhotoIdsByRecord(): string[][] {
  const records = listRecords(context.services.database, { residenceId: kitchen.residenceId });
  return records.map((record) => record.photos.map(({ id }) => id));
}

function getFailures(): CaptureFailures {
  return getCaptureFailures(context.services, listPendingCaptures(context.services.database));
}

function addDraft(): CaptureDestination {
  const { residenceId } = kitchen;
  upsertDraft(context.services.database, { key: 'draft', residenceId, content: {}, updatedAt: '' });
  return { type: 'draft', residenceId, draftKey: 'draft' };
}

async function listFilesAfterCleanup(): Promise<string[]> {
  await processPendingCaptures(context.services);
  await processPendingFileDeletions(context.services);
  return [RAW_FILE_DIRECTORY, PHOTO_DIRECTORY].flatMap((name) => listDocumentFiles(context, name));
}

test('ten quick shots are stored in order, in the right records, although every import is slow', async () => {
  const wide = getPhotoOnlyDestination(kitchen);
  const sink = getPhotoOnlyDestination(kitchen, 'sink');
  const bathWide = getPhotoOnlyDestination(bath);
  const scratch = { ...sink, type: 'symptom', symptom: 'scratch', recordId: 'scratch' } as const;
  const ids: string[] = [];

  for (const destination of [wide, wide, scratch, scratch, sink, wide, bathWide, sink, bathWide, wide]) {
    ids.push(await queueShot(context, destination));
  }
  const photoCountAfterLastShot = listPhotoIdsByRecord().flat().length;
  await processPendingCaptures(context.services);

  expect(photoCountAfterLastShot).toBe(0);
  expect(listPhotoIdsByRecord()).toEqual([
    [ids[0], ids[1], ids[5], ids[9]],
    [ids[2], ids[3]],
    [ids[4], ids[7]],
    [ids[6], ids[8]],
  ]);
});

test('a photo has the time of its shutter, not of its import', async () => {
  context.device.system.setCurrentTime('2023-03-28T01:42:00Z');
  const photoId = await queueShot(context, getPhotoOnlyDestination(kitchen));

  context.device.system.setCurrentTime('2023-03-29T00:00:00Z');
  await processPendingCaptures(context.services);

  expect(getPhoto(context.services.database, photoId)).toMatchObject({
    takenAt: expect.stringContaining('2023-03-28T10:42'),
    utcOffsetMinutes: 540,
    captureSource: 'camera',
  });
});

test('the raw file is deleted after the import', async () => {
  await importShot(context, getPhotoOnlyDestination(kitchen));

  expect(listDocumentFiles(context, RAW_FILE_DIRECTORY)).toEqual([]);
});

test('a full disk keeps the shots, and a retry imports them in order', async () => {
  const ids = [
    await queueShot(context, getPhotoOnlyDestination(kitchen)),
    await queueShot(context, getPhotoOnlyDestination(kitchen)),
  ];
  context.device.fileStorage.capacityBytes = 0;
  await processPendingCaptures(context.services);
  expect(getFailures().unsavedCount).toBe(2);

  context.device.fileStorage.capacityBytes = Infinity;
  await retryPendingCaptures(context.services);

  expect(listPhotoIdsByRecord()).toEqual([ids]);
});

test('a raw file whose move failed is imported by a retry', async () => {
  const moveFile = jest
    .spyOn(context.services.fileStorage, 'moveFile')
    .mockRejectedValue(new Error('ENOSPC'));
  const photoId = await importShot(context, getPhotoOnlyDestination(kitchen));
  expect(getFailures().unsavedCount).toBe(1);

  moveFile.mockRestore();
  await retryPendingCaptures(context.services);

  expect(listPhotoIdsByRecord()).toEqual([[photoId]]);
});

test('an undecodable raw file is kept and does not block the next shot', async () => {
  const unreadableId = await queueShot(context, getPhotoOnlyDestination(kitchen), NOT_AN_IMAGE);

  const photoId = await importShot(context, getPhotoOnlyDestination(kitchen));

  expect(listPhotoIdsByRecord()).toEqual([[photoId]]);
  expect(getFailures()).toMatchObject({ unsavedCount: 0, unreadableCaptures: [{ id: unreadableId }] });
  expect(listDocumentFiles(context, RAW_FILE_DIRECTORY)).toEqual([`${unreadableId}.jpg`]);
});

test('a shot for a draft becomes a photo of that draft', async () => {
  const photoId = await importShot(context, addDraft());

  expect(listDraftPhotos(context.services.database, 'draft')).toMatchObject([{ id: photoId }]);
});

test('a discarded draft releases its pending shot, also when a new draft takes its key', async () => {
  await queueShot(context, addDraft());

  deleteDraft(context.services.database, 'draft');
  addDraft();

  expect(await listFilesAfterCleanup()).toEqual([]);
});

test('a deleted residence releases its pending shot', async () => {
  await queueShot(context, getPhotoOnlyDestination(kitchen));

  deleteResidence(context.services.database, kitchen.residenceId);

  expect(await listFilesAfterCleanup()).toEqual([]);
});

test('a shot that arrives after its residence was deleted is released', async () => {
  deleteResidence(context.services.database, kitchen.residenceId);

  await queueShot(context, getPhotoOnlyDestination(kitchen));

  expect(await listFilesAfterCleanup()).toEqual([]);
});

describe('undoShot', () => {
  test('removes a shot during its import and leaves no file', async () => {
    const decodeImage = jest.spyOn(context.services.imageProcessor, 'decodeImage');
    const photoId = await queueShot(context, getPhotoOnlyDestination(kitchen));
    while (decodeImage.mock.calls.length === 0) await Promise.resolve();

    undoShot(context.services, photoId);

    expect(await listFilesAfterCleanup()).toEqual([]);
    expect(listPhotoIdsByRecord()).toEqual([]);
  });

  test('keeps the other photos of the record', async () => {
    const firstId = await importShot(context, getPhotoOnlyDestination(kitchen));

    undoShot(context.services, await importShot(context, getPhotoOnlyDestination(kitchen)));

    expect(listPhotoIdsByRecord()).toEqual([[firstId]]);
  });

  test('removes a record with its only shot', async () => {
    undoShot(context.services, await importShot(context, getPhotoOnlyDestination(kitchen)));

    expect(listPhotoIdsByRecord()).toEqual([]);
  });

  test('keeps a record that has a memo', async () => {
    const { id: recordId } = addRecord(context.services, kitchen, { memo: 'Deep', photos: [] });
    const spot = { location: getRoomLocation(kitchen), roomPart: null };

    undoShot(
      context.services,
      await importShot(context, { type: 'symptom', ...spot, symptom: 'dirt', recordId }),
    );

    expect(getRecord(context.services.database, recordId)).toMatchObject({ memo: 'Deep', photos: [] });
  });
});
