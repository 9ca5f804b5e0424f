import fc from 'fast-check';

import type { RecordWithPhotos } from '@/domain/condition-record';

import {
  createReportSource,
  reportSelectionArbitrary,
  reportSourceArbitrary,
  WHOLE_SELECTION,
} from '../../test/helpers/report';
import { createUnstoredRecord } from '../../test/helpers/unstored-records';
import { buildComparisons, type Comparison } from './comparisons';
import { buildReportModel } from './report-model';

function compareRecords(records: RecordWithPhotos[], links: [string, string][]): Comparison[] {
  return buildComparisons(buildReportModel(createReportSource(records, links), WHOLE_SELECTION).records);
}

function listPhotoIdPairs(comparisons: Comparison[]): (string | null)[][] {
  return comparisons.flatMap(({ photoPairs }) =>
    photoPairs.map(({ earlier, later }) => [earlier?.photo.id ?? null, later?.photo.id ?? null]),
  );
}

const original = createUnstoredRecord('original', { photos: [{}, {}] });
const retake = createUnstoredRecord('retake', { timePoint: 'preMoveOut' });
const charge = createUnstoredRecord('charge', {
  timePoint: 'postBilling',
  claimAmountYen: 12_000,
  photos: [],
});

test('records without links are not compared', () => {
  expect(compareRecords([original, retake, charge], [])).toEqual([]);
});

test('a retake is paired with its reference photo', () => {
  const pairedRetake = createUnstoredRecord('retake', {
    timePoint: 'preMoveOut',
    photos: [{ referencePhotoId: 'original-2' }],
  });
  const comparisons = compareRecords([original, pairedRetake], [['retake', 'original']]);
  expect(listPhotoIdPairs(comparisons)[0]).toEqual(['original-2', 'retake-1']);
});

test('linked photos without a counterpart follow the pairs, one to a row', () => {
  const pairedRetake = createUnstoredRecord('retake', {
    timePoint: 'preMoveOut',
    photos: [{ referencePhotoId: 'original-1' }],
  });
  const closeUp = createUnstoredRecord('closeUp', { timePoint: 'preMoveOut' });
  const comparisons = compareRecords(
    [original, pairedRetake, closeUp],
    [
      ['retake', 'original'],
      ['closeUp', 'original'],
    ],
  );
  expect(listPhotoIdPairs(comparisons)).toEqual([
    ['original-1', 'retake-1'],
    ['original-2', null],
    [null, 'closeUp-1'],
  ]);
});

test('linked records without reference photos are paired in photo order', () => {
  const comparisons = compareRecords([original, retake], [['retake', 'original']]);
  expect(listPhotoIdPairs(comparisons)).toEqual([
    ['original-1', 'retake-1'],
    ['original-2', null],
  ]);
});

test('a charge that links only to a move-in record is compared with its own photos', () => {
  const photographedCharge = createUnstoredRecord('charge', { timePoint: 'postBilling' });
  const comparisons = compareRecords([original, photographedCharge], [['charge', 'original']]);
  expect(listPhotoIdPairs(comparisons)).toEqual([
    ['original-1', 'charge-1'],
    ['original-2', null],
  ]);
});

test('a charged Before-move-out record without a move-in record stays on the later side', () => {
  expect(listPhotoIdPairs(compareRecords([retake, charge], [['charge', 'retake']]))).toEqual([
    [null, 'retake-1'],
  ]);
});

test('a charge on the retake and on its move-in record is listed once', () => {
  const comparisons = compareRecords(
    [original, retake, charge],
    [
      ['retake', 'original'],
      ['charge', 'retake'],
      ['charge', 'original'],
    ],
  );
  expect(comparisons.flatMap(({ charges }) => charges.map(({ record }) => record.id))).toEqual(['charge']);
});

test('spots with a charge come first', () => {
  const records = [original, retake, createUnstoredRecord('charged'), charge];
  const comparisons = compareRecords(records, [
    ['retake', 'original'],
    ['charge', 'charged'],
  ]);
  expect(comparisons.map(({ firstRecord }) => firstRecord.id)).toEqual(['charged', 'original']);
});

describe('for any records and selection', () => {
  const recordsArbitrary = fc
    .tuple(reportSourceArbitrary, reportSelectionArbitrary)
    .map(([source, selection]) => buildReportModel(source, selection).records);
  const parameters = { seed: 11, numRuns: 60 };

  test('every linked charge has exactly one first mention', () => {
    const property = fc.property(recordsArbitrary, (records) => {
      const mentions = buildComparisons(records).flatMap(({ charges }) =>
        charges.filter(({ isFirstMention }) => isFirstMention),
      );
      const linkedCharges = records.filter(
        (record) => record.timePoint === 'postBilling' && record.earlierRecords.length > 0,
      );
      expect(mentions.map(({ record }) => record.id).sort()).toEqual(
        linkedCharges.map(({ id }) => id).sort(),
      );
    });
    fc.assert(property, parameters);
  });

  test('no photo is compared twice', () => {
    const property = fc.property(recordsArbitrary, (records) => {
      const photoIds = listPhotoIdPairs(buildComparisons(records))
        .flat()
        .filter((id) => id !== null);
      expect(new Set(photoIds).size).toBe(photoIds.length);
    });
    fc.assert(property, parameters);
  });
});
