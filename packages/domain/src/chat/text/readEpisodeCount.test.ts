import { describe, expect, it } from 'vitest';

import { readEpisodeCount } from './readEpisodeCount';
import { splitWords } from './splitWords';

function readHighestCount(text) {
  const words = splitWords(text);
  return Math.max(...words.map((_, index) => readEpisodeCount(words, index)));
}

describe('readEpisodeCount', () => {
  it.each([
    ['twice', 2],
    ['five times', 5],
    ['x6', 6],
    ['7x', 7],
    ['7th vomit', 7],
    ['the third time', 3],
    ['4 loose stools', 4],
    ['a couple of times', 2],
  ])('reads "%s" as %i', (text, expectedCount) => {
    expect(readHighestCount(text)).toBe(expectedCount);
  });

  it.each(['for 5 days', 'twice a week', '4 rounds of chemo', 'day 3 vomit'])(
    'reads no episodes in "%s"',
    text => {
      expect(readHighestCount(text)).toBe(0);
    },
  );
});
