import intersection from 'lodash/intersection';
import { object, string, type InferType } from 'yup';

import { listTherapies } from '../profile/impliedPrecautions';
import type { HealthProfile } from '../profile/profile';
import { PRECAUTIONS, THERAPY_PHASES } from '../profile/vocabulary';
import { createContentIdField, createEnumListField, createIntegerField } from '../schemaFields';

export const communityGroupSchema = object({
  id: createContentIdField(),
  title: string().required(),
  description: string().required(),
  /** A Material Design Icons glyph name. */
  icon: string().required(),
  sortIndex: createIntegerField(1, 1000),
  /** The group is listed first for users who have one of these therapies or precautions. */
  therapyTags: createEnumListField(THERAPY_PHASES).default([]),
  precautionTags: createEnumListField(PRECAUTIONS).default([]),
});
export type CommunityGroup = InferType<typeof communityGroupSchema>;

export function isGroupForProfile(group: CommunityGroup, profile: HealthProfile): boolean {
  return (
    intersection(group.therapyTags, listTherapies(profile)).length > 0 ||
    intersection(group.precautionTags, profile.precautions).length > 0
  );
}
