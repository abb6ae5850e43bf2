import { addLocalDays, type LocalDate } from '../dates';
import type { Goal } from '../goals/goal';

/** The longest run of consecutive dates with at least one done goal, up to `today`. */
export function countBestStreakDays(goals: readonly Pick<Goal, 'date' | 'done'>[], today: LocalDate): number {
  const doneDates = new Set(goals.filter(goal => goal.done && goal.date <= today).map(goal => goal.date));
  let bestDayCount = 0;
  let dayCount = 0;
  for (const date of [...doneDates].sort()) {
    dayCount = doneDates.has(addLocalDays(date, -1)) ? dayCount + 1 : 1;
    bestDayCount = Math.max(bestDayCount, dayCount);
  }
  return bestDayCount;
}
