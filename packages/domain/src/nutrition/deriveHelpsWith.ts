import type { SideEffect } from '../profile/vocabulary';
import { FOOD_EXCLUSIONS } from '../suitability/exclusions';
import type { DishForm } from './dishVocabulary';
import type { FoodTrait } from './foodTraits';
import type { Meal } from './recipe';
import type { RecipeSource } from './recipeSource';
import { sumGroupGrams, type Serving } from './serving';

/** The side effects that a recipe can help with. */
export const FOOD_SIDE_EFFECTS = [
  'fatigue',
  'nausea',
  'sore_mouth',
  'taste_change',
  'appetite_loss',
  'constipation',
  'diarrhoea',
  'weight_gain',
  'hot_flushes',
  'osteoporosis',
] as const satisfies SideEffect[];
export type FoodSideEffect = (typeof FOOD_SIDE_EFFECTS)[number];

// Per serving, in grams unless the name gives another unit.
const FATIGUE = { maxActiveMinutes: 10, minKcal: 250, minProtein: 12 };
const NAUSEA = { maxFat: 12, maxKcal: 450, maxFibre: 7, minGinger: 0.2, minPlainStarch: 25 };
const TASTE_CHANGE = { minHerbs: 6, minSeasoningWhenTart: 2 };
const APPETITE_LOSS = {
  maxGrams: 400,
  minKcalPerGram: 0.7,
  maxFibre: 7,
  minMealProtein: 14,
  minSmallDishProtein: 7,
};
const CONSTIPATION = { minMealFibre: 9, minSmallDishFibre: 5 };
const DIARRHOEA = { maxFibre: 4, maxFat: 12, minPlainStarch: 20, minDrinkGrams: 150 };
const WEIGHT_GAIN = { maxKcal: 450, minFibre: 6, minPlantFood: 200 };
const BONE_HEALTH = { minCalciumMg: 250, minProtein: 8 };

const FULL_MEALS: Meal[] = ['breakfast', 'soup', 'salad', 'main'];
const DRY_FORMS: DishForm[] = ['wrap', 'flatbread', 'muffins', 'loaf', 'cake', 'bars', 'balls'];

type HelpRule = (source: RecipeSource, serving: Serving, traits: FoodTrait[]) => boolean;

function isCoolingDish({ temperature, form }: RecipeSource): boolean {
  return (temperature === 'cold' || temperature === 'frozen') && !DRY_FORMS.includes(form);
}

const HELP_RULES: Record<FoodSideEffect, HelpRule> = {
  fatigue: (source, { nutrients }) =>
    source.activeMinutes <= FATIGUE.maxActiveMinutes &&
    nutrients.kcal >= FATIGUE.minKcal &&
    nutrients.protein >= FATIGUE.minProtein,

  nausea: (source, serving) => {
    const { fat, kcal, fibre } = serving.nutrients;
    const isLight = fat <= NAUSEA.maxFat && kcal <= NAUSEA.maxKcal && fibre <= NAUSEA.maxFibre;
    const hasGinger = sumGroupGrams(serving, ['ginger']) >= NAUSEA.minGinger;
    const isStarchy = sumGroupGrams(serving, ['plain_starch']) >= NAUSEA.minPlainStarch;
    return isLight && (hasGinger || isStarchy || isCoolingDish(source));
  },

  // Its exclusions leave only soft, smooth and mild dishes, of which the moist ones help.
  sore_mouth: source => !DRY_FORMS.includes(source.form),

  taste_change: (source, serving, traits) => {
    const isSeasoned =
      sumGroupGrams(serving, ['herb', 'spice', 'ginger']) >= TASTE_CHANGE.minSeasoningWhenTart;
    const isRichInHerbs = sumGroupGrams(serving, ['herb']) >= TASTE_CHANGE.minHerbs;
    return isRichInHerbs || (traits.includes('acidic') && (isSeasoned || isCoolingDish(source)));
  },

  appetite_loss: (source, { grams, nutrients }) => {
    const minProtein = FULL_MEALS.includes(source.meal)
      ? APPETITE_LOSS.minMealProtein
      : APPETITE_LOSS.minSmallDishProtein;
    const isEnergyDense =
      grams <= APPETITE_LOSS.maxGrams && nutrients.kcal / grams >= APPETITE_LOSS.minKcalPerGram;
    return isEnergyDense && nutrients.protein >= minProtein && nutrients.fibre <= APPETITE_LOSS.maxFibre;
  },

  constipation: (source, { nutrients }) =>
    nutrients.fibre >=
    (FULL_MEALS.includes(source.meal) ? CONSTIPATION.minMealFibre : CONSTIPATION.minSmallDishFibre),

  diarrhoea: (source, serving, traits) => {
    const { fibre, fat } = serving.nutrients;
    const isLight = fibre <= DIARRHOEA.maxFibre && fat <= DIARRHOEA.maxFat && !traits.includes('very_sweet');
    const isStarchy = sumGroupGrams(serving, ['plain_starch']) >= DIARRHOEA.minPlainStarch;
    const isFluid = source.meal === 'drink' && serving.grams >= DIARRHOEA.minDrinkGrams;
    return isLight && (isStarchy || isFluid);
  },

  weight_gain: (source, serving, traits) =>
    FULL_MEALS.includes(source.meal) &&
    !traits.includes('fatty') &&
    !traits.includes('very_sweet') &&
    serving.nutrients.kcal <= WEIGHT_GAIN.maxKcal &&
    serving.nutrients.fibre >= WEIGHT_GAIN.minFibre &&
    sumGroupGrams(serving, ['produce', 'pulse', 'wholegrain']) >= WEIGHT_GAIN.minPlantFood,

  hot_flushes: isCoolingDish,

  osteoporosis: (_source, { nutrients }) =>
    nutrients.calciumMg >= BONE_HEALTH.minCalciumMg && nutrients.protein >= BONE_HEALTH.minProtein,
};

/** A recipe never helps with a side effect that excludes one of its `traits`. */
export function deriveHelpsWith(source: RecipeSource, serving: Serving, traits: FoodTrait[]): SideEffect[] {
  return FOOD_SIDE_EFFECTS.filter(sideEffect => {
    const isExcluded = traits.some(trait => FOOD_EXCLUSIONS[sideEffect]?.includes(trait));
    return !isExcluded && HELP_RULES[sideEffect](source, serving, traits);
  });
}
