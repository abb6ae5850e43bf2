import { setGoalDone } from '@sorrel/domain';
import maxBy from 'lodash/maxBy';

import type { AppDriver } from '../support/appDriver';
import { buildAppointment } from '../support/appointmentFixtures';
import { buildGoal } from '../support/goalFixtures';
import { expect, START_TIME, test } from '../support/journey';
import { createUser, getShippedContent } from '../support/testServer';

const AREA_NAMES = ['Nutrition', 'Exercise', 'Mind'];
const AFTERCARE_PROFILE = {
  therapyPhase: 'aftercare',
  sideEffects: [],
  diets: [],
  precautions: [],
  fitnessLevel: 3,
};

const getGoalLink = (app: AppDriver, areaName: string) =>
  app.getByRole('button', new RegExp(`^${areaName} · `));

async function tickAllGoals(app: AppDriver) {
  for (const areaName of AREA_NAMES) {
    await app.getByRole('checkbox', `${areaName} goal done`).click();
  }
  await expect(app.getByText('3 of 3 today')).toBeVisible();
}

async function startNextDay(app: AppDriver) {
  await app.advanceClock({ days: 1 });
  await expect(app.getByText('0 of 3 today')).toBeVisible();
}

async function finishDay(app: AppDriver) {
  await tickAllGoals(app);
  await startNextDay(app);
}

test('goals follow 14 days of a chemotherapy cycle', async ({ app, server }) => {
  const user = await createUser(server, {
    profile: {
      nickname: 'Robin',
      therapyPhase: 'chemotherapy',
      sideEffects: ['fatigue'],
      precautions: [],
      careTeamPhone: '020 7946 0123',
    },
  });
  const infusion = buildAppointment({
    title: 'Infusion',
    type: 'chemotherapy',
    reminderLeadMin: null,
    startsAt: '2027-01-12T10:00:00.000Z',
  });
  await user.sendRequest('PUT', '/appointments', infusion);
  await app.signIn(user.email);

  await test.step('day 1: the third tick opens the sprig', async () => {
    await tickAllGoals(app);
    await app.checkScreen('coach-all-done');
    await startNextDay(app);
  });
  await test.step('days 2 to 6: goals are gentle from the infusion on', async () => {
    for (let day = 2; day <= 6; day += 1) {
      await expect(getGoalLink(app, 'Exercise')).toContainText('chemotherapy');
      if (day === 5) {
        await app.checkScreen('coach-after-infusion');
      }
      await finishDay(app);
    }
  });
  await test.step('day 7: a fever makes exercise a rest goal', async () => {
    await app.pressButton(/^Check in/);
    await app.getByRole('checkbox', /^Fever, chills/).click();
    await app.pressButton('Close');
    await app.pressButton('Done');
    await expect(app.getByText('Rest today')).toBeVisible();
    await app.checkScreen('coach-warning-day');
    await finishDay(app);
  });
  await test.step('days 8 to 13: good days', async () => {
    for (let day = 8; day <= 13; day += 1) {
      await app.pressButton('Good energy');
      await expect(app.getByText('Energy today: good')).toBeVisible();
      if (day >= 12) {
        await app.checkScreen(`coach-day-${day}`);
      }
      await finishDay(app);
    }
  });
  await test.step('day 14: the streak includes the rest day', async () => {
    await tickAllGoals(app);
    await expect(app.getByText('14 days in a row')).toBeVisible();
  });

  const listDoneGoals = async () =>
    (await user.sendRequest('GET', '/goals')).body.items.filter(goal => goal.done);
  await expect.poll(listDoneGoals).toHaveLength(42);
  const exerciseGoals = (await listDoneGoals()).filter(goal => goal.area === 'exercise');
  expect(exerciseGoals.map(goal => goal.dayEffort)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 2, 2]);
});

