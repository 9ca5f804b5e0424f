import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

async function openMenu(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('room.menu') }).click();
}

async function selectFirstRecord(page: Page, t: TFunction): Promise<void> {
  await openMenu(page, t);
  await page.getByRole('button', { name: t('recordSelection.start') }).click();
  await page.getByRole('checkbox').first().click();
}

export const scenes: Scene[] = [
  { name: 'linked', url: '/room/living?scenario=demo' },
  {
    name: 'shared-charge',
    url: '/room/living?scenario=demo',
    steps: async (page, t) => {
      await page.getByRole('button', { name: '¥18,000' }).click();
      await page.getByRole('button', { name: t('recordEditor.links.related') }).click();
      await page
        .getByRole('checkbox', { name: t('terms.roomPart.wall') })
        .first()
        .click();
      await page.getByRole('button', { name: t('common.done') }).click();
      await page.getByRole('button', { name: t('common.save') }).click();
      await page.getByText(t('room.repeatedCharge')).waitFor();
    },
  },
  { name: 'move-in', url: '/room/living?scenario=moveIn' },
  { name: 'unlinked', url: '/room/washroom?scenario=demo' },
  { name: 'new-damage', url: '/room/bedroom?scenario=demo' },
  { name: 'whole-home', url: '/room/whole-home?scenario=demo' },
  { name: 'crowded', url: '/room/room1?scenario=crowded' },
  { name: 'unreadable', url: '/room/living?scenario=faulty' },
  { name: 'empty', url: '/room/kitchen?scenario=fresh' },
  { name: 'menu', url: '/room/living?scenario=demo', steps: openMenu },
  { name: 'selection', url: '/room/living?scenario=demo', steps: selectFirstRecord },
  {
    name: 'move',
    url: '/room/living?scenario=demo',
    steps: async (page, t) => {
      await selectFirstRecord(page, t);
      await page.getByRole('button', { name: t('recordSelection.move') }).click();
    },
  },
];
