import { registerDevMenuItems } from 'expo-dev-client';
import type { ReactElement } from 'react';

import { Root } from '@/root';
import { createExpoServices } from '@/services/expo/create-expo-services';

import { createFakePurchaseService, STORE_MODES } from '../../test/fakes/fake-purchase-service';

/** The real services with the fake store, which the dev menu controls. */
export async function createApp(): Promise<ReactElement> {
  const purchaseService = createFakePurchaseService();
  const services = { ...createExpoServices(), purchaseService };

  await registerDevMenuItems([
    ...STORE_MODES.map((mode) => ({
      name: `Store mode: ${mode}`,
      shouldCollapse: true,
      callback: () => {
        purchaseService.mode = mode;
      },
    })),
    {
      name: 'Store: complete the purchase',
      shouldCollapse: true,
      callback: purchaseService.completePurchase,
    },
    { name: 'Store: refund the purchase', shouldCollapse: true, callback: purchaseService.revokePurchase },
  ]);

  return <Root services={services} />;
}
