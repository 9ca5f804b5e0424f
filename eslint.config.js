const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/{acceptance,e2e,helpers,reliability}/**'];

const DEVICE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  'burnt',
  'expo-camera',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-iap',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-localization',
  'expo-print',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-zip-archive',
];

/** Each directory of src/ may import itself and the directories listed for it. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: [
    'components',
    'i18n',
    'photos',
    'report',
    'backup',
    'purchases',
    'database',
    'services',
    'domain',
  ],
  components: ['i18n', 'services', 'domain'],
  report: ['photos', 'i18n', 'database', 'services', 'domain'],
  backup: ['photos', 'i18n', 'database', 'services', 'domain'],
  purchases: ['database', 'services', 'domain'],
  photos: ['database', 'services', 'domain'],
  database: ['services', 'domain'],
  services: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  {
    ignores: [
      'dist/',
      'screenshots/',
      'test-results/',
      '**/.expo/',
      '**/android/',
      '**/ios/',
      'src/database/migrations/migrations.js',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // tsc checks these, in a fraction of the time.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './benchmarks'] }] },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network call.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...['ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          // An iterator helper, such as map.values().filter(...).
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: HERMES_MESSAGE,
        },
        {
          selector: 'JSXText[value=/[A-Za-z\\u3040-\\u9fff]/]',
          message: 'Visible text belongs in src/i18n/strings.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/services/expo/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...DEVICE_LIBRARIES.map((name) => ({
              name,
              message: 'Only an adapter in src/services/expo imports a device library.',
            })),
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import icons singly: the root module adds 2 MB.',
            },
            { name: 'zod', message: 'Import zod/v3: the root module and its locales add 0.5 MB.' },
          ],
          patterns: [{ group: ['@/services/expo/*'], message: 'Only an entry point imports an adapter.' }],
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    plugins: { jest: jestPlugin },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
]);
