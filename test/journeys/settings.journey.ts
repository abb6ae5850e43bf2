import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { expect, test } from '../support/journey';
import { confirmDeletion, createExport, openSettings } from '../support/settingsSteps';
import { createUser } from '../support/testServer';

test('More leads to the settings and their information pages', async ({ app }) => {
  await app.signInAsNewUser();
  await app.openTab('More');
  await app.checkScreen('more');
  await app.pressButton('Open settings');
  await expect(app.getByText('Active until 11 April 2027')).toBeVisible();
  await app.checkScreen('settings');
  await app.getByRole('button', 'Sign out').scrollIntoViewIfNeeded();
  await app.checkScreen('settings-end');

  for (const [name, title, expectedText] of [
    ['about', /^About Sorrel/, "model-written and awaits a clinician's review"],
    ['disclaimer', /^Medical disclaimer/, 'It gives no diagnosis or treatment'],
    ['credits', /^Open-source credits/, 'SIL Open Font License'],
  ] as const) {
    await app.pressButton(title);
    await expect(app.getByText(expectedText)).toBeVisible();
    await app.checkScreen(`settings-${name}`);
    await app.pressButton('Back');
  }
});

test('the privacy text can be read from sign-up without losing the input', async ({ app }) => {
  await app.launch();
  await app.acceptDisclaimer();
  await app.fillField('E-mail address', 'robin@example.com');
  await app.pressButton('How Sorrel uses my data');
  await expect(app.getByRole('heading', 'On our server')).toBeVisible();
  await app.checkScreen('settings-privacy');
  await app.pressButton('Back');
  await expect(app.getByRole('textbox', 'E-mail address')).toHaveValue('robin@example.com');
});

test('the chosen helpline country survives a restart', async ({ app }) => {
  await app.signInAsNewUser();
  await openSettings(app);
  await app.pressButton('Country for helplines. United Kingdom');
  await app.checkScreen('settings-helpline');
  await app.getByRole('radio', /^Ireland/).click();
  await expect(app.getByRole('button', 'Country for helplines. Ireland')).toBeVisible();
  await app.page.reload();
  await openSettings(app);
  await expect(app.getByRole('button', 'Country for helplines. Ireland')).toBeVisible();
});

test('a changed password signs the user in', async ({ app }) => {
  const { email } = await app.signInAsNewUser();
  await openSettings(app);
  await app.pressButton(/^Change password/);
  await app.fillField('Current password', 'not my password');
  await app.fillField('New password', 'leaves open each morning');
  await app.pressButton('Save new password');
  await expect(app.getByText('That password is not right')).toBeVisible();
  await app.checkScreen('settings-password');
  await app.fillField('Current password', TEST_PASSWORD);
  await app.pressButton('Save new password');
  await expect(app.getByText('Your password has been changed.')).toBeVisible();

  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');
  await expect(app.getByRole('checkbox', /^I understand/)).toBeVisible();
  await app.signIn(email, 'leaves open each morning');
  await expect(app.getByRole('tab', 'Today')).toBeVisible();
});

test('"Delete my data" offers the export, confirms, erases and signs out', async ({ app, server }) => {
  const user = await app.signInAsNewUser();
  await openSettings(app);
  await app.pressButton(/^Delete my data/);
  await app.checkScreen('deletion');
  await app.pressButton(/^Export my data first/);
  await app.checkScreen('export');
  expect((await createExport(app)).readJson('data/goals.json')).toHaveLength(3);
  await app.pressButton('Back');

  await app.pressButton('Continue to delete');
  await confirmDeletion(app, 'not my password');
  await expect(app.getByText('That password is not right')).toBeVisible();
  await app.checkScreen('deletion-password');
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Delete my data');
  await app.checkScreen('deletion-dialog');
  await app.pressButton('Yes, delete for good');

  await expect(app.getByText('Your data has been deleted.')).toBeVisible();
  await expect(app.getByRole('checkbox', /^I understand/)).toBeVisible();
  expect(await server.stores.users.findById(user.id)).toBeUndefined();
});

test('an account can be deleted before activation', async ({ app, server }) => {
  const user = await createUser(server, { licenceDays: null });
  await app.signIn(user.email);
  await app.pressButton('Delete my data');
  await app.pressButton('Continue to delete');
  await confirmDeletion(app);
  await expect(app.getByText('Your data has been deleted.')).toBeVisible();
  expect(await server.stores.users.findById(user.id)).toBeUndefined();
});

test('an interrupted export says so and can be repeated', async ({ app }) => {
  const { email } = await app.signInAsNewUser();
  await openSettings(app);
  await app.pressButton(/^Export my data/);
  await app.page.route('**/me/export*', route => route.abort(), { times: 1 });
  await app.pressButton('Create my export');
  await expect(app.getByText('The export did not finish')).toBeVisible();
  await app.checkScreen('export-failed');
  expect((await createExport(app)).readJson('data/account.json').email).toBe(email);
});

test('cancelling an export aborts its download', async ({ app }) => {
  await app.signInAsNewUser();
  await openSettings(app);
  await app.pressButton(/^Export my data/);
  // A route that is never answered keeps the download pending.
  await app.page.route('**/me/export*', () => undefined);
  await Promise.all([app.page.waitForRequest('**/me/export*'), app.pressButton('Create my export')]);
  await app.checkScreen('export-pending');

  const [request] = await Promise.all([app.page.waitForEvent('requestfailed'), app.pressButton('Cancel')]);

  expect(request.url()).toContain('/me/export');
  await expect(app.getByRole('button', 'Create my export')).toBeVisible();
  await expect(app.getByText('The export did not finish')).toBeHidden();
});
