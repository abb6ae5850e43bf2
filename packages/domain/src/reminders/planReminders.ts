import compact from 'lodash/compact';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { Appointment } from '../appointments/appointment';
import { addLocalDays, toLocalDate } from '../dates';
import { AREAS, type Goal } from '../goals/goal';
import type { Preferences } from '../records/preference';
import {
  createAppointmentReminder,
  createDailyNudge,
  type AppointmentReminder,
  type Reminder,
} from './reminder';

/** Notifee's limit for trigger notifications on Android. iOS allows 64. */
const MAX_SCHEDULED_REMINDERS = 50;
const NUDGE_HORIZON_DAYS = 14;

export interface ReminderSources {
  appointments: readonly Appointment[];
  preferences: Pick<Preferences, 'appointmentReminders' | 'dailyNudgeTime'>;
  todaysGoals: readonly Goal[];
}

function listAppointmentReminders(
  { appointments, preferences }: ReminderSources,
  now: Date,
): AppointmentReminder[] {
  if (!preferences.appointmentReminders) {
    return [];
  }
  const futureAppointments = appointments.filter(({ startsAt }) => new Date(startsAt) > now);
  return compact(futureAppointments.map(createAppointmentReminder));
}

/** One notification a date: a repeating trigger drifts at a daylight-saving change and cannot skip a day. */
function listDailyNudges({ preferences, todaysGoals }: ReminderSources, now: Date): Reminder[] {
  const { dailyNudgeTime } = preferences;
  if (dailyNudgeTime === null) {
    return [];
  }
  const isTodayComplete = todaysGoals.filter(goal => goal.done).length === AREAS.length;
  return range(isTodayComplete ? 1 : 0, NUDGE_HORIZON_DAYS).map(dayOffset =>
    createDailyNudge(addLocalDays(toLocalDate(now), dayOffset), dailyNudgeTime),
  );
}

/** The notifications to schedule at `now`, soonest first. */
export function planReminders(sources: ReminderSources, now: Date): Reminder[] {
  const reminders = [...listAppointmentReminders(sources, now), ...listDailyNudges(sources, now)];
  return sortBy(reminders, 'fireAt')
    .filter(reminder => reminder.fireAt > now)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

/** Reminders that are due for a future appointment. An inexact alarm may not have delivered them yet. */
export function listDueReminders(sources: ReminderSources, now: Date): Reminder[] {
  return listAppointmentReminders(sources, now).filter(reminder => reminder.fireAt <= now);
}
