import { router } from 'expo-router';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissBackupReminder, loadBackupReminder } from '@/backup/backup-status';
import { Banner } from '@/components/banner';
import { useFeedback } from '@/components/use-feedback';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { routes } from '@/features/navigation/routes';
import { useServices } from '@/services/services-context';

/** Renders nothing unless a reminder is due for the active residence. */
export function BackupReminderCard(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { showSaveError } = useFeedback();
  const reminder = useDatabaseQuery(['backupReminder'], loadBackupReminder);
  if (reminder === null) return null;

  return (
    <Banner
      type="suggestion"
      icon={HardDriveUpload}
      title={
        reminder.type === 'timePointCompleted'
          ? t('backup.reminder.timePointCompleted', { timePoint: t(`terms.timePoint.${reminder.timePoint}`) })
          : t('backup.reminder.manyNewRecords', { count: reminder.newRecordCount })
      }
      message={t('backup.reminder.message')}
      actions={[{ label: t('backup.save.title'), onPress: () => router.navigate(routes.backup()) }]}
      onDismiss={() => dismissBackupReminder(services, reminder.residenceId).orTee(showSaveError)}
    />
  );
}
