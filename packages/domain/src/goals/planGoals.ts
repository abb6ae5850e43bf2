import murmurHash from 'imurmurhash';
import max from 'lodash/max';
import minBy from 'lodash/minBy';

import { addLocalDays, type LocalDate } from '../dates';
import type { HealthProfile } from '../profile/profile';
import { SIDE_EFFECTS, type SideEffect } from '../profile/vocabulary';
import { AREAS, type Area, type Goal } from './goal';
import { listGoalCandidates, type GoalCandidate, type GoalCatalogue } from './goalCandidates';

export const REPEAT_EXCLUSION_DAYS = 7;

export interface GoalPlanInput {
  userId: string;
  date: LocalDate;
  profile: HealthProfile;
  catalogue: GoalCatalogue;
  /** The stored goals from `REPEAT_EXCLUSION_DAYS` before `date` up to and including `date`. */
  goals: readonly Goal[];
}

/** The empty string, which sorts before every date, when `goals` is empty. */
function getLatestDate(goals: readonly Goal[]): LocalDate {
  return max(goals.map(goal => goal.date)) ?? '';
}

/** The candidates not assigned recently or, only when all were, the least recent one. */
function excludeRecentCandidates(candidates: GoalCandidate[], recentGoals: Goal[]): GoalCandidate[] {
  const recentIds = new Set(recentGoals.map(goal => goal.contentRef));
  const unassigned = candidates.filter(candidate => !recentIds.has(candidate.id));
  if (unassigned.length > 0) {
    return unassigned;
  }
  const leastRecent = minBy(candidates, ({ id }) =>
    getLatestDate(recentGoals.filter(goal => goal.contentRef === id)),
  );
  return leastRecent ? [leastRecent] : [];
}

/** Side effects take turns: the one addressed least recently, among those that a candidate is aimed at. */
function selectSideEffect(
  candidates: GoalCandidate[],
  profile: HealthProfile,
  recentGoals: Goal[],
): SideEffect | undefined {
  const addressable = SIDE_EFFECTS.filter(
    sideEffect =>
      profile.sideEffects.includes(sideEffect) &&
      candidates.some(({ helpsWith }) => helpsWith.includes(sideEffect)),
  );
  return minBy(addressable, sideEffect =>
    getLatestDate(recentGoals.filter(goal => goal.reason === sideEffect)),
  );
}

function createGoal(area: Area, candidates: GoalCandidate[], input: GoalPlanInput): Goal {
  const { userId, date, profile, goals } = input;
  const firstRecentDate = addLocalDays(date, -REPEAT_EXCLUSION_DAYS);
  const recentGoals = goals.filter(
    goal => goal.area === area && goal.date >= firstRecentDate && goal.date < date,
  );

  const available = excludeRecentCandidates(candidates, recentGoals);
  const sideEffect = selectSideEffect(available, profile, recentGoals);
  const targeted = sideEffect
    ? available.filter(({ helpsWith }) => helpsWith.includes(sideEffect))
    : available;
  // A hash instead of a random number makes two offline devices select the same item.
  const selected = minBy(targeted, ({ id }) => murmurHash(`${userId}:${date}:${id}`).result());

  const goal = {
    id: `${date}:${area}`,
    date,
    area,
    replacementCount: 0,
    done: false,
    doneAt: null,
    toggledAt: null,
  };
  if (!selected) {
    return { ...goal, contentRef: null, text: '', minutes: 0, imageUrl: null, reason: 'rest' };
  }
  const { id, title, minutes, imageUrl } = selected;
  return { ...goal, contentRef: id, text: title, minutes, imageUrl, reason: sideEffect ?? 'general' };
}

function isGoalStillValid(goal: Goal, candidates: GoalCandidate[]): boolean {
  if (goal.done) {
    return true;
  }
  return goal.contentRef === null
    ? candidates.length === 0
    : candidates.some(({ id }) => id === goal.contentRef);
}

/** The goals to store for `input.date`: those that are missing, and replacements for those that no longer suit. */
export function planGoals(input: GoalPlanInput): Goal[] {
  return AREAS.flatMap(area => {
    const candidates = listGoalCandidates(area, input.catalogue, input.profile);
    const stored = input.goals.find(goal => goal.date === input.date && goal.area === area);
    if (stored && isGoalStillValid(stored, candidates)) {
      return [];
    }
    const goal = createGoal(area, candidates, input);
    return stored ? { ...goal, replacementCount: stored.replacementCount + 1 } : goal;
  });
}
