import { extractFeatures, matchKeywords, parseKeyword, serialiseWeights, type ChatIndex, type ChatTopic, type SerialisedWeights } from '@sorrel/domain';
import sortBy from 'lodash/sortBy';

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
/** The weights are part of the app's bundle, which has a size limit. */
const MAX_FEATURE_COUNTS: Record<ModelName, number> = { urgent: 14_000, crisis: 1500, drugQuestion: 3500 };

function isCrisisTopic(topic: ChatTopic): boolean {
  return CRISIS_TOPIC_IDS.includes(topic.id);
}

/** A negative label holds for every passage of a message, but a positive one only for the whole message. */
function getPassageLabel(messageLabel: boolean | undefined, passageIndex: number): boolean | undefined {
  return messageLabel === true && passageIndex > 0 ? undefined : messageLabel;
}

function createMessageExamples({ phrase, expected }: LabelledMessage, index: ChatIndex): ChatExample[] {
  const { message, hits, declinedDrugAdvice } = matchKeywords(phrase, index);
  const isUrgent = expected.startsWith('urgent');
  const hasRedFlag = hits.some(hit => hit.topic.redFlag);
  const messageWeight = isUrgent && !hasRedFlag ? KEYWORD_MISS_SAMPLE_WEIGHT : 1;
  // A message labelled `urgent` may be suicidal too, which only a red-flag hit shows.
  const hasCrisisHit = isUrgent && hasRedFlag ? hits.some(hit => isCrisisTopic(hit.topic)) : undefined;
  const isCrisis = expected === 'urgent:crisis' || hasCrisisHit;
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
      .map(parseKeyword)
      .flatMap(keyword => listKeywordVariants([keyword.phrase, ...keyword.nearbyPhrases, ...keyword.contextPhrases].flat()))
      .map(terms => ({
        // `source:keyword` is the intercept of these examples. No message has that feature.
        features: [...new Set(['source:keyword', ...terms.map(term => term.replace('=', ''))])],
        sampleWeight: KEYWORD_SAMPLE_WEIGHT,
        labels: { urgent: topic.redFlag, crisis: topic.redFlag ? isCrisisTopic(topic) : undefined, drugQuestion: undefined },
      })),
  );
}

/** A feature of a single example would only memorise that example. */
function listRepeatedFeatures(examples: TrainingExample[]): string[] {
  const frequencies = new Map<string, number>();
  for (const feature of examples.flatMap(example => example.features)) {
    frequencies.set(feature, (frequencies.get(feature) ?? 0) + 1);
  }
  return [...frequencies].filter(([, frequency]) => frequency > 1).map(([feature]) => feature);
}

function fitModel(name: ModelName, examples: ChatExample[]): SerialisedWeights {
  const labelledExamples = examples.flatMap(({ features, sampleWeight, labels }) => {
    const isPositive = labels[name];
    return isPositive === undefined ? [] : [{ features, sampleWeight, isPositive }];
  });
  const allWeights = fitLogisticRegression(labelledExamples, listRepeatedFeatures(labelledExamples));
  const strongestFeatures = sortBy([...allWeights], ([, weight]) => -Math.abs(weight))
    .slice(0, MAX_FEATURE_COUNTS[name])
    .map(([feature]) => feature);
  // The second fit lets the remaining features compensate for the dropped ones.
  return serialiseWeights(fitLogisticRegression(labelledExamples, strongestFeatures));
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
