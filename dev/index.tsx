import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

// Lazy imports keep the browser's libraries off the phone, and the native modules out of the browser.
const App = lazy(async () => {
  const { createApp } = await (Platform.OS === 'web'
    ? import('./browser/create-app')
    : import('./phone/create-app'));
  const app = await createApp();
  return { default: () => app };
});

function DevEntry(): ReactElement {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
