import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/use-confirmation';
import { useFeedback } from '@/components/use-feedback';
import type { Database } from '@/services/database-driver';
import { useServices } from '@/services/services-context';

import { countCameraPhotos, discardDraft, loadDraftPhotos } from './draft-storage';

/** Appends a warning to `message` when discarding the draft would delete camera photos. */
export function addCameraWarning(
  t: TFunction,
  database: Database,
  draftKey: string,
  message: string,
): string {
  const count = countCameraPhotos(loadDraftPhotos(database, draftKey));
  return count === 0 ? message : `${message}\n${t('drafts.discard.cameraWarning', { count })}`;
}

/** Returns a function that asks, discards the draft, and resolves with true when the draft is deleted. */
export function useDiscardDraft(): (draftKey: string) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const { showError } = useFeedback();

  return async (draftKey) => {
    const isConfirmed = await requestConfirmation({
      title: t('drafts.discard.title'),
      message: addCameraWarning(t, services.database, draftKey, t('drafts.discard.message')),
      confirmLabel: t('common.discard'),
    });
    if (!isConfirmed) return false;
    return discardDraft(services, draftKey)
      .orTee(() => showError(t('common.deleteFailed')))
      .isOk();
  };
}
