import { describe, expect, it } from 'vitest';

import { createExercise } from '../../../../../test/support/exerciseFixtures';
import { checkExercises } from './checkExercises';
import { loadExercises } from './loadExercises';

/** A valid chain of two exercises, with `overrides` applied to the easier one. */
function createChain(overrides = {}) {
  return [createExercise('march', { harderId: 'squat', ...overrides }), createExercise('squat', { easierId: 'march' })];
}

describe('checkExercises', () => {
  it('accepts the shipped exercises', () => {
    expect(checkExercises(loadExercises())).toEqual([]);
  });

  it('accepts a valid chain', () => {
    expect(checkExercises(createChain())).toEqual([]);
  });

  it.each([
    ['march: title exceeds 28 characters', { title: 'a'.repeat(29) }],
    ['duplicate title "Title of squat"', { title: 'Title of squat' }],
    ['duplicate safetyNote "Safety note of squat."', { safetyNote: 'Safety note of squat.' }],
    ['march: battle word "Fight"', { introduction: 'Fight fatigue.' }],
    ['march: position "floor" requires equipment "mat"', { position: 'floor' }],
    ['march: traits must not be null', { traits: null }],
    ['march: equipment "band" requires trait "arm_load" or "leg_load"', { equipment: ['chair', 'band'] }],
    ['march: equipment "weights" requires trait "free_weights"', { equipment: ['chair', 'weights'] }],
    ['march: symptom "osteoporosis" excludes trait "impact"', { symptoms: ['osteoporosis'], traits: ['impact'] }],
    ['march: secondsPerRepetition must be set for doseUnit "repetitions"', { secondsPerRepetition: null }],
    ['march: secondsPerRepetition must be null for doseUnit "seconds"', { doseUnit: 'seconds' }],
    ['march: sets times amount must increase with the level, but is 20, 20, 20', { doses: Array(3).fill({ sets: 2, amount: 10 }) }],
    ['march: minutes is 5, expected 2', { minutes: 5 }],
    ['march: easierId and harderId must not both be null', { harderId: null }],
    ['march: easierId "squat" must name an exercise whose harderId is "march"', { easierId: 'squat' }],
    ['march: harderId "missing" must name an exercise whose easierId is "march"', { harderId: 'missing' }],
    ['squat: easierId "march" has a higher level', { level: 2 }],
  ])('reports %s', (expected, overrides) => {
    expect(checkExercises(createChain(overrides))).toContain(expected);
  });
});
