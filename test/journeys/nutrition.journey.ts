import { expect, test } from '../support/journey';
import { FLATBREAD_TITLE, getRecipeCards, openRecipe, searchRecipes } from '../support/nutritionSteps';

test('Acceptance check 4: Recipe scaling', async ({ app }) => {
  await app.signInAsNewUser();
  await openRecipe(app, FLATBREAD_TITLE);
  await expect(app.getByRole('checkbox', '300 g plain flour')).toBeVisible();

  await app.pressButton('More servings');

  await expect(app.getByRole('checkbox', '450 g plain flour')).toBeVisible();
  await app.checkScreen('recipe');
});

test('the servings stop at 1', async ({ app }) => {
  await app.signInAsNewUser();
  await openRecipe(app, FLATBREAD_TITLE);
  await app.pressButton('Fewer servings');

  await expect(app.getByRole('button', 'Fewer servings')).toBeDisabled();
  await expect(app.getByRole('checkbox', '150 g plain flour')).toBeVisible();
});

test('someone with nausea and twenty minutes finds a dish and learns why it suits', async ({ app }) => {
  await app.signInAsNewUser({ profile: { sideEffects: ['nausea'], diets: ['nut_free'] } });
  await app.openTab('Nutrition');
  await expect(app.getByRole('checkbox', 'Suits me')).toBeChecked();
  await app.checkScreen('nutrition');

  await app.getByRole('checkbox', 'Up to 20 min').click();
  await expect(getRecipeCards(app).first()).toHaveAccessibleName(/\. (1?\d|20) min\. Easier with nausea$/);
  await getRecipeCards(app).first().click();

  await expect(app.getByText('Check every packet for tree nuts')).toBeVisible();
  await expect(app.getByText('Light and low in smell')).toBeVisible();
  await app.getByText('worked out from USDA data').scrollIntoViewIfNeeded();
  await app.checkScreen('recipe-nutrients');
});

test('an empty result says which filter to lift', async ({ app }) => {
  await app.signInAsNewUser();
  await searchRecipes(app, 'samlon');
  await app.pressButton('Filters');
  await app.checkScreen('recipe-filters');
  await app.getByRole('checkbox', 'Vegan').click();
  await app.pressButton('No recipes match');
  await app.checkScreen('recipes-empty');

  await app.pressButton(/^Lift “Vegan”: \d+ recipes$/);

  await expect(getRecipeCards(app).first()).toHaveAccessibleName(/salmon/i);
  await app.checkScreen('recipe-search');
});

test('search narrows the one-column list of large text', async ({ app, page }) => {
  await app.signInAsNewUser();
  // The preview has no font scale, so a narrow window selects the large-text layout.
  await page.setViewportSize({ width: 220, height: 480 });

  await searchRecipes(app, FLATBREAD_TITLE);

  await expect(getRecipeCards(app)).toHaveCount(1);
});

test('an unsuitable recipe opens with the reason at the top', async ({ app }) => {
  await app.signInAsNewUser({ profile: { diets: ['gluten_free'] } });
  await searchRecipes(app, FLATBREAD_TITLE);
  await app.pressButton('Lift “Suits me”: 1 recipe');
  await getRecipeCards(app).click();

  await expect(app.getByText('It contains gluten.')).toBeInViewport();
  await app.checkScreen('recipe-unsuitable');
});

test('the favourites filter lists a recipe that was given a heart', async ({ app }) => {
  await app.signInAsNewUser();
  await openRecipe(app, FLATBREAD_TITLE);
  await app.pressButton('Add to favourites');
  await app.pressButton('Back');
  await app.pressButton('Clear the search');
  await app.getByRole('checkbox', 'Favourites').click();

  await expect(getRecipeCards(app)).toHaveText([new RegExp(FLATBREAD_TITLE)]);
});

test('a chapter of the Sorrel plate ends in one thing to try and matching recipes', async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('Nutrition');
  await app.pressButton(/^The Sorrel plate/);
  await expect(app.getByRole('button', /Chapter \d/)).toHaveCount(8);
  await app.checkScreen('plate');
  await app.pressButton('Start reading');
  await app.pressButton('Next chapter');
  await expect(app.getByRole('heading', 'Half for colour')).toBeVisible();
  await app.checkScreen('plate-chapter');

  await app.getByRole('heading', 'One thing to try').scrollIntoViewIfNeeded();

  await expect(getRecipeCards(app)).toHaveCount(4);
  await app.checkScreen('plate-chapter-end');
});

test("the topic pages start with the user's own therapy", async ({ app }) => {
  await app.signInAsNewUser({ profile: { therapyPhase: 'radiotherapy' } });
  await app.openTab('Nutrition');
  await app.pressButton('All topics');

  await expect(app.getByRole('button', /min read/).first()).toHaveAccessibleName(
    /^Eating during radiotherapy/,
  );
  await app.checkScreen('nutrition-topics');
  await app.getByRole('checkbox', 'Supplements').click();
  await app.checkScreen('nutrition-supplements');
  await app.pressButton(/^St John/);
  await expect(app.getByText('Our verdict: Not recommended')).toBeVisible();
  await app.checkScreen('article-verdict');
});
