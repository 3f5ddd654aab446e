import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { configs as typescript } from 'typescript-eslint';

// What React Native and Expo add to the language.
const presentOnPhones = new Set([
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback'],
  ...['fetch', 'Headers', 'Request', 'Response', 'AbortController', 'AbortSignal', 'URL', 'URLSearchParams'],
  ...[
    'TextEncoder',
    'TextDecoder',
    'ReadableStream',
    'structuredClone',
    'console',
    'performance',
    'process',
    'require',
  ],
]);

const tests = ['**/*.test.ts', 'test/**'];

// The types of the DOM and of Node allow these, but Hermes and React Native lack them.
const missingOnPhones = {
  globals: [
    ...Object.keys({ ...globals.browser, ...globals.node }).filter((name) => !presentOnPhones.has(name)),
    'Atomics',
    'FinalizationRegistry',
    'SharedArrayBuffer',
  ],
  members: {
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    AbortSignal: ['abort', 'any', 'timeout'],
    Array: ['fromAsync'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['withResolvers'],
  },
  methods: ['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'],
};
const message = 'Hermes or React Native lacks this.';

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
    files: ['apps/mobile/index.ts', '{apps/mobile/src,packages}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.tsx'],
    rules: {
      'no-restricted-globals': ['error', ...missingOnPhones.globals.map((name) => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...Object.entries(missingOnPhones.members).flatMap(([object, names]) =>
          names.map((property) => ({ object, property, message })),
        ),
        ...missingOnPhones.methods.map((property) => ({ property, message })),
      ],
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
