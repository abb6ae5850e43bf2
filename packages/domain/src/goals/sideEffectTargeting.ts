import { SIDE_EFFECTS, type SideEffect } from '../profile/vocabulary';
import type { GoalCandidate } from './goalCandidates';
import type { Predicate, SelectionRequest } from './selection';

/** How many of the previous six goals must be aimed at a side effect before the next one need not be. */
const MIN_TARGETED_GOAL_COUNT = 4;

type TargetingRequest = Pick<SelectionRequest, 'area' | 'context' | 'day'>;

/** Exercise follows the saved profile: a symptom that is new today restricts movement but is no reason for it. */
export function listTargetSideEffects({ area, context, day }: TargetingRequest): SideEffect[] {
  const { sideEffects } = area === 'exercise' ? context.profile : day.profile;
  return SIDE_EFFECTS.filter(sideEffect => sideEffects.includes(sideEffect));
}

export function helpsWithAny(sideEffects: SideEffect[]): Predicate<GoalCandidate> {
  return ({ helpsWith }) => helpsWith.some(sideEffect => sideEffects.includes(sideEffect));
}

/** With fatigue, every exercise goal is aimed at a side effect, also after a swap. */
function requiresTargetedGoal({ area, context }: TargetingRequest): boolean {
  return area === 'exercise' && context.profile.sideEffects.includes('fatigue');
}

export function meetsTargetingRequirement(request: TargetingRequest): Predicate<GoalCandidate> {
  return requiresTargetedGoal(request) ? helpsWithAny(listTargetSideEffects(request)) : () => true;
}

/** Whether a favourite, or a category that the week lacks, outranks the items aimed at a side effect. */
export function allowsUntargetedGoal(request: SelectionRequest): boolean {
  const targetedGoals = request.history.weekGoals.filter(goal => goal.sideEffect !== null);
  return (
    targetedGoals.length >= MIN_TARGETED_GOAL_COUNT &&
    !request.day.gentleReason &&
    !requiresTargetedGoal(request)
  );
}
