import { err } from 'neverthrow';

import { insertPendingCapture } from '@/database/pending-captures';
import { listRooms, updateRoom } from '@/database/rooms';

import { addRecord } from '../../../test/helpers/builders';
import { createResidenceFixture, type ResidenceFixture } from '../../../test/helpers/residence-fixture';
import { addRoom, deleteEmptyRoom, moveRoom } from './room-commands';

function listRoomKinds({ services, residence }: ResidenceFixture): string[] {
  return listRooms(services.database, residence.id).map(({ kind }) => kind);
}

test('addRoom appends the room, also after a deletion left a gap in sortOrder', async () => {
  const fixture = await createResidenceFixture();
  deleteEmptyRoom(fixture.services, fixture.rooms.entrance);
  deleteEmptyRoom(fixture.services, fixture.rooms.living);

  addRoom(fixture.services, { residenceId: fixture.residence.id, kind: 'other', name: 'Hall' });

  expect(listRoomKinds(fixture).slice(-2)).toEqual(['balcony', 'other']);
});

test('moveRoom leaves the first room first', async () => {
  const fixture = await createResidenceFixture();

  moveRoom(fixture.services, fixture.rooms.entrance, -1);

  expect(listRoomKinds(fixture)[0]).toBe('entrance');
});

test('moveRoom swaps two rooms that have the same sortOrder', async () => {
  const fixture = await createResidenceFixture();
  updateRoom(fixture.services.database, fixture.rooms.living.id, { sortOrder: 0 });
  const [firstKind, secondKind] = listRoomKinds(fixture);

  moveRoom(fixture.services, firstKind === 'living' ? fixture.rooms.living : fixture.rooms.entrance, 1);

  expect(listRoomKinds(fixture).slice(0, 2)).toEqual([secondKind, firstKind]);
});

test('deleteEmptyRoom refuses a room with a record at any time point', async () => {
  const { services, rooms } = await createResidenceFixture();
  addRecord(services, rooms.kitchen, { timePoint: 'postBilling' });

  expect(deleteEmptyRoom(services, rooms.kitchen)).toEqual(err({ type: 'roomNotEmpty' }));
});

test('deleteEmptyRoom refuses a room with a pending capture', async () => {
  const { services, residence, rooms } = await createResidenceFixture();
  const location = { residenceId: residence.id, roomId: rooms.kitchen.id, timePoint: 'moveIn' } as const;
  insertPendingCapture(services.database, {
    id: 'shot',
    rawFileUri: 'captures/shot.jpg',
    takenAt: '2023-03-28T10:42:00',
    utcOffsetMinutes: 540,
    destination: { type: 'photoOnly', location, roomPart: null },
  });

  expect(deleteEmptyRoom(services, rooms.kitchen)).toEqual(err({ type: 'roomNotEmpty' }));
});
