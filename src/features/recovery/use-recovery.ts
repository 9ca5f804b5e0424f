import { useState } from 'react';

import { openBackup, type OpenBackupError, type OpenedBackup } from '@/backup/open-backup';
import { recoverFromBackup } from '@/backup/recover-from-backup';
import type { RestoreError, RestoreSummary } from '@/backup/restore-backup';
import { saveRawData, type RawDataError } from '@/backup/save-raw-data';
import { useBackupTask, type BackupTask } from '@/features/backup/use-backup-task';
import { useOpenedBackup } from '@/features/backup/use-opened-backup';
import type { DeviceServices } from '@/services/device-services';

type RecoveryError = OpenBackupError | RestoreError | RawDataError;

export type Recovery = {
  task: BackupTask<RecoveryError>;
  /** The files that "Save the raw data" wrote. Empty until it succeeds. */
  rawDataFileNames: string[];
  /** A valid backup that awaits confirmation. */
  backup: OpenedBackup | null;
  outcome: RestoreSummary | null;
  exportRawData(): Promise<void>;
  chooseBackup(): Promise<void>;
  discardBackup(): void;
  confirmRecovery(): Promise<void>;
};

export function useRecovery(services: DeviceServices): Recovery {
  const task = useBackupTask<RecoveryError>(services);
  const [rawDataFileNames, setRawDataFileNames] = useState<string[]>([]);
  const [selection, setSelection] = useOpenedBackup(services.fileStorage);
  const [outcome, setOutcome] = useState<RestoreSummary | null>(null);

  async function exportRawData(): Promise<void> {
    const fileNames = await task.runTask((options) => saveRawData(services, options));
    if (fileNames === null) return;
    services.haptics.playHaptic('success');
    setRawDataFileNames(fileNames);
  }

  async function chooseBackup(): Promise<void> {
    const backup = await task.runTask((options) => openBackup(services, options));
    if (backup !== null) setSelection({ backup });
  }

  function discardBackup(): void {
    task.clearError();
    setSelection(null);
  }

  async function confirmRecovery(): Promise<void> {
    if (selection === null) return;
    const summary = await task.runTask((options) => recoverFromBackup(services, selection.backup, options));
    if (summary === null) return;
    services.haptics.playHaptic('success');
    setOutcome(summary);
    setSelection(null);
  }

  const backup = selection?.backup ?? null;
  return {
    task,
    rawDataFileNames,
    backup,
    outcome,
    exportRawData,
    chooseBackup,
    discardBackup,
    confirmRecovery,
  };
}
