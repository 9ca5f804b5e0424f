import type { RecordWithPhotos } from './condition-record';
import { groupBy } from './group-by';
import type { Photo } from './photo';
import { listSpotRecords, type Spot } from './spot';
import { TIME_POINTS } from './time-point';

export type RecordPhoto = { record: RecordWithPhotos; photo: Photo };

export const PAIR_SIDES = ['first', 'second'] as const;
export type PairSide = (typeof PAIR_SIDES)[number];
export type PhotoPair = Record<PairSide, RecordPhoto>;

export function listRecordPhotos(records: readonly RecordWithPhotos[]): RecordPhoto[] {
  return records.flatMap((record) => record.photos.map((photo) => ({ record, photo })));
}

/** Returns each retake among the photos of `records`, as `second`, with its reference photo as `first`. */
export function listRetakePairs(records: readonly RecordWithPhotos[]): PhotoPair[] {
  const recordPhotos = listRecordPhotos(records);
  const retakesByReferenceId = groupBy(recordPhotos, ({ photo }) => photo.referencePhotoId);
  return recordPhotos.flatMap((first) =>
    (retakesByReferenceId.get(first.photo.id) ?? []).map((second) => ({ first, second })),
  );
}

/** Returns the first retake pair, else the first photos of two of the records, else null. */
export function findSpotPair(spot: Spot<RecordWithPhotos>): PhotoPair | null {
  const records = listSpotRecords(spot);
  const [first, second] = records.flatMap((record) => listRecordPhotos([record]).slice(0, 1));
  return listRetakePairs(records)[0] ?? (first && second ? { first, second } : null);
}

/**
 * Pairs `chosen` with the most related other photo of the room: its retake or reference, else one of a linked record,
 * else one of another time point, else any. The earlier time point comes first. Null when the room has no other photo.
 */
export function findDefaultPair(
  chosen: RecordPhoto,
  spots: readonly Spot<RecordWithPhotos>[],
): PhotoPair | null {
  const roomPhotos = listRecordPhotos(spots.flatMap(listSpotRecords)).filter(
    ({ photo }) => photo.id !== chosen.photo.id,
  );
  const linkedRecords = listRelatedRecords([chosen.record], spots).filter(
    ({ id }) => id !== chosen.record.id,
  );
  const other =
    roomPhotos.find(
      ({ photo }) => photo.referencePhotoId === chosen.photo.id || photo.id === chosen.photo.referencePhotoId,
    ) ??
    listRecordPhotos(linkedRecords)[0] ??
    roomPhotos.find(({ record }) => record.timePoint !== chosen.record.timePoint) ??
    roomPhotos[0];
  if (other === undefined) return null;
  const isOtherEarlier =
    TIME_POINTS.indexOf(other.record.timePoint) < TIME_POINTS.indexOf(chosen.record.timePoint);
  return isOtherEarlier ? { first: other, second: chosen } : { first: chosen, second: other };
}

/** Returns the records of every spot that holds one of `records`, each once. */
function listRelatedRecords(
  records: readonly RecordWithPhotos[],
  spots: readonly Spot<RecordWithPhotos>[],
): RecordWithPhotos[] {
  const recordIds = new Set(records.map(({ id }) => id));
  const relatedRecords = spots
    .map(listSpotRecords)
    .filter((spotRecords) => spotRecords.some(({ id }) => recordIds.has(id)))
    .flat();
  return [...new Set(relatedRecords)];
}

/** Returns the charges on the spots of the pair, each once, without the records of the pair itself. */
export function listPairCharges(
  { first, second }: PhotoPair,
  spots: readonly Spot<RecordWithPhotos>[],
): RecordWithPhotos[] {
  const pairRecords = [first.record, second.record];
  // The other charges on the spots of a charge say nothing about that charge's photo.
  const earlierRecords = pairRecords.filter(({ timePoint }) => timePoint !== 'postBilling');
  return listRelatedRecords(earlierRecords, spots).filter(
    (record) => record.timePoint === 'postBilling' && !pairRecords.some(({ id }) => id === record.id),
  );
}

/** Puts `replacement` on `side`. When it is already on the other side, the two photos are swapped. */
export function replacePairSide(pair: PhotoPair, side: PairSide, replacement: RecordPhoto): PhotoPair {
  const otherSide = side === 'first' ? 'second' : 'first';
  const isSwap = pair[otherSide].photo.id === replacement.photo.id;
  return isSwap ? { first: pair.second, second: pair.first } : { ...pair, [side]: replacement };
}
