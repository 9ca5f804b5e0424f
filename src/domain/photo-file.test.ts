import fc from 'fast-check';

import { limitImageSize } from './photo-file';

const side = fc.integer({ min: 1, max: 20_000 });

test('limitImageSize never enlarges', () => {
  expect(limitImageSize({ width: 250, height: 188 }, 2400)).toEqual({ width: 250, height: 188 });
});

test('limitImageSize keeps the aspect ratio to within one pixel', () => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const limited = limitImageSize({ width, height }, 2400);
      const scale = Math.max(limited.width, limited.height) / Math.max(width, height);
      expect(Math.max(limited.width, limited.height)).toBe(Math.min(2400, Math.max(width, height)));
      expect(Math.abs(limited.width - width * scale)).toBeLessThan(1);
      expect(Math.abs(limited.height - height * scale)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});
