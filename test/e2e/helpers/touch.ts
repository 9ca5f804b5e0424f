import type { Locator, Page } from '@playwright/test';

import type { Rectangle } from '@/domain/image-geometry';
import type { Point } from '@/domain/zoom-transform';

const MOVE_STEP_COUNT = 20;
/** Longer than the time over which the gesture library averages a velocity. */
const HOLD_MS = 200;

type TouchPath = { from: Point; to: Point };

/** Moves one finger along each of `paths` at the same time, and lifts them at rest, so that nothing has momentum. */
async function dragFingers(page: Page, paths: TouchPath[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number): Point[] =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_STEP_COUNT),
    });
  }
  await page.waitForTimeout(HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function dragFinger(page: Page, from: Point, offset: Point): Promise<void> {
  return dragFingers(page, [{ from, to: { x: from.x + offset.x, y: from.y + offset.y } }]);
}

/** Spreads two fingers horizontally around `center`, from 60 to 240 points apart. */
export function pinchOut(page: Page, center: Point): Promise<void> {
  const getPoint = (offsetX: number): Point => ({ x: center.x + offsetX, y: center.y });
  return dragFingers(page, [
    { from: getPoint(-30), to: getPoint(-120) },
    { from: getPoint(30), to: getPoint(120) },
  ]);
}

/** Returns the bounds of `locator`, transforms included, once no animation changes them. */
export async function getSettledBounds(locator: Locator): Promise<Rectangle> {
  const bounds = await locator.boundingBox();
  await locator.page().waitForTimeout(HOLD_MS);
  const laterBounds = await locator.boundingBox();
  return bounds !== null && JSON.stringify(bounds) === JSON.stringify(laterBounds)
    ? bounds
    : getSettledBounds(locator);
}

export function getBoundsCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}