test('the longest titles, their swap actions and the next appointment fit without scrolling', async ({
  app,
  page,
  server,
}) => {
  const { recipes, workouts, mind_sessions: sessions } = getShippedContent();
  const findLongest = items => maxBy(items, item => item.title.length);
  const goals = [
    {
      area: 'nutrition',
      kind: 'recipe',
      category: 'main',
      reason: 'taste_change',
      item: findLongest(recipes.filter(recipe => recipe.minutes <= 60)),
    },
    {
      area: 'exercise',
      kind: 'workout',
      category: 'strength',
      reason: 'too_easy',
      item: findLongest(workouts.filter(({ category }) => category === 'strength')),
    },
    {
      area: 'mind',
      reason: 'good_days',
      item: findLongest(sessions.filter(({ type }) => type === 'mindfulness')),
    },
  ];
  const user = await createUser(server, {
    profile: { ...AFTERCARE_PROFILE, nickname: 'Jay', sideEffects: ['joint_pain'] },
  });
  await user.sendRequest('PUT', '/appointments', buildAppointment());
  for (const { item, ...fields } of goals) {
    await user.sendRequest(
      'PUT',
      '/goals',
      buildGoal({ ...fields, contentRef: item.id, text: item.title, minutes: item.minutes }),
    );
  }
  // 844 dp less the status bar and the home indicator.
  await page.setViewportSize({ width: 390, height: 763 });
  await app.signIn(user.email);

  await expect(app.getByText(goals[0].item.title)).toBeVisible();
  await expect(app.getByText('Oncology review')).toBeVisible();
  await app.checkScreen('coach-longest-titles');
  await expect(app.getByRole('list', "Today's goals")).toBeInViewport({ ratio: 1 });
  const swapBox = await app.getByRole('button', 'Swap your mind goal').boundingBox();
  const chatButtonBox = await app.getByRole('button', 'Side effects').boundingBox();
  expect(swapBox.y + swapBox.height).toBeLessThanOrEqual(chatButtonBox.y);
});

test('low energy in one tap makes only the undone goals gentle', async ({ app }) => {
  await app.signInAsNewUser({ profile: AFTERCARE_PROFILE });
  const nutritionText = await getGoalLink(app, 'Nutrition').textContent();
  await app.getByRole('checkbox', 'Nutrition goal done').click();
  await app.pressButton('Low energy');

  await expect(getGoalLink(app, 'Exercise')).toContainText('energy');
  await expect(getGoalLink(app, 'Nutrition')).toHaveText(nutritionText);
  await app.checkScreen('coach-low-energy');
});

test('a goal is swapped for something gentler offline, on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
  await app.signInAsNewUser({ profile: AFTERCARE_PROFILE });
  await app.checkScreen('coach-narrow');
  await app.setOffline(true);
  await app.pressButton('Swap your exercise goal');
  await app.checkScreen('coach-swap');
  await app.pressButton(/^Something gentler/);

  await expect(getGoalLink(app, 'Exercise')).toContainText('Easier going, as you asked');
});

test('with reduced motion, the sprig opens in one step', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.signInAsNewUser();
  const observedTransforms = await page.getByTestId('day-sprig').evaluateHandle(sprig => {
    const transforms = new Set([sprig.style.transform]);
    new MutationObserver(() => transforms.add(sprig.style.transform)).observe(sprig, { attributes: true });
    return transforms;
  });
  await tickAllGoals(app);

  await expect
    .poll(() => observedTransforms.evaluate(transforms => [...transforms]))
    .toEqual(['scale(1) rotate(0deg)', 'scale(1.2) rotate(-12deg)']);
});

test('a habit opens its recipe and is ticked there without cooking', async ({ app }) => {
  await app.signInAsNewUser();
  await app.advanceClock({ days: 1 });
  await app.pressButton(/^Nutrition · Habit/);
  await app.getByRole('checkbox', 'Done, with or without this recipe').click();
  await app.checkScreen('coach-habit');
  await app.pressButton('Back');

  await expect(app.getByRole('checkbox', 'Nutrition goal done')).toBeChecked();
});

test('a month away ends with a welcome and the therapy question', async ({ app }) => {
  await app.signInAsNewUser({ profile: { nickname: 'Merle' } });
  await app.advanceClock({ days: 30 });
  await expect(app.getByText('Welcome back, Merle')).toBeVisible();
  await app.checkScreen('coach-welcome-back');
  await app.getByRole('button', 'Yes, the same').scrollIntoViewIfNeeded();
  await app.checkScreen('coach-therapy-question');
  await app.pressButton('Yes, the same');

  await expect(app.getByText('Is your therapy still the same?')).toBeHidden();
});

test('the streak can be hidden', async ({ app, server }) => {
  const user = await createUser(server);
  const goal = buildGoal({ date: '2027-01-10' });
  await user.sendRequest('PUT', '/goals', setGoalDone(goal, true, START_TIME));
  await app.signIn(user.email);
  await expect(app.getByText('1 day so far')).toBeVisible();
  await app.openTab('More');
  await app.pressButton(/^Settings/);
  await app.getByRole('switch', /^Show my streak/).click();
  await app.pressButton('Back');
  await app.openTab('Today');

  await expect(app.getByText('One small step is enough')).toBeVisible();
  await expect(app.getByText('1 day so far')).toBeHidden();
});
