import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APP_FILES = ['App.tsx', 'index.js', 'src/**', 'packages/**'];

const devImportPattern = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Product code must not import dev/ or test/. Pass the dependency in from an entry point.',
};
const nativeImportPattern = {
  group: [
    'realm',
    '@realm/react',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'expo',
    'expo-*',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Import native-only libraries in src/native/, behind an interface from src/device/.',
};
const barrelImportPattern = {
  regex: '^(lodash|date-fns)$',
  message: 'Metro does not tree-shake. Import one function: lodash/sortBy, date-fns/addDays.',
};
const upwardImportPattern = {
  regex: '/(screens|components|hooks|context|navigation)/',
  message: 'Imports run one way: screens, hooks, services and storage, domain.',
};

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores(['android', 'ios', '**/build', '**/.cache']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // In-memory implementations of asynchronous interfaces have nothing to await.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['App.tsx', 'src/**', 'dev/web/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['server/**'], ignores: TEST_FILES, rules: restrictImports(devImportPattern) },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(devImportPattern, barrelImportPattern, nativeImportPattern),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
        'process',
        'structuredClone',
        'TextDecoder',
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes does not implement it.',
        },
        { object: 'crypto', allowProperties: ['getRandomValues'], message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    files: ['src/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(devImportPattern, barrelImportPattern),
  },
  {
    files: ['src/services/**', 'src/storage/**'],
    ignores: TEST_FILES,
    rules: restrictImports(devImportPattern, barrelImportPattern, nativeImportPattern, upwardImportPattern),
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs,mjs}', '**/*.config.mts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.config.js', '**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', module: 'writable', require: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
