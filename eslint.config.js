import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEVICE_MODULES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-router',
    '!expo-status-bar',
    '@maplibre/*',
    '@react-native-community/*',
    '@shopify/*',
    'idb',
    'maplibre-gl',
    'react-native-nfc-manager',
    'victory-native',
    '**/adapters/browser/*',
    '**/adapters/native/*',
    '**/adapters/shared/*',
  ],
  message: 'Only app/src/adapters imports a device module. Use the injected adapter.',
};

const UI_MODULES = {
  group: ['expo', 'expo-*', 'react', 'react-native', 'react-native-*'],
  message: 'This code also runs in Node, so it imports neither React Native nor Expo.',
};

const NODE_MODULES = { group: ['node:*'], message: 'This code runs on a phone.' };

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'app/android', 'app/ios', '**/public/vendor', 'test-results']),
  eslint.configs.recommended,
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: typescriptEslint.configs.recommended.map(({ rules = {} }) => ({ rules })) },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      // It concerns bundled code, and app/src reads no environment variable.
      'expo/no-env-var-destructuring': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler checks these, and parsing every dependency for them triples the run time.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'domain/src', from: ['app', 'server', 'domain/test'] },
            { target: 'app/src', from: ['server', 'app/dev', 'app/test', 'test'] },
            { target: 'server/src', from: ['app', 'server/dev', 'server/test', 'test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  restrictImports(['app/src/**'], DEVICE_MODULES, NODE_MODULES),
  restrictImports(['app/src/adapters/**'], NODE_MODULES),
  restrictImports(['app/src/{api,session,store,sync}/**', 'domain/src/**'], DEVICE_MODULES, UI_MODULES, NODE_MODULES),
  {
    // Jest runs on Node, which has these although Hermes does not.
    files: ['app/src/**', 'domain/src/**'],
    ignores: ['app/src/adapters/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'process',
        'window',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        ...['Map', 'Object'].map((object) => ({ object, property: 'groupBy' })),
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'supportedValuesOf'].map((property) => ({
          object: 'Intl',
          property,
        })),
      ],
    },
  },
);
