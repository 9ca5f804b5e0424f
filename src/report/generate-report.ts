import { err, type Result } from 'neverthrow';

import type { Services } from '@/services/services';

import type { ReportFile } from './report-files';
import type { ReportSelection } from './report-selection';

export type ReportProgress = {
  printedPhotoCount: number;
  photoCount: number;
  /** From 0 to 1; never decreases. */
  fraction: number;
};

export type ReportError =
  | { type: 'empty' }
  | { type: 'tooManyPhotos' }
  | { type: 'cancelled' }
  | { type: 'busy' }
  | { type: 'timeout' }
  | { type: 'printFailed'; cause: unknown }
  | { type: 'storageFailed'; cause: unknown };

export type ReportOptions = { signal?: AbortSignal; onProgress?(progress: ReportProgress): void };

export function generateReport(
  _services: Services,
  _selection: ReportSelection,
  _options: ReportOptions = {},
): Promise<Result<ReportFile, ReportError>> {
  return Promise.resolve(err({ type: 'busy' }));
}
