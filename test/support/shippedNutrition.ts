import { deriveRecipe, indexIngredients, type Recipe } from '@sorrel/domain';

import { loadIngredients } from '../../server/src/features/content/ingredients/loadIngredients';
import { loadRecipes } from '../../server/src/features/content/recipes/loadRecipes';

export { loadLibraryItems } from '../../server/src/features/content/library/loadLibraryItems';

/** The recipes as the API serves them. */
export function loadShippedRecipes(): Recipe[] {
  const ingredientsById = indexIngredients(loadIngredients());
  return loadRecipes().map(source => deriveRecipe(source, ingredientsById));
}
