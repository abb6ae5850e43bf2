import { getPlanState, planEnrolmentCollection, type PlanState } from '@sorrel/domain';

import { useContent } from '../../../hooks/useContent';
import { useRecords } from '../../../hooks/useRecords';

/** Every plan with the user's progress in it. Undefined while either is being read. */
export function usePlanStates(): PlanState[] | undefined {
  const plans = useContent('plans');
  const enrolments = useRecords(planEnrolmentCollection);
  return enrolments && plans?.map(plan => getPlanState(plan, enrolments));
}
