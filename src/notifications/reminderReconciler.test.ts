import {
  appointmentCollection,
  AREAS,
  goalCollection,
  preferenceCollection,
  setGoalDone,
} from '@sorrel/domain';
import { subHours } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';

import { buildAppointment, buildSeries } from '../../test/support/appointmentFixtures';
import { buildGoal } from '../../test/support/goalFixtures';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { RequestError } from '../services/requestError';
import { deleteAppointments, editAppointment } from '../session/appointmentActions';

const { server, addPhone, createUserWithPhone } = await setUpStandInBackend();

const START = new Date(2027, 0, 14, 9, 30);
const REMINDER_TIME = new Date(2027, 0, 14, 8, 30);
const appointment = buildAppointment({
  title: 'Cycle 2',
  type: 'chemotherapy',
  place: 'Cancer centre',
  startsAt: START.toISOString(),
});
const seventyAppointments = buildSeries(appointment, { frequency: 'weekdays', occurrenceCount: 70 });

const reconcileReminders = phone => phone.session.reminders.requestReconciliation();
const listFireTimes = phone => phone.device.notifier.listScheduled().map(({ fireAt }) => fireAt);
const toReminderTimes = appointments => appointments.map(({ startsAt }) => subHours(startsAt, 1));

/** Polls instead of calling the reconciler, so it also checks that the session triggers a reconciliation. */
const expectFireTimes = (phone, expectedTimes) =>
  expect.poll(() => listFireTimes(phone), { timeout: 10_000 }).toEqual(expectedTimes);

async function createPhoneWithAppointments(appointments = [appointment], userOptions = {}) {
  const { user, phone } = await createUserWithPhone(userOptions);
  await phone.session.records.saveRecords(appointmentCollection, appointments);
  await phone.synchronize();
  await reconcileReminders(phone);
  return { user, phone, notifier: phone.device.notifier };
}

describe('after a change to the records', () => {
  it('schedules a saved appointment', async () => {
    const { phone } = await createUserWithPhone();
    await phone.session.records.saveRecord(appointmentCollection, appointment);
    await expectFireTimes(phone, [REMINDER_TIME]);
  });

  it('reschedules an edited appointment', async () => {
    const { phone } = await createPhoneWithAppointments();
    await editAppointment(
      phone.session,
      { appointment, changes: { reminderLeadMin: 1440 }, includesFollowing: false },
      server.clock.now(),
    );
    await expectFireTimes(phone, [new Date(2027, 0, 13, 9, 30)]);
  });

  it('cancels the reminder of a deleted appointment', async () => {
    const { phone } = await createPhoneWithAppointments();
    await deleteAppointments(phone.session, [appointment]);
    await expectFireTimes(phone, []);
  });

  it('schedules an appointment that a sync brings from another phone', async () => {
    const { user } = await createPhoneWithAppointments();
    await expectFireTimes(await addPhone(user), [REMINDER_TIME]);
  });

  it("cancels today's nudge when the last goal is done", async () => {
    const { phone } = await createUserWithPhone();
    const now = server.clock.now();
    await phone.session.records.saveRecord(preferenceCollection, {
      name: 'dailyNudgeTime',
      value: '18:00',
      updatedAt: now.toISOString(),
    });
    await reconcileReminders(phone);
    const [todaysNudge, ...laterNudges] = listFireTimes(phone);
    expect(todaysNudge).toEqual(new Date(2027, 0, 11, 18));

    const doneGoals = AREAS.map(area => setGoalDone(buildGoal({ area, date: '2027-01-11' }), true, now));
    await phone.session.records.saveRecords(goalCollection, doneGoals);
    await expectFireTimes(phone, laterNudges);
  });

  it('shows only the date and time in the notification', async () => {
    const { notifier } = await createPhoneWithAppointments();
    expect(notifier.listScheduled()).toMatchObject([
      { title: 'Appointment reminder', body: 'Thursday, 14 January at 09:30. Tap for the details.' },
    ]);
  });

  it('schedules the soonest 50 of 70 reminders', async () => {
    const { phone } = await createPhoneWithAppointments(seventyAppointments);
    expect(listFireTimes(phone)).toEqual(toReminderTimes(seventyAppointments.slice(0, 50)));
  });
});

