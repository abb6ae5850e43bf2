import { number, object, string, type InferType } from 'yup';

import { mergeByUpdatedAt, type Collection } from '../records/collection';
import { createEnumField, createTimestampField } from '../schemaFields';

export const APPOINTMENT_TYPES = [
  'consultation',
  'chemotherapy',
  'radiotherapy',
  'surgery',
  'other_treatment',
  'blood_test',
  'scan',
  'physiotherapy',
  'counselling',
  'other',
] as const;
export type AppointmentType = (typeof APPOINTMENT_TYPES)[number];

export const REMINDER_LEAD_MINUTES = [60, 1440, 2880] as const;
type ReminderLeadMinutes = (typeof REMINDER_LEAD_MINUTES)[number];

export const SERIES_FREQUENCIES = ['weekly', 'weekdays'] as const;
export type SeriesFrequency = (typeof SERIES_FREQUENCIES)[number];

const MAX_APPOINTMENT_TITLE_LENGTH = 80;
const MAX_APPOINTMENT_PLACE_LENGTH = 160;

/** Users enter no end time. An appointment stays upcoming for this long, and a calendar event lasts this long. */
export const APPOINTMENT_DURATION_MINUTES = 60;

export const appointmentSchema = object({
  id: string().required().uuid(),
  title: string().required().trim().max(MAX_APPOINTMENT_TITLE_LENGTH),
  type: createEnumField(APPOINTMENT_TYPES),
  startsAt: createTimestampField(),
  place: string().defined().trim().max(MAX_APPOINTMENT_PLACE_LENGTH),
  reminderLeadMin: number<ReminderLeadMinutes>().oneOf(REMINDER_LEAD_MINUTES).nullable().defined(),
  /** Shared by the occurrences of a repeat. Each is its own record, because treatment dates often move. */
  series: object({ id: string().required().uuid(), frequency: createEnumField(SERIES_FREQUENCIES) })
    .nullable()
    .defined(),
  updatedAt: createTimestampField(),
});
export type Appointment = InferType<typeof appointmentSchema>;

export const appointmentCollection: Collection<Appointment> = {
  name: 'appointments',
  schema: appointmentSchema,
  isDeletable: true,
  getKey: appointment => appointment.id,
  merge: mergeByUpdatedAt,
};
