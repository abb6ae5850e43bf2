import { describe, expect, it } from 'vitest';

import { getLuminance } from '../engine/color';
import { Random } from '../engine/random';
import { selectTheme } from './themes';

const RICE_COLOR = 0xfdf9ec;

describe('selectTheme', () => {
  it('returns the same theme for the same seed', () => {
    expect(selectTheme(new Random('congee'), RICE_COLOR)).toEqual(
      selectTheme(new Random('congee'), RICE_COLOR),
    );
  });

  it('never serves a pale dish on a pale glaze', () => {
    const luminances = Array.from({ length: 200 }, (_, index) =>
      getLuminance(selectTheme(new Random(`recipe-${index}`), RICE_COLOR).glaze.color),
    );

    expect(Math.max(...luminances)).toBeLessThan(0.8);
  });
});
