import { err, Result, ResultAsync } from 'neverthrow';

import { MS_PER_DAY } from '@/domain/date-time';

import type { FileStorage } from './file-storage';
import type { Services } from './services';
import type { SharedFileType } from './share-sheet';

// Layout in the cache directory: exports/<creation time in ms>-<ID>/{<file name>, <share time in ms>.shared}.
const EXPORT_DIRECTORY = 'exports';
const SHARE_MARKER_NAME = /^\d+\.shared$/;

/** An Android receiver may read a shared file long after the share sheet closes. */
const EXPORT_RETENTION_MS = MS_PER_DAY;

type ExportServices = Pick<Services, 'fileStorage' | 'system'>;

export type ShareExportError = { type: 'fileMissing' } | { type: 'shareFailed'; cause: unknown };

/** Creates a directory for one export and returns the URI of `fileName` in it. Throws when the disk is full. */
export function createExportFileUri({ fileStorage, system }: ExportServices, fileName: string): string {
  const directoryPath = `${EXPORT_DIRECTORY}/${system.getCurrentTime().getTime()}-${system.createId()}`;
  fileStorage.createDirectory(fileStorage.getCacheUri(directoryPath));
  return fileStorage.getCacheUri(`${directoryPath}/${fileName}`);
}

/** Deletes an export that was never shared. After a failure, `deleteExpiredExports` deletes it later. */
export function discardExportFile(fileStorage: FileStorage, exportFileUri: string): void {
  Result.fromThrowable(() => fileStorage.deleteDirectory(getParentUri(exportFileUri)))();
}

/** Restarts the retention period of the export and opens the share sheet. Success includes cancellation. */
export async function shareExportFile(
  services: ExportServices & Pick<Services, 'shareSheet'>,
  exportFileUri: string,
  mimeType: SharedFileType,
): Promise<Result<void, ShareExportError>> {
  if (!services.fileStorage.exists(exportFileUri)) return err({ type: 'fileMissing' });
  markExportShared(services, exportFileUri);
  const result = await ResultAsync.fromPromise(
    services.shareSheet.shareFile(exportFileUri, mimeType),
    (cause): ShareExportError => ({ type: 'shareFailed', cause }),
  );
  // The share sheet can stay open for any length of time.
  markExportShared(services, exportFileUri);
  return result;
}

/** Deletes the exports that were neither created nor shared in the last day. A failure is retried by the next call. */
export function deleteExpiredExports({ fileStorage, system }: ExportServices): void {
  const expiryTimeMs = system.getCurrentTime().getTime() - EXPORT_RETENTION_MS;
  const listDirectory = Result.fromThrowable((uri: string) => fileStorage.listDirectory(uri));
  const deleteDirectory = Result.fromThrowable((uri: string) => fileStorage.deleteDirectory(uri));

  for (const directory of listDirectory(fileStorage.getCacheUri(EXPORT_DIRECTORY)).unwrapOr([])) {
    const files = listDirectory(directory.uri);
    if (files.isErr()) continue;
    const shareMarkers = files.value.filter(({ name }) => SHARE_MARKER_NAME.test(name));
    const useTimesMs = [directory, ...shareMarkers].map(({ name }) => Number.parseInt(name, 10));
    if (Math.max(...useTimesMs) <= expiryTimeMs) deleteDirectory(directory.uri);
  }
}

/** A failure is ignored: a full disk must not prevent the user from sending a file elsewhere. */
function markExportShared({ fileStorage, system }: ExportServices, exportFileUri: string): void {
  const markerUri = `${getParentUri(exportFileUri)}/${system.getCurrentTime().getTime()}.shared`;
  Result.fromThrowable(() => fileStorage.writeText(markerUri, ''))();
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}
