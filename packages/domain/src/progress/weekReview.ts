import compact from 'lodash/compact';

import { RATING } from '../checkIns/checkIn';
import { findCheckInGentleReason } from '../goals/assessDay';
import { AREAS, type Area } from '../goals/goal';
import { hasDayEntries, type DayLog } from './dayLog';
import { computePeriodTotals, type PeriodTotals } from './periodTotals';

/** Fewer days than this in a week are not a pattern. */
const MIN_PATTERN_DAYS = 3;

export interface WeekNote {
  kind:
    | Area
    | 'quiet'
    | 'treatment'
    | 'difficultDays'
    | 'goodEnergy'
    | 'fullSprigs'
    | 'goalDays'
    | 'ownChoices'
    | 'checkIns'
    | 'rest'
    | 'moreMinutes';
  count: number;
}

function createNote(kind: WeekNote['kind'], count: number, minCount = 1): WeekNote | undefined {
  return count >= minCount ? { kind, count } : undefined;
}

function isDifficultDay({ checkIn }: DayLog): boolean {
  return (
    checkIn !== undefined &&
    (checkIn.hasWarningSign ||
      (checkIn.mood ?? RATING.okay) <= RATING.low ||
      findCheckInGentleReason(checkIn) !== undefined)
  );
}

function findContextNote(days: readonly DayLog[]): WeekNote | undefined {
  return (
    createNote('treatment', days.filter(day => day.treatments.length > 0).length) ??
    createNote('difficultDays', days.filter(isDifficultDay).length) ??
    createNote('goodEnergy', days.filter(day => day.checkIn?.energy === RATING.good).length, MIN_PATTERN_DAYS)
  );
}

function findAchievementNote(days: readonly DayLog[], totals: PeriodTotals): WeekNote | undefined {
  return (
    createNote('fullSprigs', days.filter(day => day.doneAreas.length === AREAS.length).length) ??
    createNote('goalDays', totals.goalDayCount) ??
    createNote('ownChoices', days.flatMap(day => day.completions).length) ??
    createNote('checkIns', totals.checkInCount)
  );
}

function findDetailNote(
  days: readonly DayLog[],
  totals: PeriodTotals,
  previousMinutes: number,
): WeekNote | undefined {
  const mostFrequentArea = AREAS.reduce((best, area) =>
    totals.areas[area].dayCount > totals.areas[best].dayCount ? area : best,
  );
  return (
    createNote(
      'rest',
      days.filter(day => day.goals.some(goal => goal.done && goal.kind === 'rest')).length,
    ) ??
    createNote('moreMinutes', previousMinutes > 0 ? totals.activeMinutes - previousMinutes : 0) ??
    createNote(mostFrequentArea, totals.areas[mostFrequentArea].dayCount, MIN_PATTERN_DAYS)
  );
}

/** One to three notes on a week. None names a decline or a missed goal. */
export function reviewWeek(days: readonly DayLog[], previousWeekDays: readonly DayLog[]): WeekNote[] {
  if (!days.some(hasDayEntries)) {
    return compact([findContextNote(days), { kind: 'quiet', count: 0 }]);
  }
  const totals = computePeriodTotals(days);
  return compact([
    findContextNote(days),
    findAchievementNote(days, totals),
    findDetailNote(days, totals, computePeriodTotals(previousWeekDays).activeMinutes),
  ]);
}
