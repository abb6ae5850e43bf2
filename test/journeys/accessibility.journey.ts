import { AFTER_SURGERY, getCard, openExercise, searchSection } from '../support/exerciseSteps';
import { expect, test } from '../support/journey';
import { getRecipeCards } from '../support/nutritionSteps';

test('text follows the text size up to the limit of each element', async ({ app }) => {
  await app.signInAsNewUser({ profile: { nickname: 'Dunlin' } });
  await app.setPreviewControls({ fontScale: 2 });

  await expect(app.getByText('0 of 3 today')).toHaveCSS('font-size', '36px');
  await expect(app.getByRole('heading', 'Good morning, Dunlin')).toHaveCSS('font-size', '23.4px');
  await expect(app.getByText(/^DU$/)).toHaveCSS('font-size', '16px');
});

test('a footer follows the text size to 200 % at 390 × 844', async ({ app }) => {
  await app.signInAsNewUser();
  await openExercise(app, 'Seated leg straightening');
  await app.setPreviewControls({ fontScale: 2 });

  await expect(app.getByText('Guide me')).toHaveCSS('font-size', '32px');
});

test('Welcome shows Continue without scrolling at 320 × 640', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch();

  await expect(app.getByRole('button', 'Continue')).toBeInViewport({ ratio: 1 });
});

test('a dialog that opens from a footer has the full text size', async ({ app }) => {
  await app.signInAsNewUser({ profile: AFTER_SURGERY });
  await searchSection(app, 'Exercises', 'wall push-up');
  await app.pressButton('Show anyway');
  await getCard(app, 'Wall push-up').click();
  await app.setPreviewControls({ fontScale: 2 });
  await app.pressButton('Guide me');

  await expect(app.getByText('Going by what you have told us')).toHaveCSS('font-size', '32px');
});

test('large text puts the recipes in one column', async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('Nutrition');
  await app.setPreviewControls({ fontScale: 2 });

  const firstCard = getRecipeCards(app).first();
  await expect.poll(async () => (await firstCard.boundingBox()).width).toBeGreaterThan(340);
});

test('an inactive tab is hidden from assistive technology', async ({ app, page }) => {
  await app.signInAsNewUser();
  await app.openTab('Mind');

  await expect(app.getByRole('heading', 'Mind')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /goal done$/ })).toHaveCount(0);
});

test('screens below the top one are hidden from assistive technology', async ({ app, page }) => {
  await app.signInAsNewUser();
  await app.pressButton('My profile');

  await expect(app.getByRole('heading', 'My profile')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('checkbox', { name: /goal done$/ })).toHaveCount(0);
});
