import { deriveRecipe, indexIngredients, MEALS } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadIngredients } from '../ingredients/loadIngredients';
import { measureCoverage } from './coverage';
import { loadRecipes } from './loadRecipes';

const ingredientsById = indexIngredients(loadIngredients());
const recipes = loadRecipes().map(source => deriveRecipe(source, ingredientsById));

describe('the shipped catalogue', () => {
  it.each(measureCoverage(recipes))('has at least $minCount for $label', ({ count, minCount }) => {
    expect(count).toBeGreaterThanOrEqual(minCount);
  });

  it('covers every meal', () => {
    expect(new Set(recipes.map(recipe => recipe.meal))).toEqual(new Set(MEALS));
  });

  it('covers at least 12 cuisines', () => {
    expect(new Set(recipes.map(recipe => recipe.cuisine)).size).toBeGreaterThanOrEqual(12);
  });
});

describe('measureCoverage', () => {
  it('counts only the recipes that match a target', () => {
    const slowRecipes = recipes.filter(recipe => recipe.minutes > 20);
    expect(measureCoverage(slowRecipes)).toContainEqual({ label: '20 minutes or less', count: 0, minCount: 300 });
  });
});
