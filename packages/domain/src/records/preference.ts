import { boolean, mixed, object, string, type InferType } from 'yup';

import { createEnumField, createLocalDateField, createTimestampField } from '../schemaFields';
import { mergeByUpdatedAt, type Collection } from './collection';

const preferenceFields = {
  appointmentReminders: boolean().required(),
  /** Local time, `HH:mm`. Null turns the daily nudge off. */
  dailyNudgeTime: string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable()
    .defined(),
  showStreak: boolean().required(),
  spokenCues: boolean().required(),
  houseRulesAccepted: boolean().required(),
  therapyConfirmedOn: createLocalDateField().nullable(),
  /** ISO 3166-1 alpha-2. Null follows the device's region. */
  helplineCountry: string()
    .matches(/^[A-Z]{2}$/)
    .nullable()
    .defined(),
};

export type PreferenceName = keyof typeof preferenceFields;
export type Preferences = { [Name in PreferenceName]: InferType<(typeof preferenceFields)[Name]> };

const DEFAULT_PREFERENCES: Preferences = {
  appointmentReminders: true,
  dailyNudgeTime: null,
  showStreak: true,
  spokenCues: true,
  houseRulesAccepted: false,
  therapyConfirmedOn: null,
  helplineCountry: null,
};

/** One record per preference, so that changes to different preferences on two devices both survive. */
const preferenceSchema = object({
  name: createEnumField(Object.keys(preferenceFields) as PreferenceName[]),
  value: mixed<string | boolean>().nullable().defined(),
  updatedAt: createTimestampField(),
}).test(
  'preferenceValue',
  'value must be valid for the preference in name',
  ({ name, value }) =>
    Object.hasOwn(preferenceFields, name) && preferenceFields[name].isValidSync(value, { strict: true }),
);
type Preference = InferType<typeof preferenceSchema>;

export const preferenceCollection: Collection<Preference> = {
  name: 'preferences',
  schema: preferenceSchema,
  isDeletable: false,
  getKey: preference => preference.name,
  merge: mergeByUpdatedAt,
};

export function resolvePreferences(records: readonly Preference[]): Preferences {
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(records.map(({ name, value }) => [name, value])) };
}
