// Worker processes inherit the zone, so day boundaries are the same on every machine.
process.env.TZ = 'Europe/Berlin';

/** Packages that publish ES modules or JSX only. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'e2e', 'scripts'].map((directory) => `<rootDir>/${directory}`),
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/e2e/support/jest/setup.js'],
  globalSetup: '<rootDir>/e2e/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/e2e/support/jest/globalTeardown.ts',
  // Whole-app tests add up, so a worker is replaced before it runs out of heap.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
