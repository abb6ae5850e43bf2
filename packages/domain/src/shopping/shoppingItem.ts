import { boolean, object, string, type InferType } from 'yup';

import { mergeByUpdatedAt, type Collection } from '../records/collection';
import { createTimestampField } from '../schemaFields';

export const MAX_SHOPPING_ITEM_LENGTH = 100;

/** An item that the user typed. */
export const shoppingItemSchema = object({
  id: string().required().uuid(),
  text: string().required().trim().max(MAX_SHOPPING_ITEM_LENGTH),
  isChecked: boolean().required(),
  createdAt: createTimestampField(),
  updatedAt: createTimestampField(),
});
export type ShoppingItem = InferType<typeof shoppingItemSchema>;

export const shoppingItemCollection: Collection<ShoppingItem> = {
  name: 'shopping-items',
  schema: shoppingItemSchema,
  isDeletable: true,
  getKey: item => item.id,
  merge: mergeByUpdatedAt,
};
