import { expect, type Locator, type Page } from '@playwright/test';

import type { PhotoMarker } from '@/domain/photo';

import { openApp } from './helpers/app-page';
import { test } from './helpers/fixtures';
import { dragFinger, getBoundsCenter, getSettledBounds, pinchOut } from './helpers/touch';

/** The marker of the portrait photo `door-out-1` in the demo scenario. */
const DOOR_MARKER = { x: 0.648, y: 0.622, radius: 0.16 };
const DOOR_URL = '/photo-viewer?photoIds=door-out-1,bedroom-in-1&scenario=demo';
const COMPARE_URL = '/compare?firstPhotoId=floor-in-1&scenario=demo';
const SCREEN_CENTER = { x: 195, y: 400 };

test.use({ hasTouch: true });

function getPhoto(page: Page): Locator {
  return page.getByRole('img', { name: /^Photo, / });
}

/** Returns where `ring` is on the pixels that the browser draws for the image in `container`, without the app's geometry. */
async function measureMarker(
  container: Locator,
  ring = container.getByTestId('marker'),
): Promise<PhotoMarker> {
  const image = container.locator('img');
  await expect(image).toHaveJSProperty('complete', true);
  const ringBounds = await getSettledBounds(ring);
  const frame = await getSettledBounds(image);
  const { naturalWidth, naturalHeight, objectFit } = await image.evaluate((element: HTMLImageElement) => ({
    naturalWidth: element.naturalWidth,
    naturalHeight: element.naturalHeight,
    objectFit: getComputedStyle(element).objectFit,
  }));
  const scale = (objectFit === 'cover' ? Math.max : Math.min)(
    frame.width / naturalWidth,
    frame.height / naturalHeight,
  );
  return {
    x: 0.5 + (getBoundsCenter(ringBounds).x - getBoundsCenter(frame).x) / (naturalWidth * scale),
    y: 0.5 + (getBoundsCenter(ringBounds).y - getBoundsCenter(frame).y) / (naturalHeight * scale),
    radius: ringBounds.width / 2 / (Math.min(naturalWidth, naturalHeight) * scale),
  };
}

function matchMarker({ x, y, radius }: PhotoMarker): Record<keyof PhotoMarker, unknown> {
  return { x: expect.closeTo(x), y: expect.closeTo(y), radius: expect.closeTo(radius) };
}

async function measureScale(photo: Locator): Promise<number> {
  return (await getSettledBounds(photo.locator('img'))).width / (await getSettledBounds(photo)).width;
}

test('a marker is in position on a cropped thumbnail', async ({ page }) => {
  await openApp(page, '/room/bedroom?scenario=demo');

  expect(await measureMarker(page.getByRole('button', { name: /^Before move-out, Door/ }))).toEqual(
    matchMarker(DOOR_MARKER),
  );
});

test('a marker stays in position under a pinch and a pan', async ({ page }) => {
  await openApp(page, DOOR_URL);
  const photo = getPhoto(page);
  await getSettledBounds(photo);

  await pinchOut(page, SCREEN_CENTER);
  expect(await measureScale(photo)).toBeGreaterThan(2);
  const boundsBeforePan = await getSettledBounds(photo.locator('img'));
  await dragFinger(page, SCREEN_CENTER, { x: -100, y: -100 });

  expect((await getSettledBounds(photo.locator('img'))).x).toBeLessThan(boundsBeforePan.x - 50);
  expect(await measureMarker(photo)).toEqual(matchMarker(DOOR_MARKER));
});

test('a double tap zooms in, and a second one zooms out', async ({ page }) => {
  await openApp(page, DOOR_URL);

  await getPhoto(page).dblclick();
  await expect.poll(() => measureScale(getPhoto(page))).toBeCloseTo(2.5);
  await getPhoto(page).dblclick();
  await expect.poll(() => measureScale(getPhoto(page))).toBeCloseTo(1);
});

test('a swipe shows the next photo', async ({ page }) => {
  await openApp(page, DOOR_URL);
  await getSettledBounds(getPhoto(page));

  await dragFinger(page, { x: 340, y: 400 }, { x: -280, y: 0 });

  await expect(page.getByText(/^Photo 2 of 2/)).toBeVisible();
  expect((await getSettledBounds(getPhoto(page))).x).toBeCloseTo(0);
});

test('a marker that is tapped, dragged and resized under zoom is saved where it was left', async ({
  page,
}) => {
  await openApp(page, '/photo-viewer?photoIds=living-in-1&scenario=demo');
  const photo = getPhoto(page);
  const ring = page.getByRole('radio', { name: /^Circle 1/ });
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Circle a spot' }).click();
  await expect.poll(() => measureScale(photo)).toBeCloseTo(2);

  await page.touchscreen.tap(120, 300);
  const tappedBounds = await getSettledBounds(ring);
  expect(getBoundsCenter(tappedBounds)).toEqual({ x: expect.closeTo(120, 0), y: expect.closeTo(300, 0) });

  // A drag starts to count after its first few points, so the distances are matched to within 5 points.
  await dragFinger(page, { x: 120, y: 300 }, { x: 80, y: 60 });
  expect(getBoundsCenter(await getSettledBounds(ring))).toEqual({
    x: expect.closeTo(200, -1),
    y: expect.closeTo(360, -1),
  });

  await dragFinger(page, getBoundsCenter(await getSettledBounds(page.getByTestId('marker-handle'))), {
    x: 30,
    y: 30,
  });
  expect((await getSettledBounds(ring)).width).toBeGreaterThan(tappedBounds.width + 60);

  const editedMarker = await measureMarker(photo, ring);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await expect.poll(() => measureScale(photo)).toBeCloseTo(1);
  expect(await measureMarker(photo)).toEqual(matchMarker(editedMarker));
});

test('a tap on the resize handle adds no marker', async ({ page }) => {
  await openApp(page, DOOR_URL);
  await page.getByRole('button', { name: 'Edit circles' }).click();
  const handleCenter = getBoundsCenter(await getSettledBounds(page.getByTestId('marker-handle')));

  await page.touchscreen.tap(handleCenter.x, handleCenter.y);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getPhoto(page).getByTestId('marker')).toHaveCount(1);
});

test('dragging the knob moves the divider of a zoomed comparison', async ({ page }) => {
  await openApp(page, COMPARE_URL);
  const knob = page.getByRole('slider');
  await page.getByRole('button', { name: 'Zoom in' }).click();

  await dragFinger(page, getBoundsCenter(await getSettledBounds(knob)), { x: 117, y: 0 });

  await expect(knob).toHaveAttribute('aria-valuenow', /^(78|79|80)$/);
});

test('a pinch on one pane zooms both panes', async ({ page }) => {
  await openApp(page, COMPARE_URL);
  await page.getByRole('radio', { name: 'Side by side' }).click();
  const firstPane = page.getByRole('img', { name: /^Move-in/ });
  const secondPane = page.getByRole('img', { name: /^Before move-out/ });

  await pinchOut(page, getBoundsCenter(await getSettledBounds(firstPane)));

  const firstScale = await measureScale(firstPane);
  expect(firstScale).toBeGreaterThan(2);
  expect(await measureScale(secondPane)).toBeCloseTo(firstScale);
});
