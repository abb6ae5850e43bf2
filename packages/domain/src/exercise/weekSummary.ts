import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

import type { LocalDate } from '../dates';
import type { Goal } from '../goals/goal';
import { listCompletions } from '../progress/completions';
import { getWeekPeriod } from '../progress/periodTotals';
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
  const { firstDate, lastDate } = getWeekPeriod(date);
  return toDateKeyRange(firstDate, lastDate);
}

export function summarizeExerciseWeek(
  goals: readonly Goal[],
  activities: readonly Activity[],
  content: readonly Pick<Exercise, 'id' | 'category'>[],
): ExerciseWeekSummary {
  const sessions = listCompletions(goals, activities).filter(session => session.area === 'exercise');
  const categories = sessions.flatMap(
    ({ contentId }) => content.find(({ id }) => id === contentId)?.category ?? [],
  );

  return {
    sessionCount: sessions.length,
    minutes: sumBy(sessions, session => session.minutes),
    countsByCategory: countBy(categories),
  };
}
