import { useState } from 'react';

import { saveRawData, type RawDataError, type RawDataServices } from '@/backup/save-raw-data';
import type { DeviceServices } from '@/services/device-services';

import type { BackupTask } from './use-backup-task';

export const RAW_DATA_PHASES = ['archiving', 'saving'] as const;

export type RawDataExport = {
  isRunning: boolean;
  /** The files that the last successful export wrote. */
  fileNames: string[];
  exportRawData(): Promise<void>;
};

/** Uses the screen's `runTask`, because the archiver cancels whichever task it is running. */
export function useRawDataExport(
  services: RawDataServices & Pick<DeviceServices, 'haptics'>,
  runTask: BackupTask<RawDataError>['runTask'],
): RawDataExport {
  const [isRunning, setIsRunning] = useState(false);
  const [fileNames, setFileNames] = useState<string[]>([]);

  async function exportRawData(): Promise<void> {
    const savedFileNames = await runTask((options) => {
      setIsRunning(true);
      return saveRawData(services, options).finally(() => setIsRunning(false));
    });
    if (savedFileNames === null) return;
    services.haptics.playHaptic('success');
    setFileNames(savedFileNames);
  }

  return { isRunning, fileNames, exportRawData };
}
