import { addLink, addRecord, addResidence } from '../../test/helpers/builders';
import { createTestServices } from '../../test/helpers/test-services';
import { getPhoto } from './photos';
import { listLinksOfResidence, setRecordLinks } from './record-links';
import { deleteRecords, moveRecords } from './records';

const updatedAt = '2027-01-11T00:00:00.000Z';

async function createLinkedRecords() {
  const { services } = await createTestServices();
  const { database } = services;
  const { residence, rooms } = addResidence(services);
  const moveIn = addRecord(services, rooms.living);
  const retake = addRecord(services, rooms.living, {
    timePoint: 'preMoveOut',
    photos: [{ referencePhotoId: moveIn.photos[0].id }],
  });
  addLink(services, retake, moveIn);
  const getState = () => ({
    linkCount: listLinksOfResidence(database, residence.id).length,
    referencePhotoId: getPhoto(database, retake.photos[0].id).referencePhotoId,
  });
  return { services, database, rooms, moveIn, retake, getState };
}

const UNLINKED = { linkCount: 0, referencePhotoId: null };

test('unlinking clears the reference photo', async () => {
  const { database, retake, getState } = await createLinkedRecords();
  setRecordLinks(database, retake.id, []);
  expect(getState()).toEqual(UNLINKED);
});

test('setting the same link again keeps the reference photo', async () => {
  const { database, moveIn, retake, getState } = await createLinkedRecords();
  setRecordLinks(database, retake.id, [moveIn.id]);
  expect(getState()).toEqual({ linkCount: 1, referencePhotoId: moveIn.photos[0].id });
});

test('a link to a record of another room is dropped', async () => {
  const { services, database, rooms, retake, getState } = await createLinkedRecords();
  setRecordLinks(database, retake.id, [addRecord(services, rooms.kitchen).id]);
  expect(getState()).toEqual(UNLINKED);
});

test('deleting the earlier record removes the link', async () => {
  const { database, moveIn, getState } = await createLinkedRecords();
  deleteRecords(database, [moveIn.id]);
  expect(getState()).toEqual(UNLINKED);
});

test('moving the earlier record to another room removes the link', async () => {
  const { database, rooms, moveIn, getState } = await createLinkedRecords();
  moveRecords(database, [moveIn.id], { roomId: rooms.kitchen.id, updatedAt });
  expect(getState()).toEqual(UNLINKED);
});

test('moving a record to the time point of its earlier record removes the link', async () => {
  const { database, retake, getState } = await createLinkedRecords();
  moveRecords(database, [retake.id], { timePoint: 'moveIn', updatedAt });
  expect(getState()).toEqual(UNLINKED);
});

test('moving both records together keeps the link', async () => {
  const { database, rooms, moveIn, retake, getState } = await createLinkedRecords();
  moveRecords(database, [moveIn.id, retake.id], { roomId: rooms.kitchen.id, updatedAt });
  expect(getState()).toEqual({ linkCount: 1, referencePhotoId: moveIn.photos[0].id });
});

test('a charge with two links loses both when it moves to Before move-out', async () => {
  const { services, database, rooms, moveIn, getState } = await createLinkedRecords();
  const charge = addRecord(services, rooms.living, { timePoint: 'postBilling' });
  setRecordLinks(database, charge.id, [moveIn.id, addRecord(services, rooms.living).id]);
  moveRecords(database, [charge.id], { timePoint: 'preMoveOut', updatedAt });
  expect(getState().linkCount).toBe(1);
});
