import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const forbidImports = (regex, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] });
const notInHermes = 'Hermes, which runs the app on phones, lacks this.';

export default defineConfig(
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.recommended.map((config) => config.rules)),
      // tsc checks imports, and these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: tests,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**', 'timing/**'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'WebAssembly', 'Buffer'].map((name) => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': ['error', { property: 'toSorted', message: notInHermes }],
    },
  },
  {
    files: ['timing/**'],
    ignores: tests,
    rules: forbidImports(
      '^(?!\\.|zod|jwt-decode)|/(src|relay|stand-in|cli)/',
      'timing/ is pure: no React, Node or I/O.',
    ),
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: tests,
    rules: forbidImports('^node:|\\.\\./(relay|stand-in|cli)/', 'The app reaches the relay over the network only.'),
  },
  {
    files: ['relay/**', 'stand-in/**', 'cli/**'],
    ignores: tests,
    rules: forbidImports('/src/', 'Server code does not import the app.'),
  },
  {
    // Expo inlines the environment into the app, but not into what runs on Node.
    files: ['cli/**', 'scripts/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['src/**/*.tsx', 'App.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
              'label',
              'title',
              'caption',
              'placeholder',
            ],
          },
        },
      ],
    },
  },
);
