import type { ConditionRecord } from './condition-record';
import { groupBy } from './group-by';
import type { RecordLink } from './record-link';
import { mapTimePoints, TIME_POINTS, type TimePoint } from './time-point';

export type SpotRecord = Pick<ConditionRecord, 'id' | 'timePoint'>;

/** A record with no link to an earlier one (`firstRecord`), and every record whose links lead to it. */
export type Spot<Item extends SpotRecord> = { firstRecord: Item; records: Record<TimePoint, Item[]> };

/**
 * Returns the spots of one room, in linear time, ordered by the time point of `firstRecord` and then as in `records`.
 * A charge with several links belongs to several spots. A link to a record outside `records` is ignored.
 */
export function groupRecordsIntoSpots<Item extends SpotRecord>(
  records: readonly Item[],
  links: readonly RecordLink[],
): Spot<Item>[] {
  const linksByRecordId = groupBy(links, (link) => link.recordId);
  const spotsByRecordId = new Map<string, Spot<Item>[]>();
  const spots: Spot<Item>[] = [];

  for (const timePoint of TIME_POINTS) {
    for (const record of records.filter((candidate) => candidate.timePoint === timePoint)) {
      const recordLinks = linksByRecordId.get(record.id) ?? [];
      const recordSpots = new Set(
        recordLinks.flatMap((link) => spotsByRecordId.get(link.earlierRecordId) ?? []),
      );
      if (recordSpots.size === 0) {
        const spot: Spot<Item> = { firstRecord: record, records: mapTimePoints(() => []) };
        spots.push(spot);
        recordSpots.add(spot);
      }
      for (const spot of recordSpots) spot.records[timePoint].push(record);
      spotsByRecordId.set(record.id, [...recordSpots]);
    }
  }
  return spots;
}

/** Earliest time point first. */
export function listSpotRecords<Item extends SpotRecord>(spot: Spot<Item>): Item[] {
  return TIME_POINTS.flatMap((timePoint) => spot.records[timePoint]);
}

/** Returns the record to which a new record of the spot at `timePoint` links, or null when none is earlier. */
export function findLatestRecordBefore<Item extends SpotRecord>(
  spot: Spot<Item>,
  timePoint: TimePoint,
): Item | null {
  const earlierTimePoints = TIME_POINTS.slice(0, TIME_POINTS.indexOf(timePoint));
  return earlierTimePoints.flatMap((earlierTimePoint) => spot.records[earlierTimePoint]).at(-1) ?? null;
}
