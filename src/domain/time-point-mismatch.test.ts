import fc from 'fast-check';

import { TIME_POINTS } from './time-point';
import { findTimePointMismatch } from './time-point-mismatch';

const tenancy = { moveInDate: '2023-03-28', moveOutDate: '2027-03-31' };

test.each([
  ['2023-03-28', 'moveIn', undefined],
  ['2023-02-20', 'moveIn', undefined],
  ['2027-01-11', 'moveIn', 'longAfterMoveIn'],
  ['2021-05-01', 'moveIn', 'longBeforeMoveIn'],
  ['2023-03-29', 'preMoveOut', 'nearMoveIn'],
  ['2027-03-30', 'preMoveOut', undefined],
  ['2028-01-01', 'preMoveOut', 'longAfterMoveOut'],
  ['2028-01-01', 'postBilling', undefined],
])('a photo of %s at %s gives the mismatch %s', (date, timePoint, expectedType) => {
  expect(findTimePointMismatch(`${date}T10:00:00`, timePoint, tenancy)?.type).toBe(expectedType);
});

test('a move-out photo of a one-month tenancy fits', () => {
  expect(
    findTimePointMismatch('2023-04-27T10:00:00', 'preMoveOut', { ...tenancy, moveOutDate: '2023-04-28' }),
  ).toBeNull();
});

test('no photo mismatches a residence without dates', () => {
  const date = fc.date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(date, fc.constantFrom(...TIME_POINTS), (instant, timePoint) => {
      const takenAt = instant.toISOString().slice(0, 19);
      expect(findTimePointMismatch(takenAt, timePoint, { moveInDate: null, moveOutDate: null })).toBeNull();
    }),
    { seed: 1 },
  );
});
