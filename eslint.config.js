const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS = ['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload', 'openURL'];
const NETWORK_MODULES = ['expo/fetch', 'expo-file-system/legacy'];
const NETWORK_MESSAGE = 'The app makes no network requests.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // tsc and dependency-cruiser resolve every import already, and these rules parse all of node_modules.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE }))],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', ...NETWORK_MODULES.map((name) => ({ name, message: NETWORK_MESSAGE }))],
    },
  },
]);
