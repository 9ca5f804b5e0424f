import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

type Steps = NonNullable<Scene['steps']>;

const LOCKED_URL = '/export?scenario=demo';
const UNLOCKED_URL = '/export?scenario=demo&storeMode=owned';
const SLOW_STORE_TIMEOUT_MS = 30_000;
const GENERATION_TIMEOUT_MS = 90_000;

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).click();
}

const startPurchase: Steps = (page, t) => pressButton(page, new RegExp(`^${t('purchase.purchase')}`));

const startGeneration: Steps = async (page, t) => {
  await page.getByRole('checkbox').first().waitFor();
  await pressButton(page, t('export.generate'));
};

export const scenes: Scene[] = [
  { name: 'locked', url: LOCKED_URL },
  { name: 'locked-empty', url: '/export?scenario=fresh' },
  { name: 'locked-crowded', url: '/export?scenario=crowded' },
  { name: 'purchase-prompt', url: LOCKED_URL, steps: (page, t) => pressButton(page, t('export.generate')) },
  { name: 'purchase-in-progress', url: `${LOCKED_URL}&storeMode=hanging`, steps: startPurchase },
  {
    name: 'purchase-slow',
    url: `${LOCKED_URL}&storeMode=hanging`,
    steps: async (page, t) => {
      await startPurchase(page, t);
      await page.getByText(t('purchase.waitingForStore')).waitFor({ timeout: SLOW_STORE_TIMEOUT_MS });
    },
  },
  { name: 'purchase-pending', url: `${LOCKED_URL}&storeMode=pending`, steps: startPurchase },
  { name: 'store-unreachable', url: `${LOCKED_URL}&storeMode=unreachable`, steps: startPurchase },
  {
    name: 'restore-not-found',
    url: LOCKED_URL,
    steps: (page, t) => pressButton(page, t('purchase.restore')),
  },
  { name: 'unlocked', url: UNLOCKED_URL },
  {
    name: 'language-sheet',
    url: UNLOCKED_URL,
    steps: (page, t) => pressButton(page, t('export.reportLanguage')),
  },
  { name: 'unlocked-empty', url: '/export?scenario=fresh&storeMode=owned' },
  { name: 'unlocked-crowded', url: '/export?scenario=crowded&storeMode=owned' },
  { name: 'unreadable-photo', url: '/export?scenario=faulty&storeMode=owned' },
  {
    name: 'nothing-selected',
    url: UNLOCKED_URL,
    steps: (page, t) => pressButton(page, t('export.deselectAll')),
  },
  {
    name: 'over-email-limit',
    url: UNLOCKED_URL,
    steps: async (page) => {
      await page.evaluate(() => {
        window.fakeDevice.fileStorage.getSizeBytes = () => 3_000_000;
      });
      // A change of selection reloads the summary.
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'residence-sheet',
    url: '/export?scenario=crowded&storeMode=owned',
    steps: async (page) => {
      await page.getByRole('checkbox').first().waitFor();
      await pressButton(page, /2803/);
    },
  },
  { name: 'generating', url: `${UNLOCKED_URL}&printerMode=hanging`, steps: startGeneration },
  {
    name: 'generation-failed',
    url: `${UNLOCKED_URL}&printerMode=failing`,
    steps: async (page, t) => {
      await startGeneration(page, t);
      await page.getByText(t('export.error.printFailed')).waitFor({ timeout: GENERATION_TIMEOUT_MS });
    },
  },
  {
    name: 'ready',
    url: UNLOCKED_URL,
    steps: async (page, t) => {
      await startGeneration(page, t);
      await page
        .getByRole('button', { name: t('export.shareAgain') })
        .waitFor({ timeout: GENERATION_TIMEOUT_MS });
    },
  },
];
