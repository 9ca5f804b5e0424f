import { useEffect } from 'react';

import { deleteStaleWorkDirectories } from '@/backup/work-directory';
import { useForegroundEffect } from '@/components/use-foreground-effect';
import { usePurchaseSync } from '@/features/purchase/use-purchase-sync';
import { retryPendingCaptures } from '@/photos/capture-queue';
import { processPendingFileDeletions } from '@/photos/file-cleanup';
import { importInterruptedPick } from '@/photos/pick-photos';
import { recoverInterruptedShot } from '@/photos/recover-shot';
import { deleteStaleTemporaryFiles } from '@/photos/temporary-files';
import { removeExpiredExports } from '@/services/export-files';
import { useServices } from '@/services/services-context';

/** Resumes the work that the previous process left unfinished. None of it delays the first screen. */
export function useLaunchTasks(): void {
  const services = useServices();
  usePurchaseSync();

  useEffect(() => {
    deleteStaleWorkDirectories(services.fileStorage);
    recoverInterruptedShot(services);
    deleteStaleTemporaryFiles(services.fileStorage);
    void processPendingFileDeletions(services);
    removeExpiredExports(services);
  }, [services]);

  useForegroundEffect(() => {
    void retryPendingCaptures(services);
    void importInterruptedPick(services);
  });
}
