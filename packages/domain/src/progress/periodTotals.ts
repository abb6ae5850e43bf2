import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { addLocalDays, toLocalDate, type LocalDate } from '../dates';
import type { Area } from '../goals/goal';
import type { DayLog, Period } from './dayLog';

interface AreaTotals {
  completionCount: number;
  /** The days with at least one completion. */
  dayCount: number;
}

export interface PeriodTotals {
  doneGoalCount: number;
  /** The days with at least one done goal. */
  goalDayCount: number;
  checkInCount: number;
  activeMinutes: number;
  areas: Record<Area, AreaTotals>;
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekPeriod(date: LocalDate): Period {
  const firstDate = toLocalDate(startOfISOWeek(parseISO(date)));
  return { firstDate, lastDate: addLocalDays(firstDate, daysInWeek - 1) };
}

/** The `weekCount` times seven days that end on `lastDate`. */
export function getTrailingPeriod(lastDate: LocalDate, weekCount: number): Period {
  return { firstDate: addLocalDays(lastDate, 1 - weekCount * daysInWeek), lastDate };
}

function computeAreaTotals(days: readonly DayLog[], area: Area): AreaTotals {
  const completions = days.flatMap(day => day.completions).filter(completion => completion.area === area);
  return { completionCount: completions.length, dayCount: uniqBy(completions, 'date').length };
}

export function computePeriodTotals(days: readonly DayLog[]): PeriodTotals {
  return {
    doneGoalCount: sumBy(days, day => day.doneAreas.length),
    goalDayCount: days.filter(day => day.doneAreas.length > 0).length,
    checkInCount: days.filter(day => day.checkIn).length,
    activeMinutes: sumBy(days, day => day.activeMinutes),
    areas: {
      nutrition: computeAreaTotals(days, 'nutrition'),
      exercise: computeAreaTotals(days, 'exercise'),
      mind: computeAreaTotals(days, 'mind'),
    },
  };
}
