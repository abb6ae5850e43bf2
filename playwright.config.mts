import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/browserOptions';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  tsconfig: 'test/tsconfig.playwright.json',
  outputDir: 'build/journeys',
  globalSetup: './test/support/buildPreview.ts',
  reporter: 'list',
  forbidOnly: true,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    ...PHONE_CONTEXT_OPTIONS,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
