import { addMinutes } from 'date-fns/addMinutes';
import compact from 'lodash/compact';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { toLocalDate, type LocalDate } from '../dates';
import { APPOINTMENT_DURATION_MINUTES, type Appointment } from './appointment';

interface Agenda {
  /** Soonest first, including an appointment in progress. */
  upcoming: Appointment[];
  /** Latest first. */
  past: Appointment[];
}

export function getAppointmentDate({ startsAt }: Pick<Appointment, 'startsAt'>): LocalDate {
  return toLocalDate(new Date(startsAt));
}

export function hasAppointmentEnded({ startsAt }: Pick<Appointment, 'startsAt'>, now: Date): boolean {
  return addMinutes(startsAt, APPOINTMENT_DURATION_MINUTES) <= now;
}

export function sortAppointments(appointments: readonly Appointment[]): Appointment[] {
  return sortBy(appointments, ['startsAt', 'id']);
}

export function buildAgenda(appointments: readonly Appointment[], now: Date): Agenda {
  const [past, upcoming] = partition(sortAppointments(appointments), appointment =>
    hasAppointmentEnded(appointment, now),
  );
  return { upcoming, past: past.reverse() };
}

export function findNextAppointment(
  appointments: readonly Appointment[],
  now: Date,
): Appointment | undefined {
  return sortAppointments(appointments.filter(appointment => !hasAppointmentEnded(appointment, now)))[0];
}

/** The distinct places, most recently saved first. */
export function listRecentPlaces(appointments: readonly Appointment[]): string[] {
  const places = sortBy(appointments, 'updatedAt').map(({ place }) => place);
  return uniq(compact(places).reverse());
}
