import { extractFeatures, matchKeywords, type ChatIndex, type ChatTopic } from '@sorrel/domain';

import type { LabelledMessage } from '../scoring/parseLabelledMessages';
import { fitLogisticRegression, type TrainingExample } from './fitLogisticRegression';

interface ChatExample extends Omit<TrainingExample, 'isPositive'> {
  isUrgent: boolean;
  isCrisis: boolean;
}

type Weights = Record<string, number>;

const CRISIS_TOPIC_IDS = ['suicidal-thoughts', 'suicide-plan'];
/** Messages labelled `not-urgent` resemble urgent ones, so they are the most informative negatives. */
const NOT_URGENT_SAMPLE_WEIGHT = 1.5;
const KEYWORD_SAMPLE_WEIGHT = 0.3;
/** Smaller weights are dropped, to keep the weights file small. */
const MIN_ABSOLUTE_WEIGHT = 0.27;

function isCrisisTopic(topic: ChatTopic): boolean {
  return CRISIS_TOPIC_IDS.includes(topic.id);
}

function createMessageExample({ phrase, expected }: LabelledMessage, index: ChatIndex): ChatExample {
  const match = matchKeywords(phrase, index);
  return {
    features: extractFeatures(match),
    sampleWeight: expected === 'not-urgent' ? NOT_URGENT_SAMPLE_WEIGHT : 1,
    isUrgent: expected === 'urgent',
    isCrisis: match.topics.some(isCrisisTopic),
  };
}

/** Uses each alternative at least once: "a/b c" gives [a, c] and [b, c]. */
function listKeywordVariants(slots: { terms: string[] }[]): string[][] {
  const variantCount = Math.max(...slots.map(slot => slot.terms.length));
  return Array.from({ length: variantCount }, (_, variantIndex) =>
    slots.flatMap(({ terms }) => terms[variantIndex % terms.length] ?? []),
  );
}

/** Keywords are examples too, so that a word in no training message still gets a weight. */
function createKeywordExamples(index: ChatIndex): ChatExample[] {
  return index.entries.flatMap(({ topic, keywords }) =>
    keywords
      .flatMap(keyword => listKeywordVariants([keyword.phrase, ...keyword.nearbyPhrases, ...keyword.contextPhrases].flat()))
      .map(terms => ({
        // `source:keyword` is the intercept of these examples. No message has that feature.
        features: [...new Set(['source:keyword', ...terms.map(term => term.replace('=', ''))])],
        sampleWeight: KEYWORD_SAMPLE_WEIGHT,
        isUrgent: topic.redFlag,
        isCrisis: isCrisisTopic(topic),
      })),
  );
}

function fitPrunedWeights(examples: TrainingExample[]): Weights {
  return Object.fromEntries(
    [...fitLogisticRegression(examples)]
      .filter(([, weight]) => Math.abs(weight) >= MIN_ABSOLUTE_WEIGHT)
      .sort(([first], [second]) => (first < second ? -1 : 1))
      .map(([feature, weight]) => [feature, Number(weight.toFixed(1))]),
  );
}

/** `urgent` separates urgent messages from all others; `crisis` separates suicidal from other urgent ones. */
export function trainClassifier(messages: LabelledMessage[], index: ChatIndex): { urgent: Weights; crisis: Weights } {
  const examples = [...messages.map(message => createMessageExample(message, index)), ...createKeywordExamples(index)];
  const urgentExamples = examples.filter(example => example.isUrgent);
  return {
    urgent: fitPrunedWeights(examples.map(example => ({ ...example, isPositive: example.isUrgent }))),
    crisis: fitPrunedWeights(urgentExamples.map(example => ({ ...example, isPositive: example.isCrisis }))),
  };
}
