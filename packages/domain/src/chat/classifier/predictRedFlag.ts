import type { ChatIndex } from '../chatIndex';
import type { ChatTopic } from '../chatTopic';
import { hasUnrelatedSubject } from '../keywords/unrelatedSubject';
import type { KeywordMatch } from '../matchKeywords';
import { extractFeatures } from './extractFeatures';
import { predictProbability } from './predictProbability';
import weights from './weights.json' with { type: 'json' };

const GENERAL_TOPIC_ID = 'possible-warning-sign';
const CRISIS_TOPIC_ID = 'suicidal-thoughts';

/** Chosen by cross-validation. A lower value flags more urgent messages and raises more false alarms. */
const MIN_URGENT_PROBABILITY = 0.55;
/** An ordinary topic or an unrelated subject is a competing explanation, so a warning needs more evidence. */
const MIN_URGENT_PROBABILITY_IF_EXPLAINED = 0.75;
const MIN_CRISIS_PROBABILITY = 0.5;

const URGENT_WEIGHTS = new Map<string, number>(Object.entries(weights.urgent));
const CRISIS_WEIGHTS = new Map<string, number>(Object.entries(weights.crisis));

/** Returns the red flag that the classifier adds to `match`, if no keyword found one and `index` has it. */
export function predictRedFlag(match: KeywordMatch, index: ChatIndex): ChatTopic | undefined {
  // A message that only names a topic, such as "vomiting", gets that topic and its follow-up question.
  if (match.coverage === 'full' || match.topics.some(topic => topic.redFlag)) {
    return undefined;
  }
  const features = extractFeatures(match);
  const isExplained = match.coverage === 'partial' || hasUnrelatedSubject(match.message);
  const threshold = isExplained ? MIN_URGENT_PROBABILITY_IF_EXPLAINED : MIN_URGENT_PROBABILITY;
  if (predictProbability(features, URGENT_WEIGHTS) < threshold) {
    return undefined;
  }
  const isCrisis = predictProbability(features, CRISIS_WEIGHTS) >= MIN_CRISIS_PROBABILITY;
  const topicId = isCrisis ? CRISIS_TOPIC_ID : GENERAL_TOPIC_ID;
  return index.entries.find(entry => entry.topic.id === topicId)?.topic;
}
