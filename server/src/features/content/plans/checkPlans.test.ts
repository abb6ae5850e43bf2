import { describe, expect, it } from 'vitest';

import { createPlan, createWorkout } from '../../../../../test/support/exerciseFixtures';
import { loadWorkouts } from '../workouts/loadWorkouts';
import { checkPlans } from './checkPlans';
import { loadPlans } from './loadPlans';

describe('checkPlans', () => {
  const workouts = [createWorkout([]), createWorkout([], { id: 'weights', level: 3 })];
  const clearance = { question: 'Has your care team cleared this stage?', precaution: null };

  it('accepts the shipped plans', () => {
    expect(checkPlans(loadPlans(), loadWorkouts())).toEqual([]);
  });

  it.each([
    ['battle word "Fight"', [{}, { description: 'Fight on.' }]],
    ['unknown workout "missing"', [{}, { workoutIds: ['missing'] }]],
    ['workout "weights" in the first stage exceeds level 1', [{ workoutIds: ['weights'] }, {}]],
    ['the first stage must not have a clearance', [{ clearance }, { clearance }]],
    ['either all or none of the stages after the first must have a clearance', [{}, { clearance }, {}]],
  ])('reports %s', (expected, stages) => {
    expect(checkPlans([createPlan(stages)], workouts)).toEqual([`plan: ${expected}`]);
  });
});
