import { getStageUnit, type Plan, type PlanState } from '@sorrel/domain';
import type { TFunction } from 'i18next';

export function formatPlanLength(plan: Plan, t: TFunction): string {
  return t(`exercise.plan.${getStageUnit(plan)}Count`, { count: plan.stages.length });
}

export function formatPlanPosition({ plan, progress }: PlanState, t: TFunction): string {
  return t(`exercise.plan.${getStageUnit(plan)}Position`, {
    number: progress.stageIndex + 1,
    total: plan.stages.length,
  });
}

/** Undefined for a plan that the user has never started. */
export function formatPlanStatus(state: PlanState, t: TFunction): string | undefined {
  switch (state.status) {
    case 'new':
      return undefined;
    case 'active':
      return formatPlanPosition(state, t);
    case 'stopped':
      return `${t('exercise.plan.stopped')} · ${formatPlanPosition(state, t)}`;
    case 'finished':
      return t('exercise.plan.finished');
  }
}
