import { boolean, object, type InferType } from 'yup';

import { createContentIdField, createTimestampField } from '../schemaFields';
import { mergeByUpdatedAt, type Collection } from './collection';

const favouriteSchema = object({
  contentId: createContentIdField(),
  isFavourite: boolean().required(),
  updatedAt: createTimestampField(),
});
type Favourite = InferType<typeof favouriteSchema>;

export const favouriteCollection: Collection<Favourite> = {
  name: 'favourites',
  schema: favouriteSchema,
  isDeletable: false,
  getKey: favourite => favourite.contentId,
  merge: mergeByUpdatedAt,
};
