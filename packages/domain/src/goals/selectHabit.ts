import { EFFORT } from './effort';
import type { GoalCandidate } from './goalCandidates';
import { canLinkRecipe, isHabitSuitable, type Habit } from './habit';
import { applyPreferences, selectByHash, type SelectionRequest } from './selection';

export function getHabitEffort({ dayType }: Habit): number {
  return dayType === 'ordinary' ? EFFORT.standard : EFFORT.gentle;
}

/** Habits and recipes alternate, starting with a recipe. */
export function isHabitDay({ area, history }: SelectionRequest): boolean {
  return area === 'nutrition' && history.weekGoals.at(-1)?.kind === 'recipe';
}

/** The habits that suit the user and the day, and that were neither assigned recently nor swapped away today. */
export function listAvailableHabits({
  context,
  day,
  history,
  maxEffort,
  swappedIds,
}: SelectionRequest): Habit[] {
  const excludedDayType = maxEffort === EFFORT.gentle ? 'ordinary' : 'gentle';
  return context.catalogue.habits.filter(
    habit =>
      habit.dayType !== excludedDayType &&
      !history.recentIds.has(habit.id) &&
      !swappedIds.includes(habit.id) &&
      isHabitSuitable(habit, day.profile),
  );
}

export function canLinkCandidate(habit: Habit, { recipe }: GoalCandidate): boolean {
  return recipe !== undefined && canLinkRecipe(habit, recipe);
}

/** The habit that links to `candidate`, on a habit day or when cooking the recipe is too much for the day. */
export function selectHabit(candidate: GoalCandidate, request: SelectionRequest): Habit | undefined {
  const { context, day, history, maxEffort } = request;
  const isHabitsTurn = isHabitDay(request) && !context.favouriteIds.has(candidate.id);
  if (!candidate.recipe || (!isHabitsTurn && candidate.effort <= maxEffort)) {
    return undefined;
  }
  const habits = listAvailableHabits(request).filter(habit => canLinkCandidate(habit, candidate));
  const preferred = applyPreferences(habits, [
    ({ id }) => !history.swappedIds.has(id),
    ({ helpsWith }) => helpsWith.some(sideEffect => day.strongSymptoms.includes(sideEffect)),
    ({ id }) => !history.lastAssignedDates.has(id),
  ]);
  return selectByHash(preferred, context);
}
