import uniq from 'lodash/uniq';

import { denyMaskedPhrases, type AnalysedMessage } from '../keywords/analyseMessage';
import type { KeywordMatch } from '../matchKeywords';
import { createWordSet } from '../text/functionWords';

/** These groups occur in most messages, so a pair with one of them adds no information. */
const UNPAIRED_GROUPS = createWordSet('$health_context $ambiguous_word $report');
/** Number ranges that mean something only inside a keyword. Alone, they make any 39 resemble a fever. */
const IGNORED_GROUPS = createWordSet(`
  $five_or_more $postmenopausal_age $high_glucose $large_amount $many_tablets $resting_pulse $fast_pulse
  $low_saturation
`);
/** Excludes exact forms (`=word`), numbers and punctuation. */
const STEM_OR_GROUP_PATTERN = /^[a-z$]/;
const PREFIX_PATTERN = /^[a-z]{4}(?=[a-z]*$)/;

/** Returns the stems and word groups outside fixed expressions. A denied term has the prefix `denied:`. */
function listTerms({ occurrences, deniedIndexes, expressionByWordIndex }: AnalysedMessage): string[] {
  const terms = [...occurrences]
    .filter(([term]) => STEM_OR_GROUP_PATTERN.test(term) && !IGNORED_GROUPS.has(term))
    .flatMap(([term, endByStart]) =>
      [...endByStart.keys()]
        .filter(start => !expressionByWordIndex.has(start))
        .map(start => (deniedIndexes.has(start) ? `denied:${term}` : term)),
    );
  return uniq(terms);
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
 * Returns the distinct features of a message. Topic hits are not features: the keywords were tuned on
 * the training messages, so a model would learn to rely on hits that are absent whenever it is consulted.
 */
export function extractFeatures({ message, declinedDrugAdvice }: KeywordMatch): string[] {
  const terms = listTerms(denyMaskedPhrases(message));
  return [
    ...terms,
    ...listPrefixes(terms),
    ...listGroupPairs(terms),
    ...uniq(listBigrams(message.words)),
    `drugQuestion:${String(declinedDrugAdvice)}`,
    `fixedExpression:${String(message.expressionByWordIndex.size > 0)}`,
  ];
}
