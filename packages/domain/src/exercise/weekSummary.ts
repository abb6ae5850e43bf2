import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

import { addLocalDays, toLocalDate, type LocalDate } from '../dates';
import type { Goal } from '../goals/goal';
import type { Activity } from '../records/activity';
import { toDateKeyRange, type KeyRange } from '../records/collection';
import type { Exercise, ExerciseCategory } from './exercise';

/** Sessions per week. */
export const WEEKLY_TARGETS = [
  { category: 'strength', targetCount: 2 },
  { category: 'stretching', targetCount: 4 },
  { category: 'coordination', targetCount: 3 },
] as const;

export interface ExerciseWeekSummary {
  sessionCount: number;
  minutes: number;
  countsByCategory: Partial<Record<ExerciseCategory, number>>;
}

/** The keys from Monday to Sunday of the week that contains `date`. */
export function getWeekKeyRange(date: LocalDate): KeyRange {
  const monday = toLocalDate(startOfISOWeek(parseISO(date)));
  return toDateKeyRange(monday, addLocalDays(monday, 6));
}

function isSameSession(goal: Goal, activity: Activity): boolean {
  return goal.date === activity.date && goal.contentRef === activity.contentId;
}

/** A done goal and its activity count as one session. Unticking the goal withdraws the activity too. */
export function summarizeExerciseWeek(
  goals: readonly Goal[],
  activities: readonly Activity[],
  content: readonly Pick<Exercise, 'id' | 'category'>[],
): ExerciseWeekSummary {
  const untickedGoals = goals.filter(goal => !goal.done && goal.toggledAt !== null);
  const activitySessions = activities.filter(
    activity => !untickedGoals.some(goal => isSameSession(goal, activity)),
  );
  const goalSessions = goals
    .filter(goal => goal.done && goal.contentRef !== null)
    .filter(goal => !activities.some(activity => isSameSession(goal, activity)))
    .map(({ area, minutes, contentRef }) => ({ area, minutes, contentId: contentRef }));
  const sessions = [...activitySessions, ...goalSessions].filter(session => session.area === 'exercise');
  const categories = sessions.flatMap(
    ({ contentId }) => content.find(({ id }) => id === contentId)?.category ?? [],
  );

  return {
    sessionCount: sessions.length,
    minutes: sumBy(sessions, session => session.minutes),
    countsByCategory: countBy(categories),
  };
}
