import { expect } from '@playwright/test';

import { openApp } from './helpers/app-page';
import { test } from './helpers/fixtures';

test('a deep link opens its screen in the given scenario and language', async ({ page }) => {
  await openApp(page, '/ledger?scenario=demo&language=ja');

  await expect(page.getByRole('tab', { name: '記録一覧' })).toHaveAttribute('aria-selected', 'true');
});

test('the print endpoint refuses a request that does not come from the app', async ({ request }) => {
  const response = await request.post('/print', { data: '<p>Report</p>' });

  expect(response.status()).toBe(403);
});
