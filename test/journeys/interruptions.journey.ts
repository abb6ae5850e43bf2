import { listStoredStarts, openAppointments } from '../support/appointmentSteps';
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
