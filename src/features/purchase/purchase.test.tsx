import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import type { FakeDevice } from '../../../test/fakes/fake-device';
import { pressButton } from '../../../test/helpers/controls';
import { createExportFixture, isExportUnlocked, openExportTab } from '../../../test/helpers/export-screen';
import { advanceTime, answerDialog, exitApp, waitForToast } from '../../../test/helpers/render-app';
import { SLOW_STORE_THRESHOLD_MS } from './use-store-request';

const PURCHASE_BUTTON = /^Purchase/;

let device: FakeDevice;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  ({ device } = await createExportFixture());
});

test('a purchase unlocks Export', async () => {
  await openExportTab(device, 'succeed');
  await pressButton('Purchase · ¥600');
  await waitForToast(device, 'PDF export unlocked');
  await waitFor(() => expect(isExportUnlocked()).toBe(true));
});

test('agreeing to the purchase prompt starts the purchase', async () => {
  await openExportTab(device, 'succeed');
  await pressButton('Generate PDF');
  await answerDialog(device, 'Purchase · ¥600');
  await waitFor(() => expect(isExportUnlocked()).toBe(true));
});

test('declining the purchase prompt buys nothing', async () => {
  await openExportTab(device, 'succeed');
  await pressButton('Generate PDF');
  await answerDialog(device, 'Cancel');
  expect(device.purchaseService.purchase).toBeNull();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['fail', 'Purchase failed'],
  ['unreachable', 'Store unreachable'],
  ['noProducts', 'Not available now'],
] as const)(
  'the store mode %s leaves Export locked, with an error toast',
  async (storeMode, expectedTitle) => {
    await openExportTab(device, storeMode);
    await pressButton(PURCHASE_BUTTON);
    expect(device.toaster.toasts).toEqual([{ title: expectedTitle, type: 'error' }]);
    expect(isExportUnlocked()).toBe(false);
  },
);

test('a failure stays on the screen with what to do next', async () => {
  await openExportTab(device, 'unreachable');
  await pressButton(PURCHASE_BUTTON);
  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
});

test('a return to the foreground finds a purchase that the launch check missed', async () => {
  await openExportTab(device, 'unreachable');
  device.purchaseService.mode = 'owned';
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(isExportUnlocked()).toBe(true));
});

test('Restore with nothing to restore shows "No purchase found"', async () => {
  await openExportTab(device, 'succeed');
  await pressButton('Restore purchase');
  expect(device.toaster.toasts).toMatchObject([{ title: 'No purchase found' }]);
});

describe.each(['pending', 'deferred'] as const)('with the store mode %s', (storeMode) => {
  beforeEach(async () => {
    await openExportTab(device, storeMode);
    await pressButton(PURCHASE_BUTTON);
  });

  test('the pending notice survives a restart', async () => {
    exitApp(device);
    await openExportTab(device, storeMode);
    expect(screen.getByText('Waiting for payment or approval')).toBeOnTheScreen();
  });

  test('Export unlocks when the payment completes', async () => {
    act(() => device.purchaseService.completePurchase());
    await waitFor(() => expect(isExportUnlocked()).toBe(true));
  });

  test('Export unlocks at launch when the payment completed while the app was closed', async () => {
    exitApp(device);
    device.purchaseService.completePurchase();
    await openExportTab(device, 'succeed');
    await waitFor(() => expect(isExportUnlocked()).toBe(true));
  });
});

describe('with a slow store', () => {
  beforeEach(async () => {
    await openExportTab(device, 'slow');
    await pressButton(PURCHASE_BUTTON);
  });

  async function cancelAfterThreshold(): Promise<void> {
    await advanceTime(SLOW_STORE_THRESHOLD_MS);
    await pressButton('Cancel');
  }

  test('Cancel appears after 15 seconds', async () => {
    await advanceTime(14_000);
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    await advanceTime(1_000);
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  test('Cancel makes Purchase available again', async () => {
    await cancelAfterThreshold();
    expect(screen.getByRole('button', { name: PURCHASE_BUTTON })).not.toBeBusy();
  });

  test('a success after Cancel still unlocks', async () => {
    await cancelAfterThreshold();
    await advanceTime(5_000);
    await waitFor(() => expect(isExportUnlocked()).toBe(true));
  });

  test('a failure after Cancel shows no toast', async () => {
    await cancelAfterThreshold();
    device.purchaseService.mode = 'fail';
    await advanceTime(5_000);
    expect(device.toaster.toasts).toEqual([]);
  });
});

describe('after a purchase', () => {
  beforeEach(async () => {
    await openExportTab(device, 'owned');
    await waitFor(() => expect(isExportUnlocked()).toBe(true));
  });

  test.each(['unreachable', 'hanging'] as const)(
    'Export is unlocked at launch with the store mode %s',
    async (storeMode) => {
      exitApp(device);
      await openExportTab(device, storeMode);
      expect(isExportUnlocked()).toBe(true);
    },
  );

  test('a revocation locks Export', async () => {
    act(() => device.purchaseService.revokePurchase());
    expect(await screen.findByRole('button', { name: PURCHASE_BUTTON })).toBeOnTheScreen();
  });
});
