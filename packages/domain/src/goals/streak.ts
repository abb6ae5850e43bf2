import { addLocalDays, type LocalDate } from '../dates';
import type { Goal } from './goal';

/** Consecutive dates with at least one done goal. Until `today` has one, the count starts from yesterday. */
export function countStreakDays(goals: readonly Pick<Goal, 'date' | 'done'>[], today: LocalDate): number {
  const doneDates = new Set(goals.filter(goal => goal.done).map(goal => goal.date));
  let date = doneDates.has(today) ? today : addLocalDays(today, -1);
  let dayCount = 0;
  while (doneDates.has(date)) {
    dayCount += 1;
    date = addLocalDays(date, -1);
  }
  return dayCount;
}
