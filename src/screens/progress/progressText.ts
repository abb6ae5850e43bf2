import { RATINGS, SEVERITIES, type DayLog, type LocalDate, type Period, type Trend } from '@sorrel/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

export interface ScaleLevel {
  level: number;
  label: string;
}

/** "7 Jan" */
export function formatDayAndMonth(date: LocalDate): string {
  return format(parseISO(date), 'd MMM');
}

export function formatPeriod({ firstDate, lastDate }: Period, t: TFunction): string {
  return t('progress.week.range', { first: formatDayAndMonth(firstDate), last: formatDayAndMonth(lastDate) });
}

/** The text alternative of a day's sprig and treatment marker. */
export function describeDay({ doneAreas, treatments }: DayLog, t: TFunction): string {
  const treatmentNames = treatments.map(type => t(`appointments.types.${type}.title`));
  return [t('progress.goalsDone', { count: doneAreas.length }), ...treatmentNames].join('. ');
}

export function getMeasureName(trend: Trend, t: TFunction): string {
  return trend.scale === 'rating'
    ? t(`checkIn.${trend.measure}`)
    : t(`vocabulary.sideEffects.${trend.measure}.title`);
}

/** In lower case, for use inside a sentence. */
export function describeLatestLevel(trend: Trend, t: TFunction): string {
  const label =
    trend.scale === 'rating'
      ? t(`checkIn.ratings.${trend.latest.level}`)
      : t(`checkIn.severities.${trend.latest.level}`);
  return label.toLowerCase();
}

/** The levels of the trend's scale, highest first. */
export function listScaleLevels({ scale }: Trend, t: TFunction): ScaleLevel[] {
  const levels: ScaleLevel[] =
    scale === 'rating'
      ? RATINGS.map(level => ({ level, label: t(`checkIn.ratings.${level}`) }))
      : SEVERITIES.map(level => ({ level, label: t(`checkIn.severities.${level}`) }));
  return levels.reverse();
}

/** "Chemotherapy: 2 Dec, 23 Dec". Undefined if `entries` is empty. */
export function describeDatedEntries(
  name: string,
  entries: readonly { date: LocalDate }[],
  t: TFunction,
): string | undefined {
  const dates = entries.map(({ date }) => formatDayAndMonth(date)).join(', ');
  return entries.length > 0 ? t('progress.trends.datedEntry', { name, dates }) : undefined;
}
