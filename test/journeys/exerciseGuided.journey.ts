import { buildAppointment } from '../support/appointmentFixtures';
import { signInWithAppointments } from '../support/appointmentSteps';
import {
  expectClipToPlay,
  getCard,
  listServerRecords,
  openExercise,
  openWorkout,
  searchSection,
} from '../support/exerciseSteps';
import { buildGoal } from '../support/goalFixtures';
import { expect, START_TIME, test } from '../support/journey';
import { createUser, getShippedContent } from '../support/testServer';

const WORKOUT_TITLE = 'Five-minute loosener';

async function startWorkout(app) {
  const user = await app.signInAsNewUser();
  await openWorkout(app, WORKOUT_TITLE);
  await app.pressButton('Start workout');
  await expect(app.getByRole('timer')).toBeVisible();
  return user;
}

async function openExerciseGoal(app, server) {
  const user = await createUser(server);
  const goal = buildGoal({
    date: '2027-01-11',
    area: 'exercise',
    kind: 'exercise',
    category: 'strength',
    contentRef: 'seated-knee-extension',
    text: 'Seated leg straightening',
  });
  await user.sendRequest('PUT', '/goals', goal);
  await app.signIn(user.email);
  await app.getByText(goal.text).click();
}

function setPageVisibility(page, visibilityState: DocumentVisibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a finished guided workout is recorded', async ({ app }) => {
  const user = await startWorkout(app);
  await expectClipToPlay(app);
  await app.checkScreen('guided-get-ready');
  await app.advanceClock({ seconds: 12 });
  await app.checkScreen('guided-work');
  await app.advanceClock({ minutes: 10 });

  await expect(app.getByText('1 session · 5 min')).toBeVisible();
  await expect
    .poll(() => listServerRecords(user, 'activities'))
    .toMatchObject([{ contentId: 'five-minute-loosener', minutes: 5 }]);
  await app.checkScreen('guided-finished');
});

test('finishing the easier version of a goal ticks the goal', async ({ app, server }) => {
  await openExerciseGoal(app, server);
  await app.getByRole('radio', 'Easier').click();
  await app.pressButton('Guide me');
  await expect(app.getByRole('timer')).toBeVisible();
  await expect(app.getByRole('heading', 'Knee straightening in bed')).toBeVisible();
  await app.advanceClock({ minutes: 10 });
  await app.pressButton('Just right');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await expect(app.getByRole('checkbox', 'Exercise goal done')).toBeChecked();
});

test('a goal that hurts is replaced on Today', async ({ app, server }) => {
  await openExerciseGoal(app, server);
  await app.pressButton('Guide me');
  await app.pressButton('It hurts');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await expect(app.getByRole('checkbox', 'Exercise goal done')).toBeVisible();
  await expect(app.getByText('Seated leg straightening')).toBeHidden();
});

test('time in the background does not count', async ({ app, page }) => {
  await startWorkout(app);
  await setPageVisibility(page, 'hidden');
  await app.advanceClock({ minutes: 10 });
  await setPageVisibility(page, 'visible');
  await expect(app.getByRole('timer')).toContainText('Paused');
  await app.pressButton('Resume');
  await expectClipToPlay(app);
  await expect(app.getByText('Exercise 1 of 5')).toBeVisible();
});

test('a session stops when a new precaution excludes its exercise', async ({ app, page }) => {
  const user = await app.signInAsNewUser({ profile: { fitnessLevel: 3 } });
  await openExercise(app, 'Wall push-up');
  await app.pressButton('Guide me');
  await expect(app.getByRole('timer')).toBeVisible();
  await setPageVisibility(page, 'hidden');
  await user.sendRequest('PATCH', '/me/profile', { precautions: ['no_arm_loading'] });
  await setPageVisibility(page, 'visible');

  await expect(app.getByText('This does not suit you at the moment')).toBeVisible();
  await expect(app.getByRole('timer')).toBeHidden();
});

test('a session left paused until the day of an operation cannot be resumed', async ({ app, server }) => {
  const surgery = buildAppointment({ type: 'surgery', startsAt: '2027-01-12T14:00:00.000Z' });
  await signInWithAppointments(app, server, [surgery]);
  await openWorkout(app, WORKOUT_TITLE);
  await app.pressButton('Start workout');
  await app.pressButton('Pause');
  await app.advanceClock({ days: 1 });

  await expect(app.getByText('Today is a day to rest')).toBeVisible();
  await expect(app.getByRole('button', 'Resume')).toBeHidden();
  await app.checkScreen('guided-stopped');
});

