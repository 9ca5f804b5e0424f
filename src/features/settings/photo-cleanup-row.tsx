import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { useFeedback } from '@/components/use-feedback';
import { processPendingFileDeletions } from '@/photos/file-cleanup';
import { useServices } from '@/services/services-context';

export function PhotoCleanupRow({ pendingCount }: { pendingCount: number }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess, showError } = useFeedback();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryCleanup(): Promise<void> {
    setIsRetrying(true);
    const failedCount = await processPendingFileDeletions(services);
    setIsRetrying(false);
    if (failedCount.isOk() && failedCount.value === 0) showSuccess(t('settings.cleanup.succeeded'));
    else showError(t('settings.cleanup.failed'));
  }

  return (
    <ListRow
      type="action"
      icon={RefreshCw}
      label={t('settings.cleanup.label')}
      value={
        pendingCount === 0
          ? t('settings.cleanup.nonePending')
          : t('settings.cleanup.pendingCount', { count: pendingCount })
      }
      isBusy={isRetrying}
      onPress={() => void retryCleanup()}
    />
  );
}
