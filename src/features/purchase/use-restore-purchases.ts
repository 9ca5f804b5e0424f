import { useStoreRequest, type StoreRequest } from './use-store-request';

type RestorePurchases = {
  restorePurchases(): void;
  isRestoring: boolean;
  /** For `StoreRequestStatus`. */
  request: StoreRequest;
};

export function useRestorePurchases(): RestorePurchases {
  const request = useStoreRequest();
  return {
    restorePurchases: () => request.startRequest('restore'),
    isRestoring: request.activeAction !== null,
    request,
  };
}
