import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'typical', url: '/settings?scenario=demo' },
  { name: 'pending-cleanup', url: '/settings?scenario=faulty&storageMode=deletionFailing' },
  { name: 'crowded', url: '/settings?scenario=crowded' },
  {
    name: 'end',
    url: '/settings?scenario=demo',
    steps: (page, t) => page.getByText(t('terms.appName')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'language',
    url: '/settings?scenario=demo',
    steps: (page, t) => page.getByRole('button', { name: t('settings.language') }).click(),
  },
];
