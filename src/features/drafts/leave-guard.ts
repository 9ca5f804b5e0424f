import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/components/use-feedback';
import { useServices } from '@/services/services-context';

import { discardDraft } from './draft-storage';
import { addCameraWarning } from './use-discard-draft';
import type { DraftSession } from './use-draft-session';

type LeaveGuardProps = { session: DraftSession; hasFormChanges: boolean };

/** While mounted, asks before the close button, Android's back button or the iOS swipe leaves unsaved work. */
export function LeaveGuard({ session, hasFormChanges }: LeaveGuardProps): null {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const { draftKey, deleteUnusedDraft } = session;
  const hasUnsavedWork = hasFormChanges || session.photos.length > 0 || session.hasPhotosInProgress;

  function keepDraft(): boolean {
    if (!session.storeContent()) return false;
    // Drafts are stored silently, and the Board lists them.
    services.notifyCommit();
    return true;
  }

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const choice = await services.dialogs.showDialog({
      title: t('drafts.leave.title'),
      message: addCameraWarning(t, services.database, draftKey, t('drafts.leave.message')),
      buttons: [
        { label: t('common.keepEditing'), value: null, style: 'cancel' },
        { label: t('common.discard'), value: 'discard', style: 'destructive' },
        { label: t('drafts.leave.keep'), value: 'keep' },
      ],
    });
    if (choice === null) return;
    session.picker.cancelImport();
    if (choice === 'keep' && !keepDraft()) return;
    // A failure does not hold the user on the screen: the Board offers the draft again.
    if (choice === 'discard')
      discardDraft(services, draftKey).orTee(() => showError(t('common.deleteFailed')));
    navigation.dispatch(data.action);
  });

  // An unmount would be the wrong trigger: Android can destroy the activity
  // while the picker is open, and the selection then needs the draft.
  useEffect(() => {
    if (hasUnsavedWork) return;
    return navigation.addListener('beforeRemove', deleteUnusedDraft);
  }, [hasUnsavedWork, navigation, deleteUnusedDraft]);

  return null;
}
