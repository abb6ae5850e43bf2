import { describe, expect, it } from 'vitest';

import { createExercise } from '../../../../test/support/exerciseFixtures';
import { buildGoal } from '../../../../test/support/goalFixtures';
import { setGoalDone } from '../goals/goal';
import { getWeekKeyRange, summarizeExerciseWeek } from './weekSummary';

const NOW = new Date('2027-01-11T09:00:00Z');
const content = [createExercise('bridge')];
const activity = { date: '2027-01-11', area: 'exercise', contentId: 'bridge', minutes: 3 };
const openGoal = buildGoal({ date: '2027-01-11', area: 'exercise', contentRef: 'bridge', minutes: 2 });
const doneGoal = setGoalDone(openGoal, true, NOW);

describe('summarizeExerciseWeek', () => {
  it.each([
    ['an open goal', [openGoal], [], 0],
    ['a goal ticked on Today', [doneGoal], [], 1],
    ['a done goal with its activity', [doneGoal], [activity], 1],
    ['an unticked goal with its activity', [setGoalDone(doneGoal, false, NOW)], [activity], 0],
    ['the same exercise on two days', [doneGoal], [{ ...activity, date: '2027-01-12' }], 2],
    ['a done rest goal', [{ ...doneGoal, contentRef: null }], [], 0],
    ['an activity of another area', [], [{ ...activity, area: 'mind' }], 0],
  ])('counts the sessions for %s', (_title, goals, activities, expectedCount) => {
    expect(summarizeExerciseWeek(goals, activities, content).sessionCount).toBe(expectedCount);
  });

  it('prefers the minutes of the activity to those of the goal', () => {
    expect(summarizeExerciseWeek([doneGoal], [activity], content).minutes).toBe(3);
  });

  it('counts by category and omits retired content there', () => {
    const activities = [activity, { ...activity, contentId: 'retired' }];
    expect(summarizeExerciseWeek([], activities, content).countsByCategory).toEqual({ strength: 1 });
  });
});

describe('getWeekKeyRange', () => {
  it.each(['2027-01-11', '2027-01-17'])('spans Monday to Sunday for %s', date => {
    expect(getWeekKeyRange(date)).toEqual({ from: '2027-01-11', before: '2027-01-18' });
  });
});
