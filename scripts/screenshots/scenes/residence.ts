import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'add', url: '/residence?scenario=demo' },
  {
    name: 'name-too-long',
    url: '/residence?scenario=demo',
    steps: async (page, t) => {
      await page.getByRole('textbox', { name: t('residence.name') }).fill('あ'.repeat(41));
      await page.getByRole('button', { name: t('common.save'), exact: true }).click();
    },
  },
  { name: 'edit', url: '/residence?scenario=demo&residenceId=demo' },
  {
    name: 'delete',
    url: '/residence?scenario=crowded&residenceId=crowded',
    steps: (page, t) => page.getByRole('button', { name: t('residence.delete') }).click(),
  },
];
