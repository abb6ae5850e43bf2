import { INGREDIENT_REMOVALS, recipeSourceSchema, UNITS, type IngredientLine, type RecipeSource } from '@sorrel/domain';
import kebabCase from 'lodash/kebabCase';
import { array, string, type InferType } from 'yup';

import { findMediaUrl } from '../contentFiles';

const INGREDIENT_LINE_PATTERN = new RegExp(
  String.raw`^(?<qty>\d+(?:\.\d+)?) (?:(?<unit>${UNITS.join('|')}) )?(?<ingredientId>[a-z0-9-]+)` +
    String.raw`(?: \((?<removal>${INGREDIENT_REMOVALS.join('|')})\))?(?:, (?<note>.+))?$`,
);

/** A recipe as the YAML files hold it. `id` defaults to the title in kebab case. */
export const recipeEntrySchema = recipeSourceSchema
  .omit(['id', 'ingredients', 'imageUrl'])
  .shape({
    id: string().optional(),
    ingredients: array(
      string()
        .required()
        .matches(INGREDIENT_LINE_PATTERN, '${path} must read "QTY [UNIT] INGREDIENT-ID [(infused|sieved)][, NOTE]", but is "${value}"'),
    ).required(),
  })
  .exact();
type RecipeEntry = InferType<typeof recipeEntrySchema>;

function parseIngredientLine(text: string): Record<keyof IngredientLine, string | undefined> {
  const { qty, unit = 'piece', ingredientId, removal, note } = INGREDIENT_LINE_PATTERN.exec(text)?.groups ?? {};
  return { ingredientId, qty, unit, removal, note };
}

export function createRecipeSource(entry: RecipeEntry): RecipeSource {
  // kebabCase strips combining marks, but not precomposed Vietnamese letters such as "ở".
  const id = entry.id ?? kebabCase(entry.title.normalize('NFD'));
  return recipeSourceSchema.validateSync({
    ...entry,
    id,
    ingredients: entry.ingredients.map(parseIngredientLine),
    imageUrl: findMediaUrl(`recipes/${id}.webp`),
  });
}
