import type { Equipment, Exercise, Position } from '../exercise/exercise';
import type { MovementTrait } from '../exercise/movementTraits';
import type { MindSession } from '../mind/mindSession';
import type { Recipe } from '../nutrition/recipe';

/** Items and days share one integer scale. An item fits a day whose effort is at least its own. */
export const EFFORT = { gentle: 0, standard: 1, raised: 2, max: 5 } as const;

/** Includes waiting, so a goal never needs hours of chilling or rising. */
export const MAX_GOAL_RECIPE_MINUTES = 60;
const RECIPE_LIMITS = { gentleMinutes: 15, gentleActiveMinutes: 10, standardMinutes: 30 };
const MIND_SESSION_LIMITS = { gentleMinutes: 4, standardMinutes: 8 };

/** The longest workout at each effort from `EFFORT.raised` to `EFFORT.max`. */
const WORKOUT_MINUTE_LIMITS = [10, 15, 20, Infinity];

const MAX_GENTLE_EXERCISE_MINUTES = 5;
const GENTLE_POSITIONS: readonly Position[] = ['seated', 'lying'];
const GENTLE_EQUIPMENT: readonly Equipment[] = ['chair', 'cushion', 'towel'];
const LOADING_TRAITS: readonly MovementTrait[] = ['arm_load', 'leg_load', 'core_load'];

export function getRecipeEffort({ minutes, activeMinutes }: Recipe): number {
  if (minutes <= RECIPE_LIMITS.gentleMinutes && activeMinutes <= RECIPE_LIMITS.gentleActiveMinutes) {
    return EFFORT.gentle;
  }
  return minutes <= RECIPE_LIMITS.standardMinutes ? EFFORT.standard : EFFORT.raised;
}

/** `minutes` is the duration at the user's own dose. */
export function getExerciseEffort({ level, position, equipment, traits }: Exercise, minutes: number): number {
  const isGentle =
    level === 1 &&
    minutes <= MAX_GENTLE_EXERCISE_MINUTES &&
    GENTLE_POSITIONS.includes(position) &&
    equipment.every(item => GENTLE_EQUIPMENT.includes(item)) &&
    !traits?.some(trait => LOADING_TRAITS.includes(trait));
  return isGentle ? EFFORT.gentle : EFFORT.standard;
}

export function getWorkoutEffort(minutes: number): number {
  return EFFORT.raised + WORKOUT_MINUTE_LIMITS.findIndex(limit => minutes <= limit);
}

export function getMindSessionEffort({ minutes }: MindSession): number {
  if (minutes <= MIND_SESSION_LIMITS.gentleMinutes) {
    return EFFORT.gentle;
  }
  return minutes <= MIND_SESSION_LIMITS.standardMinutes ? EFFORT.standard : EFFORT.raised;
}
