import { ResultAsync } from 'neverthrow';

import { createExportFileUri, shareExportFile, type ShareExportError } from '@/services/export-files';
import type { Services } from '@/services/services';

type SharePhotoError = ShareExportError | { type: 'copyFailed'; cause: unknown };

/** Shares a copy of the full-size file under `fileName`, because the stored name is a hash. */
export function sharePhoto(
  services: Pick<Services, 'fileStorage' | 'shareSheet' | 'system'>,
  fileUri: string,
  fileName: string,
): ResultAsync<void, SharePhotoError> {
  const { fileStorage } = services;

  async function copyPhoto(): Promise<string> {
    const exportFileUri = createExportFileUri(services, fileName);
    await fileStorage.copyFile(fileStorage.getDocumentUri(fileUri), exportFileUri);
    return exportFileUri;
  }

  return ResultAsync.fromPromise(copyPhoto(), (cause): SharePhotoError => ({
    type: 'copyFailed',
    cause,
  })).andThen((exportFileUri) => new ResultAsync(shareExportFile(services, exportFileUri, 'image/jpeg')));
}
