import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

/** One state of one screen. Each file of `scenes/` exports `scenes: Scene[]`. */
export type Scene = {
  /** Unique within its file. */
  name: string;
  /** A route with the dev entry's parameters, for example `/ledger?scenario=demo`. The runner adds `language`. */
  url: string;
  /** Brings the loaded page into the state. `t` translates into the language of the page. */
  steps?(page: Page, t: TFunction): Promise<void>;
  /** Matches the console errors that belong to the state. Any other one fails the scene. */
  expectedError?: RegExp;
};
