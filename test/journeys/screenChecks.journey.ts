import { expect, test, type Page } from '@playwright/test';

import { checkScreen, listScreenViolations } from '../support/screenChecks';
import { listClippedWords, listContrastViolations } from '../support/screenRules';

function renderHtml(page: Page, bodyHtml: string) {
  return page.setContent(`<html lang="en"><title>Fixture</title><body>${bodyHtml}</body></html>`);
}

test('checkScreen fails on a violation (expected failure)', async ({ page }) => {
  await renderHtml(page, '<button style="width: 48px; height: 47px">Save</button>');
  test.skip(process.env.SCREENSHOT_DIRECTORY !== undefined, 'The fixture is not a screen of the app.');
  test.fail();
  await checkScreen(page, 'fixture');
});

test('checkScreen waits for a transition that starts during the check', async ({ page }) => {
  test.skip(process.env.SCREENSHOT_DIRECTORY !== undefined, 'The fixture is not a screen of the app.');
  await renderHtml(page, '<p style="opacity: 0.2; transition: opacity 250ms">Three small steps</p>');
  await page.evaluate(() => setTimeout(() => (document.querySelector('p')!.style.opacity = '1'), 1000));
  await checkScreen(page, 'fixture');
  expect(test.info().errors).toEqual([]);
});

test('a named 48 dp button has no violation', async ({ page }) => {
  await renderHtml(page, '<button style="width: 48px; height: 48px">Save</button>');
  expect(await listScreenViolations(page)).toEqual([]);
});

test('a 47 dp button is reported', async ({ page }) => {
  await renderHtml(page, '<button aria-label="Save" style="width: 48px; height: 47px"></button>');
  expect(await listScreenViolations(page)).toEqual(['small-target: Save']);
});

test('a button without a name is reported', async ({ page }) => {
  await renderHtml(page, '<button style="width: 48px; height: 48px"></button>');
  expect(await listScreenViolations(page)).toEqual([expect.stringContaining('button-name')]);
});

test('low contrast is reported', async ({ page }) => {
  await renderHtml(page, '<p style="color: #444; background: #111">Three small steps</p>');
  expect(await listContrastViolations(page)).toEqual([expect.stringContaining('color-contrast')]);
});

test('a word that wraps in the middle is reported', async ({ page }) => {
  await renderHtml(page, '<p style="width: 50px; overflow-wrap: break-word">In chemotherapy</p>');
  expect(await listClippedWords(page)).toEqual(['clipped-word: chemotherapy']);
});

test('a word that leaves the window is reported', async ({ page }) => {
  await renderHtml(page, '<p style="margin-left: 340px; white-space: nowrap">In chemotherapy</p>');
  expect(await listClippedWords(page)).toEqual(['clipped-word: chemotherapy']);
});
