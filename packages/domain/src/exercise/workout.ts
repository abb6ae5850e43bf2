import { array, type InferType } from 'yup';

import { createContentIdField, createIntegerField } from '../schemaFields';
import { doseSchema, exerciseSchema } from './exercise';

/** The amount per set is not stored, because it depends on the user's level and feedback. */
const workoutItemSchema = doseSchema.pick(['sets']).shape({ exerciseId: createContentIdField() });

export const workoutSchema = exerciseSchema
  .pick(['id', 'title', 'introduction', 'category', 'symptoms', 'level'])
  .shape({
    /** The rounded duration before adaptation, including rests, with the amounts for `level`. */
    minutes: createIntegerField(5, 30),
    items: array(workoutItemSchema).required().min(2),
  });
export type Workout = InferType<typeof workoutSchema>;
