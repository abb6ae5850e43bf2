import { object, string, type InferType } from 'yup';

import { SIDE_EFFECTS, THERAPY_PHASES } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createIntegerField,
  createTextListField,
} from '../schemaFields';

export const LIBRARY_FORMATS = ['text', 'audio', 'video'] as const;
export type LibraryFormat = (typeof LIBRARY_FORMATS)[number];

export const NUTRITION_TOPICS = [
  'plate',
  'eating_in_therapy',
  'eating_with_side_effects',
  'diets',
  'supplements',
] as const;

export const LIBRARY_TOPICS = [
  'diagnosis',
  'therapies',
  'aftercare',
  'body',
  'feelings',
  'daily_life',
  'metastatic',
  'movement',
  ...NUTRITION_TOPICS,
] as const;
export type LibraryTopic = (typeof LIBRARY_TOPICS)[number];

export const VERDICTS = ['recommended', 'fine_with_care', 'ask_your_team', 'not_recommended'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Every article: the Library's own items, the nutrition concept and topic pages, and exercise knowledge. */
export const libraryItemSchema = object({
  id: createContentIdField(),
  title: string().required(),
  summary: string().required(),
  format: createEnumField(LIBRARY_FORMATS),
  topic: createEnumField(LIBRARY_TOPICS),
  /** Sort index within the topic; the chapter number for the topic `plate`. */
  sortIndex: createIntegerField(1, 1000),
  /** A Material Design Icons glyph name. */
  icon: string().required(),
  minutes: createIntegerField(1, 120),
  keyPoints: createTextListField().length(3),
  /** Markdown: `##` headings, paragraphs, lists, bold, and `>` for a caution. */
  body: string().nullable().defined(),
  mediaUrl: string().nullable().defined(),
  imageUrl: string().nullable().defined(),
  /** Each entry is "Publisher: Title. https://address". */
  sources: createTextListField().min(1),
  therapyTags: createEnumListField(THERAPY_PHASES),
  sideEffects: createEnumListField(SIDE_EFFECTS),
  verdict: createEnumField(VERDICTS).nullable(),
  /** The one thing to try that ends a chapter of the nutrition concept. */
  suggestion: string().nullable().defined(),
});
export type LibraryItem = InferType<typeof libraryItemSchema>;
