import { createAppointmentReminder } from '@sorrel/domain';

import { buildAppointment } from '../support/appointmentFixtures';
import {
  listStoredStarts,
  openAppointments,
  pickDate,
  pickTime,
  signInWithAppointments,
} from '../support/appointmentSteps';
import { expect, test } from '../support/journey';

const APPOINTMENT_NOTIFICATION = /^Sorrel Appointment reminder/;
const review = buildAppointment({
  title: 'Oncology review',
  startsAt: '2027-01-14T09:30:00.000Z',
  place: 'Clinic 2',
});
const REVIEW_REMINDER_TIME = new Date('2027-01-14T08:30:00Z');

function listScheduledTimes(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('scheduledNotifications')).map(({ fireAt }) => fireAt),
  );
}

test('Acceptance check 9: Reminder timing', async ({ app, page, server }) => {
  await signInWithAppointments(app, server, []);
  await openAppointments(app);
  await app.pressButton('Add an appointment');
  await app.fillField('Title', 'Oncology review');
  await pickDate(app, 'Monday, 11 January. Today');
  await pickTime(app, 'Time', '11:00');
  await app.getByRole('radio', '1 hour').click();
  await app.pressButton('Save');
  await expect.poll(() => listScheduledTimes(page)).toEqual(['2027-01-11T10:00:00.000Z']);

  await app.setClock(new Date('2027-01-11T09:59:00Z'));
  await expect(app.getByRole('button', APPOINTMENT_NOTIFICATION)).toBeHidden();
  await app.setClock(new Date('2027-01-11T10:00:00Z'));
  await expect(app.getByRole('button', APPOINTMENT_NOTIFICATION)).toContainText(
    'Monday, 11 January at 11:00',
  );
  await app.checkScreen('reminder-fired');
});

test('pressing a reminder opens its appointment', async ({ app, page, server }) => {
  await signInWithAppointments(app, server, [review]);
  await expect.poll(() => listScheduledTimes(page)).toHaveLength(1);
  await app.setClock(REVIEW_REMINDER_TIME);
  await app.pressButton(APPOINTMENT_NOTIFICATION);

  await expect(app.getByText('Clinic 2')).toBeVisible();
});

test('a reminder that launches the app opens its appointment', async ({ app, page, server }) => {
  await signInWithAppointments(app, server, [review]);
  await page.goto(`${page.url()}&notification=${createAppointmentReminder(review).id}`);

  await expect(app.getByText('Clinic 2')).toBeVisible();
});

test('a reminder opens its appointment read-only after the licence has expired', async ({
  app,
  page,
  server,
}) => {
  await signInWithAppointments(app, server, [review], { licenceDays: 1 });
  await expect.poll(() => listScheduledTimes(page)).toHaveLength(1);
  await app.setClock(REVIEW_REMINDER_TIME);
  await app.pressButton(APPOINTMENT_NOTIFICATION);

  await expect(app.getByText('Clinic 2')).toBeVisible();
  await expect(app.getByRole('button', 'Edit appointment')).toBeHidden();
  await app.checkScreen('appointment-locked');
});

test('allowing notifications from the denied banner sets the reminders', async ({ app, page, server }) => {
  await signInWithAppointments(app, server, [review]);
  await app.setPreviewControls({ notificationMode: 'denied' });
  await openAppointments(app);
  await expect.poll(() => listScheduledTimes(page)).toEqual([]);
  await app.checkScreen('appointments-notifications-denied');
  await app.pressButton('Allow notifications');
  await app.pressButton('Open phone settings');

  await expect(app.getByText('Notifications are off')).toBeHidden();
  await expect.poll(() => listScheduledTimes(page)).toEqual([REVIEW_REMINDER_TIME.toISOString()]);
});

test('without exact alarms an appointment is saved with a reminder and a banner', async ({
  app,
  page,
  server,
}) => {
  const user = await signInWithAppointments(app, server, []);
  await app.setPreviewControls({ notificationMode: 'inexact' });
  await app.pressButton('Reminders');
  await app.pressButton('Add an appointment');
  await app.fillField('Title', 'Oncology review');
  await app.pressButton('Save');

  await expect.poll(() => listStoredStarts(user)).toEqual(['2027-01-12T09:00:00.000Z']);
  await expect.poll(() => listScheduledTimes(page)).toEqual(['2027-01-12T08:00:00.000Z']);
  await expect(app.getByText('Reminders may come late')).toBeVisible();
  await app.checkScreen('reminders-inexact');
});

test('the daily nudge fires at the chosen time and opens Today', async ({ app, page, server }) => {
  await signInWithAppointments(app, server, []);
  await app.pressButton('Reminders');
  await app.checkScreen('reminders-empty');
  await app.getByRole('switch', /^Daily nudge/).click();
  await pickTime(app, 'Time of the nudge', '17:30');
  await expect.poll(() => listScheduledTimes(page)).toContain('2027-01-11T17:30:00.000Z');
  await app.checkScreen('reminders');
  await app.setClock(new Date('2027-01-11T17:30:00Z'));
  await app.pressButton(/^Sorrel A moment for you/);

  await expect(app.getByRole('checkbox', /goal done$/)).toHaveCount(3);
});
