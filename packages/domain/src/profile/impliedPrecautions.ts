import difference from 'lodash/difference';
import union from 'lodash/union';

import type { HealthProfile } from './profile';
import type { Precaution, SideEffect, TherapyPhase } from './vocabulary';

type Therapies = Pick<HealthProfile, 'therapyPhase' | 'otherTherapies'>;
type Conditions = Therapies & Pick<HealthProfile, 'sideEffects'>;

const PRECAUTIONS_BY_CONDITION: Partial<Record<TherapyPhase | SideEffect, Precaution[]>> = {
  surgery_recovery: ['no_arm_raising', 'no_arm_loading'],
  lymphoedema: ['lymph_nodes_removed'],
  osteoporosis: ['fragile_bones'],
  polyneuropathy: ['unsteady_feet'],
};

export function listTherapies({ therapyPhase, otherTherapies }: Therapies): TherapyPhase[] {
  return union([therapyPhase], otherTherapies);
}

function listConditions(conditions: Conditions): (TherapyPhase | SideEffect)[] {
  return [...listTherapies(conditions), ...conditions.sideEffects];
}

/**
 * The precautions that the change from `previous` (null for a new profile) to `next` sets.
 * Only a change sets one, so a precaution that the user has lifted stays lifted.
 */
export function listImpliedPrecautions(previous: Conditions | null, next: Conditions): Precaution[] {
  const previousConditions = previous ? listConditions(previous) : [];
  const nextConditions = listConditions(next);
  const precautions = difference(nextConditions, previousConditions).flatMap(
    condition => PRECAUTIONS_BY_CONDITION[condition] ?? [],
  );
  const hasLeftChemotherapy = difference(previousConditions, nextConditions).includes('chemotherapy');
  return hasLeftChemotherapy ? [...precautions, 'recent_chemotherapy'] : precautions;
}
