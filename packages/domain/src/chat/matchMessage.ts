import type { ChatIndex } from './chatIndex';
import type { ChatTopic } from './chatTopic';
import { analyseMessage, type AnalysedMessage } from './keywords/analyseMessage';
import { matchKeyword } from './keywords/matchKeyword';
import { rankTopics } from './rankTopics';
import { correctSpelling } from './text/correctSpelling';
import { splitWords } from './text/splitWords';

/** In UTF-16 code units, the unit of `maxLength` in a text input. */
export const MAX_CHAT_MESSAGE_LENGTH = 2000;

export interface ChatMatch {
  /** Best first. If it is empty, the chatbot offers the list of side effects and the warning signs. */
  topics: ChatTopic[];
  /** True if the first topic is a red flag. */
  urgent: boolean;
  /** True if the message asks about a dose, a drug or stopping a therapy. A red flag still comes first. */
  declinedDrugAdvice: boolean;
  /** True if the message exceeds `MAX_CHAT_MESSAGE_LENGTH`, so that only its start and end were read. */
  truncated: boolean;
}

function truncateMiddle(text: string): string {
  const partLength = MAX_CHAT_MESSAGE_LENGTH / 2;
  return `${text.slice(0, partLength)}\n${text.slice(-partLength)}`;
}

function isDrugQuestion(message: AnalysedMessage, index: ChatIndex, hasTopics: boolean): boolean {
  const keywords = hasTopics
    ? index.drugQuestionKeywords
    : [...index.drugQuestionKeywords, index.medicineKeyword];
  // A denial does not change the subject: "should I not take it?" is still a drug question.
  const messageWithoutDenials = { ...message, deniedIndexes: new Set<number>() };
  return keywords.some(keyword => matchKeyword(keyword, messageWithoutDenials).length > 0);
}

/** Matches what a user typed against the topics of `index`, which `createChatIndex` builds. */
export function matchMessage(text: string, index: ChatIndex): ChatMatch {
  const truncated = text.length > MAX_CHAT_MESSAGE_LENGTH;
  const typedWords = splitWords(truncated ? truncateMiddle(text) : text);
  const words = typedWords.flatMap(word => correctSpelling(word, index.spelling));
  const message = analyseMessage(words, index);
  const topics = rankTopics(message, index);
  return {
    topics,
    urgent: topics.some(topic => topic.redFlag),
    declinedDrugAdvice: isDrugQuestion(message, index, topics.length > 0),
    truncated,
  };
}
