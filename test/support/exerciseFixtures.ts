import type { Exercise, ExerciseHistory, Plan, PlanStage, Workout } from '@sorrel/domain';

export const EMPTY_EXERCISE_HISTORY: ExerciseHistory = { hurtIds: new Set(), feedbackById: new Map() };

/** The defaults suit every profile. */
export function createExercise(id: string, overrides: Partial<Exercise> = {}): Exercise {
  return {
    id,
    title: `Title of ${id}`,
    introduction: 'An easy movement.',
    category: 'strength',
    symptoms: [],
    level: 1,
    minutes: 2,
    position: 'seated',
    focus: 'thighs',
    equipment: ['chair'],
    traits: [],
    steps: ['Lift your foot.', 'Lower it.'],
    breathing: 'Breathe evenly.',
    commonMistake: 'Rushing.',
    safetyNote: `Safety note of ${id}.`,
    doseUnit: 'repetitions',
    secondsPerRepetition: 4,
    isPerSide: false,
    doses: [
      { sets: 2, amount: 10 },
      { sets: 2, amount: 15 },
      { sets: 3, amount: 20 },
    ],
    easierId: null,
    harderId: null,
    videoUrl: null,
    posterUrl: null,
    ...overrides,
  };
}

export function createWorkout(exerciseIds: string[], overrides: Partial<Workout> = {}): Workout {
  return {
    id: 'workout',
    title: 'Workout',
    introduction: 'A short session.',
    category: 'strength',
    symptoms: [],
    level: 1,
    minutes: 6,
    items: exerciseIds.map(exerciseId => ({ exerciseId, sets: 2 })),
    ...overrides,
  };
}

export function createPlan(stages: Partial<PlanStage>[], overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan',
    title: 'Plan',
    introduction: 'A few weeks.',
    category: 'strength',
    level: 1,
    stages: stages.map(stage => ({
      title: 'Stage',
      description: 'A few sessions.',
      clearance: null,
      workoutIds: ['workout'],
      ...stage,
    })),
    ...overrides,
  };
}
