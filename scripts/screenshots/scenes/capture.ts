import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { pressButton } from '../steps';
import type { Scene } from '../scene';

const MOVE_IN_URL = '/capture?scenario=fresh&timePoint=moveIn&roomId=kitchen&cameraPhoto=kitchen';
const RETAKE_URL = '/capture?scenario=demo&timePoint=preMoveOut';

async function takeShots(page: Page, t: TFunction, shotCount: number): Promise<void> {
  for (let index = 0; index < shotCount; index += 1) {
    await pressButton(page, t('capture.shutter'));
  }
  await page.getByRole('button', { name: t('capture.shutter'), disabled: false }).waitFor();
}

async function shootScratch(page: Page, t: TFunction): Promise<void> {
  await takeShots(page, t, 2);
  await page.getByRole('radio', { name: t('terms.roomPart.floor') }).click();
  await page.getByRole('radio', { name: t('terms.symptom.scratch') }).click();
  await takeShots(page, t, 1);
}

async function openLastShot(page: Page, t: TFunction): Promise<void> {
  await takeShots(page, t, 3);
  await pressButton(page, t('capture.lastShot.open', { count: 3 }));
}

async function shootUntilText(page: Page, t: TFunction, text: string): Promise<void> {
  await pressButton(page, t('capture.shutter'));
  await page.getByText(text).last().waitFor({ timeout: 20_000 });
}

/** The demo's move-in photos are all landscape, so this takes a portrait one first. */
async function retakeNewPhoto(page: Page, t: TFunction): Promise<void> {
  await takeShots(page, t, 2);
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.done'));
  await page.getByRole('radio', { name: t('terms.timePoint.preMoveOut') }).click();
  await pressButton(page, t('board.action.startRetake'));
  await pressButton(page, t('capture.changeRoom', { description: '' }));
  await page.getByRole('radio', { name: t('terms.roomKind.kitchen') }).click();
}

async function openDraftCamera(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('common.takePhoto'));
  await takeShots(page, t, 2);
}

export const scenes: Scene[] = [
  { name: 'start', url: MOVE_IN_URL },
  { name: 'close-up', url: MOVE_IN_URL, steps: shootScratch },
  { name: 'last-record', url: MOVE_IN_URL, steps: openLastShot },
  { name: 'last-record-pending', url: `${MOVE_IN_URL}&imageDelayMs=60000`, steps: openLastShot },
  {
    name: 'rooms',
    url: RETAKE_URL,
    steps: (page, t) => pressButton(page, t('capture.changeRoom', { description: '' })),
  },
  { name: 'date-hint', url: '/capture?scenario=demo&timePoint=moveIn&cameraPhoto=entrance' },
  { name: 'crowded', url: '/capture?scenario=crowded&timePoint=preMoveOut&roomId=room2' },
  { name: 'retake', url: MOVE_IN_URL, steps: retakeNewPhoto },
  {
    name: 'retake-unaligned',
    url: '/capture?scenario=demo&retakeRecordId=toilet-in&cameraPhoto=toilet',
    steps: (page, t) => pressButton(page, t('capture.zoomIn')),
  },
  {
    name: 'retake-landscape',
    url: '/capture?scenario=demo&retakeRecordId=floor-in&cameraPhoto=floor-scratch-move-out',
  },
  {
    name: 'retake-next-room',
    url: `${RETAKE_URL}&cameraPhoto=bath`,
    steps: (page, t) => takeShots(page, t, 1),
  },
  {
    name: 'new-damage',
    url: `${RETAKE_URL}&cameraPhoto=door-dent`,
    steps: (page, t) => pressButton(page, t('capture.newDamage')),
  },
  { name: 'missing-reference', url: '/capture?scenario=faulty&retakeRecordId=floor-in' },
  {
    name: 'summary',
    url: '/capture?scenario=fresh&timePoint=moveIn',
    async steps(page, t) {
      await shootScratch(page, t);
      await pressButton(page, t('capture.nextRoomLabel', { room: t('terms.roomKind.living') }));
      await takeShots(page, t, 2);
      await pressButton(page, t('common.close'));
    },
  },
  {
    name: 'retake-summary',
    url: RETAKE_URL,
    async steps(page, t) {
      await pressButton(page, t('capture.skip'));
      await takeShots(page, t, 3);
      await pressButton(page, t('common.close'));
    },
  },
  {
    name: 'draft',
    url: '/record-editor?scenario=fresh&roomId=kitchen&timePoint=moveIn',
    steps: openDraftCamera,
  },
  { name: 'no-rooms', url: '/capture?scenario=noRooms&timePoint=moveIn' },
  { name: 'denied', url: `${MOVE_IN_URL}&cameraMode=denied` },
  { name: 'unavailable', url: `${MOVE_IN_URL}&cameraMode=unavailable` },
  { name: 'starting', url: `${MOVE_IN_URL}&cameraMode=neverReady` },
  {
    name: 'paused',
    url: MOVE_IN_URL,
    steps: (page) =>
      page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
        Reflect.deleteProperty(document, 'visibilityState');
      }),
  },
  {
    name: 'timeout',
    url: `${MOVE_IN_URL}&cameraMode=hanging`,
    steps: (page, t) => shootUntilText(page, t, t('capture.shotError.timedOut.title')),
  },
  {
    name: 'storage-full',
    url: `${MOVE_IN_URL}&storageMode=full`,
    steps: (page, t) => shootUntilText(page, t, t('capture.shotError.storageFull.title')),
  },
  {
    name: 'waiting-to-save',
    url: `${MOVE_IN_URL}&imageDelayMs=1500`,
    async steps(page, t) {
      await takeShots(page, t, 1);
      await page.evaluate(() => void (window.fakeDevice.fileStorage.capacityBytes = 0));
      await page.getByText(t('capture.unsaved.message')).last().waitFor();
    },
  },
  {
    name: 'unreadable',
    url: MOVE_IN_URL,
    async steps(page, t) {
      await page.evaluate(() => void (window.fakeDevice.imageProcessor.shouldFailDecoding = true));
      await shootUntilText(page, t, t('capture.unreadable.message'));
    },
  },
];
