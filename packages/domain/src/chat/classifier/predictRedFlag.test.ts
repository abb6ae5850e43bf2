import { describe, expect, it } from 'vitest';

import { createChatIndex } from '../chatIndex';
import { matchMessage } from '../matchMessage';

function createTopic(id, keywords, urgency = null) {
  return { id, sideEffect: id, keywords, urgency, redFlag: urgency !== null };
}

// The classifier's two topics have no keywords here, so only the classifier can open them.
const index = createChatIndex([
  createTopic('possible-warning-sign', [], 'urgent'),
  createTopic('suicidal-thoughts', [], 'urgent'),
  createTopic('jaw-problems', ['toothache'], 'care_team'),
  createTopic('headache', ['headache']),
]);

function listTopicIds(text) {
  return matchMessage(text, index).topics.map(topic => topic.id);
}

describe('the classifier in matchMessage', () => {
  it('opens the general red flag for an urgent message without a keyword hit', () => {
    expect(matchMessage('my calf is red and swollen', index)).toMatchObject({
      urgent: true,
      topics: [{ id: 'possible-warning-sign' }],
    });
  });

  it('opens the crisis topic for a suicidal message without a keyword hit', () => {
    expect(listTopicIds('I want to end my life')).toEqual(['suicidal-thoughts']);
  });

  it('warns for an urgent sentence between harmless ones', () => {
    const text =
      'My hair is growing back nicely. My calf is red and swollen. Food tastes good again, thanks.';
    expect(listTopicIds(text)).toEqual(['possible-warning-sign']);
  });

  it('keeps the ordinary topics below its red flag', () => {
    expect(listTopicIds('headache and my wound is red, swollen and oozing pus')).toEqual([
      'possible-warning-sign',
      'headache',
    ]);
  });

  it('adds the crisis topic after a red flag that has no crisis line', () => {
    expect(listTopicIds('Toothache again. I want to end my life')).toEqual([
      'jaw-problems',
      'suicidal-thoughts',
    ]);
  });

  it('adds no general red flag when a keyword found one', () => {
    expect(listTopicIds('toothache and my calf is red and swollen')).toEqual(['jaw-problems']);
  });

  it.each(['', 'hello', 'my hair is thinning', 'my calf is not red or swollen', 'constructor'])(
    'does not warn for "%s"',
    text => {
      expect(listTopicIds(text)).toEqual([]);
    },
  );

  it('adds nothing when one ordinary topic covers every word', () => {
    const topics = [
      createTopic('possible-warning-sign', [], 'urgent'),
      createTopic('legs', ['calf + red + swollen']),
    ];
    expect(matchMessage('my calf is red and swollen', createChatIndex(topics)).urgent).toBe(false);
  });

  it('marks a message as borderline if it scores just too low for a warning', () => {
    expect(matchMessage('headache and I feel strange', index)).toMatchObject({
      urgent: false,
      borderline: true,
    });
  });

  it.each(['headache', 'any tips for a mild headache', 'my calf is red and swollen'])(
    'does not mark "%s" as borderline',
    text => {
      expect(matchMessage(text, index).borderline).toBe(false);
    },
  );

  it('adds nothing when its topic is not in the index', () => {
    expect(matchMessage('my calf is red and swollen', createChatIndex([])).topics).toEqual([]);
  });
});
