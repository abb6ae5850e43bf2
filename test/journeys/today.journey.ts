import { expect, test } from '../support/journey';
import { createUser, getShippedContent } from '../support/testServer';

async function waitForGoal(user, goalId: string) {
  const findGoal = async () =>
    (await user.sendRequest('GET', '/goals')).body.items.find(goal => goal.id === goalId);
  await expect.poll(findGoal).toBeDefined();
  return findGoal();
}

test('Acceptance check 3: Daily goals', async ({ app }) => {
  const user = await app.signInAsNewUser({
    profile: { therapyPhase: 'chemotherapy', sideEffects: ['fatigue'] },
  });

  const { contentRef } = await waitForGoal(user, '2027-01-11:exercise');
  const exercise = getShippedContent().exercises.find(({ id }) => id === contentRef);
  await expect(app.getByRole('checkbox', /goal done$/)).toHaveCount(3);
  await expect(app.getByText(exercise.title)).toBeVisible();
  expect(exercise.symptoms).toContain('fatigue');
});

test('all three goals are visible without scrolling', async ({ app, page }) => {
  // 844 dp less the status bar and the home indicator.
  await page.setViewportSize({ width: 390, height: 763 });
  await app.signInAsNewUser();
  await expect(app.getByRole('list', "Today's goals")).toBeInViewport({ ratio: 1 });
});

test('finishing the linked exercise ticks its goal', async ({ app }) => {
  await app.signInAsNewUser({ profile: { nickname: 'Wren' } });
  await app.pressButton(/^Exercise · /);
  await app.pressButton('Mark done');
  await app.pressButton('Back');

  await expect(app.getByRole('checkbox', 'Exercise goal done')).toBeChecked();
  await expect(app.getByText('1 of 3 today')).toBeVisible();
});

test('the next day has new goals and continues the streak', async ({ app }) => {
  await app.signInAsNewUser({ profile: { nickname: 'Linnet' } });
  const firstMindGoal = await app.getByRole('button', /^Mind · /).getAttribute('aria-label');
  await app.getByRole('checkbox', 'Mind goal done').click();
  await expect(app.getByText('1 of 3 today')).toBeVisible();

  await app.advanceClock({ days: 1 });
  await expect(app.getByText('Tuesday, 12 January')).toBeVisible();
  await app.getByRole('checkbox', 'Nutrition goal done').click();

  await expect(app.getByRole('button', firstMindGoal)).toBeHidden();
  await expect(app.getByText('2 days in a row')).toBeVisible();
  await app.checkScreen('today');
});

test('a tick made offline survives a restart and then syncs', async ({ app, page }) => {
  const user = await app.signInAsNewUser();
  await app.setOffline(true);
  await app.getByRole('checkbox', 'Mind goal done').click();
  await expect(app.getByRole('checkbox', 'Mind goal done')).toBeChecked();
  await page.reload();
  await expect(app.getByRole('checkbox', 'Mind goal done')).toBeChecked();
  await expect(app.getByText('You are offline.')).toBeVisible();
  await app.checkScreen('today-offline');

  await app.setOffline(false);
  await expect.poll(async () => (await waitForGoal(user, '2027-01-11:mind')).done).toBe(true);
});

test('Today opens with new goals while the server never replies', async ({ app, page, server }) => {
  await app.signInAsNewUser();
  server.failureSwitch.mode = 'timeout';
  server.clock.advanceBy({ days: 1 });
  await page.reload();

  await expect(app.getByText('Tuesday, 12 January')).toBeVisible();
  await expect(app.getByRole('checkbox', /goal done$/)).toHaveCount(3);
});

test('a failed first download offers a retry', async ({ app, page, server }) => {
  await page.route('**/content/*', route => route.abort());
  await app.signIn((await createUser(server)).email);
  await expect(app.getByRole('button', 'Try again')).toBeVisible();
  await app.checkScreen('today-first-download-failed');

  await page.unrouteAll();
  await expect(app.getByRole('checkbox', /goal done$/)).toHaveCount(3);
});

test('leaving chemotherapy adds its food-safety precaution', async ({ app }) => {
  const user = await app.signInAsNewUser();
  await app.pressButton('My profile');
  await app.checkScreen('profile');
  await app.pressButton(/^Therapy\./);
  await app.getByRole('radio', /^Radiotherapy/).click();
  await app.checkScreen('profile-edit');
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'Precautions. Chemotherapy in the last six weeks')).toBeVisible();
  await expect
    .poll(async () => (await user.sendRequest('GET', '/me')).body.profile)
    .toMatchObject({ therapyPhase: 'radiotherapy', precautions: ['recent_chemotherapy'] });
});

test('leaving an edited profile step asks first', async ({ app }) => {
  await app.signInAsNewUser();
  await app.pressButton('My profile');
  await app.pressButton(/^Fitness\./);
  await app.getByRole('radio', /^Active/).click();
  await app.pressButton('Back');
  await expect(app.getByRole('heading', 'Leave without saving?')).toBeVisible();
  await app.checkScreen('unsaved-changes');
  await app.pressButton('Leave without saving');

  await expect(app.getByRole('button', 'Fitness. Gentle')).toBeVisible();
});
