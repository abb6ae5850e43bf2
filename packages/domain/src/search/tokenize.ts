import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';

export const MAX_QUERY_WORD_COUNT = 8;

const STOP_WORDS = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'or', 'the', 'to', 'with']);

/** Removes case, accents and apostrophes. */
function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’]/g, '');
}

function splitWords(normalizedText: string): string[] {
  return normalizedText.split(/[\s!-/:-@[-`{-~‐-‟…]+/).filter(word => word !== '');
}

/** A hyphenated compound is also indexed as one word, so that "stirfry" matches "stir-fry". */
export function tokenizeDocument(text: string): string[] {
  const normalizedText = normalizeText(text);
  return uniq(splitWords(`${normalizedText} ${normalizedText.replaceAll('-', '')}`));
}

export function tokenizeQuery(query: string): string[] {
  const words = uniq(splitWords(normalizeText(query)));
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return (contentWords.length > 0 ? contentWords : words).slice(0, MAX_QUERY_WORD_COUNT);
}
