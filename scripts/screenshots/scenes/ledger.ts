import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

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
];
