import type { Profile } from '@sorrel/domain';
import type { ComponentType } from 'react';

import type { IconName } from '../../constants/icons';
import type { ProfileStepName } from '../../navigation/routes';
import { FitnessStep, FoodStep, PrecautionsStep, SideEffectsStep } from './steps/ChoiceSteps';
import { PersonalStep } from './steps/PersonalStep';
import { TherapyStep } from './steps/TherapyStep';

interface ProfileStep {
  icon: IconName;
  Fields: ComponentType;
  /** The single choice that must be made before the next step. */
  requiredChoice?: keyof Profile;
}

/** In the order of profile setup. Precautions follow the steps that imply them. */
export const PROFILE_STEPS: Record<ProfileStepName, ProfileStep> = {
  therapy: { icon: 'hospital-box-outline', Fields: TherapyStep, requiredChoice: 'therapyPhase' },
  sideEffects: { icon: 'weather-partly-cloudy', Fields: SideEffectsStep },
  precautions: { icon: 'shield-check-outline', Fields: PrecautionsStep },
  food: { icon: 'silverware-fork-knife', Fields: FoodStep },
  fitness: { icon: 'walk', Fields: FitnessStep, requiredChoice: 'fitnessLevel' },
  personal: { icon: 'account-outline', Fields: PersonalStep },
};

export const PROFILE_STEP_NAMES = Object.keys(PROFILE_STEPS) as ProfileStepName[];
