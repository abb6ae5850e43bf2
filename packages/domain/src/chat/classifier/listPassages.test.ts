import { describe, expect, it } from 'vitest';

import { splitWords } from '../text/splitWords';
import { listPassages } from './listPassages';

function listPassageTexts(text) {
  const words = splitWords(text);
  return listPassages(words).map(({ start, end }) => words.slice(start, end).join(''));
}

describe('listPassages', () => {
  it('returns a single sentence once', () => {
    expect(listPassageTexts('a!')).toEqual(['a!']);
  });

  it('returns the whole message, then each shorter run of sentences', () => {
    expect(listPassageTexts('a. b. c')).toEqual(['a.b.c', 'a', 'a.b', 'b', 'b.c', 'c']);
  });

  it('returns no runs of several sentences for a message of more than five', () => {
    expect(listPassageTexts('a. b. c. d. e. f').slice(1)).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
  });
});
