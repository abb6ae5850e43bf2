import { ingredientSchema, type Ingredient } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

export function loadIngredients(): Ingredient[] {
  return loadYamlEntries('ingredients', ingredientSchema.exact());
}
