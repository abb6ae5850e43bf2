import { number, object, string, type InferType } from 'yup';

import { createLocalDateField, createTimeZoneField } from '../schemaFields';

export const PERIOD_WEEK_COUNTS = [2, 4, 12] as const;
export type PeriodWeekCount = (typeof PERIOD_WEEK_COUNTS)[number];

export const MAX_PATIENT_NAME_LENGTH = 80;

export const summaryRequestSchema = object({
  weekCount: number<PeriodWeekCount>().required().oneOf(PERIOD_WEEK_COUNTS),
  /** The device's date, which is the last date of the period. */
  today: createLocalDateField().matches(/^2/, 'today must be in the years 2000 to 2999'),
  /** Decides which date an appointment falls on. */
  timeZone: createTimeZoneField(),
  /** Printed in the heading and not stored. May be empty. */
  patientName: string().defined().max(MAX_PATIENT_NAME_LENGTH),
});
export type SummaryRequest = InferType<typeof summaryRequestSchema>;

export const summaryFileSchema = object({
  fileName: string().required(),
  /** The PDF in base64. */
  data: string().required(),
});
export type SummaryFile = InferType<typeof summaryFileSchema>;
