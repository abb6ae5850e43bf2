import type { MovementTrait } from '../exercise/movementTraits';
import { FOOD_SAFETY_TRAITS, type FoodTrait } from '../nutrition/foodTraits';
import type { Precaution, SideEffect, TherapyPhase } from '../profile/vocabulary';

/** Anything true of a user that can exclude content. */
export type ProfileFact = 'everyone' | TherapyPhase | Precaution | SideEffect;

export type ExclusionTable<Trait> = Partial<Record<ProfileFact, readonly Trait[]>>;

export const FOOD_EXCLUSIONS: ExclusionTable<FoodTrait> = {
  everyone: ['alcohol', 'cyp3a4_fruit'],
  chemotherapy: FOOD_SAFETY_TRAITS,
  recent_chemotherapy: FOOD_SAFETY_TRAITS,
  heart_or_low_counts: FOOD_SAFETY_TRAITS,
  nausea: ['fried', 'fatty', 'very_sweet', 'strong_smell', 'spicy'],
  sore_mouth: ['acidic', 'spicy', 'salty', 'rough', 'served_hot'],
  diarrhoea: ['high_fibre', 'fried', 'caffeine', 'lactose', 'spicy', 'polyols'],
  appetite_loss: ['low_energy'],
  hot_flushes: ['spicy', 'caffeine'],
};

const ARM_LOADING_TRAITS: MovementTrait[] = [
  'arm_load',
  'arm_weight_bearing',
  'prone',
  'impact',
  'vigorous',
  'water',
];

export const MOVEMENT_EXCLUSIONS: ExclusionTable<MovementTrait> = {
  radiotherapy: ['water', 'heat', 'chest_friction'],
  // The profile does not record severity, so the rule for severe fatigue applies to all fatigue.
  fatigue: ['vigorous'],
  no_arm_raising: ['arm_above_90', 'chest_stretch', 'core_load', ...ARM_LOADING_TRAITS],
  no_arm_loading: ARM_LOADING_TRAITS,
  lymph_nodes_removed: ['heavy_load', 'sustained_arm_weight_bearing', 'heat'],
  fragile_bones: ['deep_spinal_flexion', 'forceful_twist', 'impact'],
  // Every site counts as affected, so loading the arms, the legs or the trunk is excluded.
  bone_metastases: [
    'spinal_flexion',
    'spinal_extension',
    'twist',
    'impact',
    'heavy_load',
    'unsupported_balance',
    'arm_load',
    'arm_weight_bearing',
    'leg_load',
    'core_load',
  ],
  unsteady_feet: ['unsupported_balance', 'eyes_closed', 'barefoot', 'free_weights', 'impact'],
  port_or_picc: ['water', 'arm_load', 'arm_weight_bearing', 'arm_swing', 'prone'],
  heart_or_low_counts: [
    'public_gym',
    'water',
    'vigorous',
    'impact',
    'heavy_load',
    'inversion',
    'unsupported_balance',
  ],
};

/** A specific trait also counts as its general one, even when an editor tags only the specific one. */
export const GENERAL_MOVEMENT_TRAITS: Partial<Record<MovementTrait, MovementTrait>> = {
  sustained_arm_weight_bearing: 'arm_weight_bearing',
  deep_spinal_flexion: 'spinal_flexion',
  forceful_twist: 'twist',
  free_weights: 'arm_load',
};
