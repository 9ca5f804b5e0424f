import { getRecord } from '@/database/records';
import { getResidence } from '@/database/residences';
import { listRooms } from '@/database/rooms';
import type { RecordWithPhotos } from '@/domain/condition-record';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import type { Database } from '@/services/database-driver';

export type EditorData = {
  residence: Residence;
  rooms: Room[];
  /** Null for a new record and for one that was deleted. */
  savedRecord: RecordWithPhotos | null;
};

/** Null when the residence was deleted. */
export function loadEditorData(database: Database, residenceId: string, recordId: string): EditorData | null {
  const residence = getResidence(database, residenceId);
  if (residence === null) return null;
  return { residence, rooms: listRooms(database, residenceId), savedRecord: getRecord(database, recordId) };
}
