import path from 'node:path';

import { expect, type Page, type ViewportSize } from '@playwright/test';

import { setPreviewControls, waitForRendering } from './previewPage';
import {
  listAccessibilityViolations,
  listClippedWords,
  listContrastViolations,
  listSmallTargets,
} from './screenRules';

interface DisplaySettings {
  viewport: ViewportSize;
  fontScale: number;
  colorScheme: 'light' | 'dark';
}

interface DisplayVariant {
  settings: Partial<DisplaySettings>;
  listViolations: (page: Page) => Promise<string[]>;
}

const DISPLAY_VARIANTS: Record<string, DisplayVariant> = {
  dark: { settings: { colorScheme: 'dark' }, listViolations: listContrastViolations },
  'width-320': { settings: { viewport: { width: 320, height: 640 } }, listViolations: listClippedWords },
  'text-200': { settings: { fontScale: 2 }, listViolations: listClippedWords },
  'width-768': { settings: { viewport: { width: 768, height: 1024 } }, listViolations: listClippedWords },
};

// Images and `onLayout` updates have no completion event that a test can await.
const SETTLE_TIME_MS = 400;
// A transition that starts during a check has transient violations, such as the contrast of a fading dialog.
const TRANSITION_TIMEOUT_MS = 15_000;

function getDisplaySettings(page: Page) {
  return page.evaluate<DisplaySettings>(() => ({
    viewport: { width: innerWidth, height: innerHeight },
    fontScale: JSON.parse(localStorage.getItem('previewControls') ?? '{}').fontScale ?? 1,
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  }));
}

async function applyDisplaySettings(page: Page, { viewport, fontScale, colorScheme }: DisplaySettings) {
  await Promise.all([
    page.setViewportSize(viewport),
    page.emulateMedia({ colorScheme }),
    setPreviewControls(page, { fontScale }),
  ]);
}

async function saveScreenshot(page: Page, outputDirectory: string, name: string) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await waitForRendering(page);
  await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
}

async function checkDisplayVariants(page: Page, outputDirectory: string, name: string) {
  const originalSettings = await getDisplaySettings(page);
  for (const [variantName, { settings, listViolations }] of Object.entries(DISPLAY_VARIANTS)) {
    await applyDisplaySettings(page, { ...originalSettings, ...settings });
    await saveScreenshot(page, path.join(outputDirectory, variantName), name);
    expect.soft(await listViolations(page), `Violations on ${name} (${variantName})`).toEqual([]);
  }
  await applyDisplaySettings(page, originalSettings);
}

export async function listScreenViolations(page: Page) {
  await waitForRendering(page);
  return [...(await listAccessibilityViolations(page)), ...(await listSmallTargets(page))];
}

/**
 * Asserts the accessibility rules on what is showing. With SCREENSHOT_DIRECTORY set it saves a screenshot,
 * and with SCREENSHOT_VARIANTS=all it also saves and checks each of `DISPLAY_VARIANTS`.
 */
export async function checkScreen(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) {
    await saveScreenshot(page, outputDirectory, name);
  }
  await expect
    .configure({ soft: true })
    .poll(() => listScreenViolations(page), {
      message: `Violations on ${name}`,
      timeout: TRANSITION_TIMEOUT_MS,
    })
    .toEqual([]);
  if (outputDirectory && process.env.SCREENSHOT_VARIANTS === 'all') {
    await checkDisplayVariants(page, outputDirectory, name);
  }
}
