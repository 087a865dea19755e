const path = require('node:path');

const SHIPPED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>', '<rootDir>/../journeys'],
  testMatch: ['<rootDir>/test/**/*.test.js', '**/journeys/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/device.js', '<rootDir>/test/support/strictViews.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_MODULES.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@school-pickup/core/(.*)$': '<rootDir>/../core/src/$1',
    // Node's build of axios, so that the app talks real HTTP to a real backend.
    '^axios$': path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
});

// A file's first test also compiles the app, which is slow until jest has cached it.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
