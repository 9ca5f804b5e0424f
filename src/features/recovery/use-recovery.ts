import { useState } from 'react';

import { openBackup, type OpenBackupError, type OpenedBackup } from '@/backup/open-backup';
import { recoverFromBackup } from '@/backup/recover-from-backup';
import type { RestoreError, RestoreSummary } from '@/backup/restore-backup';
import type { RawDataError } from '@/backup/save-raw-data';
import { useBackupTask, type BackupTask } from '@/features/backup/use-backup-task';
import { useOpenedBackup } from '@/features/backup/use-opened-backup';
import { useRawDataExport, type RawDataExport } from '@/features/backup/use-raw-data-export';
import type { DeviceServices } from '@/services/device-services';

type RecoveryError = OpenBackupError | RestoreError | RawDataError;

export type Recovery = {
  task: BackupTask<RecoveryError>;
  rawDataExport: RawDataExport;
  /** A valid backup that awaits confirmation. */
  backup: OpenedBackup | null;
  outcome: RestoreSummary | null;
  chooseBackup(): Promise<void>;
  discardBackup(): void;
  confirmRecovery(): Promise<void>;
};

export function useRecovery(services: DeviceServices): Recovery {
  const task = useBackupTask<RecoveryError>(services);
  const rawDataExport = useRawDataExport(services, task.runTask);
  const [selection, setSelection] = useOpenedBackup(services.fileStorage);
  const [outcome, setOutcome] = useState<RestoreSummary | null>(null);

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
  return { task, rawDataExport, backup, outcome, chooseBackup, discardBackup, confirmRecovery };
}
