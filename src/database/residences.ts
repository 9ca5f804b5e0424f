import { eq } from 'drizzle-orm';

import type { Residence } from '@/domain/residence';
import type { Database } from '@/services/database-driver';

import { deleteDraftsOfResidence } from './drafts';
import { deletePendingCaptures, listPendingCapturesOfResidence } from './pending-captures';
import { deleteRecordsWhere } from './records';
import { records, residences } from './schema';
import { getSetting } from './settings';

export function listResidences(database: Database): Residence[] {
  return database.select().from(residences).orderBy(residences.createdAt, residences.id).all();
}

export function getResidence(database: Database, residenceId: string): Residence | null {
  return database.select().from(residences).where(eq(residences.id, residenceId)).get() ?? null;
}

/** Falls back to the newest residence when the chosen one was deleted. Null only when there is none. */
export function getActiveResidence(database: Database): Residence | null {
  const activeResidenceId = getSetting(database, 'activeResidenceId');
  const allResidences = listResidences(database);
  return allResidences.find(({ id }) => id === activeResidenceId) ?? allResidences.at(-1) ?? null;
}

export function insertResidence(database: Database, residence: Residence): void {
  database.insert(residences).values(residence).run();
}

export function updateResidence(
  database: Database,
  residenceId: string,
  changes: Partial<Omit<Residence, 'id' | 'createdAt'>>,
): void {
  database.update(residences).set(changes).where(eq(residences.id, residenceId)).run();
}

/** Also deletes its rooms, records, drafts and pending shots, and queues their files for deletion. */
export function deleteResidence(transaction: Database, residenceId: string): void {
  deleteRecordsWhere(transaction, eq(records.residenceId, residenceId));
  deleteDraftsOfResidence(transaction, residenceId);
  deletePendingCaptures(transaction, listPendingCapturesOfResidence(transaction, residenceId));
  transaction.delete(residences).where(eq(residences.id, residenceId)).run();
}
