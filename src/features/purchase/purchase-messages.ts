import type { TFunction } from 'i18next';
import type { Result } from 'neverthrow';

import type { PurchaseOutcome } from '@/purchases/purchase-flows';
import type { PurchaseError } from '@/purchases/sync-entitlement';

export type StoreAction = 'purchase' | 'restore';

export type PurchaseMessage = {
  toastTitle: string;
  toastType: 'success' | 'error' | 'info';
  /** The next step. It stays on the screen, since a toast is brief and Android truncates it. */
  hint: string | null;
};

export function getPurchaseMessage(
  t: TFunction,
  action: StoreAction,
  result: Result<PurchaseOutcome, PurchaseError>,
): PurchaseMessage {
  return result.match(
    (outcome) => ({
      toastTitle: t(`purchase.outcome.${outcome}`),
      toastType: outcome === 'purchased' || outcome === 'restored' ? 'success' : 'info',
      hint: outcome === 'notFound' ? t('purchase.hint.notFound') : null,
    }),
    (error) => getErrorMessage(t, action, error),
  );
}

function getErrorMessage(t: TFunction, action: StoreAction, { type }: PurchaseError): PurchaseMessage {
  const isRestore = action === 'restore';
  if (type === 'cancelled') {
    const toastTitle = t(isRestore ? 'purchase.failure.restoreCancelled' : 'purchase.failure.cancelled');
    return { toastTitle, toastType: 'error', hint: null };
  }

  const hasSpecificMessage =
    type === 'unreachable' || type === 'productUnavailable' || type === 'databaseFailed';
  const genericKey = isRestore ? 'restoreFailed' : 'failed';
  const key = hasSpecificMessage ? type : genericKey;
  return { toastTitle: t(`purchase.failure.${key}`), toastType: 'error', hint: t(`purchase.hint.${key}`) };
}
