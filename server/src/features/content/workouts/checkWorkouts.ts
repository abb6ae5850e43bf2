import { getBaseDose, getGuidedMinutes, type DosedExercise, type Exercise, type Workout } from '@sorrel/domain';

import { checkRows, findDuplicates } from '../checkRows';
import { findViolations, WORDING_RULES } from '../textRules';

function checkItems({ items, level, minutes }: Workout, exercises: Exercise[]): string[] {
  const messages = findDuplicates(items.map(item => item.exerciseId)).map(id => `duplicate exercise "${id}"`);
  const dosedExercises: DosedExercise[] = [];
  for (const { exerciseId, sets } of items) {
    const exercise = exercises.find(({ id }) => id === exerciseId);
    if (!exercise) {
      messages.push(`unknown exercise "${exerciseId}"`);
      continue;
    }
    const baseDose = getBaseDose(exercise, level);
    if (exercise.level > level) {
      messages.push(`exercise "${exerciseId}" exceeds level ${level}`);
    }
    if (sets > baseDose.sets) {
      messages.push(`exercise "${exerciseId}" allows at most ${baseDose.sets} sets at level ${level}`);
    }
    dosedExercises.push({ exercise, dose: { sets, amount: baseDose.amount } });
  }
  // The duration is meaningful only when every item is valid.
  if (messages.length > 0) {
    return messages;
  }
  const expectedMinutes = getGuidedMinutes(dosedExercises);
  return minutes === expectedMinutes ? [] : [`minutes is ${minutes}, expected ${expectedMinutes}`];
}

export function checkWorkouts(workouts: Workout[], exercises: Exercise[]): string[] {
  return checkRows(workouts, workout => [
    ...findViolations(`${workout.title}\n${workout.introduction}`, WORDING_RULES),
    ...checkItems(workout, exercises),
  ]);
}
