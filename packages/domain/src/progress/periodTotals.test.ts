import { describe, expect, it } from 'vitest';

import { buildActivity, buildDays, buildDoneGoal } from '../../../../test/support/progressFixtures';
import { computePeriodTotals, getTrailingPeriod, getWeekPeriod } from './periodTotals';

describe('getWeekPeriod', () => {
  it('puts a Sunday at the end of its week', () => {
    expect(getWeekPeriod('2027-01-03')).toEqual({ firstDate: '2026-12-28', lastDate: '2027-01-03' });
  });
});

describe('getTrailingPeriod', () => {
  it('includes lastDate in the day count', () => {
    expect(getTrailingPeriod('2027-01-14', 2).firstDate).toBe('2027-01-01');
  });
});

describe('computePeriodTotals', () => {
  const totals = computePeriodTotals(
    buildDays({
      goals: [buildDoneGoal(), buildDoneGoal({ area: 'mind', contentRef: 'body-scan' })],
      activities: [buildActivity({ contentId: 'walk', minutes: 20 }), buildActivity({ date: '2027-01-13' })],
    }),
  );

  it('counts the completions and days of each area', () => {
    expect(totals.areas).toEqual({
      nutrition: { completionCount: 0, dayCount: 0 },
      exercise: { completionCount: 3, dayCount: 2 },
      mind: { completionCount: 1, dayCount: 1 },
    });
  });

  it('sums the active minutes of goals and activities', () => {
    expect(totals.activeMinutes).toBe(30);
  });

  it('does not count an activity as a goal', () => {
    expect(totals).toMatchObject({ doneGoalCount: 2, goalDayCount: 1 });
  });
});
