import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Manifest } from '@/backup/manifest';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenBody } from '@/components/screen-body';
import { ScreenHeader } from '@/components/screen-header';
import { useAndroidBackHandler } from '@/components/use-android-back-handler';
import type { OpenDatabaseError } from '@/database/open-database';
import { BackupContents } from '@/features/backup/backup-contents';
import { RestoreOutcome } from '@/features/backup/restore-changes';
import { TaskErrorBanner } from '@/features/backup/task-error-banner';
import { TaskProgressCard } from '@/features/backup/task-progress-card';
import type { DeviceServices } from '@/services/device-services';

import { RecoveryOptions } from './recovery-options';
import { useRecovery, type Recovery } from './use-recovery';

const RECOVERY_PHASES = ['checking', 'restoring'] as const;

type RecoveryScreenProps = { services: DeviceServices; error: OpenDatabaseError; onRetry(): void };

/** Shown instead of the router when the database cannot be opened, so it has no `ServicesContext`. */
export function RecoveryScreen({ services, error, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const recovery = useRecovery(services);
  const { backup, outcome } = recovery;

  if (outcome !== null) {
    return (
      <Screen>
        <ScreenBody footer={<Button label={t('backup.restored.viewRecords')} onPress={onRetry} />}>
          <RestoreOutcome summary={outcome} />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      {backup === null ? (
        <RecoveryOptions recovery={recovery} error={error} onRetry={onRetry} />
      ) : (
        <RecoveryConfirmation recovery={recovery} manifest={backup.manifest} />
      )}
    </Screen>
  );
}

function RecoveryConfirmation({
  recovery,
  manifest,
}: {
  recovery: Recovery;
  manifest: Manifest;
}): ReactElement {
  const { t } = useTranslation();
  const { task, confirmRecovery, discardBackup } = recovery;
  const goBack = task.isRunning ? task.cancelTask : discardBackup;

  // No navigator is mounted to handle Android's back button.
  useAndroidBackHandler(true, goBack);

  const footer =
    task.progress === null ? (
      <Button
        label={t('recovery.confirm.action')}
        isBusy={task.isRunning}
        onPress={() => void confirmRecovery()}
      />
    ) : (
      <TaskProgressCard phases={RECOVERY_PHASES} progress={task.progress} onCancel={task.cancelTask} />
    );

  return (
    <>
      <ScreenHeader title={t('backup.restore.title')} onExit={goBack} />
      <ScreenBody footer={footer}>
        {task.error && <TaskErrorBanner error={task.error} />}
        <BackupContents manifest={manifest} />
        <Banner
          icon={TriangleAlert}
          title={t('recovery.confirm.title')}
          message={t('recovery.confirm.message')}
        />
      </ScreenBody>
    </>
  );
}
