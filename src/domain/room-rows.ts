import { groupBy } from './group-by';
import type { RecordLink } from './record-link';
import { groupRecordsIntoSpots, listSpotRecords, type Spot, type SpotRecord } from './spot';
import { mapTimePoints, TIME_POINTS, type TimePoint } from './time-point';

/** Describes a charge that is linked to several spots. Only its first occurrence shows the amount. */
export type SharedCharge = { spotCount: number; isFirstOccurrence: boolean };

export type SpotRow<Item extends SpotRecord> = {
  type: 'spot';
  key: string;
  spot: Spot<Item>;
  sharedChargesById: Partial<Record<string, SharedCharge>>;
};

/** Two or three records that have no link and share a row only to save space. */
export type UnlinkedRow<Item extends SpotRecord> = {
  type: 'unlinked';
  key: string;
  /** The first such row carries the heading of the section. */
  isFirst: boolean;
  records: Record<TimePoint, Item | null>;
};

export type RoomRow<Item extends SpotRecord> = SpotRow<Item> | UnlinkedRow<Item>;

/**
 * Returns the rows of Room Detail in linear time: a row per spot, then the records with no link, side by side.
 * A record with no link keeps a spot row when no record of another time point is left to share a row with it.
 */
export function buildRoomRows<Item extends SpotRecord>(
  records: readonly Item[],
  links: readonly RecordLink[],
): RoomRow<Item>[] {
  const spots = groupRecordsIntoSpots(records, links);
  const unlinkedRows = buildUnlinkedRows(
    spots.filter((spot) => listSpotRecords(spot).length === 1).map((spot) => spot.firstRecord),
  );
  const unlinkedRowRecords = new Set(unlinkedRows.flatMap((row) => Object.values(row.records)));
  return [
    ...buildSpotRows(spots.filter((spot) => !unlinkedRowRecords.has(spot.firstRecord))),
    ...unlinkedRows,
  ];
}

function buildSpotRows<Item extends SpotRecord>(spots: readonly Spot<Item>[]): SpotRow<Item>[] {
  const occurrencesByChargeId = groupBy(
    spots.flatMap((spot) => spot.records.postBilling.map((charge) => ({ chargeId: charge.id, spot }))),
    ({ chargeId }) => chargeId,
  );
  return spots.map((spot) => {
    const sharedChargesById: Record<string, SharedCharge> = {};
    for (const { id } of spot.records.postBilling) {
      const occurrences = occurrencesByChargeId.get(id) ?? [];
      if (occurrences.length < 2) continue;
      sharedChargesById[id] = {
        spotCount: occurrences.length,
        isFirstOccurrence: occurrences[0]?.spot === spot,
      };
    }
    return { type: 'spot', key: `spot:${spot.firstRecord.id}`, spot, sharedChargesById };
  });
}

function buildUnlinkedRows<Item extends SpotRecord>(unlinkedRecords: readonly Item[]): UnlinkedRow<Item>[] {
  const columns = mapTimePoints((timePoint) =>
    unlinkedRecords.filter((record) => record.timePoint === timePoint),
  );
  // Below the end of the second longest of the three columns, a row would hold a single record.
  const [, rowCount = 0] = TIME_POINTS.map((timePoint) => columns[timePoint].length).sort((a, b) => b - a);
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    type: 'unlinked',
    key: `unlinked:${rowIndex}`,
    isFirst: rowIndex === 0,
    records: mapTimePoints((timePoint) => {
      const column = columns[timePoint];
      const startIndex = Math.max(0, column.length - rowCount);
      return column[startIndex + rowIndex] ?? null;
    }),
  }));
}
