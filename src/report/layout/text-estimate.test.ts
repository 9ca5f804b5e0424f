import fc from 'fast-check';

import { TEXT_STYLES } from './page-metrics';
import { splitIntoLines } from './text-estimate';

const splitMemo = (text: string): string[] => splitIntoLines(text, TEXT_STYLES.memo);

test('the lines of any text join to that text', () => {
  const textArbitrary = fc
    .array(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }))
    .map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(textArbitrary, (text) => splitMemo(text).join('') === text),
    { seed: 5 },
  );
});

test('a line break ends a line', () => {
  expect(splitMemo('first\n\nthird')).toEqual(['first\n', '\n', 'third']);
});

test('English text is split between words', () => {
  expect(splitMemo('scratch '.repeat(100)).every((line) => /^(scratch )+$/.test(line))).toBe(true);
});

test('an emoji sequence is never split', () => {
  expect(splitMemo('👨‍👩‍👧'.repeat(100)).every((line) => line.replaceAll('👨‍👩‍👧', '') === '')).toBe(true);
});

test('no line starts with a Japanese full stop', () => {
  expect(splitMemo('床。'.repeat(200)).some((line) => line.startsWith('。'))).toBe(false);
});
