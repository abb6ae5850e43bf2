import type { ChatIndex } from './chatIndex';
import { analyseMessage, type AnalysedMessage } from './keywords/analyseMessage';
import { matchKeyword } from './keywords/matchKeyword';
import { hasUnrelatedSubject } from './keywords/unrelatedSubject';
import { rankTopics, type TopicHit } from './rankTopics';
import { correctSpelling, type SpellingIndex } from './text/correctSpelling';
import { restoreWarningPhrases } from './text/restoreWarningPhrases';
import { splitWords } from './text/splitWords';

export interface KeywordMatch {
  message: AnalysedMessage;
  /** Best first. */
  hits: TopicHit[];
  declinedDrugAdvice: boolean;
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

/** The keyword stage of `matchMessage`, without the length limit and the classifier. */
export function matchKeywords(text: string, index: ChatIndex): KeywordMatch {
  const message = analyseMessage(correctTypos(splitWords(text), index.spelling), index);
  const hits = rankTopics(message, index);
  return {
    message,
    hits,
    declinedDrugAdvice: isDrugQuestion(message, index, hits.length > 0),
  };
}
