import { extractFeatures, matchKeywords, serialiseWeights, type ChatIndex, type ChatTopic, type SerialisedWeights } from '@sorrel/domain';

import type { LabelledMessage } from '../scoring/parseLabelledMessages';
import { fitLogisticRegression, type TrainingExample } from './fitLogisticRegression';

type ModelName = 'urgent' | 'crisis' | 'drugQuestion';

interface ChatExample extends Omit<TrainingExample, 'isPositive'> {
  /** A model skips the examples for which its label is undefined. */
  labels: Record<ModelName, boolean | undefined>;
}

const CRISIS_TOPIC_IDS = ['suicidal-thoughts', 'suicide-plan'];
const KEYWORD_SAMPLE_WEIGHT = 0.3;
/** A message has several overlapping passages, which together must not outweigh other messages. */
const PARTIAL_PASSAGE_SAMPLE_WEIGHT = 0.3;
/** The classifier is consulted only for the urgent messages that the keywords miss. */
const KEYWORD_MISS_SAMPLE_WEIGHT = 3;
/** Smaller weights are dropped, to keep the weights file small. */
const MIN_ABSOLUTE_WEIGHT = 0.31;

function isCrisisTopic(topic: ChatTopic): boolean {
  return CRISIS_TOPIC_IDS.includes(topic.id);
}

/** A negative label holds for every passage of a message, but a positive one only for the whole message. */
function getPassageLabel(messageLabel: boolean | undefined, passageIndex: number): boolean | undefined {
  return messageLabel === true && passageIndex > 0 ? undefined : messageLabel;
}

function createMessageExamples({ phrase, expected }: LabelledMessage, index: ChatIndex): ChatExample[] {
  const { message, hits, declinedDrugAdvice } = matchKeywords(phrase, index);
  const isUrgent = expected === 'urgent';
  const hasRedFlag = hits.some(hit => hit.topic.redFlag);
  const messageWeight = isUrgent && !hasRedFlag ? KEYWORD_MISS_SAMPLE_WEIGHT : 1;
  // Only a red-flag hit tells a suicidal message from another urgent one.
  const isCrisis = isUrgent && hasRedFlag ? hits.some(hit => isCrisisTopic(hit.topic)) : undefined;
  // A message has one label, so an urgent one may also be a drug question.
  const isDrugQuestion = isUrgent && declinedDrugAdvice ? undefined : expected === 'no-drug-advice';
  return extractFeatures(message).map(({ features }, passageIndex) => ({
    features,
    sampleWeight: passageIndex === 0 ? messageWeight : PARTIAL_PASSAGE_SAMPLE_WEIGHT,
    labels: {
      urgent: getPassageLabel(isUrgent, passageIndex),
      crisis: getPassageLabel(isCrisis, passageIndex),
      drugQuestion: getPassageLabel(isDrugQuestion, passageIndex),
    },
  }));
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
        labels: { urgent: topic.redFlag, crisis: topic.redFlag ? isCrisisTopic(topic) : undefined, drugQuestion: undefined },
      })),
  );
}

function fitModel(name: ModelName, examples: ChatExample[]): SerialisedWeights {
  const labelledExamples = examples.flatMap(({ features, sampleWeight, labels }) => {
    const isPositive = labels[name];
    return isPositive === undefined ? [] : [{ features, sampleWeight, isPositive }];
  });
  const weights = [...fitLogisticRegression(labelledExamples)];
  return serialiseWeights(new Map(weights.filter(([, weight]) => Math.abs(weight) >= MIN_ABSOLUTE_WEIGHT)));
}

/** `urgent` and `drugQuestion` separate their messages from all others; `crisis` separates suicidal from other urgent ones. */
export function trainClassifier(messages: LabelledMessage[], index: ChatIndex): Record<ModelName, SerialisedWeights> {
  const examples = [...messages.flatMap(message => createMessageExamples(message, index)), ...createKeywordExamples(index)];
  return {
    urgent: fitModel('urgent', examples),
    crisis: fitModel('crisis', examples),
    drugQuestion: fitModel('drugQuestion', examples),
  };
}
