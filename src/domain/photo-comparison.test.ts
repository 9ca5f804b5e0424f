import { createLink, createUnstoredRecord } from '../../test/helpers/unstored-records';
import type { RecordWithPhotos } from './condition-record';
import {
  findDefaultPair,
  findSpotPair,
  listPairCharges,
  listRetakePairs,
  replacePairSide,
  type PhotoPair,
  type RecordPhoto,
} from './photo-comparison';
import { groupRecordsIntoSpots } from './spot';

const before = createUnstoredRecord('before', { photos: [{}, {}] });
const retake = createUnstoredRecord('retake', {
  timePoint: 'preMoveOut',
  photos: [{ referencePhotoId: 'before-2' }, { referencePhotoId: 'before-1' }],
});
const otherBefore = createUnstoredRecord('otherBefore');
const after = createUnstoredRecord('after', { timePoint: 'preMoveOut' });
const charge = createUnstoredRecord('charge', { timePoint: 'postBilling' });

function getRecordPhoto(record: RecordWithPhotos, photoIndex = 0): RecordPhoto {
  const photo = record.photos[photoIndex];
  if (photo === undefined) throw new Error(`Record ${record.id} has no photo at photoIndex ${photoIndex}`);
  return { record, photo };
}

function createPair(first: RecordWithPhotos, second: RecordWithPhotos): PhotoPair {
  return { first: getRecordPhoto(first), second: getRecordPhoto(second) };
}

function getPhotoIds(pair: PhotoPair | null): string[] | null {
  return pair && [pair.first.photo.id, pair.second.photo.id];
}

test('listRetakePairs pairs by referencePhotoId, in the order of the reference photos', () => {
  expect(listRetakePairs([before, retake]).map(getPhotoIds)).toEqual([
    ['before-1', 'retake-2'],
    ['before-2', 'retake-1'],
  ]);
});

describe('findSpotPair', () => {
  test('uses the first photos of linked records that have no retake', () => {
    const spots = groupRecordsIntoSpots([before, after], [createLink(after, before)]);
    expect(spots.map(findSpotPair).map(getPhotoIds)).toEqual([['before-1', 'after-1']]);
  });

  test('finds no pair in a single record', () => {
    expect(groupRecordsIntoSpots([before], []).map(findSpotPair)).toEqual([null]);
  });
});

describe('findDefaultPair', () => {
  test('puts the reference photo before its retake', () => {
    const spots = groupRecordsIntoSpots([before, retake], [createLink(retake, before)]);
    expect(getPhotoIds(findDefaultPair(getRecordPhoto(retake), spots))).toEqual(['before-2', 'retake-1']);
  });

  test('prefers a linked record to another one', () => {
    const spots = groupRecordsIntoSpots([otherBefore, before, after], [createLink(after, before)]);
    expect(getPhotoIds(findDefaultPair(getRecordPhoto(after), spots))).toEqual(['before-1', 'after-1']);
  });

  test('prefers another time point to the same one', () => {
    const spots = groupRecordsIntoSpots([before, otherBefore, after], []);
    expect(getPhotoIds(findDefaultPair(getRecordPhoto(before), spots))).toEqual(['before-1', 'after-1']);
  });

  test('returns null for the only photo of a room', () => {
    expect(findDefaultPair(getRecordPhoto(after), groupRecordsIntoSpots([after], []))).toBeNull();
  });
});

describe('listPairCharges', () => {
  const spots = groupRecordsIntoSpots(
    [before, otherBefore, charge],
    [createLink(charge, before), createLink(charge, otherBefore)],
  );

  test('lists a charge on both spots once', () => {
    expect(listPairCharges(createPair(before, otherBefore), spots)).toEqual([charge]);
  });

  test('omits a charge whose own photo is compared', () => {
    expect(listPairCharges(createPair(before, charge), spots)).toEqual([]);
  });
});

test('replacePairSide swaps the sides when the replacement is on the other side', () => {
  expect(replacePairSide(createPair(before, after), 'first', getRecordPhoto(after))).toEqual(
    createPair(after, before),
  );
});
