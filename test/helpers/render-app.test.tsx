import { screen } from 'expo-router/testing-library';

import { addResidence } from './builders';
import { renderApp, restartApp } from './render-app';
import { createTestServices } from './test-services';

test('restartApp launches the app on the data of the previous process', async () => {
  const { device, services } = await createTestServices();
  addResidence(services);
  await renderApp({ device });

  await restartApp(device, '/ledger');

  expect(screen).toHavePathname('/ledger');
});
