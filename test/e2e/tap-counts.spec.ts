import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { inspectPdf } from '../helpers/pdf';
import { openApp } from './helpers/app-page';
import { test, type TapCounter } from './helpers/fixtures';
import { createLibraryFiles, pickLibraryFiles } from './helpers/library-photos';
import { enterTestBillLines } from './helpers/test-bill';

const SHOT = null;
type PlannedShot = typeof SHOT | { part: string; symptom: string };

const FLOOR_SCRATCH = { part: 'Floor', symptom: 'Scratch' };
const WALL_DIRT = { part: 'Wall', symptom: 'Dirt' };

/** 60 shots in 8 rooms. 14 of them, interleaved, have a part and a symptom. */
const SHOTS_BY_ROOM: PlannedShot[][] = [
  ...Array.from({ length: 6 }, () => [SHOT, SHOT, FLOOR_SCRATCH, SHOT, SHOT, WALL_DIRT, SHOT, SHOT]),
  ...Array.from({ length: 2 }, () => [SHOT, SHOT, FLOOR_SCRATCH, SHOT, SHOT, SHOT]),
];

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

async function photographHome(page: Page, tap: TapCounter['tap']): Promise<void> {
  await tap(getButton(page, 'Photograph every room'));
  for (const [roomIndex, shots] of SHOTS_BY_ROOM.entries()) {
    if (roomIndex > 0) await tap(getButton(page, 'Next room'));
    for (const shot of shots) {
      if (shot !== SHOT) {
        await tap(page.getByRole('radio', { name: shot.part }));
        await tap(page.getByRole('radio', { name: shot.symptom }));
      }
      await tap(getButton(page, 'Shutter'));
    }
  }
  await tap(getButton(page, 'Done'));
  await leaveSummary(page, tap);
}

async function leaveSummary(page: Page, tap: TapCounter['tap']): Promise<void> {
  await expect(page.getByText('60 photos recorded')).toBeVisible();
  await expect(page.getByText('You have been through every room')).toBeVisible();
  await tap(getButton(page, 'Done'));
}

async function waitForImports(page: Page): Promise<void> {
  await page.waitForFunction(
    () => {
      const { fileStorage } = window.fakeDevice;
      return fileStorage.listFilePaths(fileStorage.getDocumentUri('captures')).length === 0;
    },
    null,
    { timeout: 120_000 },
  );
}

/** Reads the number of rows of `SELECT ... FROM <source>` from the app's database. */
function countRows(page: Page, source: string): Promise<number> {
  return page.evaluate((query) => {
    const connection = window.fakeDevice.databaseDriver.open();
    const rowCount = connection.database.values(query).length;
    connection.close();
    return rowCount;
  }, `SELECT 1 FROM ${source}`);
}

test('60 photos in 8 rooms, 14 with a part and a symptom, take at most 100 taps', async ({ page, taps }) => {
  test.slow();
  await openApp(page, '/?scenario=fresh');

  await photographHome(page, taps.tap);

  expect(taps.count).toBeLessThanOrEqual(100);
  await waitForImports(page);
  expect(await countRows(page, 'photos')).toBe(60);
  expect(await countRows(page, "records WHERE symptom IS NOT NULL AND room_part <> 'wholeRoom'")).toBe(14);
  expect(await countRows(page, "records WHERE symptom IS NULL AND room_part = 'wholeRoom'")).toBe(8);
});

test('retaking 60 photos, all linked, takes at most 65 taps', async ({ page, taps }) => {
  test.slow();
  await openApp(page, '/?scenario=fresh');
  await photographHome(page, (control) => control.click());
  await waitForImports(page);

  await taps.tap(page.getByRole('radio', { name: 'Before move-out' }));
  await taps.tap(getButton(page, 'Retake move-in photos'));
  for (let shotIndex = 0; shotIndex < 60; shotIndex += 1) await taps.tap(getButton(page, 'Shutter'));
  await leaveSummary(page, taps.tap);

  expect(taps.count).toBeLessThanOrEqual(65);
  await waitForImports(page);
  expect(
    await countRows(page, 'photos WHERE reference_photo_id IS NOT NULL GROUP BY reference_photo_id'),
  ).toBe(60);
  expect(await countRows(page, 'record_links')).toBe(22);
});

test('the test bill, with one photo and four links, takes at most 50 taps and totals ¥146,300', async ({
  page,
  taps,
}) => {
  test.slow();
  await openApp(page, '/?scenario=moveIn&storeMode=owned');

  await taps.tap(page.getByRole('radio', { name: 'After billing' }));
  for (const buttonName of ['Enter a bill', 'Take photo', 'Shutter', 'Done', 'Date of the bill', 'Done']) {
    await taps.tap(getButton(page, buttonName));
  }
  await enterTestBillLines(page, taps);
  await waitForImports(page);
  await taps.tap(getButton(page, 'Save'));
  await taps.tap(getButton(page, 'Done'));

  expect(taps.count).toBeLessThanOrEqual(50);
  expect(await countRows(page, 'record_links')).toBe(4);
  expect(
    await countRows(page, "photos JOIN records ON records.id = record_id WHERE time_point = 'postBilling'"),
  ).toBe(1);

  await page.getByRole('tab', { name: 'Ledger' }).click();
  await expect(page.getByText('¥146,300').last()).toBeVisible();

  await page.getByRole('tab', { name: 'Export' }).click();
  const download = page.waitForEvent('download', { timeout: 120_000 });
  await getButton(page, 'Generate PDF').click();
  const pdf = await inspectPdf(await readFile(await (await download).path()));
  expect(pdf.pages[0]?.text).toContain('¥146,300');
});

test('filing 40 old photos into 8 rooms takes at most 60 taps after the picker closes', async ({
  page,
  taps,
}) => {
  test.slow();
  const roomNames = [
    'Entrance',
    'Living room',
    'Kitchen',
    'Bathroom',
    'Toilet',
    'Washroom',
    'Bedroom',
    'Balcony',
  ];
  await openApp(page, '/?scenario=fresh');
  await getButton(page, 'Import photos from the library').click();
  await pickLibraryFiles(page, getButton(page, 'Choose photos'), await createLibraryFiles(40));
  await expect(getButton(page, 'Select photos')).toBeVisible({ timeout: 120_000 });

  // Each photo is tapped singly, which is the worst case: a long press selects a run of them.
  for (const [roomIndex, roomName] of roomNames.entries()) {
    for (let photoNumber = roomIndex * 5 + 1; photoNumber <= roomIndex * 5 + 5; photoNumber += 1) {
      await taps.tap(page.getByRole('checkbox', { name: `Photo ${photoNumber},` }));
    }
    await taps.tap(getButton(page, 'File 5 photos'));
    await taps.tap(page.getByRole('radio', { name: roomName }));
  }
  await taps.tap(getButton(page, 'Done'));

  expect(taps.count).toBeLessThanOrEqual(60);
  await expect(page.getByText('8 of 8 rooms recorded')).toBeVisible();
  expect(await countRows(page, "photos WHERE taken_at LIKE '2023-03-28T10:%'")).toBe(40);
});
