import {
  ALLERGY_DIETS,
  EATING_STYLES,
  FITNESS_LEVELS,
  PRECAUTIONS,
  SIDE_EFFECTS,
  THERAPY_PHASES,
} from '@sorrel/domain';
import fc from 'fast-check';

/** A fixed seed makes a failure repeatable. */
export const PROPERTY_OPTIONS = { seed: 2027 };

export const profileArbitrary = fc.record({
  therapyPhase: fc.constantFrom(...THERAPY_PHASES),
  otherTherapies: fc.subarray([...THERAPY_PHASES], { maxLength: 2 }),
  sideEffects: fc.subarray([...SIDE_EFFECTS], { maxLength: 7 }),
  diets: fc
    .tuple(fc.subarray([...EATING_STYLES], { maxLength: 2 }), fc.subarray(ALLERGY_DIETS, { maxLength: 3 }))
    .map(dietLists => dietLists.flat()),
  precautions: fc.subarray([...PRECAUTIONS], { maxLength: 5 }),
  fitnessLevel: fc.constantFrom(...FITNESS_LEVELS),
});
