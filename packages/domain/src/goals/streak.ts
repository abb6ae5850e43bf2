import { addLocalDays, type LocalDate } from '../dates';
import type { Goal } from './goal';

/** The streaks over all dates before `date`. A count that is given one needs only the goals from `date` on. */
export interface StreakCheckpoint {
  date: LocalDate;
  /** The length of the streak that ends on the day before `date`. */
  dayCount: number;
  bestDayCount: number;
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

/** Consecutive dates with at least one done goal. Until `today` has one, the count starts from yesterday. */
export function countStreakDays(
  goals: readonly Pick<Goal, 'date' | 'done'>[],
  today: LocalDate,
  checkpoint?: StreakCheckpoint,
): number {
  const doneDates = new Set(goals.filter(goal => goal.done).map(goal => goal.date));
  let date = doneDates.has(today) ? today : addLocalDays(today, -1);
  let dayCount = 0;
  while (doneDates.has(date)) {
    dayCount += 1;
    date = addLocalDays(date, -1);
  }
  const firstDate = addLocalDays(date, 1);
  return firstDate === checkpoint?.date ? dayCount + checkpoint.dayCount : dayCount;
}
