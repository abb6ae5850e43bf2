import { array, boolean, object, string, type InferType } from 'yup';

import { SIDE_EFFECTS, THERAPY_PHASES } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createTextListField,
} from '../schemaFields';

/**
 * The levels of a red flag, highest first. Each starts with "Contact your care team now."
 * - `emergency` adds: call the emergency services.
 * - `urgent` adds: go to the emergency department if the care team cannot be reached.
 * - `care_team` adds nothing.
 */
export const URGENCY_LEVELS = ['emergency', 'urgent', 'care_team'] as const;
export type UrgencyLevel = (typeof URGENCY_LEVELS)[number];

const followUpAnswerSchema = object({
  label: string().required(),
  /** The red-flag topic that this answer opens, or null if the answer is not a red flag. */
  redFlagTopicId: createContentIdField().nullable(),
});

const followUpSchema = object({
  question: string().required(),
  answers: array(followUpAnswerSchema).required().min(2),
});

export const chatTopicSchema = object({
  id: createContentIdField(),
  /** The title that users see. */
  sideEffect: string().required(),
  /** The syntax is described in docs/chatbot.md. */
  keywords: createTextListField().min(1),
  explanation: string().required(),
  selfHelp: createTextListField(),
  homeRemedies: createTextListField(),
  /** In a red-flag topic this is the only list of tips: what to do while getting help. */
  behaviour: createTextListField(),
  redFlag: boolean().required(),
  /** Null if and only if `redFlag` is false. */
  urgency: createEnumField(URGENCY_LEVELS).nullable(),
  showsCrisisLine: boolean().required(),
  /** The therapies that the topic is listed under. Empty means any therapy. */
  therapyTags: createEnumListField(THERAPY_PHASES),
  /** The side effect that the chatbot offers to add to the profile or the check-in. */
  profileSideEffect: createEnumField(SIDE_EFFECTS).nullable(),
  /** The topic links to the recipes, exercises and mind sessions tagged with these side effects. */
  linkedSideEffects: createEnumListField(SIDE_EFFECTS),
  /** Each entry completes the heading "Call your team if". */
  callTeamIf: createTextListField(),
  /** Each entry is "Publisher: Title. https://address". */
  sources: createTextListField().min(1),
  /** The one question about severity. Null in a red-flag topic. */
  followUp: followUpSchema.nullable().default(null),
});
export type ChatTopic = InferType<typeof chatTopicSchema>;
