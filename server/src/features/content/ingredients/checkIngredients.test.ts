import { indexIngredients, type Ingredient } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { checkIngredients } from './checkIngredients';
import { loadIngredients } from './loadIngredients';

const ingredients = loadIngredients();
const ingredientsById = indexIngredients(ingredients);
const flour = ingredientsById.get('plain-flour')!;

describe('checkIngredients', () => {
  it('accepts the shipped table', () => {
    expect(checkIngredients(ingredients)).toEqual([]);
  });

  it('rejects a duplicate id', () => {
    expect(checkIngredients([flour, flour])).toEqual(['plain-flour: duplicate id']);
  });

  it.each<[string, Partial<Ingredient>]>([
    ['requires origin dairy', { allergens: ['milk'] }],
    ['excluded for everyone', { traits: ['alcohol'] }],
    ['requires allergen milk', { traits: ['lactose'] }],
    ['must be set together', { gramsPerPiece: 10 }],
    ['more than 100 g', { nutrients: { ...flour.nutrients, protein: 60 } }],
    ['saturatedFat exceeds fat', { nutrients: { ...flour.nutrients, saturatedFat: 5 } }],
  ])('reports "%s"', (expectedFault, overrides) => {
    expect(checkIngredients([{ ...flour, ...overrides }])).toEqual([expect.stringContaining(expectedFault)]);
  });
});

describe('the shipped table', () => {
  it.each([
    ['soy-sauce', 'gluten'], ['oats', 'gluten'], ['soba-noodles', 'gluten'], ['vegetable-stock', 'celery'], ['worcestershire-sauce', 'fish'],
    ['thai-red-curry-paste', 'crustacean'], ['oyster-sauce', 'mollusc'], ['mayonnaise', 'mustard'], ['hummus', 'sesame'], ['dried-apricots', 'sulphite'],
  ])('lists the hidden allergen of %s: %s', (id, allergen) => {
    expect(ingredientsById.get(id)?.allergens).toContain(allergen);
  });
});
