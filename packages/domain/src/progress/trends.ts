import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { RATING, SEVERITY, type CheckIn, type Rating, type Severity } from '../checkIns/checkIn';
import type { LocalDate } from '../dates';
import { SIDE_EFFECTS, type SideEffect } from '../profile/vocabulary';
import type { DayLog } from './dayLog';

export interface TrendPoint<Level = number> {
  date: LocalDate;
  /** The index of `date` in the period. */
  dayIndex: number;
  level: Level;
}

interface Series<Level> {
  /** Only the days with an answer. A missing answer never counts as "none". */
  points: TrendPoint<Level>[];
  latest: TrendPoint<Level>;
  /** The days rated low or very low, or strong or severe. */
  difficultDayCount: number;
}

interface RatingTrend extends Series<Rating> {
  scale: 'rating';
  measure: 'energy' | 'mood';
}

export interface SymptomTrend extends Series<Severity> {
  scale: 'severity';
  measure: SideEffect;
  worstLevel: Severity;
}

export type Trend = RatingTrend | SymptomTrend;

function listPoints<Level>(
  days: readonly DayLog[],
  getLevel: (checkIn: CheckIn) => Level | undefined,
): TrendPoint<Level>[] {
  return days.flatMap(({ date, checkIn }, dayIndex) => {
    const level = checkIn && getLevel(checkIn);
    return level === undefined ? [] : { date, dayIndex, level };
  });
}

function buildRatingTrend(days: readonly DayLog[], measure: RatingTrend['measure']): RatingTrend | undefined {
  const points = listPoints(days, checkIn => checkIn[measure] ?? undefined);
  const latest = points.at(-1);
  const difficultDayCount = points.filter(({ level }) => level <= RATING.low).length;
  return latest && { scale: 'rating', measure, points, latest, difficultDayCount };
}

function buildSymptomTrend(days: readonly DayLog[], measure: SideEffect): SymptomTrend | undefined {
  const points = listPoints(days, checkIn => checkIn.symptoms[measure]);
  const latest = points.at(-1);
  const difficultDayCount = points.filter(({ level }) => level >= SEVERITY.strong).length;
  const worstLevel = Math.max(...points.map(point => point.level)) as Severity;
  return latest && { scale: 'severity', measure, points, latest, difficultDayCount, worstLevel };
}

/** The side effects that were rated in `days`, the most severe first. */
export function listSymptomTrends(days: readonly DayLog[]): SymptomTrend[] {
  return orderBy(
    compact(SIDE_EFFECTS.map(sideEffect => buildSymptomTrend(days, sideEffect))),
    [trend => trend.worstLevel, trend => sumBy(trend.points, 'level')],
    ['desc', 'desc'],
  );
}

/** Energy, then mood, each only if it was rated in `days`. */
export function listRatingTrends(days: readonly DayLog[]): RatingTrend[] {
  return compact([buildRatingTrend(days, 'energy'), buildRatingTrend(days, 'mood')]);
}
