/** Infection risks while the immune system is weakened. */
export const FOOD_SAFETY_TRAITS = [
  'raw_egg',
  'raw_fish',
  'rare_meat',
  'cold_smoked_fish',
  'cold_deli',
  'unpasteurised',
  'mould_cheese',
  'raw_sprouts',
  'raw_honey',
] as const;

export const FOOD_TRAITS = [
  'alcohol',
  'cyp3a4_fruit',
  ...FOOD_SAFETY_TRAITS,
  'fried',
  'fatty',
  'very_sweet',
  'strong_smell',
  'spicy',
  'acidic',
  'salty',
  'rough',
  'served_hot',
  'high_fibre',
  'caffeine',
  'lactose',
  'polyols',
  'low_energy',
] as const;
export type FoodTrait = (typeof FOOD_TRAITS)[number];
