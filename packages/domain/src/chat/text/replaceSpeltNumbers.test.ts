import { describe, expect, it } from 'vitest';

import { replaceSpeltNumbers } from './replaceSpeltNumbers';

describe('replaceSpeltNumbers', () => {
  it.each([
    ['thirty nine', '39'],
    ['thirty-eight point four', '38.4'],
    ['thirty seven eight', '37.8'],
    ['a hundred and two', '102'],
    ['one oh one point five', '101.5'],
    ['forty and rising', '40 and rising'],
  ])('writes "%s" as "%s"', (text, expectedText) => {
    expect(replaceSpeltNumbers(text)).toBe(expectedText);
  });
});
