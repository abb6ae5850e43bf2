import { describe, expect, it } from 'vitest';

import { loadIngredients } from '../ingredients/loadIngredients';
import { checkRecipes } from './checkRecipes';
import { loadRecipes } from './loadRecipes';
import { createRecipeSource, recipeEntrySchema } from './recipeEntry';

const ingredients = loadIngredients();

const LINES = ['3 egg, beaten', '5 g butter'];
const STEP = 'Cook the eggs in the butter for 4 minutes, until set.';
const OVEN_STEP = 'Heat the oven to 160 °C (140 °C fan).';
const BAKING_STEP = 'Bake the eggs in the butter for 4 minutes, until set.';
const RICE_STEP = 'boil the rice for 10 minutes, until tender.';
const RICE_LINES = [...LINES, '50 g basmati-rice'];
const SLOW_STEP = 'Cook the eggs in the butter for 30 minutes, until set.';
const ENTRY = {
  title: 'Plain omelette', introduction: 'Quick and soft.', meal: 'breakfast', cuisine: 'french', method: 'pan_cook', texture: 'soft',
  temperature: 'hot', form: 'omelette', servings: 1, minutes: 8, activeMinutes: 5, ingredients: LINES, steps: [STEP],
};

function createRecipe(overrides: object = {}) {
  return createRecipeSource(recipeEntrySchema.validateSync({ ...ENTRY, ...overrides }));
}

describe('createRecipeSource', () => {
  it('parses ingredient lines', () => {
    expect(createRecipe().ingredients).toEqual([
      { ingredientId: 'egg', qty: 3, unit: 'piece', note: 'beaten' },
      { ingredientId: 'butter', qty: 5, unit: 'g' },
    ]);
  });

  it('derives the id from the title', () => {
    expect(createRecipe({ title: "Goat's cheese soufflé" }).id).toBe('goats-cheese-souffle');
  });

  it('strips Vietnamese accents from the id', () => {
    expect(createRecipe({ title: 'Phở đậu hũ' }).id).toBe('pho-dau-hu');
  });

  it('parses the removal of an ingredient line', () => {
    expect(createRecipe({ ingredients: ['5 g ginger (infused), sliced'] }).ingredients).toEqual([
      { ingredientId: 'ginger', qty: 5, unit: 'g', removal: 'infused', note: 'sliced' },
    ]);
  });

  it('sets imageUrl to null when the file is missing', () => {
    expect(createRecipe({ id: 'recipe-without-picture' }).imageUrl).toBeNull();
  });

  it('rejects a malformed ingredient line', () => {
    expect(() => createRecipe({ ingredients: ['some butter'] })).toThrow('but is "some butter"');
  });

  it('rejects a derived field typed into an entry', () => {
    expect(() => createRecipe({ diets: ['vegan'] })).toThrow('diets');
  });
});

