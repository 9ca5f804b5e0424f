import { test as baseTest, expect, type Locator } from '@playwright/test';

import { monitorPage } from './app-page';

export type TapCounter = {
  count: number;
  /** Taps `control` and adds 1 to `count`. */
  tap(control: Locator): Promise<void>;
};

/** Every test fails on a console error, an uncaught error or a non-loopback request. */
export const test = baseTest.extend<{ taps: TapCounter }>({
  page: async ({ page }, runTest) => {
    const problems = await monitorPage(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  taps: async ({}, runTest) => {
    const taps: TapCounter = {
      count: 0,
      async tap(control) {
        await control.click();
        taps.count += 1;
      },
    };
    await runTest(taps);
    console.log(`Tap count: ${taps.count}`);
  },
});
