import { screen } from 'expo-router/testing-library';

import type { FakeDevice } from '../fakes/fake-device';
import type { StoreMode } from '../fakes/fake-purchase-service';
import { addRecord } from './builders';
import { advanceTime, renderApp } from './render-app';
import { createResidenceFixture, type ResidenceFixture } from './residence-fixture';

/** Creates "Test Flat" with a move-in record in the kitchen and a Before-move-out record in the bedroom. */
export async function createExportFixture(): Promise<ResidenceFixture> {
  const fixture = await createResidenceFixture();
  const { services, rooms } = fixture;
  addRecord(services, rooms.kitchen, { memo: 'Kitchen memo' });
  addRecord(services, rooms.bedroom, { timePoint: 'preMoveOut', memo: 'Bedroom memo' });
  return fixture;
}

/** With the store mode `owned`, the check at launch unlocks the screen. */
export async function openExportTab(device: FakeDevice, storeMode: StoreMode): Promise<void> {
  device.purchaseService.mode = storeMode;
  await renderApp({ device, url: '/export' });
  await advanceTime(0);
}

/** Only the unlocked screen has the selection controls. */
export function isExportUnlocked(): boolean {
  return screen.queryByRole('checkbox', { name: 'Kitchen' }) !== null;
}
