import { API_ERRORS } from '@sorrel/domain';

import { buildAppointment } from '../support/appointmentFixtures';
import { signInWithAppointments } from '../support/appointmentSteps';
import { buildGoal } from '../support/goalFixtures';
import { expect, START_TIME, test } from '../support/journey';
import { openSettings } from '../support/settingsSteps';
import { createUser } from '../support/testServer';
import { openWallet, uploadLetter } from '../support/walletSteps';

test.describe('after a failed first download', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await page.route('**/content/*', route => route.abort());
    await app.signIn((await createUser(server)).email);
  });

  test('each content tab offers a retry', async ({ app }) => {
    for (const tabName of ['Nutrition', 'Exercise', 'Mind']) {
      await app.openTab(tabName);
      await expect(app.getByRole('heading', tabName)).toBeVisible();
      await expect(app.getByRole('button', 'Try again')).toBeVisible();
      await app.checkScreen(`${tabName.toLowerCase()}-first-download-failed`);
    }
  });

  test('each content screen under More offers a retry', async ({ app }) => {
    await app.openTab('More');
    for (const [screenName, buttonName] of [
      ['chat', /^Side-effect helper/],
      ['community', /^Community/],
      ['library', /^Library/],
    ] as const) {
      await app.pressButton(buttonName);
      await expect(app.getByRole('button', 'Try again')).toBeVisible();
      await app.checkScreen(`${screenName}-first-download-failed`);
      await app.pressButton('Back');
    }
  });
});

test('each content tab shows a skeleton during the first download', async ({ app, page, server }) => {
  // A route that is never answered keeps the download pending.
  await page.route('**/content/*', () => undefined);
  await app.signIn((await createUser(server)).email);
  for (const tabName of ['Today', 'Nutrition', 'Exercise', 'Mind']) {
    await app.openTab(tabName);
    await expect(app.getByRole('progressbar', 'Loading')).toHaveCount(1);
    await app.checkScreen(`${tabName.toLowerCase()}-loading`);
  }
});

test('a failed first sync offers a retry and sign-out', async ({ app, page, server }) => {
  await page.route('**/sync*', route => route.abort());
  await app.signIn((await createUser(server)).email);
  await expect(app.getByRole('button', 'Try again')).toBeVisible();
  await expect(app.getByRole('button', 'Sign out')).toBeVisible();
  await app.checkScreen('account-pending-failed');
});

test('a refused write offers Retry and Discard', async ({ app, page }) => {
  await app.signInAsNewUser();
  const { status, message } = API_ERRORS.invalid_request;
  await page.route('**/goals', route =>
    route.fulfill({ status, json: { code: 'invalid_request', message } }),
  );
  await app.getByRole('checkbox', 'Mind goal done').click();
  await expect(app.getByRole('button', 'Retry')).toBeVisible();
  await expect(app.getByRole('button', 'Discard')).toBeVisible();
  await app.checkScreen('today-write-refused');
});

test('a wallet that was never pulled offers a retry', async ({ app, page }) => {
  await page.route('**/findings*', route => route.abort());
  await app.signInAsNewUser();
  await openWallet(app);
  await expect(app.getByRole('button', 'Try again')).toBeVisible();
  await app.checkScreen('wallet-first-download-failed');
});

test('the shared links say that they need a connection', async ({ app }) => {
  await app.signInAsNewUser();
  await app.setOffline(true);
  await openSettings(app);
  await app.pressButton(/^Shared links/);
  await expect(app.getByRole('heading', 'Connection needed')).toBeVisible();
  await app.checkScreen('share-links-offline');
});

test('a wallet search without matches says so', async ({ app, server }) => {
  const user = await createUser(server);
  await uploadLetter(user);
  await app.signIn(user.email);
  await openWallet(app);
  await app.getByRole('searchbox').fill('xylophone');
  await expect(app.getByText('No finding matches that')).toBeVisible();
  await app.checkScreen('wallet-no-matches');
});

test('a photo that is not on the phone loads once the connection returns', async ({ app, server }) => {
  const user = await createUser(server);
  await uploadLetter(user, { title: 'Pathology report' });
  await app.signIn(user.email);
  await openWallet(app);
  await expect(app.getByRole('button', /^Pathology report/)).toBeVisible();
  await app.setOffline(true);
  await app.pressButton(/^Pathology report/);
  await expect(app.getByText('The full photo is not on this phone yet.')).toBeVisible();
  await app.checkScreen('wallet-photo-offline');

  await app.setOffline(false);
  await expect(app.getByRole('button', 'Enlarge the photo')).toBeVisible();
});

test('an open finding that another device deleted says so', async ({ app, server }) => {
  const user = await createUser(server);
  const { id } = await uploadLetter(user, { title: 'Pathology report' });
  await app.signIn(user.email);
  await openWallet(app);
  await app.pressButton(/^Pathology report/);
  await app.setOffline(true);
  await user.sendRequest('DELETE', `/findings/${id}`);
  await app.setOffline(false);
  await expect(app.getByText('This finding has been deleted')).toBeVisible();
  await app.checkScreen('wallet-finding-deleted');
});

test('an open appointment that another device deleted says so', async ({ app, server }) => {
  const appointment = buildAppointment({ startsAt: '2027-01-14T10:00:00.000Z' });
  const user = await signInWithAppointments(app, server, [appointment]);
  await app.pressButton(/^Next appointment/);
  await app.setOffline(true);
  await user.sendRequest('DELETE', `/appointments/${appointment.id}`);
  await app.setOffline(false);
  await expect(app.getByText('This appointment was deleted')).toBeVisible();
  await app.checkScreen('appointment-deleted');
});

test('a done goal with a retired recipe leads back to Today', async ({ app, server }) => {
  const user = await createUser(server);
  const goal = buildGoal({
    date: '2027-01-11',
    area: 'nutrition',
    kind: 'recipe',
    contentRef: 'retired-recipe',
    done: true,
    doneAt: START_TIME.toISOString(),
    toggledAt: START_TIME.toISOString(),
  });
  await user.sendRequest('PUT', '/goals', goal);
  await app.signIn(user.email);
  await expect(app.getByRole('checkbox', 'Nutrition goal done')).toBeChecked();
  await app.pressButton(/^Nutrition · /);
  await expect(app.getByText('This is no longer in Sorrel')).toBeVisible();
  await app.checkScreen('recipe-retired');

  await app.pressButton('Go back');
  await expect(app.getByRole('list', "Today's goals")).toBeVisible();
});

test('a store that cannot be opened shows the storage error screen', async ({ app, page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('IndexedDB is unavailable', 'UnknownError');
    };
  });
  await app.launch();
  await expect(app.getByRole('heading', 'Sorrel could not open')).toBeVisible();
  await app.checkScreen('storage-error');
});
