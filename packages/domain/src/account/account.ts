import { object, string, type InferType } from 'yup';

import { profileSchema } from '../profile/profile';
import { createTimestampField } from '../schemaFields';
import { licenceSchema } from './licence';

export const accountSchema = object({
  id: string().required(),
  email: string().required(),
  createdAt: createTimestampField(),
  /** Null until a code is activated. */
  licence: licenceSchema.nullable().defined(),
  /** Null until profile setup is complete. */
  profile: profileSchema.nullable().defined(),
  /** The latest `editedAt` of a profile edit, if any. A device stamps its next edit after it. */
  profileEditedAt: createTimestampField().optional(),
});
export type Account = InferType<typeof accountSchema>;
