import { err, ok, ResultAsync, type Result } from 'neverthrow';

import type { DeviceServices } from '@/services/device-services';
import type { PickedDocument } from '@/services/document-picker';
import type { FileStorage } from '@/services/file-storage';

import {
  catchTaskErrors,
  throwIfAborted,
  type ArchiveServices,
  type TaskError,
  type TaskOptions,
} from './backup-task';
import { checkFreeSpace, checkLimits, type FreeSpaceError } from './limits';
import { readArchive, type ArchiveError, type BackupArchive } from './read-archive';
import { createWorkDirectory, deleteWorkDirectory } from './work-directory';

/** A validated copy of the picked file in the cache directory. `closeBackup` deletes it. */
export type OpenedBackup = BackupArchive & { directoryUri: string };

type SourceError = { type: 'sourceFailed'; cause: unknown };

export type OpenBackupError = ArchiveError | FreeSpaceError | SourceError | TaskError;

/** Lets the user pick a file and validates it. Changes nothing outside the cache directory. */
export function openBackup(
  services: ArchiveServices & Pick<DeviceServices, 'documentPicker'>,
  options: TaskOptions,
): Promise<Result<OpenedBackup, OpenBackupError>> {
  return catchTaskErrors<OpenedBackup, OpenBackupError>(options.signal, async () => {
    const document = await ResultAsync.fromPromise(services.documentPicker.pickFile(), toSourceError);
    if (document.isErr()) return err(document.error);
    if (document.value === null) return err({ type: 'cancelled' });

    const archiveBytes = document.value.sizeBytes ?? 0;
    const precheck = checkLimits({ archiveBytes }).andThen(() =>
      checkFreeSpace(services.fileStorage, archiveBytes),
    );
    if (precheck.isErr()) return err(precheck.error);

    const directoryUri = createWorkDirectory(services);
    const archive = await copyAndReadArchive(services, document.value, `${directoryUri}/backup.zip`, options);
    if (archive.isOk()) return ok({ ...archive.value, directoryUri });
    deleteWorkDirectory(services.fileStorage, directoryUri);
    return err(archive.error);
  });
}

export function closeBackup(fileStorage: FileStorage, backup: OpenedBackup): void {
  deleteWorkDirectory(fileStorage, backup.directoryUri);
}

/** The archiver cannot read an Android `content://` document, so it reads a copy. */
function copyAndReadArchive(
  services: ArchiveServices,
  document: PickedDocument,
  archiveUri: string,
  { signal, onProgress }: TaskOptions,
): Promise<Result<BackupArchive, OpenBackupError>> {
  return catchTaskErrors<BackupArchive, OpenBackupError>(signal, async () => {
    onProgress({ phase: 'opening', fraction: null });
    const copied = await ResultAsync.fromPromise(document.copyTo(archiveUri), toSourceError);
    throwIfAborted(signal);
    if (copied.isErr()) return err(copied.error);
    return readArchive(services, archiveUri, signal);
  });
}

function toSourceError(cause: unknown): SourceError {
  return { type: 'sourceFailed', cause };
}
