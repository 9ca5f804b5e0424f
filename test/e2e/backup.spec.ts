import { expect } from '@playwright/test';

import { openApp } from './helpers/app-page';
import { test } from './helpers/fixtures';

test('a downloaded backup restores the tenancy on an empty install', async ({ page }) => {
  await openApp(page, '/backup?scenario=demo');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Choose where to save' }).click();
  const backupPath = await (await download).path();

  await openApp(page, '/?scenario=empty');
  await page.getByRole('button', { name: 'Restore from a backup' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a backup file' }).click();
  await (await fileChooser).setFiles(backupPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByRole('button', { name: 'Go to the Board' }).click();

  await expect(page.getByText('Sakura Heights 203')).toBeVisible();
  await expect(page.getByTestId('photo-image').first()).toBeVisible();
});
