import { screen, waitFor } from 'expo-router/testing-library';

import { addResidence } from '../helpers/builders';
import { pressButton, pressControl } from '../helpers/controls';
import { createExportFixture, isExportUnlocked, openExportTab } from '../helpers/export-screen';
import { advanceTime, exitApp, waitForToast } from '../helpers/render-app';
import { createTestServices } from '../helpers/test-services';

test('check 6: Generate while locked opens the purchase prompt and makes no PDF', async () => {
  const { device } = await createExportFixture();
  await openExportTab(device, 'succeed');

  await pressButton('Generate PDF');

  expect(device.dialogs.openDialogs).toMatchObject([
    { title: 'Unlock PDF export', buttons: [{ label: 'Cancel' }, { label: 'Purchase · ¥600' }] },
  ]);
  expect(device.printer.printedHtml).toEqual([]);
  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('check 8: cancelling the share sheet leaves Export usable, with the selection kept', async () => {
  const { device } = await createExportFixture();
  device.shareSheet.mode = 'staysOpen';
  await openExportTab(device, 'owned');
  await pressControl('checkbox', /^After billing/);
  await pressControl('checkbox', 'Balcony');
  await pressButton('Generate PDF');
  await waitFor(() => expect(device.shareSheet.isOpen).toBe(true));

  device.shareSheet.close();
  await advanceTime(0);

  expect(screen.getByRole('checkbox', { name: /^After billing/ })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Balcony' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Kitchen' })).toBeChecked();
  await pressButton('Share again');
  expect(device.shareSheet.sharedFiles).toHaveLength(2);
});

test('check 11: Restore unlocks Export after a reinstall', async () => {
  const { device } = await createExportFixture();
  await openExportTab(device, 'succeed');
  await pressButton('Purchase · ¥600');
  await waitForToast(device, 'PDF export unlocked');

  exitApp(device);
  device.reinstall();
  // Otherwise the check at launch would unlock the app before Restore can.
  device.purchaseService.isPurchaseCacheStale = true;
  addResidence((await createTestServices(device)).services);
  await openExportTab(device, 'succeed');
  expect(isExportUnlocked()).toBe(false);

  await pressButton('Restore purchase');

  await waitFor(() => expect(isExportUnlocked()).toBe(true));
});
