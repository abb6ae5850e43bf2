import {
  createTermMatcher,
  getGramsPerUnit,
  listIngredientTerms,
  normalizeTerm,
  type Ingredient,
  type IngredientsById,
  type RecipeSource,
  type Serving,
} from '@sorrel/domain';
import difference from 'lodash/difference';
import round from 'lodash/round';
import uniq from 'lodash/uniq';

/** Terms that are also verbs, categories or results of cooking, so they do not prove that an ingredient is used. */
const AMBIGUOUS_TERMS = [
  'water', 'ice', 'ice cube', 'juice', 'fruit', 'herbs', 'spices', 'meat', 'seeds', 'greens', 'toast', 'roll', 'bun', 'wrap', 'wrapper',
  'mince', 'squash', 'crumbs', 'dal', 'syrup', 'jam', 'chutney', 'bread', 'muffin', 'pastry', 'tortilla', 'oatcake', 'hummus',
  'gnocchi', 'tea', 'cloves',
].map(normalizeTerm);

/** Eight pinches are half a teaspoon, which a cook can measure. */
const MAX_PINCH_COUNT = 7;

/** The faults that make a recipe impossible to weigh, and so to check further. */
export function checkIngredientReferences(recipe: RecipeSource, ingredientsById: IngredientsById): string[] {
  return recipe.ingredients.flatMap(({ ingredientId, unit }) => {
    const ingredient = ingredientsById.get(ingredientId);
    if (!ingredient) {
      return [`unknown ingredient ${ingredientId}`];
    }
    return getGramsPerUnit(ingredient, unit) === null ? [`${ingredientId} has no weight for unit ${unit}; use g`] : [];
  });
}

export function checkQuantityPrecision(recipe: RecipeSource): string[] {
  return recipe.ingredients
    .filter(({ qty }) => round(qty, 1) !== qty)
    .map(({ ingredientId, qty }) => `qty ${qty} of ${ingredientId} would be shown rounded to 1 decimal place`);
}

export function checkPinches({ lines }: Serving): string[] {
  return lines
    .filter(({ line, ingredient }) => line.unit === 'pinch' && (line.qty > MAX_PINCH_COUNT || ingredient.gramsPerMl !== null))
    .map(({ line }) => `${line.qty} pinch of ${line.ingredientId} cannot be measured; use tsp`);
}

export function checkToppings(recipe: RecipeSource): string[] {
  const ingredientIds = recipe.ingredients.map(line => line.ingredientId);
  return difference(recipe.toppings, ingredientIds).map(id => `topping ${id} is not a listed ingredient`);
}

/** Returns the rule that steps mention every listed ingredient, and no other member of `allIngredients`. */
export function createMentionRule(allIngredients: Ingredient[]): (recipe: RecipeSource, listedIngredients: Ingredient[]) => string[] {
  const matchTerms = createTermMatcher(allIngredients);
  const listTerms = (ingredient: Ingredient): string[] => listIngredientTerms(ingredient).map(normalizeTerm);

  return (recipe, listedIngredients) => {
    const stepTerms = uniq(recipe.steps.flatMap(matchTerms));
    const unusedIngredients = listedIngredients.filter(ingredient => !listTerms(ingredient).some(term => stepTerms.includes(term)));
    const unlistedTerms = difference(stepTerms, listedIngredients.flatMap(listTerms), AMBIGUOUS_TERMS);
    return [
      ...unusedIngredients.map(ingredient => `no step uses ${ingredient.id} (terms: ${listIngredientTerms(ingredient).join(', ')})`),
      ...unlistedTerms.map(term => `a step mentions "${term}", which is not a listed ingredient`),
    ];
  };
}
