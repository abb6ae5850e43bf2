import { describe, expect, it } from 'vitest';

import { createChatIndex } from './chatIndex';
import { matchMessage, MAX_CHAT_MESSAGE_LENGTH } from './matchMessage';

function createTopic(id, keywords, urgency = null) {
  return { id, sideEffect: id, keywords, urgency, redFlag: urgency !== null };
}

const index = createChatIndex([
  createTopic('nausea', ['queasy', 'sick', 'stomach churning']),
  createTopic('appetite-loss', ['no appetite']),
  createTopic('sore-mouth', ['$mouth + $pain']),
  createTopic('rash', ['spots']),
  createTopic('hot-flushes', ['sweats']),
  createTopic('night-sweats', ['sweats + night']),
  createTopic('fever', ['$high_reading', 'chills'], 'urgent'),
  createTopic('chest-pain', ['$chest + $pain', '$chest ?'], 'emergency'),
]);

function listTopicIds(text) {
  return matchMessage(text, index).topics.map(topic => topic.id);
}

function hasHit(keyword, text) {
  return matchMessage(text, createChatIndex([createTopic('topic', [keyword])])).topics.length > 0;
}

describe.each([
  ['inflection', 'vomit', 'I vomited', 'I visited'],
  ['an adjective', 'groggy', 'grogginess', 'business'],
  ['an exact form', '=runs', 'the runs', 'I went running'],
  ['alternatives', 'hot flush/flash', 'hot flashes', 'hot flask'],
  ['filler words', 'lost appetite', 'lost all of my appetite', 'lost weight, good appetite'],
  ['a modifier', 'had fall', 'had a bad fall', 'had hair fall'],
  ['a gap', 'keep ... down', 'keep plain water down', 'keep warm and lie down'],
  ['a contraction', "can't sleep", 'I am unable to sleep', 'I can sleep'],
  ['a word group', '$leg', 'my calves', 'my elbows'],
  ['the operator +', 'calf + swollen', 'swollen left calf', 'swollen'],
  ['the operator &', 'rash & immunotherapy', `rash ${'word '.repeat(20)}immunotherapy`, 'rash'],
  ['the operator !', 'cough ! leak', 'I leak. New cough', 'I leak when I cough'],
  ['the operator !!', 'temp !! $normal_reading', 'I have a temp', 'took my temp, 36.8'],
])('a keyword with %s', (_feature, keyword, matchingText, otherText) => {
  it('has a hit in the matching text', () => {
    expect(hasHit(keyword, matchingText)).toBe(true);
  });

  it('has no hit in the other text', () => {
    expect(hasHit(keyword, otherText)).toBe(false);
  });
});

describe('matching', () => {
  it('matches the title of a topic', () => {
    expect(listTopicIds('NAUSEA')).toEqual(['nausea']);
  });

  it.each([
    '',
    ' ',
    'sore +',
    '+ sore',
    '$unknown',
    '...',
    '/',
    '=',
    '$',
    ' ?',
    'a !! ! &',
    '(*[\\',
    '🌸',
    '__proto__',
    'constructor',
  ])('still matches other keywords beside the malformed keyword "%s"', keyword => {
    const topics = [createTopic('fever', [keyword, 'chills'], 'urgent')];
    expect(matchMessage('chills', createChatIndex(topics)).urgent).toBe(true);
  });

  it('keeps a fallback keyword beside a keyword of filler words only', () => {
    const topics = [createTopic('chest-pain', ['$chest ?'], 'emergency'), createTopic('rash', ['my +'])];
    expect(matchMessage('my chest', createChatIndex(topics)).urgent).toBe(true);
  });

  it('does not pair a complaint with a body part that is called fine', () => {
    expect(hasHit('$chest + $pain', 'chest is fine its my mouth that hurts')).toBe(false);
  });

  it('ignores an ambiguous word beside an unrelated subject', () => {
    expect(hasHit('drain', 'the kitchen drain is blocked')).toBe(false);
  });

  it('matches an ambiguous word when the unrelated subject is a location', () => {
    expect(hasHit('drain', 'drain leaked in the kitchen')).toBe(true);
  });

  it('keeps each complaint with its own body part', () => {
    expect(listTopicIds('sore mouth and a rash on my chest')).toEqual(['sore-mouth', 'rash']);
  });

  it('does not pair a standalone symptom with the next item of a list', () => {
    expect(hasHit('$rash + $pain', 'rash, joint pain')).toBe(false);
  });

  it('pairs a standalone symptom with a description in the next clause', () => {
    expect(hasHit('$rash + $pain', 'rash, quite painful')).toBe(true);
  });

  it('pairs a body part beside a standalone symptom with the complaint of the next clause', () => {
    expect(hasHit('$chest + $pain', 'fatigue chest and arm pain')).toBe(true);
  });

  it('shares a complaint between body parts', () => {
    expect(listTopicIds('pain in my mouth and chest')).toEqual(['chest-pain', 'sore-mouth']);
  });

  it('uses a fallback keyword in a clause without another hit', () => {
    expect(listTopicIds('queasy, and my chest is doing something')).toEqual(['chest-pain', 'nausea']);
  });

  it('ignores a word inside a fixed expression', () => {
    expect(listTopicIds('sick of this cabin fever')).toEqual([]);
  });
});

