import type { ConditionRecord, RecordLocation } from './condition-record';
import { canLinkRecords } from './record-link';
import type { RoomPart } from './room-part';
import { TIME_POINTS, type TimePoint } from './time-point';

/**
 * Returns the records that a record at `location` can link to: those of `roomPart` first, then those with a symptom.
 * Within these, Before move-out precedes move-in, because a link to it also covers its move-in record.
 */
export function rankLinkCandidates<Candidate extends ConditionRecord>(
  records: readonly Candidate[],
  location: RecordLocation,
  roomPart: RoomPart | null,
): Candidate[] {
  const hasSamePart = (record: Candidate): boolean => roomPart !== null && record.roomPart === roomPart;
  return records
    .filter((record) => canLinkRecords(location, record))
    .sort(
      (first, second) =>
        Number(hasSamePart(second)) - Number(hasSamePart(first)) ||
        Number(second.symptom !== null) - Number(first.symptom !== null) ||
        TIME_POINTS.indexOf(second.timePoint) - TIME_POINTS.indexOf(first.timePoint),
    );
}

/** Returns the candidates that saving would link. Of several, none is known to be the same spot before move-out. */
export function selectLinkedRecords<Candidate extends ConditionRecord>(
  candidates: readonly Candidate[],
  earlierRecordIds: readonly string[],
  timePoint: TimePoint,
): Candidate[] {
  const linkedRecords = candidates.filter(({ id }) => earlierRecordIds.includes(id));
  return timePoint === 'preMoveOut' && linkedRecords.length > 1 ? [] : linkedRecords;
}

export function toggleLink(earlierRecordIds: readonly string[], recordId: string): string[] {
  return earlierRecordIds.includes(recordId)
    ? earlierRecordIds.filter((id) => id !== recordId)
    : [...earlierRecordIds, recordId].sort();
}
