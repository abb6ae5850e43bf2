import { FOOD_EXCLUSIONS, type Allergen, type Ingredient, type IngredientOrigin } from '@sorrel/domain';
import intersection from 'lodash/intersection';

import { checkRows } from '../checkRows';

const ORIGIN_BY_ALLERGEN: Partial<Record<Allergen, IngredientOrigin>> = {
  milk: 'dairy',
  egg: 'egg',
  fish: 'fish',
  crustacean: 'shellfish',
  mollusc: 'shellfish',
};

/** Slightly above 100, because the source rounds each figure separately. */
const MAX_GRAMS_PER_100_GRAMS = 102;

function checkIngredient(ingredient: Ingredient): string[] {
  const faults: string[] = [];
  const { protein, fat, saturatedFat, carbohydrate, sugars, fibre } = ingredient.nutrients;
  for (const allergen of ingredient.allergens) {
    const origin = ORIGIN_BY_ALLERGEN[allergen];
    if (origin && !ingredient.origins.includes(origin)) {
      faults.push(`allergen ${allergen} requires origin ${origin}`);
    }
  }
  for (const trait of intersection(ingredient.traits, FOOD_EXCLUSIONS.everyone)) {
    faults.push(`trait ${trait} is excluded for everyone`);
  }
  if (ingredient.traits.includes('lactose') && !ingredient.allergens.includes('milk')) {
    faults.push('trait lactose requires allergen milk');
  }
  if ((ingredient.gramsPerPiece === null) !== (ingredient.pluralName === null)) {
    faults.push('gramsPerPiece and pluralName must be set together');
  }
  if (protein + fat + carbohydrate + fibre > MAX_GRAMS_PER_100_GRAMS) {
    faults.push('nutrients add up to more than 100 g');
  }
  if (saturatedFat > fat || sugars > carbohydrate) {
    faults.push('saturatedFat exceeds fat, or sugars exceeds carbohydrate');
  }
  return faults;
}

export function checkIngredients(ingredients: Ingredient[]): string[] {
  return checkRows(ingredients, checkIngredient);
}
