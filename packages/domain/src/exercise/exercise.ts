import { array, boolean, number, object, string, type InferType } from 'yup';

import { FITNESS_LEVELS, SIDE_EFFECTS, type FitnessLevel } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createIntegerField,
  createTextListField,
} from '../schemaFields';
import { MOVEMENT_TRAITS } from './movementTraits';

export const EXERCISE_CATEGORIES = ['strength', 'stretching', 'coordination', 'yoga', 'side_effect'] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

/** `lying` can be done in bed; `floor` needs the user to get down onto a mat. */
export const POSITIONS = ['seated', 'lying', 'standing', 'floor'] as const;
export type Position = (typeof POSITIONS)[number];

export const EQUIPMENT = [
  'chair',
  'wall',
  'mat',
  'band',
  'weights',
  'stick',
  'towel',
  'ball',
  'step',
  'cushion',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const doseSchema = object({
  sets: createIntegerField(1, 6),
  /** Repetitions or seconds per set, as `doseUnit` says; per side when `isPerSide` is true. */
  amount: createIntegerField(1, 600),
});
export type Dose = InferType<typeof doseSchema>;

export const exerciseSchema = object({
  id: createContentIdField(),
  title: string().required(),
  introduction: string().required(),
  category: createEnumField(EXERCISE_CATEGORIES),
  symptoms: createEnumListField(SIDE_EFFECTS),
  level: number<FitnessLevel>().required().oneOf(FITNESS_LEVELS),
  /** The rounded duration of the guided view, with the dose for `level`. */
  minutes: createIntegerField(1, 60),
  position: createEnumField(POSITIONS),
  /** The body parts it works, as shown on its card: "chest, arms". */
  focus: string().required(),
  equipment: createEnumListField(EQUIPMENT),
  /** Null means not assessed, which suits nobody. An empty list means assessed, with no trait. */
  traits: createEnumListField(MOVEMENT_TRAITS).nullable(),
  steps: createTextListField().min(2),
  breathing: string().required(),
  commonMistake: string().required(),
  safetyNote: string().required(),
  doseUnit: createEnumField(['repetitions', 'seconds'] as const),
  /** The pace of the guided view. Null when `doseUnit` is `seconds`. */
  secondsPerRepetition: createIntegerField(1, 30).nullable(),
  isPerSide: boolean().required(),
  /** One dose per fitness level, in ascending order. */
  doses: array(doseSchema).required().length(FITNESS_LEVELS.length),
  easierId: createContentIdField().nullable(),
  harderId: createContentIdField().nullable(),
  videoUrl: string().nullable().defined(),
  posterUrl: string().nullable().defined(),
});
export type Exercise = InferType<typeof exerciseSchema>;
