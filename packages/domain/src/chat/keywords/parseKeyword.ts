import memoize from 'lodash/memoize';

import { splitWords } from '../text/splitWords';
import { stemVocabularyWord } from '../text/stemVocabularyWord';

/** One position in a phrase. */
export interface Slot {
  /** The alternatives: a stem, `=word` for an exact word, or `$name` for a word group. */
  terms: string[];
  followsGap: boolean;
}

export type Phrase = Slot[];

export interface Keyword {
  phrase: Phrase;
  /** Phrases after `+`, which must be near `phrase`. */
  nearbyPhrases: Phrase[];
  /** Phrases after `&`, which must be anywhere in the message. */
  contextPhrases: Phrase[];
  /** Phrases after `!`, which must not be near `phrase` in its clause. */
  excludedNearbyPhrases: Phrase[];
  /** Phrases after `!!`, which must not be anywhere in the message. */
  excludedContextPhrases: Phrase[];
}

const GAP = '...';
const FALLBACK_SUFFIX = / \?$/;

const parseTerm = memoize((text: string): string =>
  text.startsWith('$') || text.startsWith('=') ? text : stemVocabularyWord(splitWords(text).join('')),
);

export function parsePhrase(text: string): Phrase {
  const parts = text.trim().split(/[\s-]+/);
  return parts.flatMap((part, index) =>
    part === GAP ? [] : [{ terms: part.split('/').map(parseTerm), followsGap: parts[index - 1] === GAP }],
  );
}

/** A fallback keyword ends in `?`. It counts only in a clause where no other keyword has a hit. */
export function isFallbackKeyword(text: string): boolean {
  return FALLBACK_SUFFIX.test(text);
}

/** Parses only the first word of a keyword, with its alternatives. */
export function parseFirstSlot(text: string): Phrase {
  return parsePhrase(text.replace(/ .*/, '').toLowerCase());
}

/**
 * Never throws, so one malformed keyword cannot disable the chatbot. `findKeywordErrors` validates.
 * Memoised, because a topic's keyword is parsed only when a message contains its first word.
 */
export const parseKeyword: (text: string) => Keyword = memoize((text: string): Keyword => {
  const [firstPart = '', ...otherParts] = text
    .toLowerCase()
    .replace(FALLBACK_SUFFIX, '')
    .split(/ (?=[+&!])/);
  const parseParts = (operator: string): Phrase[] =>
    otherParts
      .filter(part => part.startsWith(`${operator} `))
      .map(part => parsePhrase(part.slice(operator.length)));
  return {
    phrase: parsePhrase(firstPart),
    nearbyPhrases: parseParts('+'),
    contextPhrases: parseParts('&'),
    excludedNearbyPhrases: parseParts('!'),
    excludedContextPhrases: parseParts('!!'),
  };
});

/** Splits a comma-separated list of keywords or phrases. */
export function splitList(text: string): string[] {
  return text.split(',').map(entry => entry.trim());
}
