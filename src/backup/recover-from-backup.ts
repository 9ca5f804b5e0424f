import { err, type Result } from 'neverthrow';

import { setDatabaseAside, type DatabaseFileServices } from '@/database/database-files';
import { openDatabase } from '@/database/open-database';
import { runInSilentTransaction } from '@/database/transaction';

import { catchTaskErrors, throwIfAborted, type ArchiveServices, type TaskOptions } from './backup-task';
import { checkFreeSpace, sumSizeBytes } from './limits';
import type { BackupArchive } from './read-archive';
import { mergeRows, type RestoreError, type RestoreSummary } from './restore-backup';
import { planFiles, restoreFiles } from './restore-files';

/**
 * Restores `backup` into a new database when the stored one cannot be opened. Deletes no database and no photo.
 * The stored database is set aside only after the files are in place, so a cancellation leaves it where it is.
 */
export function recoverFromBackup(
  services: ArchiveServices & DatabaseFileServices,
  backup: BackupArchive,
  options: TaskOptions,
): Promise<Result<RestoreSummary, RestoreError>> {
  return catchTaskErrors<RestoreSummary, RestoreError>(options.signal, async () => {
    const { intactFileUris, requiredEntries } = await planFiles(services.fileStorage, backup, options);
    const freeSpace = checkFreeSpace(services.fileStorage, sumSizeBytes(requiredEntries));
    if (freeSpace.isErr()) return err(freeSpace.error);

    const restoredFileUris = await restoreFiles(services, backup.archiveUri, requiredEntries, options);
    throwIfAborted(options.signal);

    await setDatabaseAside(services, services.system.createId());
    const connection = await openDatabase(services);
    if (connection.isErr()) return err({ type: 'databaseFailed', cause: connection.error.cause });

    const summary = runInSilentTransaction(connection.value, (transaction) =>
      mergeRows(transaction, backup.manifest, { intactFileUris, restoredFileUris }),
    );
    connection.value.close();
    return summary;
  });
}