describe('ranking', () => {
  it('puts a red flag before a topic with a higher score', () => {
    expect(listTopicIds('sick, queasy, stomach churning, 38.4')).toEqual(['fever', 'nausea']);
  });

  it('puts an emergency before another red flag', () => {
    expect(listTopicIds('fever, chills, 38.4, sore chest')).toEqual(['chest-pain', 'fever']);
  });

  it('orders equal scores by first mention', () => {
    expect(listTopicIds('spots and queasy')).toEqual(['rash', 'nausea']);
  });

  it('puts a complaint before an incidental word that is mentioned first', () => {
    const topics = [createTopic('period-changes', ['menopause']), createTopic('hot-flushes', ['flushes'])];
    expect(matchMessage('menopause style flushes', createChatIndex(topics)).topics[0].id).toBe('hot-flushes');
  });

  it('drops a topic whose hits are a subset of the hits of another', () => {
    expect(listTopicIds('sweats at night')).toEqual(['night-sweats']);
  });
});

describe('negation', () => {
  it.each([
    'no fever',
    "I don't think I have a fever",
    'no cough, chills or fever',
    'no pain in my chest',
    'never had a fever',
    'negative for fever',
    'no major problems with fever',
    "I haven't had any trouble with chills or fever",
    "my chest doesn't hurt",
  ])('accepts the denial "%s"', text => {
    expect(matchMessage(text, index).urgent).toBe(false);
  });

  it.each([
    'no appetite, fever',
    'no appetite fever',
    'no cough but chills',
    'no problems with food, fever since noon',
    'no problems with fever until tonight',
    'not just a fever',
    'not sure if it is a fever or a flush',
    'no I have a fever',
    'no fever, only 37.8',
    'fever is not going down',
    'never had such chills',
    'never had a fever, now I do',
    'I cannot climb stairs without chest pain',
    "I haven't had chest pain like this",
  ])('warns for "%s"', text => {
    expect(matchMessage(text, index).urgent).toBe(true);
  });

  it('does not deny the subject of a problem that has since begun', () => {
    expect(hasHit('$line + $red', 'no issues with my port, now it is red')).toBe(true);
  });

  it('denies both words of a complication', () => {
    expect(hasHit('clot', 'no blood clot')).toBe(false);
  });

  it('matches a keyword that contains a negation cue', () => {
    expect(listTopicIds('no appetite')).toEqual(['appetite-loss']);
  });
});

describe('masked phrases', () => {
  const maskedIndex = createChatIndex([
    createTopic('body-image', ['confidence']),
    createTopic('collapse', ['collapsed'], 'emergency'),
  ]);

  it('hide a figure of speech from red flags only', () => {
    expect(matchMessage('my confidence has collapsed', maskedIndex).topics).toMatchObject([
      { id: 'body-image' },
    ]);
  });

  it('keep a literal use of the same word', () => {
    expect(matchMessage('my confidence has collapsed and I collapsed', maskedIndex).urgent).toBe(true);
  });

  it('stop a request for reassurance from excluding a red flag', () => {
    const topics = [createTopic('chest-pain', ['$chest ! $fine'], 'emergency')];
    expect(matchMessage('chest buzzing is that normal', createChatIndex(topics)).urgent).toBe(true);
  });
});

describe('drug questions', () => {
  it.each(['what dose is right', 'should I take zorbitex', 'ibuprofin ok?', 'I want to stop chemo'])(
    'declines "%s"',
    text => {
      expect(matchMessage(text, index).declinedDrugAdvice).toBe(true);
    },
  );

  it.each(['sweats since tamoxifen', 'the tablets make me queasy', 'can I take a bath'])(
    'does not decline "%s"',
    text => {
      expect(matchMessage(text, index).declinedDrugAdvice).toBe(false);
    },
  );

  it.each([
    ['amount', 'can i do 3 days of the jabs instead of 5'],
    ['timing', 'could my infusion be moved to the week after'],
    ['length', 'does the treatment have to be five years'],
    ['choice', 'is it time i changed hormone therapy'],
    ['choice, across sentences', 'The letrozole is hard going. My friend has no trouble. Could I swap it?'],
  ])('declines a question about %s', (_kind, text) => {
    expect(matchMessage(text, index).declinedDrugAdvice).toBe(true);
  });

  it('matches the topic of a symptom report that names a drug', () => {
    expect(listTopicIds('queasy since the capecitabine')).toEqual(['nausea']);
  });

  it('reports a red flag inside a drug question', () => {
    expect(matchMessage('can I take paracetamol for a fever', index)).toMatchObject({
      urgent: true,
      declinedDrugAdvice: true,
    });
  });
});

describe('unusual input', () => {
  const padding = 'word '.repeat(MAX_CHAT_MESSAGE_LENGTH);

  it.each(['', ' \n ', '🌸🌸', '<script>alert(1)</script>', 'constructor __proto__'])(
    'returns no match for %j',
    text => {
      expect(matchMessage(text, index)).toEqual({
        topics: [],
        urgent: false,
        declinedDrugAdvice: false,
        borderline: false,
        truncated: false,
      });
    },
  );

  it('reads the text inside markup', () => {
    expect(listTopicIds('<b>fever</b>')).toEqual(['fever']);
  });

  it('reports truncation above MAX_CHAT_MESSAGE_LENGTH', () => {
    expect(matchMessage(padding, index).truncated).toBe(true);
  });

  it('reads both ends of a truncated message', () => {
    expect(listTopicIds(`queasy ${padding} fever`)).toEqual(['fever', 'nausea']);
  });
});
