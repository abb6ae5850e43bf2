import union from 'lodash/union';
import xor from 'lodash/xor';
import type { InferType } from 'yup';

import { createTimestampField } from '../schemaFields';
import { profileSchema, type Profile } from './profile';

export const PROFILE_LIST_FIELDS = ['otherTherapies', 'sideEffects', 'diets', 'precautions'] as const;
type ListField = (typeof PROFILE_LIST_FIELDS)[number];

/** The changed fields, with what is needed to merge them with another device's edits. */
export const profileEditSchema = profileSchema.partial().shape({
  /** The lists as the user saw them before this edit. Defaults to the stored lists. */
  previous: profileSchema.pick(PROFILE_LIST_FIELDS).partial().optional().default(undefined),
  /** Without it, the edit always wins. */
  editedAt: createTimestampField().optional(),
});
export type ProfileEdit = InferType<typeof profileEditSchema>;

/** The `editedAt` of the last edit, by field (`fitnessLevel`) or by list item (`diets.vegan`). */
export type ProfileTimestamps = Record<string, string>;

function isListField(field: string): field is ListField {
  return PROFILE_LIST_FIELDS.includes(field as ListField);
}

/**
 * The last writer wins separately for each field and each list item. A delayed or repeated `edit` therefore
 * undoes no newer one, and precautions that were added on two devices both survive.
 */
export function applyProfileEdit(
  storedProfile: Profile,
  { previous, editedAt, ...changes }: ProfileEdit,
  storedTimestamps: ProfileTimestamps = {},
): { profile: Profile; timestamps: ProfileTimestamps } {
  const timestamps = { ...storedTimestamps };

  /** False, without a change, when `key` has an edit that is at least as recent. */
  function advanceTimestamp(key: string): boolean {
    if (editedAt === undefined) {
      return true;
    }
    if (editedAt <= (timestamps[key] ?? '')) {
      return false;
    }
    timestamps[key] = editedAt;
    return true;
  }

  function mergeList(field: ListField, editedItems: string[]): string[] {
    const storedItems: string[] = storedProfile[field];
    const toggledItems = xor(previous?.[field] ?? storedItems, editedItems);
    const acceptedItems = toggledItems.filter(item => advanceTimestamp(`${field}.${item}`));
    return union(storedItems, editedItems).filter(item =>
      acceptedItems.includes(item) ? editedItems.includes(item) : storedItems.includes(item),
    );
  }

  const acceptedChanges: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(changes)) {
    if (isListField(field)) {
      acceptedChanges[field] = mergeList(field, value as string[]);
    } else if (advanceTimestamp(field)) {
      acceptedChanges[field] = value;
    }
  }
  return { profile: { ...storedProfile, ...acceptedChanges }, timestamps };
}
