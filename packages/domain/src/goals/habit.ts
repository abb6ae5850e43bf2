import difference from 'lodash/difference';
import { array, object, string, type InferType } from 'yup';

import { FOOD_TRAITS } from '../nutrition/foodTraits';
import { MEALS, type Recipe } from '../nutrition/recipe';
import type { HealthProfile } from '../profile/profile';
import { DIETS, SIDE_EFFECTS } from '../profile/vocabulary';
import {
  createContentIdField,
  createEnumField,
  createEnumListField,
  createIntegerField,
} from '../schemaFields';
import { isSuitable } from '../suitability/suitability';

/** The longest title or reason that fits two lines of a goal card. */
export const MAX_GOAL_LINE_LENGTH = 44;

/** A small nutrition goal. The `recipe…` and `min…` fields select the recipes that it can link to. */
export const habitSchema = object({
  id: createContentIdField(),
  title: string().required().max(MAX_GOAL_LINE_LENGTH),
  reason: string().required().max(MAX_GOAL_LINE_LENGTH),
  /** Shown above the linked recipe. */
  tip: string().required(),
  dayType: createEnumField(['gentle', 'ordinary', 'any'] as const),
  /** `traits` and `excludedDiets` describe the advice itself. They have no default, so an untagged habit is invalid. */
  traits: createEnumListField(FOOD_TRAITS),
  excludedDiets: createEnumListField(DIETS),
  /** Restricts the habit to users with one of these side effects. Empty means everyone. */
  helpsWith: createEnumListField(SIDE_EFFECTS).default([]),
  /** A recipe needs one value of each of these lists that is not empty. */
  recipeMeals: createEnumListField(MEALS).default([]),
  recipeDiets: createEnumListField(DIETS).default([]),
  recipeHelpsWith: createEnumListField(SIDE_EFFECTS).default([]),
  recipeIngredients: array(createContentIdField()).required().default([]),
  /** Per serving. */
  minProtein: createIntegerField(0, 100).default(0),
  minCalciumMg: createIntegerField(0, 2000).default(0),
});
export type Habit = InferType<typeof habitSchema>;

function matchesFilter<Value>(filter: readonly Value[], hasValue: (value: Value) => boolean): boolean {
  return filter.length === 0 || filter.some(hasValue);
}

export function isHabitSuitable(habit: Habit, profile: HealthProfile): boolean {
  return (
    matchesFilter(habit.helpsWith, sideEffect => profile.sideEffects.includes(sideEffect)) &&
    isSuitable({ traits: habit.traits, diets: difference(DIETS, habit.excludedDiets) }, profile)
  );
}

/** The tip is shown above the recipe, whose advice on leftovers says not to reheat rice. */
function contradictsStorageAdvice({ tip }: Habit, { storage }: Recipe): boolean {
  return storage === 'rice' && /\breheat/i.test(tip);
}

export function canLinkRecipe(habit: Habit, recipe: Recipe): boolean {
  return (
    !contradictsStorageAdvice(habit, recipe) &&
    recipe.nutrients.protein >= habit.minProtein &&
    recipe.nutrients.calciumMg >= habit.minCalciumMg &&
    matchesFilter(habit.recipeMeals, meal => recipe.meal === meal) &&
    matchesFilter(habit.recipeDiets, diet => recipe.diets.includes(diet)) &&
    matchesFilter(habit.recipeHelpsWith, sideEffect => recipe.helpsWith.includes(sideEffect)) &&
    matchesFilter(habit.recipeIngredients, id => recipe.ingredients.some(line => line.ingredientId === id))
  );
}
