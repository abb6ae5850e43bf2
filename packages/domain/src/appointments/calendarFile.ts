import { createEvents, type EventAttributes } from 'ics';

import { sortAppointments } from './agenda';
import { APPOINTMENT_DURATION_MINUTES, type Appointment } from './appointment';

function toCalendarEvent({ id, title, place, startsAt, updatedAt }: Appointment): EventAttributes {
  return {
    // A stable UID lets a calendar update the event on a second import instead of duplicating it.
    uid: id,
    title,
    location: place,
    start: Date.parse(startsAt),
    duration: { minutes: APPOINTMENT_DURATION_MINUTES },
    lastModified: Date.parse(updatedAt),
    classification: 'PRIVATE',
  };
}

/** The text of an iCalendar (.ics) file. It has no alarms, which would show the title on a lock screen. */
export function createCalendarFile(appointments: readonly Appointment[]): string {
  const events = sortAppointments(appointments).map(toCalendarEvent);
  const { error, value } = createEvents(events, { productId: '-//Sorrel//Appointments//EN' });
  if (!value) {
    throw new Error('appointments could not be serialised as iCalendar', { cause: error });
  }
  return value;
}
