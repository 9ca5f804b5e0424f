import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAllTransactionsIOS,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { err, ok, type Result } from 'neverthrow';
import { Platform } from 'react-native';

import type { PurchaseService, StoreError, StorePurchase } from '../purchase-service';
import { getErrorCode } from './error-code';

const ERROR_TYPE_BY_CODE: Record<string, StoreError['type']> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'deferred',
  [ErrorCode.Pending]: 'deferred',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.SkuNotFound]: 'productUnavailable',
  [ErrorCode.ItemUnavailable]: 'productUnavailable',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.InitConnection]: 'unreachable',
  [ErrorCode.NotPrepared]: 'unreachable',
  [ErrorCode.ConnectionClosed]: 'unreachable',
  [ErrorCode.QueryProduct]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceError]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
};

/** A revocation repeats the ID of its purchase, so the default de-duplication would drop it. */
const UPDATE_LISTENER_OPTIONS = { dedupeTransactionIOS: false };

export function createExpoPurchaseService(): PurchaseService {
  let connection: Promise<boolean> | null = null;
  // `finishTransaction` needs the library's own object, which holds Google Play's purchase token.
  const nativePurchaseByTransactionId = new Map<string, Purchase>();

  async function callStore<Value>(
    call: () => Promise<Result<Value, StoreError>>,
  ): Promise<Result<Value, StoreError>> {
    connection ??= initConnection().catch(() => false);
    const result: Result<Value, StoreError> = (await connection)
      ? await call().catch((error: unknown) => err(toStoreError(error)))
      : err({ type: 'unreachable' });
    if (result.isErr() && result.error.type === 'unreachable') connection = null;
    return result;
  }

  function registerPurchase(purchase: Purchase): StorePurchase {
    const transactionId = purchase.transactionId ?? purchase.id;
    nativePurchaseByTransactionId.set(transactionId, purchase);
    return {
      productId: purchase.productId,
      transactionId,
      purchaseDate: purchase.transactionDate,
      state: getPurchaseState(purchase),
    };
  }

  async function listPurchases(): Promise<Result<StorePurchase[], StoreError>> {
    // On iOS, `getAvailablePurchases` omits refunded purchases, so a revocation would look like a stale cache.
    const purchases: Purchase[] = await (Platform.OS === 'ios'
      ? getAllTransactionsIOS()
      : getAvailablePurchases());
    return ok(purchases.map(registerPurchase));
  }

  return {
    fetchProduct: (productId) =>
      callStore(async () => {
        const products = await fetchProducts({ skus: [productId], type: 'in-app' });
        const product = products?.[0];
        return product
          ? ok({ productId, displayPrice: product.displayPrice })
          : err({ type: 'productUnavailable' });
      }),

    requestPurchase: (productId) =>
      callStore(async () => (await runPurchaseSheet(productId)).map(registerPurchase)),

    subscribeToPurchaseUpdates(listener) {
      const subscription = purchaseUpdatedListener(
        (purchase) => listener(registerPurchase(purchase)),
        UPDATE_LISTENER_OPTIONS,
      );
      // The store sends updates only once connected. If this attempt fails, the next call connects again.
      void callStore(async () => ok());
      return () => subscription.remove();
    },

    finishTransaction: ({ transactionId }) =>
      callStore(async () => {
        const purchase = nativePurchaseByTransactionId.get(transactionId);
        if (purchase === undefined) return err({ type: 'failed' });
        const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
        if (!isAcknowledged) await finishTransaction({ purchase, isConsumable: false });
        return ok();
      }),

    getPurchases: () => callStore(listPurchases),

    restorePurchases: () =>
      callStore(async () => {
        await restorePurchases();
        return listPurchases();
      }),
  };
}

/** `requestPurchase` can resolve with no purchase and deliver the outcome as an event, before or after it resolves. */
async function runPurchaseSheet(productId: string): Promise<Result<Purchase, StoreError>> {
  const subscriptions: { remove(): void }[] = [];
  const eventOutcome = new Promise<Result<Purchase, StoreError>>((resolve) => {
    subscriptions.push(
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId === productId) resolve(ok(purchase));
      }),
      purchaseErrorListener((error) => resolve(err(toStoreError(error)))),
    );
  });

  try {
    const response = await requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    });
    const purchase = Array.isArray(response) ? response[0] : response;
    return purchase ? ok(purchase) : await eventOutcome;
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

function getPurchaseState(purchase: Purchase): StorePurchase['state'] {
  if ('revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number') return 'revoked';
  return purchase.purchaseState === 'purchased' ? 'purchased' : 'pending';
}

function toStoreError(error: unknown): StoreError {
  return { type: ERROR_TYPE_BY_CODE[getErrorCode(error) ?? ErrorCode.Unknown] ?? 'failed' };
}
