import fc from 'fast-check';

import { getRangeEndingAt, sortByCaptureTime, splitIntoRecords } from './photo-import';

const takenAt = fc.option(
  fc.constantFrom('2023-03-28T09:00:00', '2023-03-28T10:00:00', '2027-01-09T08:00:00'),
);
const photoList = fc
  .array(takenAt, { maxLength: 200, size: 'max' })
  .map((times) => times.map((time, sortOrder) => ({ takenAt: time, sortOrder })));

test('sortByCaptureTime puts the oldest first and unknown times last', () => {
  const photos = [null, '2027-01-09T08:00:00', '2023-03-28T09:00:00'].map((time, sortOrder) => ({
    takenAt: time,
    sortOrder,
  }));
  expect(sortByCaptureTime(photos).map(({ sortOrder }) => sortOrder)).toEqual([2, 1, 0]);
});

test('splitIntoRecords keeps every photo, in capture order', () => {
  fc.assert(
    fc.property(photoList, (photos) => {
      expect(splitIntoRecords(photos).flat()).toEqual(sortByCaptureTime(photos));
    }),
    { seed: 1 },
  );
});

test('splitIntoRecords gives each record at most 20 photos of one date', () => {
  fc.assert(
    fc.property(photoList, (photos) => {
      for (const recordPhotos of splitIntoRecords(photos)) {
        expect(recordPhotos.length).toBeLessThanOrEqual(20);
        expect(new Set(recordPhotos.map((photo) => photo.takenAt?.slice(0, 10))).size).toBe(1);
      }
    }),
    { seed: 2 },
  );
});

test('getRangeEndingAt starts at the first ID when nothing earlier is selected', () => {
  expect(getRangeEndingAt(['a', 'b', 'c', 'd'], new Set(['d']), 'c')).toEqual(['a', 'b', 'c']);
});

test('getRangeEndingAt starts after the nearest selected ID', () => {
  expect(getRangeEndingAt(['a', 'b', 'c', 'd'], new Set(['b']), 'd')).toEqual(['c', 'd']);
});
