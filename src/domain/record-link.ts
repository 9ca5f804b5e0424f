import type { RecordLocation } from './condition-record';
import { groupBy } from './group-by';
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
export function collectEarlierRecordIds(
  recordId: string,
  linksByRecordId: ReadonlyMap<string, readonly RecordLink[]>,
): string[] {
  const getTargetIds = (sourceId: string): string[] =>
    (linksByRecordId.get(sourceId) ?? []).map((link) => link.earlierRecordId);
  const directIds = getTargetIds(recordId);
  return [...new Set([...directIds, ...directIds.flatMap(getTargetIds)])];
}

export type LinkEnd = RecordLocation & { id: string };
export type LinkEnds = { record: LinkEnd; earlierRecord: LinkEnd };

/** Returns the elements of `links` that do not hold at the locations of their ends. */
export function findInvalidLinks(links: readonly LinkEnds[]): LinkEnds[] {
  const validLinks = links.filter(({ record, earlierRecord }) => canLinkRecords(record, earlierRecord));
  const validLinksByRecordId = groupBy(validLinks, ({ record }) => record.id);
  return links.filter((link) => {
    const siblingLinks = validLinksByRecordId.get(link.record.id) ?? [];
    // Of several links from a Before-move-out record, none is known to be the same spot.
    const isAmbiguous = link.record.timePoint === 'preMoveOut' && siblingLinks.length > 1;
    return isAmbiguous || !siblingLinks.includes(link);
  });
}
