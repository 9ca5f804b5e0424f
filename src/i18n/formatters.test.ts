import { formatDate, formatDateTime, formatFileSize, formatYen } from './formatters';

test.each([
  [146_300, '¥146,300'],
  [0, '¥0'],
  [null, '–'],
])('formatYen shows %j as %s', (amountYen, expected) => {
  expect(formatYen(amountYen)).toBe(expected);
});

test.each([
  ['ja', 'short', '2023/3/28'],
  ['ja', 'long', '2023年3月28日'],
  ['en', 'short', '28 Mar 2023'],
  ['en', 'long', '28 March 2023'],
])('formatDate in %s and the %s style gives %s', (language, style, expected) => {
  expect(formatDate('2023-03-28', language, style)).toBe(expected);
});

test('formatDateTime shows the stored wall-clock time in any time zone', () => {
  expect(formatDateTime('2023-03-28T00:05:00', 'ja')).toBe('2023/3/28 00:05');
});

test.each([
  [2_000, '0.1 MB'],
  [18_440_000, '18.4 MB'],
  [236_400_000, '236 MB'],
  [4_000_000_000, '4 GB'],
])('formatFileSize shows %d bytes as %s', (sizeBytes, expected) =>
  expect(formatFileSize(sizeBytes)).toBe(expected),
);
