import partition from 'lodash/partition';

import type { ChatIndex } from './chatIndex';
import type { ChatTopic } from './chatTopic';
import { extractFeatures } from './classifier/extractFeatures';
import { predictDrugQuestion } from './classifier/predictDrugQuestion';
import { predictRedFlag, resemblesRedFlag } from './classifier/predictRedFlag';
import { matchKeywords } from './matchKeywords';

/** In UTF-16 code units, the unit of `maxLength` in a text input. */
export const MAX_CHAT_MESSAGE_LENGTH = 2000;

export interface ChatMatch {
  /** Best first. If it is empty, the chatbot offers the list of side effects and the warning signs. */
  topics: ChatTopic[];
  /** True if the first topic is a red flag. */
  urgent: boolean;
  /** True if the message is not urgent but resembles an urgent one, so that tips alone could falsely reassure. */
  borderline: boolean;
  /** True if the message asks about a dose, a drug or stopping a therapy. A red flag still comes first. */
  declinedDrugAdvice: boolean;
  /** True if the message exceeds `MAX_CHAT_MESSAGE_LENGTH`, so that only its start and end were read. */
  truncated: boolean;
}

function truncateMiddle(text: string): string {
  const partLength = MAX_CHAT_MESSAGE_LENGTH / 2;
  return `${text.slice(0, partLength)}\n${text.slice(-partLength)}`;
}

/** Matches what a user typed against the topics of `index`, which `createChatIndex` builds. */
export function matchMessage(text: string, index: ChatIndex): ChatMatch {
  const truncated = text.length > MAX_CHAT_MESSAGE_LENGTH;
  const match = matchKeywords(truncated ? truncateMiddle(text) : text, index);
  const passages = extractFeatures(match.message);
  const predictedRedFlag = predictRedFlag(passages, match, index);
  const keywordTopics = match.hits.map(hit => hit.topic);
  const [redFlags, otherTopics] = partition(keywordTopics, topic => topic.redFlag);
  const topics = predictedRedFlag ? [...redFlags, predictedRedFlag, ...otherTopics] : keywordTopics;
  const urgent = topics.some(topic => topic.redFlag);
  return {
    topics,
    urgent,
    borderline: !urgent && resemblesRedFlag(passages, match),
    declinedDrugAdvice: match.declinedDrugAdvice || predictDrugQuestion(passages),
    truncated,
  };
}
