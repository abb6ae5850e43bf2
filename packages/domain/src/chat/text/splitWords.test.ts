import { describe, expect, it } from 'vitest';

import { splitWords } from './splitWords';

describe('splitWords', () => {
  it.each([
    ['can no longer swallow', 'cant swallow'],
    ['not being able to stand', 'cant to stand'],
    ['cough w/o fever', 'cough without fever'],
    ['cough w/fever', 'cough with fever'],
    ['icant swallow', 'i cant swallow'],
    ['10+ times', '10 times'],
    ['low O2', 'low oxygen'],
    ['un-well', 'unwell'],
    ['loosing my sight', 'losing my sight'],
    ['no bowl movement', 'no bowel movement'],
  ])('normalises "%s" to "%s"', (text, expectedText) => {
    expect(splitWords(text).join(' ')).toBe(expectedText);
  });
});
