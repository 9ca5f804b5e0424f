import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';
import type { BrowserContext } from 'playwright-core';

import { devServer } from '../../test/e2e/helpers/dev-server';
import { launchChromium } from '../../test/fakes/node/chromium-printer';
import { captureScene, type Screenshot } from './capture-scene';
import { writeContactSheet } from './contact-sheet';
import type { Scene } from './scene';
import { startDevServer } from './start-dev-server';
import { VARIANTS, type Variant } from './variants';

const SCENES_PER_SHEET = 10;

const { values: options } = parseArgs({
  options: {
    // Comma-separated substrings of `<file>/<scene name>` and of variant names.
    scene: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    output: { type: 'string', default: 'screenshots' },
    scale: { type: 'string', default: '1' },
  },
});
const scale = Number(options.scale);

function filterByName<Item extends { name: string }>(items: Item[], filter: string): Item[] {
  const matches = items.filter(({ name }) => filter.split(',').some((substring) => name.includes(substring)));
  if (matches.length === 0)
    throw new Error(`"${filter}" matches none of: ${items.map(({ name }) => name).join(', ')}`);
  return matches;
}

async function loadScenes(): Promise<Scene[]> {
  const fileNames = await readdir(path.join(__dirname, 'scenes'));
  return fileNames.flatMap((fileName) => {
    const { scenes }: { scenes: Scene[] } = createRequire(__filename)(`./scenes/${fileName}`);
    return scenes.map((scene) => ({ ...scene, name: `${path.parse(fileName).name}/${scene.name}` }));
  });
}

/** Writes `<file>/<scene name>.jpg`, with every variant of one scene. */
async function writeSceneSheet(sceneName: string, screenshots: Screenshot[]): Promise<string> {
  const sheetPath = path.join(options.output, `${sceneName}.jpg`);
  const tiles = screenshots.map(({ variantName, filePath }) => ({ label: variantName, filePath }));
  const columnCount = tiles.length <= 5 ? tiles.length : Math.ceil(tiles.length / 2);
  await writeContactSheet(sheetPath, tiles, { columnCount, scale });
  return sheetPath;
}

/** Writes `sheets/<variant>-<number>.jpg`, with one variant of every scene. */
async function writeVariantSheets(variantName: string, screenshots: Screenshot[]): Promise<void> {
  const tiles = screenshots
    .filter((screenshot) => screenshot.variantName === variantName)
    .map(({ sceneName, filePath }) => ({ label: sceneName, filePath }));
  for (let sheetNumber = 1; tiles.length > 0; sheetNumber += 1) {
    const sheetPath = path.join(options.output, 'sheets', `${variantName}-${sheetNumber}.jpg`);
    await writeContactSheet(sheetPath, tiles.splice(0, SCENES_PER_SHEET), {
      columnCount: SCENES_PER_SHEET / 2,
      scale,
    });
  }
}

async function captureAndReportScene(
  context: BrowserContext,
  scene: Scene,
  variants: Variant[],
): Promise<Screenshot[]> {
  const { screenshots, problems } = await captureScene(context, scene, variants, options.output);
  const sheetPath = await writeSceneSheet(scene.name, screenshots);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${sheetPath}`);
  for (const problem of new Set(problems)) console.log(`  ${problem.slice(0, 600)}`);
  if (problems.length > 0) process.exitCode = 1;
  return screenshots;
}

async function captureScreenshots(): Promise<void> {
  const scenes = filterByName(await loadScenes(), options.scene);
  const variants = filterByName(VARIANTS, options.variant);

  const browser = await launchChromium();
  try {
    const context = await browser.newContext({
      baseURL: devServer.baseUrl,
      deviceScaleFactor: scale,
      timezoneId: 'Asia/Tokyo',
    });
    // tsx wraps named functions in this helper, also those that a scene passes to page.evaluate.
    await context.addInitScript('window.__name = (target) => target');
    const semaphore = new Semaphore(availableParallelism());
    const screenshotsByScene = await Promise.all(
      scenes.map((scene) => semaphore.runExclusive(() => captureAndReportScene(context, scene, variants))),
    );
    for (const variant of variants) await writeVariantSheets(variant.name, screenshotsByScene.flat());
  } finally {
    await browser.close();
  }

  console.log(`Contact sheets by variant: ${path.join(options.output, 'sheets')}`);
}

void startDevServer().then((stopDevServer) => captureScreenshots().finally(stopDevServer));
