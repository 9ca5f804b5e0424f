import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { InlineMessage } from '@/components/inline-message';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ScreenBody } from '@/components/screen-body';
import { SectionLabel } from '@/components/section-label';
import type { OpenDatabaseError } from '@/database/open-database';
import { TaskErrorBanner } from '@/features/backup/task-error-banner';
import { TaskHeading } from '@/features/backup/task-heading';
import { TaskProgressCard } from '@/features/backup/task-progress-card';
import { RAW_DATA_PHASES } from '@/features/backup/use-raw-data-export';

import type { Recovery } from './use-recovery';

const OPEN_PHASES = ['opening'] as const;

type RecoveryOptionsProps = { recovery: Recovery; error: OpenDatabaseError; onRetry(): void };

/** The first step of the recovery screen: retry, save the raw data, or choose a backup. */
export function RecoveryOptions({ recovery, error, onRetry }: RecoveryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { task, rawDataExport, chooseBackup } = recovery;
  const { fileNames: rawDataFileNames, exportRawData } = rawDataExport;
  // Each failed attempt produces a new error object.
  const [retriedError, setRetriedError] = useState<OpenDatabaseError | null>(null);
  const isRetrying = retriedError === error;
  const isBusy = isRetrying || task.isRunning;

  function retryStartup(): void {
    setRetriedError(error);
    onRetry();
  }

  const footer =
    task.progress === null ? (
      <>
        {retriedError !== null && !isRetrying && (
          <InlineMessage type="error" message={t('recovery.retryFailed')} />
        )}
        <Button
          label={t('common.retry')}
          isBusy={isRetrying}
          isDisabled={task.isRunning}
          onPress={retryStartup}
        />
      </>
    ) : (
      <TaskProgressCard
        phases={rawDataExport.isRunning ? RAW_DATA_PHASES : OPEN_PHASES}
        progress={task.progress}
        onCancel={task.cancelTask}
      />
    );

  return (
    // The key scrolls back to the top, where the result of a task appears.
    <ScreenBody key={task.error?.type ?? rawDataFileNames.join()} footer={footer}>
      <TaskHeading
        type="outcome"
        icon={LifeBuoy}
        title={t('recovery.title')}
        message={t(`recovery.cause.${error.type}`)}
      />
      {task.error && <TaskErrorBanner error={task.error} />}
      {rawDataFileNames.length > 0 && (
        <Banner icon={Check} title={t('recovery.rawData.saved')} message={rawDataFileNames.join('\n')} />
      )}
      <SectionLabel label={t('recovery.options')} />
      <ListGroup>
        <ListRow
          icon={FolderDown}
          label={t('recovery.rawData.label')}
          description={t('recovery.rawData.description')}
          isDisabled={isBusy}
          onPress={() => void exportRawData()}
        />
        <ListRow
          icon={ArchiveRestore}
          label={t('backup.restore.title')}
          description={t('recovery.restoreDescription')}
          isDisabled={isBusy}
          onPress={() => void chooseBackup()}
        />
      </ListGroup>
      <InlineMessage type="hint" message={t('recovery.keepInstalled')} />
      <AppText selectable variant="caption" color="textSecondary" isCentered numberOfLines={3}>
        {t('recovery.details', { details: String(error.cause) })}
      </AppText>
    </ScreenBody>
  );
}
