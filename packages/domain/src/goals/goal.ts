import { boolean, object, string, type InferType } from 'yup';

import { getNextTimestamp } from '../dates';
import { SIDE_EFFECTS } from '../profile/vocabulary';
import type { Collection } from '../records/collection';
import {
  createContentIdField,
  createEnumField,
  createIntegerField,
  createLocalDateField,
  createTimestampField,
} from '../schemaFields';

export const AREAS = ['nutrition', 'exercise', 'mind'] as const;
export type Area = (typeof AREAS)[number];

/** Why a goal was chosen: the side effect it is aimed at, a general fit, or because nothing suits. */
const GOAL_REASONS = [...SIDE_EFFECTS, 'general', 'rest'] as const;
export type GoalReason = (typeof GOAL_REASONS)[number];

const goalSchema = object({
  /** `<date>:<area>`, so two devices that make the same day's goals write the same records. */
  id: string().required(),
  date: createLocalDateField(),
  area: createEnumField(AREAS),
  /** The id of the linked recipe, exercise or session. Null for a rest goal. */
  contentRef: createContentIdField().nullable(),
  /** `text`, `minutes` and `imageUrl` are copied from the content, so Today renders without the catalogue. */
  text: string().defined().max(300),
  minutes: createIntegerField(0, 600),
  imageUrl: string().nullable().defined().max(500),
  reason: createEnumField(GOAL_REASONS),
  /** How often this date's goal for this area has been replaced. */
  replacementCount: createIntegerField(0, 10_000),
  done: boolean().required(),
  doneAt: createTimestampField().nullable(),
  /** When `done` last changed in either direction. */
  toggledAt: createTimestampField().nullable(),
}).test('goalId', 'id must be <date>:<area>', goal => goal.id === `${goal.date}:${goal.area}`);
export type Goal = InferType<typeof goalSchema>;

export function setGoalDone(goal: Goal, done: boolean, now: Date): Goal {
  const toggledAt = getNextTimestamp(now, goal.toggledAt);
  return { ...goal, done, doneAt: done ? toggledAt : null, toggledAt };
}

function mergeGoals(stored: Goal, incoming: Goal): Goal {
  if (stored.contentRef === incoming.contentRef && stored.toggledAt !== incoming.toggledAt) {
    return (incoming.toggledAt ?? '') > (stored.toggledAt ?? '') ? incoming : stored;
  }
  if (stored.done || incoming.done) {
    return stored.done ? stored : incoming;
  }
  return incoming.replacementCount > stored.replacementCount ? incoming : stored;
}

export const goalCollection: Collection<Goal> = {
  name: 'goals',
  schema: goalSchema,
  isDeletable: false,
  getKey: goal => goal.id,
  merge: mergeGoals,
};
