import { getPhoto } from '@/database/photos';
import { listLinksOfResidence } from '@/database/record-links';
import { deleteRecords, getRecord, listRecords, moveRecords } from '@/database/records';
import { deleteRoom, getRoom } from '@/database/rooms';
import type { RecordDestination } from '@/domain/capture-destination';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { Room } from '@/domain/room';

import { addLink, addRecord, addResidence, type RecordFields } from '../../test/helpers/builders';
import { getPhotoOnlyDestination, getRoomLocation, importShot } from '../../test/helpers/shots';
import { createTestServices, type TestServices } from '../../test/helpers/test-services';

let context: TestServices;
let kitchen: Room;
let bath: Room;

beforeEach(async () => {
  context = await createTestServices();
  ({ kitchen, bath } = addResidence(context.services).rooms);
});

/** Imports a shot and returns the record that received it. */
async function importTestShot(destination: RecordDestination): Promise<RecordWithPhotos | null> {
  const { database } = context.services;
  const photo = getPhoto(database, await importShot(context, destination));
  return photo && getRecord(database, photo.recordId);
}

function getScratchDestination(recordId: string): RecordDestination {
  return {
    type: 'symptom',
    location: getRoomLocation(kitchen),
    roomPart: 'floor',
    symptom: 'scratch',
    recordId,
  };
}

function getRetakeDestination({ roomPart, photos }: RecordWithPhotos, photoIndex = 0): RecordDestination {
  const referencePhotoId = photos[photoIndex]?.id ?? '';
  return { type: 'retake', location: getRoomLocation(kitchen, 'preMoveOut'), roomPart, referencePhotoId };
}

function moveToBath({ id, updatedAt }: RecordWithPhotos): void {
  moveRecords(context.services.database, [id], { roomId: bath.id, updatedAt });
}

const TWENTY_PHOTOS = Array.from({ length: 20 }, () => ({ seed: 1 }));

describe('a Photo-only shot', () => {
  test('joins the Photo-only record of its room and part', async () => {
    const first = await importTestShot(getPhotoOnlyDestination(kitchen, 'sink'));

    const second = await importTestShot(getPhotoOnlyDestination(kitchen, 'sink'));

    expect(second).toMatchObject({ id: first?.id, roomPart: 'sink', symptom: null, photos: [{}, {}] });
  });

  test.each<[string, RecordFields]>([
    ['another part', { roomPart: 'floor' }],
    ['another time point', { timePoint: 'preMoveOut' }],
    ['a symptom', { symptom: 'dirt' }],
    ['a memo', { memo: 'Left of the window' }],
    ['a bill item', { claimItemName: 'Cleaning' }],
    ['an amount', { claimAmountYen: 0 }],
    ['20 photos', { photos: TWENTY_PHOTOS }],
  ])('does not join a record with %s', async (_description, fields) => {
    addRecord(context.services, kitchen, { roomPart: 'wholeRoom', ...fields });

    expect((await importTestShot(getPhotoOnlyDestination(kitchen)))?.photos).toHaveLength(1);
  });

  test('does not join a retake', async () => {
    const retake = addRecord(context.services, kitchen, { timePoint: 'preMoveOut' });
    addLink(context.services, retake, addRecord(context.services, kitchen));

    const record = await importTestShot({
      type: 'photoOnly',
      location: getRoomLocation(kitchen, 'preMoveOut'),
      roomPart: null,
    });

    expect(record?.photos).toHaveLength(1);
  });

  test('restores its deleted room as "Other room"', async () => {
    deleteRoom(context.services.database, kitchen.id);

    const record = await importTestShot(getPhotoOnlyDestination(kitchen));

    expect(getRoom(context.services.database, record?.roomId ?? '')).toMatchObject({
      kind: 'other',
      sortOrder: 8,
    });
  });
});

describe('a shot with a symptom', () => {
  test('creates its own record, with no severity', async () => {
    await importTestShot(getScratchDestination('first'));

    const record = await importTestShot(getScratchDestination('second'));

    expect(record).toMatchObject({
      id: 'second',
      roomPart: 'floor',
      symptom: 'scratch',
      severity: null,
      photos: [{}],
    });
  });

  test('follows the record that it continues into another room', async () => {
    const scratch = addRecord(context.services, kitchen, { symptom: 'scratch' });
    moveToBath(scratch);

    expect(await importTestShot(getScratchDestination(scratch.id))).toMatchObject({
      roomId: bath.id,
      photos: [{}, {}],
    });
  });

  test('starts another record when its record has 20 photos', async () => {
    const scratch = addRecord(context.services, kitchen, { symptom: 'scratch', photos: TWENTY_PHOTOS });

    expect(await importTestShot(getScratchDestination(scratch.id))).toMatchObject({
      symptom: 'scratch',
      photos: [{}],
    });
  });
});

describe('a retake', () => {
  test('copies the room and the part, but no symptom or severity', async () => {
    const moveIn = addRecord(context.services, kitchen, {
      roomPart: 'sink',
      symptom: 'dirt',
      severity: 'high',
    });

    expect(await importTestShot(getRetakeDestination(moveIn))).toMatchObject({
      timePoint: 'preMoveOut',
      roomId: kitchen.id,
      roomPart: 'sink',
      symptom: null,
      severity: null,
    });
  });

  test('pairs each photo of a move-in record within one linked record', async () => {
    const moveIn = addRecord(context.services, kitchen, { photos: [{}, {}] });

    await importTestShot(getRetakeDestination(moveIn, 0));
    const record = await importTestShot(getRetakeDestination(moveIn, 1));

    expect(record?.photos.map((photo) => photo.referencePhotoId)).toEqual(moveIn.photos.map(({ id }) => id));
    expect(listLinksOfResidence(context.services.database, kitchen.residenceId)).toEqual([
      { recordId: record?.id, earlierRecordId: moveIn.id },
    ]);
  });

  test('follows its move-in record into another room', async () => {
    const moveIn = addRecord(context.services, kitchen);
    moveToBath(moveIn);

    expect((await importTestShot(getRetakeDestination(moveIn)))?.roomId).toBe(bath.id);
  });

  test('is kept unpaired when its reference photo was deleted', async () => {
    const moveIn = addRecord(context.services, kitchen, { roomPart: 'sink' });
    deleteRecords(context.services.database, [moveIn.id]);

    await importTestShot(getRetakeDestination(moveIn));

    expect(listRecords(context.services.database, { residenceId: kitchen.residenceId })).toMatchObject([
      { timePoint: 'preMoveOut', roomId: kitchen.id, roomPart: 'sink', photos: [{ referencePhotoId: null }] },
    ]);
  });
});
