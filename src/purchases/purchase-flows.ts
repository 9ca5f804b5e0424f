import { err, ok, type Result } from 'neverthrow';

import type { Entitlement } from '@/domain/entitlement';
import { PDF_EXPORT_PRODUCT_ID } from '@/services/purchase-service';

import { applyPurchaseState } from './entitlement-rules';
import {
  recordPurchase,
  recordPurchaseList,
  updateEntitlement,
  verifyEntitlement,
  type PurchaseError,
  type PurchaseServices,
} from './sync-entitlement';

export type PurchaseOutcome = 'purchased' | 'restored' | 'pending' | 'notFound';

/** Opens the store's purchase sheet. Stores a success however late it arrives. */
export async function purchasePdfExport(
  services: PurchaseServices,
): Promise<Result<PurchaseOutcome, PurchaseError>> {
  const entitlement = await requestEntitlement(services);
  return entitlement.andThen(({ owned, isPending }): Result<PurchaseOutcome, PurchaseError> => {
    if (owned) return ok('purchased');
    return isPending ? ok('pending') : err({ type: 'failed' });
  });
}

/** Can prompt for the store's sign-in, so it runs only on a tap. */
export async function restorePdfExport(
  services: PurchaseServices,
): Promise<Result<PurchaseOutcome, PurchaseError>> {
  const purchases = await services.purchaseService.restorePurchases();
  return purchases
    .andThen((listedPurchases) => recordPurchaseList(services, listedPurchases))
    .map(({ owned, isPending, emptySince }) => {
      // During the grace period the entitlement outlives an empty list, but nothing was restored.
      if (emptySince !== null) return 'notFound';
      if (owned) return 'restored';
      return isPending ? 'pending' : 'notFound';
    });
}

async function requestEntitlement(services: PurchaseServices): Promise<Result<Entitlement, PurchaseError>> {
  const purchase = await services.purchaseService.requestPurchase(PDF_EXPORT_PRODUCT_ID);
  if (purchase.isOk()) return recordPurchase(services, purchase.value);

  switch (purchase.error.type) {
    case 'deferred':
      return updateEntitlement(services, (entitlement) => applyPurchaseState(entitlement, 'pending'));
    // Google Play also reports this for a purchase whose payment is still pending.
    case 'alreadyOwned':
      return verifyEntitlement(services);
    default:
      return err(purchase.error);
  }
}
