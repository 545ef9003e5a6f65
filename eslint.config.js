import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['core', 'server', 'mobile', 'panel', 'dev', 'test', 'bench'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports point one way: dev, test and bench → mobile, panel and server → core. */
function layer(files, ...morePatterns) {
  const outside = WORKSPACES.filter((name) => name !== 'core').join('|');
  const patterns = [
    {
      regex: `^(@arriero/(${outside})|(\\.\\./)+(${WORKSPACES.join('|')})/)`,
      message: 'Product code imports only its own workspace and @arriero/core.',
    },
    ...morePatterns,
  ];
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const noInputOutput = { regex: '^(node:|react|expo|pg$|axios$)', message: 'core does no I/O.' };
const noUpwardPath = { regex: '^\\.\\./', message: 'Use the @/ prefix.' };
const noStorageOrNetwork = {
  regex: '^(axios$|expo-sqlite$|@/services/(api|database)/)',
  allowTypeImports: true,
  message: 'A screen goes through the store: it touches neither SQL nor HTTP.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{core,server,mobile,panel}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafePromises: [
            { from: 'package', name: 'SafePromise', package: '@reduxjs/toolkit' },
          ],
        },
      ],
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  { files: ['{mobile,panel,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  layer(['core/**'], noInputOutput),
  layer(['server/**', 'panel/**']),
  layer(['mobile/**'], noUpwardPath),
  layer(['mobile/component/**'], noUpwardPath, noStorageOrNetwork),
);
