import { getNextWorkoutId, INITIAL_PLAN_PROGRESS, type PlanState, type Routine } from '@sorrel/domain';

import { useRoutine } from '../useRoutine';

/** The plan's next workout as adapted for the user, or its first workout once the plan is finished. */
export function usePlanRoutine({ plan, progress, status }: PlanState): Routine | null | undefined {
  return useRoutine(
    'workout',
    getNextWorkoutId(plan, status === 'finished' ? INITIAL_PLAN_PROGRESS : progress),
  );
}
