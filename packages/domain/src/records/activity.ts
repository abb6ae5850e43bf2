import { boolean, object, type InferType } from 'yup';

import { AREAS } from '../goals/goal';
import {
  createContentIdField,
  createEnumField,
  createIntegerField,
  createLocalDateField,
  createTimestampField,
} from '../schemaFields';
import type { Collection } from './collection';

/** A recipe, exercise or session finished on a date, whether or not it was a goal. */
const activitySchema = object({
  date: createLocalDateField(),
  area: createEnumField(AREAS),
  contentId: createContentIdField(),
  minutes: createIntegerField(0, 600),
  /** True after its goal was unticked. It is stored here because a swap overwrites the goal's record. */
  isWithdrawn: boolean().optional(),
  /** When `isWithdrawn` was last set. Older records have neither field. */
  updatedAt: createTimestampField().optional(),
});
export type Activity = InferType<typeof activitySchema>;

function mergeActivities(stored: Activity, incoming: Activity): Activity {
  const latest = (incoming.updatedAt ?? '') > (stored.updatedAt ?? '') ? incoming : stored;
  // The longer attempt wins, so a session that was mostly skipped does not hide a full one on the same date.
  return { ...latest, minutes: Math.max(stored.minutes, incoming.minutes) };
}

export function getActivityKey({ date, contentId }: Pick<Activity, 'date' | 'contentId'>): string {
  return `${date}:${contentId}`;
}

export const activityCollection: Collection<Activity> = {
  name: 'activities',
  schema: activitySchema,
  isDeletable: false,
  getKey: getActivityKey,
  merge: mergeActivities,
};
