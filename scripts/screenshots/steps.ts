import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

/** `filePaths` are relative to the project root. */
export async function chooseFiles(page: Page, t: TFunction, filePaths: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('common.choosePhotos'));
  await (await fileChooser).setFiles(filePaths);
}

export function getDemoPhotoPath(photoName: string): string {
  return `dev/public/demo-photos/${photoName}.jpg`;
}

/** Waits until the form shows the last of the photos. */
export async function addDemoPhotos(page: Page, t: TFunction, photoNames: string[]): Promise<void> {
  await chooseFiles(page, t, photoNames.map(getDemoPhotoPath));
  await page
    .getByRole('button', { name: t('drafts.photos.remove', { number: photoNames.length }) })
    .waitFor();
}

export async function keepDraft(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('common.close'));
  await pressButton(page, t('drafts.leave.keep'));
}
