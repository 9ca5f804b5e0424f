import type { Browser } from 'playwright-core';

import { PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '@/services/printer';

import { findChromiumPath } from './find-chromium';

const POINTS_PER_INCH = 72;

export async function launchChromium(): Promise<Browser> {
  // Playwright takes half a second to load, and most test files never print.
  const { chromium } = await import('playwright-core');
  return chromium.launch({ executablePath: findChromiumPath() });
}

/** Prints `html` with the page size of the app. As on the phone, only inlined resources load. */
export async function printWithChromium(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
  try {
    await page.setContent(html, { timeout: 0 });
    const margin = formatInches(PAGE_MARGIN_PT);
    return await page.pdf({
      width: formatInches(PAGE_WIDTH_PT),
      height: formatInches(PAGE_HEIGHT_PT),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await page.close();
  }
}

function formatInches(lengthPt: number): string {
  return `${lengthPt / POINTS_PER_INCH}in`;
}
