import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import { listPendingCaptures, listPendingCapturesOfDraft } from '@/database/pending-captures';
import { useDatabaseQuery } from '@/features/data/use-database-query';
import { discardCaptures, getCaptureFailures, retryPendingCaptures } from '@/photos/capture-queue';
import { useServices } from '@/services/services-context';

/** Renders nothing unless shots failed to import. `draftKey` limits it to the shots of one draft. */
export function PendingCaptureBanner({ draftKey }: { draftKey?: string }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const { showError } = useFeedback();
  const { unsavedCount, unreadableCaptures } = useDatabaseQuery(
    ['captureFailures', draftKey],
    ({ database }) =>
      getCaptureFailures(
        services,
        draftKey === undefined
          ? listPendingCaptures(database)
          : listPendingCapturesOfDraft(database, draftKey),
      ),
  );

  async function retryImport(): Promise<void> {
    await retryPendingCaptures(services);
    const { isBlocked, unreadableIds } = services.captureQueue;
    if (isBlocked || unreadableIds.size > 0) showError(t('common.saveFailed'));
  }

  async function discardUnreadableShots(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('capture.unreadable.discardTitle', { count: unreadableCaptures.length }),
      message: t('capture.unreadable.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed)
      discardCaptures(services, unreadableCaptures).orTee(() => showError(t('common.deleteFailed')));
  }

  const retryAction = { label: t('common.retry'), onPress: () => void retryImport() };
  if (unsavedCount > 0) {
    return (
      <Banner
        type="error"
        icon={HardDrive}
        title={t('capture.unsaved.title', { count: unsavedCount })}
        message={t('capture.unsaved.message')}
        actions={[retryAction]}
      />
    );
  }
  if (unreadableCaptures.length === 0) return null;
  return (
    <Banner
      icon={ImageOff}
      title={t('capture.unreadable.title', { count: unreadableCaptures.length })}
      message={t('capture.unreadable.message')}
      actions={[retryAction, { label: t('common.discard'), onPress: () => void discardUnreadableShots() }]}
    />
  );
}
