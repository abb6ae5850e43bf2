import { boolean, object, type InferType } from 'yup';

import { mergeByUpdatedAt, type Collection } from '../records/collection';
import { createContentIdField, createIntegerField, createTimestampField } from '../schemaFields';

const planEnrolmentSchema = object({
  planId: createContentIdField(),
  /** False after the user stops the plan. The progress is kept, so that the plan can be resumed. */
  isActive: boolean().required(),
  stageIndex: createIntegerField(0, 1000),
  sessionCount: createIntegerField(0, 100_000),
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
