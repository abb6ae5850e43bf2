import type { Plan, Workout } from '@sorrel/domain';

import { checkRows } from '../checkRows';
import { findViolations, WORDING_RULES } from '../textRules';

function checkWording({ title, introduction, stages }: Plan): string[] {
  const stageTexts = stages.flatMap(stage => [stage.title, stage.description, stage.clearance?.question]);
  return findViolations([title, introduction, ...stageTexts].join('\n'), WORDING_RULES);
}

function checkWorkoutIds({ stages }: Plan, workouts: Workout[]): string[] {
  return stages
    .flatMap(stage => stage.workoutIds)
    .filter(workoutId => !workouts.some(workout => workout.id === workoutId))
    .map(workoutId => `unknown workout "${workoutId}"`);
}

function checkLevel({ level, stages: [firstStage] }: Plan, workouts: Workout[]): string[] {
  return workouts
    .filter(workout => firstStage?.workoutIds.includes(workout.id) && workout.level > level)
    .map(workout => `workout "${workout.id}" in the first stage exceeds level ${level}`);
}

function checkClearances({ stages: [firstStage, ...laterStages] }: Plan): string[] {
  // Progress starts inside the first stage, so its clearance would never be requested.
  if (firstStage?.clearance) {
    return ['the first stage must not have a clearance'];
  }
  const clearanceCount = laterStages.filter(stage => stage.clearance).length;
  const isConsistent = clearanceCount === 0 || clearanceCount === laterStages.length;
  return isConsistent ? [] : ['either all or none of the stages after the first must have a clearance'];
}

const PLAN_CHECKS = [checkWording, checkWorkoutIds, checkLevel, checkClearances];

export function checkPlans(plans: Plan[], workouts: Workout[]): string[] {
  return checkRows(plans, plan => PLAN_CHECKS.flatMap(checkPlan => checkPlan(plan, workouts)));
}
