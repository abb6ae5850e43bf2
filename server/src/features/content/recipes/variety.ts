import { normalizeTerm, type RecipeSource } from '@sorrel/domain';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

const SIMILAR_INGREDIENT_FRACTION = 0.8;
const MAX_SIMILAR_RECIPE_FRACTION = 0.02;
const MIN_UNIQUE_STEP_FRACTION = 0.85;

/** These say nothing about a dish, so they do not count towards similarity. */
const IGNORED_INGREDIENT_IDS = ['water', 'ice', 'salt', 'black-pepper'];
const IGNORED_TITLE_TOKENS = ['and', 'with', 'in', 'on', 'a', 'the', ','];

type RecipePair = [RecipeSource, RecipeSource];

/** The pairs in which each recipe shares at least 80 % of its ingredients with the other. */
export function findSimilarPairs(recipes: RecipeSource[]): RecipePair[] {
  const entries = recipes.map(recipe => {
    const ids = difference(uniq(recipe.ingredients.map(line => line.ingredientId)), IGNORED_INGREDIENT_IDS);
    return { recipe, ids, idSet: new Set(ids) };
  });
  return entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter(second => {
        const sharedCount = first.ids.filter(id => second.idSet.has(id)).length;
        return sharedCount / Math.max(first.ids.length, second.ids.length) >= SIMILAR_INGREDIENT_FRACTION;
      })
      .map((second): RecipePair => [first.recipe, second.recipe]),
  );
}

/** The fraction of all steps whose text occurs exactly once. */
export function computeUniqueStepFraction(recipes: RecipeSource[]): number {
  const steps = recipes.flatMap(recipe => recipe.steps);
  return Object.values(groupBy(steps)).filter(group => group.length === 1).length / steps.length;
}

function getTitleKey(recipe: RecipeSource): string {
  return difference(normalizeTerm(recipe.title).split(' '), IGNORED_TITLE_TOKENS).sort().join(' ');
}

function checkUniqueness(recipes: RecipeSource[], label: string, getKey: (recipe: RecipeSource) => string): string[] {
  return Object.values(groupBy(recipes, getKey))
    .filter(group => group.length > 1)
    .map(group => `${group.map(recipe => recipe.id).join(', ')}: duplicate ${label}`);
}

export function checkVariety(recipes: RecipeSource[]): string[] {
  const similarPairs = findSimilarPairs(recipes);
  const faults = [
    ...checkUniqueness(recipes, 'id', recipe => recipe.id),
    ...checkUniqueness(recipes, 'title words', getTitleKey),
    ...similarPairs
      .filter(([first, second]) => first.form === second.form)
      .map(([first, second]) => `${first.id}, ${second.id}: near-duplicates, with the same form and 80 % of their ingredients`),
  ];
  if (new Set(similarPairs.flat()).size / recipes.length >= MAX_SIMILAR_RECIPE_FRACTION) {
    const pairIds = similarPairs.map(([first, second]) => `${first.id} and ${second.id}`).join('; ');
    faults.push(`2 % or more of the recipes share 80 % of their ingredients with another: ${pairIds}`);
  }
  if (computeUniqueStepFraction(recipes) < MIN_UNIQUE_STEP_FRACTION) {
    faults.push('fewer than 85 % of the step texts are unique');
  }
  return faults;
}
