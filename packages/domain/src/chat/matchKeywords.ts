import type { ChatIndex } from './chatIndex';
import type { ChatTopic } from './chatTopic';
import { analyseMessage, type AnalysedMessage } from './keywords/analyseMessage';
import { matchKeyword } from './keywords/matchKeyword';
import { hasUnrelatedSubject } from './keywords/unrelatedSubject';
import { rankTopics, type TopicHit } from './rankTopics';
import { correctSpelling, type SpellingIndex } from './text/correctSpelling';
import { CLAUSE_BREAKS, FILLER_WORDS } from './text/functionWords';
import { restoreWarningPhrases } from './text/restoreWarningPhrases';
import { splitWords } from './text/splitWords';

/** How much of a message its topics explain. A fallback keyword explains nothing. */
type Coverage = 'none' | 'partial' | 'full';

export interface KeywordMatch {
  message: AnalysedMessage;
  topics: ChatTopic[];
  coverage: Coverage;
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

function measureCoverage(hits: TopicHit[], { words }: AnalysedMessage): Coverage {
  const specificHits = hits.filter(hit => !hit.isFallback);
  if (specificHits.length === 0) {
    return 'none';
  }
  const contentWordCount = words.filter(word => !FILLER_WORDS.has(word) && !CLAUSE_BREAKS.has(word)).length;
  return specificHits.some(hit => hit.wordIndexes.length >= contentWordCount) ? 'full' : 'partial';
}

/** The keyword stage of `matchMessage`, without the length limit and the classifier. */
export function matchKeywords(text: string, index: ChatIndex): KeywordMatch {
  const message = analyseMessage(correctTypos(splitWords(text), index.spelling), index);
  const hits = rankTopics(message, index);
  return {
    message,
    topics: hits.map(hit => hit.topic),
    coverage: measureCoverage(hits, message),
    declinedDrugAdvice: isDrugQuestion(message, index, hits.length > 0),
  };
}
