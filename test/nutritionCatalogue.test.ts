import {
  findRecipePredicate,
  getRecipeSearchText,
  isSuitable,
  listPersonalPages,
  listPlateChapters,
  listTopicPages,
  TextSearch,
  THERAPY_PHASES,
} from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadShippedCatalogue } from '../dev/server/shippedCatalogue';
import { loadLibraryItems } from '../server/src/features/content/library/loadLibraryItems';
import { createHealthProfile } from './support/healthProfiles';

const { recipes } = loadShippedCatalogue();
const articles = loadLibraryItems();

describe('recipe search', () => {
  const search = new TextSearch(recipes, getRecipeSearchText);

  it.each([
    ['puree', /purée/i],
    ['soup lentil', /lentil.* soup/i],
    ['brocoli', /broccoli/i],
    ['stir fry', /stir-fry/i],
    ['zucchini', /courgette/i],
    ['yogurt', /yoghurt/i],
    ['chiken curry', /chicken.* curry/i],
    ['tomatos', /tomato/i],
  ])('ranks a matching title first for "%s"', (query, expectedTitle) => {
    expect(search.findMatches(query)[0].title).toMatch(expectedTitle);
  });

  it('finds every recipe by its own title', () => {
    expect(
      recipes
        .filter(recipe => search.findMatches(recipe.title, [recipe]).length === 0)
        .map(({ title }) => title),
    ).toEqual([]);
  });

  it('finds every recipe by the name of each of its ingredients', () => {
    const names = new Set(recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));
    const failedNames = [...names].filter(name => {
      const expected = recipes.filter(({ ingredients }) =>
        ingredients.some(ingredient => ingredient.name === name),
      );
      return search.findMatches(name, expected).length < expected.length;
    });
    expect(failedNames).toEqual([]);
  });
});

describe('findRecipePredicate', () => {
  const profile = createHealthProfile({ therapyPhase: 'chemotherapy', diets: ['vegan', 'gluten_free'] });

  it.each(listPlateChapters(articles))('selects recipes for $id that suit a restrictive profile', chapter => {
    const matches = recipes.filter(findRecipePredicate(chapter));
    expect(matches.length).toBeLessThan(recipes.length);
    expect(matches.some(recipe => isSuitable(recipe, profile))).toBe(true);
  });

  it('selects no recipes for a page with the verdict not_recommended', () => {
    const pages = articles.filter(({ verdict }) => verdict === 'not_recommended');
    expect(new Set(pages.map(findRecipePredicate))).toEqual(new Set([undefined]));
  });
});

describe('topic pages', () => {
  it.each(THERAPY_PHASES)('start with the page dedicated to the main therapy %s', therapyPhase => {
    const profile = createHealthProfile({ therapyPhase, otherTherapies: ['chemotherapy'] });
    expect(listPersonalPages(articles, profile)[0].therapyTags).toEqual([therapyPhase]);
  });

  it('put an own side effect before other side effects', () => {
    const profile = createHealthProfile({ therapyPhase: 'chemotherapy', sideEffects: ['constipation'] });
    expect(listTopicPages(articles, 'eating_with_side_effects', profile)[0].id).toBe(
      'eating-with-constipation',
    );
  });

  it.each(THERAPY_PHASES)('start the supplements with the interactions page in %s', therapyPhase => {
    expect(listTopicPages(articles, 'supplements', createHealthProfile({ therapyPhase }))[0].id).toBe(
      'supplements-ask-first',
    );
  });
});
