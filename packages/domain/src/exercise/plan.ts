import { array, object, string, type InferType } from 'yup';

import { PRECAUTIONS } from '../profile/vocabulary';
import { createContentIdField, createEnumField } from '../schemaFields';
import { exerciseSchema } from './exercise';

const clearanceSchema = object({
  /** Asks whether the care team has cleared the stage. */
  question: string().required(),
  /** The precaution that excludes the stage's movements. Clearance does not lift it; only the user does. */
  precaution: createEnumField(PRECAUTIONS).nullable(),
});
export type Clearance = InferType<typeof clearanceSchema>;

/** One week of a weekly plan, or one stage of a recovery plan. */
const planStageSchema = object({
  title: string().required(),
  description: string().required(),
  /** Required to enter this stage. Null when completing the previous stage is enough. */
  clearance: clearanceSchema.nullable().default(null),
  /** One workout per session, in order. An id may repeat. */
  workoutIds: array(createContentIdField()).required().min(1),
});
export type PlanStage = InferType<typeof planStageSchema>;

/** `level` is the level that the first stage requires. Later workouts are adapted to the user's level. */
export const planSchema = exerciseSchema
  .pick(['id', 'title', 'introduction', 'category', 'level'])
  .shape({ stages: array(planStageSchema).required().min(2) });
export type Plan = InferType<typeof planSchema>;
