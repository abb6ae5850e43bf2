import {
  buildShoppingList,
  isRecipeListed,
  shoppingItemCollection,
  shoppingRecipeCollection,
  type ShoppingList,
} from '@sorrel/domain';
import { useMemo } from 'react';

import { useRecords } from '../../hooks/useRecords';

/** Undefined while the device is being read. */
export function useShoppingList(): ShoppingList | undefined {
  const entries = useRecords(shoppingRecipeCollection);
  const items = useRecords(shoppingItemCollection);
  return useMemo(() => entries && items && buildShoppingList(entries, items), [entries, items]);
}

/** Undefined when `recipeId` is not on the list. */
export function useListedServings(recipeId: string): number | undefined {
  const entries = useRecords(shoppingRecipeCollection);
  return entries?.find(entry => entry.recipeId === recipeId && isRecipeListed(entry))?.servings;
}
