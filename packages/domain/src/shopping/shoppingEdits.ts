import omit from 'lodash/omit';

import { getNextTimestamp } from '../dates';
import type { Recipe } from '../nutrition/recipe';
import type { Purchase, ShoppingRecipe } from './shoppingRecipe';

export function findPurchase(entry: ShoppingRecipe, ingredientId: string): Purchase | undefined {
  return entry.purchases.find(purchase => purchase.ingredientId === ingredientId);
}

/** False once the recipe is removed or all of its ingredients are cleared. */
export function isRecipeListed(entry: ShoppingRecipe): boolean {
  return entry.ingredients.some(
    ({ ingredientId }) => entry.servings > (findPurchase(entry, ingredientId)?.clearedServings ?? 0),
  );
}

/** Lists `recipe` for `servings`. A recipe that is already listed keeps its purchases and is not added twice. */
export function upsertShoppingRecipe(
  stored: ShoppingRecipe | undefined,
  recipe: Recipe,
  servings: number,
  now: Date,
): ShoppingRecipe {
  const updatedAt = getNextTimestamp(now, stored?.updatedAt);
  if (stored && isRecipeListed(stored)) {
    return { ...stored, servings, updatedAt };
  }
  return {
    recipeId: recipe.id,
    generation: (stored?.generation ?? 0) + 1,
    title: recipe.title,
    baseServings: recipe.servings,
    servings,
    ingredients: recipe.ingredients
      .filter(({ aisle }) => aisle !== 'none')
      .map(ingredient => omit(ingredient, ['note', 'terms'])),
    purchases: [],
    updatedAt,
  };
}

export function markRecipeRemoved(entry: ShoppingRecipe, now: Date): ShoppingRecipe {
  return { ...entry, ingredients: [], purchases: [], updatedAt: getNextTimestamp(now, entry.updatedAt) };
}

export function markIngredientChecked(
  entry: ShoppingRecipe,
  ingredientId: string,
  isChecked: boolean,
  now: Date,
): ShoppingRecipe {
  const previous = findPurchase(entry, ingredientId);
  const clearedServings = previous?.clearedServings ?? 0;
  const purchase: Purchase = {
    ingredientId,
    checkedServings: isChecked ? Math.max(entry.servings, clearedServings) : clearedServings,
    clearedServings,
    updatedAt: getNextTimestamp(now, previous?.updatedAt),
  };
  return { ...entry, purchases: [...entry.purchases.filter(other => other !== previous), purchase] };
}

export function isPurchaseClearable({ checkedServings, clearedServings }: Purchase): boolean {
  return checkedServings > clearedServings;
}

export function markPurchasesCleared(entry: ShoppingRecipe, now: Date): ShoppingRecipe {
  const purchases = entry.purchases.map(purchase =>
    isPurchaseClearable(purchase)
      ? {
          ...purchase,
          clearedServings: purchase.checkedServings,
          updatedAt: getNextTimestamp(now, purchase.updatedAt),
        }
      : purchase,
  );
  return { ...entry, purchases };
}
