import { toLocalTime, type LocalDate } from '@sorrel/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { formatCompactDate } from '../../helpers/dateFormats';

const DAY_NAMES_BY_OFFSET: Partial<Record<number, 'yesterday' | 'today' | 'tomorrow'>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** "Tomorrow", "In 5 days", "3 days ago" */
export function describeDayDistance(instant: Date, today: LocalDate, t: TFunction): string {
  const dayOffset = differenceInCalendarDays(instant, parseISO(today));
  const dayName = DAY_NAMES_BY_OFFSET[dayOffset];
  if (dayName) {
    return t(`calendar.${dayName}`);
  }
  return t(dayOffset > 0 ? 'calendar.inDays' : 'calendar.daysAgo', { count: Math.abs(dayOffset) });
}

/** "Tomorrow, 09:30", "Thu 14 Jan, 09:30" */
export function describeDayAndTime(instant: Date, today: LocalDate, t: TFunction): string {
  const dayName = DAY_NAMES_BY_OFFSET[differenceInCalendarDays(instant, parseISO(today))];
  const date = isSameYear(instant, parseISO(today))
    ? format(instant, 'EEE d MMM')
    : formatCompactDate(instant);
  return t('calendar.dayAndTime', {
    day: dayName ? t(`calendar.${dayName}`) : date,
    time: toLocalTime(instant),
  });
}
