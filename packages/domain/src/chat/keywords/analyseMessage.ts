import range from 'lodash/range';
import { stemmer } from 'stemmer';

import type { SpellingIndex } from '../text/correctSpelling';
import { findNegations } from '../text/findNegations';
import { findReassurances } from '../text/findReassurances';
import { CLAUSE_BREAKS, DETERMINERS, FILLER_WORDS } from '../text/functionWords';
import { COMPUTED_GROUPS } from '../vocabulary/computedGroups';
import { addOccurrence, findPhrase, type IndexedWords, type Span } from './findPhrase';
import { findCandidates, type FirstTermIndex } from './firstTermIndex';
import type { Phrase } from './parseKeyword';

export interface ParsedVocabulary {
  wordGroups: { name: string; phrases: Phrase[] }[];
  groupPhrases: FirstTermIndex<Phrase>;
  fixedExpressions: FirstTermIndex<Phrase>;
  maskedPhrases: FirstTermIndex<Phrase>;
  spelling: SpellingIndex;
}

export interface AnalysedMessage extends IndexedWords {
  /** For each word, the number of content words up to and including it. Distances use this scale. */
  positions: number[];
  clauseIndexes: number[];
  /** Clauses that describe a body part or name a standalone symptom, which need no word of another clause. */
  completeClauseIndexes: ReadonlySet<number>;
  deniedIndexes: ReadonlySet<number>;
  maskedIndexes: number[];
  expressionByWordIndex: ReadonlyMap<number, Span>;
}

function addWordGroups(message: IndexedWords, { wordGroups, groupPhrases }: ParsedVocabulary): void {
  const candidates = findCandidates(groupPhrases, message);
  for (const { name, phrases } of wordGroups) {
    const spans = phrases
      .filter(phrase => candidates.has(phrase))
      .flatMap(phrase => findPhrase(phrase, message));
    spans.forEach(span => addOccurrence(message, name, span));
    // A phrase of a later group may start with this group.
    if (spans.length > 0) {
      groupPhrases.get(name)?.forEach(phrase => candidates.add(phrase));
    }
  }
}

function indexWords(words: string[], vocabulary: ParsedVocabulary): IndexedWords {
  const message: IndexedWords = { words, occurrences: new Map() };
  const computedGroups = Object.entries(COMPUTED_GROUPS);
  words.forEach((word, index) => {
    const span = { start: index, end: index + 1 };
    addOccurrence(message, stemmer(word), span);
    // The stemmer does not reduce "nervousness" or "grogginess" to the stem of its adjective.
    if (word.endsWith('ness')) {
      addOccurrence(message, stemmer(word.replace(/iness$/, 'y').replace(/ness$/, '')), span);
    }
    addOccurrence(message, `=${word}`, span);
    for (const [name, isMember] of computedGroups) {
      if (isMember(words, index, vocabulary.spelling)) {
        addOccurrence(message, name, span);
      }
    }
  });
  addWordGroups(message, vocabulary);
  return message;
}

function countCumulatively(words: string[], isCounted: (word: string, index: number) => boolean): number[] {
  let count = 0;
  return words.map((word, index) => (isCounted(word, index) ? ++count : count));
}

function listStartIndexes(groupName: string, { occurrences }: IndexedWords): number[] {
  return [...(occurrences.get(groupName)?.keys() ?? [])];
}

function findCompleteClauses(message: IndexedWords, clauseIndexes: number[]): Set<number> {
  const listClauses = (groupName: string): number[] =>
    listStartIndexes(groupName, message).map(start => clauseIndexes[start] ?? 0);
  const describingClauses = new Set([...listClauses('$complaint'), ...listClauses('$fine')]);
  const bodyPartClauses = listClauses('$body_part');
  return new Set([
    ...bodyPartClauses.filter(clauseIndex => describingClauses.has(clauseIndex)),
    // In "fatigue chest and arm pain" the body part still needs the complaint of the next clause.
    ...listClauses('$standalone_symptom').filter(clauseIndex => !bodyPartClauses.includes(clauseIndex)),
  ]);
}

/** In "no chest pain" and "neither leg is swollen" the denial of the body part also covers its complaint. */
function findDeniedWords(message: IndexedWords): Set<number> {
  const deniedIndexes = findNegations(message.words);
  message.occurrences.get('$body_part')?.forEach((end, start) => {
    if (deniedIndexes.has(start) && message.occurrences.get('$complaint')?.has(end)) {
      deniedIndexes.add(end);
    }
  });
  message.occurrences.get('$absent_complaint')?.forEach((end, start) => {
    range(start + 1, end).forEach(index => deniedIndexes.add(index));
  });
  // "Not short of breath" and "no blood clot" must not leave their last word to another keyword.
  for (const groupName of ['$breathless', '$complication']) {
    message.occurrences.get(groupName)?.forEach((end, start) => {
      if (deniedIndexes.has(start)) {
        deniedIndexes.add(end - 1);
      }
    });
  }
  return new Set([...deniedIndexes, ...findReassurances(message.words)]);
}

export function analyseMessage(words: string[], vocabulary: ParsedVocabulary): AnalysedMessage {
  const message = indexWords(words, vocabulary);
  // A clause also ends without punctuation in "chest is fine its my knees that ache".
  const statementEnds = new Set(message.occurrences.get('$healthy_part')?.values());
  const clauseIndexes = countCumulatively(
    words,
    (word, index) => CLAUSE_BREAKS.has(word) || statementEnds.has(index),
  );
  const findExpressions = (phrases: FirstTermIndex<Phrase>): Span[] =>
    [...findCandidates(phrases, message)].flatMap(phrase => findPhrase(phrase, message, DETERMINERS));
  const expressions = findExpressions(vocabulary.fixedExpressions);
  return {
    ...message,
    positions: countCumulatively(words, word => !FILLER_WORDS.has(word)),
    clauseIndexes,
    completeClauseIndexes: findCompleteClauses(message, clauseIndexes),
    deniedIndexes: findDeniedWords(message),
    maskedIndexes: findExpressions(vocabulary.maskedPhrases).flatMap(span => range(span.start, span.end)),
    expressionByWordIndex: new Map(
      expressions.flatMap(span => range(span.start, span.end).map(index => [index, span])),
    ),
  };
}

/** Returns `message` as red flags read it: the words of its masked phrases count as denied. */
export function denyMaskedPhrases(message: AnalysedMessage): AnalysedMessage {
  return { ...message, deniedIndexes: new Set([...message.deniedIndexes, ...message.maskedIndexes]) };
}
