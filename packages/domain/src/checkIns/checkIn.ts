import { boolean, number, object, type InferType, type Schema } from 'yup';

import { getNextTimestamp, type LocalDate } from '../dates';
import { SIDE_EFFECTS, type SideEffect } from '../profile/vocabulary';
import type { Collection } from '../records/collection';
import { createLocalDateField, createTimestampField } from '../schemaFields';

/** The scale of `energy` and `mood`. Higher is better. */
export const RATING = { veryLow: 1, low: 2, okay: 3, good: 4 } as const;
export const RATINGS = Object.values(RATING);
export type Rating = (typeof RATINGS)[number];

/** The scale of `symptoms`. Higher is worse. */
export const SEVERITY = { none: 0, mild: 1, strong: 2, severe: 3 } as const;
export const SEVERITIES = Object.values(SEVERITY);
export type Severity = (typeof SEVERITIES)[number];

const QUESTIONS = ['energy', 'mood', 'hasWarningSign', ...SIDE_EFFECTS] as const;
type CheckInQuestion = (typeof QUESTIONS)[number];

function repeatField<Name extends string, Field extends Schema>(
  names: readonly Name[],
  field: Field,
): Record<Name, Field> {
  return Object.fromEntries(names.map(name => [name, field])) as Record<Name, Field>;
}

const ratingField = number<Rating>().oneOf(RATINGS).nullable().defined();

const checkInSchema = object({
  date: createLocalDateField(),
  energy: ratingField,
  mood: ratingField,
  /** Fever, chills, or unable to keep fluids down. */
  hasWarningSign: boolean().required(),
  /** Only the side effects that the user rated on this date. */
  symptoms: object(repeatField(SIDE_EFFECTS, number<Severity>().oneOf(SEVERITIES))).required(),
  /** One timestamp per question, so that answers to different questions on two devices both survive. */
  answeredAt: object(repeatField(QUESTIONS, createTimestampField().optional())).required(),
});
export type CheckIn = InferType<typeof checkInSchema>;

export type CheckInAnswer =
  | { question: 'energy' | 'mood'; value: Rating }
  | { question: 'hasWarningSign'; value: boolean }
  | { question: SideEffect; value: Severity };

export function createEmptyCheckIn(date: LocalDate): CheckIn {
  return { date, energy: null, mood: null, hasWarningSign: false, symptoms: {}, answeredAt: {} };
}

export function applyCheckInAnswer(checkIn: CheckIn, { question, value }: CheckInAnswer, now: Date): CheckIn {
  const answeredAt = {
    ...checkIn.answeredAt,
    [question]: getNextTimestamp(now, checkIn.answeredAt[question]),
  };
  if (question === 'energy' || question === 'mood' || question === 'hasWarningSign') {
    return { ...checkIn, [question]: value, answeredAt };
  }
  return { ...checkIn, symptoms: { ...checkIn.symptoms, [question]: value }, answeredAt };
}

/** The side effects rated `minSeverity` or higher, in the order of `SIDE_EFFECTS`. */
export function listSymptoms(checkIn: CheckIn | undefined, minSeverity: Severity): SideEffect[] {
  return SIDE_EFFECTS.filter(sideEffect => {
    const severity = checkIn?.symptoms[sideEffect];
    return severity !== undefined && severity >= minSeverity;
  });
}

function mergeCheckIns(stored: CheckIn, incoming: CheckIn): CheckIn {
  function selectLatest(question: CheckInQuestion): CheckIn {
    const storedAt = stored.answeredAt[question];
    return storedAt === undefined || (incoming.answeredAt[question] ?? '') > storedAt ? incoming : stored;
  }

  const symptoms = SIDE_EFFECTS.map(name => [name, selectLatest(name).symptoms[name]] as const);
  const timestamps = QUESTIONS.map(name => [name, selectLatest(name).answeredAt[name]] as const);
  return {
    date: stored.date,
    energy: selectLatest('energy').energy,
    mood: selectLatest('mood').mood,
    hasWarningSign: selectLatest('hasWarningSign').hasWarningSign,
    symptoms: Object.fromEntries(symptoms.filter(([, severity]) => severity !== undefined)),
    answeredAt: Object.fromEntries(timestamps.filter(([, timestamp]) => timestamp !== undefined)),
  };
}

export const checkInCollection: Collection<CheckIn> = {
  name: 'check-ins',
  schema: checkInSchema,
  isDeletable: false,
  getKey: checkIn => checkIn.date,
  merge: mergeCheckIns,
};
