import { addLocalDays, type LocalDate } from '../dates';
import type { Goal } from './goal';

/** Goals exist for each day on which the app was opened, so this many days without any is a gap. */
export const MIN_GAP_DAYS = 3;
const THERAPY_QUESTION_INTERVAL_DAYS = 28;

/** `goals` must cover the `MIN_GAP_DAYS` before `today`. */
export function isReturningAfterGap(
  goals: readonly Pick<Goal, 'date'>[],
  signUpDate: LocalDate,
  today: LocalDate,
): boolean {
  const firstGapDate = addLocalDays(today, -MIN_GAP_DAYS);
  return signUpDate < firstGapDate && !goals.some(({ date }) => date >= firstGapDate && date < today);
}

export function isTherapyQuestionDue(lastConfirmedDate: LocalDate, today: LocalDate): boolean {
  return today >= addLocalDays(lastConfirmedDate, THERAPY_QUESTION_INTERVAL_DAYS);
}
