import type { RecipeSource } from './recipeSource';
import type { Serving } from './serving';
import type { StorageCategory } from './storage';

/** Only a dish with almost no water, such as granola or toasted nuts, reaches this energy density. */
const MIN_DRY_KCAL_PER_GRAM = 3.5;

function hasCookedRice({ ingredients }: RecipeSource): boolean {
  return ingredients.some(
    ({ ingredientId }) => ingredientId.endsWith('-rice') && ingredientId !== 'puffed-rice',
  );
}

/** Weights are those before cooking, so crisp baking counts as dry whatever water its dough had. */
function isDry({ meal, texture, temperature }: RecipeSource, { nutrients, grams }: Serving): boolean {
  const hasLowMoisture = meal === 'baking' || nutrients.kcal / grams >= MIN_DRY_KCAL_PER_GRAM;
  return texture === 'crunchy' && temperature === 'room' && hasLowMoisture;
}

export function deriveStorage(source: RecipeSource, serving: Serving): StorageCategory {
  if (source.temperature === 'frozen') {
    return 'frozen';
  }
  if (hasCookedRice(source)) {
    return 'rice';
  }
  if (isDry(source, serving)) {
    return 'dry';
  }
  return source.meal === 'baking' ? 'baked' : 'chilled';
}
