import type { StorageError } from '@/photos/photo-services';

export type ReportError =
  | { type: 'empty' }
  | { type: 'tooManyPhotos' }
  | { type: 'cancelled' }
  /** The print call of an earlier report has not ended. */
  | { type: 'busy' }
  | { type: 'timeout' }
  | { type: 'printFailed'; cause: unknown }
  | StorageError;

/** Carries a `ReportError` out of the print loop and the PDF library's callbacks to `generateReport`. */
export class ReportFailure extends Error {
  readonly reportError: ReportError;

  constructor(reportError: ReportError) {
    super(`Report generation failed with type ${reportError.type}`);
    this.reportError = reportError;
  }
}

export function toReportError(cause: unknown): ReportError {
  return cause instanceof ReportFailure ? cause.reportError : { type: 'printFailed', cause };
}
