// Tests the output of `npm run export:bundles`. Run with `npm run test:bundles`; `npm test` needs no export.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const PLATFORMS = ['ios', 'android'] as const;

/** The Hermes bundle of the app's libraries alone, without the PDF library. */
const BASELINE_SIZE_BYTES = 4_900_000;
const MAX_BUNDLE_SIZE_BYTES = 1.5 * BASELINE_SIZE_BYTES;

const PROJECT_TOOLING_PATH = /^(dev|test|scripts|benchmarks)\/|^src\/.*\.test\.tsx?$/;
const DEVELOPMENT_PACKAGE_PATH = /node_modules\/(sql\.js|better-sqlite3|exifr|react-native-web)\//;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  void describe(`the ${platform} bundle`, () => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const modulePaths = sources.map((source) => source.replace(/^\//, ''));

    void test('is Hermes bytecode', () => {
      assert.equal(path.extname(bundlePath), '.hbc');
    });

    // Also shows that `modulePaths` are relative to the project, which `PROJECT_TOOLING_PATH` assumes.
    void test('holds the production entry and the real store adapter', () => {
      assert.ok(modulePaths.includes('index.tsx'));
      assert.ok(modulePaths.includes('src/services/expo/expo-purchase-service.ts'));
    });

    void test('holds no dev or test module', () => {
      assert.deepEqual(
        modulePaths.filter((modulePath) => PROJECT_TOOLING_PATH.test(modulePath)),
        [],
      );
    });

    void test('holds no package of the fakes or of the browser preview', () => {
      assert.deepEqual(
        modulePaths.filter((modulePath) => DEVELOPMENT_PACKAGE_PATH.test(modulePath)),
        [],
      );
    });

    void test(`is at most ${MAX_BUNDLE_SIZE_BYTES} bytes`, (context) => {
      const sizeBytes = statSync(bundlePath).size;
      context.diagnostic(
        `${platform}: ${sizeBytes} bytes, ${(sizeBytes / BASELINE_SIZE_BYTES).toFixed(2)}x the baseline`,
      );
      assert.ok(sizeBytes <= MAX_BUNDLE_SIZE_BYTES, `sizeBytes is ${sizeBytes}`);
    });
  });
}
