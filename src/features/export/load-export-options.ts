import { listRecordCounts } from '@/database/record-counts';
import { listResidences } from '@/database/residences';
import { listRooms } from '@/database/rooms';
import { listSamplePhotos } from '@/database/sample-photos';
import type { Photo } from '@/domain/photo';
import type { Residence } from '@/domain/residence';
import type { Room } from '@/domain/room';
import type { TimePoint } from '@/domain/time-point';
import type { Database } from '@/services/database-driver';

export type ExportOptions = {
  residences: Residence[];
  residence: Residence;
  coverPhoto: Photo | null;
  rooms: Room[];
  recordCountByTimePoint: Record<TimePoint, number>;
};

/** Falls back to `activeResidence` when `residenceId` was deleted. */
export function loadExportOptions(
  database: Database,
  residenceId: string,
  activeResidence: Residence,
): ExportOptions {
  const residences = listResidences(database);
  const residence = residences.find(({ id }) => id === residenceId) ?? activeResidence;
  const recordCountByTimePoint = { moveIn: 0, preMoveOut: 0, postBilling: 0 };
  for (const { timePoint, recordCount } of listRecordCounts(database, residence.id)) {
    recordCountByTimePoint[timePoint] += recordCount;
  }

  return {
    residences,
    residence,
    coverPhoto: listSamplePhotos(database, residence.id, 'moveIn', 1)[0] ?? null,
    rooms: listRooms(database, residence.id),
    recordCountByTimePoint,
  };
}
