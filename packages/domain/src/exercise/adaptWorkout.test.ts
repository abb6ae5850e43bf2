import { describe, expect, it } from 'vitest';

import { createExercise, createWorkout } from '../../../../test/support/exerciseFixtures';
import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { adaptWorkout } from './adaptWorkout';
import { createPersonalCatalogue } from './personalCatalogue';

/** The default profile has `fragile_bones`, which excludes the trait `impact`. */
function createCatalogue(exercises, { profile = {}, hurtIds = [], feedback = {} } = {}) {
  return createPersonalCatalogue(
    exercises,
    createHealthProfile({ precautions: ['fragile_bones'], ...profile }),
    {
      hurtIds: new Set(hurtIds),
      feedbackById: new Map(Object.entries(feedback)),
    },
  );
}

function createExcludedExercise(id: string, overrides = {}) {
  return createExercise(id, { traits: ['impact'], ...overrides });
}

function listAdaptedIds(exerciseIds: string[], catalogue) {
  return adaptWorkout(createWorkout(exerciseIds), catalogue).map(item => item.exercise.id);
}

describe('adaptWorkout exercises', () => {
  it('keeps suitable exercises in order', () => {
    const catalogue = createCatalogue([createExercise('march'), createExercise('squat')]);
    expect(listAdaptedIds(['squat', 'march'], catalogue)).toEqual(['squat', 'march']);
  });

  it('sets replacedExercise only on a replacement', () => {
    const jump = createExcludedExercise('jump');
    const catalogue = createCatalogue([jump, createExercise('march'), createExercise('squat')]);
    const items = adaptWorkout(createWorkout(['march', 'jump']), catalogue);
    expect(items.map(item => item.replacedExercise)).toEqual([null, jump]);
  });

  it('prefers the nearest suitable easier neighbour', () => {
    const catalogue = createCatalogue([
      createExercise('lunge'),
      createExercise('march'),
      createExercise('squat', { easierId: 'march' }),
      createExcludedExercise('hop', { easierId: 'squat' }),
      createExcludedExercise('jump', { easierId: 'hop', harderId: 'lunge' }),
    ]);
    expect(listAdaptedIds(['jump'], catalogue)).toEqual(['squat']);
  });

  it('uses a harder neighbour when no easier one suits', () => {
    const catalogue = createCatalogue([
      createExercise('march'),
      createExercise('lunge'),
      createExcludedExercise('jump', { harderId: 'lunge' }),
    ]);
    expect(listAdaptedIds(['jump'], catalogue)).toEqual(['lunge']);
  });

  it('uses an exercise for the same body part when no neighbour suits', () => {
    const catalogue = createCatalogue([
      createExercise('curl', { focus: 'arms' }),
      createExercise('clamshell', { focus: 'outer hips, buttocks' }),
      createExcludedExercise('jump', { focus: 'calves, hips' }),
    ]);
    expect(listAdaptedIds(['jump'], catalogue)).toEqual(['clamshell']);
  });

  it('reserves a neighbour for its own item', () => {
    const catalogue = createCatalogue([
      createExercise('squat'),
      createExercise('march'),
      createExcludedExercise('hop'),
      createExcludedExercise('jump', { easierId: 'squat' }),
    ]);
    expect(listAdaptedIds(['hop', 'jump'], catalogue)).toEqual(['march', 'squat']);
  });

  it('does not add an exercise that the workout already contains', () => {
    const catalogue = createCatalogue([
      createExercise('squat'),
      createExercise('march'),
      createExcludedExercise('jump', { easierId: 'squat' }),
    ]);
    expect(listAdaptedIds(['jump', 'squat'], catalogue)).toEqual(['march', 'squat']);
  });

  it('does not use one replacement twice', () => {
    const catalogue = createCatalogue([
      createExercise('squat'),
      createExercise('march'),
      createExcludedExercise('hop', { easierId: 'squat' }),
      createExcludedExercise('jump', { easierId: 'hop' }),
    ]);
    expect(listAdaptedIds(['hop', 'jump'], catalogue)).toEqual(['squat', 'march']);
  });

  it('replaces an exercise that hurt', () => {
    const catalogue = createCatalogue([createExercise('squat'), createExercise('march')], {
      hurtIds: ['squat'],
    });
    expect(listAdaptedIds(['squat'], catalogue)).toEqual(['march']);
  });

  it('replaces a harder neighbour of an exercise that hurt', () => {
    const exercises = [
      createExercise('squat', { harderId: 'lunge' }),
      createExercise('lunge'),
      createExercise('march'),
    ];
    expect(listAdaptedIds(['lunge'], createCatalogue(exercises, { hurtIds: ['squat'] }))).toEqual(['march']);
  });

  it('does not add a harder neighbour of an exercise that hurt', () => {
    const exercises = [
      createExercise('squat', { harderId: 'lunge' }),
      createExercise('lunge'),
      createExercise('march'),
    ];
    expect(listAdaptedIds(['squat'], createCatalogue(exercises, { hurtIds: ['squat'] }))).toEqual(['march']);
  });

  it.each([{ traits: ['arm_above_90'] }, { position: 'standing' }, { level: 2 }])(
    'does not add an exercise that demands more than the workout: %j',
    demand => {
      const catalogue = createCatalogue([
        createExercise('reach', demand),
        createExercise('march'),
        createExcludedExercise('jump', { easierId: 'reach' }),
      ]);
      expect(listAdaptedIds(['jump'], catalogue)).toEqual(['march']);
    },
  );

  it('omits an excluded exercise when no replacement remains', () => {
    const catalogue = createCatalogue([createExercise('march'), createExcludedExercise('jump')]);
    expect(listAdaptedIds(['march', 'jump'], catalogue)).toEqual(['march']);
  });

  it('omits a retired exercise', () => {
    expect(listAdaptedIds(['retired', 'march'], createCatalogue([createExercise('march')]))).toEqual([
      'march',
    ]);
  });

  it('terminates when neighbours form a cycle', () => {
    const catalogue = createCatalogue([
      createExercise('march'),
      createExcludedExercise('hop', { easierId: 'jump' }),
      createExcludedExercise('jump', { easierId: 'hop' }),
    ]);
    expect(listAdaptedIds(['jump'], catalogue)).toEqual(['march']);
  });
});

describe('adaptWorkout doses', () => {
  const squat = createExercise('squat', {
    doses: [
      { sets: 1, amount: 5 },
      { sets: 2, amount: 10 },
      { sets: 3, amount: 15 },
    ],
  });

  function getAdaptedDose(workoutLevel, catalogueOptions) {
    const workout = createWorkout([], { level: workoutLevel, items: [{ exerciseId: 'squat', sets: 2 }] });
    return adaptWorkout(workout, createCatalogue([squat], catalogueOptions))[0].dose;
  }

  it("uses the user's level when it is below the workout's", () => {
    expect(getAdaptedDose(3, { profile: { fitnessLevel: 1 } })).toEqual({ sets: 1, amount: 5 });
  });

  it("uses the workout's level when it is below the user's", () => {
    expect(getAdaptedDose(2, { profile: { fitnessLevel: 3 } })).toEqual({ sets: 2, amount: 10 });
  });

  it("does not exceed the item's sets", () => {
    expect(getAdaptedDose(3, { profile: { fitnessLevel: 3 } })).toEqual({ sets: 2, amount: 15 });
  });

  it('applies feedback', () => {
    expect(getAdaptedDose(2, { feedback: { squat: ['too_hard'] } })).toEqual({ sets: 2, amount: 9 });
  });
});
