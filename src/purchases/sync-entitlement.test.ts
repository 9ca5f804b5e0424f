import { sql } from 'drizzle-orm';
import { err } from 'neverthrow';

import { getEntitlement } from '@/database/entitlements';
import { MS_PER_DAY } from '@/domain/date-time';
import type { Services } from '@/services/services';

import type { FakeDevice } from '../../test/fakes/fake-device';
import type { FakePurchaseService } from '../../test/fakes/fake-purchase-service';
import { createTestServices } from '../../test/helpers/test-services';
import { recordPurchaseList, subscribeToPurchases, verifyEntitlement } from './sync-entitlement';

let device: FakeDevice;
let services: Services;
let store: FakePurchaseService;

beforeEach(async () => {
  ({ device, services } = await createTestServices());
  store = device.purchaseService;
});

function isOwned(): boolean {
  return getEntitlement(services.database).owned;
}

describe('subscribeToPurchases', () => {
  beforeEach(() => void subscribeToPurchases(services));

  test('a purchase that completes outside the purchase sheet unlocks and is finished', () => {
    store.completePurchase();
    expect(isOwned()).toBe(true);
    expect(store.finishedTransactionIds).toEqual(['2000000123']);
  });

  test('a transaction is not finished when the entitlement cannot be stored', () => {
    services.database.run(sql`PRAGMA query_only = ON`);
    store.completePurchase();
    expect(store.finishedTransactionIds).toEqual([]);
  });

  test('a revocation locks at once, even while the store is unreachable', () => {
    store.completePurchase();
    store.mode = 'unreachable';
    store.revokePurchase();
    expect(isOwned()).toBe(false);
  });
});

describe('verifyEntitlement', () => {
  test('unlocks and finishes a purchase that completed while the app was closed', async () => {
    store.completePurchase();
    await verifyEntitlement(services);
    expect(isOwned()).toBe(true);
    expect(store.finishedTransactionIds).toEqual(['2000000123']);
  });

  test('retries a transaction that could not be finished', async () => {
    store.completePurchase();
    jest.spyOn(store, 'finishTransaction').mockResolvedValueOnce(err({ type: 'unreachable' }));
    await verifyEntitlement(services);
    await verifyEntitlement(services);
    expect(store.finishedTransactionIds).toEqual(['2000000123']);
  });

  describe('after a purchase', () => {
    beforeEach(async () => {
      store.completePurchase();
      await verifyEntitlement(services);
    });

    async function verifyTwiceOverDays(dayCount: number): Promise<void> {
      await verifyEntitlement(services);
      device.system.advanceTime(dayCount * MS_PER_DAY);
      await verifyEntitlement(services);
    }

    test('stays unlocked through a year of store errors', async () => {
      store.mode = 'unreachable';
      await verifyTwiceOverDays(365);
      expect(isOwned()).toBe(true);
    });

    test('stays unlocked through two days of a stale cache', async () => {
      store.isPurchaseCacheStale = true;
      await verifyTwiceOverDays(2);
      expect(isOwned()).toBe(true);
    });

    test('locks three days after a refund that appears only as an empty list', async () => {
      store.purchase = null;
      await verifyTwiceOverDays(3);
      expect(isOwned()).toBe(false);
    });

    test('does not reload the screens when nothing changed', async () => {
      const notifyCommit = jest.fn();
      await verifyEntitlement({ ...services, notifyCommit });
      expect(notifyCommit).not.toHaveBeenCalled();
    });
  });
});

test('recordPurchaseList ignores the purchases of other products', () => {
  recordPurchaseList(services, [
    { productId: 'other', transactionId: '1', purchaseDate: 0, state: 'purchased' },
  ]);
  expect(isOwned()).toBe(false);
});
