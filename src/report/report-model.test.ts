import fc from 'fast-check';

import {
  createReportSource,
  reportSelectionArbitrary,
  reportSourceArbitrary,
  WHOLE_SELECTION,
} from '../../test/helpers/report';
import { createUnstoredRecord } from '../../test/helpers/unstored-records';
import { buildReportModel, type ReportModel, type ReportSource } from './report-model';
import type { ReportSelection } from './report-selection';

function expectForEveryModel(
  assertModel: (model: ReportModel, source: ReportSource, selection: ReportSelection) => void,
): void {
  const property = fc.property(reportSourceArbitrary, reportSelectionArbitrary, (source, selection) =>
    assertModel(buildReportModel(source, selection), source, selection),
  );
  fc.assert(property, { seed: 7, numRuns: 40 });
}

const LINKED_RECORDS = createReportSource(
  [
    createUnstoredRecord('charge', { timePoint: 'postBilling', claimAmountYen: 12_000 }),
    createUnstoredRecord('retake', { timePoint: 'preMoveOut' }),
    createUnstoredRecord('original'),
  ],
  [
    ['charge', 'retake'],
    ['retake', 'original'],
  ],
);

test('the model holds each selected record once, and no other', () => {
  expectForEveryModel((model, { records }, { timePoints, roomIds }) => {
    const selectedRecords = records.filter(
      ({ timePoint, roomId }) => timePoints.includes(timePoint) && roomIds.includes(roomId),
    );
    expect(model.records.map(({ id }) => id).sort()).toEqual(selectedRecords.map(({ id }) => id).sort());
  });
});

test('records are numbered from 1 in the order of the sections', () => {
  expectForEveryModel(({ sections }) => {
    const numbers = sections.flatMap(({ records }) => records.map(({ number }) => number));
    expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  });
});

test('no record refers to a record outside the selection', () => {
  expectForEveryModel(({ records }) => {
    const linkedRecords = records.flatMap((record) => [...record.earlierRecords, ...record.laterRecords]);
    expect(linkedRecords.every((record) => records.includes(record))).toBe(true);
  });
});

test('the bill lines add up to the After-billing total, however they are linked', () => {
  expectForEveryModel(({ billLines, sections }) => {
    const totalYen = sections.find(({ timePoint }) => timePoint === 'postBilling')?.claimTotalYen ?? 0;
    expect(billLines.reduce((sum, line) => sum + (line.claimAmountYen ?? 0), 0)).toBe(totalYen);
  });
});

test('a time point without amounts has a null total', () => {
  const { sections } = buildReportModel(LINKED_RECORDS, WHOLE_SELECTION);
  expect(sections.map(({ claimTotalYen }) => claimTotalYen)).toEqual([null, null, 12_000]);
});

test('a charge reaches the move-in record through an unselected Before-move-out record', () => {
  const { billLines } = buildReportModel(LINKED_RECORDS, {
    ...WHOLE_SELECTION,
    timePoints: ['moveIn', 'postBilling'],
  });
  expect(billLines[0]?.earlierRecords.map(({ id }) => id)).toEqual(['original']);
});

test('bill lines keep their order of entry across rooms', () => {
  const source = createReportSource([
    createUnstoredRecord('first', { timePoint: 'postBilling', roomId: null, claimItemName: 'Cleaning' }),
    createUnstoredRecord('second', { timePoint: 'postBilling', claimAmountYen: 0 }),
  ]);
  expect(buildReportModel(source, WHOLE_SELECTION).billLines.map(({ id }) => id)).toEqual([
    'first',
    'second',
  ]);
});

test('Whole home without records is not an omitted room', () => {
  const { omittedRooms } = buildReportModel(LINKED_RECORDS, {
    ...WHOLE_SELECTION,
    roomIds: ['living', 'bath'],
  });
  expect(omittedRooms.map((room) => room?.id)).toEqual(['kitchen']);
});
