import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { apiLayers } from './scripts/lint/api-layers.js';
import { appLayers } from './scripts/lint/app-layers.js';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/api-types.ts',
    '**/.expo',
    '.callboard*',
    'test-results',
    'playwright-report',
  ]),
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    files: ['apps/mobile/**'],
    // TypeScript already resolves every import, platform twins included.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['apps/api/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': [
        'error',
        { allowForKnownSafePromises: ['FastifyInstance', 'FastifyReply', 'SafePromiseLike'] },
      ],
    },
  },
  apiLayers(TESTS),
  appLayers(TESTS),
);
