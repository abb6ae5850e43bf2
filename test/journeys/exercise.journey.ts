import { applyCheckInAnswer, createEmptyCheckIn } from '@sorrel/domain';

import {
  AFTER_SURGERY,
  expectClipToPlay,
  getCard,
  openExercise,
  searchSection,
} from '../support/exerciseSteps';
import { expect, START_TIME, test } from '../support/journey';
import { createUser } from '../support/testServer';

const EXERCISE_TITLE = 'Seated leg straightening';

test('categories, filters and a misspelt search narrow the exercises', async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('Exercise');
  await expect(app.getByText(/^\d+ exercises for you$/)).toBeVisible();
  await app.checkScreen('exercise-tab');

  await app.getByRole('checkbox', 'By symptom').click();
  await expect(app.getByRole('checkbox', 'Fatigue')).toBeChecked();
  await app.pressButton('Filters');
  await app.getByRole('checkbox', 'In bed').click();
  await app.checkScreen('exercise-filters');
  await app.pressButton(/^Show \d+ exercises$/);
  await app.getByRole('searchbox').fill('KNEE straigthening');

  await expect(app.getByText('1 exercise for you')).toBeVisible();
  await expect(getCard(app, 'Knee straightening in bed')).toBeVisible();
  await app.checkScreen('exercise-search');
});

test('a knowledge article opens from the tab', async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('Exercise');
  await app.pressButton('Knowledge');
  await app.checkScreen('exercise-knowledge');
  await getCard(app, 'When to rest, stop or call').click();
  await expect(app.getByRole('heading', 'Take the day off')).toBeVisible();
});

test('a video plays on request, and again offline after a restart', async ({ app, page }) => {
  await app.signInAsNewUser();
  await openExercise(app, EXERCISE_TITLE);
  await app.checkScreen('exercise-detail');
  await expect(page.locator('video')).toHaveCount(0);
  await app.pressButton('Play the video');
  await expectClipToPlay(app);

  await app.setOffline(true);
  await page.reload();
  await openExercise(app, EXERCISE_TITLE);
  await app.pressButton('Play the video');
  await expectClipToPlay(app);
});

const VIDEO_FAILURES = {
  'a failed download': { status: 500 },
  'a corrupt file': { status: 200, body: 'not a video' },
};

for (const [failureName, response] of Object.entries(VIDEO_FAILURES)) {
  test(`${failureName} leaves the poster, the steps and a retry`, async ({ app, page }) => {
    await app.signInAsNewUser();
    await openExercise(app, EXERCISE_TITLE);
    await page.route('**/*.mp4*', route => route.fulfill(response));
    await app.pressButton('Play the video');

    await expect(app.getByText('The video would not play')).toBeVisible();
    await expect(page.locator('img[src^="blob:"]:visible')).toHaveCount(1);
    await expect(app.getByText('Lower your foot softly to the floor.')).toBeVisible();
    await app.checkScreen('exercise-video-failed');
    await page.unrouteAll();
    await app.pressButton('Try again');
    await expectClipToPlay(app);
  });
}

test('an unsuitable exercise says why and asks before it starts', async ({ app }) => {
  await app.signInAsNewUser({ profile: AFTER_SURGERY });
  await searchSection(app, 'Exercises', 'wall push-up');
  await expect(app.getByText('Nothing here suits you just now')).toBeVisible();
  await app.checkScreen('exercise-hidden');
  await app.pressButton('Show anyway');
  await getCard(app, 'Wall push-up').click();
  await expect(app.getByText(/That is best avoided/)).toBeVisible();
  await app.checkScreen('exercise-unsuitable');

  await app.pressButton('Guide me');
  await expect(app.getByRole('button', 'Start anyway')).toBeVisible();
  await expect(app.getByRole('timer')).toBeHidden();
  await app.checkScreen('exercise-unsuitable-dialog');
});

test("a warning sign in today's check-in makes a suitable exercise ask first", async ({ app, server }) => {
  const user = await createUser(server);
  const checkIn = applyCheckInAnswer(
    createEmptyCheckIn('2027-01-11'),
    { question: 'hasWarningSign', value: true },
    START_TIME,
  );
  await user.sendRequest('PUT', '/check-ins', checkIn);
  await app.signIn(user.email);
  await openExercise(app, EXERCISE_TITLE);
  await app.pressButton('Guide me');
  await expect(app.getByRole('heading', 'Today is a day to rest')).toBeVisible();
});

test('"Too easy" raises the next dose by one step', async ({ app }) => {
  await app.signInAsNewUser();
  await openExercise(app, EXERCISE_TITLE);
  await expect(app.getByText('2 sets of 5 each side')).toBeVisible();
  await app.pressButton('Mark done');
  await expect(app.getByRole('button', 'Too easy')).toBeVisible();
  await app.getByRole('heading', 'What it is for').scrollIntoViewIfNeeded();
  await app.checkScreen('exercise-feedback');
  await app.pressButton('Too easy');
  await expect(app.getByText(/^2 sets of 6 each side$/)).toBeVisible();
});

test('"It hurt" pauses a movement until the user brings it back', async ({ app }) => {
  await app.signInAsNewUser({ profile: { careTeamPhone: '020 7946 0000' } });
  await openExercise(app, EXERCISE_TITLE);
  await app.pressButton('Mark done');
  await app.pressButton('It hurt');
  await expect(app.getByText(`Paused: ${EXERCISE_TITLE}`)).toBeVisible();
  await expect(app.getByText(/^Chest pain or pressure/)).toBeVisible();
  await app.checkScreen('exercise-stop-signs');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await expect(getCard(app, EXERCISE_TITLE)).toBeHidden();

  await app.pressButton('Clear the search');
  await getCard(app, 'Paused movements').click();
  await app.checkScreen('exercise-paused');
  await app.pressButton('Bring it back');
  await app.pressButton('Yes, bring it back');
  await expect(app.getByText('Nothing is paused')).toBeVisible();
  await app.checkScreen('exercise-paused-empty');
  await app.pressButton('Back');
  await searchSection(app, 'Exercises', EXERCISE_TITLE);
  await expect(getCard(app, EXERCISE_TITLE)).toBeVisible();
});
