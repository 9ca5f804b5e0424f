import { isBillDocument } from '@/domain/condition-record';

import { filterByTimePoint, type ReportPhoto, type ReportRecord } from './report-model';

export type ComparedPhoto = { photo: ReportPhoto; record: ReportRecord };

/** One row of the comparison section. At least one side has a photo. */
export type ComparedPair = { earlier: ComparedPhoto | null; later: ComparedPhoto | null };

export type ComparedCharge = {
  record: ReportRecord;
  /** The number of comparisons that list this charge. */
  comparisonCount: number;
  /** Only the first comparison prints the amount, so that a reader cannot add it twice. */
  isFirstMention: boolean;
};

/** The linked records of one spot in a room. */
export type Comparison = {
  /** The move-in record, or else a Before-move-out record that only a charge links to. */
  firstRecord: ReportRecord;
  /** The Before-move-out records that link to `firstRecord`. */
  retakeRecords: ReportRecord[];
  charges: ComparedCharge[];
  photoPairs: ComparedPair[];
};

type ReportSpot = Pick<Comparison, 'firstRecord' | 'retakeRecords'> & { chargeRecords: ReportRecord[] };

/** Spots with a charge come first, in the order of their charges; the others follow in record order. */
export function buildComparisons(records: readonly ReportRecord[]): Comparison[] {
  const getRank = (spot: ReportSpot): number => spot.chargeRecords[0]?.number ?? records.length + 1;
  const spots = records
    .filter((record) => record.earlierRecords.length === 0 && record.laterRecords.length > 0)
    .map(createSpot)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || first.firstRecord.number - second.firstRecord.number,
    );
  const chargedSpots = spots.filter((spot) => spot.chargeRecords.length > 0);

  return spots.map((spot) => {
    const charges = spot.chargeRecords.map((record) => {
      const coveredSpots = chargedSpots.filter(({ chargeRecords }) => chargeRecords.includes(record));
      return { record, comparisonCount: coveredSpots.length, isFirstMention: coveredSpots[0] === spot };
    });
    const { firstRecord, retakeRecords } = spot;
    return { firstRecord, retakeRecords, charges, photoPairs: pairPhotos(spot, charges) };
  });
}

function createSpot(firstRecord: ReportRecord): ReportSpot {
  return {
    firstRecord,
    retakeRecords: filterByTimePoint(firstRecord.laterRecords, 'preMoveOut'),
    chargeRecords: filterByTimePoint(firstRecord.laterRecords, 'postBilling'),
  };
}

function pairPhotos(
  { firstRecord, retakeRecords }: ReportSpot,
  charges: readonly ComparedCharge[],
): ComparedPair[] {
  const firstPhotos = listPhotos([firstRecord]);
  if (firstRecord.timePoint !== 'moveIn') return pairInOrder([], firstPhotos);

  const retakePhotos = listPhotos(retakeRecords);
  const referencePairs = firstPhotos.flatMap((earlier) => {
    const later = retakePhotos.find(({ photo }) => photo.referencePhotoId === earlier.photo.id);
    return later === undefined ? [] : [{ earlier, later }];
  });
  if (referencePairs.length > 0) {
    // Each remaining photo has its own row: beside another photo it would look like a pair.
    const pairedPhotos = referencePairs.flatMap(({ earlier, later }) => [earlier, later]);
    const isUnpaired = (photo: ComparedPhoto): boolean => !pairedPhotos.includes(photo);
    return [
      ...referencePairs,
      ...pairInOrder(firstPhotos.filter(isUnpaired), []),
      ...pairInOrder([], retakePhotos.filter(isUnpaired)),
    ];
  }
  if (retakePhotos.length > 0) return pairInOrder(firstPhotos, retakePhotos);

  const newCharges = charges.filter(
    ({ record, isFirstMention }) => isFirstMention && !isBillDocument(record),
  );
  return pairInOrder(firstPhotos, listPhotos(newCharges.map(({ record }) => record)));
}

function listPhotos(records: readonly ReportRecord[]): ComparedPhoto[] {
  return records.flatMap((record) => record.photos.map((photo) => ({ photo, record })));
}

function pairInOrder(
  earlierPhotos: readonly ComparedPhoto[],
  laterPhotos: readonly ComparedPhoto[],
): ComparedPair[] {
  return Array.from({ length: Math.max(earlierPhotos.length, laterPhotos.length) }, (_, index) => ({
    earlier: earlierPhotos[index] ?? null,
    later: laterPhotos[index] ?? null,
  }));
}
