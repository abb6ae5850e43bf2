import { describe, expect, it } from 'vitest';

import { formatQuantity, getIngredientName, scaleQuantity, clampServings } from './quantity';

describe('scaleQuantity', () => {
  it('scales 300 g for 2 servings to 450 g for 3', () => {
    expect(scaleQuantity(300, 2, 3)).toBe(450);
  });

  it('does not round the base quantity before scaling', () => {
    expect(scaleQuantity(0.25, 2, 4)).toBe(0.5);
  });

  it('rounds the result to 1 decimal place', () => {
    expect(scaleQuantity(100, 3, 2)).toBe(66.7);
  });

  it('rounds an exact half up despite floating-point error', () => {
    expect(scaleQuantity(0.3, 2, 3)).toBe(0.5);
  });
});

describe('clampServings', () => {
  it.each([
    [0, 1],
    [5, 5],
    [13, 12],
  ])('clamps %d to %d', (servings, expected) => {
    expect(clampServings(servings)).toBe(expected);
  });
});

describe('formatQuantity', () => {
  it.each([
    [450, 'g', '450 g'],
    [0.5, 'tsp', '0.5 tsp'],
    [0, 'tsp', '< 0.1 tsp'],
    [1, 'pinch', '1 pinch'],
    [2, 'pinch', '2 pinches'],
    [3, 'piece', '3'],
    [0.1 + 0.2, 'ml', '0.3 ml'],
  ] as const)('formats %d %s as "%s"', (qty, unit, expected) => {
    expect(formatQuantity(qty, unit)).toBe(expected);
  });
});

describe('getIngredientName', () => {
  it.each([
    [0.5, 'lemon'],
    [1, 'lemon'],
    [3, 'lemons'],
  ])('names %d as %s', (qty, expected) => {
    expect(getIngredientName({ name: 'lemon', pluralName: 'lemons' }, qty)).toBe(expected);
  });
});
