import intersection from 'lodash/intersection';

import type { Precaution } from '../profile/vocabulary';
import type { Clearance, Plan } from './plan';

export interface PlanProgress {
  /** Equals `plan.stages.length` once the plan is complete. */
  stageIndex: number;
  /** Sessions completed in the stage at `stageIndex`. */
  sessionCount: number;
}

export const INITIAL_PLAN_PROGRESS: PlanProgress = { stageIndex: 0, sessionCount: 0 };

function enterNextStage({ stageIndex }: PlanProgress): PlanProgress {
  return { stageIndex: stageIndex + 1, sessionCount: 0 };
}

/** Null once the plan is complete. A stage's sessions repeat while the next stage awaits clearance. */
export function getNextWorkoutId(plan: Plan, { stageIndex, sessionCount }: PlanProgress): string | null {
  const workoutIds = plan.stages[stageIndex]?.workoutIds;
  return workoutIds?.[sessionCount % workoutIds.length] ?? null;
}

/** The clearance that the next stage requires, or null when it requires none. */
export function getPendingClearance(plan: Plan, { stageIndex }: PlanProgress): Clearance | null {
  return plan.stages[stageIndex + 1]?.clearance ?? null;
}

export function completePlanSession(plan: Plan, progress: PlanProgress): PlanProgress {
  const stage = plan.stages[progress.stageIndex];
  if (!stage) {
    return progress;
  }
  const sessionCount = progress.sessionCount + 1;
  const canAdvance = sessionCount >= stage.workoutIds.length && !getPendingClearance(plan, progress);
  return canAdvance ? enterNextStage(progress) : { ...progress, sessionCount };
}

/** Ignores `sessionCount`, because a user who starts the plan weeks after surgery may already be cleared. */
export function confirmClearance(plan: Plan, progress: PlanProgress): PlanProgress {
  return getPendingClearance(plan, progress) ? enterNextStage(progress) : progress;
}

/** For a setback or a mistaken clearance. Leaving the stage again needs a new clearance. */
export function returnToPreviousStage({ stageIndex }: PlanProgress): PlanProgress {
  return { stageIndex: Math.max(0, stageIndex - 1), sessionCount: 0 };
}

/** The `precautions` that the clearances confirmed so far refer to. The user may choose to lift them. */
export function listClearedPrecautions(
  plan: Plan,
  { stageIndex }: PlanProgress,
  precautions: readonly Precaution[],
): Precaution[] {
  const cleared = plan.stages.slice(0, stageIndex + 1).flatMap(stage => stage.clearance?.precaution ?? []);
  return intersection(cleared, precautions);
}

/** A plan that advances by clearance has stages of no fixed length. */
export function getStageUnit(plan: Plan): 'stage' | 'week' {
  return plan.stages.some(stage => stage.clearance !== null) ? 'stage' : 'week';
}

/** From 0 to 1. Sessions in a stage that awaits clearance add nothing, because they repeat indefinitely. */
export function getCompletedFraction(plan: Plan, progress: PlanProgress): number {
  const stage = plan.stages[progress.stageIndex];
  if (!stage) {
    return 1;
  }
  const stageFraction = getPendingClearance(plan, progress)
    ? 0
    : progress.sessionCount / stage.workoutIds.length;
  return (progress.stageIndex + stageFraction) / plan.stages.length;
}
