import { createHash, randomUUID } from 'node:crypto';

import { assembleFakeDevice, type FakeDevice, type FakeRuntime } from '../fakes/fake-device';
import { openBetterSqlite } from '../fakes/node/better-sqlite';
import { runInWorker } from '../fakes/node/blocking-worker';
import { createJpeg } from './jpeg';

const EXIF_ROTATE_90_CLOCKWISE = 6;

export function calculateSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

const nodeRuntime: FakeRuntime = {
  calculateSha256,
  cameraSensor: {
    // A phone's sensor is landscape, so an upright shot stores its rotation in EXIF.
    captureJpeg: async (isSideways) =>
      createJpeg(isSideways ? {} : { orientation: EXIF_ROTATE_90_CLOCKWISE }),
    Viewfinder: () => null,
  },
  createId: randomUUID,
  encodeBase64: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
  imageCodec: {
    readSize: async (bytes) => runInWorker('readSize', bytes),
    encodeJpeg: async (bytes, size, quality) => runInWorker('encodeJpeg', bytes, size, quality),
  },
  openSqlite: openBetterSqlite,
  printHtml: async (html) => runInWorker('printHtml', html),
};

/** Returns a phone with no app data: real SQLite, sharp and Chromium behind fakes of every service. */
export function createFakeDevice(runtimeOverrides: Partial<FakeRuntime> = {}): FakeDevice {
  return assembleFakeDevice({ ...nodeRuntime, ...runtimeOverrides });
}
