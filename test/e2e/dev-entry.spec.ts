import { expect } from '@playwright/test';

import { openApp } from './helpers/app-page';
import { test } from './helpers/fixtures';

test('a deep link opens its screen with the data of the scenario', async ({ page }) => {
  await openApp(page, '/ledger?scenario=demo&language=en');

  await expect(page.getByText('¥146,300').first()).toBeVisible();
});
