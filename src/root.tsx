import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/features/startup/app-providers';
import type { DeviceServices } from '@/services/device-services';

// Created once: a new context would remount the router.
const routeContext = require.context('./app');

export function Root({ services }: { services: DeviceServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
