import { eq } from 'drizzle-orm';

import type { Database } from '@/services/database-driver';

import { pendingCaptures } from './schema';

export type PendingCapture = typeof pendingCaptures.$inferSelect;

/** In shutter order. */
export function listPendingCaptures(database: Database): PendingCapture[] {
  return database.select().from(pendingCaptures).orderBy(pendingCaptures.sequence).all();
}

export function listPendingCapturesOfDraft(database: Database, draftKey: string): PendingCapture[] {
  return listPendingCaptures(database).filter(
    ({ destination }) => destination.type === 'draft' && destination.draftKey === draftKey,
  );
}

export function insertPendingCapture(database: Database, capture: Omit<PendingCapture, 'sequence'>): void {
  database.insert(pendingCaptures).values(capture).run();
}

export function deletePendingCapture(database: Database, captureId: string): void {
  database.delete(pendingCaptures).where(eq(pendingCaptures.id, captureId)).run();
}
