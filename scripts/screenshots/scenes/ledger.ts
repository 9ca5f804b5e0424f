import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

const MAX_SCROLL_COUNT = 60;

async function searchLedger(page: Page, t: TFunction, searchText: string): Promise<void> {
  await page.getByRole('button', { name: t('ledger.search') }).click();
  await page.getByRole('textbox', { name: t('ledger.searchField') }).fill(searchText);
}

function filterByPostBilling(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('radio', { name: t('terms.timePoint.postBilling') }).click();
}

export const scenes: Scene[] = [
  { name: 'empty', url: '/ledger?scenario=fresh' },
  { name: 'no-bill', url: '/ledger?scenario=moveIn', steps: filterByPostBilling },
  { name: 'all', url: '/ledger?scenario=demo' },
  { name: 'after-billing', url: '/ledger?scenario=demo', steps: filterByPostBilling },
  {
    name: 'search',
    url: '/ledger?scenario=demo',
    steps: (page, t) => searchLedger(page, t, t('terms.roomPart.floor')),
  },
  { name: 'no-match', url: '/ledger?scenario=demo', steps: (page, t) => searchLedger(page, t, '100%') },
  {
    name: 'selection',
    url: '/ledger?scenario=demo',
    steps: async (page, t) => {
      await page.getByRole('button', { name: t('recordSelection.start') }).click();
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'unreadable-photo', url: '/ledger?scenario=faulty' },
  { name: 'crowded', url: '/ledger?scenario=crowded', steps: filterByPostBilling },
  {
    name: 'second-page',
    url: '/ledger?scenario=crowded',
    steps: async (page, t) => {
      const heading = page.getByRole('heading', { name: t('terms.timePoint.postBilling') });
      await page.getByRole('heading', { name: t('terms.timePoint.moveIn') }).hover();
      for (let attempt = 0; attempt < MAX_SCROLL_COUNT && !(await heading.isVisible()); attempt += 1) {
        await page.mouse.wheel(0, 400);
        await page.waitForTimeout(100);
      }
      await heading.scrollIntoViewIfNeeded();
    },
  },
];
