import {
  applyAppointmentChanges,
  appointmentCollection,
  createAppointments,
  listFollowingOccurrences,
  questionCollection,
  type Appointment,
  type AppointmentFields,
  type Repeat,
} from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';

import type { UserSession } from './userSession';

export function addAppointments(
  { records }: UserSession,
  { fields, repeat }: { fields: AppointmentFields; repeat: Repeat | null },
  now: Date,
): Promise<void> {
  return records.saveRecords(appointmentCollection, createAppointments(fields, repeat, now, createUuid));
}

interface AppointmentEdit {
  appointment: Appointment;
  changes: Partial<AppointmentFields>;
  includesFollowing: boolean;
}

export async function editAppointment(
  { records }: UserSession,
  { appointment, changes, includesFollowing }: AppointmentEdit,
  now: Date,
): Promise<void> {
  const appointments = await records.listRecords(appointmentCollection);
  const following = includesFollowing ? listFollowingOccurrences(appointment, appointments) : [];
  await records.saveRecords(
    appointmentCollection,
    applyAppointmentChanges(appointment, following, changes, now),
  );
}

/** Also deletes their answered questions. Open questions then wait for the next appointment. */
export async function deleteAppointments(
  { records }: UserSession,
  appointments: Appointment[],
): Promise<void> {
  const ids = appointments.map(({ id }) => id);
  const answeredQuestionIds = (await records.listRecords(questionCollection))
    .filter(({ isAnswered, appointmentId }) => isAnswered && appointmentId && ids.includes(appointmentId))
    .map(({ id }) => id);
  await records.deleteRecords(appointmentCollection, ids);
  await records.deleteRecords(questionCollection, answeredQuestionIds);
}