test('a workout resumes offline after an app restart', async ({ app, page }) => {
  await app.signInAsNewUser();
  await openWorkout(app, WORKOUT_TITLE);
  await app.checkScreen('workout');
  await app.pressButton('Save the videos to this phone');
  await expect(app.getByText('ready to use offline')).toBeVisible();
  await app.setOffline(true);
  await app.pressButton('Start workout');
  await app.pressButton('Skip exercise');
  await expectClipToPlay(app);

  await page.reload();
  await app.openTab('Exercise');
  await expect(app.getByText('You were in the middle of this')).toBeVisible();
  await app.checkScreen('exercise-tab-resume');
  await app.pressButton('Carry on');
  await app.pressButton('Resume');
  await expect(app.getByText('Exercise 2 of 5')).toBeVisible();
  await expectClipToPlay(app);
});

test('spoken cues play until they are muted', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.cueCount = 0;
    document.addEventListener('play', event => (window.cueCount += Number(!event.target.muted)), true);
  });
  const getCueCount = () => page.evaluate(() => window.cueCount);
  await startWorkout(app);
  await expect.poll(getCueCount).toBeGreaterThan(0);

  await app.pressButton('Turn spoken cues off');
  await expect(app.getByRole('button', 'Turn spoken cues on')).toBeVisible();
  const expectedCount = await getCueCount();
  await app.pressButton('Skip exercise');
  await expectClipToPlay(app);
  expect(await getCueCount()).toBe(expectedCount);
});

test('a movement that hurts during a workout is replaced in it', async ({ app }) => {
  await startWorkout(app);
  await app.advanceClock({ minutes: 10 });
  await expect(app.getByRole('heading', 'Well done')).toBeVisible();
  await app.pressButton('It hurt');
  await app.getByRole('checkbox', /^Wrist circle/).click();
  await app.checkScreen('workout-pain');
  await app.pressButton('Pause this movement');
  await app.pressButton('Done');
  await expect(app.getByText(/^In place of: Wrist circle/)).toBeVisible();
  await app.getByText(/^In place of: Wrist circle/).scrollIntoViewIfNeeded();
  await app.checkScreen('workout-adapted');
});

test('"It hurts" during a set stops the workout and pauses that movement', async ({ app }) => {
  await startWorkout(app);
  await app.pressButton('Pause');
  await app.pressButton('Skip this step');
  await app.checkScreen('guided-paused');
  await app.pressButton('It hurts');
  await expect(app.getByText('Paused: Shoulder rolls')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getByRole('button', 'Start workout')).toBeVisible();
});

test('a workout says when everything in it hurt', async ({ app, server }) => {
  const user = await createUser(server);
  const entries = [{ feedback: 'hurt', createdAt: START_TIME.toISOString() }];
  for (const { id } of getShippedContent().exercises) {
    await user.sendRequest('PUT', '/exercise-feedback', { exerciseId: id, entries, restoredAt: null });
  }
  await app.signIn(user.email);
  await searchSection(app, 'Workouts', WORKOUT_TITLE);
  await app.pressButton('Show anyway');
  await getCard(app, WORKOUT_TITLE).click();
  await expect(app.getByText(/^Every movement that could go here has hurt/)).toBeVisible();
  await app.checkScreen('workout-empty');
});

test('the clip, the counter and "It hurts" fit a small phone and a phone on its side', async ({
  app,
  page,
}) => {
  await app.signInAsNewUser();
  await openExercise(app, 'Seated leg straightening');
  await app.pressButton('Guide me');
  await app.pressButton('Skip this step');
  for (const viewport of [
    { width: 320, height: 640 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    await app.checkScreen(`guided-${viewport.width}`);
    await expect.soft(page.locator('video[loop]')).toBeInViewport({ ratio: 0.95 });
    await expect.soft(app.getByRole('timer')).toBeInViewport({ ratio: 0.95 });
    await expect.soft(app.getByRole('button', 'It hurts')).toBeInViewport({ ratio: 0.95 });
  }
});

test('skipping every exercise shows the skipped summary', async ({ app }) => {
  await startWorkout(app);
  for (const exerciseNumber of [1, 2, 3, 4, 5]) {
    await expect(app.getByText(`Exercise ${exerciseNumber} of 5`)).toBeVisible();
    await app.pressButton('Skip exercise');
  }
  await expect(app.getByText('You skipped every movement, so nothing is noted.')).toBeVisible();
  await app.checkScreen('guided-skipped');
});
