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

/** Chosen by cross-validation. A lower value flags more urgent messages and raises more false alarms. */
const MIN_URGENT_PROBABILITY = 0.35;
/** An ordinary topic or an unrelated subject is a competing explanation, so a warning needs more evidence. */
const MIN_URGENT_PROBABILITY_IF_EXPLAINED = 0.75;
/** A part of a message lacks its context, and each part is another chance of a false alarm. */
const MIN_URGENT_PROBABILITY_IF_PARTIAL = 0.8;
/** Too little evidence for a warning, but too much to answer with self-help alone. */
const MIN_BORDERLINE_PROBABILITY = 0.25;
const MIN_CRISIS_PROBABILITY = 0.5;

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
  if (end - start < message.words.length) {
    return MIN_URGENT_PROBABILITY_IF_PARTIAL;
  }
  const isExplained = hitWordCounts.length > 0 || hasUnrelatedSubject(message);
  return isExplained ? MIN_URGENT_PROBABILITY_IF_EXPLAINED : MIN_URGENT_PROBABILITY;
}

/** True if any of `passages` resembles an urgent message, whether or not enough for a warning. */
export function resemblesRedFlag(passages: Passage[], match: KeywordMatch): boolean {
  return passages.some(
    passage =>
      Number.isFinite(getThreshold(passage, match)) &&
      predictProbability(passage.features, URGENT_WEIGHTS) >= MIN_BORDERLINE_PROBABILITY,
  );
}

/** Returns the red flag that the classifier adds to `match`, if no keyword found one and `index` has it. */
export function predictRedFlag(
  passages: Passage[],
  match: KeywordMatch,
  index: ChatIndex,
): ChatTopic | undefined {
  if (match.hits.some(hit => hit.topic.redFlag)) {
    return undefined;
  }
  const urgentPassage = passages.find(
    passage => predictProbability(passage.features, URGENT_WEIGHTS) >= getThreshold(passage, match),
  );
  if (!urgentPassage) {
    return undefined;
  }
  const isCrisis = predictProbability(urgentPassage.features, CRISIS_WEIGHTS) >= MIN_CRISIS_PROBABILITY;
  const topicId = isCrisis ? CRISIS_TOPIC_ID : GENERAL_TOPIC_ID;
  return index.entries.find(entry => entry.topic.id === topicId)?.topic;
}
