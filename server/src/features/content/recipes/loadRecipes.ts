import type { RecipeSource } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';
import { createRecipeSource, recipeEntrySchema } from './recipeEntry';

export function loadRecipes(): RecipeSource[] {
  return loadYamlEntries('recipes', recipeEntrySchema).map(createRecipeSource);
}
