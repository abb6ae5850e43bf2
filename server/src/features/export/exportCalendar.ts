import { createCalendarFile, type Appointment } from '@sorrel/domain';

const UNIX_EPOCH = '1970-01-01T00:00:00.000Z';

/** The API accepts a timestamp before `UNIX_EPOCH`, on which `createCalendarFile` would fail the whole export. */
export function createExportCalendar(appointments: Appointment[]): string {
  const representableAppointments = appointments
    .filter(({ startsAt }) => startsAt >= UNIX_EPOCH)
    .map(appointment =>
      appointment.updatedAt < UNIX_EPOCH ? { ...appointment, updatedAt: UNIX_EPOCH } : appointment,
    );
  return createCalendarFile(representableAppointments);
}
