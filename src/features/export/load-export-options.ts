import { listRecordCounts } from '@/database/record-counts';
import { listRooms } from '@/database/rooms';
import type { Room } from '@/domain/room';
import type { TimePoint } from '@/domain/time-point';
import { loadResidenceSummaries, type ResidenceSummary } from '@/features/residence/load-residence-summaries';
import type { Database } from '@/services/database-driver';

export type ExportOptions = {
  residences: ResidenceSummary[];
  /** Null for one render after the last residence is deleted. */
  selectedResidence: ResidenceSummary | null;
  rooms: Room[];
  recordCountByTimePoint: Record<TimePoint, number>;
};

/** Falls back to the active residence when `residenceId` was deleted. */
export function loadExportOptions(database: Database, residenceId: string): ExportOptions {
  const residences = loadResidenceSummaries({ database });
  const selectedResidence =
    residences.find(({ residence }) => residence.id === residenceId) ??
    residences.find(({ isActive }) => isActive) ??
    null;
  const selectedResidenceId = selectedResidence?.residence.id ?? residenceId;

  const recordCountByTimePoint = { moveIn: 0, preMoveOut: 0, postBilling: 0 };
  for (const { timePoint, recordCount } of listRecordCounts(database, selectedResidenceId)) {
    recordCountByTimePoint[timePoint] += recordCount;
  }
  return {
    residences,
    selectedResidence,
    rooms: listRooms(database, selectedResidenceId),
    recordCountByTimePoint,
  };
}
