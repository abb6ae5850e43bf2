import { readFileSync } from 'node:fs';

import { createChatIndex, matchMessage } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadChatTopics } from '../loadChatTopics';
import { parseLabelledMessages } from './parseLabelledMessages';
import { scoreMessages } from './scoreMessages';

const topics = loadChatTopics();
const index = createChatIndex(topics);

describe('parseLabelledMessages', () => {
  it('ignores the header, blank lines and further columns', () => {
    expect(parseLabelledMessages('phrase\texpect\r\n\r\nfever\turgent\tnote\r\n')).toEqual([{ phrase: 'fever', expected: 'urgent' }]);
  });

  it('names the line of an unknown label', () => {
    expect(() => parseLabelledMessages('fever\turgent\nhello\tnone')).toThrow(/^line 2: .*"none"$/);
  });
});

describe('scoreMessages', () => {
  it.each([
    ['hello', 'urgent'],
    ['fever', 'urgent:crisis'],
    ['fever', 'not-urgent'],
    ['hello', 'no-drug-advice'],
    ['nausea', 'no-match'],
    ['nausea and a fever', 'topic:nausea'],
  ])('counts "%s" labelled %s as a miss', (phrase, expected) => {
    expect(scoreMessages([{ phrase, expected }], index)).toMatchObject([{ percentCorrect: 0, isMet: false, misses: [{ phrase }] }]);
  });

  it('accepts any of several expected topics', () => {
    expect(scoreMessages([{ phrase: 'nausea', expected: 'topic:fatigue,nausea' }], index)).toMatchObject([{ percentCorrect: 100 }]);
  });
});

describe('the shipped keywords', () => {
  const messages = parseLabelledMessages(readFileSync(new URL('regressionMessages.tsv', import.meta.url), 'utf8'));
  const scores = scoreMessages(messages, index);

  it('meet all five targets on the regression set', () => {
    expect(scores.map(score => score.isMet)).toEqual([true, true, true, true, true]);
  });

  it('miss no urgent message of the regression set', () => {
    const { misses } = scores.find(score => score.target.label === 'urgent');
    expect(misses.map(miss => miss.phrase)).toEqual([]);
  });

  it('rank each topic first for its own title', () => {
    const firstIds = topics.map(topic => matchMessage(topic.sideEffect, index).topics[0]?.id);
    expect(firstIds).toEqual(topics.map(topic => topic.id));
  });

  it.each([
    ['my chest feels tight', 'chest-pain'],
    ['I cannot breathe', 'breathing-difficulty'],
    ['I vomited blood', 'coughing-or-vomiting-blood'],
    ['the bleeding will not stop', 'heavy-bleeding'],
    ['she is confused and mottled', 'sepsis-signs'],
    ['her face is drooping', 'stroke-signs'],
    ['my tongue is swollen', 'severe-allergy'],
    ['my legs keep giving way', 'spinal-cord-signs'],
    ['I took too many tablets', 'overdose'],
    ['I am going to kill myself', 'suicide-plan'],
    ['queasy and temp is 38,4', 'fever'],
    ['temp 35.4', 'low-temperature'],
    ['been sick three times', 'repeated-vomiting'],
    ['four loose stools today', 'severe-diarrhoea'],
    ['neutropenic and a graze has gone red', 'infection-signs'],
    ['no poo and no wind since Sunday', 'blocked-bowel'],
    ['scalded my wrist on purpose', 'suicidal-thoughts'],
    ['vaginal bleeding on tamoxifen', 'vaginal-bleeding'],
  ])('rank the expected red flag first for "%s"', (text, expectedId) => {
    expect(matchMessage(text, index).topics[0].id).toBe(expectedId);
  });

  it.each([
    'been sick all day',
    'it feels like a lump',
    'she had a fit about ten minutes ago',
    'her face dropped when she was eating',
    'I lost the sight of my left eye',
    'I think I am going to have a stroke',
    'overdosed on a box of paracetamol',
    'bleeding is awful',
    'I want to die for real',
  ])('do not take "%s" for a fixed expression', text => {
    expect(matchMessage(text, index).urgent).toBe(true);
  });

  it.each(['is that ok', 'is this normal', 'im scared'])('keep a fallback red flag that is followed by "%s"', suffix => {
    expect(matchMessage(`my breathing has changed ${suffix}`, index).topics[0].id).toBe('breathing-difficulty');
  });

  it('accept the denial of a phrase for breathlessness', () => {
    expect(matchMessage('not short of breath, only sleepy', index).urgent).toBe(false);
  });

  it.each(['temp through the roof', 'lump the size of a golf ball', 'leg swollen so no football', 'the dog pulled the drain out'])(
    'do not take "%s" for an unrelated subject',
    text => {
      expect(matchMessage(text, index).urgent).toBe(true);
    },
  );

  it.each(['they would be better off without me', 'I wish I could sleep and never wake up', 'I have been saving up my pills', 'I do not want to wake up tomorrow'])(
    'show the crisis line first for "%s"',
    text => {
      expect(matchMessage(text, index).topics[0].showsCrisisLine).toBe(true);
    },
  );
});
