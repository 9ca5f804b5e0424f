import type { Result } from 'neverthrow';

import { shareExportFile, type ShareExportError } from '@/services/export-files';
import type { Services } from '@/services/services';

export type ReportFile = {
  uri: string;
  fileName: string;
  sizeBytes: number;
  pageCount: number;
  /** Photos that the PDF shows as a framed placeholder. */
  unreadablePhotoCount: number;
};

/** Opens the share sheet. The file is kept for a day after the last call. */
export function shareReport(
  services: Pick<Services, 'fileStorage' | 'shareSheet' | 'system'>,
  reportFile: ReportFile,
): Promise<Result<void, ShareExportError>> {
  return shareExportFile(services, reportFile.uri, 'application/pdf');
}
