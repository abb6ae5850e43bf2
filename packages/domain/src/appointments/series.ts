import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isWeekend } from 'date-fns/isWeekend';
import times from 'lodash/times';

import { getNextTimestamp, toLocalDate, toLocalInstant, toLocalTime } from '../dates';
import { sortAppointments } from './agenda';
import type { Appointment } from './appointment';

export type AppointmentFields = Omit<Appointment, 'id' | 'series' | 'updatedAt'>;

export type Repeat =
  | { frequency: 'weekly'; intervalWeeks: number; occurrenceCount: number }
  | { frequency: 'weekdays'; occurrenceCount: number };

/** Starts with `firstStart`. Every occurrence keeps its local time across a daylight-saving change. */
export function listOccurrenceStarts(firstStart: Date, repeat: Repeat): Date[] {
  return times(repeat.occurrenceCount, index =>
    repeat.frequency === 'weekly'
      ? addWeeks(firstStart, index * repeat.intervalWeeks)
      : addBusinessDays(firstStart, index),
  );
}

/** One appointment, or with a `repeat` one for each occurrence. */
export function createAppointments(
  fields: AppointmentFields,
  repeat: Repeat | null,
  now: Date,
  createId: () => string,
): Appointment[] {
  const updatedAt = now.toISOString();
  if (!repeat) {
    return [{ ...fields, id: createId(), series: null, updatedAt }];
  }
  const series = { id: createId(), frequency: repeat.frequency };
  return listOccurrenceStarts(new Date(fields.startsAt), repeat).map(start => ({
    ...fields,
    id: createId(),
    startsAt: start.toISOString(),
    series,
    updatedAt,
  }));
}

/** The series of `appointment` in order, or `appointment` alone when it does not repeat. */
export function listOccurrences(
  appointment: Appointment,
  appointments: readonly Appointment[],
): Appointment[] {
  const { series } = appointment;
  return series
    ? sortAppointments(appointments.filter(other => other.series?.id === series.id))
    : [appointment];
}

export function listFollowingOccurrences(
  appointment: Appointment,
  appointments: readonly Appointment[],
): Appointment[] {
  return listOccurrences(appointment, appointments).filter(other => other.startsAt > appointment.startsAt);
}

/** The day of `occurrence` after an earlier one moved from `oldStart` to `newStart`, at the same distance. */
function getShiftedDay(occurrence: Appointment, oldStart: Date, newStart: Date): Date {
  const start = new Date(occurrence.startsAt);
  if (occurrence.series?.frequency === 'weekly') {
    return addDays(start, differenceInCalendarDays(newStart, oldStart));
  }
  // An occurrence on a weekend was moved there by the user and has no position among the weekdays.
  if (isSameDay(oldStart, newStart) || isWeekend(start)) {
    return start;
  }
  // differenceInBusinessDays counts [from, to). The distance is the count in (oldStart, start].
  return addBusinessDays(newStart, differenceInBusinessDays(addDays(start, 1), addDays(oldStart, 1)));
}

function getShiftedStart(occurrence: Appointment, oldStart: Date, newStart: Date): string {
  const hasTimeChanged = toLocalTime(oldStart) !== toLocalTime(newStart);
  const time = toLocalTime(hasTimeChanged ? newStart : new Date(occurrence.startsAt));
  return toLocalInstant(toLocalDate(getShiftedDay(occurrence, oldStart, newStart)), time).toISOString();
}

/** Applies `changes` to `appointment` and to `followingOccurrences`, which keep their other fields. */
export function applyAppointmentChanges(
  appointment: Appointment,
  followingOccurrences: readonly Appointment[],
  changes: Partial<AppointmentFields>,
  now: Date,
): Appointment[] {
  const edited = { ...appointment, ...changes };
  const shifted = followingOccurrences.map(occurrence => ({
    ...occurrence,
    ...changes,
    startsAt: getShiftedStart(occurrence, new Date(appointment.startsAt), new Date(edited.startsAt)),
  }));
  return [edited, ...shifted].map(changed => ({
    ...changed,
    updatedAt: getNextTimestamp(now, changed.updatedAt),
  }));
}
