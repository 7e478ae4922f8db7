import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import typescript from 'typescript-eslint';

const SOURCE = ['apps/server/src/**/*.ts', 'packages/*/src/**/*.ts', 'apps/mobile/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

function forbid(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'data-demo/', 'shots/', 'test-results/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: typescript.configs.strict.reduce((rules, part) => ({ ...rules, ...part.rules }), {}),
  },
  {
    settings: { 'import/resolver': { typescript: { project: ['apps/mobile/tsconfig.json'] } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@factory-ops/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          distinctGroup: false,
        },
      ],
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: SOURCE, ignores: TESTS, rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' } },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['apps/server/**', 'packages/**', 'e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'hint', 'message', 'placeholder', 'aria-label', 'accessibilityLabel'],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'hint', 'message'] },
        },
      ],
    },
  },
  forbid(
    ['packages/**'],
    [
      'react*',
      'expo*',
      'node:*',
      'drizzle-orm*',
      '**/apps/**',
      '@factory-ops/server*',
      '@factory-ops/mobile*',
    ],
    'The packages hold no React, Node or SQL.',
  ),
  forbid(
    ['apps/server/src/**'],
    ['**/mobile/**', '@factory-ops/mobile*'],
    'The apps never import each other.',
  ),
  forbid(
    ['apps/server/src/platform/**'],
    ['**/modules', '**/modules/**', '**/mobile/**'],
    'The platform knows no module.',
  ),
  forbid(['apps/mobile/**'], ['**/server/**', '@factory-ops/server*'], 'The apps never import each other.'),
  forbid(
    ['apps/mobile/components/**'],
    ['@/store/*', '@/services/*', '@/screens/*', 'react-redux', '**/server/**'],
    'The kit knows nothing of the store.',
  ),
]);
