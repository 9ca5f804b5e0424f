import type { Result } from 'neverthrow';

import { getEntitlement, setEntitlement } from '@/database/entitlements';
import { runInSilentTransaction, type DatabaseError, type DatabaseServices } from '@/database/transaction';
import type { Entitlement } from '@/domain/entitlement';
import { PDF_EXPORT_PRODUCT_ID, type StoreError, type StorePurchase } from '@/services/purchase-service';
import type { Services } from '@/services/services';

import { applyPurchaseList, applyPurchaseState } from './entitlement-rules';

export type PurchaseServices = DatabaseServices & Pick<Services, 'purchaseService' | 'system'>;

export type PurchaseError = StoreError | DatabaseError;

/** Registers the handler of the store's updates. Returns the function that unsubscribes. */
export function subscribeToPurchases(services: PurchaseServices): () => void {
  return services.purchaseService.subscribeToPurchaseUpdates((purchase) => {
    if (purchase.productId !== PDF_EXPORT_PRODUCT_ID) return;
    // After a failed write the transaction stays unfinished, and the next `verifyEntitlement` retries it.
    recordPurchase(services, purchase);
    // The user may have bought the product again since the refunded transaction.
    if (purchase.state === 'revoked') void verifyEntitlement(services);
  });
}

/** Checks the cached entitlement against the store and finishes open transactions. A store error changes nothing. */
export async function verifyEntitlement(
  services: PurchaseServices,
): Promise<Result<Entitlement, PurchaseError>> {
  const purchases = await services.purchaseService.getPurchases();
  return purchases.andThen((listedPurchases) => recordPurchaseList(services, listedPurchases));
}

export function recordPurchase(
  services: PurchaseServices,
  purchase: StorePurchase,
): Result<Entitlement, DatabaseError> {
  return updateEntitlement(services, (entitlement) => applyPurchaseState(entitlement, purchase.state)).andTee(
    () => finishTransactions(services, [purchase]),
  );
}

export function recordPurchaseList(
  services: PurchaseServices,
  listedPurchases: StorePurchase[],
): Result<Entitlement, DatabaseError> {
  const purchases = listedPurchases.filter(({ productId }) => productId === PDF_EXPORT_PRODUCT_ID);
  const states = purchases.map(({ state }) => state);
  const checkedAt = services.system.getCurrentTime();
  return updateEntitlement(services, (entitlement) =>
    applyPurchaseList(entitlement, states, checkedAt),
  ).andTee(() => finishTransactions(services, purchases));
}

/** Reloads the screens only when `owned` or `isPending` changes, since a check runs on every return to the foreground. */
export function updateEntitlement(
  services: DatabaseServices,
  getNextEntitlement: (entitlement: Entitlement) => Entitlement,
): Result<Entitlement, DatabaseError> {
  return runInSilentTransaction(services, (transaction) => {
    const previous = getEntitlement(transaction);
    const next = getNextEntitlement(previous);
    setEntitlement(transaction, next);
    return { previous, next };
  }).map(({ previous, next }) => {
    if (next.owned !== previous.owned || next.isPending !== previous.isPending) services.notifyCommit();
    return next;
  });
}

/** Not awaited: the entitlement is already stored, and the next `verifyEntitlement` retries a failure. */
function finishTransactions({ purchaseService }: PurchaseServices, purchases: StorePurchase[]): void {
  for (const purchase of purchases) {
    if (purchase.state !== 'pending') void purchaseService.finishTransaction(purchase);
  }
}
