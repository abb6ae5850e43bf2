import { describe, expect, it } from 'vitest';

import { createSimulatedUser } from '../../../../test/support/simulatedUser';
import { AREAS } from './goal';

const listDayEfforts = user => user.listGoals('exercise').map(goal => goal.dayEffort);

function createUserAfterGoodDays(dayCount: number, profile = {}) {
  const user = createSimulatedUser(profile);
  user.runDays(dayCount, () => user.submitCheckIn({ energy: 4 }));
  return user;
}

describe("the day's effort", () => {
  it('rises by one step for every three days of good energy, up to the maximum', () => {
    expect(listDayEfforts(createUserAfterGoodDays(17))).toEqual([
      1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4, 5, 5, 5, 5, 5,
    ]);
  });

  it('rises without check-ins when goals get done', () => {
    const user = createSimulatedUser();
    user.runDays(4, () => AREAS.forEach(area => user.tickGoal(area)));
    expect(listDayEfforts(user)).toEqual([1, 1, 1, 2]);
  });

  it('stays at the standard without good days', () => {
    const user = createSimulatedUser();
    user.runDays(5);
    expect(listDayEfforts(user)).toEqual([1, 1, 1, 1, 1]);
  });

  it('rises on the day after "too easy"', () => {
    const user = createSimulatedUser();
    user.addFeedback('seated-march', 'too_easy');
    user.runDays(2);
    expect(listDayEfforts(user)).toEqual([1, 2]);
  });

  it('falls on the day after "too hard"', () => {
    const user = createUserAfterGoodDays(3);
    user.addFeedback('seated-march', 'too_hard');
    user.runDays(2);
    expect(listDayEfforts(user).slice(3)).toEqual([2, 1]);
  });

  it('restarts at the standard after a gentle day', () => {
    const user = createUserAfterGoodDays(9);
    user.submitCheckIn({ energy: 2 });
    user.runDays(2);
    expect(listDayEfforts(user).slice(8)).toEqual([3, 0, 1]);
  });

  it('restarts at the standard after two weeks away', () => {
    const user = createUserAfterGoodDays(9);
    user.advanceDays(14);
    user.runDays(1);
    expect(listDayEfforts(user).at(-1)).toBe(1);
  });

  it.each([{}, { therapyPhase: 'chemotherapy', sideEffects: ['fatigue'], fitnessLevel: 1 }])(
    'allows a workout in a good week for %j',
    profile => {
      const user = createUserAfterGoodDays(7, profile);
      expect(user.listGoals('exercise').map(goal => goal.kind)).toContain('workout');
    },
  );

  it('never allows workouts on two consecutive days', () => {
    const kinds = createUserAfterGoodDays(30)
      .listGoals('exercise')
      .map(goal => goal.kind);
    expect(kinds.join()).not.toContain('workout,workout');
  });
});
