import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { BillPreset } from '@/domain/bill-preset';

import { addDemoPhotos, pressButton } from '../steps';
import type { Scene } from '../scene';

const URL = '/bill-entry?scenario=demo';

async function addLine(
  page: Page,
  t: TFunction,
  preset: BillPreset['name'],
  amountText?: string,
): Promise<void> {
  await pressButton(page, t('billEntry.addPreset', { item: t(`billEntry.preset.${preset}`) }));
  if (amountText) await page.getByRole('textbox', { name: t('billEntry.amount') }).fill(amountText);
}

async function addLinkedLine(page: Page, t: TFunction): Promise<void> {
  await addLine(page, t, 'wallpaper', '21600');
  await page.getByRole('radio', { name: t('terms.roomKind.living') }).click();
  await page.getByRole('checkbox').first().click();
}

async function enterBill(page: Page, t: TFunction): Promise<void> {
  await addDemoPhotos(page, t, ['bill']);
  await addLine(page, t, 'houseCleaning', '35000');
  await addLinkedLine(page, t);
  await addLine(page, t, 'keyExchange', '15000');
}

export const scenes: Scene[] = [
  { name: 'empty', url: '/bill-entry?scenario=moveIn' },
  { name: 'no-content', url: URL, steps: (page, t) => pressButton(page, t('common.save')) },
  { name: 'room', url: URL, steps: (page, t) => addLine(page, t, 'wallpaper', '21600') },
  { name: 'links', url: URL, steps: addLinkedLine },
  { name: 'typical', url: URL, steps: enterBill },
  { name: 'discount', url: URL, steps: (page, t) => addLine(page, t, 'discount') },
  {
    name: 'invalid-amounts',
    url: URL,
    steps: async (page, t) => {
      await addLine(page, t, 'houseCleaning', '1万2千');
      await page.keyboard.press('Tab');
      await addLine(page, t, 'keyExchange', '-500');
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'crowded',
    url: '/bill-entry?scenario=crowded',
    steps: async (page, t) => {
      await addLine(page, t, 'airConditionerCleaning', '9999999');
      await page.getByRole('radio').first().click();
      await addLine(page, t, 'cushionFloor', '9999999');
    },
  },
  {
    name: 'saved',
    url: URL,
    steps: async (page, t) => {
      await enterBill(page, t);
      await pressButton(page, t('common.save'));
    },
  },
];
