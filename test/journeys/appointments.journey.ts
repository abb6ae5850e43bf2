import { readFile } from 'node:fs/promises';

import { buildAppointment, buildSeries } from '../support/appointmentFixtures';
import {
  listStoredStarts,
  openAppointments,
  pickDate,
  signInWithAppointments,
} from '../support/appointmentSteps';
import { expect, test } from '../support/journey';

const bloodTest = buildAppointment({
  title: 'Bloods before cycle 2',
  type: 'blood_test',
  startsAt: '2027-01-12T09:30:00.000Z',
  place: 'Outpatients, ground floor',
});
const chemotherapy = buildSeries(
  { title: 'Infusion', type: 'chemotherapy', startsAt: '2027-01-14T10:00:00.000Z', place: 'Day unit' },
  { frequency: 'weekly', intervalWeeks: 3, occurrenceCount: 3 },
);

test('one form adds a course of 25 weekday appointments', async ({ app, server }) => {
  const user = await signInWithAppointments(app, server, []);
  await openAppointments(app);
  await app.checkScreen('appointments-empty');
  await app.pressButton('Add an appointment');
  await app.checkScreen('appointment-form');
  await app.pressButton(/^Type:/);
  await app.checkScreen('appointment-type');
  await app.getByRole('radio', /^Radiotherapy/).click();
  await pickDate(app, 'Monday, 18 January');
  await app.getByRole('radio', 'Mon to Fri').click();
  await app.fillField('Number of appointments', '25');
  await app.getByText('25 appointments. The last is on Fri 19 Feb 2027.').scrollIntoViewIfNeeded();
  await app.checkScreen('appointment-form-repeat');
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'Radiotherapy. Friday, 19 February. 09:00 · 25 of 25')).toBeVisible();
  await expect.poll(() => listStoredStarts(user)).toHaveLength(25);
});

test('postponing an occurrence and the following leaves the earlier one', async ({ app, server }) => {
  const user = await signInWithAppointments(app, server, chemotherapy);
  await openAppointments(app);
  await app.pressButton(/^Infusion\. Thursday, 4 February/);
  await app.pressButton('Edit appointment');
  await pickDate(app, 'Thursday, 11 February');
  await app.pressButton('Save');
  await app.getByRole('radio', /^This and the following/).click();
  await app.checkScreen('appointment-edit-scope');
  await app.pressButton('Save changes');

  await expect
    .poll(() => listStoredStarts(user))
    .toEqual(['2027-01-14T10:00:00.000Z', '2027-02-11T10:00:00.000Z', '2027-03-04T10:00:00.000Z']);
});

test('deleting an occurrence and the following leaves the earlier one', async ({ app, server }) => {
  const user = await signInWithAppointments(app, server, chemotherapy);
  await openAppointments(app);
  await app.pressButton(/^Infusion\. Thursday, 4 February/);
  await app.pressButton('Delete appointment');
  await app.getByRole('radio', /^This and the following/).click();
  await app.checkScreen('appointment-delete');
  await app.pressButton('Delete');

  await expect(app.getByRole('heading', 'Appointments')).toBeVisible();
  await expect.poll(() => listStoredStarts(user)).toEqual(['2027-01-14T10:00:00.000Z']);
});

test('the month view lists the appointments of the selected day', async ({ app, server }) => {
  await signInWithAppointments(app, server, [bloodTest, ...chemotherapy]);
  await openAppointments(app);
  await app.checkScreen('appointments-upcoming');
  await app.getByRole('radio', 'Month').click();
  await app.getByRole('radio', 'Thursday, 14 January. 1 appointment').click();

  await expect(app.getByRole('button', /^Infusion\. Thursday, 14 January/)).toBeVisible();
  await app.checkScreen('appointments-month');
});

test('an appointment moves to Past once it is over', async ({ app, server }) => {
  await signInWithAppointments(app, server, [bloodTest]);
  await openAppointments(app);
  await app.getByRole('radio', 'Past').click();
  await expect(app.getByText('No past appointments')).toBeVisible();
  await app.checkScreen('appointments-past-empty');
  await app.advanceClock({ days: 2 });

  await expect(app.getByRole('button', /^Bloods before cycle 2/)).toBeVisible();
  await app.checkScreen('appointments-past');
});

test('the open question of a deleted appointment moves to the next one', async ({ app, server }) => {
  await signInWithAppointments(app, server, [bloodTest, ...chemotherapy]);
  await app.checkScreen('today-next-appointment');
  await app.pressButton('Next appointment: Tomorrow, 09:30, Bloods before cycle 2');
  await app.pressButton('Add a question');
  await app.fillField('Your question', 'Can I go swimming between cycles?');
  await app.checkScreen('appointment-question');
  await app.pressButton('Save question');
  await app.pressButton('Delete appointment');
  await app.pressButton('Delete');
  await app.pressButton('Next appointment: Thu 14 Jan, 10:00, Infusion');

  await expect(app.getByRole('checkbox', 'Can I go swimming between cycles?')).not.toBeChecked();
  await app.checkScreen('appointment');
});

test('ticking a waiting question records the appointment that answered it', async ({ app, server }) => {
  const user = await signInWithAppointments(app, server, []);
  await openAppointments(app);
  await app.pressButton('Add a question');
  await app.fillField('Your question', 'When can I drive?');
  await app.pressButton('Save question');
  await app.pressButton('Add an appointment');
  await app.fillField('Title', 'Wound check');
  await app.pressButton('Save');
  await app.pressButton(/^Next appointment/);
  await app.getByRole('checkbox', 'When can I drive?').click();

  await expect
    .poll(async () => (await user.sendRequest('GET', '/questions')).body.items)
    .toMatchObject([{ isAnswered: true, appointmentId: expect.any(String) }]);
});

test('a course is shared as one calendar file', async ({ app, page, server }) => {
  await signInWithAppointments(app, server, chemotherapy);
  await app.pressButton(/^Next appointment/);
  const download = page.waitForEvent('download');
  await app.pressButton(/^Add this and the following/);
  await app.checkScreen('appointment-calendar');

  const calendarText = await readFile(await (await download).path(), 'utf8');
  expect(calendarText.match(/(?<=DTSTART:)\d+/g)).toEqual(['20270114', '20270204', '20270225']);
});

test('the form says when the reminder time has already passed', async ({ app, server }) => {
  await signInWithAppointments(app, server, [bloodTest]);
  await openAppointments(app);
  await app.pressButton('Add an appointment');
  await app.getByRole('radio', '2 days').click();

  await expect(app.getByText('That reminder time has already passed')).toBeVisible();
  await app.checkScreen('appointment-form-reminder-passed');
});
