import type { Result } from 'neverthrow';

import { toStorageError } from '@/photos/photo-services';
import {
  createExportFileUri,
  discardExportFile,
  shareExportFile,
  type ShareExportError,
} from '@/services/export-files';
import type { Services } from '@/services/services';

import { ReportFailure } from './report-error';

export type ReportFile = {
  uri: string;
  fileName: string;
  sizeBytes: number;
  pageCount: number;
  /** Photos that the PDF shows as a framed placeholder. */
  unreadablePhotoCount: number;
};

type ReportOutput = { uri: string; append(chunk: Uint8Array): void; discard(): void };

/** Creates the report's own directory. This function and `append` throw a `ReportFailure` when the disk is full. */
export function createReportOutput(
  services: Pick<Services, 'fileStorage' | 'system'>,
  fileName: string,
): ReportOutput {
  const { fileStorage } = services;
  const uri = runWrite(() => createExportFileUri(services, fileName));
  return {
    uri,
    append: (chunk) => runWrite(() => fileStorage.appendBytes(uri, chunk)),
    discard: () => discardExportFile(fileStorage, uri),
  };
}

/** Opens the share sheet. The file is kept for a day after the last call. */
export function shareReport(
  services: Pick<Services, 'fileStorage' | 'shareSheet' | 'system'>,
  reportFile: ReportFile,
): Promise<Result<void, ShareExportError>> {
  return shareExportFile(services, reportFile.uri, 'application/pdf');
}

function runWrite<Value>(write: () => Value): Value {
  try {
    return write();
  } catch (cause) {
    throw new ReportFailure(toStorageError(cause));
  }
}
