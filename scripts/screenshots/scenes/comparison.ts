import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

const FLOOR_URL = '/compare?firstPhotoId=floor-in-1&scenario=demo';
const MIXED_ASPECT_URL = '/compare?firstPhotoId=bedroom-in-1&scenario=demo';

async function showSideBySide(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('radio', { name: t('comparison.mode.sideBySide') }).click();
}

export const scenes: Scene[] = [
  { name: 'slider', url: FLOOR_URL },
  { name: 'side-by-side', url: FLOOR_URL, steps: showSideBySide },
  {
    name: 'zoomed',
    url: FLOOR_URL,
    steps: (page, t) => page.getByRole('button', { name: t('photoViewer.zoomIn') }).click(),
  },
  { name: 'mixed-slider', url: MIXED_ASPECT_URL },
  { name: 'mixed-side-by-side', url: MIXED_ASPECT_URL, steps: showSideBySide },
  {
    name: 'change-photo',
    url: FLOOR_URL,
    steps: (page, t) => page.getByRole('button', { name: t('comparison.changePhoto.second') }).click(),
  },
  { name: 'crowded', url: '/compare?firstPhotoId=room1-in-1&scenario=crowded' },
  { name: 'unreadable', url: '/compare?firstPhotoId=floor-in-1&scenario=faulty' },
  { name: 'one-photo', url: '/compare?firstPhotoId=toilet-in-1&scenario=demo' },
];
