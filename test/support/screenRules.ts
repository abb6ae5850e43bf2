import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/constants/theme';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  ':is(button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link])';
// Seven days do not fit a phone's width at the minimum size.
const CALENDAR_DAY_SELECTOR = '[data-testid=calendar-day]';

async function listAxeViolations(builder: AxeBuilder) {
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

function createAxeBuilder(page: Page) {
  // Without `resultTypes`, axe also builds a selector for every node that passes.
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
}

export function listAccessibilityViolations(page: Page) {
  return listAxeViolations(createAxeBuilder(page).withTags(WCAG_TAGS));
}

export function listContrastViolations(page: Page) {
  return listAxeViolations(createAxeBuilder(page).withRules('color-contrast'));
}

export function listSmallTargets(page: Page) {
  return page
    .locator(`${CONTROL_SELECTOR}:not(${CALENDAR_DAY_SELECTOR}):visible`)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => `small-target: ${control.ariaLabel ?? control.outerHTML}`),
      MIN_TOUCH_SIZE,
    );
}

/** Finds words that wrap in the middle or leave the window sideways, also below the fold. */
export function listClippedWords(page: Page) {
  return page.evaluate(() => {
    function scrollsHorizontally(element: Element | null): boolean {
      return (
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' || scrollsHorizontally(element.parentElement))
      );
    }

    const violations: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement!;
      const isHidden = !element.checkVisibility() || element.closest('[aria-hidden=true]');
      if (isHidden || getComputedStyle(element).textOverflow === 'ellipsis') {
        continue;
      }
      // Addresses and codes have no break opportunity, so only whole words count.
      for (const match of node.textContent!.matchAll(/(?<=^|\s)\p{L}{2,20}(?=[.,:?]?(\s|$))/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const isOutside = range.getBoundingClientRect().right > innerWidth && !scrollsHorizontally(element);
        if (range.getClientRects().length > 1 || isOutside) {
          violations.push(`clipped-word: ${match[0]}`);
        }
      }
    }
    return violations;
  });
}
