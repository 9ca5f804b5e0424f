const path = require('node:path');

// Test workers inherit the variable. Asia/Tokyo differs from UTC, so a mix-up of the two fails a test.
process.env.TZ = 'Asia/Tokyo';

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = ['p-timeout'];

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return ['babel-jest', { caller, plugins: ['dynamic-import-node'] }];
}

const sharedOptions = {
  roots: ['src', 'test', 'dev', 'plugins', 'scripts'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/all-projects.ts'],
};

function createPhoneProject(platform) {
  const { watchPlugins, transform, transformIgnorePatterns, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    transform: { ...transform, [SCRIPT_PATTERN]: createBabelTransform(platform) },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The `react-native` export condition selects .mjs files, which Jest does not load.
      '^lucide-react-native/icons/(.*)$': `${lucideDirectory}/icons/$1.js`,
    },
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, '<rootDir>/test/setup/phone-projects.ts'],
  };
}

module.exports = {
  // A screen test loads the whole app, and some print with Chromium.
  testTimeout: 120_000,
  // A worker retains each screen test's copy of the app, so it is restarted before it reaches the heap limit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      // A global lookup is slow in Jest's sandbox, and Drizzle makes many. This speeds up the reliability suite.
      sandboxInjectedGlobals: ['Object', 'Array'],
      testMatch: ['**/*.test.ts'],
      transform: { [SCRIPT_PATTERN]: createBabelTransform('ios') },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
