import { canLinkRecipe, deriveRecipe, indexIngredients, type Diet, type Habit, type Ingredient, type RecipeSource } from '@sorrel/domain';
import difference from 'lodash/difference';

import { checkRows } from '../checkRows';
import { checkStoragePeriods } from '../storageAdvice';

const MIN_HABIT_COUNT = 40;
const MIN_LINKED_RECIPE_COUNT = 3;

/** A habit whose text matches `pattern` must exclude `diets`. */
const NAMED_FOODS: { pattern: RegExp; diets: Diet[] }[] = [
  { pattern: /\b(meat|chicken|turkey|beef)\b/i, diets: ['vegetarian', 'vegan', 'pescatarian'] },
  { pattern: /\b(fish|salmon|sardines|tuna)\b/i, diets: ['vegetarian', 'vegan', 'fish_free'] },
  { pattern: /\b(milk|yoghurt|cheese|butter)\b/i, diets: ['vegan', 'milk_free', 'lactose_free'] },
  { pattern: /\beggs?\b/i, diets: ['vegan', 'egg_free'] },
  { pattern: /\b(bread|toast|pasta|oats|crackers)\b/i, diets: ['gluten_free'] },
  { pattern: /\bnuts?\b/i, diets: ['nut_free', 'peanut_free'] },
  { pattern: /\b(soya|tofu)\b/i, diets: ['soy_free'] },
  { pattern: /\b(seeds|tahini|hummus)\b/i, diets: ['sesame_free'] },
];

function checkNamedFoods({ title, reason, tip, excludedDiets }: Habit): string[] {
  return NAMED_FOODS.flatMap(({ pattern, diets }) => {
    const food = pattern.exec(`${title} ${reason} ${tip}`)?.[0];
    const missingDiets = difference(diets, excludedDiets);
    return food && missingDiets.length > 0 ? [`names "${food}", so excludedDiets needs ${missingDiets.join(', ')}`] : [];
  });
}

/** Returns one message for each violation of the habits' content rules. */
export function checkHabits(habits: Habit[], recipeSources: RecipeSource[], ingredients: Ingredient[]): string[] {
  const ingredientsById = indexIngredients(ingredients);
  // `checkRecipes` reports a recipe with an unknown ingredient, which `deriveRecipe` would throw on.
  const recipes = recipeSources
    .filter(source => source.ingredients.every(line => ingredientsById.has(line.ingredientId)))
    .map(source => deriveRecipe(source, ingredientsById));

  function checkRecipeLinks(habit: Habit): string[] {
    const recipeCount = recipes.filter(recipe => canLinkRecipe(habit, recipe)).length;
    return [
      ...habit.recipeIngredients.filter(id => !ingredientsById.has(id)).map(id => `unknown ingredient "${id}"`),
      ...(recipeCount < MIN_LINKED_RECIPE_COUNT ? [`links to ${recipeCount} recipes, expected at least ${MIN_LINKED_RECIPE_COUNT}`] : []),
    ];
  }

  return [
    ...(habits.length < MIN_HABIT_COUNT ? [`found ${habits.length} habits, expected at least ${MIN_HABIT_COUNT}`] : []),
    ...checkRows(habits, habit => [...checkNamedFoods(habit), ...checkStoragePeriods(habit.tip), ...checkRecipeLinks(habit)]),
  ];
}
