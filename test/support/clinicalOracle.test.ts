import {
  FOOD_TRAITS,
  isSuitable,
  MOVEMENT_TRAITS,
  PRECAUTIONS,
  SIDE_EFFECTS,
  THERAPY_PHASES,
} from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import {
  findExerciseViolations,
  findRecipeViolations,
  getExcludedFoodTraits,
  getExcludedMovementTraits,
} from './clinicalOracle';
import { createHealthProfile } from './healthProfiles';

const SINGLE_FACTS = [
  ...THERAPY_PHASES.map(therapyPhase => ({ therapyPhase })),
  ...THERAPY_PHASES.map(therapy => ({ otherTherapies: [therapy] })),
  ...PRECAUTIONS.map(precaution => ({ precautions: [precaution] })),
  ...SIDE_EFFECTS.map(sideEffect => ({ sideEffects: [sideEffect] })),
];

describe.each(SINGLE_FACTS)('isSuitable for %j', fact => {
  const profile = createHealthProfile(fact);

  it('excludes the same movement traits as the oracle', () => {
    const excludedTraits = MOVEMENT_TRAITS.filter(
      trait => !isSuitable({ level: 1, traits: [trait] }, profile),
    );
    expect(new Set(excludedTraits)).toEqual(getExcludedMovementTraits(profile));
  });

  it('excludes the same food traits as the oracle', () => {
    const excludedTraits = FOOD_TRAITS.filter(trait => !isSuitable({ diets: [], traits: [trait] }, profile));
    expect(new Set(excludedTraits)).toEqual(getExcludedFoodTraits(profile));
  });
});

describe('findExerciseViolations', () => {
  const profile = createHealthProfile({ precautions: ['fragile_bones'], fitnessLevel: 1 });

  it.each([
    [{ level: 1, traits: ['impact', 'leg_load'] }, 'hop: impact'],
    [{ level: 2, traits: [] }, 'hop: level 2'],
    [{ level: 1, traits: null }, 'hop: untagged'],
  ])('reports %j', (tags, expected) => {
    expect(findExerciseViolations([{ id: 'hop', ...tags }], profile)).toEqual([expected]);
  });
});

describe('findRecipeViolations', () => {
  const profile = createHealthProfile({ therapyPhase: 'chemotherapy', diets: ['vegetarian'] });

  it.each([
    [{ diets: ['vegetarian'], traits: ['raw_egg', 'fatty'] }, 'mousse: raw_egg'],
    [{ diets: [], traits: [] }, 'mousse: not vegetarian'],
  ])('reports %j', (tags, expected) => {
    expect(findRecipeViolations([{ id: 'mousse', ...tags }], profile)).toEqual([expected]);
  });
});
