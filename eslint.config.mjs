import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.ts', 'test/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.*', 'test-results']),
  expo,
  {
    // tsc and dependency-cruiser check these already, and far faster.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: tests, extends: [typescript.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '*.config.ts'],
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Ports and services are closures, so their methods have no `this` to lose.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', 'sibling'],
        },
      ],
    },
  },
);
