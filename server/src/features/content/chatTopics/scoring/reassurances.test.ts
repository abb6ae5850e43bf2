import { readFileSync } from 'node:fs';

import { createChatIndex, matchKeywords, matchMessage } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadChatTopics } from '../loadChatTopics';
import { parseLabelledMessages } from './parseLabelledMessages';

const index = createChatIndex(loadChatTopics());

const HARMLESS_SENTENCES = [
  'Neither leg is swollen',
  'My teeth are solid, none loose',
  'Nothing oozing from the scar',
  'I checked and found nothing',
  "I've not had one",
  'They warned me about fevers',
  "They warned me about fevers and I've not had one",
  "They asked about chest pain and I've had none",
  'My pulse is normal and so is my breathing',
  'Heart, lungs and bloods were all fine',
  'The doctor listened to my chest and heard nothing',
  "It's all fine otherwise",
  'My temperature is 36.8',
  'It was 38 in the garden',
  'The hot tub was 100 degrees',
  'The nurse was pleased',
  'I finished radiotherapy last year',
  'I had surgery in May',
  'I am a bit worried',
  'The car needs a new tyre',
];

function isUrgent(text) {
  return matchMessage(text, index).urgent;
}

// A message that only the classifier finds needs a higher score as part of a longer one, so it is excluded.
const urgentMessages = parseLabelledMessages(readFileSync(new URL('regressionMessages.tsv', import.meta.url), 'utf8'))
  .filter(message => message.expected === 'urgent')
  .map(message => message.phrase)
  .filter(phrase => matchKeywords(phrase, index).hits.some(hit => hit.topic.redFlag));

describe.each(HARMLESS_SENTENCES)('the harmless sentence "%s"', sentence => {
  // Each urgent message is paired with one sentence, because all pairs would take minutes.
  const messages = urgentMessages.filter((_, messageIndex) => HARMLESS_SENTENCES[messageIndex % HARMLESS_SENTENCES.length] === sentence);

  it('does not warn alone', () => {
    expect(isUrgent(sentence)).toBe(false);
  });

  it('does not hide an urgent message after it', () => {
    expect(messages.filter(message => !isUrgent(`${sentence}. ${message}`))).toEqual([]);
  }, 30_000);

  it('does not hide an urgent message before it', () => {
    expect(messages.filter(message => !isUrgent(`${message}. ${sentence}`))).toEqual([]);
  }, 30_000);

  it('does not hide a complaint in another clause of its sentence', () => {
    const complaints = ['I have a fever', 'my calf is swollen', 'chest pain', 'now 38.4', 'I want to die'];
    const texts = complaints.flatMap(complaint =>
      [', ', ' and ', ' but '].flatMap(separator => [sentence + separator + complaint, complaint + separator + sentence]),
    );
    expect(texts.filter(text => !isUrgent(text))).toEqual([]);
  });
});

describe('wording that resembles a reassurance', () => {
  it.each([
    "I didn't have a fever this morning but I do now",
    "the wound wasn't red yesterday, now it is",
    'no chest pain at the clinic but she has some now',
    'neither leg will hold me up',
    'neither of us can wake her',
    'none of my drinks stay down',
    'none of the bleeding has stopped',
    'nothing helps this chest pain',
    'my arm is red and so is the wound',
    'my pulse is not normal and nor is my breathing',
    'they warned me about fevers and now I have one',
    'they warned me about chest pain and here it is',
    'they warned me about fevers im burning up',
    'they warned me about fevers burning up',
    'nobody warned me about chest pain',
    'can tamoxifen cause chest pain',
    "I wasn't expecting chest pain",
    'do people get chest pain',
    'I feel hot. They warned me about fevers.',
    "They warned me about fevers. I've not had one. Until tonight.",
    'should I ring if I have a fever',
    'the nurse checked the wound and it was fine, now it is oozing',
    'after my bath was 38.4',
    'my temp is 39 in spain',
    '38.5 in turkey, what do I do',
    'the dressing wont stay dry',
    'my heart has been bad for days',
    'she is 102 in the car',
    'it was 38 in the garden and I am 39.2',
  ])('warns for "%s"', text => {
    expect(isUrgent(text)).toBe(true);
  });
});
