import { array, number, object, string, type InferType } from 'yup';

import { SIDE_EFFECTS, THERAPY_PHASES } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createIntegerField,
} from '../schemaFields';

export const MIND_SESSION_TYPES = ['relaxation', 'mindfulness', 'course_unit'] as const;
export type MindSessionType = (typeof MIND_SESSION_TYPES)[number];

const scriptSegmentSchema = object({
  text: string().required(),
  /** Silence after the text. */
  pauseSec: number().required().min(0),
});
export type ScriptSegment = InferType<typeof scriptSegmentSchema>;

export const mindSessionSchema = object({
  id: createContentIdField(),
  title: string().required(),
  introduction: string().required(),
  type: createEnumField(MIND_SESSION_TYPES),
  courseNo: createIntegerField(1, 3).nullable(),
  weekNo: createIntegerField(1, 4).nullable(),
  minutes: createIntegerField(1, 60),
  helpsWith: createEnumListField(SIDE_EFFECTS),
  /** The therapies it is written for, such as a session for the infusion chair. Empty means all. */
  therapyTags: createEnumListField(THERAPY_PHASES),
  script: array(scriptSegmentSchema).required().min(1),
  audioUrl: string().nullable().defined(),
  coverUrl: string().nullable().defined(),
});
export type MindSession = InferType<typeof mindSessionSchema>;
