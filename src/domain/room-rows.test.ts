import fc from 'fast-check';

import { createLink } from '../../test/helpers/unstored-records';
import type { RecordLink } from './record-link';
import { buildRoomRows, type RoomRow } from './room-rows';
import { listSpotRecords, type SpotRecord } from './spot';
import { TIME_POINTS } from './time-point';

const stain: SpotRecord = { id: 'stain', timePoint: 'moveIn' };
const scratch: SpotRecord = { id: 'scratch', timePoint: 'moveIn' };
const retake: SpotRecord = { id: 'retake', timePoint: 'preMoveOut' };
const secondRetake: SpotRecord = { id: 'secondRetake', timePoint: 'preMoveOut' };
const charge: SpotRecord = { id: 'charge', timePoint: 'postBilling' };

/** Records in any order, with any links that the database allows. */
const roomArbitrary = fc
  .array(
    fc.record({ timePoint: fc.constantFrom(...TIME_POINTS), targets: fc.array(fc.nat(), { maxLength: 3 }) }),
    { maxLength: 30, size: 'max' },
  )
  .map((specifications) => {
    const records = specifications.map(({ timePoint }, index) => ({ id: `record${index}`, timePoint }));
    const links = specifications.flatMap(({ timePoint, targets }, index): RecordLink[] => {
      const earlierRecords = records.filter(
        (record) => TIME_POINTS.indexOf(record.timePoint) < TIME_POINTS.indexOf(timePoint),
      );
      const allowedTargets = timePoint === 'preMoveOut' ? targets.slice(0, 1) : targets;
      const linkedRecords = new Set(
        allowedTargets.flatMap((target) => earlierRecords[target % earlierRecords.length] ?? []),
      );
      return [...linkedRecords].map((earlierRecord) => createLink({ id: `record${index}` }, earlierRecord));
    });
    return { records, links };
  });

function listRowIds(row: RoomRow<SpotRecord>): string[] {
  const records = row.type === 'spot' ? listSpotRecords(row.spot) : Object.values(row.records);
  return records.flatMap((record) => record?.id ?? []);
}

function summarizeRows(records: SpotRecord[], links: RecordLink[]): string[][] {
  return buildRoomRows(records, links).map((row) => [row.type, ...listRowIds(row)]);
}

test('every record appears exactly once, apart from the repetitions of a shared charge', () => {
  fc.assert(
    fc.property(roomArbitrary, ({ records, links }) => {
      const shownIds = buildRoomRows(records, links).flatMap((row) =>
        listRowIds(row).filter(
          (id) => row.type === 'unlinked' || row.sharedChargesById[id]?.isFirstOccurrence !== false,
        ),
      );
      expect(shownIds.sort()).toEqual(records.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});

test('the two ends of every link share a spot row', () => {
  fc.assert(
    fc.property(roomArbitrary, ({ records, links }) => {
      const spotRowIds = buildRoomRows(records, links)
        .filter((row) => row.type === 'spot')
        .map(listRowIds);
      for (const { recordId, earlierRecordId } of links) {
        expect(spotRowIds).toContainEqual(expect.arrayContaining([recordId, earlierRecordId]));
      }
    }),
    { seed: 2 },
  );
});

test('a record joins a spot row only through a link to a record of that row', () => {
  fc.assert(
    fc.property(roomArbitrary, ({ records, links }) => {
      for (const row of buildRoomRows(records, links).filter(({ type }) => type === 'spot')) {
        const rowIds = listRowIds(row);
        const linkedIds = links
          .filter((link) => rowIds.includes(link.earlierRecordId))
          .map((link) => link.recordId);
        expect(linkedIds).toEqual(expect.arrayContaining(rowIds.slice(1)));
      }
    }),
    { seed: 3 },
  );
});

test('row keys are unique', () => {
  fc.assert(
    fc.property(roomArbitrary, ({ records, links }) => {
      const keys = buildRoomRows(records, links).map(({ key }) => key);
      expect(new Set(keys).size).toBe(keys.length);
    }),
    { seed: 4 },
  );
});

test('records with no link are side by side in an unlinked row', () => {
  expect(summarizeRows([stain, retake, charge], [])).toEqual([['unlinked', 'stain', 'retake', 'charge']]);
});

test('a record with no link keeps a spot row when no other time point has an unlinked record left', () => {
  expect(summarizeRows([stain, scratch, retake], [])).toEqual([
    ['spot', 'stain'],
    ['unlinked', 'scratch', 'retake'],
  ]);
});

test('several retakes of one record share its row', () => {
  const links = [createLink(retake, stain), createLink(secondRetake, stain)];
  expect(summarizeRows([stain, retake, secondRetake], links)).toEqual([
    ['spot', 'stain', 'retake', 'secondRetake'],
  ]);
});

test('a charge that is linked to two records of one spot appears once', () => {
  const links = [createLink(retake, stain), createLink(charge, stain), createLink(charge, retake)];
  expect(summarizeRows([stain, retake, charge], links)).toEqual([['spot', 'stain', 'retake', 'charge']]);
});

test('a charge that is linked to two spots has its first occurrence on the upper row', () => {
  const rows = buildRoomRows(
    [stain, scratch, charge],
    [createLink(charge, scratch), createLink(charge, stain)],
  );
  expect(rows).toMatchObject([
    { sharedChargesById: { charge: { spotCount: 2, isFirstOccurrence: true } } },
    { sharedChargesById: { charge: { spotCount: 2, isFirstOccurrence: false } } },
  ]);
});
