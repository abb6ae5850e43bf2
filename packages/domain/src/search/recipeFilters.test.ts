import { describe, expect, it } from 'vitest';

import { createHealthProfile } from '../../../../test/support/healthProfiles';
import { buildRecipe } from '../../../../test/support/recipeFixtures';
import { filterRecipes, findFilterRelaxations, toggleFilter } from './recipeFilters';

const SUITABLE = { kind: 'suitable' };
const FAVOURITE = { kind: 'favourite' };
const QUICK = { kind: 'maxMinutes', value: 20 };
const VEGAN = { kind: 'diet', value: 'vegan' };
const SOUP = { kind: 'meal', value: 'soup' };
const MAIN = { kind: 'meal', value: 'main' };

const broth = buildRecipe({ id: 'broth', meal: 'soup', minutes: 20, helpsWith: ['nausea'] });
const roast = buildRecipe({ id: 'roast', meal: 'main', minutes: 90, diets: [] });
const sushi = buildRecipe({
  id: 'sushi',
  meal: 'snack',
  minutes: 15,
  diets: [],
  traits: ['raw_fish'],
  therapyTags: [],
});
const context = {
  profile: createHealthProfile({ therapyPhase: 'chemotherapy' }),
  favouriteIds: new Set(['roast']),
};

describe('filterRecipes', () => {
  it.each([
    ['suitability', [SUITABLE], [broth, roast]],
    ['favourites', [FAVOURITE], [roast]],
    ['an inclusive time limit', [QUICK], [broth, sushi]],
    ['diet', [VEGAN], [broth]],
    ['therapy', [{ kind: 'therapy', value: 'chemotherapy' }], [broth, roast]],
    ['side effect', [{ kind: 'helpsWith', value: 'nausea' }], [broth]],
    ['any of several meals', [SOUP, MAIN], [broth, roast]],
    ['all of several kinds', [SUITABLE, QUICK], [broth]],
  ])('filters by %s', (_description, filters, expected) => {
    expect(filterRecipes([broth, roast, sushi], filters, context)).toEqual(expected);
  });
});

describe('toggleFilter', () => {
  it('removes an equal filter', () => {
    expect(toggleFilter([SUITABLE, VEGAN], { ...VEGAN })).toEqual([SUITABLE]);
  });

  it('replaces the time limit', () => {
    expect(toggleFilter([{ ...QUICK, value: 45 }], QUICK)).toEqual([QUICK]);
  });
});

describe('findFilterRelaxations', () => {
  it('names only the filter whose removal yields results', () => {
    expect(findFilterRelaxations([roast], [MAIN, QUICK], context)).toEqual([
      { removedFilters: [QUICK], recipeCount: 1 },
    ]);
  });

  it('removes all preferences together when no single one is enough', () => {
    expect(findFilterRelaxations([roast], [SUITABLE, QUICK, VEGAN], context)).toEqual([
      { removedFilters: [QUICK, VEGAN], recipeCount: 1 },
    ]);
  });

  it('keeps the suitability filter while a suitable recipe is reachable', () => {
    expect(findFilterRelaxations([roast, sushi], [SUITABLE, QUICK], context)).toEqual([
      { removedFilters: [QUICK], recipeCount: 1 },
    ]);
  });

  it('removes the suitability filter when no recipe is suitable', () => {
    expect(findFilterRelaxations([sushi], [SUITABLE, QUICK], context)).toEqual([
      { removedFilters: [SUITABLE], recipeCount: 1 },
    ]);
  });

  it('returns nothing when there are no recipes to filter', () => {
    expect(findFilterRelaxations([], [SUITABLE, QUICK], context)).toEqual([]);
  });
});
