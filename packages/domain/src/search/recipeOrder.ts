import murmurHash from 'imurmurhash';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { LocalDate } from '../dates';
import { FOOD_SIDE_EFFECTS, type FoodSideEffect } from '../nutrition/deriveHelpsWith';
import type { Meal, Recipe } from '../nutrition/recipe';
import type { HealthProfile } from '../profile/profile';
import { createRecipeSuitabilityTest } from '../suitability/suitability';

/** The relative frequency of each meal in the interleaved list. */
const MEAL_WEIGHTS: Record<Meal, number> = {
  main: 2,
  soup: 1.4,
  breakfast: 1.3,
  salad: 1.1,
  snack: 0.95,
  drink: 0.9,
  dessert: 0.8,
  baking: 0.75,
  side: 0.7,
};

const MAX_EVERYDAY_MINUTES = 35;

/** The side effects in `profile` that `recipe` helps with. */
export function listHelpedSideEffects(recipe: Recipe, profile: HealthProfile): FoodSideEffect[] {
  return FOOD_SIDE_EFFECTS.filter(
    sideEffect => profile.sideEffects.includes(sideEffect) && recipe.helpsWith.includes(sideEffect),
  );
}

/** A weighted round robin over the meals that keeps the order within each meal. */
function interleaveMeals(recipes: Recipe[]): Recipe[] {
  const entries = Object.values(groupBy(recipes, 'meal')).flatMap(mealRecipes =>
    mealRecipes.map((recipe, index) => ({ recipe, position: (index + 1) / MEAL_WEIGHTS[recipe.meal] })),
  );
  return sortBy(entries, 'position').map(({ recipe }) => recipe);
}

/**
 * Orders recipes in three tiers: those that help with a side effect in `profile`, other suitable ones, unsuitable ones.
 * Each tier alternates between meals and puts slow recipes late.
 * `date` seeds the shuffle, so the order is stable for one day.
 */
export function orderRecipes(recipes: readonly Recipe[], profile: HealthProfile, date: LocalDate): Recipe[] {
  const shuffled = sortBy(recipes, [
    recipe => -listHelpedSideEffects(recipe, profile).length,
    recipe => recipe.minutes > MAX_EVERYDAY_MINUTES,
    recipe => murmurHash(`${date}:${recipe.id}`).result(),
  ]);
  const [suitable, unsuitable] = partition(shuffled, createRecipeSuitabilityTest(profile));
  const [helpful, neutral] = partition(suitable, recipe => listHelpedSideEffects(recipe, profile).length > 0);
  return [helpful, neutral, unsuitable].flatMap(interleaveMeals);
}
