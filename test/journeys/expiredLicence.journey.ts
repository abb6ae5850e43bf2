import { issueCode } from '../../dev/server/testAccounts';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/journey';
import { confirmDeletion, createExport, openSettings } from '../support/settingsSteps';
import { createUser } from '../support/testServer';
import { uploadFinding } from '../support/walletFixtures';

async function signInAfterExpiry(app: AppDriver, server, user) {
  const licence = await server.stores.licences.findLicence(user.id);
  await server.stores.licences.upsertLicence({ ...licence, validUntil: new Date('2027-01-09T12:00:00Z') });
  await app.signIn(user.email);
  await expect(app.getByText('Your licence has ended')).toBeVisible();
}

test('Acceptance check 11: Expired licence', async ({ app, server }) => {
  const user = await createUser(server);
  await uploadFinding(user);
  await signInAfterExpiry(app, server, user);
  await expect(app.getByText('Ended on 9 January 2027')).toBeVisible();
  await expect(app.getByRole('tab')).toHaveCount(0);
  await app.checkScreen('locked');
  await app.getByRole('button', 'Sign out').scrollIntoViewIfNeeded();
  await app.checkScreen('locked-end');

  await app.pressButton(/^Export my data/);
  const archive = await createExport(app);

  expect(Object.keys(archive.files)).toEqual(
    expect.arrayContaining([
      'overview.pdf',
      'appointments.ics',
      'fhir.json',
      'data/account.json',
      'findings/0001-2027-01-04-blood-test.jpg',
    ]),
  );
  await app.checkScreen('export-done');
});

test('the licence ends while the app is open and offline', async ({ app }) => {
  await app.signInAsNewUser({ licenceDays: 1 });
  await openSettings(app);
  await app.setOffline(true);
  await app.advanceClock({ days: 2 });
  await expect(app.getByText('Your licence has ended')).toBeVisible();
  await expect(app.getByRole('button', 'Call my care team')).toBeVisible();

  await app.page.reload();
  await app.pressButton(/^Export my data/);
  await expect(app.getByText('Connection needed to export.')).toBeVisible();
  await app.checkScreen('export-offline');
});

test('a new code unlocks the app', async ({ app, server }) => {
  await signInAfterExpiry(app, server, await createUser(server));
  await app.pressButton('Enter a new code');
  await app.fillField('Activation code', await issueCode(server, 30));
  await app.pressButton('Activate');
  await app.openTab('More');
  await expect(app.getByRole('button', /^Licence. Active until 10 February 2027/)).toBeVisible();
});

test('a locked account without a profile can be deleted', async ({ app, server }) => {
  const user = await createUser(server, { profile: null });
  await signInAfterExpiry(app, server, user);
  await app.pressButton(/^Delete my data/);
  await app.pressButton('Continue to delete');
  await confirmDeletion(app);
  await expect(app.getByText('Your data has been deleted.')).toBeVisible();
  expect(await server.stores.users.findById(user.id)).toBeUndefined();
});
