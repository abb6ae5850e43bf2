import { adaptWorkout, createPersonalCatalogue, planGoals } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { findExerciseViolations } from '../../../../../test/support/clinicalOracle';
import { EMPTY_EXERCISE_HISTORY } from '../../../../../test/support/exerciseFixtures';
import { listProfileCombinations } from '../../../../../test/support/healthProfiles';
import { loadPlans } from '../plans/loadPlans';
import { loadWorkouts } from '../workouts/loadWorkouts';
import { loadExercises } from './loadExercises';

const exercises = loadExercises();
const workouts = loadWorkouts();
const baseContext = {
  date: '2027-01-11',
  catalogue: { exercises, workouts, plans: loadPlans(), recipes: [], habits: [], mindSessions: [] },
  goals: [],
  checkIns: [],
  appointments: [],
  armClearances: [],
  exerciseFeedback: [],
  favouriteIds: new Set(),
};

function listGoalExercises(profile, userId) {
  const { contentRef } = planGoals({ ...baseContext, profile, userId }).find(goal => goal.area === 'exercise');
  const workout = workouts.find(({ id }) => id === contentRef);
  if (!workout) {
    return exercises.filter(({ id }) => id === contentRef);
  }
  const catalogue = createPersonalCatalogue(exercises, profile, EMPTY_EXERCISE_HISTORY);
  return adaptWorkout(workout, catalogue).map(item => item.exercise);
}

describe('the exercise goal for every combination of therapy phase, precautions and level', () => {
  const cases = listProfileCombinations().map((profile, index) => ({ profile, goalExercises: listGoalExercises(profile, `user-${index}`) }));

  it('is not empty', () => {
    expect(cases.filter(({ goalExercises }) => goalExercises.length === 0)).toEqual([]);
  });

  it('does not violate the clinical oracle', () => {
    expect(cases.flatMap(({ profile, goalExercises }) => findExerciseViolations(goalExercises, profile))).toEqual([]);
  });
});
