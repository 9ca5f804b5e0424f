import History from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n/use-language';

import { formatTimestamp } from './backup-labels';
import { FactList, type Fact } from './fact-list';
import { useBackupStatus } from './use-backup-status';

export function BackupHistoryList(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { lastSavedAt, lastSharedAt, changedRecordCount } = useBackupStatus();

  const facts: Fact[] = [
    {
      key: 'saved',
      icon: History,
      label: t('backup.history.lastSaved'),
      value: lastSavedAt === null ? t('backup.history.never') : formatTimestamp(lastSavedAt, language),
    },
  ];
  if (lastSavedAt !== null) {
    facts.push({
      key: 'changed',
      icon: NotebookPen,
      label: t('backup.history.changedSince'),
      value: t('common.recordCount', { count: changedRecordCount }),
    });
  }
  if (lastSharedAt !== null) {
    facts.push({
      key: 'shared',
      icon: Share,
      label: t('backup.history.sharedAt', { time: formatTimestamp(lastSharedAt, language) }),
      description: t('backup.history.shareUnconfirmed'),
    });
  }
  return <FactList facts={facts} />;
}
