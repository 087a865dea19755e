import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Each package's folders from the top down. A folder imports only from its own line and the lines below.
const LAYERS = {
  'core/src': [
    ['sample'],
    ['summary', 'office'],
    ['review'],
    ['editor'],
    ['platform'],
    ['day', 'api'],
    ['calendar', 'rules', 'wording'],
    ['languages'],
  ],
  'backend/src': [
    ['commands'],
    ['routes'],
    ['controllers', 'middleware'],
    ['services'],
    ['db', 'schemas'],
    ['utils'],
  ],
  'mobile/src': [['components'], ['hooks'], ['store'], ['services', 'widgets'], ['utils']],
};

const NO_PLATFORM_CODE = {
  group: ['node:*', 'react*', 'express', 'expo*'],
  message: 'core has no React, Express or I/O.',
};
const NO_API_CALLS = {
  group: ['axios', '**/api.service', '**/http.service'],
  allowImportNames: ['ApiError', 'setApiLanguage'],
  message: 'Screens reach the API through an action of the store.',
};
const NO_DATABASE = { group: ['**/db/*'], message: 'A request reaches the database through a service.' };

const ALSO_FORBIDDEN = {
  'core/src': NO_PLATFORM_CODE,
  'backend/src/routes': NO_DATABASE,
  'backend/src/controllers': NO_DATABASE,
  'backend/src/middleware': NO_DATABASE,
  'mobile/src/components': NO_API_CALLS,
  'mobile/src/hooks': NO_API_CALLS,
};

const forbidIn = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns: patterns.filter(Boolean) }] },
});

const layerRules = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.flatMap((layer, depth) => {
    const above = layers.slice(0, depth).flat();
    const upwards = above.length > 0 && {
      regex: `^(@/|(\\.\\./)+)(${above.join('|')})(/|$)`,
      message: `Imports run one way: ${layers.map((names) => names.join(', ')).join(' → ')}.`,
    };
    return layer.map((name) =>
      forbidIn(`${root}/${name}`, upwards, ALSO_FORBIDDEN[root], ALSO_FORBIDDEN[`${root}/${name}`]),
    );
  }),
);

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
  { files: ['core/src/**'], languageOptions: { globals: { TextEncoder: 'readonly' } } },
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
  forbidIn('core/src', NO_PLATFORM_CODE),
  forbidIn('mobile/app', NO_API_CALLS),
  ...layerRules,
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
];
