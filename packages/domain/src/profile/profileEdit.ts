import difference from 'lodash/difference';
import union from 'lodash/union';

import type { Profile } from './profile';

const LIST_FIELDS = ['otherTherapies', 'sideEffects', 'diets', 'precautions'] as const;

export interface ProfileEdit {
  changes: Partial<Profile>;
  /** The profile that the user was shown. Without it, each list in `changes` replaces the current one. */
  baseProfile?: Profile | null;
}

function mergeLists(base: string[], edited: string[], current: string[]): string[] {
  const removed = difference(base, edited);
  const added = difference(edited, base);
  return union(difference(current, removed), added);
}

/**
 * The fields to write to `currentProfile`. A list gains and loses only the entries that the edit added and
 * removed, so an allergy or a precaution that another device added after `baseProfile` is kept.
 */
export function rebaseProfileEdit(
  { changes, baseProfile }: ProfileEdit,
  currentProfile: Profile | null,
): Partial<Profile> {
  if (!baseProfile || !currentProfile) {
    return changes;
  }
  const mergedLists = LIST_FIELDS.flatMap(name => {
    const edited = changes[name];
    return edited ? [[name, mergeLists(baseProfile[name], edited, currentProfile[name])] as const] : [];
  });
  return { ...changes, ...Object.fromEntries(mergedLists) };
}
