import { expect, test } from '../support/journey';
import { getMediaPositionSec, waitUntilPlayedPast } from '../support/playbackSteps';
import { getShippedContent } from '../support/testServer';

const SESSION_ID = 'lights-out-room-by-room';
const getScript = () => getShippedContent().mind_sessions.find(({ id }) => id === SESSION_ID).script;

async function openSleepSessions(app) {
  await app.openTab('Mind');
  await app.getByRole('checkbox', 'Sleep').click();
}

async function openSession(app) {
  await openSleepSessions(app);
  await app.pressButton(/^Lights out/);
}

async function tapScrubber(app, fraction: number) {
  const track = app.getByRole('slider').locator('[role=slider]');
  const { width, height } = await track.boundingBox();
  await track.click({ position: { x: width * fraction, y: height / 2 } });
}

async function getServerPositionSec(user) {
  const { items } = (await user.sendRequest('GET', '/progress')).body;
  return items.find(({ contentId }) => contentId === SESSION_ID)?.positionSec ?? 0;
}

async function completeFirstUnit(app) {
  await app.openTab('Mind');
  await app.pressButton('See the path');
  await app.pressButton("Open this week's unit");
  await app.checkScreen('mind-unit');
  await app.pressButton('Go to the practice');
  await app.getByRole('radio', 'Read along').click();
  await app.pressButton('Mark done');
  await expect(app.getByRole('button', 'Done today')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
}

test('Acceptance check 5: Course unlock', async ({ app }) => {
  await app.signInAsNewUser();
  await completeFirstUnit(app);
  await expect(app.getByRole('button', /\. Week \d · /)).toHaveCount(12);
  await app.checkScreen('mind-programme');
  await app.pressButton(/^Leaving autopilot/);

  await expect(app.getByRole('heading', 'Course 1 · Week 2')).toBeVisible();
  await expect(app.getByText('Opens on Monday, 18 January')).toBeVisible();
  await expect(app.getByRole('button', 'Go to the practice')).toBeHidden();
  await app.checkScreen('mind-unit-locked');
});

test('a locked unit opens when the clock passes its unlock time', async ({ app }) => {
  await app.signInAsNewUser();
  await completeFirstUnit(app);
  await app.pressButton(/^Leaving autopilot/);
  await app.advanceClock({ hours: 167 });
  await expect(app.getByText('Opens on Monday, 18 January')).toBeVisible();

  await app.advanceClock({ minutes: 61 });
  await expect(app.getByRole('button', 'Go to the practice')).toBeVisible();
});

test('audio resumes at the paused position after a restart offline', async ({ app, page }) => {
  const user = await app.signInAsNewUser();
  await openSession(app);
  await app.pressButton('Play');
  await waitUntilPlayedPast(app, 0.5);
  await tapScrubber(app, 0.31);
  await waitUntilPlayedPast(app, 200);
  await app.checkScreen('mind-player');
  await app.pressButton('Pause');
  const pausedSec = await getMediaPositionSec(app);
  await expect.poll(() => getServerPositionSec(user)).toBeGreaterThan(pausedSec - 3);
  const savedSec = await getServerPositionSec(user);

  await app.setOffline(true);
  await page.reload();
  await openSession(app);
  await app.pressButton('Resume');

  await waitUntilPlayedPast(app, savedSec + 1);
  expect(await getMediaPositionSec(app)).toBeLessThan(savedSec + 30);
});

test('leaving the screen during playback saves the position', async ({ app }) => {
  const user = await app.signInAsNewUser();
  await openSession(app);
  await app.pressButton('Play');
  await waitUntilPlayedPast(app, 3);
  await app.pressButton('Back');
  await expect.poll(() => getServerPositionSec(user)).toBeGreaterThanOrEqual(2);
});

test('the skip buttons move by 15 seconds', async ({ app }) => {
  await app.signInAsNewUser();
  await openSession(app);
  await app.pressButton('Forward 15 seconds');
  await app.pressButton('Forward 15 seconds');
  await expect(app.getByRole('slider')).toHaveAttribute('aria-valuenow', '30');
  await app.pressButton('Back 15 seconds');
  await expect(app.getByRole('slider')).toHaveAttribute('aria-valuenow', '15');
});

test('the transcript follows the audio', async ({ app, page }) => {
  await app.signInAsNewUser();
  await openSession(app);
  await app.getByRole('radio', 'Read along').click();
  await app.pressButton('Play');
  await tapScrubber(app, 0.6);
  await waitUntilPlayedPast(app, 400);
  await app.pressButton('Pause');

  const positionSec = await getMediaPositionSec(app);
  const activeLine = page.getByTestId('active-transcript-line');
  await expect(activeLine).toHaveText(getScript().findLast(({ startSec }) => startSec <= positionSec).text);
  await expect(activeLine).toBeInViewport({ ratio: 1 });
  await app.checkScreen('mind-transcript');
});

test('playing the linked session to its end ticks the goal', async ({ app }) => {
  await app.signInAsNewUser();
  await app.pressButton(/^Mind · /);
  await app.pressButton('Play');
  await tapScrubber(app, 0.99);
  await expect(app.getByText('That time was yours')).toBeVisible();
  await app.checkScreen('mind-finished');
  await app.pressButton('Back');
  await expect(app.getByRole('checkbox', 'Mind goal done')).toBeChecked();
});

for (const [fault, response] of [
  ['missing', { status: 404 }],
  ['corrupt', { contentType: 'audio/mp4', body: 'not audio' }],
]) {
  test(`a ${fault} audio file shows the transcript and a retry`, async ({ app, page }) => {
    await app.signInAsNewUser();
    await page.route(`**/${SESSION_ID}.m4a`, route => route.fulfill(response));
    await openSession(app);
    // A corrupt file downloads successfully and fails only in the player.
    if (fault === 'corrupt') {
      await app.pressButton('Play');
    }
    await expect(app.getByText('The recording cannot be played just now.')).toBeVisible();
    await expect(app.getByText(getScript()[0].text)).toBeVisible();
    await app.checkScreen(`mind-audio-${fault}`);

    await page.unrouteAll();
    await app.pressButton('Try again');
    await app.pressButton('Play');
    await waitUntilPlayedPast(app, 0.5);
  });
}

test('a downloaded session plays offline without having been opened', async ({ app }) => {
  await app.signInAsNewUser();
  await openSleepSessions(app);
  await app.pressButton('Save these to play offline');
  await expect(app.getByText('These sessions are saved')).toBeVisible();
  await app.setOffline(true);
  await app.pressButton(/^Lights out/);
  await app.pressButton('Play');
  await waitUntilPlayedPast(app, 0.5);
});

test('the breathing pacer runs to the end of the selected time', async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('Mind');
  await expect(app.getByText('0 of 12 weeks done')).toBeVisible();
  await app.checkScreen('mind');
  await app.pressButton(/^Breathing pacer/);
  await app.checkScreen('mind-pacer');
  await app.pressButton('Start');
  await expect(app.getByText('Breathe in')).toBeVisible();
  await expect(app.getByText('Breathe out')).toBeVisible();
  await app.checkScreen('mind-pacer-running');

  await app.advanceClock({ minutes: 4 });
  await expect(app.getByText('Let your breath find its own pace again.')).toBeVisible();
});

test('an empty Favourites filter says how to add a session', async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('Mind');
  await app.getByRole('checkbox', 'Favourites').click();
  await expect(app.getByText('Tap the heart on a session to keep it here.')).toBeVisible();
  await app.checkScreen('mind-empty');
});
