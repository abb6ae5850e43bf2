// Jest runs what needs React Native's own modules. Every other test runs in Vitest or Playwright.
const { haste } = require('@react-native/jest-preset/jest-preset');

/** Like Metro, Jest compiles every package. These large ones are already CommonJS. */
const PRECOMPILED_PACKAGES = [
  '@babel',
  '@jest',
  '@testing-library',
  'date-fns',
  'lodash',
  'react',
  'react-test-renderer',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/test/native'],
    testMatch,
    setupFiles: ['@shopify/flash-list/jestSetup', '<rootDir>/test/native/mockNativeLibraries.ts'],
    transformIgnorePatterns: [`node_modules/(${PRECOMPILED_PACKAGES.join('|')})/`],
    globalSetup: '<rootDir>/test/native/startServer.cjs',
    globalTeardown: '<rootDir>/test/native/stopServer.cjs',
    clearMocks: true,
  };
}

const APP_TESTS = '<rootDir>/test/native/*.test.tsx';
const ADAPTER_TESTS = '<rootDir>/src/native/**/*.test.{ts,tsx}';

module.exports = {
  projects: [createProject('ios', [APP_TESTS, ADAPTER_TESTS]), createProject('android', [APP_TESTS])],
  // React Native loads its components lazily, so on a cold cache the first render includes their compilation.
  testTimeout: 300_000,
  // React Query's garbage collection timers would keep the process alive for five minutes.
  forceExit: true,
};
