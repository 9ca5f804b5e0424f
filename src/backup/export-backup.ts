import { err, ok, ResultAsync, type Result } from 'neverthrow';

import { updateBackupHistories } from '@/database/backup-history';
import { runInTransaction } from '@/database/transaction';
import type { PickedDirectory } from '@/services/document-picker';
import { createExportFileUri, shareExportFile } from '@/services/export-files';
import type { Services } from '@/services/services';

import { catchTaskErrors, throwIfAborted, type TaskError, type TaskOptions } from './backup-task';
import {
  createArchive,
  type BackupOptions,
  type BackupServices,
  type BackupSummary,
  type CreateArchiveError,
} from './create-archive';
import { runInWorkDirectory } from './work-directory';

export type DestinationError = { type: 'destinationFailed'; cause: unknown };

export type ExportError = CreateArchiveError | TaskError | DestinationError | { type: 'shareFailed' };

/** Asks for the directory first, so that the user need not wait for the archive. */
export async function saveBackup(
  services: BackupServices & Pick<Services, 'documentPicker'>,
  options: BackupOptions,
): Promise<Result<BackupSummary, ExportError>> {
  const directory = await pickDestination(services);
  if (directory.isErr()) return err(directory.error);

  return exportArchive(services, options, 'savedAt', (archiveUri) =>
    saveToDestination(directory.value, archiveUri, options),
  );
}

/** Success means only that the share sheet closed: it reports cancellation and delivery alike. */
export function shareBackup(
  services: BackupServices & Pick<Services, 'shareSheet'>,
  options: BackupOptions,
): Promise<Result<BackupSummary, ExportError>> {
  return exportArchive(services, options, 'sharedAt', async (archiveUri, { fileName }) => {
    // An Android receiver can read the file much later, so it must outlive the work directory.
    const exportUri = createExportFileUri(services, fileName);
    await services.fileStorage.moveFile(archiveUri, exportUri);
    const shared = await shareExportFile(services, exportUri, 'application/zip');
    return shared.mapErr(() => ({ type: 'shareFailed' }));
  });
}

export async function pickDestination({
  documentPicker,
}: Pick<Services, 'documentPicker'>): Promise<Result<PickedDirectory, DestinationError | TaskError>> {
  const directory = await ResultAsync.fromPromise(documentPicker.pickDirectory(), toDestinationError);
  return directory.andThen((value) => (value === null ? err({ type: 'cancelled' } as const) : ok(value)));
}

export async function saveToDestination(
  directory: PickedDirectory,
  archiveUri: string,
  { onProgress }: TaskOptions,
): Promise<Result<void, DestinationError>> {
  onProgress({ phase: 'saving', fraction: null });
  return ResultAsync.fromPromise(directory.saveFile(archiveUri), toDestinationError);
}

function exportArchive(
  services: BackupServices,
  options: BackupOptions,
  historyField: 'savedAt' | 'sharedAt',
  deliverArchive: (archiveUri: string, summary: BackupSummary) => Promise<Result<void, ExportError>>,
): Promise<Result<BackupSummary, ExportError>> {
  return catchTaskErrors(options.signal, () =>
    runInWorkDirectory(services, async (directoryUri) => {
      const created = await createArchive(services, directoryUri, options);
      if (created.isErr()) return created;
      throwIfAborted(options.signal);

      const summary = created.value;
      const delivered = await deliverArchive(`${directoryUri}/${summary.fileName}`, summary);
      if (delivered.isErr()) return err(delivered.error);

      // The backup exists even when this write fails. Settings then overstates what is new, which is the safe error.
      runInTransaction(services, (transaction) =>
        updateBackupHistories(transaction, summary.residenceIds, { [historyField]: summary.createdAt }),
      );
      return ok(summary);
    }),
  );
}

function toDestinationError(cause: unknown): DestinationError {
  return { type: 'destinationFailed', cause };
}
