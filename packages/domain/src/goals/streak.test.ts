import fc from 'fast-check';
import takeWhile from 'lodash/takeWhile';
import { describe, expect, it, vi } from 'vitest';

import { PROPERTY_OPTIONS } from '../../../../test/support/goalArbitraries';
import { addLocalDays, toLocalDate } from '../dates';
import { countStreakDays } from './streak';

vi.stubEnv('TZ', 'Europe/Berlin');

const toDoneGoals = (dates: string[]) => dates.map(date => ({ date, done: true }));
/** Counts in UTC, independently of `addLocalDays`. */
const getDateOfYear = (dayIndex: number) =>
  new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10);

describe('countStreakDays', () => {
  it('equals the number of consecutive days with a done goal, for any history and date', () => {
    const dayArbitrary = fc.tuple(fc.boolean(), fc.boolean(), fc.boolean());
    const property = fc.property(
      fc.nat(730),
      fc.array(dayArbitrary, { minLength: 1, maxLength: 40 }),
      (todayIndex, days) => {
        const goals = days.flatMap((ticks, daysAgo) =>
          ticks.map(done => ({ date: getDateOfYear(todayIndex - daysAgo), done })),
        );
        const [isTodayActive, ...earlierDays] = days.map(ticks => ticks.includes(true));
        const expectedDays = Number(isTodayActive) + takeWhile(earlierDays).length;
        expect(countStreakDays(goals, getDateOfYear(todayIndex))).toBe(expectedDays);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1000 });
  });

  it.each([
    ['Tuesday 22:00', '2027-01-12T22:00', 5],
    ['Wednesday 00:00', '2027-01-13T00:00', 0],
  ])('after five days that ended on Monday, on %s (%s) is %i', (_name, localTime, expectedDays) => {
    const goals = toDoneGoals(['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11']);
    expect(countStreakDays(goals, toLocalDate(new Date(localTime)))).toBe(expectedDays);
  });
});

describe('Berlin on 29 March 2027 at 00:30, after a day of 23 hours', () => {
  const getToday = () => toLocalDate(new Date('2027-03-29T00:30:00+02:00'));

  it('has the 28th as yesterday', () => {
    expect(addLocalDays(getToday(), -1)).toBe('2027-03-28');
  });

  it('counts the short day in the streak', () => {
    expect(countStreakDays(toDoneGoals(['2027-03-27', '2027-03-28']), getToday())).toBe(2);
  });
});
