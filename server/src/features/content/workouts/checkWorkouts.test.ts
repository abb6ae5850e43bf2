import { describe, expect, it } from 'vitest';

import { createExercise, createWorkout } from '../../../../../test/support/exerciseFixtures';
import { loadExercises } from '../exercises/loadExercises';
import { checkWorkouts } from './checkWorkouts';
import { loadWorkouts } from './loadWorkouts';

describe('the shipped workouts', () => {
  it('pass checkWorkouts', () => {
    expect(checkWorkouts(loadWorkouts(), loadExercises())).toEqual([]);
  });

  it('number at least 24', () => {
    expect(loadWorkouts().length).toBeGreaterThanOrEqual(24);
  });
});

describe('checkWorkouts', () => {
  const exercises = [createExercise('march'), createExercise('squat'), createExercise('lunge', { level: 2 })];

  it.each([
    ['battle word "Warrior"', createWorkout(['march', 'squat'], { title: 'Warrior legs' })],
    ['duplicate exercise "march"', createWorkout(['march', 'march'])],
    ['unknown exercise "missing"', createWorkout(['march', 'missing'])],
    ['exercise "lunge" exceeds level 1', createWorkout(['march', 'lunge'])],
    ['exercise "march" allows at most 2 sets at level 1', createWorkout([], { items: [{ exerciseId: 'march', sets: 3 }] })],
    ['minutes is 9, expected 4', createWorkout(['march', 'squat'], { minutes: 9 })],
  ])('reports %s', (expected, workout) => {
    expect(checkWorkouts([workout], exercises)).toContain(`workout: ${expected}`);
  });
});
