const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** Each layer may import only the layers listed after it. */
const LAYERS = ['app', 'components', 'lib/stores', 'lib/sync', 'lib/services', 'lib/domain'];
const ADAPTERS = ['lib/firebase', 'lib/device'];
const PRODUCTION_PATHS = [
  'index.tsx',
  'app',
  'components',
  'constants',
  'content',
  'lib',
  'locales',
  'functions',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS, from: ADAPTERS, message: 'Adapters are injected by an entry point.' },
  { target: [...ADAPTERS, 'functions'], from: LAYERS.slice(0, LAYERS.indexOf('lib/services')) },
  { target: PRODUCTION_PATHS, from: ['dev', 'tests', 'benchmarks', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
