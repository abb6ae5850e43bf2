import {
  getNextTimestamp,
  isPurchaseClearable,
  isRecipeListed,
  markIngredientChecked,
  markPurchasesCleared,
  markRecipeRemoved,
  shoppingItemCollection,
  shoppingItemSchema,
  shoppingRecipeCollection,
  upsertShoppingRecipe,
  type Recipe,
  type ShoppingItem,
  type ShoppingLine,
} from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';

import type { UserSession } from '../../session/userSession';

export async function addRecipeToList(
  { records }: UserSession,
  { recipe, servings }: { recipe: Recipe; servings: number },
  now: Date,
): Promise<void> {
  const stored = await records.findRecord(shoppingRecipeCollection, recipe.id);
  await records.saveRecord(shoppingRecipeCollection, upsertShoppingRecipe(stored, recipe, servings, now));
}

export async function removeRecipeFromList(
  { records }: UserSession,
  recipeId: string,
  now: Date,
): Promise<void> {
  const stored = await records.findRecord(shoppingRecipeCollection, recipeId);
  if (stored) {
    await records.saveRecord(shoppingRecipeCollection, markRecipeRemoved(stored, now));
  }
}

export async function toggleLine({ records }: UserSession, line: ShoppingLine, now: Date): Promise<void> {
  const entries = await records.listRecords(shoppingRecipeCollection);
  const updatedEntries = entries
    .filter(({ recipeId }) => line.recipeIds.includes(recipeId))
    .map(entry => markIngredientChecked(entry, line.ingredientId, !line.isChecked, now));
  await records.saveRecords(shoppingRecipeCollection, updatedEntries);
}

export function toggleItem({ records }: UserSession, item: ShoppingItem, now: Date): Promise<void> {
  const updatedAt = getNextTimestamp(now, item.updatedAt);
  return records.saveRecord(shoppingItemCollection, { ...item, isChecked: !item.isChecked, updatedAt });
}

/** When an item with this text exists, ignoring case and spacing, it is unchecked instead of duplicated. */
export async function addItem(session: UserSession, input: string, now: Date): Promise<void> {
  const text = input.trim().replace(/\s+/g, ' ');
  const items = await session.records.listRecords(shoppingItemCollection);
  const existingItem = items.find(item => item.text.toLowerCase() === text.toLowerCase());
  if (!existingItem) {
    const createdAt = now.toISOString();
    const item = { id: createUuid(), text, isChecked: false, createdAt, updatedAt: createdAt };
    await session.records.saveRecord(shoppingItemCollection, shoppingItemSchema.validateSync(item));
  } else if (existingItem.isChecked) {
    await toggleItem(session, existingItem, now);
  }
}

export function deleteItems({ records }: UserSession, items: readonly ShoppingItem[]): Promise<void> {
  return records.deleteRecords(
    shoppingItemCollection,
    items.map(({ id }) => id),
  );
}

export async function clearCheckedEntries(session: UserSession, now: Date): Promise<void> {
  const { records } = session;
  const entries = await records.listRecords(shoppingRecipeCollection);
  const items = await records.listRecords(shoppingItemCollection);
  const clearedEntries = entries
    .filter(({ purchases }) => purchases.some(isPurchaseClearable))
    .map(entry => markPurchasesCleared(entry, now));
  await records.saveRecords(shoppingRecipeCollection, clearedEntries);
  await deleteItems(
    session,
    items.filter(({ isChecked }) => isChecked),
  );
}

export async function clearList(session: UserSession, now: Date): Promise<void> {
  const { records } = session;
  const entries = await records.listRecords(shoppingRecipeCollection);
  const removedEntries = entries.filter(isRecipeListed).map(entry => markRecipeRemoved(entry, now));
  await records.saveRecords(shoppingRecipeCollection, removedEntries);
  await deleteItems(session, await records.listRecords(shoppingItemCollection));
}
