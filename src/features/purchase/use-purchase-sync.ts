import { useEffect } from 'react';

import { useForegroundEffect } from '@/components/use-foreground-effect';
import { subscribeToPurchases, verifyEntitlement } from '@/purchases/sync-entitlement';
import { useServices } from '@/services/services-context';

/** Synchronizes the cached entitlement with the store. Mounted once, at launch. */
export function usePurchaseSync(): void {
  const services = useServices();
  useEffect(() => subscribeToPurchases(services), [services]);
  useForegroundEffect(() => void verifyEntitlement(services));
}
