import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'e2e/**'];
const APP = ['@/*', '@leeway/mobile/*', '**/mobile/**'];
const SERVER = ['@leeway/server/*', '**/server/**'];

/** Keeps the files of one layer from importing the layers named. */
const layer = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'See the layers in docs/architecture.md.' }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', 'test-results/']),
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mjs}'],
    extends: [tseslint.configs.recommended],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  layer(['core/**'], ['react', 'react-*', 'expo*', 'node:*', ...APP, ...SERVER]),
  layer(['server/**'], APP),
  layer(['mobile/**'], SERVER),
  layer(['mobile/components/**'], [...SERVER, '@/app/*']),
  layer(['mobile/{contexts,hooks}/**'], [...SERVER, '@/app/*', '@/components/*']),
  layer(
    ['mobile/{lib,constants}/**'],
    [...SERVER, '@/app/*', '@/components/*', '@/contexts/*', '@/hooks/*'],
  ),
);
