import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';
import { array, object, type InferType } from 'yup';

import { getNextTimestamp } from '../dates';
import type { Collection } from '../records/collection';
import { createContentIdField, createEnumField, createTimestampField } from '../schemaFields';
import { EXERCISE_FEEDBACK, type ExerciseFeedback } from './nextDose';
import type { ExerciseHistory } from './personalCatalogue';

const MAX_ENTRY_COUNT = 40;

const feedbackEntrySchema = object({
  feedback: createEnumField(EXERCISE_FEEDBACK),
  createdAt: createTimestampField(),
});
type FeedbackEntry = InferType<typeof feedbackEntrySchema>;

/** One record per exercise, so the collection is bounded by the catalogue and can be read whole. */
const feedbackRecordSchema = object({
  exerciseId: createContentIdField(),
  /** Oldest first. */
  entries: array(feedbackEntrySchema.required()).required().max(MAX_ENTRY_COUNT),
  /** When the user last restored the exercise. Only a later `hurt` entry excludes it again. */
  restoredAt: createTimestampField().nullable(),
});
export type ExerciseFeedbackRecord = InferType<typeof feedbackRecordSchema>;

/** `right` does not change the dose, so it is kept only as the last entry and displaces no other. */
function compactEntries(entries: FeedbackEntry[]): FeedbackEntry[] {
  return sortBy(uniqWith(entries, isEqual), ['createdAt', 'feedback'])
    .filter((entry, index, sorted) => entry.feedback !== 'right' || index === sorted.length - 1)
    .slice(-MAX_ENTRY_COUNT);
}

export const exerciseFeedbackCollection: Collection<ExerciseFeedbackRecord> = {
  name: 'exercise-feedback',
  schema: feedbackRecordSchema,
  isDeletable: false,
  getKey: record => record.exerciseId,
  merge: (stored, incoming) => ({
    exerciseId: stored.exerciseId,
    entries: compactEntries([...stored.entries, ...incoming.entries]),
    restoredAt: max([stored.restoredAt, incoming.restoredAt]) ?? null,
  }),
};

function getChangeTimestamp(record: ExerciseFeedbackRecord, now: Date): string {
  return getNextTimestamp(now, max([record.restoredAt, ...record.entries.map(entry => entry.createdAt)]));
}

export function createFeedbackRecord(exerciseId: string): ExerciseFeedbackRecord {
  return { exerciseId, entries: [], restoredAt: null };
}

export function appendFeedback(
  record: ExerciseFeedbackRecord,
  feedback: ExerciseFeedback,
  now: Date,
): ExerciseFeedbackRecord {
  const entry = { feedback, createdAt: getChangeTimestamp(record, now) };
  return { ...record, entries: compactEntries([...record.entries, entry]) };
}

export function restoreExercise(record: ExerciseFeedbackRecord, now: Date): ExerciseFeedbackRecord {
  return { ...record, restoredAt: getChangeTimestamp(record, now) };
}

/** The ids of the exercises that hurt and that the user has not restored since. */
export function getHurtExerciseIds(records: readonly ExerciseFeedbackRecord[]): Set<string> {
  const hurtRecords = records.filter(({ entries, restoredAt }) =>
    entries.some(entry => entry.feedback === 'hurt' && entry.createdAt > (restoredAt ?? '')),
  );
  return new Set(hurtRecords.map(record => record.exerciseId));
}

export function buildExerciseHistory(records: readonly ExerciseFeedbackRecord[]): ExerciseHistory {
  return {
    hurtIds: getHurtExerciseIds(records),
    feedbackById: new Map(
      records.map(({ exerciseId, entries }) => [exerciseId, entries.map(entry => entry.feedback)]),
    ),
  };
}
