import type { Result } from 'neverthrow';

import { listLinkEnds } from '@/database/record-links';
import { moveRecords } from '@/database/records';
import { runInTransaction, type DatabaseError } from '@/database/transaction';
import { findInvalidLinks, type LinkEnd } from '@/domain/record-link';
import type { TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';
import type { Services } from '@/services/services';

/** An omitted field keeps each record's value. A room belongs to one residence, so the two change together. */
export type MoveDestination = {
  /** A null `roomId` is Whole home. */
  room?: { residenceId: string; roomId: string | null };
  timePoint?: TimePoint;
};

export function moveConditionRecords(
  services: Pick<Services, 'database' | 'notifyCommit' | 'system'>,
  recordIds: readonly string[],
  { room, timePoint }: MoveDestination,
): Result<void, DatabaseError> {
  const updatedAt = services.system.getCurrentTime().toISOString();
  return runInTransaction(services, (transaction) =>
    moveRecords(transaction, recordIds, { ...room, timePoint, updatedAt }),
  );
}

/** Returns how many links `moveConditionRecords` would remove. */
export function countLinksRemovedByMove(
  database: Database,
  recordIds: readonly string[],
  { room, timePoint }: MoveDestination,
): number {
  const movedIds = new Set(recordIds);
  const applyMove = (end: LinkEnd): LinkEnd =>
    movedIds.has(end.id) ? { ...end, ...room, timePoint: timePoint ?? end.timePoint } : end;
  const movedLinks = listLinkEnds(database, recordIds).map(({ record, earlierRecord }) => ({
    record: applyMove(record),
    earlierRecord: applyMove(earlierRecord),
  }));
  return findInvalidLinks(movedLinks).length;
}
