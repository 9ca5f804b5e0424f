import fc from 'fast-check';

import { calculateCoveragePercent } from './coverage';

test('calculateCoveragePercent rounds 1 of 8 rooms down to 12', () => {
  expect(calculateCoveragePercent(1, 8)).toBe(12);
});

test('calculateCoveragePercent is 0 with no rooms', () => {
  expect(calculateCoveragePercent(0, 0)).toBe(0);
});

test('calculateCoveragePercent is 100 only when every room is recorded', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), fc.nat(2), (recordedCount, unrecordedCount) => {
      expect(calculateCoveragePercent(recordedCount, recordedCount + unrecordedCount) === 100).toBe(
        unrecordedCount === 0,
      );
    }),
    { seed: 1 },
  );
});
