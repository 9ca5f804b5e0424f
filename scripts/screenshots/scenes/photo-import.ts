import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import {
  createLibraryFiles,
  pickLibraryFiles,
  type LibraryFile,
} from '../../../test/e2e/helpers/library-photos';
import type { Scene } from '../scene';

const url = '/photo-import?scenario=demo';

const UNDECODABLE_FILE = {
  name: 'IMG_5195.HEIC',
  mimeType: 'image/heic',
  buffer: Buffer.from('not an image'),
};

function pickFiles(page: Page, t: TFunction, files: LibraryFile[]): Promise<void> {
  return pickLibraryFiles(page, page.getByRole('button', { name: t('common.choosePhotos') }), files);
}

async function importFiles(page: Page, t: TFunction, files: LibraryFile[]): Promise<void> {
  await pickFiles(page, t, files);
  await page.getByRole('button', { name: t('photoImport.selectPrompt') }).waitFor();
}

async function openAssignSheet(page: Page, t: TFunction): Promise<void> {
  await importFiles(page, t, await createLibraryFiles(4));
  await page.getByRole('button', { name: t('photoImport.selectDay') }).click();
  await page.getByRole('button', { name: t('photoImport.assign', { count: 4 }) }).click();
}

async function assignAllPhotos(page: Page, t: TFunction): Promise<void> {
  await openAssignSheet(page, t);
  await page.getByRole('radio', { name: t('terms.roomKind.living') }).click();
}

export const scenes: Scene[] = [
  { name: 'empty', url },
  {
    name: 'in-progress',
    url: `${url}&imageDelayMs=1500`,
    steps: async (page, t) => {
      await pickFiles(page, t, await createLibraryFiles(40));
      await page.getByRole('checkbox').nth(2).waitFor();
    },
  },
  {
    name: 'selecting',
    url,
    steps: async (page, t) => {
      await importFiles(page, t, await createLibraryFiles(14));
      for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
    },
  },
  { name: 'assigning', url, steps: openAssignSheet },
  { name: 'finished', url, steps: assignAllPhotos },
  {
    name: 'duplicates-and-error',
    url,
    steps: async (page, t) => {
      await assignAllPhotos(page, t);
      const files = [...(await createLibraryFiles(6)), UNDECODABLE_FILE];
      await pickLibraryFiles(page, page.getByRole('button', { name: t('photoImport.chooseMore') }), files);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'permission-denied',
    url: `${url}&pickerMode=denied`,
    steps: (page, t) => page.getByRole('button', { name: t('common.choosePhotos') }).click(),
  },
];
