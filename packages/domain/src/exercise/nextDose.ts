import clamp from 'lodash/clamp';

import type { HealthProfile } from '../profile/profile';
import type { FitnessLevel } from '../profile/vocabulary';
import type { Dose, Exercise } from './exercise';

export const EXERCISE_FEEDBACK = ['too_easy', 'right', 'too_hard', 'hurt'] as const;
export type ExerciseFeedback = (typeof EXERCISE_FEEDBACK)[number];

// Ratios of the base dose's amount.
const STEP_RATIO = 0.1;
const MIN_AMOUNT_RATIO = 0.5;
const MAX_AMOUNT_RATIO = 1.5;

const STEP_DIRECTIONS = { too_easy: 1, right: 0, too_hard: -1 };

/** `no_arm_raising` marks the first days after surgery, when the level-1 dose applies at any fitness level. */
export function getDoseLevel({ fitnessLevel, precautions }: HealthProfile): FitnessLevel {
  return precautions.includes('no_arm_raising') ? 1 : fitnessLevel;
}

export function getBaseDose(exercise: Exercise, level: FitnessLevel): Dose {
  const dose = exercise.doses[level - 1];
  if (!dose) {
    throw new Error(`exercise "${exercise.id}" has no dose for level ${level}`);
  }
  return dose;
}

/**
 * Applies `feedbackHistory` (oldest first) to the amount of the base dose; the number of sets is constant.
 * `hurt` sets the minimum amount, which is where a movement restarts when the user restores it.
 */
export function getNextDose(
  exercise: Exercise,
  level: FitnessLevel,
  feedbackHistory: readonly ExerciseFeedback[],
): Dose {
  const baseDose = getBaseDose(exercise, level);
  const stepSize = Math.max(1, Math.round(baseDose.amount * STEP_RATIO));
  const minAmount = Math.ceil(baseDose.amount * MIN_AMOUNT_RATIO);
  const maxAmount = Math.floor(baseDose.amount * MAX_AMOUNT_RATIO);

  let amount = baseDose.amount;
  for (const feedback of feedbackHistory) {
    amount =
      feedback === 'hurt'
        ? minAmount
        : clamp(amount + STEP_DIRECTIONS[feedback] * stepSize, minAmount, maxAmount);
  }
  return { sets: baseDose.sets, amount };
}
