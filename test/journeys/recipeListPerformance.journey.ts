import { getRecipeSearchText } from '@sorrel/domain';

import { expect, test } from '../support/journey';
import { getRecipeCards, searchRecipes } from '../support/nutritionSteps';
import { getShippedContent } from '../support/testServer';

// These journeys count and do not time. bench/recipes.bench.ts also runs them, for the figures that they print.

const SCROLLED_RECIPE_COUNT = 150;
const MAX_CARD_ELEMENT_COUNT = 40;
const SCROLL_STEP_PIXELS = 600;

test('the recipe list recycles its cards', async ({ app, page }) => {
  await app.signInAsNewUser();
  await app.openTab('Nutrition');
  await getRecipeCards(app).first().hover();
  const seen = await page.evaluateHandle(() => ({ elements: new Set(), labels: new Set() }));

  let counts = { elementCount: 0, recipeCount: 0 };
  while (counts.recipeCount < SCROLLED_RECIPE_COUNT) {
    await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    counts = await getRecipeCards(app).evaluateAll((cards, { elements, labels }) => {
      for (const card of cards) {
        elements.add(card);
        labels.add(card.ariaLabel);
      }
      return { elementCount: elements.size, recipeCount: labels.size };
    }, seen);
  }

  console.log(`Card elements created to show ${counts.recipeCount} recipes: ${counts.elementCount}`);
  expect(counts.elementCount).toBeLessThanOrEqual(MAX_CARD_ELEMENT_COUNT);
});

test('Today opens before any recipe is indexed', async ({ app, page }) => {
  const profiler = await page.context().newCDPSession(page);
  await profiler.send('Profiler.enable');
  await profiler.send('Profiler.startPreciseCoverage', { callCount: true });
  /** The recipes indexed since the previous call, from V8's call counts. */
  async function takeIndexedCount() {
    const { result } = await profiler.send('Profiler.takePreciseCoverage');
    const coverage = result
      .flatMap(script => script.functions)
      .find(({ functionName }) => functionName === getRecipeSearchText.name);
    return coverage?.ranges[0].count ?? 0;
  }

  await app.signInAsNewUser();
  const countForToday = await takeIndexedCount();
  await searchRecipes(app, 'xylophone');
  await expect(app.getByText('Nothing found')).toBeVisible();
  const countForSearch = await takeIndexedCount();

  console.log(`Recipes indexed for Today: ${countForToday}; for the first search: ${countForSearch}`);
  expect([countForToday, countForSearch]).toEqual([0, getShippedContent().recipes.length]);
});
