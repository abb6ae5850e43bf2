import { array, number, object, string, type InferType } from 'yup';

import { SIDE_EFFECTS, THERAPY_PHASES } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createIntegerField,
} from '../schemaFields';
import { COURSE_COUNT, UNITS_PER_COURSE } from './course';

const MIND_SESSION_TYPES = ['relaxation', 'mindfulness', 'course_unit'] as const;

export const scriptSegmentSchema = object({
  text: string().required(),
  /** Silence after the text. */
  pauseSec: number().required().min(0),
  /** When the text starts in the audio. Null until the audio is rendered. */
  startSec: number().min(0).nullable().defined(),
});
export type ScriptSegment = InferType<typeof scriptSegmentSchema>;

export const mindSessionSchema = object({
  id: createContentIdField(),
  title: string().required(),
  introduction: string().required(),
  type: createEnumField(MIND_SESSION_TYPES),
  courseNo: createIntegerField(1, COURSE_COUNT).nullable(),
  weekNo: createIntegerField(1, UNITS_PER_COURSE).nullable(),
  minutes: createIntegerField(1, 60),
  helpsWith: createEnumListField(SIDE_EFFECTS),
  /** The therapies it is written for, such as a session for the infusion chair. Empty means all. */
  therapyTags: createEnumListField(THERAPY_PHASES),
  /** Course units only: the text to read before the practice. Blank lines separate its paragraphs. */
  lesson: string().nullable().defined(),
  /** The guided practice, which is also the transcript of the audio. */
  script: array(scriptSegmentSchema).required().min(1),
  /** Course units only: the one thing to try during the week. */
  suggestion: string().nullable().defined(),
  audioUrl: string().nullable().defined(),
  /** The length of the audio. Null until the audio is rendered. */
  durationSec: number().integer().positive().nullable().defined(),
  coverUrl: string().nullable().defined(),
});
export type MindSession = InferType<typeof mindSessionSchema>;
