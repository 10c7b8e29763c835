import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { architectureRules } from './eslint.architecture.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// The preset's Flow and TypeScript sections conflict with ESLint 9 and typescript-eslint below.
const reactNativeRules = reactNativeConfig.filter(
  ({ plugins = {} }) =>
    !('ft-flow' in plugins || '@typescript-eslint' in plugins),
);

export default defineConfig(
  globalIgnores([
    '**/{dist,out,.next,.data,.cache,test-results}/',
    '**/next-env.d.ts',
    'mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['{mobile,dev/browser}/**/*.{ts,tsx}'],
    extends: reactNativeRules,
    rules: {
      'react/react-in-jsx-scope': 'off',
      // `void` marks a promise as deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['console/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: [
      '{domain,server,hub,mobile,console}/src/**/*.{ts,tsx}',
      'mobile/native/**/*.{ts,tsx}',
    ],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  architectureRules.map(config => ({
    ...config,
    ignores: [...TEST_FILES, ...(config.ignores ?? [])],
  })),
);
