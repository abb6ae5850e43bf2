import { object, type InferType } from 'yup';

import { AREAS } from '../goals/goal';
import {
  createContentIdField,
  createEnumField,
  createIntegerField,
  createLocalDateField,
} from '../schemaFields';
import type { Collection } from './collection';

/** A recipe, exercise or session finished on a date, whether or not it was a goal. */
const activitySchema = object({
  date: createLocalDateField(),
  area: createEnumField(AREAS),
  contentId: createContentIdField(),
  minutes: createIntegerField(0, 600),
});
export type Activity = InferType<typeof activitySchema>;

export const activityCollection: Collection<Activity> = {
  name: 'activities',
  schema: activitySchema,
  isDeletable: false,
  getKey: activity => `${activity.date}:${activity.contentId}`,
  // The longer attempt wins, so a session that was mostly skipped does not hide a full one on the same date.
  merge: (stored, incoming) => (incoming.minutes > stored.minutes ? incoming : stored),
};
