import { assessDay, type DayAssessment } from './assessDay';
import { createGoal, type GoalSlot } from './createGoal';
import { getDayEffort } from './dayEffort';
import { EFFORT } from './effort';
import {
  AREAS,
  canSwapGoal,
  isRequiredRest,
  listGoalItemIds,
  MAX_SWAPPED_ID_COUNT,
  type Area,
  type Goal,
} from './goal';
import { listGoalCandidates, type GoalCandidate } from './goalCandidates';
import type { GoalContext } from './goalContext';
import { buildGoalHistory } from './goalHistory';
import { isHabitSuitable } from './habit';
import { meetsTargetingRequirement } from './sideEffectTargeting';

export type SwapDirection = 'different' | 'gentler';

function createSlot(
  area: Area,
  storedGoal: Goal | undefined,
  day: DayAssessment,
  context: GoalContext,
): GoalSlot {
  const candidates = day.restReasons[area] ? [] : listGoalCandidates(area, day, context);
  return { area, context, day, dayEffort: getDayEffort(area, day, context), candidates, storedGoal };
}

function isItemStillSuitable({ contentRef, habit }: Goal, { context, day, candidates }: GoalSlot): boolean {
  return (
    candidates.some(({ id }) => id === contentRef) &&
    (!habit ||
      context.catalogue.habits.some(item => item.id === habit.id && isHabitSuitable(item, day.profile)))
  );
}

function isGoalStillValid(goal: Goal, slot: GoalSlot): boolean {
  const restReason = slot.day.restReasons[goal.area];
  if (restReason || isRequiredRest(goal)) {
    return goal.kind === 'rest' && goal.reason === restReason;
  }
  if (goal.kind === 'rest') {
    return goal.reason === 'asked_gentler' || slot.candidates.length === 0;
  }
  const { effort } = slot.dayEffort;
  const hasBecomeTooHard = effort < goal.dayEffort && goal.effort > effort;
  // A corrected check-in undoes its effect, except on a goal that the user chose by swapping.
  const wasLoweredInError =
    goal.dayEffort === EFFORT.gentle && effort > EFFORT.gentle && goal.swappedIds.length === 0;
  return !hasBecomeTooHard && !wasLoweredInError && isItemStillSuitable(goal, slot);
}

/** The goals to store for `context.date`: those that are missing, and replacements for undone ones that no longer suit. */
export function planGoals(context: GoalContext): Goal[] {
  const day = assessDay(context);
  return AREAS.flatMap(area => {
    const stored = context.goals.find(goal => goal.date === context.date && goal.area === area);
    if (stored?.done) {
      return [];
    }
    const slot = createSlot(area, stored, day, context);
    if (!stored) {
      return createGoal(slot, { effortLimit: EFFORT.max, swappedIds: [], replacementCount: 0 });
    }
    const { effortLimit, swappedIds, replacementCount } = stored;
    return isGoalStillValid(stored, slot)
      ? []
      : createGoal(slot, { effortLimit, swappedIds, replacementCount: replacementCount + 1 });
  });
}

function isGentler(candidate: GoalCandidate, goal: Goal): boolean {
  if (goal.effort === EFFORT.gentle) {
    return candidate.effort === EFFORT.gentle && candidate.minutes < goal.minutes;
  }
  return candidate.effort < goal.effort && (goal.kind === 'habit' || candidate.minutes <= goal.minutes);
}

/**
 * The goal that replaces `goal`. When nothing is gentler, `gentler` gives a rest goal.
 * Undefined if `goal` cannot be swapped or if no other item suits.
 */
export function swapGoal(goal: Goal, direction: SwapDirection, context: GoalContext): Goal | undefined {
  if (!canSwapGoal(goal)) {
    return undefined;
  }
  const slot = createSlot(goal.area, goal, assessDay(context), context);
  const others = slot.candidates.filter(({ id }) => id !== goal.contentRef);
  const swappedIds = [...goal.swappedIds, ...listGoalItemIds(goal)].slice(-MAX_SWAPPED_ID_COUNT);
  const swapState = {
    effortLimit: goal.effortLimit,
    swappedIds,
    replacementCount: goal.replacementCount + 1,
  };

  if (direction === 'different') {
    return others.length > 0 ? createGoal({ ...slot, candidates: others }, swapState) : undefined;
  }
  const { recentIds } = buildGoalHistory(goal.area, context);
  const candidates = others
    .filter(candidate => isGentler(candidate, goal) && !recentIds.has(candidate.id))
    .filter(meetsTargetingRequirement(slot));
  const effortLimit = Math.max(goal.effort - 1, EFFORT.gentle);
  return createGoal({ ...slot, candidates }, { ...swapState, effortLimit });
}
