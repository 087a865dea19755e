import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'data/', 'mobile/ios/', 'mobile/android/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  { ignores: ['core/src/**', 'mobile/{app,src}/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', 'journeys/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['core/src/**'],
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    rules: forbid('core has no React, Express or I/O.', 'node:*', 'react*', 'express', 'expo*'),
  },
  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['mobile/{app,src}/**'], rules: { 'no-console': 'error' } },
  {
    files: ['mobile/src/store/**'],
    rules: forbid(
      'Imports run one way: screens, components, store, services, core.',
      '@/components/*',
      '@/hooks/*',
    ),
  },
  {
    files: ['mobile/src/services/**'],
    rules: forbid(
      'Services know nothing of the screens or the store.',
      '@/components/*',
      '@/hooks/*',
      '@/store/*',
    ),
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
];
