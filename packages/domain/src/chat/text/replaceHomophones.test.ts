import { describe, expect, it } from 'vitest';

import { replaceHomophones } from './replaceHomophones';

describe('replaceHomophones', () => {
  it.each([
    ['i past out', 'i passed out'],
    ['hart racing', 'heart racing'],
    ['panes in my leg', 'pains in my leg'],
    ['so week today', 'so weak today'],
  ])('reads "%s" as "%s"', (text, expectedText) => {
    expect(replaceHomophones(text)).toBe(expectedText);
  });

  it.each(['a window pane', 'so week 3 begins', 'i lose bowel control', 'i tried ginger'])(
    'keeps "%s"',
    text => {
      expect(replaceHomophones(text)).toBe(text);
    },
  );
});
