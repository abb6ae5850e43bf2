import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/journey';

/** The preview's prompt is a browser dialog, which Playwright cancels unless a listener accepts it. */
function acceptNextPrompt(app: AppDriver) {
  app.page.once('dialog', dialog => dialog.accept());
}

async function signInAndEnableLock(app: AppDriver) {
  const user = await app.signInAsNewUser();
  await app.openTab('More');
  await app.pressButton(/^Settings/);
  acceptNextPrompt(app);
  await app.getByRole('switch', /^App lock/).click();
  await expect(app.getByRole('switch', /^App lock/)).toBeChecked();
  return user;
}

async function setVisibility(app: AppDriver, visibilityState: DocumentVisibilityState) {
  await app.page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the app lock hides the app on launch until the prompt succeeds', async ({ app }) => {
  await signInAndEnableLock(app);
  await app.page.reload();
  await expect(app.getByText('Sorrel is locked')).toBeVisible();
  await expect(app.getByRole('tab', 'Today')).toHaveCount(0);
  await app.checkScreen('app-lock');

  acceptNextPrompt(app);
  await app.pressButton('Unlock');
  await expect(app.getByRole('tab', 'Today')).toBeVisible();
});

test('a minute in the background locks the app, and unlocking returns to the same screen', async ({
  app,
}) => {
  await signInAndEnableLock(app);
  await setVisibility(app, 'hidden');
  await app.advanceClock({ minutes: 1 });
  await setVisibility(app, 'visible');
  await expect(app.getByText('Sorrel is locked')).toBeVisible();

  acceptNextPrompt(app);
  await app.pressButton('Unlock');
  await expect(app.getByRole('switch', /^App lock/)).toBeVisible();
});

test('the account password opens a locked app', async ({ app }) => {
  const { email } = await signInAndEnableLock(app);
  await app.page.reload();
  await app.pressButton('Use my Sorrel password');
  await app.pressButton('Go to sign-in');
  await app.fillField('E-mail address', email);
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Sign in');
  await expect(app.getByRole('tab', 'Today')).toBeVisible();
});

test('a locked app keeps its session while offline', async ({ app }) => {
  await signInAndEnableLock(app);
  await app.setOffline(true);
  await app.page.reload();
  await app.pressButton('Use my Sorrel password');
  await expect(app.getByRole('button', 'Go to sign-in')).toBeDisabled();
  await app.checkScreen('app-lock-password-offline');
});
