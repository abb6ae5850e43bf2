import { habitSchema } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { loadIngredients } from '../ingredients/loadIngredients';
import { loadRecipes } from '../recipes/loadRecipes';
import { checkHabits } from './checkHabits';
import { loadHabits } from './loadHabits';

const habits = loadHabits();
const recipes = loadRecipes();
const ingredients = loadIngredients();

function checkAddedHabit(fields) {
  return checkHabits([...habits, { ...habits[0], id: 'added', ...fields }], recipes, ingredients);
}

describe('checkHabits', () => {
  it('accepts the shipped habits', () => {
    expect(checkHabits(habits, recipes, ingredients)).toEqual([]);
  });

  it('rejects fewer than 40 habits', () => {
    expect(checkHabits(habits.slice(0, 39), recipes, ingredients)).toEqual(['found 39 habits, expected at least 40']);
  });

  it('rejects a named food whose diet is not excluded', () => {
    expect(checkAddedHabit({ tip: 'Boil an egg.', excludedDiets: ['vegan'] })).toEqual(['added: names "egg", so excludedDiets needs egg_free']);
  });

  it('rejects a storage period above 24 hours', () => {
    expect(checkAddedHabit({ tip: 'It keeps for 3 days.' })).toEqual(['added: storage period "for 3 days" exceeds 24 hours']);
  });

  it('links a habit that advises reheating to no dish with rice', () => {
    const habit = { tip: 'Reheat it once.', recipeMeals: [], recipeIngredients: ['basmati-rice'] };
    expect(checkAddedHabit(habit)).toEqual(['added: links to 0 recipes, expected at least 3']);
  });

  it('rejects an unknown ingredient', () => {
    expect(checkAddedHabit({ recipeIngredients: ['carrot', 'carot'] })).toEqual(['added: unknown ingredient "carot"']);
  });

  it('rejects a habit that links to no recipe', () => {
    expect(checkAddedHabit({ minProtein: 100 })).toEqual(['added: links to 0 recipes, expected at least 3']);
  });
});

describe('habitSchema', () => {
  it('rejects a habit without traits', () => {
    expect(habitSchema.isValidSync({ ...habits[0], traits: undefined })).toBe(false);
  });
});
