import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';

type Feedback = {
  showSuccess(title: string): void;
  showError(title: string): void;
  /** Takes no message, so that it can be passed to `Result.orTee`. */
  showSaveError(): void;
};

/** Returns functions that show a toast with the matching haptic. */
export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { haptics, toaster } = useServices();

  function showOutcome(title: string, type: 'success' | 'error'): void {
    haptics.playHaptic(type);
    toaster.showToast(title, type);
  }

  return {
    showSuccess: (title) => showOutcome(title, 'success'),
    showError: (title) => showOutcome(title, 'error'),
    showSaveError: () => showOutcome(t('common.saveFailed'), 'error'),
  };
}
