import { listLinksOfResidence } from '@/database/record-links';
import { getRecord } from '@/database/records';

import { addLink, addRecord } from '../../../test/helpers/builders';
import { createResidenceFixture } from '../../../test/helpers/residence-fixture';
import { countLinksRemovedByMove, moveConditionRecords } from './move-condition-records';

test('moving to a room keeps the time point of each record', async () => {
  const { services, residence, rooms } = await createResidenceFixture();
  const record = addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' });

  moveConditionRecords(services, [record.id], { room: { residenceId: residence.id, roomId: null } });

  expect(getRecord(services.database, record.id)).toMatchObject({ roomId: null, timePoint: 'preMoveOut' });
});

test.each([
  { movedNames: ['before'], change: 'room', expectedCount: 1 },
  { movedNames: ['after'], change: 'room', expectedCount: 2 },
  { movedNames: ['before', 'after', 'charge'], change: 'room', expectedCount: 0 },
  { movedNames: ['charge'], change: 'timePoint', expectedCount: 1 },
] as const)(
  'changing the $change of $movedNames removes $expectedCount links, as predicted',
  async ({ movedNames, change, expectedCount }) => {
    const { services, residence, rooms } = await createResidenceFixture();
    const records = {
      before: addRecord(services, rooms.kitchen),
      after: addRecord(services, rooms.kitchen, { timePoint: 'preMoveOut' }),
      charge: addRecord(services, rooms.kitchen, { timePoint: 'postBilling' }),
    };
    addLink(services, records.after, records.before);
    addLink(services, records.charge, records.after);
    const recordIds = movedNames.map((name) => records[name].id);
    const destination =
      change === 'room'
        ? { room: { residenceId: residence.id, roomId: rooms.bath.id } }
        : { timePoint: 'preMoveOut' as const };

    expect(countLinksRemovedByMove(services.database, recordIds, destination)).toBe(expectedCount);
    moveConditionRecords(services, recordIds, destination);
    expect(listLinksOfResidence(services.database, residence.id)).toHaveLength(2 - expectedCount);
  },
);
