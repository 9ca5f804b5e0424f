import fc from 'fast-check';

import { createFileName } from './file-name';

test('createFileName keeps Japanese text and emoji', () => {
  expect(createFileName(['さくらハイツ 203🏠', '2027-01-11'], 'pdf')).toBe(
    'さくらハイツ 203🏠_2027-01-11.pdf',
  );
});

test('createFileName removes path separators and markup', () => {
  expect(createFileName(['../<script>"A/B"', '2027-01-11'], 'pdf')).toBe('script A B_2027-01-11.pdf');
});

test('createFileName returns a valid name of at most 255 bytes for any text', () => {
  const segment = fc.oneof(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), fc.string());
  fc.assert(
    fc.property(fc.array(segment, { maxLength: 4 }), (segments) => {
      const fileName = createFileName(segments, 'pdf');
      expect(fileName).toMatch(/^[^. ].*\.pdf$/su);
      expect(fileName).not.toMatch(/[\\/:*?"<>|#%\p{Cc}]/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
