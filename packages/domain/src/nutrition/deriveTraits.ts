import sumBy from 'lodash/sumBy';

import type { DishForm } from './dishVocabulary';
import { listUncookedIngredients } from './doneness';
import { FOOD_SAFETY_TRAITS, FOOD_TRAITS, type FoodTrait } from './foodTraits';
import type { Meal } from './recipe';
import type { RecipeSource } from './recipeSource';
import type { Serving, WeighedLine } from './serving';

// Per serving. A recipe above a limit has the trait.
const FATTY_LIMIT_GRAMS = 17.5;
const VERY_SWEET_LIMIT_GRAMS = 27;
const SALTY_LIMIT_GRAMS = 1.2;
const HIGH_FIBRE_LIMIT_GRAMS = 5;

const LOW_ENERGY_BELOW_KCAL: Record<Meal, number> = {
  breakfast: 250,
  soup: 200,
  salad: 250,
  main: 350,
  side: 120,
  snack: 130,
  drink: 130,
  baking: 130,
  dessert: 150,
};

const TRAITS_AT_ANY_AMOUNT: FoodTrait[] = ['alcohol', 'cyp3a4_fruit', ...FOOD_SAFETY_TRAITS];
const ROUGH_FORMS: DishForm[] = ['toast', 'biscuits'];

/** Amounts add up: half the threshold of onion and half that of garlic make a strong smell. */
function hasIngredientTrait(allLines: WeighedLine[], trait: FoodTrait): boolean {
  const lines = allLines.filter(({ ingredient }) => ingredient.traits.includes(trait));
  if (TRAITS_AT_ANY_AMOUNT.includes(trait)) {
    return lines.length > 0;
  }
  const thresholdFraction = sumBy(lines, ({ ingredient, gramsPerServing }) =>
    ingredient.traitMinGrams === null ? 1 : gramsPerServing / ingredient.traitMinGrams,
  );
  return thresholdFraction >= 1;
}

function isRough(source: RecipeSource, serving: Serving): boolean {
  if (source.texture === 'firm' || source.texture === 'crunchy' || ROUGH_FORMS.includes(source.form)) {
    return true;
  }
  if (source.texture === 'soft') {
    const eatenLines = serving.lines.filter(({ line }) => line.removal === undefined);
    return hasIngredientTrait(eatenLines, 'rough');
  }
  // A smooth dish has its nuts and seeds blended or strained out, unless they are toppings.
  return serving.lines.some(
    ({ ingredient }) => ingredient.traits.includes('rough') && source.toppings.includes(ingredient.id),
  );
}

export function deriveTraits(source: RecipeSource, serving: Serving): FoodTrait[] {
  const { fat, sugars, salt, fibre, kcal } = serving.nutrients;
  const ingredients = serving.lines.map(line => line.ingredient);
  const uncookedIngredients = listUncookedIngredients(source, ingredients);
  const dishTraits: Partial<Record<FoodTrait, boolean>> = {
    fried: source.method === 'fry' || source.method === 'stir_fry',
    served_hot: source.temperature === 'hot',
    fatty: fat > FATTY_LIMIT_GRAMS,
    very_sweet: sugars > VERY_SWEET_LIMIT_GRAMS,
    salty: salt > SALTY_LIMIT_GRAMS,
    high_fibre: fibre > HIGH_FIBRE_LIMIT_GRAMS,
    low_energy: kcal < LOW_ENERGY_BELOW_KCAL[source.meal],
  };
  return FOOD_TRAITS.filter(trait => {
    if (trait === 'rough') {
      return isRough(source, serving);
    }
    return (
      dishTraits[trait] === true ||
      hasIngredientTrait(serving.lines, trait) ||
      uncookedIngredients.some(({ uncookedTrait }) => uncookedTrait === trait)
    );
  });
}
