import { getRecordDate } from './condition-record';

const record = {
  timePoint: 'moveIn',
  billedOn: '2027-04-10',
  createdAt: '2027-01-10T16:00:00.000Z',
  photos: [{ takenAt: '2023-03-29T09:00:00' }, { takenAt: null }, { takenAt: '2023-03-28T23:59:00' }],
};

test('getRecordDate uses the earliest capture time', () => {
  expect(getRecordDate(record)).toEqual({ date: '2023-03-28', source: 'takenAt' });
});

test('getRecordDate falls back to the local date of createdAt', () => {
  expect(getRecordDate({ ...record, photos: [{ takenAt: null }] })).toEqual({
    date: '2027-01-11',
    source: 'createdAt',
  });
});

test('getRecordDate uses billedOn at After billing', () => {
  expect(getRecordDate({ ...record, timePoint: 'postBilling' })).toEqual({
    date: '2027-04-10',
    source: 'billedOn',
  });
});

test('getRecordDate ignores capture times at After billing', () => {
  expect(getRecordDate({ ...record, timePoint: 'postBilling', billedOn: null }).source).toBe('createdAt');
});
