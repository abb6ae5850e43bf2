import { indexIngredients } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadIngredients } from '../../../../../server/src/features/content/ingredients/loadIngredients';
import { loadRecipes } from '../../../../../server/src/features/content/recipes/loadRecipes';
import { createRecipeSource } from '../../../../../server/src/features/content/recipes/recipeEntry';
import { getAppearance } from '../appearance/appearances';
import { getColorDistance } from '../engine/color';
import { buildScene } from './buildScene';
import { listComponents } from './scene';

const ingredientsById = indexIngredients(loadIngredients());

function buildTestScene(overrides) {
  const recipe = createRecipeSource({
    title: 'Test dish',
    introduction: 'A dish for tests.',
    meal: 'main',
    cuisine: 'british',
    method: 'simmer',
    texture: 'firm',
    temperature: 'hot',
    form: 'stew',
    servings: 2,
    minutes: 20,
    activeMinutes: 10,
    steps: ['Cook until tender.'],
    ...overrides,
  });
  return buildScene(recipe, ingredientsById);
}

function listIds(components) {
  return components.map(({ ingredientId }) => ingredientId);
}

describe('buildScene', () => {
  it('never holds an ingredient that the recipe lacks', () => {
    const foreignIngredients = loadRecipes().flatMap(recipe =>
      listIds(listComponents(buildScene(recipe, ingredientsById)))
        .filter(id => !listIds(recipe.ingredients).includes(id))
        .map(id => `${recipe.id}: ${id}`),
    );

    expect(foreignIngredients).toEqual([]);
  });

  it('ignores a topping that is not in the ingredient list', () => {
    const scene = buildTestScene({ ingredients: ['200 g carrot'], toppings: ['walnuts'] });

    expect(listIds(listComponents(scene))).toEqual(['carrot']);
  });

  it('leaves no pieces in a smooth soup', () => {
    const scene = buildTestScene({ form: 'smooth_soup', ingredients: ['400 g carrot', '200 g leek'] });

    expect(scene.pieces).toEqual([]);
  });

  it('moves only the mashed ingredient into the base', () => {
    const scene = buildTestScene({
      ingredients: ['400 g potato', '100 g peas'],
      steps: ['Boil the potato and the peas.', 'Mash the potato, then stir in the peas.'],
    });

    expect(listIds(scene.base)).toEqual(['potato']);
  });

  it('keeps the pieces when only half of an ingredient is blended', () => {
    const scene = buildTestScene({
      ingredients: ['400 g chickpeas'],
      steps: ['Blend half of the chickpeas.'],
    });

    expect(listIds(scene.pieces)).toEqual(['chickpeas']);
  });

  it('keeps the pasta whole when a sauce is blended with its cooking water', () => {
    const scene = buildTestScene({
      form: 'short_pasta',
      ingredients: ['160 g penne', '50 g cashews'],
      steps: ['Blend the cashews with a splash of the penne water.'],
    });

    expect(listIds(scene.pieces)).toEqual(['penne']);
  });

  it('colors the base in proportion to the quantity of a blended ingredient', () => {
    const getDistanceFromBeetroot = grams => {
      const scene = buildTestScene({
        form: 'smooth_soup',
        ingredients: ['400 g potato', `${grams} g beetroot`],
      });
      return getColorDistance(scene.baseColor, getAppearance('beetroot').color);
    };

    expect(getDistanceFromBeetroot(300)).toBeLessThan(getDistanceFromBeetroot(30));
  });

  it.each([
    ['coarsely grated', 'grated'],
    ['thinly sliced', 'sliced'],
    ['finely chopped', 'diced'],
    ['cut into sticks', 'batons'],
    ['peeled', 'default'],
  ])('maps the note "%s" to the cut "%s"', (note, expectedCut) => {
    const scene = buildTestScene({ ingredients: [`200 g carrot, ${note}`] });

    expect(scene.pieces[0].cut).toBe(expectedCut);
  });

  it('browns only the ingredient that is roasted', () => {
    const scene = buildTestScene({
      method: 'roast',
      ingredients: ['400 g carrot', '100 g cucumber'],
      steps: ['Spread the carrot on a tray.', 'Roast for 20 minutes.', 'Add the cucumber.'],
    });

    expect(listIds(scene.pieces.filter(({ browning }) => browning > 0))).toEqual(['carrot']);
  });

  it('makes a side of what the dish is served with', () => {
    const scene = buildTestScene({
      ingredients: ['400 g chickpeas', '120 g basmati-rice'],
      steps: ['Serve the chickpeas with the rice.'],
    });

    expect(listIds(scene.sides)).toEqual(['basmati-rice']);
  });
});
