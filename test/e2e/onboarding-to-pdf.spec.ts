import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { inspectPdf, normalizePdfText } from '../helpers/pdf';
import { openApp } from './helpers/app-page';
import { test } from './helpers/fixtures';
import { createLibraryFiles, pickLibraryFiles } from './helpers/library-photos';

const RESIDENCE_NAME = 'さくら <b>A/B</b> & "203"';
const MEMO = `<script>alert(1)</script> 流し台の扉に欠け ${'x'.repeat(400)}`;

test('a renter goes from onboarding to a downloaded PDF', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openApp(page, '/');

  await test.step('create a residence', async () => {
    await page.getByRole('textbox').fill(RESIDENCE_NAME);
    await getButton('Get started').click();
    await expect(page.getByText('0 of 8 rooms recorded')).toBeVisible();
  });

  await test.step('record the kitchen with a camera photo and a library photo', async () => {
    await getButton('Add a record to Kitchen').click();
    await getButton('Take photo').click();
    await getButton('Shutter').click();
    await getButton('Done').click();
    await pickLibraryFiles(page, getButton('Choose photos'), await createLibraryFiles(1));
    await expect(getButton(/^Photo 2,/)).toBeVisible();
    await page.getByRole('radio', { name: 'Scratch' }).click();
    await page.getByRole('textbox', { name: 'Memo' }).fill(MEMO);
    await getButton('Save').click();
    await expect(page.getByText('1 of 8 rooms recorded')).toBeVisible();
  });

  await test.step('retake both photos before move-out', async () => {
    await page.getByRole('radio', { name: 'Before move-out' }).click();
    await getButton(/^Kitchen/).click();
    await getButton(/^Retake/).click();
    await getButton('Shutter').click();
    await getButton('Shutter').click();
  });

  await test.step('compare the two time points', async () => {
    await getButton(/^Compare/).click();
    await expect(page.getByRole('slider')).toBeVisible();
    await getButton('Close').click();
    await getButton('Back').click();
  });

  const download = await test.step('buy the export and generate the PDF', async () => {
    await page.getByRole('tab', { name: 'Export' }).click();
    await getButton(/^Purchase/).click();
    await expect(page.getByText('Report language')).toBeVisible();
    const [startedDownload] = await Promise.all([
      page.waitForEvent('download', { timeout: 120_000 }),
      getButton('Generate PDF').click(),
    ]);
    return startedDownload;
  });

  const pdf = await inspectPdf(await readFile(await download.path()));
  expect(download.suggestedFilename()).toMatch(/^[^\\/:*?"<>|]*さくら[^\\/:*?"<>|]*\.pdf$/);
  expect(pdf.pages[0]?.text).toContain(normalizePdfText(RESIDENCE_NAME));
  expect(pdf.text).toContain(normalizePdfText(MEMO));
  expect(pdf.text).toContain(normalizePdfText('28 Mar 2023, 10:00'));
  // Four photos, each once in the comparison and once in its time point's section.
  expect(pdf.images).toHaveLength(8);
});
