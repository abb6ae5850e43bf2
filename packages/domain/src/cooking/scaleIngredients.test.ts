import { describe, expect, it } from 'vitest';

import { buildIngredient, buildRecipe } from '../../../../test/support/recipeFixtures';
import { scaleIngredients, scaleStepIngredients } from './scaleIngredients';

const recipe = buildRecipe({
  servings: 2,
  ingredients: [
    buildIngredient({ name: 'milk', qty: 250, unit: 'ml' }),
    buildIngredient({ name: 'salt', qty: 0.25, unit: 'tsp' }),
    buildIngredient({ name: 'egg', pluralName: 'eggs', qty: 1, unit: 'piece' }),
  ],
  steps: ['Warm the milk for 3 minutes.', 'Whisk in the egg and half the salt.', 'Add the remaining salt.'],
});

describe('scaleIngredients', () => {
  it('scales each amount and inflects the name', () => {
    expect(scaleIngredients(recipe, 4).map(({ amount, name }) => `${amount} ${name}`)).toEqual([
      '500 ml milk',
      '0.5 tsp salt',
      '2 eggs',
    ]);
  });
});

describe('scaleStepIngredients', () => {
  it('lists only the ingredients of the step, at the scaled amount', () => {
    expect(scaleStepIngredients(recipe, 0, 4)).toMatchObject([{ amount: '500 ml', name: 'milk' }]);
  });

  it('marks an ingredient that another step also uses', () => {
    expect(scaleStepIngredients(recipe, 1, 2)).toMatchObject([
      { name: 'salt', isShared: true },
      { name: 'egg', isShared: false },
    ]);
  });
});
