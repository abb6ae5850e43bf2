import uniq from 'lodash/uniq';

import { denyMaskedPhrases, type AnalysedMessage } from '../keywords/analyseMessage';
import type { Span } from '../keywords/findPhrase';
import { createWordSet, SENTENCE_BREAKS } from '../text/functionWords';
import { listPassages } from './listPassages';

/** These groups occur in most messages, so a pair with one of them adds no information. */
const UNPAIRED_GROUPS = createWordSet('$health_context $ambiguous_word $report');
/** Number ranges that mean something only inside a keyword. Alone, they make any 39 resemble a fever. */
const IGNORED_GROUPS = createWordSet(`
  $five_or_more $postmenopausal_age $high_glucose $large_amount $many_tablets $resting_pulse $fast_pulse
  $low_glucose $low_saturation $incidental_word
`);
/** Excludes exact forms (`=word`), numbers and punctuation. */
const STEM_OR_GROUP_PATTERN = /^[a-z$]/;
const INTERCEPT = 'source:message';
const PREFIX_PATTERN = /^[a-z]{4}(?=[a-z]*$)/;

export interface Passage extends Span {
  features: string[];
}

/** Lists the stems and word groups outside fixed expressions. A denied term has the prefix `denied:`. */
function listTermsByWordIndex(message: AnalysedMessage): string[][] {
  const { words, occurrences, deniedIndexes, expressionByWordIndex } = message;
  const termsByWordIndex = words.map((): string[] => []);
  occurrences.forEach((endByStart, term) => {
    if (!STEM_OR_GROUP_PATTERN.test(term) || IGNORED_GROUPS.has(term)) {
      return;
    }
    for (const start of endByStart.keys()) {
      termsByWordIndex[start]?.push(deniedIndexes.has(start) ? `denied:${term}` : term);
    }
  });
  return termsByWordIndex.map((terms, index) =>
    expressionByWordIndex.has(index) ? ['fixedExpression'] : terms,
  );
}

function listGroupPairs(terms: string[]): string[] {
  const groups = terms.filter(term => term.startsWith('$') && !UNPAIRED_GROUPS.has(term)).sort();
  return groups.flatMap((group, index) => groups.slice(index + 1).map(other => `${group}+${other}`));
}

/** A prefix joins forms that the stemmer keeps apart, such as "rattly" and "rattling". */
function listPrefixes(terms: string[]): string[] {
  return uniq(terms.flatMap(term => PREFIX_PATTERN.exec(term)?.[0] ?? [])).map(prefix => `${prefix}-`);
}

function listBigrams(words: string[]): string[] {
  return words.slice(1).map((word, index) => [words[index], word].join(' '));
}

/**
 * Returns the passages of `message`, the whole message first, each with its distinct features. Topic hits
 * are not features: the keywords were tuned on the training messages, so a model would learn to rely on
 * hits that are absent whenever it is consulted.
 */
export function extractFeatures(message: AnalysedMessage): Passage[] {
  const termsByWordIndex = listTermsByWordIndex(denyMaskedPhrases(message));
  return listPassages(message.words).map(({ start, end }) => {
    const terms = uniq(termsByWordIndex.slice(start, end).flat());
    const words = message.words.slice(start, end).filter(word => !SENTENCE_BREAKS.has(word));
    const bigrams = uniq(listBigrams(words));
    return {
      start,
      end,
      features: [INTERCEPT, ...terms, ...listPrefixes(terms), ...listGroupPairs(terms), ...bigrams],
    };
  });
}
