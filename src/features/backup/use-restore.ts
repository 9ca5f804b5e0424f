import { err, type Result } from 'neverthrow';
import { useState } from 'react';

import type { TaskOptions } from '@/backup/backup-task';
import { closeBackup, openBackup, type OpenBackupError, type OpenedBackup } from '@/backup/open-backup';
import {
  previewRestore,
  restoreBackup,
  type RestoreError,
  type RestoreSummary,
} from '@/backup/restore-backup';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

import { useBackupTask, type BackupTask } from './use-backup-task';
import { useOpenedBackup } from './use-opened-backup';

type RestorePreview = { backup: OpenedBackup; summary: RestoreSummary };

export type Restore = {
  task: BackupTask<OpenBackupError | RestoreError>;
  /** Set from the validation of a file until its restore succeeds. */
  preview: RestorePreview | null;
  outcome: RestoreSummary | null;
  chooseFile(): Promise<void>;
  confirmRestore(): Promise<void>;
};

export function useRestore(): Restore {
  const services = useServices();
  const task = useBackupTask<OpenBackupError | RestoreError>(services);
  const [preview, setPreview] = useOpenedBackup<RestorePreview>(services.fileStorage);
  const [outcome, setOutcome] = useState<RestoreSummary | null>(null);

  async function chooseFile(): Promise<void> {
    // Frees the space of the previous copy before the next is made.
    setPreview(null);
    const nextPreview = await task.runTask((options) => openAndPreview(services, options));
    if (nextPreview !== null) setPreview(nextPreview);
  }

  async function confirmRestore(): Promise<void> {
    if (preview === null) return;
    const summary = await task.runTask((options) => restoreBackup(services, preview.backup, options));
    if (summary === null) return;
    services.haptics.playHaptic('success');
    setOutcome(summary);
    setPreview(null);
  }

  return { task, preview, outcome, chooseFile, confirmRestore };
}

async function openAndPreview(
  services: Services,
  options: TaskOptions,
): Promise<Result<RestorePreview, OpenBackupError | RestoreError>> {
  const backup = await openBackup(services, options);
  if (backup.isErr()) return err(backup.error);
  const summary = await previewRestore(services, backup.value, options);
  if (summary.isErr()) closeBackup(services.fileStorage, backup.value);
  return summary.map((value) => ({ backup: backup.value, summary: value }));
}
