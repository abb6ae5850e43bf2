import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/constants/theme';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  ':is(button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link])';
// Seven days do not fit a phone's width at the minimum size.
const CALENDAR_DAY_SELECTOR = '[data-testid=calendar-day]';

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

function listSmallTargets(page: Page) {
  return page
    .locator(`${CONTROL_SELECTOR}:not(${CALENDAR_DAY_SELECTOR}):visible`)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => control.ariaLabel ?? control.outerHTML),
      MIN_TOUCH_SIZE,
    );
}

async function waitForRendering(page: Page) {
  await page.evaluate(async () => {
    const finiteAnimations = document
      .getAnimations()
      .filter(animation => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      document.fonts.ready,
      ...finiteAnimations.map(animation => animation.finished),
    ]);
  });
}

const IMAGE_LOAD_TIME_MS = 600;

/** Asserts the accessibility rules on what is showing, and saves a picture when SCREENSHOT_DIRECTORY is set. */
export async function checkScreen(page: Page, name: string) {
  await waitForRendering(page);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.waitForTimeout(IMAGE_LOAD_TIME_MS);
    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, `${name}.png`) });
  }
  expect.soft(await listAccessibilityViolations(page), `WCAG violations on ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `Targets under ${MIN_TOUCH_SIZE} dp on ${name}`).toEqual([]);
}
