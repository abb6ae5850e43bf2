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
import { v5 as deriveUuid } from 'uuid';

import type { UserSession } from './userSession';

interface AppointmentDraft {
  /** A UUID that the record ids derive from, so that saving the same draft twice creates no duplicates. */
  draftId: string;
  fields: AppointmentFields;
  repeat: Repeat | null;
}

export function addAppointments(
  { records }: UserSession,
  { draftId, fields, repeat }: AppointmentDraft,
  now: Date,
): Promise<void> {
  let idCount = 0;
  function createId(): string {
    idCount += 1;
    return deriveUuid(String(idCount), draftId);
  }
  return records.saveRecords(appointmentCollection, createAppointments(fields, repeat, now, createId));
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
