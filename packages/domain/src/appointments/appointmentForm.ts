import { string, type InferType, type StringSchema } from 'yup';

import { createEnumField } from '../schemaFields';
import { appointmentSchema, SERIES_FREQUENCIES, type SeriesFrequency } from './appointment';
import type { Repeat } from './series';

const MAX_INTERVAL_WEEKS = 52;
const MAX_OCCURRENCE_COUNT = 60;

/** Text that must be an integer from `min` to `max` while the form's frequency is one of `frequencies`. */
function createRepeatField(
  name: string,
  min: number,
  max: number,
  frequencies: readonly SeriesFrequency[],
): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .when('frequency', {
      is: (frequency: SeriesFrequency) => frequencies.includes(frequency),
      then: field =>
        field.test(
          name,
          `${name} must be an integer from ${min} to ${max}`,
          text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
        ),
    });
}

export const appointmentFormSchema = appointmentSchema.omit(['id', 'series', 'updatedAt']).shape({
  frequency: createEnumField(SERIES_FREQUENCIES).nullable(),
  intervalWeeks: createRepeatField('intervalWeeks', 1, MAX_INTERVAL_WEEKS, ['weekly']),
  occurrenceCount: createRepeatField('occurrenceCount', 2, MAX_OCCURRENCE_COUNT, SERIES_FREQUENCIES),
});
export type AppointmentFormValues = InferType<typeof appointmentFormSchema>;

const repeatFormSchema = appointmentFormSchema.pick(['frequency', 'intervalWeeks', 'occurrenceCount']);

/** Null when `values` describe no repeat or an invalid one. */
export function parseRepeat(values: InferType<typeof repeatFormSchema>): Repeat | null {
  const { frequency } = values;
  if (!frequency || !repeatFormSchema.isValidSync(values)) {
    return null;
  }
  const occurrenceCount = Number(values.occurrenceCount);
  return frequency === 'weekly'
    ? { frequency, occurrenceCount, intervalWeeks: Number(values.intervalWeeks) }
    : { frequency, occurrenceCount };
}
