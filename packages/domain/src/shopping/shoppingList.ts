import orderBy from 'lodash/orderBy';

import { isRecipeListed } from './shoppingEdits';
import type { ShoppingItem } from './shoppingItem';
import { buildShoppingLines, type ShoppingLine } from './shoppingLines';
import type { ShoppingRecipe } from './shoppingRecipe';

export interface ShoppingList {
  recipes: ShoppingRecipe[];
  lines: ShoppingLine[];
  /** Newest first. */
  items: ShoppingItem[];
  /** Counts `lines` and `items`. */
  totalCount: number;
  uncheckedCount: number;
}

/** Totals are derived on read and never stored, so concurrent writes from two devices cannot corrupt them. */
export function buildShoppingList(
  entries: readonly ShoppingRecipe[],
  items: readonly ShoppingItem[],
): ShoppingList {
  const recipes = entries.filter(isRecipeListed);
  const lines = buildShoppingLines(recipes);
  const rows = [...lines, ...items];
  return {
    recipes,
    lines,
    items: orderBy(items, 'createdAt', 'desc'),
    totalCount: rows.length,
    uncheckedCount: rows.filter(({ isChecked }) => !isChecked).length,
  };
}
