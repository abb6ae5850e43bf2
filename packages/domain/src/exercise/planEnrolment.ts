import { array, boolean, object, type InferType } from 'yup';

import { mergeByUpdatedAt, type Collection } from '../records/collection';
import {
  createContentIdField,
  createEnumField,
  createIntegerField,
  createLocalDateField,
  createTimestampField,
} from '../schemaFields';

export const MAX_LATEST_SESSION_COUNT = 20;

const progressFields = {
  stageIndex: createIntegerField(0, 1000),
  sessionCount: createIntegerField(0, 100_000),
};

const planSessionSchema = object({
  date: createLocalDateField(),
  workoutId: createContentIdField(),
  /** `tick` is a tick on Today or "Mark done". Only that can be reverted. */
  source: createEnumField(['tick', 'guided']),
  previousProgress: object(progressFields).required(),
});
export type PlanSession = InferType<typeof planSessionSchema>;

const planEnrolmentSchema = object({
  planId: createContentIdField(),
  /** False after the user stops the plan. The progress is kept, so that the plan can be resumed. */
  isActive: boolean().required(),
  ...progressFields,
  /** The sessions counted on the most recent date. Absent until the first session, and in older records. */
  latestSessions: array(planSessionSchema).optional().max(MAX_LATEST_SESSION_COUNT),
  updatedAt: createTimestampField(),
});
export type PlanEnrolment = InferType<typeof planEnrolmentSchema>;

export const planEnrolmentCollection: Collection<PlanEnrolment> = {
  name: 'plan-enrolments',
  schema: planEnrolmentSchema,
  isDeletable: false,
  getKey: enrolment => enrolment.planId,
  merge: mergeByUpdatedAt,
};
