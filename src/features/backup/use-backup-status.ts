import { loadBackupStatus, type BackupStatus } from '@/backup/backup-status';
import { useDatabaseQuery } from '@/features/data/use-database-query';

export function useBackupStatus(): BackupStatus {
  return useDatabaseQuery(['backupStatus'], loadBackupStatus);
}
