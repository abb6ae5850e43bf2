import type { Exercise } from './exercise';
import { getNextDose } from './nextDose';
import type { PersonalCatalogue } from './personalCatalogue';
import { assignReplacements, listExcludedExercises } from './replacements';
import type { DosedExercise } from './timeline';
import type { Workout } from './workout';

export interface AdaptedItem extends DosedExercise {
  /** The workout's own exercise when `exercise` replaces it, otherwise null. */
  replacedExercise: Exercise | null;
}

/**
 * Replaces each exercise that `listExcludedExercises` returns and sets the user's doses.
 * An item is omitted when its exercise is retired or no replacement remains; exclusions are never relaxed.
 */
export function adaptWorkout(workout: Workout, catalogue: PersonalCatalogue): AdaptedItem[] {
  const items = workout.items.flatMap(({ exerciseId, sets }) => {
    const original = catalogue.exercisesById.get(exerciseId);
    return original ? [{ original, sets }] : [];
  });
  const originals = items.map(item => item.original);
  const doseLevel = workout.level < catalogue.doseLevel ? workout.level : catalogue.doseLevel;
  const excludedExercises = listExcludedExercises(originals, catalogue);
  const replacements = assignReplacements(originals, workout.level, catalogue);

  return items.flatMap(({ original, sets }) => {
    const isAllowed = !excludedExercises.includes(original);
    const exercise = isAllowed ? original : replacements.get(original);
    if (!exercise) {
      return [];
    }
    const nextDose = getNextDose(exercise, doseLevel, catalogue.feedbackById.get(exercise.id) ?? []);
    const dose = { sets: Math.min(sets, nextDose.sets), amount: nextDose.amount };
    return [{ exercise, dose, replacedExercise: isAllowed ? null : original }];
  });
}
