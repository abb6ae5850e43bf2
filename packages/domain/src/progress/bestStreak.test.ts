import { describe, expect, it } from 'vitest';

import { countBestStreakDays } from './bestStreak';

const buildDoneGoals = (...dates: string[]) => dates.map(date => ({ date, done: true }));

describe('countBestStreakDays', () => {
  it.each([
    ['is 0 without a done goal', [{ date: '2027-01-11', done: false }], 0],
    ['counts a date with several done goals once', buildDoneGoals('2027-01-11', '2027-01-11'), 1],
    ['keeps a longer run from before a gap', buildDoneGoals('2026-12-31', '2027-01-01', '2027-01-11'), 2],
    ['accepts goals in any order', buildDoneGoals('2027-01-11', '2027-01-09', '2027-01-10'), 3],
    ['ignores dates after today', buildDoneGoals('2027-01-11', '2027-01-12'), 1],
  ])('%s', (_title, goals, expected) => {
    expect(countBestStreakDays(goals, '2027-01-11')).toBe(expected);
  });
});
