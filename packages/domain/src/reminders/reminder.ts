import { subMinutes } from 'date-fns/subMinutes';

import type { Appointment } from '../appointments/appointment';
import { toLocalInstant, type LocalDate, type LocalTime } from '../dates';

export interface AppointmentReminder {
  kind: 'appointment';
  id: string;
  fireAt: Date;
  appointment: Appointment;
}

interface DailyNudge {
  kind: 'nudge';
  id: string;
  fireAt: Date;
}

/** `id` is the notification id. Each device derives it, so it is never stored in a record or synced. */
export type Reminder = AppointmentReminder | DailyNudge;

export function getReminderTime({
  startsAt,
  reminderLeadMin,
}: Pick<Appointment, 'startsAt' | 'reminderLeadMin'>): Date | null {
  return reminderLeadMin === null ? null : subMinutes(startsAt, reminderLeadMin);
}

export function createAppointmentReminder(appointment: Appointment): AppointmentReminder | null {
  const fireAt = getReminderTime(appointment);
  if (!fireAt) {
    return null;
  }
  return {
    kind: 'appointment',
    id: `appointment:${appointment.id}:${fireAt.getTime()}`,
    fireAt,
    appointment,
  };
}

export function createDailyNudge(date: LocalDate, time: LocalTime): DailyNudge {
  return { kind: 'nudge', id: `nudge:${date}`, fireAt: toLocalInstant(date, time) };
}

/** Undefined when `reminderId` is that of a daily nudge. */
export function parseAppointmentId(reminderId: string): string | undefined {
  const [kind, appointmentId] = reminderId.split(':');
  return kind === 'appointment' ? appointmentId : undefined;
}
