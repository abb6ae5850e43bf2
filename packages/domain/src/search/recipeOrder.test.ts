import times from 'lodash/times';
import { describe, expect, it } from 'vitest';

import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { buildRecipe } from '../../../../test/support/recipeFixtures';
import { orderRecipes } from './recipeOrder';

const DATE = '2027-01-11';
const profile = createHealthProfile({ sideEffects: ['nausea', 'taste_change'] });
const recipes = ['drink', 'soup', 'main'].flatMap(meal =>
  times(10, index => buildRecipe({ id: `${meal}-${index}`, meal })),
);

describe('orderRecipes', () => {
  it('orders by the number of own side effects helped, with unsuitable recipes last', () => {
    const expected = [
      buildRecipe({ id: 'both', helpsWith: ['nausea', 'taste_change'] }),
      buildRecipe({ id: 'one', helpsWith: ['nausea'] }),
      buildRecipe({ id: 'other', helpsWith: ['constipation'] }),
      buildRecipe({ id: 'unsuitable', helpsWith: ['taste_change'], traits: ['fried'] }),
    ];
    expect(orderRecipes([...expected].reverse(), profile, DATE)).toEqual(expected);
  });

  it('puts a slow recipe after the equally helpful ones of its meal', () => {
    const slowRecipe = buildRecipe({ id: 'slow', meal: 'main', minutes: 145 });
    const mains = recipes.filter(({ meal }) => meal === 'main');
    expect(orderRecipes([slowRecipe, ...mains], profile, DATE).at(-1)).toBe(slowRecipe);
  });

  it('mixes the meals at the top', () => {
    const topMeals = orderRecipes(recipes, profile, DATE)
      .slice(0, 4)
      .map(({ meal }) => meal);
    expect(new Set(topMeals).size).toBe(3);
  });

  it('does not depend on the input order', () => {
    expect(orderRecipes([...recipes].reverse(), profile, DATE)).toEqual(orderRecipes(recipes, profile, DATE));
  });

  it('changes with the date', () => {
    expect(orderRecipes(recipes, profile, '2027-01-12')).not.toEqual(orderRecipes(recipes, profile, DATE));
  });
});
