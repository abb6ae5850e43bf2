import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { CHEMOTHERAPY_LOGIN } from '../../dev/server/demoLogins';
import { createDemoAccount } from '../../dev/server/seedDemoData';
import { loadShippedCatalogue } from '../../dev/server/shippedCatalogue';
import type { AppDriver } from '../support/appDriver';
import { expect, START_TIME, test } from '../support/journey';
import { readPdfPages } from '../support/readPdfPages';
import { createUser } from '../support/testServer';

async function openProgressWithHistory(app: AppDriver, server) {
  const suffix = randomUUID().slice(0, 6);
  const profile = { ...CHEMOTHERAPY_LOGIN.profile, nickname: `Wren ${suffix}` };
  const login = { ...CHEMOTHERAPY_LOGIN, email: `wren.${suffix}@example.com`, profile };
  await createDemoAccount(server, login, loadShippedCatalogue());
  await app.signIn(login.email);
  await app.pressButton('Progress');
}

async function tickMindGoal(app: AppDriver) {
  await app.getByRole('checkbox', 'Mind goal done').click();
  await expect(app.getByText('1 of 3 today')).toBeVisible();
}

async function shareSummary(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share the PDF');
  return (await readPdfPages(await readFile(await (await download).path()))).join(' ');
}

async function openSummaryAsNewUser(app: AppDriver) {
  await app.signInAsNewUser();
  await tickMindGoal(app);
  await app.pressButton('Progress');
  await app.pressButton('Summary for my doctor');
}

test("the first day leads from More to today's goals", async ({ app }) => {
  await app.signInAsNewUser();
  await app.checkScreen('progress-pill');
  await app.openTab('More');
  await app.checkScreen('progress-in-more');
  await app.pressButton(/^Progress\./);
  await expect(app.getByText('Your first sprig starts today')).toBeVisible();
  await app.checkScreen('progress-first-day');

  await app.pressButton("See today's goals");
  await expect(app.getByRole('tab', 'Today')).toHaveAttribute('aria-selected', 'true');
});

test('14 days of use appear in Progress and in the summary', async ({ app }) => {
  await app.signInAsNewUser();
  for (let day = 1; day <= 14; day += 1) {
    if (day !== 10) {
      await app.pressButton(day <= 3 ? 'Low energy' : 'Good energy');
      await expect(app.getByText(/^Energy today/)).toBeVisible();
      await tickMindGoal(app);
    }
    await app.advanceClock({ days: 1 });
    await expect(app.getByText('0 of 3 today')).toBeVisible();
  }
  await app.pressButton('Progress');

  await expect(app.getByText('Current streak').locator('..')).toContainText('4 days');
  await expect(app.getByText('Best streak').locator('..')).toContainText('9 days');
  await app.pressButton('Summary for my doctor');
  expect(await shareSummary(app)).toContain('Low or very low: 3 of 13 days');
});

test('a day of the month shows its goals and check-in', async ({ app, server }) => {
  await openProgressWithHistory(app, server);
  await app.pressButton('Previous month');
  await expect(app.getByRole('radio', /23 December.*Chemotherapy$/)).toBeVisible();
  await app.checkScreen('progress-month');

  await app.getByRole('radio', /31 December/).click();
  await expect(app.getByText('Rest today')).toBeVisible();
  await expect(app.getByText(/^Fever, chills/)).toBeVisible();
  await app.checkScreen('progress-day');
});

test('the review of an earlier week acknowledges its treatment', async ({ app, server }) => {
  await openProgressWithHistory(app, server);
  await app.getByRole('radio', 'Week').click();
  for (const title of ['4 Jan to 10 Jan', '28 Dec to 3 Jan', '21 Dec to 27 Dec']) {
    await app.pressButton('Previous week');
    await expect(app.getByRole('heading', title)).toBeVisible();
  }

  await expect(app.getByText('This week held a treatment day')).toBeVisible();
  await app.checkScreen('progress-week');
  await app.getByText('7 Dec to 13 Dec').scrollIntoViewIfNeeded();
  await app.checkScreen('progress-week-history');
});

test('a chart has a text alternative for the selected period', async ({ app, server }) => {
  await openProgressWithHistory(app, server);
  await app.getByRole('radio', 'How I felt').click();
  await expect(app.getByRole('img', /^Chart: Fatigue\..*25 Dec/)).not.toHaveAccessibleName(/Nov/);
  await app.checkScreen('progress-trends');

  await app.getByRole('radio', '12 weeks').click();
  await expect(app.getByRole('img', /^Chart: Fatigue\./)).toHaveAccessibleName(/Nov/);
  await app.getByRole('img', /^Chart: Nausea/).scrollIntoViewIfNeeded();
  await app.checkScreen('progress-trends-12-weeks');
});

test('the empty chart view links to the check-in', async ({ app }) => {
  await app.signInAsNewUser();
  await tickMindGoal(app);
  await app.pressButton('Progress');
  await app.getByRole('radio', 'How I felt').click();
  await app.checkScreen('progress-trends-empty');

  await app.pressButton('Check in now');
  await expect(app.getByRole('heading', "Today's check-in")).toBeVisible();
});

test('streaks are hidden when the preference is off', async ({ app, server }) => {
  const user = await createUser(server);
  await user.sendRequest('PUT', '/preferences', {
    name: 'showStreak',
    value: false,
    updatedAt: START_TIME.toISOString(),
  });
  await app.signIn(user.email);
  await tickMindGoal(app);
  await app.pressButton('Progress');
  await expect(app.getByText('1 leaf grown')).toBeVisible();
  await app.checkScreen('progress-without-streak');

  await expect(app.getByText(/streak/)).toHaveCount(0);
});

test('the summary has the selected period and the typed name', async ({ app, server }) => {
  await openProgressWithHistory(app, server);
  await app.pressButton('Summary for my doctor');
  await app.getByRole('radio', '12 weeks').click();
  await app.fillField(/^Your name/, 'Zoë Müller');
  await app.checkScreen('doctor-summary');

  expect(await shareSummary(app)).toContain('Zoë Müller · 20 October 2026 to 11 January 2027');
});

test('the summary says that it needs a connection', async ({ app }) => {
  await openSummaryAsNewUser(app);
  await app.setOffline(true);

  await expect(app.getByText('Making the PDF needs a connection')).toBeVisible();
  await app.checkScreen('doctor-summary-offline');
});

test('a failed summary can be retried with its input kept', async ({ app, server }) => {
  await openSummaryAsNewUser(app);
  await app.fillField(/^Your name/, 'Zoë Müller');
  server.failureSwitch.mode = 'serverError';
  await app.pressButton('Share the PDF');
  await expect(app.getByRole('alert')).toBeVisible();
  await app.checkScreen('doctor-summary-error');

  server.failureSwitch.mode = 'none';
  expect(await shareSummary(app)).toContain('Zoë Müller');
});
