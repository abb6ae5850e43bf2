import { array, boolean, object, string, type InferType } from 'yup';

import { getNextTimestamp } from '../dates';
import { EXERCISE_CATEGORIES } from '../exercise/exercise';
import { MEALS } from '../nutrition/recipe';
import { SIDE_EFFECTS } from '../profile/vocabulary';
import type { Collection } from '../records/collection';
import {
  createContentIdField,
  createEnumField,
  createIntegerField,
  createLocalDateField,
  createTimestampField,
} from '../schemaFields';
import { EFFORT } from './effort';

export const AREAS = ['nutrition', 'exercise', 'mind'] as const;
export type Area = (typeof AREAS)[number];

const GOAL_KINDS = ['recipe', 'habit', 'exercise', 'workout', 'mind_session', 'rest'] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

const GOAL_CATEGORIES = [...MEALS, ...EXERCISE_CATEGORIES, 'relaxation', 'mindfulness'] as const;
export type GoalCategory = (typeof GOAL_CATEGORIES)[number];

/** Why the day allows nothing but a rest goal in an area. */
const REQUIRED_REST_REASONS = ['warning', 'surgery_day'] as const;
export type RequiredRestReason = (typeof REQUIRED_REST_REASONS)[number];

/** Why the day's effort is below or above the standard. */
const EFFORT_REASONS = [
  'low_energy',
  'strong_symptom',
  'after_warning',
  'after_surgery',
  'chemotherapy_day',
  'after_chemotherapy',
  'good_days',
  'too_easy',
] as const;
export type EffortReason = RequiredRestReason | (typeof EFFORT_REASONS)[number];

const GOAL_REASONS = [
  ...REQUIRED_REST_REASONS,
  ...EFFORT_REASONS,
  ...SIDE_EFFECTS,
  'treatment_day',
  'asked_gentler',
  'favourite',
  'general',
] as const;
export type GoalReason = (typeof GOAL_REASONS)[number];

export const MAX_SWAPPED_ID_COUNT = 20;

const goalSchema = object({
  /** `<date>:<area>`, so two devices that make the same day's goals write the same records. */
  id: string().required(),
  date: createLocalDateField(),
  area: createEnumField(AREAS),
  kind: createEnumField(GOAL_KINDS),
  /** The id of the linked recipe, exercise, workout or session. Null for a rest goal. */
  contentRef: createContentIdField().nullable(),
  /** The fields from `text` to `habit` are copied from the content, so Today renders without the catalogue. */
  text: string().defined().max(300),
  /** 0 for a habit or a rest goal. */
  minutes: createIntegerField(0, 600),
  imageUrl: string().nullable().defined().max(500),
  category: createEnumField(GOAL_CATEGORIES).nullable(),
  habit: object({ id: createContentIdField(), reason: string().required().max(300) })
    .nullable()
    .defined(),
  reason: createEnumField(GOAL_REASONS),
  /** The side effect whose turn this goal took. */
  sideEffect: createEnumField(SIDE_EFFECTS).nullable(),
  effort: createIntegerField(EFFORT.gentle, EFFORT.max),
  /** The effort that the day allowed when the goal was chosen. */
  dayEffort: createIntegerField(EFFORT.gentle, EFFORT.max),
  /** The user's own limit for this date and area, which "something gentler" lowers. */
  effortLimit: createIntegerField(EFFORT.gentle, EFFORT.max),
  /** The items and habits that the user swapped away on this date, oldest first. */
  swappedIds: array(createContentIdField()).required().max(MAX_SWAPPED_ID_COUNT),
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

export function isRequiredRest({ kind, reason }: Goal): boolean {
  return kind === 'rest' && REQUIRED_REST_REASONS.some(restReason => restReason === reason);
}

export function canSwapGoal(goal: Goal): boolean {
  return !goal.done && !isRequiredRest(goal);
}

/** The ids of the goal's linked item and of its habit. */
export function listGoalItemIds({ contentRef, habit }: Goal): string[] {
  return [contentRef, habit?.id].filter(id => typeof id === 'string');
}

function mergeGoals(stored: Goal, incoming: Goal): Goal {
  if (!stored.done && !incoming.done && stored.replacementCount !== incoming.replacementCount) {
    return incoming.replacementCount > stored.replacementCount ? incoming : stored;
  }
  if (stored.contentRef === incoming.contentRef) {
    return (incoming.toggledAt ?? '') > (stored.toggledAt ?? '') ? incoming : stored;
  }
  return incoming.done && !stored.done ? incoming : stored;
}

export const goalCollection: Collection<Goal> = {
  name: 'goals',
  schema: goalSchema,
  isDeletable: false,
  getKey: goal => goal.id,
  merge: mergeGoals,
};
