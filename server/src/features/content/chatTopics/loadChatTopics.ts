import { chatTopicSchema, type ChatTopic } from '@sorrel/domain';

import { loadYamlEntries } from '../contentFiles';

/** The values of the fields that a YAML entry may omit. */
const DEFAULT_FIELDS: Partial<ChatTopic> = {
  selfHelp: [],
  homeRemedies: [],
  redFlag: false,
  urgency: null,
  showsCrisisLine: false,
  therapyTags: [],
  profileSideEffect: null,
  linkedSideEffects: [],
  callTeamIf: [],
};

const entrySchema = chatTopicSchema.transform((entry: object) => ({ ...DEFAULT_FIELDS, ...entry }));

export function loadChatTopics(): ChatTopic[] {
  return loadYamlEntries('chat', entrySchema);
}
