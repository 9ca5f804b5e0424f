import { deleteStaleWorkDirectories } from '@/backup/work-directory';
import { processPendingFileDeletions } from '@/photos/file-cleanup';
import { recoverInterruptedShot } from '@/photos/recover-shot';
import { deleteStaleTemporaryFiles } from '@/photos/temporary-files';
import { deleteExpiredExports } from '@/services/export-files';
import type { Services } from '@/services/services';

/** Cleans up after the previous process. Runs once per process, before any import, report or backup starts. */
export function runLaunchTasks(services: Services): void {
  deleteStaleWorkDirectories(services.fileStorage);
  recoverInterruptedShot(services);
  deleteStaleTemporaryFiles(services.fileStorage);
  void processPendingFileDeletions(services);
  deleteExpiredExports(services);
}
