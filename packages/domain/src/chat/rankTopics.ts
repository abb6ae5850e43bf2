import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { ChatIndex } from './chatIndex';
import { URGENCY_LEVELS, type ChatTopic } from './chatTopic';
import { denyMaskedPhrases, type AnalysedMessage } from './keywords/analyseMessage';
import type { Span } from './keywords/findPhrase';
import { findCandidates } from './keywords/firstTermIndex';
import { matchKeyword } from './keywords/matchKeyword';
import { parseKeyword } from './keywords/parseKeyword';
import { isEverydayUsage } from './keywords/unrelatedSubject';
import { FILLER_WORDS } from './text/functionWords';

export interface TopicHit {
  topic: ChatTopic;
  /** The content words that the topic's keywords hit. */
  wordIndexes: number[];
  /** True if only fallback keywords have a hit. */
  isFallback: boolean;
}

const INCIDENTAL_WORD_SCORE = 0.4;

function listContentWordIndexes(spans: Span[], message: AnalysedMessage): number[] {
  const wordIndexes = uniq(spans.flatMap(span => range(span.start, span.end)));
  return wordIndexes.filter(index => !FILLER_WORDS.has(message.words[index] ?? ''));
}

function listDeniedComplaints({ occurrences, deniedIndexes }: AnalysedMessage): Span[] {
  const complaints = Array.from(occurrences.get('$complaint') ?? [], ([start, end]) => ({ start, end }));
  return complaints.filter(span => deniedIndexes.has(span.start));
}

function findTopicHits(message: AnalysedMessage, index: ChatIndex): TopicHit[] {
  const candidates = findCandidates(index.keywordsByFirstTerm, message);
  const redFlagMessage = denyMaskedPhrases(message);
  const listHits = (keywords: string[], topic: ChatTopic): Span[][] =>
    keywords
      .filter(keyword => candidates.has(keyword))
      .map(keyword => matchKeyword(parseKeyword(keyword), topic.redFlag ? redFlagMessage : message))
      .filter(spans => spans.length > 0);
  const matches = index.entries
    .map(({ topic, keywords, fallbackKeywords }) => ({
      topic,
      keywordHits: listHits(keywords, topic),
      fallbackSpans: listHits(fallbackKeywords, topic).flat(),
    }))
    .filter(match => match.keywordHits.length > 0 || match.fallbackSpans.length > 0);
  const getClauseIndex = (span: Span): number | undefined => message.clauseIndexes[span.start];
  const firstSpans = matches.flatMap(match => match.keywordHits.flatMap(spans => spans.slice(0, 1)));
  // A denied complaint also accounts for its clause: "no pain in my chest" must not fall back to "chest".
  const explainedSpans = [...firstSpans, ...listDeniedComplaints(message)].filter(
    span => listContentWordIndexes([span], message).length > 0,
  );
  const explainedClauseIndexes = new Set(explainedSpans.map(getClauseIndex));
  return matches
    .map(({ topic, keywordHits, fallbackSpans }) => {
      const countedFallbackSpans = fallbackSpans.filter(
        span => !explainedClauseIndexes.has(getClauseIndex(span)),
      );
      return {
        topic,
        wordIndexes: listContentWordIndexes([...keywordHits.flat(), ...countedFallbackSpans], message),
        isFallback: keywordHits.length === 0,
      };
    })
    .filter(hit => hit.wordIndexes.length > 0);
}

/** True if another topic hit the same words and more, as "night sweats" does for "sweats". */
function isSubsumed({ wordIndexes }: TopicHit, hits: TopicHit[]): boolean {
  return hits.some(
    other =>
      other.wordIndexes.length > wordIndexes.length &&
      wordIndexes.every(index => other.wordIndexes.includes(index)),
  );
}

/** A red flag with several words is never dropped: "leg swollen, cancelled the football". */
function isOffTopic({ topic, wordIndexes }: TopicHit, message: AnalysedMessage): boolean {
  return (!topic.redFlag || wordIndexes.length === 1) && isEverydayUsage(wordIndexes, message);
}

/** The complaint outranks its setting or consequence: "itch" in "the itch keeps me awake". */
function scoreHit({ wordIndexes, isFallback }: TopicHit, { occurrences }: AnalysedMessage): number {
  return sumBy(wordIndexes, index =>
    isFallback || occurrences.get('$incidental_word')?.has(index) ? INCIDENTAL_WORD_SCORE : 1,
  );
}

/** Red flags by urgency, whatever their score; then the other topics by score and by order of mention. */
export function rankTopics(message: AnalysedMessage, index: ChatIndex): TopicHit[] {
  const hits = findTopicHits(message, index).filter(hit => !isOffTopic(hit, message));
  return sortBy(
    hits.filter(hit => hit.topic.redFlag || !isSubsumed(hit, hits)),
    ({ topic }) => !topic.redFlag,
    ({ topic }) => URGENCY_LEVELS.findIndex(level => level === topic.urgency),
    hit => -scoreHit(hit, message),
    ({ wordIndexes }) => Math.min(...wordIndexes),
  );
}
