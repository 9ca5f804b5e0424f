import type { RecordLocation } from './condition-record';
import { TIME_POINTS } from './time-point';

/** A Before-move-out record has at most one link; an After-billing record may have several. */
export type RecordLink = { recordId: string; earlierRecordId: string };

/** A link joins two records of one room (or of Whole home) and points to an earlier time point. */
export function canLinkRecords(record: RecordLocation, earlierRecord: RecordLocation): boolean {
  return (
    record.residenceId === earlierRecord.residenceId &&
    record.roomId === earlierRecord.roomId &&
    TIME_POINTS.indexOf(earlierRecord.timePoint) < TIME_POINTS.indexOf(record.timePoint)
  );
}

/**
 * Returns the IDs of the earlier records that `recordId` covers: its links and, one step further, their links.
 * A charge that is linked to a Before-move-out record thus also covers that spot's move-in record.
 */
export function collectEarlierRecordIds(recordId: string, links: readonly RecordLink[]): string[] {
  const getTargetIds = (sourceId: string): string[] =>
    links.filter((link) => link.recordId === sourceId).map((link) => link.earlierRecordId);
  const directIds = getTargetIds(recordId);
  return [...new Set([...directIds, ...directIds.flatMap(getTargetIds)])];
}
