import { listRecordCounts } from '@/database/record-counts';
import { listLinksOfResidence } from '@/database/record-links';
import { matchRecordScope } from '@/database/record-scope';
import { listRecordsWhere } from '@/database/records';
import { getResidence } from '@/database/residences';
import { listRooms } from '@/database/rooms';
import { toLocalDate } from '@/domain/date-time';
import type { Services } from '@/services/services';

import { buildReportModel, type ReportModel } from './report-model';
import type { ReportSelection } from './report-selection';

/** Returns null when the residence was deleted. */
export function loadReportModel(
  { database, system }: Pick<Services, 'database' | 'system'>,
  selection: ReportSelection,
): ReportModel | null {
  const residence = getResidence(database, selection.residenceId);
  if (residence === null) return null;
  const source = {
    residence,
    rooms: listRooms(database, residence.id),
    hasWholeHomeRecords: listRecordCounts(database, residence.id).some(({ roomId }) => roomId === null),
    records: listRecordsWhere(database, matchRecordScope(selection)),
    links: listLinksOfResidence(database, residence.id),
    exportedOn: toLocalDate(system.getCurrentTime()),
  };
  return buildReportModel(source, selection);
}
