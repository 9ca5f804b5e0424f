import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';

type Confirmation = { title: string; message?: string; confirmLabel: string; cancelLabel?: string };

/** Returns a function that asks before a destructive action and resolves with true when the user confirms. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel }) => {
    const isConfirmed = await dialogs.showDialog({
      title,
      message,
      buttons: [
        { label: cancelLabel ?? t('common.cancel'), value: false, style: 'cancel' },
        { label: confirmLabel, value: true, style: 'destructive' },
      ],
    });
    return isConfirmed === true;
  };
}

/** `useConfirmation` for leaving a form whose changes are not stored. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discardChanges'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    });
}
