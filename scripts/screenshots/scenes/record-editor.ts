import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { addDemoPhotos, chooseFiles, getDemoPhotoPath, keepDraft, pressButton } from '../steps';
import type { Scene } from '../scene';

const ADD_URL = '/record-editor?scenario=demo&roomId=living&timePoint=moveIn';

function getEditUrl(recordId: string, scenario = 'demo'): string {
  return `/record-editor?scenario=${scenario}&recordId=${recordId}`;
}

async function typeMemo(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('textbox', { name: t('terms.memo'), exact: true }).fill(t('terms.symptom.scratch'));
}

async function leaveDraftOnBoard(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('board.addRecordTo', { room: t('terms.roomKind.living') }));
  await addDemoPhotos(page, t, ['floor-scratch-move-out']);
  await keepDraft(page, t);
}

export const scenes: Scene[] = [
  { name: 'new', url: ADD_URL },
  {
    name: 'typical',
    url: ADD_URL,
    steps: (page, t) => addDemoPhotos(page, t, ['floor-scratch-move-in', 'living']),
  },
  { name: 'linked', url: getEditUrl('floor-out') },
  { name: 'charge', url: getEditUrl('floor-charge') },
  { name: 'crowded', url: getEditUrl('room1-in', 'crowded') },
  { name: 'part-sheet', url: ADD_URL, steps: (page, t) => pressButton(page, t('terms.part')) },
  {
    name: 'same-spot-sheet',
    url: getEditUrl('floor-out'),
    steps: (page, t) => pressButton(page, t('recordEditor.links.sameSpot')),
  },
  {
    name: 'related-sheet',
    url: getEditUrl('floor-charge'),
    steps: (page, t) => pressButton(page, t('recordEditor.links.related')),
  },
  {
    name: 'hints',
    url: getEditUrl('floor-in'),
    steps: async (page, t) => {
      await page.getByRole('radio', { name: t('terms.timePoint.preMoveOut') }).click();
    },
  },
  {
    name: 'photo-removed',
    url: getEditUrl('floor-in'),
    steps: (page, t) => pressButton(page, t('drafts.photos.remove', { number: 1 })),
  },
  { name: 'no-content', url: ADD_URL, steps: (page, t) => pressButton(page, t('common.save')) },
  {
    name: 'invalid-amount',
    url: getEditUrl('floor-in'),
    steps: async (page, t) => {
      await page.getByRole('textbox', { name: t('terms.claimAmount') }).fill('12,000,000');
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'camera-denied-unreadable',
    url: `${getEditUrl('floor-in', 'faulty')}&cameraMode=denied`,
    steps: (page, t) => pressButton(page, t('common.takePhoto')),
  },
  {
    name: 'importing',
    url: `${ADD_URL}&imageDelayMs=60000`,
    steps: async (page, t) => {
      await chooseFiles(page, t, ['living', 'bath'].map(getDemoPhotoPath));
      await page.getByRole('progressbar').waitFor();
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'import-problem',
    url: ADD_URL,
    steps: async (page, t) => {
      await chooseFiles(page, t, [getDemoPhotoPath('living'), 'package.json']);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'save-failed',
    url: ADD_URL,
    steps: async (page, t) => {
      await typeMemo(page, t);
      await page.evaluate(() => (window.fakeDevice.databaseDriver.shouldFailWrites = true));
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'leave',
    url: '/?scenario=demo',
    steps: async (page, t) => {
      await pressButton(page, t('board.addRecordTo', { room: t('terms.roomKind.living') }));
      await typeMemo(page, t);
      await pressButton(page, t('common.close'));
    },
  },
  { name: 'draft-card', url: '/?scenario=demo', steps: leaveDraftOnBoard },
  {
    name: 'draft-restored',
    url: '/?scenario=demo',
    steps: async (page, t) => {
      await leaveDraftOnBoard(page, t);
      await page.getByText(t('drafts.card.newRecord')).click();
    },
  },
];
