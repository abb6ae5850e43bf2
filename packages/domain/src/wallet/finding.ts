import { array, boolean, object, string, type InferType } from 'yup';

import { createLocalDateField, createTimestampField } from '../schemaFields';

export const MAX_FINDING_COUNT = 1000;
export const MAX_FINDING_TITLE_LENGTH = 120;
const MAX_FINDING_NOTE_LENGTH = 2000;

export const findingDetailsSchema = object({
  title: string().required().trim().max(MAX_FINDING_TITLE_LENGTH),
  date: createLocalDateField(),
  note: string().defined().trim().max(MAX_FINDING_NOTE_LENGTH),
});
export type FindingDetails = InferType<typeof findingDetailsSchema>;

/** `imageData` is a JPEG as base64. */
export const findingUploadSchema = findingDetailsSchema.shape({
  id: string().required().uuid(),
  imageData: string().required(),
});
export type FindingUpload = InferType<typeof findingUploadSchema>;

export const findingEditSchema = findingDetailsSchema.shape({ editedAt: createTimestampField() });
export type FindingEdit = InferType<typeof findingEditSchema>;

/** A finding without its full image. */
export const findingSchema = findingDetailsSchema.shape({
  id: string().required().uuid(),
  thumbnailData: string().required(),
  createdAt: createTimestampField(),
  editedAt: createTimestampField().nullable().defined(),
});
export type Finding = InferType<typeof findingSchema>;

export const findingWithImageSchema = findingSchema.shape({ imageData: string().required() });
export type FindingWithImage = InferType<typeof findingWithImageSchema>;

export const findingPageSchema = object({
  items: array(findingSchema).required(),
  deletedIds: array(string().required()).required(),
  cursor: string().required(),
  hasMore: boolean().required(),
});
export type FindingPage = InferType<typeof findingPageSchema>;

/** Last writer wins, and any edit supersedes the uploaded details. */
export function isNewerEdit(edit: FindingEdit, storedEditedAt: string | null): boolean {
  return storedEditedAt === null || edit.editedAt > storedEditedAt;
}
