import { FITNESS_LEVELS, PRECAUTIONS, THERAPY_PHASES, type HealthProfile } from '@sorrel/domain';

/** The defaults exclude no exercise. */
export function createHealthProfile(overrides: Partial<HealthProfile> = {}): HealthProfile {
  return {
    therapyPhase: 'aftercare',
    otherTherapies: [],
    sideEffects: [],
    diets: [],
    precautions: [],
    fitnessLevel: 3,
    ...overrides,
  };
}

function listSubsets<Value>(values: readonly Value[]): Value[][] {
  const subsets: Value[][] = [[]];
  for (const value of values) {
    subsets.push(...subsets.map(subset => [...subset, value]));
  }
  return subsets;
}

/** One profile for every combination of therapy phase, set of precautions and fitness level. */
export function listProfileCombinations(): HealthProfile[] {
  return THERAPY_PHASES.flatMap(therapyPhase =>
    listSubsets(PRECAUTIONS).flatMap(precautions =>
      FITNESS_LEVELS.map(fitnessLevel => createHealthProfile({ therapyPhase, precautions, fitnessLevel })),
    ),
  );
}
