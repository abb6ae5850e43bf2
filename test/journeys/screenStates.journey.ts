import { API_ERRORS } from '@sorrel/domain';

import { expect, test } from '../support/journey';
import { openSettings } from '../support/settingsSteps';
import { createUser } from '../support/testServer';
import { openWallet } from '../support/walletSteps';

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

test('Today shows a skeleton during the first download', async ({ app, page, server }) => {
  // A route that is never answered keeps the download pending.
  await page.route('**/content/*', () => undefined);
  await app.signIn((await createUser(server)).email);
  await expect(app.getByRole('tab', 'Today')).toBeVisible();
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
  await app.checkScreen('today-loading');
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
  await page.route('**/goals', route => route.fulfill({ status, json: { code: 'invalid_request', message } }));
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
