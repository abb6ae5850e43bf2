import { format } from 'date-fns/format';

/** "Thursday, 7 January" */
export function formatWeekdayAndDate(date: Date): string {
  return format(date, 'EEEE, d MMMM');
}

/** "7 January 2027" */
export function formatFullDate(date: Date): string {
  return format(date, 'd MMMM yyyy');
}

/** "Thu 7 Jan 2027" */
export function formatCompactDate(date: Date): string {
  return format(date, 'EEE d MMM yyyy');
}

/** "January 2027" */
export function formatMonthAndYear(date: Date): string {
  return format(date, 'MMMM yyyy');
}
