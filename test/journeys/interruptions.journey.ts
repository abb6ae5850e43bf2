import { buildAppointment } from '../support/appointmentFixtures';
import { listStoredStarts, openAppointments, signInWithAppointments } from '../support/appointmentSteps';
import { openWorkout } from '../support/exerciseSteps';
import { expect, test } from '../support/journey';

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
