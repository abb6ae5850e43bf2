import { describe, expect, it } from 'vitest';

import { findExerciseViolations } from '../../../../../test/support/clinicalOracle';
import { createHealthProfile } from '../../../../../test/support/healthProfiles';
import { loadExercises } from '../exercises/loadExercises';
import { loadWorkouts } from '../workouts/loadWorkouts';
import { loadPlans } from './loadPlans';

const exercises = loadExercises();
const workouts = loadWorkouts();
const plans = loadPlans();

function listStageExercises(stage) {
  return stage.workoutIds
    .flatMap(workoutId => workouts.find(workout => workout.id === workoutId).items)
    .map(item => exercises.find(exercise => exercise.id === item.exerciseId));
}

describe('the shipped plans', () => {
  it.each(['strength', 'stretching', 'coordination'])('include at least 4 weeks of %s', category => {
    expect(plans.find(plan => plan.category === category).stages.length).toBeGreaterThanOrEqual(4);
  });
});

describe('the shoulder recovery plan', () => {
  const { stages } = plans.find(plan => plan.id === 'shoulder-recovery');

  it('requires clearance for every stage after the first', () => {
    expect(stages.map(stage => stage.clearance !== null)).toEqual([false, true, true, true]);
  });

  it('suits no_arm_raising in its first stage without adaptation', () => {
    const profile = createHealthProfile({ precautions: ['no_arm_raising'], fitnessLevel: 1 });
    expect(findExerciseViolations(listStageExercises(stages[0]), profile)).toEqual([]);
  });

  it('suits no_arm_loading before its last stage without adaptation', () => {
    const profile = createHealthProfile({ precautions: ['no_arm_loading'], fitnessLevel: 1 });
    expect(findExerciseViolations(stages.slice(0, -1).flatMap(listStageExercises), profile)).toEqual([]);
  });
});
