import fc from 'fast-check';
import { err, ok } from 'neverthrow';

import { normalizeSearchText, parseOptionalText, parseRequiredText } from './text';

test('parseRequiredText treats full-width spaces as empty', () => {
  expect(parseRequiredText(' \u3000\n', 40)).toEqual(err({ type: 'empty' }));
});

test('parseRequiredText keeps the text as typed, trimmed', () => {
  expect(parseRequiredText('\u3000ｻｸﾗ ２０３ ', 40)).toEqual(ok('ｻｸﾗ ２０３'));
});

test('parseOptionalText counts code points, not UTF-16 units', () => {
  expect(parseOptionalText('𠮷🏠', 2)).toEqual(ok('𠮷🏠'));
});

test('parseOptionalText returns the whole text or an error, never a shortened text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(12), (text, maxLength) => {
      const length = [...text.trim()].length;
      const expected = length > maxLength ? err({ type: 'tooLong', maxLength, length }) : ok(text.trim());
      expect(parseOptionalText(text, maxLength)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('normalizeSearchText ignores width and case', () => {
  expect(normalizeSearchText('ｷｽﾞ ＬＥＤ')).toBe(normalizeSearchText('キズ led'));
});
