import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import { array, object, string, type InferType } from 'yup';

import { MAX_SERVINGS, MIN_SERVINGS, recipeIngredientSchema } from '../nutrition/recipe';
import { mergeByUpdatedAt, type Collection } from '../records/collection';
import { createContentIdField, createIntegerField, createTimestampField } from '../schemaFields';

const MAX_INGREDIENT_COUNT = 60;
const MAX_NAME_LENGTH = 200;
const MAX_GENERATION = 1_000_000;

const shoppingIngredientSchema = recipeIngredientSchema.omit(['note', 'terms']).shape({
  name: string().required().max(MAX_NAME_LENGTH),
  pluralName: string().optional().max(MAX_NAME_LENGTH),
});
export type ShoppingIngredient = InferType<typeof shoppingIngredientSchema>;

/** Counts servings instead of holding flags, so that raising the servings later lists only the difference. */
const purchaseSchema = object({
  ingredientId: createContentIdField(),
  checkedServings: createIntegerField(0, MAX_SERVINGS),
  /** The part of `checkedServings` that the user has cleared from the list. */
  clearedServings: createIntegerField(0, MAX_SERVINGS),
  updatedAt: createTimestampField(),
});
export type Purchase = InferType<typeof purchaseSchema>;

/** One recipe on the shopping list. It holds a snapshot, so that an edited or retired recipe does not change the list. */
const shoppingRecipeSchema = object({
  recipeId: createContentIdField(),
  /** Incremented each time the recipe returns to the list, which invalidates the earlier `purchases`. */
  generation: createIntegerField(1, MAX_GENERATION),
  title: string().required().max(MAX_NAME_LENGTH),
  baseServings: createIntegerField(MIN_SERVINGS, MAX_SERVINGS),
  servings: createIntegerField(MIN_SERVINGS, MAX_SERVINGS),
  /** The quantities for `baseServings`. Empty once the recipe is removed, because its key must stay reusable. */
  ingredients: array(shoppingIngredientSchema.required()).required().max(MAX_INGREDIENT_COUNT),
  purchases: array(purchaseSchema.required()).required().max(MAX_INGREDIENT_COUNT),
  /** Versions every field except `purchases`, whose entries have their own timestamps. */
  updatedAt: createTimestampField(),
});
export type ShoppingRecipe = InferType<typeof shoppingRecipeSchema>;

/** The higher `generation` wins. Within one, the last writer wins separately for the recipe and for each purchase. */
function mergeShoppingRecipes(stored: ShoppingRecipe, incoming: ShoppingRecipe): ShoppingRecipe {
  if (stored.generation !== incoming.generation) {
    return incoming.generation > stored.generation ? incoming : stored;
  }
  const latest = mergeByUpdatedAt(stored, incoming);
  const allPurchases = [...stored.purchases, ...incoming.purchases];
  const purchases = uniq(latest.ingredients.map(({ ingredientId }) => ingredientId)).flatMap(
    ingredientId =>
      maxBy(
        allPurchases.filter(purchase => purchase.ingredientId === ingredientId),
        'updatedAt',
      ) ?? [],
  );
  return { ...latest, purchases };
}

export const shoppingRecipeCollection: Collection<ShoppingRecipe> = {
  name: 'shopping-recipes',
  schema: shoppingRecipeSchema,
  isDeletable: false,
  getKey: entry => entry.recipeId,
  merge: mergeShoppingRecipes,
};
