// A second transcription of the clinical guidance, one rule per row of its tables.
// It must not import values from the domain package: tests compare the two, so a shared value would hide a defect.
import type { Exercise, FoodTrait, HealthProfile, MovementTrait, Recipe } from '@sorrel/domain';

interface Rule<Trait> {
  row: string;
  /** The rule applies when the profile has any of these therapies, precautions or side effects. */
  facts: string[];
  excludes: Trait[];
}

const FIRST_WEEK_TRAITS: MovementTrait[] = [
  'arm_above_90',
  'arm_load',
  'arm_weight_bearing',
  'chest_stretch',
  'prone',
  'impact',
  'vigorous',
  'water',
];

const MOVEMENT_RULES: Rule<MovementTrait>[] = [
  { row: 'surgery days 0 to 7, or drain in', facts: ['no_arm_raising'], excludes: FIRST_WEEK_TRAITS },
  {
    row: 'day 8 to week 6',
    facts: ['no_arm_loading'],
    excludes: ['arm_load', 'arm_weight_bearing', 'prone', 'impact', 'vigorous', 'water'],
  },
  { row: 'reconstruction', facts: ['no_arm_raising'], excludes: [...FIRST_WEEK_TRAITS, 'core_load'] },
  { row: 'seroma, open wound', facts: ['no_arm_raising'], excludes: FIRST_WEEK_TRAITS },
  {
    row: 'lymphoedema, nodes removed',
    facts: ['lymph_nodes_removed'],
    excludes: ['heavy_load', 'sustained_arm_weight_bearing', 'heat'],
  },
  { row: 'lymphoedema flare', facts: ['no_arm_loading'], excludes: ['arm_load'] },
  { row: 'osteoporosis', facts: ['fragile_bones'], excludes: ['deep_spinal_flexion', 'forceful_twist'] },
  { row: 'fragility fractures', facts: ['fragile_bones'], excludes: ['impact'] },
  {
    row: 'bone metastases',
    facts: ['bone_metastases'],
    excludes: ['spinal_flexion', 'spinal_extension', 'twist', 'impact', 'heavy_load', 'unsupported_balance'],
  },
  {
    row: 'bone metastases, loading any site',
    facts: ['bone_metastases'],
    excludes: ['arm_load', 'arm_weight_bearing', 'leg_load', 'core_load'],
  },
  {
    row: 'neuropathy',
    facts: ['unsteady_feet'],
    excludes: ['unsupported_balance', 'eyes_closed', 'barefoot', 'free_weights', 'impact'],
  },
  {
    row: 'PICC or port',
    facts: ['port_or_picc'],
    excludes: ['water', 'arm_load', 'arm_weight_bearing', 'arm_swing', 'prone'],
  },
  { row: 'low white cells', facts: ['heart_or_low_counts'], excludes: ['public_gym', 'water'] },
  {
    row: 'low platelets, anaemia, heart problems',
    facts: ['heart_or_low_counts'],
    excludes: ['vigorous', 'impact', 'heavy_load', 'inversion', 'unsupported_balance'],
  },
  { row: 'radiotherapy', facts: ['radiotherapy'], excludes: ['water', 'heat', 'chest_friction'] },
  { row: 'severe fatigue', facts: ['fatigue'], excludes: ['vigorous'] },
];

const FOOD_RULES: Rule<FoodTrait>[] = [
  { row: 'everyone', facts: ['everyone'], excludes: ['alcohol', 'cyp3a4_fruit'] },
  {
    row: 'chemotherapy, low counts',
    facts: ['chemotherapy', 'recent_chemotherapy', 'heart_or_low_counts'],
    excludes: [
      'raw_egg',
      'raw_fish',
      'rare_meat',
      'cold_smoked_fish',
      'cold_deli',
      'unpasteurised',
      'mould_cheese',
      'raw_sprouts',
      'raw_honey',
    ],
  },
  { row: 'nausea', facts: ['nausea'], excludes: ['fried', 'fatty', 'very_sweet', 'strong_smell', 'spicy'] },
  { row: 'sore mouth', facts: ['sore_mouth'], excludes: ['acidic', 'spicy', 'salty', 'rough', 'served_hot'] },
  {
    row: 'diarrhoea',
    facts: ['diarrhoea'],
    excludes: ['high_fibre', 'fried', 'caffeine', 'lactose', 'spicy', 'polyols'],
  },
  { row: 'appetite loss', facts: ['appetite_loss'], excludes: ['low_energy'] },
  { row: 'hot flushes', facts: ['hot_flushes'], excludes: ['spicy', 'caffeine'] },
];

/** Excluding a key also excludes its value, which is a special case of it. */
const SPECIFIC_MOVEMENT_TRAITS: Partial<Record<MovementTrait, MovementTrait>> = {
  arm_load: 'free_weights',
  arm_weight_bearing: 'sustained_arm_weight_bearing',
  spinal_flexion: 'deep_spinal_flexion',
  twist: 'forceful_twist',
};

function applyRules<Trait>(rules: Rule<Trait>[], profile: HealthProfile): Trait[] {
  const { therapyPhase, otherTherapies, precautions, sideEffects } = profile;
  const facts = ['everyone', therapyPhase, ...otherTherapies, ...precautions, ...sideEffects];
  return rules.filter(rule => rule.facts.some(fact => facts.includes(fact))).flatMap(rule => rule.excludes);
}

export function getExcludedMovementTraits(profile: HealthProfile): Set<MovementTrait> {
  const traits = applyRules(MOVEMENT_RULES, profile);
  return new Set([...traits, ...traits.flatMap(trait => SPECIFIC_MOVEMENT_TRAITS[trait] ?? [])]);
}

export function getExcludedFoodTraits(profile: HealthProfile): Set<FoodTrait> {
  return new Set(applyRules(FOOD_RULES, profile));
}

/** Returns "<id>: <reason>" for each excluded trait, excessive level or missing assessment in `exercises`. */
export function findExerciseViolations(
  exercises: readonly Pick<Exercise, 'id' | 'level' | 'traits'>[],
  profile: HealthProfile,
): string[] {
  const excludedTraits = getExcludedMovementTraits(profile);
  return exercises.flatMap(({ id, level, traits }) => {
    const traitReasons = traits?.filter(trait => excludedTraits.has(trait)) ?? ['untagged'];
    const levelReasons = level > profile.fitnessLevel ? [`level ${level}`] : [];
    return [...traitReasons, ...levelReasons].map(reason => `${id}: ${reason}`);
  });
}

/** Returns "<id>: <reason>" for each excluded trait or unmet diet in `recipes`. */
export function findRecipeViolations(
  recipes: readonly Pick<Recipe, 'id' | 'diets' | 'traits'>[],
  profile: HealthProfile,
): string[] {
  const excludedTraits = getExcludedFoodTraits(profile);
  return recipes.flatMap(({ id, diets, traits }) => {
    const traitReasons = traits.filter(trait => excludedTraits.has(trait));
    const dietReasons = profile.diets.filter(diet => !diets.includes(diet)).map(diet => `not ${diet}`);
    return [...traitReasons, ...dietReasons].map(reason => `${id}: ${reason}`);
  });
}
