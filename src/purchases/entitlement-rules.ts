import { MS_PER_DAY } from '@/domain/date-time';
import type { Entitlement } from '@/domain/entitlement';
import type { StorePurchase } from '@/services/purchase-service';

/** An empty purchase list can be a stale cache, so it counts only after this long without any other answer. */
export const EMPTY_LIST_GRACE_PERIOD_MS = 3 * MS_PER_DAY;

export type PurchaseState = StorePurchase['state'];

/** Applies the state of one transaction. Idempotent, since the store may deliver a transaction several times. */
export function applyPurchaseState(entitlement: Entitlement, state: PurchaseState): Entitlement {
  switch (state) {
    case 'purchased':
      return { ...entitlement, owned: true, isPending: false, emptySince: null };
    case 'pending':
      return { ...entitlement, isPending: !entitlement.owned, emptySince: null };
    case 'revoked':
      return { ...entitlement, owned: false };
  }
}

/** Applies the result of a successful check: the state of every transaction that the store lists for the product. */
export function applyPurchaseList(
  entitlement: Entitlement,
  states: PurchaseState[],
  checkedAt: Date,
): Entitlement {
  const checked = { ...entitlement, lastCheckedAt: checkedAt.toISOString() };
  if (states.includes('purchased')) return applyPurchaseState(checked, 'purchased');

  const afterRevocation = states.includes('revoked') ? applyPurchaseState(checked, 'revoked') : checked;
  if (states.includes('pending')) return applyPurchaseState(afterRevocation, 'pending');
  return applyEmptyList(afterRevocation, checkedAt);
}

/** Also expires `isPending`: the App Store lists no Ask to Buy request and sends no event when one is declined. */
function applyEmptyList(entitlement: Entitlement, checkedAt: Date): Entitlement {
  const emptySince = entitlement.emptySince ?? checkedAt.toISOString();
  const isWithinGracePeriod = checkedAt.getTime() - Date.parse(emptySince) < EMPTY_LIST_GRACE_PERIOD_MS;
  if (isWithinGracePeriod) return { ...entitlement, emptySince };
  return { ...entitlement, owned: false, isPending: false, emptySince };
}
