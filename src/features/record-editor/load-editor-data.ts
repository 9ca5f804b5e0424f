import { listLinksOfRecords } from '@/database/record-links';
import { getRecord, listRecordsById } from '@/database/records';
import { getResidence } from '@/database/residences';
import { listRooms } from '@/database/rooms';
import type { RecordLocation, RecordWithPhotos } from '@/domain/condition-record';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import type { Database } from '@/services/database-driver';

export type EditorData = {
  residence: Residence;
  rooms: Room[];
  /** Null for a new record and for one that was deleted. */
  savedRecord: RecordWithPhotos | null;
  /** The records that link to this one. */
  laterRecords: RecordLocation[];
};

/** Null when the residence was deleted. */
export function loadEditorData(database: Database, residenceId: string, recordId: string): EditorData | null {
  const residence = getResidence(database, residenceId);
  if (residence === null) return null;
  const laterRecordIds = listLinksOfRecords(database, [recordId])
    .filter((link) => link.earlierRecordId === recordId)
    .map((link) => link.recordId);
  return {
    residence,
    rooms: listRooms(database, residenceId),
    savedRecord: getRecord(database, recordId),
    laterRecords: listRecordsById(database, laterRecordIds),
  };
}
