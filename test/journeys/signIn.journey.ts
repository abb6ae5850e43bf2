import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { expect, test } from '../support/journey';
import { createUser } from '../support/testServer';

test('a wrong password shows an inline error', async ({ app, server }) => {
  const { email } = await createUser(server);
  await app.signIn(email, 'not the password');
  await expect(app.getByText('That e-mail address and password do not match.')).toBeVisible();
  await app.checkScreen('sign-in-error');
});

test('sign-up names each invalid field', async ({ app }) => {
  await app.launch();
  await app.acceptDisclaimer();
  await app.fillField('E-mail address', 'robin');
  await app.fillField('Password', 'short');
  await app.pressButton('Create account');

  await expect(app.getByRole('alert')).toContainText([
    /e-mail address/,
    /at least 8 characters/,
    /your agreement/,
  ]);
  await app.checkScreen('sign-up-error');
});

test('sign-in keeps its input while the server fails, and then succeeds', async ({ app, server }) => {
  const { email } = await createUser(server);
  server.failureSwitch.mode = 'serverError';
  await app.signIn(email);
  await expect(app.getByText('Please try again.')).toBeVisible();
  await expect(app.getByRole('textbox', 'Password')).toHaveValue(TEST_PASSWORD);

  server.failureSwitch.mode = 'none';
  await app.pressButton('Sign in');
  await expect(app.getByRole('tab', 'Today')).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ app, server }) => {
  const { email } = await createUser(server);
  await app.signIn(email, 'not the password');
  await app.pressButton('I forgot my password');
  await app.checkScreen('reset-request');
  await app.pressButton('Send me a code');
  await expect(app.getByText('Look in your inbox')).toBeVisible();
  await app.checkScreen('reset-confirmation');

  const [code] = server.mailer.sentMails.find(mail => mail.to === email).text.match(/\d{8}/);
  await app.fillField('Code from the e-mail', code);
  await app.fillField('New password', 'a new password');
  await app.pressButton('Save and sign in');
  await expect(app.getByRole('tab', 'Today')).toBeVisible();
});

test('sign-out asks before it discards unsent changes', async ({ app }) => {
  await app.signInAsNewUser();
  await app.setOffline(true);
  await app.getByRole('checkbox', 'Mind goal done').click();
  await app.openTab('More');
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');
  await expect(app.getByText('Some changes are not sent yet')).toBeVisible();
  await app.checkScreen('sign-out-unsent');

  await app.pressButton('Discard them and sign out');
  await expect(app.getByText('Sorrel does not replace your doctor')).toBeVisible();
});
