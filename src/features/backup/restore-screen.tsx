import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasChanges } from '@/backup/restore-backup';
import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { useInitialRoute } from '@/features/navigation/use-initial-route';

import { BackupContents } from './backup-contents';
import { FactList } from './fact-list';
import { RestoreChanges, RestoreOutcome } from './restore-changes';
import { TaskErrorBanner } from './task-error-banner';
import { TaskHeading } from './task-heading';
import { TaskProgressCard } from './task-progress-card';
import { useRestore, type Restore } from './use-restore';

const OPEN_PHASES = ['opening', 'checking'] as const;
const RESTORE_PHASES = ['checking', 'restoring'] as const;

const NOTES = [
  { key: 'preview', icon: Eye },
  { key: 'additive', icon: ShieldCheck },
  { key: 'repair', icon: Wrench },
] as const;

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const restore = useRestore();
  const { task, preview, outcome } = restore;
  const initialRoute = useInitialRoute();
  const openInitialRoute = (): void => router.dismissTo(initialRoute);

  if (outcome !== null) {
    return (
      <Screen>
        <ScreenHeader title={t('backup.restore.title')} exitType="close" onExit={openInitialRoute} />
        <ScreenBody footer={<Button label={t('backup.restored.viewRecords')} onPress={openInitialRoute} />}>
          <RestoreOutcome summary={outcome} />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('backup.restore.title')} />
      {/* The key scrolls back to the top for each step and each error. */}
      <ScreenBody
        key={`${preview?.backup.directoryUri}:${task.error?.type}`}
        footer={<RestoreActions {...restore} />}
      >
        {task.error && <TaskErrorBanner error={task.error} />}
        {preview === null ? (
          <RestoreIntroduction />
        ) : (
          <>
            <BackupContents manifest={preview.backup.manifest} />
            <RestoreChanges summary={preview.summary} stage="planned" />
            <InlineMessage type="hint" message={t('backup.restore.notes.additive.description')} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

function RestoreIntroduction(): ReactElement {
  const { t } = useTranslation();
  const notes = NOTES.map(({ key, icon }) => ({
    key,
    icon,
    label: t(`backup.restore.notes.${key}.label`),
    description: t(`backup.restore.notes.${key}.description`),
  }));
  return (
    <>
      <TaskHeading
        icon={ArchiveRestore}
        title={t('backup.restore.heading')}
        message={t('backup.restore.message')}
      />
      <FactList facts={notes} />
    </>
  );
}

function RestoreActions({ task, preview, chooseFile, confirmRestore }: Restore): ReactElement {
  const { t } = useTranslation();
  if (task.progress !== null) {
    return (
      <TaskProgressCard
        phases={preview === null ? OPEN_PHASES : RESTORE_PHASES}
        progress={task.progress}
        onCancel={task.cancelTask}
      />
    );
  }
  if (preview === null) {
    return (
      <Button
        label={t('backup.restore.chooseFile')}
        icon={FolderOpen}
        isBusy={task.isRunning}
        onPress={() => void chooseFile()}
      />
    );
  }
  return (
    <>
      {hasChanges(preview.summary) ? (
        <Button
          label={t('backup.restore.confirm')}
          isBusy={task.isRunning}
          onPress={() => void confirmRestore()}
        />
      ) : (
        <Button label={t('common.done')} onPress={navigateBack} />
      )}
      <Button
        label={t('backup.restore.chooseAnotherFile')}
        variant="plain"
        isDisabled={task.isRunning}
        onPress={() => void chooseFile()}
      />
    </>
  );
}
