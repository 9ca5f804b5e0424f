import fc from 'fast-check';

import { getCaptureTime, parseExifCaptureTime } from './capture-time';

test.each([
  ['+09:00', 540],
  ['-05:00', -300],
  ['+05:45', 345],
  ['-00:00', 0],
  ['   :  ', null],
  [undefined, null],
])('parseExifCaptureTime reads the offset %j as %j minutes', (offset, utcOffsetMinutes) => {
  expect(
    parseExifCaptureTime({ DateTimeOriginal: '2021:04:11 15:47:53', OffsetTimeOriginal: offset }),
  ).toEqual({
    takenAt: '2021-04-11T15:47:53',
    utcOffsetMinutes,
  });
});

test.each([
  '0000:00:00 00:00:00',
  '2023:02:30 10:00:00',
  '2023:03:28 25:00:00',
  '    :  :     :  :  ',
  '',
  20230328,
  null,
])('parseExifCaptureTime returns null for DateTimeOriginal %j', (dateTimeOriginal) =>
  expect(parseExifCaptureTime({ DateTimeOriginal: dateTimeOriginal })).toBeNull(),
);

test('parseExifCaptureTime ignores the modification time', () => {
  expect(parseExifCaptureTime({ DateTime: '2026:01:01 10:00:00' })).toBeNull();
});

test('parseExifCaptureTime keeps every valid wall-clock time unchanged', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true }),
      (date) => {
        const takenAt = date.toISOString().slice(0, 19);
        const tag = takenAt.replaceAll('-', ':').replace('T', ' ');
        expect(parseExifCaptureTime({ DateTimeOriginal: tag })?.takenAt).toBe(takenAt);
      },
    ),
    { seed: 1 },
  );
});

test('getCaptureTime returns the local time and its offset', () => {
  expect(getCaptureTime(new Date('2023-03-27T23:30:00Z'))).toEqual({
    takenAt: '2023-03-28T08:30:00',
    utcOffsetMinutes: 540,
  });
});
