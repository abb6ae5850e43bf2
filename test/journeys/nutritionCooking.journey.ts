import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/journey';
import { FLATBREAD_TITLE, openRecipe } from '../support/nutritionSteps';

async function openFlatbreadsForThree(app, options = {}) {
  await app.signInAsNewUser(options);
  await openRecipe(app, FLATBREAD_TITLE);
  await app.pressButton('More servings');
}

async function startKneadingTimer(app) {
  await openFlatbreadsForThree(app);
  await app.pressButton('Start cooking');
  await app.pressButton('Start timer: 2 minutes');
}

test('the cooking view leads from the scaled amounts to "I cooked this"', async ({ app }) => {
  await openFlatbreadsForThree(app);
  await app.pressButton('Start cooking');
  await expect(app.getByRole('listitem').filter({ hasText: 'plain flour' })).toContainText('450 g');
  await app.checkScreen('cooking');

  for (let stepNumber = 1; stepNumber < 6; stepNumber += 1) {
    await app.pressButton('Next step');
  }
  await app.checkScreen('cooking-last-step');
  await app.pressButton('I cooked this');

  await expect(app.getByRole('button', 'Done today')).toBeVisible();
  await expect(app.getByRole('heading', 'Method')).toBeVisible();
});

test('a timed step says that its time is for the original servings', async ({ app }) => {
  await openFlatbreadsForThree(app);
  await app.pressButton('Start cooking');
  await expect(app.getByRole('heading', 'Step 1 of 6')).toBeVisible();

  await expect(app.getByText(/^The times and pan sizes are for 2 servings/)).toBeVisible();
});

test('a recipe and the article that it links to give the same limit for leftovers', async ({ app }) => {
  await app.signInAsNewUser();
  await openRecipe(app, FLATBREAD_TITLE);
  await app.getByText(/Eat them within 24 hours/).scrollIntoViewIfNeeded();
  await app.checkScreen('recipe-leftovers');

  await app.pressButton('Food safety at home');

  await expect(app.getByRole('heading', 'Food safety at home')).toBeVisible();
  await expect(app.getByText(/Eat them within 24 hours/)).toBeVisible();
});

test('the last cooking step of a rice dish says not to reheat it', async ({ app }) => {
  await app.signInAsNewUser();
  await openRecipe(app, 'Cardamom-scented rice');
  await app.pressButton('Start cooking');
  await app.pressButton('Next step');
  await app.pressButton('Next step');

  await expect(app.getByText(/within 1 hour.*Do not reheat rice/)).toBeVisible();
});

test('two timers run by the clock across steps, and the expired one vibrates', async ({ app, page }) => {
  let vibrationCount = 0;
  await page.exposeFunction('recordVibration', () => (vibrationCount += 1));
  await page.addInitScript('navigator.vibrate = () => recordVibration()');
  await startKneadingTimer(app);
  await app.pressButton('Next step');
  await app.pressButton('Start timer: 10 minutes');
  await app.pressButton('Next step');
  expect(vibrationCount).toBe(0);

  await app.advanceClock({ minutes: 3 });

  await expect(app.getByRole('timer')).toHaveText([/^Time is upStep 1/, /^(6:\d\d|7:00)Step 2/]);
  await expect.poll(() => vibrationCount).toBeGreaterThan(0);
  await app.checkScreen('cooking-timers');
});

test("a timer's notification survives a reminder check and returns to the cooking view", async ({
  app,
  page,
}) => {
  await startKneadingTimer(app);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.pressButton('Next step');
  await app.advanceClock({ minutes: 3 });

  await app.getByText('Your cooking timer is up').click();

  await app.pressButton(/^Stop timer: Step 1/);
  await expect(app.getByRole('heading', 'Step 2 of 6')).toBeVisible();
});

test('leaving with a running timer asks first and cancels its notification', async ({ app, page }) => {
  const getScheduledNotifications = () => page.evaluate(() => localStorage.getItem('scheduledNotifications'));
  await startKneadingTimer(app);
  await expect.poll(getScheduledNotifications).toContain('cooking-timer');

  await app.pressButton('Back');
  await app.pressButton('Stop and leave');

  await expect.poll(getScheduledNotifications).not.toContain('cooking-timer');
});

test('the shopping list is shared without what is ticked off', async ({ app, page }) => {
  await openFlatbreadsForThree(app, { profile: { diets: ['nut_free'] } });
  await app.pressButton('Add to list');
  await app.pressButton('See list');
  await app.getByRole('checkbox', /parsley$/).click();
  await app.fillField('Anything else you need?', ' Peppermint tea ');
  await app.pressButton('Add');
  await expect(app.getByRole('checkbox', 'Peppermint tea')).toBeVisible();
  await app.checkScreen('shopping-list');

  const download = page.waitForEvent('download');
  await app.pressButton('Share the list');
  const sharedText = await readFile(await (await download).path(), 'utf8');

  expect(sharedText).toContain('- 450 g plain flour');
  expect(sharedText).toContain('- Peppermint tea');
  expect(sharedText).not.toContain('parsley');
});

test('a recipe can be taken off the shopping list again', async ({ app }) => {
  await openFlatbreadsForThree(app);
  await app.pressButton('Add to list');
  await app.pressButton('See list');

  await app.pressButton(`Remove ${FLATBREAD_TITLE}`);
  await app.pressButton('Take it off');

  await expect(app.getByRole('heading', 'Your list is empty')).toBeVisible();
  await app.checkScreen('shopping-list-empty');
});

test('search, a recipe, its picture and the shopping list work after a restart offline', async ({
  app,
  page,
}) => {
  const picture = page.locator('img[src^="blob:"]').filter({ visible: true });
  await openFlatbreadsForThree(app);
  await expect(picture).toHaveCount(1);
  await app.setOffline(true);
  await app.pressButton('Add to list');
  await expect(app.getByRole('button', 'See list')).toBeVisible();

  await page.reload();
  await openRecipe(app, FLATBREAD_TITLE);

  await expect(picture).toHaveCount(1);
  await app.pressButton('See list');
  await expect(app.getByText('8 things to buy')).toBeVisible();
});
