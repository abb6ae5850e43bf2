import { defineConfig } from '@playwright/test';
import which from 'which';

const BROWSER_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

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
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
