import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { SideEffect } from '../profile/vocabulary';
import { EFFORT } from './effort';
import type { GoalCategory } from './goal';
import type { GoalCandidate } from './goalCandidates';
import type { GoalHistory } from './goalHistory';
import { canLinkCandidate, isHabitDay, listAvailableHabits } from './selectHabit';
import {
  applyPreferences,
  hashForDay,
  selectByHash,
  type Predicate,
  type SelectionRequest,
} from './selection';
import {
  allowsUntargetedGoal,
  helpsWithAny,
  listTargetSideEffects,
  meetsTargetingRequirement,
} from './sideEffectTargeting';

/** Each of these is a goal at least once in any seven days. */
const WEEKLY_CATEGORIES: readonly GoalCategory[] = ['strength', 'stretching', 'coordination'];
const MAX_CATEGORY_COUNT_PER_WEEK = 2;
/** An available favourite is chosen on one day in this many. */
const FAVOURITE_INTERVAL_DAYS = 3;

export interface Selection {
  candidate: GoalCandidate;
  sideEffect: SideEffect | undefined;
}

/** The candidates not assigned recently or, only when all were, the least recent one. */
function excludeRecent(candidates: GoalCandidate[], { history }: SelectionRequest): GoalCandidate[] {
  const unassigned = candidates.filter(({ id }) => !history.recentIds.has(id));
  return unassigned.length > 0
    ? unassigned
    : sortBy(candidates, ({ id }) => history.lastAssignedDates.get(id)).slice(0, 1);
}

/** The candidates within `maxEffort` or, only when none is, the easiest one. */
function limitEffort(candidates: GoalCandidate[], { maxEffort }: SelectionRequest): GoalCandidate[] {
  const fitting = candidates.filter(({ effort }) => effort <= maxEffort);
  return fitting.length > 0 ? fitting : sortBy(candidates, ['effort', 'minutes', 'id']).slice(0, 1);
}

/** The candidates not swapped away today or, only when all were, the one swapped away first. */
function excludeSwappedToday(candidates: GoalCandidate[], { swappedIds }: SelectionRequest): GoalCandidate[] {
  const unseen = candidates.filter(({ id }) => !swappedIds.includes(id));
  return unseen.length > 0 ? unseen : sortBy(candidates, ({ id }) => swappedIds.lastIndexOf(id)).slice(0, 1);
}

function isMissingFromWeek({ category }: GoalCandidate, { weekGoals }: GoalHistory): boolean {
  return WEEKLY_CATEGORIES.includes(category) && !weekGoals.some(goal => goal.category === category);
}

function listPersonalPreferences(request: SelectionRequest): Predicate<GoalCandidate>[] {
  const { area, context, day, history } = request;
  const isFavouriteDay = hashForDay(context, area) % FAVOURITE_INTERVAL_DAYS === 0;
  const isDueFavourite: Predicate<GoalCandidate> = ({ id }) => isFavouriteDay && context.favouriteIds.has(id);
  const wasNeverSwapped: Predicate<GoalCandidate> = ({ id }) => !history.swappedIds.has(id);
  const untargetedPreferences: Predicate<GoalCandidate>[] = [
    candidate => wasNeverSwapped(candidate) && isMissingFromWeek(candidate, history),
    candidate => wasNeverSwapped(candidate) && isDueFavourite(candidate),
  ];
  return [
    ({ isForTreatmentDay }) => isForTreatmentDay === true,
    ...(allowsUntargetedGoal(request) ? untargetedPreferences : []),
    helpsWithAny(listTargetSideEffects(request)),
    ({ id }) => !history.recentlySwappedIds.has(id),
    helpsWithAny(area === 'exercise' ? [] : day.strongSymptoms),
    wasNeverSwapped,
    isDueFavourite,
  ];
}

/** Side effects take turns: the one addressed least recently, among those that a candidate is aimed at. */
function selectSideEffect(candidates: GoalCandidate[], request: SelectionRequest): SideEffect | undefined {
  const addressable = listTargetSideEffects(request).filter(sideEffect =>
    candidates.some(helpsWithAny([sideEffect])),
  );
  return minBy(addressable, sideEffect => request.history.lastAddressedDates.get(sideEffect) ?? '');
}

function listVarietyPreferences(request: SelectionRequest): Predicate<GoalCandidate>[] {
  const { area, context, history, maxEffort, storedGoal } = request;
  const weekCounts = countBy(history.weekGoals, 'category');
  const habits = isHabitDay(request) ? listAvailableHabits(request) : [];
  const isExercise = area === 'exercise';
  const prefersChallenge = maxEffort >= EFFORT.raised || (isExercise && context.profile.fitnessLevel > 1);
  const maxMinutes = storedGoal && storedGoal.effort > maxEffort ? storedGoal.minutes : Infinity;
  return [
    ({ minutes }) => minutes <= maxMinutes,
    candidate => isMissingFromWeek(candidate, history),
    candidate => candidate.category !== 'side_effect' || helpsWithAny(context.profile.sideEffects)(candidate),
    ({ kind }) => kind === 'workout',
    ({ category }) => (weekCounts[category] ?? 0) < MAX_CATEGORY_COUNT_PER_WEEK,
    candidate => habits.some(habit => canLinkCandidate(habit, candidate)),
    ({ id }) => !history.lastAssignedDates.has(id),
    ({ category }) => category !== history.yesterdaysGoal?.category,
    ({ effort }) => prefersChallenge && effort === maxEffort,
    ({ effort }) => prefersChallenge && effort > EFFORT.gentle,
  ];
}

/** Applies the selection rules in order of priority. Undefined only if `candidates` is empty. */
export function selectCandidate(
  candidates: GoalCandidate[],
  request: SelectionRequest,
): Selection | undefined {
  const unassigned = excludeRecent(candidates, request);
  const eligible = applyPreferences(limitEffort(unassigned, request), [meetsTargetingRequirement(request)]);
  const available = excludeSwappedToday(eligible, request);
  const personal = applyPreferences(available, listPersonalPreferences(request));
  const sideEffect = selectSideEffect(personal, request);
  const targeted = sideEffect ? personal.filter(helpsWithAny([sideEffect])) : personal;
  const candidate = selectByHash(
    applyPreferences(targeted, listVarietyPreferences(request)),
    request.context,
  );
  return candidate && { candidate, sideEffect };
}
