import { deleteRoom } from '@/database/rooms';

import { addRecord, addResidence } from '../../../test/helpers/builders';
import {
  countStatements,
  createResidenceFixture,
  type ResidenceFixture,
} from '../../../test/helpers/residence-fixture';
import { loadBoard, type Board, type BoardCard } from './load-board';

function loadExistingBoard({ services, residence }: ResidenceFixture): Board {
  const board = loadBoard(services, residence.id);
  if (board === null) throw new Error(`loadBoard returned null for residence ${residence.id}`);
  return board;
}

function loadKitchenCard(fixture: ResidenceFixture): BoardCard | undefined {
  return loadExistingBoard(fixture).cards.find(({ room }) => room?.kind === 'kitchen');
}

test('loadBoard returns null for a deleted residence', async () => {
  const { services } = await createResidenceFixture();

  expect(loadBoard(services, 'deleted')).toBeNull();
});

test('coverage counts only the rooms recorded at the selected time point', async () => {
  const fixture = await createResidenceFixture();
  const { services, residence, rooms } = fixture;
  addRecord(services, rooms.kitchen);
  addRecord(services, rooms.kitchen);
  addRecord(services, rooms.bath, { timePoint: 'preMoveOut' });
  addRecord(services, residence);
  addRecord(services, addResidence(services).rooms.toilet);

  expect(loadExistingBoard(fixture).coveragePercent).toBe(12);
});

test('coverage is 0 with no rooms', async () => {
  const fixture = await createResidenceFixture();
  Object.values(fixture.rooms).forEach((room) => deleteRoom(fixture.services.database, room.id));

  expect(loadExistingBoard(fixture)).toMatchObject({ coveragePercent: 0, cards: [] });
});

test('a card counts the selected time point and lists every recorded one', async () => {
  const fixture = await createResidenceFixture();
  addRecord(fixture.services, fixture.rooms.kitchen);
  addRecord(fixture.services, fixture.rooms.kitchen, { timePoint: 'postBilling' });

  expect(loadKitchenCard(fixture)).toMatchObject({
    recordCount: 1,
    recordedTimePoints: ['moveIn', 'postBilling'],
  });
});

test('the cover is the first photo of the whole-room record, even after an older close-up', async () => {
  const fixture = await createResidenceFixture();
  addRecord(fixture.services, fixture.rooms.kitchen, { roomPart: 'sink' });
  const overview = addRecord(fixture.services, fixture.rooms.kitchen, {
    roomPart: 'wholeRoom',
    photos: [{}, {}],
  });

  expect(loadKitchenCard(fixture)?.coverPhoto?.id).toBe(overview.photos[0]?.id);
});

test('without a whole-room photo, the cover is the oldest photo of the selected time point', async () => {
  const fixture = await createResidenceFixture();
  const { services, rooms } = fixture;
  addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut', roomPart: 'wholeRoom' });
  addRecord(services, rooms.kitchen, { roomPart: 'wholeRoom', memo: 'No photo', photos: [] });
  const closeUp = addRecord(services, rooms.kitchen, { roomPart: 'sink' });
  addRecord(services, rooms.kitchen, { roomPart: 'stove' });

  expect(loadKitchenCard(fixture)?.coverPhoto?.id).toBe(closeUp.photos[0]?.id);
});

test('Whole home gains a card with its first record', async () => {
  const fixture = await createResidenceFixture();
  expect(loadExistingBoard(fixture).cards).toHaveLength(8);

  addRecord(fixture.services, fixture.residence);

  expect(loadExistingBoard(fixture).cards[8]).toMatchObject({ room: null, recordCount: 1 });
});

test('Whole home has a card at After billing even with no records', async () => {
  const fixture = await createResidenceFixture({ selectedTimePoint: 'postBilling' });

  expect(loadExistingBoard(fixture).cards[8]).toMatchObject({ room: null, recordCount: 0 });
});

test('the statement count does not depend on the record count', async () => {
  const fixture = await createResidenceFixture({ selectedTimePoint: 'preMoveOut' });
  const emptyCount = countStatements(fixture, () => loadExistingBoard(fixture));
  for (const room of Object.values(fixture.rooms)) {
    addRecord(fixture.services, room);
    addRecord(fixture.services, room, { timePoint: 'preMoveOut' });
  }

  expect(countStatements(fixture, () => loadExistingBoard(fixture))).toBe(emptyCount);
});
