import type { HealthProfile } from '../profile/profile';
import type { FitnessLevel } from '../profile/vocabulary';
import { isSuitable } from '../suitability/suitability';
import type { Exercise } from './exercise';
import { getDoseLevel, type ExerciseFeedback } from './nextDose';

export interface ExerciseHistory {
  /** Exercises that hurt and that the user has not restored. */
  hurtIds: ReadonlySet<string>;
  /** Feedback by exercise id, oldest first. */
  feedbackById: ReadonlyMap<string, readonly ExerciseFeedback[]>;
}

/** The exercises as they apply to one user. Create it once and adapt any number of workouts with it. */
export interface PersonalCatalogue extends ExerciseHistory {
  exercisesById: ReadonlyMap<string, Exercise>;
  /** The exercises that suit the profile and are not in `hurtIds`. */
  allowedExercises: readonly Exercise[];
  doseLevel: FitnessLevel;
}

export function createPersonalCatalogue(
  exercises: readonly Exercise[],
  profile: HealthProfile,
  history: ExerciseHistory,
): PersonalCatalogue {
  return {
    ...history,
    exercisesById: new Map(exercises.map(exercise => [exercise.id, exercise])),
    allowedExercises: exercises.filter(
      exercise => !history.hurtIds.has(exercise.id) && isSuitable(exercise, profile),
    ),
    doseLevel: getDoseLevel(profile),
  };
}

/** Omits the ids of retired exercises. */
export function listExercisesByIds(catalogue: PersonalCatalogue, exerciseIds: readonly string[]): Exercise[] {
  return exerciseIds.flatMap(id => catalogue.exercisesById.get(id) ?? []);
}
