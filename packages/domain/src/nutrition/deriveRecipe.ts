import omit from 'lodash/omit';
import round from 'lodash/round';
import uniqBy from 'lodash/uniqBy';

import { THERAPY_PHASES, type TherapyPhase } from '../profile/vocabulary';
import { isSuitable } from '../suitability/suitability';
import { deriveAllergens, deriveDiets } from './deriveDiets';
import { deriveHelpsWith } from './deriveHelpsWith';
import { deriveStorage } from './deriveStorage';
import { deriveTraits } from './deriveTraits';
import type { FoodTrait } from './foodTraits';
import type { IngredientsById } from './ingredient';
import type { Recipe, RecipeIngredient } from './recipe';
import type { RecipeSource } from './recipeSource';
import { computeServing, type WeighedLine } from './serving';
import { createTermMatcher, listIngredientTerms, normalizeTerm } from './stepIngredients';

function deriveTherapyTags(traits: FoodTrait[]): TherapyPhase[] {
  return THERAPY_PHASES.filter(therapyPhase =>
    isSuitable(
      { diets: [], traits },
      { therapyPhase, otherTherapies: [], sideEffects: [], diets: [], precautions: [], fitnessLevel: 1 },
    ),
  );
}

/** Serves only the terms in `stepTerms` that the served names do not cover, to keep the catalogue small. */
function deriveRecipeIngredient(
  { line, ingredient, gramsPerUnit }: WeighedLine,
  stepTerms: string[],
): RecipeIngredient {
  const pluralName = ingredient.pluralName ?? ingredient.name;
  const names = line.unit === 'piece' ? { name: ingredient.name, pluralName } : { name: pluralName };
  const nameTerms = listIngredientTerms(names).map(normalizeTerm);
  const otherStepTerms = stepTerms.filter(term => !nameTerms.includes(term));
  const terms = uniqBy(listIngredientTerms(ingredient), normalizeTerm).filter(term =>
    otherStepTerms.includes(normalizeTerm(term)),
  );
  return {
    ...omit(line, 'removal'),
    ...names,
    gramsPerUnit: round(gramsPerUnit, 3),
    aisle: ingredient.aisle,
    ...(terms.length > 0 && { terms }),
  };
}

/** Throws when a line has an unknown `ingredientId`, or a `unit` for which the ingredient has no weight. */
export function deriveRecipe(source: RecipeSource, ingredientsById: IngredientsById): Recipe {
  const serving = computeServing(source, ingredientsById);
  const ingredients = serving.lines.map(line => line.ingredient);
  const traits = deriveTraits(source, serving);
  const stepTerms = source.steps.flatMap(createTermMatcher(ingredients));
  return {
    id: source.id,
    title: source.title,
    introduction: source.introduction,
    meal: source.meal,
    cuisine: source.cuisine,
    servings: source.servings,
    minutes: source.minutes,
    activeMinutes: source.activeMinutes,
    ingredients: serving.lines.map(line => deriveRecipeIngredient(line, stepTerms)),
    steps: source.steps,
    imageUrl: source.imageUrl,
    diets: deriveDiets(ingredients),
    allergens: deriveAllergens(ingredients),
    traits,
    therapyTags: deriveTherapyTags(traits),
    helpsWith: deriveHelpsWith(source, serving, traits),
    nutrients: serving.nutrients,
    storage: deriveStorage(source, serving),
  };
}
