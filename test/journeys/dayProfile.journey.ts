import { buildAppointment } from '../support/appointmentFixtures';
import { signInWithAppointments } from '../support/appointmentSteps';
import { getCard, openSection, searchSection } from '../support/exerciseSteps';
import { expect, test } from '../support/journey';

const recentSurgery = buildAppointment({ type: 'surgery', startsAt: '2027-01-02T09:00:00.000Z' });

test('a surgery appointment alone hides an arm exercise and is named as the reason', async ({
  app,
  server,
}) => {
  await signInWithAppointments(app, server, [recentSurgery]);
  await searchSection(app, 'Exercises', 'wall push-up');
  await app.pressButton('Show anyway');
  await getCard(app, 'Wall push-up').click();
  await expect(app.getByText(/Your appointments include an operation/)).toBeVisible();
});

test('a clearance lifts a precaution that only the surgery appointment added', async ({ app, server }) => {
  await signInWithAppointments(app, server, [recentSurgery]);
  await openSection(app, 'Plans');
  await getCard(app, 'Shoulder recovery').click();
  await app.pressButton('Start this plan');
  await app.pressButton('My care team has said yes');
  await app.pressButton('Yes, move on');
  await app.pressButton('Lift this precaution');
  await app.pressButton('Yes, lift it');
  await app.pressButton('Go to my next session');

  await expect(app.getByRole('heading', 'After surgery: reaching up')).toBeVisible();
  await expect(app.getByText('Adapted for you')).toBeHidden();
});
