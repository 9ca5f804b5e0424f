import { count, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '@/services/database-driver';

import { draftPhotos, pendingFileDeletions, photos } from './schema';

export type PendingFileDeletion = typeof pendingFileDeletions.$inferSelect;

/** Queuing a file that is still referenced is safe: every attempt checks the references first. */
export function queueFileDeletions(transaction: Database, files: readonly { fileUri: string }[]): void {
  for (const { fileUri } of files) {
    transaction
      .insert(pendingFileDeletions)
      .values({ id: sql`lower(hex(randomblob(16)))`, fileUri, attempts: 0, lastError: null })
      .onConflictDoNothing()
      .run();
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

export function isFileReferenced(database: Database, fileUri: string): boolean {
  return [photos, draftPhotos].some(
    (table) =>
      database.select({ id: table.id }).from(table).where(eq(table.fileUri, fileUri)).limit(1).get() !==
      undefined,
  );
}
