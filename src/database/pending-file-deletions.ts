import { count, eq, exists, gt, or, sql } from 'drizzle-orm';

import type { Database } from '@/services/database-driver';

import { splitIntoInsertBatches } from './insert-batches';
import { draftPhotos, pendingFileDeletions, photos } from './schema';

export type PendingFileDeletion = typeof pendingFileDeletions.$inferSelect;

/** Queuing a file that is still referenced is safe: every attempt checks the references first. */
export function queueFileDeletions(transaction: Database, files: readonly { fileUri: string }[]): void {
  const id = sql`lower(hex(randomblob(16)))`;
  const rows = files.map(({ fileUri }) => ({ id, fileUri, attempts: 0, lastError: null }));
  for (const batch of splitIntoInsertBatches(rows)) {
    transaction.insert(pendingFileDeletions).values(batch).onConflictDoNothing().run();
  }
}

export function listPendingFileDeletions(database: Database): PendingFileDeletion[] {
  return database.select().from(pendingFileDeletions).all();
}

/** Counts the photos whose deletion has failed. Rows that await their first attempt are not counted. */
export function countFailedFileDeletions(database: Database): number {
  return (
    database
      .select({ rowCount: count() })
      .from(pendingFileDeletions)
      .where(gt(pendingFileDeletions.attempts, 0))
      .get()?.rowCount ?? 0
  );
}

export function removePendingFileDeletion(database: Database, fileUri: string): void {
  database.delete(pendingFileDeletions).where(eq(pendingFileDeletions.fileUri, fileUri)).run();
}

export function recordFailedDeletion(database: Database, fileUri: string, lastError: string): void {
  database
    .update(pendingFileDeletions)
    .set({ attempts: sql`${pendingFileDeletions.attempts} + 1`, lastError })
    .where(eq(pendingFileDeletions.fileUri, fileUri))
    .run();
}

/** Takes the files that a photo or a draft references off the queue. */
export function unqueueReferencedFiles(database: Database): void {
  const references = [photos, draftPhotos].map((table) =>
    exists(
      database.select({ id: table.id }).from(table).where(eq(table.fileUri, pendingFileDeletions.fileUri)),
    ),
  );
  database
    .delete(pendingFileDeletions)
    .where(or(...references))
    .run();
}
