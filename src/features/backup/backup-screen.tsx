import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Laptop from 'lucide-react-native/icons/laptop';
import Layers from 'lucide-react-native/icons/layers';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { navigateBack } from '@/components/navigate-back';
import { OptionList } from '@/components/option-sheet';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { formatFileSize } from '@/i18n/formatters';

import { BackupHistoryList } from './backup-history-list';
import { BackupOutcome } from './backup-outcome';
import { BackupScopeCard } from './backup-scope-card';
import { FactList } from './fact-list';
import { SetAsideData } from './set-aside-data';
import { TaskErrorBanner } from './task-error-banner';
import { TaskProgressCard } from './task-progress-card';
import { useBackupExport, type BackupExport } from './use-backup-export';
import { RAW_DATA_PHASES } from './use-raw-data-export';

const EXPORT_PHASES = ['checking', 'archiving', 'verifying', 'saving'] as const;

const NOTES = [
  { key: 'location', icon: Smartphone },
  { key: 'computer', icon: Laptop },
  { key: 'password', icon: LockOpen },
] as const;

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const backupExport = useBackupExport();
  const { outcome, residenceChoices, task, clearOutcome } = backupExport;

  return (
    <Screen>
      <ScreenHeader title={t('backup.save.title')} />
      {outcome === null ? (
        // The key scrolls back to the top, where an error appears.
        <ScreenBody key={task.error?.type ?? 'form'} footer={<BackupActions {...backupExport} />}>
          <BackupForm {...backupExport} />
        </ScreenBody>
      ) : (
        <ScreenBody
          footer={
            <>
              <Button label={t('common.done')} onPress={navigateBack} />
              {(residenceChoices.length > 0 || outcome.destination === 'shareSheet') && (
                <Button label={t('backup.save.another')} variant="plain" onPress={clearOutcome} />
              )}
            </>
          }
        >
          <BackupOutcome {...outcome} />
        </ScreenBody>
      )}
    </Screen>
  );
}

function BackupForm({
  task,
  scope,
  unsavedPhotoCount,
  residenceChoices,
  residenceId,
  isResidenceOverLimit,
  rawDataExport,
  selectResidence,
}: BackupExport): ReactElement {
  const { t } = useTranslation();
  const residenceOptions = residenceChoices.map(({ id, name, sizeBytes }) => ({
    value: id,
    label: name,
    detail: formatFileSize(sizeBytes),
  }));
  const notes = NOTES.map(({ key, icon }) => ({
    key,
    icon,
    label: t(`backup.save.notes.${key}.label`),
    description: t(`backup.save.notes.${key}.description`),
  }));
  return (
    <>
      {task.error && <TaskErrorBanner error={task.error} />}
      {(residenceId !== null || isResidenceOverLimit) && (
        <Banner
          icon={Layers}
          title={t('backup.save.overLimit.title')}
          message={t(
            isResidenceOverLimit
              ? 'backup.save.overLimit.splitResidence'
              : 'backup.save.overLimit.chooseResidence',
          )}
        />
      )}
      {residenceId !== null && (
        <OptionList options={residenceOptions} value={residenceId} onSelect={selectResidence} />
      )}
      <BackupScopeCard scope={scope} />
      {unsavedPhotoCount > 0 && (
        <Banner
          icon={FilePenLine}
          title={t('backup.save.unsavedPhotos.title', { count: unsavedPhotoCount })}
          message={t('backup.save.unsavedPhotos.message')}
        />
      )}
      <BackupHistoryList />
      {rawDataExport && <SetAsideData rawDataExport={rawDataExport} isDisabled={task.isRunning} />}
      <SectionLabel label={t('backup.save.notes.title')} />
      <FactList facts={notes} />
    </>
  );
}

function BackupActions({ task, rawDataExport, exportBackup }: BackupExport): ReactElement {
  const { t } = useTranslation();
  const phases = rawDataExport?.isRunning ? RAW_DATA_PHASES : EXPORT_PHASES;
  if (task.progress !== null)
    return <TaskProgressCard phases={phases} progress={task.progress} onCancel={task.cancelTask} />;
  return (
    <>
      <Button
        label={t('backup.save.toDirectory')}
        icon={FolderDown}
        isDisabled={task.isRunning}
        onPress={() => void exportBackup('directory')}
      />
      <Button
        label={t('backup.save.share')}
        icon={Share}
        variant="secondary"
        isDisabled={task.isRunning}
        onPress={() => void exportBackup('shareSheet')}
      />
    </>
  );
}
