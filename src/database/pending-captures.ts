import { eq, inArray } from 'drizzle-orm';

import { getDestinationResidenceId } from '@/domain/capture-destination';
import type { Database } from '@/services/database-driver';

import { queueFileDeletions } from './pending-file-deletions';
import { pendingCaptures } from './schema';

export type PendingCapture = typeof pendingCaptures.$inferSelect;

export function getPendingCapture(database: Database, captureId: string): PendingCapture | null {
  return database.select().from(pendingCaptures).where(eq(pendingCaptures.id, captureId)).get() ?? null;
}

/** In shutter order. */
export function listPendingCaptures(database: Database): PendingCapture[] {
  return database.select().from(pendingCaptures).orderBy(pendingCaptures.sequence).all();
}

export function listPendingCapturesOfDraft(database: Database, draftKey: string): PendingCapture[] {
  return listPendingCaptures(database).filter(
    ({ destination }) => destination.type === 'draft' && destination.draftKey === draftKey,
  );
}

export function listPendingCapturesOfResidence(database: Database, residenceId: string): PendingCapture[] {
  return listPendingCaptures(database).filter(
    ({ destination }) => getDestinationResidenceId(destination) === residenceId,
  );
}

export function insertPendingCapture(database: Database, capture: Omit<PendingCapture, 'sequence'>): void {
  database.insert(pendingCaptures).values(capture).run();
}

/** Queues the raw files for deletion in the same transaction. Returns the number of deleted rows. */
export function deletePendingCaptures(transaction: Database, captures: readonly { id: string }[]): number {
  const captureIds = captures.map(({ id }) => id);
  const files = transaction
    .delete(pendingCaptures)
    .where(inArray(pendingCaptures.id, captureIds))
    .returning({ fileUri: pendingCaptures.rawFileUri })
    .all();
  queueFileDeletions(transaction, files);
  return files.length;
}
