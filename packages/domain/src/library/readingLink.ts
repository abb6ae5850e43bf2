import { object, string, type InferType } from 'yup';

import { createContentIdField, createEnumField } from '../schemaFields';
import { LIBRARY_TOPICS } from './libraryItem';

/** An external article in the Library's "More reading" section. */
export const readingLinkSchema = object({
  id: createContentIdField(),
  /** Written for Sorrel; it need not equal the title of the linked page. */
  title: string().required(),
  publisher: string().required(),
  summary: string().required(),
  topic: createEnumField(LIBRARY_TOPICS),
  url: string()
    .required()
    .url()
    .matches(/^https:\/\//, '${path} must start with https://'),
});
export type ReadingLink = InferType<typeof readingLinkSchema>;
