import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { toLocalDate } from '@/domain/date-time';
import { routes } from '@/features/navigation/routes';
import { formatDate } from '@/i18n/formatters';
import { useLanguage } from '@/i18n/use-language';

import { useBackupStatus } from './use-backup-status';

/** Two rows for a ListGroup of Settings. */
export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { lastSavedAt, changedRecordCount } = useBackupStatus();
  return (
    <>
      <ListRow
        icon={HardDriveUpload}
        label={t('backup.save.title')}
        description={
          lastSavedAt === null
            ? t('backup.row.neverSaved')
            : t('backup.row.lastSaved', { date: formatDate(toLocalDate(new Date(lastSavedAt)), language) })
        }
        value={
          changedRecordCount === 0 ? undefined : t('backup.row.newRecordCount', { count: changedRecordCount })
        }
        onPress={() => router.navigate(routes.backup())}
      />
      <ListRow
        icon={ArchiveRestore}
        label={t('backup.restore.title')}
        onPress={() => router.navigate(routes.restore())}
      />
    </>
  );
}
