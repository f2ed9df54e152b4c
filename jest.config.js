const {availableParallelism} = require('node:os');

const ES_MODULE_PACKAGES = [
  '@dr.pogodin',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

function createProject(name, options) {
  return {
    ...commonOptions,
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    ...options,
  };
}

module.exports = {
  // The default leaves a core idle, which halves the speed on two.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 60000,
  projects: [
    createProject('unit'),
    createProject('engine', {
      globalSetup: '<rootDir>/test/engine/harness/globalSetup.js',
    }),
    createProject('screen', {
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/screen/support/setup.js'],
    }),
    createProject('e2e', {
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.js',
    }),
  ],
};
