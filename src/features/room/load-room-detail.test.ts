import { addRecord, addResidence } from '../../../test/helpers/builders';
import { countStatements, createResidenceFixture } from '../../../test/helpers/residence-fixture';
import { loadRoomDetail } from './load-room-detail';

test('the statement count does not depend on the record count', async () => {
  const fixture = await createResidenceFixture();
  const { services, rooms } = fixture;
  addRecord(services, rooms.bath);
  for (let index = 0; index < 10; index += 1) addRecord(services, rooms.kitchen);

  expect(countStatements(fixture, () => loadRoomDetail(services, rooms.kitchen.id))).toBe(
    countStatements(fixture, () => loadRoomDetail(services, rooms.bath.id)),
  );
});

test('Whole home holds only the records with no room', async () => {
  const { services, residence, rooms } = await createResidenceFixture();
  addRecord(services, rooms.kitchen);
  addRecord(services, residence, { timePoint: 'postBilling' });

  expect(loadRoomDetail(services, null)?.recordCounts).toEqual({ moveIn: 0, preMoveOut: 0, postBilling: 1 });
});

test('a room of an inactive residence is not found', async () => {
  const { services, rooms } = await createResidenceFixture();
  addResidence(services, { name: 'Next Flat' });

  expect(loadRoomDetail(services, rooms.kitchen.id)).toBeNull();
});
