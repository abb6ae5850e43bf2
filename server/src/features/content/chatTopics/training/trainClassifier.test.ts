import { createChatIndex, parseWeights } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { trainClassifier } from './trainClassifier';

const index = createChatIndex([
  { id: 'fever', sideEffect: 'Fever', keywords: [], redFlag: true, urgency: 'urgent' },
  { id: 'suicidal-thoughts', sideEffect: 'Despair', keywords: [], redFlag: true, urgency: 'urgent' },
]);
const messages = [
  { phrase: 'fever', expected: 'urgent' },
  { phrase: 'despair', expected: 'urgent' },
  { phrase: 'hiccup', expected: 'not-urgent' },
  { phrase: 'skip', expected: 'no-drug-advice' },
  { phrase: 'farewell', expected: 'urgent:crisis' },
].flatMap(message => [message, message]);
const weights = trainClassifier(messages, index);

describe('trainClassifier', () => {
  it('gives a word of an urgent message a positive weight', () => {
    expect(parseWeights(weights.urgent).get('fever')).toBeGreaterThan(0);
  });

  it('gives a word of a non-urgent message a negative weight', () => {
    expect(parseWeights(weights.urgent).get('hiccup')).toBeLessThan(0);
  });

  it('separates suicidal from other urgent messages', () => {
    const crisisWeights = parseWeights(weights.crisis);
    expect([crisisWeights.get('despair'), crisisWeights.get('fever')].map(Math.sign)).toEqual([1, -1]);
  });

  it('learns a crisis word that no keyword matches', () => {
    expect(parseWeights(weights.crisis).get('farewel')).toBeGreaterThan(0);
  });

  it('omits a word that occurs in one message only', () => {
    const { urgent } = trainClassifier([...messages, { phrase: 'zebra', expected: 'urgent' }], index);
    expect(parseWeights(urgent).has('zebra')).toBe(false);
  });

  it('gives a word of a drug question a positive weight', () => {
    expect(parseWeights(weights.drugQuestion).get('skip')).toBeGreaterThan(0);
  });

  it('is deterministic', () => {
    expect(trainClassifier(messages, index)).toEqual(weights);
  });
});
