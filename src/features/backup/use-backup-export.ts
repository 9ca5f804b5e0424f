import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupSummary } from '@/backup/create-archive';
import { saveBackup, shareBackup, type ExportError } from '@/backup/export-backup';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { useServices } from '@/services/services-context';

import { loadBackupOverview, type BackupOverview, type BackupScope } from './load-backup-overview';
import { useBackupTask, type BackupTask } from './use-backup-task';
import { useRawDataExport, type RawDataExport } from './use-raw-data-export';

type Destination = 'directory' | 'shareSheet';

export type ExportOutcome = { destination: Destination; summary: BackupSummary };

export type BackupExport = {
  task: BackupTask<ExportError>;
  scope: BackupScope;
  unsavedPhotoCount: number;
  /** Empty unless the data is too large for one backup. */
  residenceChoices: BackupOverview['residences'];
  /** Null means every residence. */
  residenceId: string | null;
  /** True when the last attempt held one residence and still exceeded a limit. */
  isResidenceOverLimit: boolean;
  outcome: ExportOutcome | null;
  /** Null unless a recovery has set data aside. */
  rawDataExport: RawDataExport | null;
  selectResidence(residenceId: string): void;
  exportBackup(destination: Destination): Promise<void>;
  clearOutcome(): void;
};

export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const services = useServices();
  const overview = useDatabaseQuery(['backupOverview'], loadBackupOverview);
  const task = useBackupTask<ExportError>(services);
  const rawDataExport = useRawDataExport(services, task.runTask);
  const [selectedResidenceId, setSelectedResidenceId] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<ExportOutcome | null>(null);

  // The overview estimates the photos only, so an oversized manifest shows first as the error of an attempt.
  const hasLimitError = task.error?.type === 'limitExceeded';
  const isOverLimit = overview.isOverLimit || hasLimitError || selectedResidenceId !== null;
  const residenceChoices = isOverLimit && overview.residences.length > 1 ? overview.residences : [];
  const residence = residenceChoices.find(({ id }) => id === selectedResidenceId) ?? residenceChoices[0];
  const residenceId = residence?.id ?? null;

  function selectResidence(id: string): void {
    task.clearError();
    setSelectedResidenceId(id);
  }

  async function exportBackup(destination: Destination): Promise<void> {
    setSelectedResidenceId(residenceId);
    const deliverBackup = destination === 'directory' ? saveBackup : shareBackup;
    const summary = await task.runTask((options) => deliverBackup(services, { ...options, residenceId, t }));
    if (summary === null) return;
    if (destination === 'directory') services.haptics.playHaptic('success');
    setOutcome({ destination, summary });
  }

  return {
    task,
    scope: residence ?? overview.allResidences,
    unsavedPhotoCount: overview.unsavedPhotoCount,
    residenceChoices,
    residenceId,
    isResidenceOverLimit: hasLimitError && (selectedResidenceId !== null || overview.residences.length === 1),
    outcome,
    rawDataExport: overview.hasSetAsideData ? rawDataExport : null,
    selectResidence,
    exportBackup,
    clearOutcome: () => setOutcome(null),
  };
}
