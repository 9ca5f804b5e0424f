import { err, ok } from 'neverthrow';

import { getEntitlement } from '@/database/entitlements';
import type { Services } from '@/services/services';

import type { FakePurchaseService } from '../../test/fakes/fake-purchase-service';
import { createTestServices } from '../../test/helpers/test-services';
import { purchasePdfExport, restorePdfExport } from './purchase-flows';

let services: Services;
let store: FakePurchaseService;

beforeEach(async () => {
  const testServices = await createTestServices();
  services = testServices.services;
  store = testServices.device.purchaseService;
});

describe('purchasePdfExport', () => {
  test.each(['succeed', 'owned'] as const)('unlocks when the store mode is %s', async (mode) => {
    store.mode = mode;
    expect(await purchasePdfExport(services)).toEqual(ok('purchased'));
    expect(getEntitlement(services.database).owned).toBe(true);
  });

  test.each(['pending', 'deferred'] as const)(
    'stores a pending state when the store mode is %s',
    async (mode) => {
      store.mode = mode;
      expect(await purchasePdfExport(services)).toEqual(ok('pending'));
      expect(getEntitlement(services.database)).toMatchObject({ owned: false, isPending: true });
    },
  );

  test('a second attempt during a pending payment stays pending', async () => {
    store.mode = 'pending';
    await purchasePdfExport(services);
    expect(await purchasePdfExport(services)).toEqual(ok('pending'));
  });

  test('does not finish a pending transaction', async () => {
    store.mode = 'pending';
    await purchasePdfExport(services);
    expect(store.finishedTransactionIds).toEqual([]);
  });

  test.each([
    ['fail', 'failed'],
    ['cancel', 'cancelled'],
    ['unreachable', 'unreachable'],
    ['noProducts', 'productUnavailable'],
  ] as const)('stays locked when the store mode is %s', async (mode, expectedType) => {
    store.mode = mode;
    expect(await purchasePdfExport(services)).toEqual(err({ type: expectedType }));
    expect(getEntitlement(services.database).owned).toBe(false);
  });

  test('fails when the store reports the product as owned but lists no purchase', async () => {
    store.mode = 'owned';
    store.isPurchaseCacheStale = true;
    expect(await purchasePdfExport(services)).toEqual(err({ type: 'failed' }));
  });
});

describe('restorePdfExport', () => {
  test('restores a purchase that the stale cache omits', async () => {
    store.completePurchase();
    store.isPurchaseCacheStale = true;
    expect(await restorePdfExport(services)).toEqual(ok('restored'));
  });

  test.each(['succeed', 'revoked'] as const)('finds nothing when the store mode is %s', async (mode) => {
    store.mode = mode;
    expect(await restorePdfExport(services)).toEqual(ok('notFound'));
  });

  test('reports a payment that is still pending', async () => {
    store.mode = 'pending';
    await purchasePdfExport(services);
    expect(await restorePdfExport(services)).toEqual(ok('pending'));
  });

  test('keeps the app unlocked when it finds nothing within the grace period', async () => {
    await purchasePdfExport(services);
    store.purchase = null;
    expect(await restorePdfExport(services)).toEqual(ok('notFound'));
    expect(getEntitlement(services.database).owned).toBe(true);
  });
});
