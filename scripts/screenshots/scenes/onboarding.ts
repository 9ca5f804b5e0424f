import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'empty', url: '/' },
  {
    name: 'typed',
    url: '/',
    steps: (page, t) => page.getByRole('textbox', { name: t('residence.name') }).fill('さくらハイツ 203'),
  },
  {
    name: 'name-missing',
    url: '/',
    steps: (page, t) => page.getByRole('button', { name: t('onboarding.start') }).click(),
  },
];
