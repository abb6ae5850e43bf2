import { object, type InferType } from 'yup';

import { mergeByUpdatedAt, type Collection } from '../records/collection';
import { createEnumField, createTimestampField } from '../schemaFields';
import type { Precaution } from './vocabulary';

export const ARM_PRECAUTIONS = ['no_arm_raising', 'no_arm_loading'] as const satisfies Precaution[];

const armClearanceSchema = object({
  precaution: createEnumField(ARM_PRECAUTIONS),
  updatedAt: createTimestampField(),
});
/** When the user last lifted `precaution`. Only a surgery appointment after that time sets it again. */
export type ArmClearance = InferType<typeof armClearanceSchema>;

export const armClearanceCollection: Collection<ArmClearance> = {
  name: 'arm-clearances',
  schema: armClearanceSchema,
  isDeletable: false,
  getKey: clearance => clearance.precaution,
  merge: mergeByUpdatedAt,
};
