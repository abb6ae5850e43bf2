import { describe, expect, it } from 'vitest';

import {
  createExercise,
  createWorkout,
  EMPTY_EXERCISE_HISTORY,
} from '../../../../test/support/exerciseFixtures';
import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { createPersonalCatalogue } from './personalCatalogue';
import { createExerciseRoutine, createWorkoutRoutine } from './routine';
import { DEFAULT_ROUTINE_FILTERS, filterRoutines, orderRoutines } from './routineFilters';

const exercises = [
  createExercise('jump', { level: 3, position: 'standing', equipment: [] }),
  createExercise('twist', { category: 'yoga', position: 'lying', equipment: [], secondsPerRepetition: 1 }),
  createExercise('march', { symptoms: ['fatigue'] }),
  createExercise('row', { level: 2, equipment: ['chair', 'band'], easierId: 'march' }),
];
const profile = createHealthProfile({ fitnessLevel: 2, sideEffects: ['fatigue'] });

function createCatalogue(history = {}) {
  return createPersonalCatalogue(exercises, profile, { ...EMPTY_EXERCISE_HISTORY, ...history });
}

const routines = exercises.map(exercise => createExerciseRoutine(exercise, createCatalogue()));

function listMatchingIds(filters, candidates = routines) {
  return filterRoutines(candidates, { ...DEFAULT_ROUTINE_FILTERS, ...filters }, new Set(['row'])).map(
    ({ id }) => id,
  );
}

describe('createExerciseRoutine', () => {
  it('applies feedback to the dose', () => {
    const catalogue = createCatalogue({ feedbackById: new Map([['march', ['too_easy']]]) });
    expect(createExerciseRoutine(exercises[2], catalogue).items[0].dose).toEqual({ sets: 2, amount: 17 });
  });

  it('is unsuitable after the exercise hurt', () => {
    expect(
      createExerciseRoutine(exercises[2], createCatalogue({ hurtIds: new Set(['march']) })).isSuitable,
    ).toBe(false);
  });
});

describe('createWorkoutRoutine', () => {
  it('lists the equipment of the replacement, not of the original', () => {
    const catalogue = createCatalogue({ hurtIds: new Set(['row']) });
    expect(createWorkoutRoutine(createWorkout(['row']), catalogue).equipment).toEqual(['chair']);
  });

  it('takes its poster from an exercise that is not a close-up', () => {
    const members = [
      createExercise('squat', { posterUrl: '/squat.webp' }),
      createExercise('pump', { focus: 'ankles' }),
    ];
    const catalogue = createPersonalCatalogue(members, profile, EMPTY_EXERCISE_HISTORY);
    expect(createWorkoutRoutine(createWorkout(['squat', 'pump']), catalogue).posterUrl).toBe('/squat.webp');
  });

  it("is unsuitable above the user's level", () => {
    expect(createWorkoutRoutine(createWorkout(['march'], { level: 3 }), createCatalogue()).isSuitable).toBe(
      false,
    );
  });

  it('is empty and unsuitable after every exercise hurt', () => {
    const catalogue = createCatalogue({ hurtIds: new Set(exercises.map(({ id }) => id)) });
    expect(createWorkoutRoutine(createWorkout(['march']), catalogue)).toMatchObject({
      items: [],
      isSuitable: false,
    });
  });
});

describe('filterRoutines', () => {
  it.each([
    [{}, ['twist', 'march', 'row']],
    [{ isSuitableOnly: false }, ['jump', 'twist', 'march', 'row']],
    [{ isFavouritesOnly: true }, ['row']],
    [{ category: 'yoga' }, ['twist']],
    [{ symptom: 'fatigue' }, ['march']],
    [{ levels: [2] }, ['row']],
    [{ positions: ['lying'] }, ['twist']],
    [{ equipment: ['none', 'band'] }, ['twist', 'row']],
    [{ maxMinutes: 1 }, ['twist']],
    [{ levels: [1], positions: ['seated'] }, ['march']],
  ])('applies %j', (filters, expectedIds) => {
    expect(listMatchingIds(filters)).toEqual(expectedIds);
  });

  it('excludes a workout that also needs an unselected position', () => {
    const routine = createWorkoutRoutine(createWorkout(['march', 'twist']), createCatalogue());
    expect(listMatchingIds({ positions: ['seated'] }, [routine])).toEqual([]);
  });
});

describe('orderRoutines', () => {
  it('orders by suitability, nearest level, then side effects addressed', () => {
    expect(orderRoutines(routines, profile).map(({ id }) => id)).toEqual(['row', 'march', 'twist', 'jump']);
  });
});
