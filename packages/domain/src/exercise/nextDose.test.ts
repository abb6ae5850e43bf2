import { describe, expect, it } from 'vitest';

import { createExercise } from '../../../../test/support/exerciseFixtures';
import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { getDoseLevel, getNextDose } from './nextDose';

describe('getNextDose', () => {
  const exercise = createExercise('squat', {
    doses: [
      { sets: 1, amount: 4 },
      { sets: 2, amount: 20 },
      { sets: 3, amount: 30 },
    ],
  });

  it('returns the dose of the level when there is no feedback', () => {
    expect(getNextDose(exercise, 3, [])).toEqual({ sets: 3, amount: 30 });
  });

  it.each([
    [['right'], 20],
    [['too_easy'], 22],
    [['too_hard'], 18],
    [['too_easy', 'right', 'too_easy'], 24],
  ])('changes the amount by 10%% per answer: %j gives %i', (history, expectedAmount) => {
    expect(getNextDose(exercise, 2, history)).toEqual({ sets: 2, amount: expectedAmount });
  });

  it('changes a small amount by one repetition', () => {
    expect(getNextDose(exercise, 1, ['too_easy']).amount).toBe(5);
  });

  it('stops at 150% of the base amount', () => {
    expect(getNextDose(exercise, 2, Array(50).fill('too_easy')).amount).toBe(30);
  });

  it('stops at 50% of the base amount', () => {
    expect(getNextDose(exercise, 2, Array(50).fill('too_hard')).amount).toBe(10);
  });

  it('decreases immediately after many answers at the maximum', () => {
    expect(getNextDose(exercise, 2, [...Array(50).fill('too_easy'), 'too_hard']).amount).toBe(28);
  });

  it('restarts at the minimum after hurt', () => {
    expect(getNextDose(exercise, 2, ['too_easy', 'too_easy', 'hurt']).amount).toBe(10);
  });

  it('throws when the exercise has no dose for the level', () => {
    expect(() => getNextDose({ ...exercise, doses: [] }, 2, [])).toThrow(
      'exercise "squat" has no dose for level 2',
    );
  });
});

describe('getDoseLevel', () => {
  it('returns the fitness level', () => {
    expect(getDoseLevel(createHealthProfile({ fitnessLevel: 2 }))).toBe(2);
  });

  it('returns 1 under no_arm_raising', () => {
    expect(getDoseLevel(createHealthProfile({ fitnessLevel: 3, precautions: ['no_arm_raising'] }))).toBe(1);
  });
});
