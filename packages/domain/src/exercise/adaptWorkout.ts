import type { Exercise } from './exercise';
import { getNextDose } from './nextDose';
import type { PersonalCatalog } from './personalCatalog';
import { assignReplacements } from './replacements';
import type { DosedExercise } from './timeline';
import type { Workout } from './workout';

export interface AdaptedItem extends DosedExercise {
  /** The workout's own exercise when `exercise` replaces it, otherwise null. */
  replacedExercise: Exercise | null;
}

/**
 * Replaces each exercise that `catalog` does not allow and sets the user's doses.
 * An item is omitted when its exercise is retired or no replacement remains; exclusions are never relaxed.
 */
export function adaptWorkout(workout: Workout, catalog: PersonalCatalog): AdaptedItem[] {
  const items = workout.items.flatMap(({ exerciseId, sets }) => {
    const original = catalog.exercisesById.get(exerciseId);
    return original ? [{ original, sets }] : [];
  });
  const originals = items.map(item => item.original);
  const doseLevel = workout.level < catalog.doseLevel ? workout.level : catalog.doseLevel;
  const replacements = assignReplacements(originals, workout.level, catalog);

  return items.flatMap(({ original, sets }) => {
    const isAllowed = catalog.allowedExercises.includes(original);
    const exercise = isAllowed ? original : replacements.get(original);
    if (!exercise) {
      return [];
    }
    const nextDose = getNextDose(exercise, doseLevel, catalog.feedbackById.get(exercise.id) ?? []);
    const dose = { sets: Math.min(sets, nextDose.sets), amount: nextDose.amount };
    return [{ exercise, dose, replacedExercise: isAllowed ? null : original }];
  });
}