describe('at app start', () => {
  it('schedules the reminders that the system has lost', async () => {
    const { phone, notifier } = await createPhoneWithAppointments();
    notifier.scheduled.clear();
    await phone.restartApp();
    await expectFireTimes(phone, [REMINDER_TIME]);
  });

  it('schedules a reminder again although the system still lists it', async () => {
    const { phone, notifier } = await createPhoneWithAppointments();
    await phone.restartApp();
    await reconcileReminders(phone);
    expect(notifier.calls.map(({ method }) => method)).toEqual(['schedule', 'schedule']);
  });

  it('refills to 50 after some have fired', async () => {
    const { phone } = await createPhoneWithAppointments(seventyAppointments);
    server.clock.setTime(new Date(seventyAppointments[9].startsAt));
    await phone.restartApp();
    await expectFireTimes(phone, toReminderTimes(seventyAppointments.slice(10, 60)));
  });

  it('schedules while the licence is expired', async () => {
    const { phone, notifier } = await createPhoneWithAppointments([appointment], { licenceDays: 1 });
    server.clock.advanceBy({ days: 2 });
    await phone.synchronize();
    notifier.scheduled.clear();
    await phone.restartApp();
    await expectFireTimes(phone, [REMINDER_TIME]);
  });
});

describe('on foreground', () => {
  it('does not reschedule an unchanged reminder', async () => {
    const { phone, notifier } = await createPhoneWithAppointments();
    await reconcileReminders(phone);
    expect(notifier.calls).toHaveLength(1);
  });

  it('schedules a reminder that the system has lost', async () => {
    const { phone, notifier } = await createPhoneWithAppointments();
    notifier.scheduled.clear();
    await reconcileReminders(phone);
    expect(listFireTimes(phone)).toEqual([REMINDER_TIME]);
  });

  it('reschedules as inexact when exact alarms are no longer permitted', async () => {
    const { phone, notifier } = await createPhoneWithAppointments();
    notifier.allowsExactAlarms = false;
    await reconcileReminders(phone);
    expect(notifier.listScheduled()).toMatchObject([{ fireAt: REMINDER_TIME, isExact: false }]);
  });

  it('keeps a due reminder that an inexact alarm has not delivered yet', async () => {
    const { phone } = await createPhoneWithAppointments();
    server.clock.setTime(new Date(2027, 0, 14, 8, 35));
    await reconcileReminders(phone);
    expect(listFireTimes(phone)).toEqual([REMINDER_TIME]);
  });

  it('reports a notifier failure in its status', async () => {
    const { phone, notifier } = await createPhoneWithAppointments();
    notifier.scheduled.clear();
    vi.spyOn(notifier, 'schedule').mockRejectedValue(new Error('alarm limit reached'));
    await reconcileReminders(phone);
    expect(phone.session.reminders.getStatus().hasFailed).toBe(true);
  });
});

describe('requestPermission', () => {
  it('schedules the reminders once notifications are allowed', async () => {
    const { phone } = await createUserWithPhone();
    phone.device.notifier.allowsNotifications = false;
    await phone.session.records.saveRecord(appointmentCollection, appointment);
    await phone.synchronize();
    await phone.session.reminders.requestPermission();
    expect(listFireTimes(phone)).toEqual([REMINDER_TIME]);
  });
});

describe('at the end of a session', () => {
  it('cancels every reminder at sign-out', async () => {
    const { phone } = await createPhoneWithAppointments();
    await phone.manager.signOut();
    expect(listFireTimes(phone)).toEqual([]);
  });

  it('cancels every reminder when the account was deleted on another phone', async () => {
    const { phone } = await createPhoneWithAppointments();
    vi.spyOn(phone.device.http, 'request')
      .mockRejectedValueOnce(new RequestError('unauthenticated'))
      .mockRejectedValueOnce(new RequestError('account_deleted'));
    await phone.synchronize();
    await expectFireTimes(phone, []);
  });

  it('cancels the reminders of a reconciliation that is in progress at sign-out', async () => {
    const { phone, notifier } = await createPhoneWithAppointments(seventyAppointments);
    notifier.scheduled.clear();
    let signOut;
    vi.spyOn(notifier, 'schedule').mockImplementationOnce(async () => {
      signOut = phone.manager.signOut();
    });
    await reconcileReminders(phone);
    await signOut;
    expect(listFireTimes(phone)).toEqual([]);
  });
});
