import clamp from 'lodash/clamp';
import countBy from 'lodash/countBy';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import { RATING } from '../checkIns/checkIn';
import { addLocalDays, toLocalDate, type LocalDate } from '../dates';
import type { ExerciseFeedback } from '../exercise/nextDose';
import { findCheckInGentleReason, type DayAssessment } from './assessDay';
import { EFFORT } from './effort';
import type { Area, EffortReason } from './goal';
import type { GoalContext } from './goalContext';

const MAX_RUN_DAYS = 14;
const GOOD_DAYS_PER_STEP = 3;
const MIN_DONE_GOALS_OF_GOOD_DAY = 2;

export interface DayEffort {
  effort: number;
  /** Applies when `effort` is not the standard. */
  reason: EffortReason;
}

type DateFilter = (date: LocalDate) => boolean;

/** The current run is the days before `date` since the last gentle one. */
function createRunFilter({ date, goals, checkIns }: GoalContext): DateFilter {
  const gentleDays = [
    ...goals.filter(goal => goal.dayEffort === EFFORT.gentle),
    ...checkIns.filter(checkIn => findCheckInGentleReason(checkIn)),
  ];
  const gentleDates = gentleDays.map(day => day.date).filter(gentleDate => gentleDate < date);
  const firstDate = addLocalDays(date, -MAX_RUN_DAYS);
  const lastGentleDate = max(gentleDates) ?? '';
  return runDate => runDate >= firstDate && runDate > lastGentleDate && runDate < date;
}

/** The check-in is optional, so done goals make a good day too. */
function countGoodDays({ goals, checkIns }: GoalContext, isInRun: DateFilter): number {
  const doneCounts = countBy(
    goals.filter(goal => goal.done),
    'date',
  );
  const activeDates = Object.entries(doneCounts)
    .filter(([, doneCount]) => doneCount >= MIN_DONE_GOALS_OF_GOOD_DAY)
    .map(([date]) => date);
  const goodEnergyDates = checkIns.filter(({ energy }) => energy === RATING.good).map(({ date }) => date);
  return union(activeDates, goodEnergyDates).filter(isInRun).length;
}

/** Counts days, because one answer after a workout is recorded for each of its exercises. */
function countFeedbackDays(
  { exerciseFeedback }: GoalContext,
  answers: ExerciseFeedback[],
  isInRun: DateFilter,
): number {
  const dates = exerciseFeedback
    .flatMap(record => record.entries)
    .filter(entry => answers.includes(entry.feedback))
    .map(entry => toLocalDate(new Date(entry.createdAt)));
  return uniq(dates).filter(isInRun).length;
}

/** The effort that the day allows in `area`. It rises by at most one step from one goal to the next. */
export function getDayEffort(area: Area, day: DayAssessment, context: GoalContext): DayEffort {
  if (day.gentleReason) {
    return { effort: EFFORT.gentle, reason: day.gentleReason };
  }
  const isInRun = createRunFilter(context);
  const goodDaySteps = Math.floor(countGoodDays(context, isInRun) / GOOD_DAYS_PER_STEP);
  const feedbackSteps =
    area === 'exercise'
      ? countFeedbackDays(context, ['too_easy'], isInRun) -
        countFeedbackDays(context, ['too_hard', 'hurt'], isInRun)
      : 0;
  const runGoals = context.goals.filter(goal => goal.area === area && isInRun(goal.date));
  const gentlerSwapCount = runGoals.filter(goal => goal.effortLimit < EFFORT.max).length;

  const previousEffort = maxBy(runGoals, 'date')?.dayEffort ?? EFFORT.standard;
  const effort = clamp(
    EFFORT.standard + goodDaySteps + feedbackSteps - gentlerSwapCount,
    EFFORT.standard,
    Math.min(previousEffort + 1, EFFORT.max),
  );
  return { effort, reason: feedbackSteps > 0 ? 'too_easy' : 'good_days' };
}
