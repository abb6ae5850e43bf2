import { adaptWorkout, createPersonalCatalogue, PRECAUTIONS } from '@sorrel/domain';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import { describe, expect, it } from 'vitest';

import { findExerciseViolations } from '../../../../../test/support/clinicalOracle';
import { EMPTY_EXERCISE_HISTORY } from '../../../../../test/support/exerciseFixtures';
import { createHealthProfile, listProfileCombinations } from '../../../../../test/support/healthProfiles';
import { findDuplicates } from '../checkRows';
import { loadExercises } from '../exercises/loadExercises';
import { loadPlans } from '../plans/loadPlans';
import { loadWorkouts } from './loadWorkouts';

const exercises = loadExercises();
const workouts = loadWorkouts();

// adaptWorkout reads only the catalogue, so profiles with equal catalogues share one result.
const adaptAllWorkouts = memoize(
  catalogue => {
    const exercisesByWorkoutId = Object.fromEntries(
      workouts.map(workout => [workout.id, adaptWorkout(workout, catalogue).map(item => item.exercise)]),
    );
    return { exercisesByWorkoutId, usedExercises: uniq(Object.values(exercisesByWorkoutId).flat()) };
  },
  catalogue => [catalogue.doseLevel, ...catalogue.allowedExercises.map(exercise => exercise.id)].join(),
);

describe('for every combination of therapy phase, precautions and level', () => {
  const cases = listProfileCombinations().map(profile => ({
    profile,
    ...adaptAllWorkouts(createPersonalCatalogue(exercises, profile, EMPTY_EXERCISE_HISTORY)),
  }));
  const distinctResults = uniq(cases.map(({ exercisesByWorkoutId }) => exercisesByWorkoutId));

  it('there are 9,216 cases', () => {
    expect(cases).toHaveLength(6 * 2 ** 9 * 3);
  });

  it('no workout violates the clinical oracle', () => {
    for (const { profile, usedExercises } of cases) {
      expect(findExerciseViolations(usedExercises, profile), JSON.stringify(profile)).toEqual([]);
    }
  });

  it('no workout loses an item', () => {
    const shortenedWorkouts = workouts.filter(({ id, items }) => distinctResults.some(result => result[id].length < items.length));
    expect(shortenedWorkouts.map(workout => workout.id)).toEqual([]);
  });

  it('no workout repeats an exercise', () => {
    const repeatedExercises = distinctResults.flatMap(result => Object.values(result).flatMap(findDuplicates));
    expect(repeatedExercises).toEqual([]);
  });

  it('every plan session is one of those workouts and is not empty', () => {
    const workoutIds = uniq(loadPlans().flatMap(plan => plan.stages.flatMap(stage => stage.workoutIds)));
    expect(workoutIds.filter(id => distinctResults.some(result => !result[id]?.length))).toEqual([]);
  });
});

describe('when every exercise of a workout hurt and every precaution is set', () => {
  const profile = createHealthProfile({ therapyPhase: 'radiotherapy', precautions: [...PRECAUTIONS], fitnessLevel: 1 });

  it.each(workouts)('$id has a replacement for each', workout => {
    const hurtIds = new Set(workout.items.map(item => item.exerciseId));
    const catalogue = createPersonalCatalogue(exercises, profile, { ...EMPTY_EXERCISE_HISTORY, hurtIds });
    const replacements = adaptWorkout(workout, catalogue).filter(item => !hurtIds.has(item.exercise.id));
    expect(replacements).toHaveLength(workout.items.length);
  });
});
