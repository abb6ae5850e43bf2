import union from 'lodash/union';

import { listImpliedPrecautions } from './impliedPrecautions';
import type { HealthProfile } from './profile';
import type { SideEffect } from './vocabulary';

/** The profile fields after adding `sideEffect` and any precaution that it implies. */
export function addSideEffect(
  profile: HealthProfile,
  sideEffect: SideEffect,
): Pick<HealthProfile, 'sideEffects' | 'precautions'> {
  const sideEffects = union(profile.sideEffects, [sideEffect]);
  return {
    sideEffects,
    precautions: union(profile.precautions, listImpliedPrecautions(profile, { ...profile, sideEffects })),
  };
}
