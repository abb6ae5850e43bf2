import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { ChatTopic } from './chatTopic';
import type { ParsedVocabulary } from './keywords/analyseMessage';
import { KEYWORD_PATTERN } from './keywords/findKeywordErrors';
import { indexByFirstTerm, type FirstTermIndex } from './keywords/firstTermIndex';
import {
  isFallbackKeyword,
  parseFirstSlot,
  parseKeyword,
  parsePhrase,
  splitList,
  type Keyword,
  type Phrase,
} from './keywords/parseKeyword';
import { createSpellingIndex } from './text/correctSpelling';
import { FILLER_WORDS } from './text/functionWords';
import { splitWords } from './text/splitWords';
import { AMBIENT_SUBJECTS } from './vocabulary/ambientSubjects';
import { DRUG_AND_SUPPLEMENT_NAMES } from './vocabulary/drugNames';
import { DRUG_QUESTION_KEYWORDS, MEDICINE_KEYWORD } from './vocabulary/drugQuestions';
import { FIXED_EXPRESSIONS } from './vocabulary/fixedExpressions';
import { MASKED_PHRASES } from './vocabulary/maskedPhrases';
import { SUBJECT_GROUPS } from './vocabulary/subjectGroups';
import { WORD_GROUPS } from './vocabulary/wordGroups';

interface ChatIndexEntry {
  topic: ChatTopic;
  keywords: string[];
  fallbackKeywords: string[];
}

export interface ChatIndex extends ParsedVocabulary {
  entries: ChatIndexEntry[];
  keywordsByFirstTerm: FirstTermIndex<string>;
  drugQuestionKeywords: Keyword[];
  medicineKeyword: Keyword;
}

/** A topic's title is always one of its keywords. */
function listKeywords(topic: ChatTopic): string[] {
  // A malformed keyword such as "?" would match the punctuation of any message.
  const validKeywords = topic.keywords.filter(keyword => KEYWORD_PATTERN.test(keyword));
  return [splitWords(topic.sideEffect).join(' '), ...validKeywords];
}

function createEntry(topic: ChatTopic): ChatIndexEntry {
  const [fallbackKeywords, keywords] = partition(listKeywords(topic), isFallbackKeyword);
  return { topic, keywords, fallbackKeywords };
}

function indexPhrases(phrases: Phrase[]): FirstTermIndex<Phrase> {
  return indexByFirstTerm(phrases, phrase => phrase);
}

/** Symptom words come first, so that they win when a misspelling has several corrections. */
function listVocabulary(topics: readonly ChatTopic[]): string[] {
  const texts = [
    ...Object.values(WORD_GROUPS),
    ...sortBy(topics, topic => !topic.redFlag).flatMap(listKeywords),
    ...DRUG_AND_SUPPLEMENT_NAMES,
    ...DRUG_QUESTION_KEYWORDS,
    ...FIXED_EXPRESSIONS,
    ...MASKED_PHRASES,
    ...FILLER_WORDS,
    ...Object.values(SUBJECT_GROUPS),
    ...AMBIENT_SUBJECTS,
  ];
  const terms = new Set(texts.join(' ').split(/[\s/,=]+/));
  return splitWords([...terms].filter(term => !term.startsWith('$')).join(','));
}

/** Indexes the keywords of `topics`. Call it once for each version of the content, not for each message. */
export function createChatIndex(topics: readonly ChatTopic[]): ChatIndex {
  const entries = topics.map(createEntry);
  const keywords = entries.flatMap(entry => [...entry.keywords, ...entry.fallbackKeywords]);
  const wordGroups = Object.entries({ ...WORD_GROUPS, ...SUBJECT_GROUPS }).map(([name, list]) => ({
    name,
    phrases: splitList(list).map(parsePhrase),
  }));
  return {
    entries,
    keywordsByFirstTerm: indexByFirstTerm(keywords, parseFirstSlot),
    wordGroups,
    groupPhrases: indexPhrases(wordGroups.flatMap(group => group.phrases)),
    fixedExpressions: indexPhrases(FIXED_EXPRESSIONS.map(parsePhrase)),
    maskedPhrases: indexPhrases(MASKED_PHRASES.map(parsePhrase)),
    drugQuestionKeywords: DRUG_QUESTION_KEYWORDS.map(parseKeyword),
    medicineKeyword: parseKeyword(MEDICINE_KEYWORD),
    spelling: createSpellingIndex(listVocabulary(topics)),
  };
}
