import { describe, expect, it } from 'vitest';

import { readBloodPressure } from './readBloodPressure';
import { splitWords } from './splitWords';

describe('readBloodPressure', () => {
  it.each([
    ['180/95', 'high'],
    ['170 over 120', 'high'],
    ['179/119', 'normal'],
    ['90/60', 'normal'],
    ['89 over 50', 'low'],
  ])('classifies "%s" as %s', (text, expectedLevel) => {
    expect(readBloodPressure(splitWords(text), 0)).toBe(expectedLevel);
  });

  it.each(['190 pounds', '200/200', '80/20', '500/100', 'over 120'])('returns null for "%s"', text => {
    expect(readBloodPressure(splitWords(text), 0)).toBeNull();
  });
});
