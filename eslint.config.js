import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const NOT_IN_HERMES = 'Hermes, the engine on phones, does not have this.';
const missingInHermes = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((ban) => ({ ...ban, message: NOT_IN_HERMES }));

const banImports = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores(['mobile/dist', 'mobile/.expo', 'test-results', 'data']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-shadow': 'error',
      'max-lines': ['error', 300],
    },
  },
  { ignores: ['mobile/src/**', 'rules/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['backend/portal/assets/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/**/*.js'], extends: [expo] },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/src/**', 'rules/*.js'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  {
    files: ['rules/*.js'],
    rules: banImports('Rules are pure and import neither side.', '../*', 'node:*'),
  },
  {
    files: ['backend/routes/**', 'backend/portal/**'],
    rules: banImports('Go through a service.', '**/models/*'),
  },
  { files: ['backend/models/**'], rules: banImports('Models hold only SQL.', '**/services/*') },
  {
    files: ['mobile/src/screens/**'],
    rules: banImports('Go through the store.', 'axios', '**/api/*'),
  },
]);
