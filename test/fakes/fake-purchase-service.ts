import { err, ok, type Result } from 'neverthrow';

import {
  PDF_EXPORT_PRODUCT_ID,
  type PurchaseService,
  type StoreError,
  type StorePurchase,
} from '@/services/purchase-service';

import { waitForDelay, waitForever } from './delay';

export const STORE_MODES = [
  'succeed',
  'fail',
  'cancel',
  // A purchase or a restoration succeeds after SLOW_STORE_DELAY_MS.
  'slow',
  // No call settles.
  'hanging',
  'unreachable',
  // A konbini payment (Android lists it) or Ask to Buy (iOS does not). `completePurchase` ends both.
  'pending',
  'deferred',
  // The account bought the product earlier, or was refunded for it.
  'owned',
  'revoked',
  'noProducts',
] as const;
export type StoreMode = (typeof STORE_MODES)[number];

const SLOW_STORE_DELAY_MS = 20_000;

const STAND_IN_PURCHASE = {
  productId: PDF_EXPORT_PRODUCT_ID,
  transactionId: '2000000123',
  purchaseDate: 1717000000000,
};

export type FakePurchaseService = PurchaseService & {
  mode: StoreMode;
  /** The purchase that the store account holds. It survives a restart and a reinstall. */
  purchase: StorePurchase | null;
  /** Makes `getPurchases` return an empty list until `restorePurchases` synchronizes. */
  isPurchaseCacheStale: boolean;
  finishedTransactionIds: string[];
  /** Completes a purchase outside the purchase sheet. A closed app has no listener and finds it at launch. */
  completePurchase(): void;
  /** An iOS refund. For an Android refund, set `purchase` to null. */
  revokePurchase(): void;
  removeListeners(): void;
};

export function createFakePurchaseService(): FakePurchaseService {
  const listeners = new Set<(purchase: StorePurchase) => void>();

  function publishPurchase(state: StorePurchase['state']): StorePurchase {
    const purchase = { ...STAND_IN_PURCHASE, state };
    store.purchase = purchase;
    listeners.forEach((listener) => listener(purchase));
    return purchase;
  }

  function listPurchases(): StorePurchase[] {
    if (store.mode === 'owned') store.purchase = { ...STAND_IN_PURCHASE, state: 'purchased' };
    if (store.mode === 'revoked') store.purchase = { ...STAND_IN_PURCHASE, state: 'revoked' };
    return store.purchase === null ? [] : [store.purchase];
  }

  async function callStore<Value>(
    respond: () => Result<Value, StoreError>,
  ): Promise<Result<Value, StoreError>> {
    if (store.mode === 'hanging') return waitForever();
    return store.mode === 'unreachable' ? err({ type: 'unreachable' }) : respond();
  }

  function resolvePurchaseSheet(): Result<StorePurchase, StoreError> {
    // Google Play gives the same error while a payment is pending.
    if (listPurchases().some(({ state }) => state !== 'revoked')) return err({ type: 'alreadyOwned' });
    if (store.mode === 'fail') return err({ type: 'failed' });
    if (store.mode === 'cancel') return err({ type: 'cancelled' });
    if (store.mode === 'deferred') return err({ type: 'deferred' });
    if (store.mode === 'noProducts') return err({ type: 'productUnavailable' });
    if (store.mode === 'revoked') store.mode = 'succeed';
    return ok(publishPurchase(store.mode === 'pending' ? 'pending' : 'purchased'));
  }

  const waitForSlowStore = (): Promise<void> => waitForDelay(store.mode === 'slow' ? SLOW_STORE_DELAY_MS : 0);

  const store: FakePurchaseService = {
    mode: 'succeed',
    purchase: null,
    isPurchaseCacheStale: false,
    finishedTransactionIds: [],

    fetchProduct: (productId) =>
      callStore(() =>
        store.mode === 'noProducts' || productId !== PDF_EXPORT_PRODUCT_ID
          ? err({ type: 'productUnavailable' })
          : ok({ productId, displayPrice: '¥600' }),
      ),
    async requestPurchase() {
      await waitForSlowStore();
      return callStore(resolvePurchaseSheet);
    },
    subscribeToPurchaseUpdates(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    finishTransaction: ({ transactionId }) =>
      callStore(() => {
        if (!store.finishedTransactionIds.includes(transactionId))
          store.finishedTransactionIds.push(transactionId);
        return ok(undefined);
      }),
    getPurchases: () => callStore(() => ok(store.isPurchaseCacheStale ? [] : listPurchases())),
    async restorePurchases() {
      await waitForSlowStore();
      return callStore(() => {
        if (store.mode === 'fail') return err({ type: 'failed' });
        if (store.mode === 'cancel') return err({ type: 'cancelled' });
        store.isPurchaseCacheStale = false;
        return ok(listPurchases());
      });
    },

    completePurchase: () => void publishPurchase('purchased'),
    revokePurchase() {
      if (store.mode === 'owned') store.mode = 'succeed';
      publishPurchase('revoked');
    },
    removeListeners: () => listeners.clear(),
  };
  return store;
}