describe('checkRecipes', () => {
  it('accepts the shipped catalogue', () => {
    expect(checkRecipes(loadRecipes(), ingredients)).toEqual([]);
  });

  it('accepts times, temperatures and sizes in a step', () => {
    const recipe = createRecipe({ steps: ['Warm a 20 cm plate at 80 °C for 1 to 2 minutes.', STEP] });
    expect(checkRecipes([recipe], ingredients)).toEqual([]);
  });

  it('does not add the duration of a parallel step', () => {
    const recipe = createRecipe({ steps: [STEP, 'Meanwhile, warm a plate for 4 minutes.'] });
    expect(checkRecipes([recipe], ingredients)).toEqual([]);
  });

  it('does not add the heating of the oven to a step that overlaps it', () => {
    const steps = [OVEN_STEP, 'Leave the eggs out for 10 minutes.', BAKING_STEP];
    expect(checkRecipes([createRecipe({ steps, minutes: 16 })], ingredients)).toEqual([]);
  });

  it('accepts rice that is boiled near the end of a long step', () => {
    const steps = [SLOW_STEP, `Near the end of that time, ${RICE_STEP}`];
    expect(checkRecipes([createRecipe({ ingredients: RICE_LINES, steps, minutes: 32 })], ingredients)).toEqual([]);
  });

  it.each([
    ['parallel step 2 ends 20 minutes early', { steps: [SLOW_STEP, `Meanwhile, ${RICE_STEP}`] }],
    ['step 3 follows a parallel step', { steps: [STEP, `Meanwhile, ${RICE_STEP}`, 'Add the butter.'] }],
    ['without bringing it to the boil', { steps: [STEP, 'Add the rice and water, cover and cook on low.'] }],
    ['no doneness cue after "Boil the rice', { steps: [STEP, 'Boil the rice for 10 minutes and drain.'] }],
    ['a baking dish needs a size', { method: 'bake', steps: [OVEN_STEP, 'Fill a deep dish.', BAKING_STEP] }],
    ['"oven glove"', { steps: ['Heat an ovenproof pan.', STEP] }],
    ['skewers that could burn', { steps: [STEP, 'Thread on to skewers and grill.'] }],
    ['before "at 200 °C', { steps: [OVEN_STEP, BAKING_STEP, 'Brown at 200 °C (180 °C fan).'] }],
    ['no step removes bay-leaf', { ingredients: [...LINES, '1 bay-leaf (infused)'], steps: [STEP, 'Add the bay leaf.'] }],
    ['watermelon needs the note "washed"', { ingredients: [...LINES, '50 g watermelon'] }],
    ['8 pinch of salt', { ingredients: [...LINES, '8 pinch salt'] }],
    ['2 pinch of tamari', { ingredients: [...LINES, '2 pinch tamari'] }],
    ['steps imply 16 to', { steps: [OVEN_STEP, BAKING_STEP] }],
    ['steps imply 10 to', { steps: ['Cook the eggs in the butter for 4 minutes a side, until set.'] }],
    ['no step heats the oven', { steps: [STEP, 'Bake at 160 °C (140 °C fan).'] }],
    ['parallel step 2 takes 9 minutes', { steps: [STEP, 'Meanwhile, warm a plate for 9 minutes.'] }],
    ['says "dairy-free"', { ingredients: ['3 egg', '5 g butter, dairy-free'] }],
    ['repeats "unsalted"', { ingredients: ['3 egg', '5 g butter, soft and unsalted'] }],
    ['chives is eaten raw', { ingredients: [...LINES, '5 g chives'], toppings: ['chives'] }],
    ['peas is frozen', { ingredients: [...LINES, '50 g peas'], method: 'no_cook' }],
    ['ginger is removed', { ingredients: [...LINES, '5 g ginger'], steps: [STEP, 'Discard the ginger.'] }],
    ['carrot is removed', { meal: 'drink', ingredients: ['1 carrot'], steps: ['Boil the carrot and strain.'] }],
    ['lime per serving is 30', { ingredients: [...LINES, '1 lime'] }],
    ['outside 0.4 to 2.2', { meal: 'main', ingredients: ['1 egg', '5 g butter'] }],
    ['unknown ingredient truffle', { ingredients: [...LINES, '5 g truffle'] }],
    ['butter has no weight for unit piece', { ingredients: ['3 egg', '1 butter'] }],
    ['qty 0.25 of butter', { ingredients: ['3 egg', '0.25 tsp butter'] }],
    ['topping chives', { toppings: ['chives'] }],
    ['no step uses chives', { ingredients: [...LINES, '5 g chives'] }],
    ['mentions "parsley"', { steps: [STEP, 'Add the parsley.'] }],
    ['mentions "peanut butter"', { steps: [STEP, 'Add the peanut butter.'] }],
    ['fixed amount "5 g"', { steps: [STEP, 'Add 5 g butter.'] }],
    ['fixed amount "four"', { steps: [STEP, 'Cut into four wedges.'] }],
    ['fixed amount "teaspoon of"', { steps: [STEP, 'Add a teaspoon of butter.'] }],
    ['fixed amount "glass of"', { steps: [STEP, 'Add a glass of water.'] }],
    ['minutes is 5', { minutes: 5 }],
    ['minutes is 90', { minutes: 90 }],
    ['activeMinutes 9 exceeds', { activeMinutes: 9 }],
    ['doneness cue', { steps: ['Cook the eggs in the butter for 4 minutes.'] }],
    ['needs a cooking time', { steps: ['Cook the eggs in the butter until set.'] }],
    ['needs an oven temperature', { method: 'bake' }],
    ['temperature warm needs', { temperature: 'warm' }],
    ['"for 2 days" exceeds 24 hours', { steps: [STEP, 'It keeps in the fridge for 2 days.'] }],
    ['"for a fortnight" exceeds 168 hours', { meal: 'baking', texture: 'crunchy', temperature: 'room', introduction: 'It keeps for a fortnight.' }],
    ['must not mention reheating', { introduction: 'It reheats well.', ingredients: RICE_LINES }],
    ['grams per serving', { servings: 12 }],
    ['kcal per serving', { ingredients: ['3 egg', '100 g butter'] }],
    ['salt per serving', { ingredients: [...LINES, '1 tsp salt'], steps: [STEP, 'Add the salt.'] }],
  ])('reports %s', (expectedFault, overrides) => {
    expect(checkRecipes([createRecipe(overrides)], ingredients)).toContainEqual(expect.stringContaining(expectedFault));
  });

  it.each([
    ['duplicate id', { id: 'plain-omelette', title: 'Folded eggs' }],
    ['duplicate title words', { title: 'Omelettes, plain' }],
    ['near-duplicates', { title: 'Folded eggs' }],
    ['2 % or more of the recipes', { title: 'Scrambled eggs', form: 'plate' }],
    ['fewer than 85 % of the step texts', { title: 'Folded eggs' }],
  ])('reports %s across recipes', (expectedFault, overrides) => {
    expect(checkRecipes([createRecipe(), createRecipe(overrides)], ingredients)).toContainEqual(expect.stringContaining(expectedFault));
  });
});
