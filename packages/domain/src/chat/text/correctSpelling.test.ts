import { describe, expect, it } from 'vitest';

import { correctSpelling, createSpellingIndex } from './correctSpelling';

const index = createSpellingIndex([
  'fever',
  'chest',
  'pain',
  'diarrhoea',
  'bleeding',
  'stroke',
  'sweat',
  'seated',
  'rigor',
  'palpitations',
  'tia',
  'seizure',
]);

describe('correctSpelling', () => {
  it.each([
    ['a transposition', 'fevre', 'fever'],
    ['an omission', 'bleding', 'bleeding'],
    ['an insertion', 'feaver', 'fever'],
    ['a substitution', 'chedt', 'chest'],
    ['a phonetic spelling', 'direa', 'diarrhoea'],
    ['a phonetic spelling of a plural', 'seazures', 'seizure'],
    ['two typos in a long word', 'paplitatoins', 'palpitations'],
  ])('corrects %s', (_kind, word, expectedWord) => {
    expect(correctSpelling(word, index)).toEqual([expectedWord]);
  });

  it('does not correct two typos in a short word', () => {
    expect(correctSpelling('srtoek', index)).toEqual(['srtoek']);
  });

  it('restores a missing space', () => {
    expect(correctSpelling('chestpain', index)).toEqual(['chest', 'pain']);
  });

  it('keeps an inflected vocabulary word that the dictionary lacks', () => {
    expect(correctSpelling('sweated', index)).toEqual(['sweated']);
  });

  it('does not correct a name to a short word that sounds alike', () => {
    expect(correctSpelling('roger', index)).toEqual(['roger']);
  });

  it.each(['fewer', 'never', 'chess', 'paint', 'breeding', 'strike', 'tai'])(
    'keeps the dictionary word "%s"',
    word => {
      expect(correctSpelling(word, index)).toEqual([word]);
    },
  );
});
