import type { ChatIndex } from './chatIndex';
import type { ChatTopic } from './chatTopic';
import { analyseMessage, type AnalysedMessage } from './keywords/analyseMessage';
import { matchKeyword } from './keywords/matchKeyword';
import { hasUnrelatedSubject } from './keywords/unrelatedSubject';
import { rankTopics } from './rankTopics';
import { correctSpelling, type SpellingIndex } from './text/correctSpelling';
import { restoreWarningPhrases } from './text/restoreWarningPhrases';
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

/** A warning phrase has priority at one typo. At two it gets only the words that have no other correction. */
function correctTypos(typedWords: string[], spelling: SpellingIndex): string[] {
  const words = restoreWarningPhrases(typedWords, spelling, 1).flatMap(word =>
    correctSpelling(word, spelling),
  );
  return restoreWarningPhrases(words, spelling, 2);
}

function isDrugQuestion(message: AnalysedMessage, index: ChatIndex, hasTopics: boolean): boolean {
  if (!hasTopics && hasUnrelatedSubject(message)) {
    return false;
  }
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
  const words = correctTypos(splitWords(truncated ? truncateMiddle(text) : text), index.spelling);
  const message = analyseMessage(words, index);
  const topics = rankTopics(message, index);
  return {
    topics,
    urgent: topics.some(topic => topic.redFlag),
    declinedDrugAdvice: isDrugQuestion(message, index, topics.length > 0),
    truncated,
  };
}
