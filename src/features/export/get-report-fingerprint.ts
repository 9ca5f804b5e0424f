import { loadReportModel } from '@/report/load-report-model';
import type { ReportRecord } from '@/report/report-model';
import type { ReportSelection } from '@/report/report-selection';
import { summarizeReport } from '@/report/summarize-report';
import type { Services } from '@/services/services';

/**
 * Serializes every input of the PDF. Equal fingerprints mean that an existing file can be shared again.
 * `unreadablePhotoCount` is included because a restore repairs photos without changing their rows.
 */
export function getReportFingerprint(services: Services, selection: ReportSelection): string {
  const model = loadReportModel(services, selection);
  const { unreadablePhotoCount } = summarizeReport(services, selection);
  return JSON.stringify({
    selection,
    unreadablePhotoCount,
    residence: model?.residence,
    exportedOn: model?.exportedOn,
    rooms: model?.rooms,
    omittedRooms: model?.omittedRooms,
    records: model?.records.map(replaceLinksWithIds),
  });
}

/** Linked records reference each other, and `JSON.stringify` rejects cycles. */
function replaceLinksWithIds(record: ReportRecord): object {
  return {
    ...record,
    earlierRecords: record.earlierRecords.map(({ id }) => id),
    laterRecords: record.laterRecords.map(({ id }) => id),
  };
}
