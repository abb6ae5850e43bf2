import intersection from 'lodash/intersection';

import type { FitnessLevel, SideEffect } from '../profile/vocabulary';
import { adaptWorkout, type AdaptedItem } from './adaptWorkout';
import {
  EQUIPMENT,
  POSITIONS,
  type Dose,
  type Equipment,
  type Exercise,
  type ExerciseCategory,
  type Position,
} from './exercise';
import { getNextDose } from './nextDose';
import type { PersonalCatalogue } from './personalCatalogue';
import { getGuidedMinutes } from './timeline';
import type { Workout } from './workout';

/** An exercise or a workout as one user performs it: adapted, dosed and timed. */
export interface Routine {
  kind: 'exercise' | 'workout';
  /** The id of the exercise or workout. */
  id: string;
  title: string;
  category: ExerciseCategory;
  symptoms: SideEffect[];
  level: FitnessLevel;
  items: AdaptedItem[];
  minutes: number;
  posterUrl: string | null;
  positions: Position[];
  equipment: Equipment[];
  isSuitable: boolean;
}

/** The posters of exercises that lead with these body parts are close-ups without a face. */
const EXTREMITY_FOCUS_PATTERN = /^(?:ankles|calves|feet|fingers|forearms|hands|shins|toes|wrists)\b/;

/** Takes the middle item, because a workout opens and closes with movements that many share. */
function selectPosterUrl(items: AdaptedItem[]): string | null {
  const wholeBodyItems = items.filter(({ exercise }) => !EXTREMITY_FOCUS_PATTERN.test(exercise.focus));
  const item = wholeBodyItems[Math.floor(wholeBodyItems.length / 2)] ?? items[0];
  return item?.exercise.posterUrl ?? null;
}

function describeRoutine(
  { id, title, category, symptoms, level }: Exercise | Workout,
  items: AdaptedItem[],
): Omit<Routine, 'kind' | 'isSuitable'> {
  const positions = items.map(({ exercise }) => exercise.position);
  const equipment = items.flatMap(({ exercise }) => exercise.equipment);
  return {
    id,
    title,
    category,
    symptoms,
    level,
    items,
    minutes: getGuidedMinutes(items),
    posterUrl: selectPosterUrl(items),
    positions: intersection(POSITIONS, positions),
    equipment: intersection(EQUIPMENT, equipment),
  };
}

export function getPersonalDose(exercise: Exercise, catalogue: PersonalCatalogue): Dose {
  return getNextDose(exercise, catalogue.doseLevel, catalogue.feedbackById.get(exercise.id) ?? []);
}

export function createExerciseRoutine(exercise: Exercise, catalogue: PersonalCatalogue): Routine {
  const item = { exercise, dose: getPersonalDose(exercise, catalogue), replacedExercise: null };
  return {
    ...describeRoutine(exercise, [item]),
    kind: 'exercise',
    isSuitable: catalogue.allowedExercises.includes(exercise),
  };
}

/** Adaptation makes every item suitable, but a workout above the user's level is still too long. */
export function createWorkoutRoutine(workout: Workout, catalogue: PersonalCatalogue): Routine {
  const items = adaptWorkout(workout, catalogue);
  return {
    ...describeRoutine(workout, items),
    kind: 'workout',
    isSuitable: items.length > 0 && workout.level <= catalogue.doseLevel,
  };
}

export function countReplacedItems({ items }: Routine): number {
  return items.filter(item => item.replacedExercise !== null).length;
}
