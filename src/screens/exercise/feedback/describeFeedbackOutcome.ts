import {
  getNextDose,
  getPersonalDose,
  type Exercise,
  type ExerciseFeedback,
  type PersonalCatalogue,
} from '@sorrel/domain';
import type { TFunction } from 'i18next';

import { formatDose } from '../formatDose';

/** Says what `feedback` changes. `catalogue` must not include that feedback yet. */
export function describeFeedbackOutcome(
  exercises: readonly Exercise[],
  feedback: Exclude<ExerciseFeedback, 'hurt'>,
  catalogue: PersonalCatalogue,
  t: TFunction,
): string {
  const [exercise] = exercises;
  if (!exercise || exercises.length > 1) {
    return t(`exercise.feedback.workout.${feedback}`);
  }
  const feedbackHistory = [...(catalogue.feedbackById.get(exercise.id) ?? []), feedback];
  const dose = getNextDose(exercise, catalogue.doseLevel, feedbackHistory);
  return dose.amount === getPersonalDose(exercise, catalogue).amount
    ? t(`exercise.feedback.unchanged.${feedback}`)
    : t('exercise.feedback.nextDose', { dose: formatDose({ exercise, dose }, t) });
}
