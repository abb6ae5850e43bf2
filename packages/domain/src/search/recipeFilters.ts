import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { Meal, Recipe } from '../nutrition/recipe';
import type { HealthProfile } from '../profile/profile';
import type { Diet, SideEffect, TherapyPhase } from '../profile/vocabulary';
import { createRecipeSuitabilityTest } from '../suitability/suitability';

export type RecipeFilter =
  | { kind: 'suitable' }
  | { kind: 'favourite' }
  | { kind: 'maxMinutes'; value: number }
  | { kind: 'meal'; value: Meal }
  | { kind: 'helpsWith'; value: SideEffect }
  | { kind: 'diet'; value: Diet }
  | { kind: 'therapy'; value: TherapyPhase };

export const DEFAULT_RECIPE_FILTERS: readonly RecipeFilter[] = [{ kind: 'suitable' }];

interface RecipeFilterContext {
  profile: HealthProfile;
  favouriteIds: ReadonlySet<string>;
}

/** Removing `removedFilters` yields `recipeCount` results. */
export interface FilterRelaxation {
  removedFilters: readonly RecipeFilter[];
  recipeCount: number;
}

export function includesFilter(filters: readonly RecipeFilter[], filter: RecipeFilter): boolean {
  return filters.some(other => isEqual(other, filter));
}

/** Adds or removes `filter`. A new time limit replaces the previous one. */
export function toggleFilter(filters: readonly RecipeFilter[], filter: RecipeFilter): RecipeFilter[] {
  if (includesFilter(filters, filter)) {
    return filters.filter(other => !isEqual(other, filter));
  }
  const keptFilters =
    filter.kind === 'maxMinutes' ? filters.filter(({ kind }) => kind !== 'maxMinutes') : filters;
  return [...keptFilters, filter];
}

function createPredicate(filter: RecipeFilter, context: RecipeFilterContext): (recipe: Recipe) => boolean {
  switch (filter.kind) {
    case 'suitable':
      return createRecipeSuitabilityTest(context.profile);
    case 'favourite':
      return recipe => context.favouriteIds.has(recipe.id);
    case 'maxMinutes':
      return recipe => recipe.minutes <= filter.value;
    case 'meal':
      return recipe => recipe.meal === filter.value;
    case 'helpsWith':
      return recipe => recipe.helpsWith.includes(filter.value);
    case 'diet':
      return recipe => recipe.diets.includes(filter.value);
    case 'therapy':
      return recipe => recipe.therapyTags.includes(filter.value);
  }
}

/** Meals combine with OR, because a recipe has only one. All other filters combine with AND. */
export function filterRecipes(
  recipes: readonly Recipe[],
  filters: readonly RecipeFilter[],
  context: RecipeFilterContext,
): Recipe[] {
  // Suitability is the most expensive test, so it runs last.
  const orderedFilters = sortBy(filters, ({ kind }) => kind === 'suitable');
  const [mealFilters, otherFilters] = partition(orderedFilters, ({ kind }) => kind === 'meal');
  const mealPredicates = mealFilters.map(filter => createPredicate(filter, context));
  const otherPredicates = otherFilters.map(filter => createPredicate(filter, context));
  return recipes.filter(
    recipe =>
      (mealPredicates.length === 0 || mealPredicates.some(isMatch => isMatch(recipe))) &&
      otherPredicates.every(isMatch => isMatch(recipe)),
  );
}

/**
 * The ways out of an empty result, most results first. Prefers removing one filter to removing several,
 * and proposes removing `suitable` only when none of `recipes` is suitable.
 */
export function findFilterRelaxations(
  recipes: readonly Recipe[],
  filters: readonly RecipeFilter[],
  context: RecipeFilterContext,
): FilterRelaxation[] {
  const [safetyFilters, preferenceFilters] = partition(filters, ({ kind }) => kind === 'suitable');
  const [mealFilters, otherFilters] = partition(preferenceFilters, ({ kind }) => kind === 'meal');
  const candidateTiers = [
    [mealFilters, ...otherFilters.map(filter => [filter])],
    [preferenceFilters],
    [safetyFilters],
    [filters],
  ];

  for (const candidates of candidateTiers) {
    const relaxations = candidates
      .map(removedFilters => ({
        removedFilters,
        recipeCount: filterRecipes(recipes, difference(filters, removedFilters), context).length,
      }))
      .filter(({ recipeCount }) => recipeCount > 0);
    if (relaxations.length > 0) {
      return sortBy(relaxations, ({ recipeCount }) => -recipeCount);
    }
  }
  return [];
}
