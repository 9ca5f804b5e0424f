import { countRecordsInScope, listPhotoFilesInScope, type RecordScope } from '@/database/record-scope';
import { isBillDocument } from '@/domain/condition-record';
import { getPreviewUri } from '@/photos/photo-files';
import type { Services } from '@/services/services';

export const MAX_REPORT_PHOTO_COUNT = 1000;

/** Base64 grows an attachment by a third, and mail servers commonly accept 25 MB. */
export const EMAIL_LIMIT_BYTES = 18_000_000;

// Measured on reports that Chromium printed: fonts, text and page objects.
const BASE_SIZE_BYTES = 500_000;
const SIZE_BYTES_PER_RECORD = 2_000;
const SIZE_BYTES_PER_PHOTO = 3_000;
const TYPICAL_PREVIEW_SIZE_BYTES = 100_000;

export type ReportSummary = {
  recordCount: number;
  photoCount: number;
  /** `exceedsEmailLimit` is a hint to split; `empty` and `tooManyPhotos` make `generateReport` refuse. */
  status: 'ready' | 'exceedsEmailLimit' | 'empty' | 'tooManyPhotos';
  /** Null for `empty` and `tooManyPhotos`. */
  expectedSizeBytes: number | null;
  /** Photos whose file is missing or empty. Only generation finds the corrupt ones. */
  unreadablePhotoCount: number;
};

/**
 * Runs two SQL statements and reads no file content. The comparison section does not change the result,
 * because the PDF stores each image once.
 */
export function summarizeReport(
  { database, fileStorage }: Pick<Services, 'database' | 'fileStorage'>,
  scope: RecordScope,
): ReportSummary {
  const counts = countRecordsInScope(database, scope);
  if (counts.recordCount === 0 || counts.photoCount > MAX_REPORT_PHOTO_COUNT) {
    const status = counts.recordCount === 0 ? 'empty' : 'tooManyPhotos';
    return { ...counts, status, expectedSizeBytes: null, unreadablePhotoCount: 0 };
  }

  let expectedSizeBytes =
    BASE_SIZE_BYTES + counts.recordCount * SIZE_BYTES_PER_RECORD + counts.photoCount * SIZE_BYTES_PER_PHOTO;
  let unreadablePhotoCount = 0;
  const countedUris = new Set<string>();
  for (const { fileUri, ...record } of listPhotoFilesInScope(database, scope)) {
    const fullImageUri = fileStorage.getDocumentUri(fileUri);
    if ((fileStorage.getSizeBytes(fullImageUri) ?? 0) === 0) {
      unreadablePhotoCount += 1;
      continue;
    }
    const isBillPage = isBillDocument({ ...record, photos: [fileUri] });
    const printedUri = isBillPage ? fullImageUri : getPreviewUri(fileStorage, fileUri);
    if (countedUris.has(printedUri)) continue;
    countedUris.add(printedUri);
    expectedSizeBytes += fileStorage.getSizeBytes(printedUri) ?? TYPICAL_PREVIEW_SIZE_BYTES;
  }
  const status = expectedSizeBytes > EMAIL_LIMIT_BYTES ? 'exceedsEmailLimit' : 'ready';
  return { ...counts, status, expectedSizeBytes, unreadablePhotoCount };
}
