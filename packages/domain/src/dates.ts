import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in the device's time zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** A time of day in the device's time zone, `HH:mm`. */
export type LocalTime = string;

export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

export function toLocalInstant(date: LocalDate, time: LocalTime): Date {
  return parseISO(`${date}T${time}`);
}

/** Adds calendar days, so a 23-hour or 25-hour day at a daylight-saving change counts as one. */
export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/**
 * The timestamp for a last-writer-wins change. It is always later than `previousTimestamp`,
 * so a change still wins when this device's clock is behind that of the previous writer.
 */
export function getNextTimestamp(now: Date, previousTimestamp: string | null | undefined): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
