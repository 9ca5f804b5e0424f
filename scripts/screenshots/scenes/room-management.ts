import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'typical', url: '/rooms?scenario=demo' },
  { name: 'crowded', url: '/rooms?scenario=crowded' },
  { name: 'no-rooms', url: '/rooms?scenario=noRooms' },
  {
    name: 'add',
    url: '/rooms?scenario=demo',
    steps: async (page, t) => {
      await page.getByRole('button', { name: t('roomManagement.add') }).click();
      await page.getByRole('radio', { name: t('terms.roomKind.bedroom') }).click();
    },
  },
  {
    name: 'rename',
    url: '/rooms?scenario=demo',
    steps: (page, t) =>
      page
        .getByRole('button', { name: t('terms.roomKind.living') })
        .first()
        .click(),
  },
];
