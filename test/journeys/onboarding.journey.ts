import { issueCode, TEST_PASSWORD } from '../../dev/server/testAccounts';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/journey';
import { createUser } from '../support/testServer';

async function submitCode(app: AppDriver, code: string) {
  await app.fillField('Activation code', code);
  await app.pressButton('Activate');
}

async function openActivation(app: AppDriver, server) {
  const { email } = await createUser(server, { licenceDays: null });
  await app.signIn(email);
  await expect(app.getByText('Enter your activation code')).toBeVisible();
}

async function openProfileSetup(app: AppDriver, server) {
  const { email } = await createUser(server, { profile: null });
  await app.signIn(email);
}

async function goToStep(app: AppDriver, stepNumber: number) {
  await app.pressButton('Next');
  await expect(app.getByText(`${stepNumber} of 6`)).toBeVisible();
}

test('Acceptance check 1: Activate a code', async ({ app, server }) => {
  await app.launch();
  await expect(app.getByText('Sorrel does not replace your doctor')).toBeVisible();
  await app.checkScreen('welcome');
  await app.acceptDisclaimer();
  await app.fillField('E-mail address', ' Robin@Example.com ');
  await app.fillField('Password', TEST_PASSWORD);
  await app.getByRole('checkbox', /^I agree/).click();
  await app.checkScreen('sign-up');
  await app.pressButton('Create account');

  await expect(app.getByText('Enter your activation code')).toBeVisible();
  await app.checkScreen('activation');
  await submitCode(app, (await issueCode(server)).toLowerCase());

  await app.getByRole('radio', /^Chemotherapy/).click();
  await app.checkScreen('setup-therapy');
  await goToStep(app, 2);
  await app.getByRole('checkbox', /^Fatigue/).click();
  await app.checkScreen('setup-side-effects');
  await goToStep(app, 3);
  await goToStep(app, 4);
  await app.checkScreen('setup-food');
  await goToStep(app, 5);
  await app.getByRole('radio', /^Gentle/).click();
  await app.checkScreen('setup-fitness');
  await goToStep(app, 6);
  await app.fillField('Nickname', 'Robin');
  await app.checkScreen('setup-nickname');
  await app.pressButton('Show my goals');

  await expect(app.getByText('Good morning, Robin')).toBeVisible();
  await app.openTab('More');
  await expect(app.getByText('Active until 11 April 2027')).toBeVisible();
});

test('Acceptance check 2: Reuse a code', async ({ app, server }) => {
  const code = await issueCode(server);
  const firstUser = await createUser(server, { licenceDays: null });
  await firstUser.sendRequest('POST', '/licence/activate', { code });

  await openActivation(app, server);
  await submitCode(app, code);

  await expect(app.getByText('Code already used')).toBeVisible();
  await app.checkScreen('activation-error');
});

test('Welcome does not continue until the box is ticked', async ({ app }) => {
  await app.launch();
  await app.pressButton('Continue');
  await expect(app.getByText('Please tick the box to continue.')).toBeVisible();
});

test('activation says that it needs a connection', async ({ app, server }) => {
  await openActivation(app, server);
  await app.setOffline(true);
  await submitCode(app, await issueCode(server));
  await expect(app.getByText('Connection needed to activate.')).toBeVisible();
});

test('the fifth wrong code shows how long activation is blocked', async ({ app, server }) => {
  await openActivation(app, server);
  for (const letter of 'ABCD') {
    await submitCode(app, letter.repeat(16));
    await expect(app.getByText('Code not recognised')).toBeVisible();
  }
  await submitCode(app, 'E'.repeat(16));
  await expect(app.getByText('Please try again in 15 minutes.')).toBeVisible();
});

test('choosing surgery recovery sets both arm precautions', async ({ app, server }) => {
  await openProfileSetup(app, server);
  await app.getByRole('radio', /^Surgery recovery/).click();
  await goToStep(app, 2);
  await goToStep(app, 3);

  await expect(app.getByRole('checkbox', /^Not yet cleared to raise/)).toBeChecked();
  await expect(app.getByRole('checkbox', /^Not yet cleared to load/)).toBeChecked();
  await app.checkScreen('setup-precautions');
});

test('taking a therapy choice back withdraws its precautions', async ({ app, server }) => {
  await openProfileSetup(app, server);
  await app.getByRole('radio', /^Surgery recovery/).click();
  await app.getByRole('radio', /^Aftercare/).click();
  await goToStep(app, 2);
  await goToStep(app, 3);

  await expect(app.getByRole('checkbox', /^Not yet cleared to raise/)).not.toBeChecked();
});

test('a new code extends a licence that is ending', async ({ app, server }) => {
  await app.signInAsNewUser({ licenceDays: 10 });
  await expect(app.getByText('Your licence ends on 21 January 2027.')).toBeVisible();
  await app.pressButton('Enter a new code');
  await app.checkScreen('renewal');
  await submitCode(app, await issueCode(server));

  await expect(app.getByText('Active until 21 April 2027')).toBeVisible();
  await expect(app.getByText('Your licence ends on')).toBeHidden();
});
