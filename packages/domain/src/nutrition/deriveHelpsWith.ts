import sumBy from 'lodash/sumBy';

import type { SideEffect } from '../profile/vocabulary';
import { FOOD_EXCLUSIONS } from '../suitability/exclusions';
import type { DishForm } from './dishVocabulary';
import type { FoodTrait } from './foodTraits';
import type { Meal } from './recipe';
import type { RecipeSource } from './recipeSource';
import { getLineNutrient, sumFlavouringGrams, sumGroupGrams, type Serving } from './serving';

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
const NAUSEA = {
  maxFat: 12,
  maxSaturatedFat: 6,
  maxSweetening: 18,
  maxKcal: 450,
  maxFibre: 7,
  minGinger: 0.2,
  minPlainStarch: 25,
};
const SORE_MOUTH = { maxGinger: 5 };
const TASTE_CHANGE = { minHerbs: 6, minSeasoningWhenTart: 2 };
const APPETITE_LOSS = {
  maxGrams: 400,
  minKcalPerGram: 0.7,
  maxFibre: 7,
  minMealProtein: 14,
  minSmallDishProtein: 7,
};
const CONSTIPATION = { minMealFibre: 9, minSmallDishFibre: 5 };
const DIARRHOEA = {
  maxFibre: 4,
  maxFat: 12,
  maxSweetening: 15,
  maxPulsesAndWholegrains: 10,
  minPlainStarch: 20,
  minDrinkGrams: 150,
};
const WEIGHT_GAIN = { maxKcal: 450, minFibre: 6, minPlantFood: 200 };
const BONE_HEALTH = { minCalciumMg: 250, minProtein: 8 };

const FULL_MEALS: Meal[] = ['breakfast', 'soup', 'salad', 'main'];
const DRY_FORMS: DishForm[] = ['wrap', 'flatbread', 'muffins', 'loaf', 'cake', 'bars', 'balls'];
const RAW_FORMS: DishForm[] = ['salad', 'dip', 'toast'];

type HelpRule = (source: RecipeSource, serving: Serving, traits: FoodTrait[]) => boolean;

function isCoolingDish({ temperature, form }: RecipeSource): boolean {
  return (temperature === 'cold' || temperature === 'frozen') && !DRY_FORMS.includes(form);
}

/** Raw onion and garlic smell and sting well below the `traitMinGrams` that suits them cooked. */
function hasRawPungentIngredient({ method, form }: RecipeSource, serving: Serving): boolean {
  const isRawDish = method === 'no_cook' || RAW_FORMS.includes(form);
  return isRawDish && serving.lines.some(({ ingredient }) => ingredient.traits.includes('strong_smell'));
}

function hasPungentTopping({ toppings }: RecipeSource, serving: Serving): boolean {
  return serving.lines.some(
    ({ ingredient: { id, traits } }) => toppings.includes(id) && traits.includes('strong_smell'),
  );
}

/** Most strong-smelling vegetables (onion, garlic, cabbage) cause wind, even in amounts too small to smell. */
function hasFlatulentIngredient(serving: Serving): boolean {
  return serving.lines.some(
    ({ line, ingredient: { groups, traits } }) =>
      line.removal !== 'infused' && groups.includes('produce') && traits.includes('strong_smell'),
  );
}

function hasPotatoSkin({ ingredients }: RecipeSource): boolean {
  return ingredients.some(
    ({ ingredientId, note = '' }) => ingredientId.includes('potato') && !note.includes('peeled'),
  );
}

function hasSeafood(serving: Serving): boolean {
  return serving.lines.some(
    ({ ingredient: { origins } }) => origins.includes('fish') || origins.includes('shellfish'),
  );
}

/** Nuts, seeds, pips and husks. Bread and grains are left out, because theirs is only a rough crust. */
function hasCoarseIngredient(serving: Serving): boolean {
  return serving.lines.some(
    ({ line, ingredient }) =>
      line.removal === undefined &&
      ingredient.traits.includes('rough') &&
      !ingredient.groups.includes('plain_starch'),
  );
}

/** Sugars other than those of dairy foods and of the plain starches, which include banana and apple purée. */
function sumSweeteningGrams(serving: Serving): number {
  const lines = serving.lines.filter(
    ({ ingredient }) => ingredient.aisle !== 'dairy_and_eggs' && !ingredient.groups.includes('plain_starch'),
  );
  return sumBy(lines, line => getLineNutrient(line, 'sugars'));
}

const HELP_RULES: Record<FoodSideEffect, HelpRule> = {
  fatigue: (source, { nutrients }) =>
    source.activeMinutes <= FATIGUE.maxActiveMinutes &&
    nutrients.kcal >= FATIGUE.minKcal &&
    nutrients.protein >= FATIGUE.minProtein,

  nausea: (source, serving, traits) => {
    const { fat, saturatedFat, kcal, fibre } = serving.nutrients;
    const isLight =
      fat <= NAUSEA.maxFat &&
      saturatedFat <= NAUSEA.maxSaturatedFat &&
      kcal <= NAUSEA.maxKcal &&
      fibre <= NAUSEA.maxFibre;
    // Cold dulls sweetness, so a sorbet helps where an equally sweet cake does not.
    const isCloying = !isCoolingDish(source) && sumSweeteningGrams(serving) > NAUSEA.maxSweetening;
    const isHotSeafood = traits.includes('served_hot') && hasSeafood(serving);
    const isPungent = hasRawPungentIngredient(source, serving) || hasPungentTopping(source, serving);
    const isMild = !isHotSeafood && !traits.includes('caffeine') && !isPungent;
    const hasGinger = sumFlavouringGrams(serving, ['ginger']) >= NAUSEA.minGinger;
    const isStarchy = sumGroupGrams(serving, ['plain_starch']) >= NAUSEA.minPlainStarch;
    return isLight && !isCloying && isMild && (hasGinger || isStarchy || isCoolingDish(source));
  },

  // Its exclusions leave only soft and smooth dishes, of which the moist ones that do not sting help.
  sore_mouth: (source, serving) => {
    const isPlainRice = source.form === 'rice_dish' && source.meal === 'side';
    const isMoist = !DRY_FORMS.includes(source.form) && !isPlainRice;
    const isPungent =
      sumFlavouringGrams(serving, ['ginger']) > SORE_MOUTH.maxGinger ||
      hasRawPungentIngredient(source, serving);
    return isMoist && !isPungent;
  },

  taste_change: (source, serving, traits) => {
    const isSeasoned =
      sumFlavouringGrams(serving, ['herb', 'spice', 'ginger']) >= TASTE_CHANGE.minSeasoningWhenTart;
    const isRichInHerbs = sumFlavouringGrams(serving, ['herb']) >= TASTE_CHANGE.minHerbs;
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
    const isLight =
      fibre <= DIARRHOEA.maxFibre &&
      fat <= DIARRHOEA.maxFat &&
      sumSweeteningGrams(serving) <= DIARRHOEA.maxSweetening;
    const isBland =
      !traits.includes('strong_smell') && !traits.includes('acidic') && !hasFlatulentIngredient(serving);
    const hasRoughage =
      hasCoarseIngredient(serving) ||
      hasPotatoSkin(source) ||
      sumGroupGrams(serving, ['pulse', 'wholegrain']) > DIARRHOEA.maxPulsesAndWholegrains;
    const isStarchy = sumGroupGrams(serving, ['plain_starch']) >= DIARRHOEA.minPlainStarch;
    const isFluid = source.meal === 'drink' && serving.grams >= DIARRHOEA.minDrinkGrams;
    return isLight && isBland && !hasRoughage && (isStarchy || isFluid);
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
