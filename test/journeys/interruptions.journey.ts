import type { AppDriver } from '../support/appDriver';
import { buildAppointment } from '../support/appointmentFixtures';
import { listStoredStarts, openAppointments, signInWithAppointments } from '../support/appointmentSteps';
import { openWorkout } from '../support/exerciseSteps';
import { expect, test } from '../support/journey';
import { createLetterPhoto } from '../support/letterPhoto';
import { openWallet, pickPhoto } from '../support/walletSteps';

/** Both presses arrive before the next render, as they do while a phone's JavaScript thread is busy. */
function pressButtonTwice(app: AppDriver, name: string | RegExp) {
  return app.getByRole('button', name).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}

test('a double tap on Save adds one appointment', async ({ app }) => {
  await app.signInAsNewUser();
  await openAppointments(app);
  await app.pressButton('Add an appointment');
  await app.fillField('Title', 'Oncology review');
  await pressButtonTwice(app, 'Save');

  await expect(app.getByRole('button', /Oncology review/)).toHaveCount(1);
});

test('a double tap on Save adds one question', async ({ app, server }) => {
  await signInWithAppointments(app, server, [buildAppointment()]);
  await app.pressButton(/Oncology review/);
  await app.pressButton('Add a question');
  await app.getByRole('textbox').fill('Can I swim?');
  await pressButtonTwice(app, /^Save/);

  await expect(app.getByRole('textbox')).toBeHidden();
  await expect(app.getByRole('checkbox', 'Can I swim?')).toHaveCount(1);
});

test('a double tap on Save adds one finding', async ({ app }) => {
  const user = await app.signInAsNewUser();
  await openWallet(app);
  await app.pressButton('Add a finding');
  await pickPhoto(app, 'Take a photo', await createLetterPhoto());
  await app.fillField('Title', 'Blood test');
  await pressButtonTwice(app, 'Save');

  await expect(app.getByRole('button', /Blood test/)).toHaveCount(1);
  await expect.poll(async () => (await user.sendRequest('GET', '/findings')).body.items).toHaveLength(1);
});

test('a licence that ends while a form has input locks the app after the save', async ({ app }) => {
  const user = await app.signInAsNewUser({ licenceDays: 1 });
  await openAppointments(app);
  await app.pressButton('Add an appointment');
  await app.fillField('Title', 'Oncology review');
  await app.advanceClock({ days: 2 });
  await app.pressButton('Save');

  await expect(app.getByText('Your licence has ended')).toBeVisible();
  await expect.poll(() => listStoredStarts(user)).toHaveLength(1);
});

test('a reminder that opens above a workout pauses it', async ({ app, server }) => {
  const appointment = buildAppointment({ startsAt: '2027-01-11T10:02:00.000Z', place: 'Clinic 2' });
  await signInWithAppointments(app, server, [appointment]);
  await openWorkout(app, 'Five-minute loosener');
  await app.pressButton('Start workout');
  await app.setClock(new Date('2027-01-11T09:02:00Z'));
  await app.pressButton(/^Sorrel Appointment reminder/);
  await expect(app.getByText('Clinic 2')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getByRole('timer')).toContainText('Paused');
});

test('a reminder for another appointment keeps a question that is being typed', async ({ app, server }) => {
  const bloodTest = buildAppointment({ title: 'Bloods', startsAt: '2027-01-11T09:45:00.000Z' });
  const review = buildAppointment({ startsAt: '2027-01-11T10:30:00.000Z', place: 'Clinic 2' });
  await signInWithAppointments(app, server, [bloodTest, review]);
  await app.pressButton(/Bloods/);
  await app.pressButton('Add a question');
  await app.getByRole('textbox').fill('Can I swim?');
  await app.setClock(new Date('2027-01-11T09:30:00Z'));
  await app.pressButton(/^Sorrel Appointment reminder/);
  await expect(app.getByText('Clinic 2')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getByRole('textbox')).toHaveValue('Can I swim?');
});
