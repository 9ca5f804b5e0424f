import type { Result } from 'neverthrow';

export const PDF_EXPORT_PRODUCT_ID = 'pdf_export_pro';

export type StoreProduct = { productId: string; displayPrice: string };

export type StorePurchase = {
  productId: string;
  transactionId: string;
  /** Milliseconds since the Unix epoch. */
  purchaseDate: number;
  state: 'purchased' | 'pending' | 'revoked';
};

export type StoreError = {
  /** `deferred` is Ask to Buy. `productUnavailable` is an empty product list. */
  type: 'cancelled' | 'deferred' | 'alreadyOwned' | 'unreachable' | 'productUnavailable' | 'failed';
};

/** The platform's store. Methods connect on demand, never reject, and have no timeout. */
export type PurchaseService = {
  fetchProduct(productId: string): Promise<Result<StoreProduct, StoreError>>;
  /** Settles with the outcome of the purchase sheet. The same purchase may also reach the update listener. */
  requestPurchase(productId: string): Promise<Result<StorePurchase, StoreError>>;
  /** Also receives purchases that complete outside `requestPurchase`. Returns the function that unsubscribes. */
  subscribeToPurchaseUpdates(listener: (purchase: StorePurchase) => void): () => void;
  /** Idempotent. Google Play refunds a purchase that is not finished within three days. */
  finishTransaction(purchase: StorePurchase): Promise<Result<void, StoreError>>;
  /** Shows no prompt. An empty list can be a stale cache. Only iOS lists revoked purchases. */
  getPurchases(): Promise<Result<StorePurchase[], StoreError>>;
  /** Like `getPurchases`, after a synchronization that can prompt for sign-in. For a user's tap only. */
  restorePurchases(): Promise<Result<StorePurchase[], StoreError>>;
};
