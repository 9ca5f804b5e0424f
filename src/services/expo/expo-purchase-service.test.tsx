import * as iap from 'expo-iap';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';

import { PDF_EXPORT_PRODUCT_ID, type PurchaseService, type StorePurchase } from '../purchase-service';
import { createExpoPurchaseService } from './expo-purchase-service';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAllTransactionsIOS: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const library = jest.mocked(iap);
const listNativePurchases = (
  Platform.OS === 'ios' ? iap.getAllTransactionsIOS : iap.getAvailablePurchases
) as jest.Mock;

const NATIVE_PURCHASE: iap.PurchaseAndroid = {
  id: '2000000123',
  productId: PDF_EXPORT_PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionDate: 1717000000000,
  transactionId: null,
  isAutoRenewing: false,
  quantity: 1,
  store: 'google',
};

const EXPECTED_PURCHASE: StorePurchase = {
  productId: PDF_EXPORT_PRODUCT_ID,
  transactionId: '2000000123',
  purchaseDate: 1717000000000,
  state: 'purchased',
};

const updateListeners = new Set<(purchase: iap.Purchase) => void>();
const errorListeners = new Set<(error: never) => void>();
let service: PurchaseService;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  updateListeners.clear();
  errorListeners.clear();
  library.initConnection.mockResolvedValue(true);
  library.purchaseUpdatedListener.mockImplementation((listener) => addListener(updateListeners, listener));
  library.purchaseErrorListener.mockImplementation((listener) => addListener(errorListeners, listener));
  listNativePurchases.mockResolvedValue([NATIVE_PURCHASE]);
  service = createExpoPurchaseService();
});

describe('connection', () => {
  test('initConnection resolving false is reported as unreachable', async () => {
    library.initConnection.mockResolvedValue(false);
    expect(await service.getPurchases()).toEqual(err({ type: 'unreachable' }));
  });

  test('the next call connects again after a failed connection', async () => {
    library.initConnection.mockRejectedValueOnce(createNativeError('init-connection'));
    await service.getPurchases();
    expect(await service.getPurchases()).toEqual(ok([EXPECTED_PURCHASE]));
  });

  test('concurrent calls share one connection', async () => {
    await Promise.all([service.getPurchases(), service.getPurchases()]);
    expect(library.initConnection).toHaveBeenCalledTimes(1);
  });
});

describe('fetchProduct', () => {
  test("returns the store's price string", async () => {
    library.fetchProducts.mockResolvedValue([
      { id: PDF_EXPORT_PRODUCT_ID, displayPrice: '¥480' } as iap.Product,
    ]);
    expect(await service.fetchProduct(PDF_EXPORT_PRODUCT_ID)).toEqual(
      ok({ productId: PDF_EXPORT_PRODUCT_ID, displayPrice: '¥480' }),
    );
  });

  test('reports an empty product list', async () => {
    library.fetchProducts.mockResolvedValue([]);
    expect(await service.fetchProduct(PDF_EXPORT_PRODUCT_ID)).toEqual(err({ type: 'productUnavailable' }));
  });
});

describe('requestPurchase', () => {
  test.each([
    { shape: 'one purchase (iOS)', response: NATIVE_PURCHASE },
    { shape: 'an array (Android)', response: [NATIVE_PURCHASE] },
  ])('accepts a promise that resolves with $shape', async ({ response }) => {
    library.requestPurchase.mockResolvedValue(response);
    expect(await service.requestPurchase(PDF_EXPORT_PRODUCT_ID)).toEqual(ok(EXPECTED_PURCHASE));
  });

  test('takes the purchase from the listener when the promise has none', async () => {
    library.requestPurchase.mockImplementation(async () => {
      updateListeners.forEach((listener) => listener(NATIVE_PURCHASE));
      return null;
    });
    expect(await service.requestPurchase(PDF_EXPORT_PRODUCT_ID)).toEqual(ok(EXPECTED_PURCHASE));
  });

  test('takes the error from the listener when the promise has no purchase', async () => {
    library.requestPurchase.mockImplementation(async () => {
      errorListeners.forEach((listener) => listener(createNativeError('user-cancelled') as never));
      return [];
    });
    expect(await service.requestPurchase(PDF_EXPORT_PRODUCT_ID)).toEqual(err({ type: 'cancelled' }));
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'deferred'],
    ['already-owned', 'alreadyOwned'],
    ['network-error', 'unreachable'],
    ['sku-not-found', 'productUnavailable'],
    ['developer-error', 'failed'],
  ])('maps the error code %s to %s', async (code, expectedType) => {
    library.requestPurchase.mockRejectedValue(createNativeError(code));
    expect(await service.requestPurchase(PDF_EXPORT_PRODUCT_ID)).toEqual(err({ type: expectedType }));
  });

  test('removes its listeners afterwards', async () => {
    library.requestPurchase.mockRejectedValue(createNativeError('user-cancelled'));
    await service.requestPurchase(PDF_EXPORT_PRODUCT_ID);
    expect(updateListeners.size + errorListeners.size).toBe(0);
  });
});

test.each([
  { fields: { purchaseState: 'pending' }, expectedState: 'pending' },
  { fields: { purchaseState: 'unknown' }, expectedState: 'pending' },
  { fields: { revocationDateIOS: 1718000000000 }, expectedState: 'revoked' },
  { fields: { revocationDateIOS: null }, expectedState: 'purchased' },
])('getPurchases maps $fields to $expectedState', async ({ fields, expectedState }) => {
  listNativePurchases.mockResolvedValue([{ ...NATIVE_PURCHASE, ...fields }]);
  expect(await service.getPurchases()).toEqual(ok([{ ...EXPECTED_PURCHASE, state: expectedState }]));
});

test('getPurchases does not synchronize, which would prompt for sign-in', async () => {
  await service.getPurchases();
  expect(library.restorePurchases).not.toHaveBeenCalled();
});

test('restorePurchases lists the purchases after synchronizing', async () => {
  listNativePurchases.mockResolvedValue([]);
  library.restorePurchases.mockImplementation(async () => {
    listNativePurchases.mockResolvedValue([NATIVE_PURCHASE]);
  });
  expect(await service.restorePurchases()).toEqual(ok([EXPECTED_PURCHASE]));
});

test('a subscriber receives purchases that complete outside requestPurchase', () => {
  const receivedPurchases: StorePurchase[] = [];
  service.subscribeToPurchaseUpdates((purchase) => receivedPurchases.push(purchase));
  updateListeners.forEach((listener) => listener(NATIVE_PURCHASE));
  expect(receivedPurchases).toEqual([EXPECTED_PURCHASE]);
});

describe('finishTransaction', () => {
  test("finishes the library's own purchase object without consuming it", async () => {
    await service.getPurchases();
    await service.finishTransaction(EXPECTED_PURCHASE);
    expect(library.finishTransaction).toHaveBeenCalledWith({
      purchase: NATIVE_PURCHASE,
      isConsumable: false,
    });
  });

  test('skips a purchase that Google Play has acknowledged', async () => {
    listNativePurchases.mockResolvedValue([{ ...NATIVE_PURCHASE, isAcknowledgedAndroid: true }]);
    await service.getPurchases();
    await service.finishTransaction(EXPECTED_PURCHASE);
    expect(library.finishTransaction).not.toHaveBeenCalled();
  });
});
