import { defineConfig } from '@playwright/test';

import { APP_LOAD_TIMEOUT_MS, devServer } from './test/e2e/helpers/dev-server';
import { findChromiumPath } from './test/fakes/node/find-chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  timeout: APP_LOAD_TIMEOUT_MS + 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: process.env.CI !== undefined,
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: devServer.baseUrl,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
  webServer: devServer.isExternal
    ? undefined
    : {
        command: `node ${devServer.nodeArguments.join(' ')}`,
        env: devServer.environment,
        url: devServer.baseUrl,
        timeout: APP_LOAD_TIMEOUT_MS,
      },
});
