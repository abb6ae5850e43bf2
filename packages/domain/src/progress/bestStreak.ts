import { addLocalDays, type LocalDate } from '../dates';
import type { Goal } from '../goals/goal';
import type { StreakCheckpoint } from '../goals/streak';

/** The longest run of consecutive dates with at least one done goal, up to `today`. */
export function countBestStreakDays(
  goals: readonly Pick<Goal, 'date' | 'done'>[],
  today: LocalDate,
  checkpoint?: StreakCheckpoint,
): number {
  const doneDates = new Set(goals.filter(goal => goal.done && goal.date <= today).map(goal => goal.date));
  let bestDayCount = checkpoint?.bestDayCount ?? 0;
  let dayCount = 0;
  for (const date of [...doneDates].sort()) {
    if (!doneDates.has(addLocalDays(date, -1))) {
      dayCount = date === checkpoint?.date ? checkpoint.dayCount : 0;
    }
    dayCount += 1;
    bestDayCount = Math.max(bestDayCount, dayCount);
  }
  return bestDayCount;
}
