import inRange from 'lodash/inRange';

import type { ChatIndex } from '../chatIndex';
import type { ChatTopic } from '../chatTopic';
import { hasUnrelatedSubject } from '../keywords/unrelatedSubject';
import type { KeywordMatch } from '../matchKeywords';
import { CLAUSE_BREAKS, createWordSet, FILLER_WORDS } from '../text/functionWords';
import type { Passage } from './extractFeatures';
import { predictProbability } from './predictProbability';
import { parseWeights } from './weightFormat';
import weights from './weights.json' with { type: 'json' };

const GENERAL_TOPIC_ID = 'possible-warning-sign';
const CRISIS_TOPIC_ID = 'suicidal-thoughts';

/** Chosen on real wording. A lower value flags more urgent messages and raises more false alarms. */
const MIN_URGENT_PROBABILITY = 0.35;
/**
 * An ordinary topic or an unrelated subject is a competing explanation, and a part of a message lacks its
 * context, so a warning then needs more evidence.
 */
const STRICT_MIN_URGENT_PROBABILITY = 0.8;
/** Too little evidence for a warning, but too much to answer with self-help alone. */
const MIN_BORDERLINE_PROBABILITY = 0.25;
/** The crisis topic addresses the user as suicidal. Below this, the general topic offers the crisis line instead. */
const MIN_CRISIS_PROBABILITY = 0.7;

const URGENT_WEIGHTS = parseWeights(weights.urgent);
const CRISIS_WEIGHTS = parseWeights(weights.crisis);

const LOCATION_PREPOSITIONS = createWordSet('in on at around');

function isContentWord(word: string): boolean {
  return !FILLER_WORDS.has(word) && !CLAUSE_BREAKS.has(word) && !LOCATION_PREPOSITIONS.has(word);
}

/** The probability from which `passage` warns. A fallback keyword explains nothing. */
function getThreshold(passage: Passage, { message, hits }: KeywordMatch): number {
  const { start, end } = passage;
  const hitWordCounts = hits
    .filter(hit => !hit.isFallback && hit.wordIndexes.every(index => inRange(index, start, end)))
    .map(hit => hit.wordIndexes.filter(index => isContentWord(message.words[index] ?? '')).length);
  const contentWords = message.words.slice(start, end).filter(isContentWord);
  // A passage that only names a topic, such as "pain in my knees", gets that topic and its follow-up question.
  if (hitWordCounts.some(count => count >= contentWords.length)) {
    return Infinity;
  }
  const isPartial = end - start < message.words.length;
  const isExplained = hitWordCounts.length > 0 || hasUnrelatedSubject(message);
  return isPartial || isExplained ? STRICT_MIN_URGENT_PROBABILITY : MIN_URGENT_PROBABILITY;
}

function isCrisis({ features }: Passage): boolean {
  const probability =
    predictProbability(features, URGENT_WEIGHTS) * predictProbability(features, CRISIS_WEIGHTS);
  return probability >= MIN_CRISIS_PROBABILITY;
}

/** True if any of `passages` resembles an urgent message, whether or not enough for a warning. */
export function resemblesRedFlag(passages: Passage[], match: KeywordMatch): boolean {
  return passages.some(
    passage =>
      Number.isFinite(getThreshold(passage, match)) &&
      predictProbability(passage.features, URGENT_WEIGHTS) >= MIN_BORDERLINE_PROBABILITY,
  );
}

/** Returns the red flag that the classifier adds to `match`, if the keywords missed it and `index` has it. */
export function predictRedFlag(
  passages: Passage[],
  match: KeywordMatch,
  index: ChatIndex,
): ChatTopic | undefined {
  const findTopic = (id: string): ChatTopic | undefined =>
    index.entries.find(entry => entry.topic.id === id)?.topic;
  const urgentPassages = passages.filter(
    passage => predictProbability(passage.features, URGENT_WEIGHTS) >= getThreshold(passage, match),
  );
  const hasCrisisHit = match.hits.some(({ topic }) => topic.showsCrisisLine || topic.id === CRISIS_TOPIC_ID);
  if (urgentPassages.some(isCrisis) && !hasCrisisHit) {
    return findTopic(CRISIS_TOPIC_ID);
  }
  if (urgentPassages.length > 0 && !match.hits.some(hit => hit.topic.redFlag)) {
    return findTopic(GENERAL_TOPIC_ID);
  }
  return undefined;
}
