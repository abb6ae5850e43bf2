import { describe, expect, it } from 'vitest';

import { createExercise, createWorkout } from '../../../../test/support/exerciseFixtures';
import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { adaptWorkout } from './adaptWorkout';
import { createPersonalCatalog } from './personalCatalog';

/** The default profile has `fragile_bones`, which excludes the trait `impact`. */
function createCatalog(exercises, { profile = {}, hurtIds = [], feedback = {} } = {}) {
  return createPersonalCatalog(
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

function listAdaptedIds(exerciseIds: string[], catalog) {
  return adaptWorkout(createWorkout(exerciseIds), catalog).map(item => item.exercise.id);
}

describe('adaptWorkout exercises', () => {
  it('keeps suitable exercises in order', () => {
    const catalog = createCatalog([createExercise('march'), createExercise('squat')]);
    expect(listAdaptedIds(['squat', 'march'], catalog)).toEqual(['squat', 'march']);
  });

  it('sets replacedExercise only on a replacement', () => {
    const jump = createExcludedExercise('jump');
    const catalog = createCatalog([jump, createExercise('march'), createExercise('squat')]);
    const items = adaptWorkout(createWorkout(['march', 'jump']), catalog);
    expect(items.map(item => item.replacedExercise)).toEqual([null, jump]);
  });

  it('prefers the nearest suitable easier neighbour', () => {
    const catalog = createCatalog([
      createExercise('lunge'),
      createExercise('march'),
      createExercise('squat', { easierId: 'march' }),
      createExcludedExercise('hop', { easierId: 'squat' }),
      createExcludedExercise('jump', { easierId: 'hop', harderId: 'lunge' }),
    ]);
    expect(listAdaptedIds(['jump'], catalog)).toEqual(['squat']);
  });

  it('uses a harder neighbour when no easier one suits', () => {
    const catalog = createCatalog([
      createExercise('march'),
      createExercise('lunge'),
      createExcludedExercise('jump', { harderId: 'lunge' }),
    ]);
    expect(listAdaptedIds(['jump'], catalog)).toEqual(['lunge']);
  });

  it('uses an exercise for the same body part when no neighbour suits', () => {
    const catalog = createCatalog([
      createExercise('curl', { focus: 'arms' }),
      createExercise('clamshell', { focus: 'outer hips, buttocks' }),
      createExcludedExercise('jump', { focus: 'calves, hips' }),
    ]);
    expect(listAdaptedIds(['jump'], catalog)).toEqual(['clamshell']);
  });

  it('reserves a neighbour for its own item', () => {
    const catalog = createCatalog([
      createExercise('squat'),
      createExercise('march'),
      createExcludedExercise('hop'),
      createExcludedExercise('jump', { easierId: 'squat' }),
    ]);
    expect(listAdaptedIds(['hop', 'jump'], catalog)).toEqual(['march', 'squat']);
  });

  it('does not add an exercise that the workout already contains', () => {
    const catalog = createCatalog([
      createExercise('squat'),
      createExercise('march'),
      createExcludedExercise('jump', { easierId: 'squat' }),
    ]);
    expect(listAdaptedIds(['jump', 'squat'], catalog)).toEqual(['march', 'squat']);
  });

  it('does not use one replacement twice', () => {
    const catalog = createCatalog([
      createExercise('squat'),
      createExercise('march'),
      createExcludedExercise('hop', { easierId: 'squat' }),
      createExcludedExercise('jump', { easierId: 'hop' }),
    ]);
    expect(listAdaptedIds(['hop', 'jump'], catalog)).toEqual(['squat', 'march']);
  });

  it('replaces an exercise that hurt', () => {
    const catalog = createCatalog([createExercise('squat'), createExercise('march')], { hurtIds: ['squat'] });
    expect(listAdaptedIds(['squat'], catalog)).toEqual(['march']);
  });

  it('does not add a harder neighbour of an exercise that hurt', () => {
    const exercises = [
      createExercise('squat', { harderId: 'lunge' }),
      createExercise('lunge'),
      createExercise('march'),
    ];
    expect(listAdaptedIds(['squat'], createCatalog(exercises, { hurtIds: ['squat'] }))).toEqual(['march']);
  });

  it.each([{ traits: ['arm_above_90'] }, { position: 'standing' }, { level: 2 }])(
    'does not add an exercise that demands more than the workout: %j',
    demand => {
      const catalog = createCatalog([
        createExercise('reach', demand),
        createExercise('march'),
        createExcludedExercise('jump', { easierId: 'reach' }),
      ]);
      expect(listAdaptedIds(['jump'], catalog)).toEqual(['march']);
    },
  );

  it('omits an excluded exercise when no replacement remains', () => {
    const catalog = createCatalog([createExercise('march'), createExcludedExercise('jump')]);
    expect(listAdaptedIds(['march', 'jump'], catalog)).toEqual(['march']);
  });

  it('omits a retired exercise', () => {
    expect(listAdaptedIds(['retired', 'march'], createCatalog([createExercise('march')]))).toEqual(['march']);
  });

  it('terminates when neighbours form a cycle', () => {
    const catalog = createCatalog([
      createExercise('march'),
      createExcludedExercise('hop', { easierId: 'jump' }),
      createExcludedExercise('jump', { easierId: 'hop' }),
    ]);
    expect(listAdaptedIds(['jump'], catalog)).toEqual(['march']);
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

  function getAdaptedDose(workoutLevel, catalogOptions) {
    const workout = createWorkout([], { level: workoutLevel, items: [{ exerciseId: 'squat', sets: 2 }] });
    return adaptWorkout(workout, createCatalog([squat], catalogOptions))[0].dose;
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
