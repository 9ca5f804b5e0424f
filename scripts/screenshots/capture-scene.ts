import path from 'node:path';

import type { BrowserContext, CDPSession, Page } from 'playwright-core';

import { createI18n } from '@/i18n/create-i18n';

import { findUnlabelledControls, monitorPage, openApp } from '../../test/e2e/helpers/app-page';
import type { Scene } from './scene';
import type { Variant } from './variants';

const STEP_TIMEOUT_MS = 20_000;
// The app's animations last up to 250 ms.
const ANIMATION_WAIT_MS = 350;

export type Screenshot = { sceneName: string; variantName: string; filePath: string };

export type SceneResult = { screenshots: Screenshot[]; problems: string[] };

/** Loads one page per language and font scale, and switches its size and colour scheme in place. */
export async function captureScene(
  context: BrowserContext,
  scene: Scene,
  variants: Variant[],
  outputDirectory: string,
): Promise<SceneResult> {
  const result: SceneResult = { screenshots: [], problems: [] };

  async function saveScreenshot(page: Page, variantName: string): Promise<void> {
    const filePath = path.join(outputDirectory, scene.name, `${variantName}.png`);
    await page.screenshot({ path: filePath });
    result.screenshots.push({ sceneName: scene.name, variantName, filePath });
  }

  for (const query of new Set(variants.map(formatQuery))) {
    const pageVariants = variants.filter((variant) => formatQuery(variant) === query);
    const page = await context.newPage();
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const pageProblems = await monitorPage(page);
    const session = await context.newCDPSession(page);
    try {
      for (const [index, variant] of pageVariants.entries()) {
        await applyVariant(page, session, variant);
        if (index === 0) {
          await openApp(page, `${scene.url}${scene.url.includes('?') ? '&' : '?'}${query}`);
          await scene.steps?.(page, createI18n(variant.language).t);
          await page.mouse.move(0, 0);
        }
        await waitForRendering(page);
        await saveScreenshot(page, variant.name);
      }
      result.problems.push(...(await findUnlabelledControls(page)));
    } catch (error) {
      result.problems.push(String(error));
      await saveScreenshot(page, 'failure');
      // The remaining pages would wait for the same timeout.
      break;
    } finally {
      result.problems.push(...pageProblems.filter((problem) => !scene.expectedError?.test(problem)));
      await page.close();
    }
  }
  return result;
}

function formatQuery({ language, fontScale }: Variant): string {
  return `language=${language}&fontScale=${fontScale}`;
}

async function applyVariant(page: Page, session: CDPSession, { phone, colorScheme }: Variant): Promise<void> {
  await page.setViewportSize({ width: phone.width, height: phone.height });
  await page.emulateMedia({ colorScheme });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
}

async function waitForRendering(page: Page): Promise<void> {
  // On a busy machine the frame that starts an animation, or applies new insets, can come late.
  await waitForFrames(page);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await waitForFrames(page);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

function waitForFrames(page: Page): Promise<unknown> {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}
