import { addLocalDays, type LocalDate } from '../dates';
import type { SideEffect } from '../profile/vocabulary';
import { listGoalItemIds, type Area, type Goal } from './goal';
import type { GoalContext } from './goalContext';

const REPEAT_EXCLUSION_DAYS = 7;

/** The earlier goals of one area, indexed for the selection rules. */
export interface GoalHistory {
  yesterdaysGoal: Goal | undefined;
  /** The goals of the six days that form a week with the new goal. */
  weekGoals: Goal[];
  /** The latest date on which each item or habit was a goal. */
  lastAssignedDates: ReadonlyMap<string, LocalDate>;
  lastAddressedDates: ReadonlyMap<SideEffect | null, LocalDate>;
  /** "Recent" means within `REPEAT_EXCLUSION_DAYS`. */
  recentIds: ReadonlySet<string>;
  recentlySwappedIds: ReadonlySet<string>;
  swappedIds: ReadonlySet<string>;
}

export function buildGoalHistory(area: Area, { date, goals }: GoalContext): GoalHistory {
  const earlierGoals = goals.filter(goal => goal.area === area && goal.date < date);
  function listLastDays(dayCount: number): Goal[] {
    const firstDate = addLocalDays(date, -dayCount);
    return earlierGoals.filter(goal => goal.date >= firstDate);
  }
  const recentGoals = listLastDays(REPEAT_EXCLUSION_DAYS);

  return {
    yesterdaysGoal: listLastDays(1)[0],
    weekGoals: listLastDays(6),
    lastAssignedDates: new Map(
      earlierGoals.flatMap(goal => listGoalItemIds(goal).map(id => [id, goal.date])),
    ),
    lastAddressedDates: new Map(earlierGoals.map(goal => [goal.sideEffect, goal.date])),
    recentIds: new Set(recentGoals.flatMap(listGoalItemIds)),
    recentlySwappedIds: new Set(recentGoals.flatMap(goal => goal.swappedIds)),
    swappedIds: new Set(earlierGoals.flatMap(goal => goal.swappedIds)),
  };
}
