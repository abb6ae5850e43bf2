import groupBy from 'lodash/groupBy';

import { ORDINARY_PHRASES, WARNING_PHRASES } from '../vocabulary/warningPhrases';
import { isUnknownWord, type SpellingIndex } from './correctSpelling';
import { CLAUSE_BREAKS, FILLER_WORDS } from './functionWords';
import { isWithinEditDistance } from './isWithinEditDistance';
import { splitWords } from './splitWords';

interface WarningPhrase {
  words: string[];
  /** The phrase without spaces, so that a missing or misplaced space does not count as an edit. */
  letters: string;
}

const MAX_WINDOW_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const AFFIX_LENGTH = 2;
const MIN_LONE_WORD_LENGTH = 5;
/** A stray digit or space cuts a word into single characters: "f3ver", "e d my life". */
const FRAGMENT_PATTERN = /^[b-hj-z\d]$/;

const PHRASES: WarningPhrase[] = WARNING_PHRASES.map(text => ({
  words: splitWords(text),
  letters: text.replace(/ /g, ''),
}));
const MAX_PHRASE_LENGTH = Math.max(...PHRASES.map(phrase => phrase.letters.length));

function indexPhrases(getKey: (letters: string) => string): Map<string, WarningPhrase[]> {
  return new Map(Object.entries(groupBy(PHRASES, phrase => getKey(phrase.letters))));
}

// One edit leaves the prefix or the suffix intact, so these two indexes hold the candidates.
const PHRASES_BY_PREFIX = indexPhrases(letters => letters.slice(0, AFFIX_LENGTH));
const PHRASES_BY_SUFFIX = indexPhrases(letters => letters.slice(-AFFIX_LENGTH));
const CORRECT_PHRASES = new Set([...WARNING_PHRASES, ...ORDINARY_PHRASES]);

/** A correctly spelt word is a typo only if the rest of the phrase is intact: "chess pain". */
function differsInOneWord(window: string[], { words }: WarningPhrase): boolean {
  const differenceCount = window.filter((word, index) => word !== words[index]).length;
  return words.length > 1 && window.length === words.length && differenceCount === 1;
}

function hasMisspelling(window: string[], spelling: SpellingIndex): boolean {
  return window.some(word => isUnknownWord(word, spelling) || FRAGMENT_PATTERN.test(word));
}

function isTypoOf(
  window: string[],
  phrase: WarningPhrase,
  spelling: SpellingIndex,
  maxEdits: number,
): boolean {
  if (hasMisspelling(window, spelling)) {
    const editLimit = phrase.letters.length >= MIN_LENGTH_FOR_TWO_EDITS ? maxEdits : 1;
    const containsPhrase = ` ${window.join(' ')} `.includes(` ${phrase.words.join(' ')} `);
    return !containsPhrase && isWithinEditDistance(window.join(''), phrase.letters, editLimit);
  }
  // The full stop is beside the space bar: "chest.pain".
  const letters = window.filter(word => word !== '.').join('');
  return isWithinEditDistance(letters, phrase.letters, differsInOneWord(window, phrase) ? 1 : 0);
}

function sharesOuterLetter(first: string, second: string): boolean {
  return first.startsWith(second.charAt(0)) || first.endsWith(second.slice(-1));
}

function listCandidates(letters: string, maxEdits: number): WarningPhrase[] {
  if (letters.length > MAX_PHRASE_LENGTH + maxEdits) {
    return [];
  }
  const candidates =
    maxEdits === 1
      ? [
          ...(PHRASES_BY_PREFIX.get(letters.slice(0, AFFIX_LENGTH)) ?? []),
          ...(PHRASES_BY_SUFFIX.get(letters.slice(-AFFIX_LENGTH)) ?? []),
        ]
      : PHRASES.filter(phrase => sharesOuterLetter(letters, phrase.letters));
  return candidates.filter(phrase => isWithinEditDistance(letters, phrase.letters, maxEdits));
}

/** Finds the longest mistyped phrase at the start of `words`, and the number of words that it replaces. */
function findLeadingTypo(
  words: string[],
  spelling: SpellingIndex,
  maxEdits: number,
): { phrase: WarningPhrase; length: number } | undefined {
  for (let length = words.length; length > 0; length--) {
    const window = words.slice(0, length);
    const editLimit = maxEdits > 1 && hasMisspelling(window, spelling) ? maxEdits : 1;
    const candidates = listCandidates(window.join(''), editLimit);
    if (window[0] === '.' || (candidates.length > 0 && CORRECT_PHRASES.has(window.join(' ')))) {
      return undefined;
    }
    const phrase = candidates.find(candidate => isTypoOf(window, candidate, spelling, maxEdits));
    if (phrase && !CLAUSE_BREAKS.has(window[length - 1] ?? '')) {
      return { phrase, length };
    }
  }
  return undefined;
}

/** A message of one word has no context, so "fewer" alone is read as "fever". */
function restoreLoneWord(word: string, { vocabulary }: SpellingIndex): string[] {
  const phrase = listCandidates(word, 1).find(({ letters }) => letters.length >= MIN_LONE_WORD_LENGTH);
  return phrase && (!vocabulary.has(word) || FILLER_WORDS.has(word)) ? phrase.words : [word];
}

/** Replaces each run of `words` that is at most `maxEdits` typos away from a warning phrase by that phrase. */
export function restoreWarningPhrases(words: string[], spelling: SpellingIndex, maxEdits: number): string[] {
  const restoredWords: string[] = [];
  let index = 0;
  while (index < words.length) {
    const nextWords = words.slice(index, index + MAX_WINDOW_LENGTH);
    const typo = findLeadingTypo(nextWords, spelling, maxEdits);
    restoredWords.push(...(typo?.phrase.words ?? nextWords.slice(0, 1)));
    index += typo?.length ?? 1;
  }
  return restoredWords.length === 1
    ? restoredWords.flatMap(word => restoreLoneWord(word, spelling))
    : restoredWords;
}
