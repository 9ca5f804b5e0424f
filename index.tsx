import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from '@/root';
import { createExpoServices } from '@/services/expo/create-expo-services';

const services = createExpoServices();

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);
