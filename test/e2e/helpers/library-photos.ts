import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';

const DEMO_PHOTO_DIRECTORY = 'dev/public/demo-photos';

export type LibraryFile = { name: string; mimeType: string; buffer: Buffer };

/** Returns byte-unique JPEGs whose EXIF capture times are one minute apart, from 10:00 on `exifDate`. */
export function createLibraryFiles(fileCount: number, exifDate = '2023:03:28'): Promise<LibraryFile[]> {
  const demoFileNames = readdirSync(DEMO_PHOTO_DIRECTORY).filter((name) => name.endsWith('.jpg'));
  return Promise.all(
    Array.from({ length: fileCount }, async (_, index) => {
      const time = new Date(Date.UTC(2000, 0, 1, 10, index)).toISOString().slice(11, 19);
      const buffer = await sharp(
        path.join(DEMO_PHOTO_DIRECTORY, demoFileNames[index % demoFileNames.length] ?? ''),
      )
        .resize({ width: 600 + index })
        .withExif({ IFD2: { DateTimeOriginal: `${exifDate} ${time}` } })
        .jpeg()
        .toBuffer();
      return { name: `IMG_${index + 1}.jpg`, mimeType: 'image/jpeg', buffer };
    }),
  );
}

/** Presses `button` and answers the photo picker that it opens. */
export async function pickLibraryFiles(page: Page, button: Locator, files: LibraryFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}
