import sortBy from 'lodash/sortBy';

import { listTherapies } from '../profile/impliedPrecautions';
import type { HealthProfile } from '../profile/profile';
import { getDoseLevel } from './nextDose';
import type { Plan } from './plan';
import type { PlanEnrolment } from './planEnrolment';
import { getStageUnit, INITIAL_PLAN_PROGRESS, type PlanProgress } from './planProgress';

export interface PlanState {
  plan: Plan;
  status: 'new' | 'active' | 'stopped' | 'finished';
  progress: PlanProgress;
}

export function getPlanState(plan: Plan, enrolments: readonly PlanEnrolment[]): PlanState {
  const enrolment = enrolments.find(({ planId }) => planId === plan.id);
  if (!enrolment) {
    return { plan, status: 'new', progress: INITIAL_PLAN_PROGRESS };
  }
  const { stageIndex, sessionCount, isActive } = enrolment;
  const progress = { stageIndex, sessionCount };
  if (stageIndex >= plan.stages.length) {
    return { plan, status: 'finished', progress };
  }
  return { plan, status: isActive ? 'active' : 'stopped', progress };
}

/** Active plans come first and those above the user's level last. Staged recovery leads only after surgery. */
export function orderPlanStates(states: readonly PlanState[], profile: HealthProfile): PlanState[] {
  const preferredUnit = listTherapies(profile).includes('surgery_recovery') ? 'stage' : 'week';
  return sortBy(states, [
    ({ status }) => status !== 'active',
    ({ plan }) => plan.level > getDoseLevel(profile),
    ({ plan }) => getStageUnit(plan) !== preferredUnit,
  ]);
}
