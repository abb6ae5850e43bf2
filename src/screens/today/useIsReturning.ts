import {
  addLocalDays,
  goalCollection,
  isReturningAfterGap,
  MIN_GAP_DAYS,
  toDateKeyRange,
  type LocalDate,
} from '@sorrel/domain';

import { useRecords } from '../../hooks/useRecords';
import { useSignUpDate } from './useSignUpDate';

/** True on the first day back after a gap. */
export function useIsReturning(today: LocalDate): boolean {
  const signUpDate = useSignUpDate();
  const goals = useRecords(goalCollection, toDateKeyRange(addLocalDays(today, -MIN_GAP_DAYS), today));
  // Today's goals exist only after the first sync, before which an empty history is no gap.
  const hasGoalsToday = goals?.some(goal => goal.date === today);
  return goals !== undefined && hasGoalsToday === true && isReturningAfterGap(goals, signUpDate, today);
}
