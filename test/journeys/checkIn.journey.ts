import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/journey';

/** The preview shows a browser dialog in place of each call. */
function recordDialledNumbers(page: Page) {
  const dialledNumbers: string[] = [];
  page.on('dialog', dialog => {
    dialledNumbers.push(dialog.message().split(' ').at(-1));
    void dialog.dismiss();
  });
  return dialledNumbers;
}

function getAnswer(app: AppDriver, question: string, answer: string) {
  return app.getByRole('radiogroup', question).getByRole('radio', { name: answer, exact: true });
}

const getDialogButton = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name });

test('a check-in with an added side effect reaches the server', async ({ app }) => {
  const user = await app.signInAsNewUser({ profile: { sideEffects: ['fatigue'] } });
  await app.pressButton('Okay energy');
  await app.pressButton(/^Energy today: okay/);
  await getAnswer(app, 'Mood', 'Good').click();
  await app.checkScreen('check-in');
  await getAnswer(app, 'Fatigue', 'Mild').click();
  await app.pressButton('Add a side effect');
  await app.pressButton(/^Joint pain/);
  await getAnswer(app, 'Joint pain', 'Strong').click();
  await app.checkScreen('check-in-symptoms');

  await expect
    .poll(async () => (await user.sendRequest('GET', '/check-ins')).body.items)
    .toMatchObject([{ date: '2027-01-11', energy: 3, mood: 4, symptoms: { fatigue: 1, joint_pain: 2 } }]);
});

test('a fever offline leads to a call, even without a saved number', async ({ app, page }) => {
  const dialledNumbers = recordDialledNumbers(page);
  await app.signInAsNewUser({ profile: { careTeamPhone: null } });
  await app.setOffline(true);
  await app.pressButton(/^Check in/);
  await app.getByRole('checkbox', /^Fever, chills/).click();
  await getDialogButton(page, 'Call my care team').click();
  await app.fillField("Your care team's phone number", '+44 (0)20 7946 0123');
  await app.checkScreen('check-in-fever');
  await app.pressButton('Save and call');

  await expect.poll(() => dialledNumbers).toEqual(['+442079460123']);
  await expect(page.getByRole('dialog').getByText('+44 (0)20 7946 0123')).toBeVisible();
});

test('correcting a severe entry removes the warning and the rest goal', async ({ app }) => {
  await app.signInAsNewUser({ profile: { sideEffects: ['nausea'] } });
  await app.pressButton(/^Check in/);
  await getAnswer(app, 'Nausea', 'Severe').click();
  await app.pressButton('Close');
  await app.pressButton('Done');
  await expect(app.getByText('Rest today')).toBeVisible();
  await app.pressButton('Change my answers');
  await getAnswer(app, 'Nausea', 'Mild').click();
  await app.pressButton('Done');

  await expect(app.getByRole('button', /^Exercise · \d/)).toBeVisible();
  await expect(app.getByText('Contact your care team now.')).toBeHidden();
});

test.describe('a fever entered just before midnight', () => {
  test.beforeEach(async ({ app, server }) => {
    server.clock.setTime(new Date('2027-01-11T23:30:00Z'));
    await app.signInAsNewUser();
    await app.pressButton(/^Check in/);
    await app.getByRole('checkbox', /^Fever, chills/).click();
    await app.pressButton('Close');
    await app.pressButton('Done');
    await app.setClock(new Date('2027-01-12T00:01:00Z'));
    await expect(app.getByText('Tuesday, 12 January')).toBeVisible();
    await app.pressButton('Change my answers');
  });

  test('keeps its warning when another question is answered after midnight', async ({ app }) => {
    await getAnswer(app, 'Energy', 'Very low').click();
    await expect(getAnswer(app, 'Energy', 'Very low')).toBeChecked();
    await app.pressButton('Done');

    await expect(app.getByText('Contact your care team now.')).toBeVisible();
  });

  test('keeps the rest goals until its warning ends', async ({ app }) => {
    await app.pressButton('Done');
    await expect(app.getByRole('button', /^Swap/)).toHaveCount(1);

    await app.advanceClock({ hours: 12 });
    await expect(app.getByRole('button', /^Swap/)).toHaveCount(3);
  });

  test('can be withdrawn after midnight', async ({ app }) => {
    await expect(app.getByRole('checkbox', /^Fever, chills/)).toBeChecked();
    await app.getByRole('checkbox', /^Fever, chills/).click();
    await app.pressButton('Done');

    await expect(app.getByRole('button', /^Check in/)).toBeVisible();
  });
});

test.describe('in a region without helplines', () => {
  test.use({ locale: 'en-KE' });

  test('the crisis line has a number only once a country is chosen', async ({ app, page }) => {
    await app.signInAsNewUser();
    await app.pressButton(/^Check in/);
    await getAnswer(app, 'Mood', 'Very low').click();
    await getDialogButton(page, 'Show numbers for my country').click();
    await expect(getDialogButton(page, /\d/)).toHaveCount(0);
    await app.checkScreen('check-in-country');
    await app.pressButton('Ireland');

    await expect(getDialogButton(page, 'Call Samaritans on 116 123')).toBeVisible();
  });
});
