import { describe, expect, it } from 'vitest';

import { isReturningAfterGap, isTherapyQuestionDue } from './todayPrompts';

describe('isReturningAfterGap', () => {
  const todaysGoal = { date: '2027-01-11' };

  it('is true after three days without goals', () => {
    expect(isReturningAfterGap([{ date: '2027-01-07' }, todaysGoal], '2027-01-01', '2027-01-11')).toBe(true);
  });

  it('is false after two days without goals', () => {
    expect(isReturningAfterGap([{ date: '2027-01-08' }, todaysGoal], '2027-01-01', '2027-01-11')).toBe(false);
  });

  it('is false for a new account', () => {
    expect(isReturningAfterGap([todaysGoal], '2027-01-11', '2027-01-11')).toBe(false);
  });
});

describe('isTherapyQuestionDue', () => {
  it.each([
    ['2027-01-28', false],
    ['2027-01-29', true],
  ])('after a confirmation on 1 January, on %s is %s', (today, expected) => {
    expect(isTherapyQuestionDue('2027-01-01', today)).toBe(expected);
  });
});
