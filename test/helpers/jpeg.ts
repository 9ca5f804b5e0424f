import { runInWorker } from '../fakes/node/blocking-worker';
import type { JpegPattern } from '../fakes/node/sharp-codec';

// Starts high, so that a generated seed differs from the small ones that tests pass.
let nextSeed = 1000;

/** Returns a real JPEG, 160 x 120 by default. Its pixels are unique unless `seed` is repeated. */
export function createJpeg(pattern: Partial<JpegPattern> = {}): Uint8Array {
  const { width = 160, height = 120, seed = nextSeed++, orientation } = pattern;
  return new Uint8Array(runInWorker('drawJpegPattern', { width, height, seed, orientation }));
}
