import { formatQuantity, getIngredientName, scaleQuantity } from '../nutrition/quantity';
import type { Recipe, RecipeIngredient } from '../nutrition/recipe';
import { findStepIngredients } from '../nutrition/stepIngredients';

export interface ScaledIngredient {
  /** For example "450 g". */
  amount: string;
  name: string;
  note?: string;
}

interface StepIngredient extends ScaledIngredient {
  /** Other steps also name the ingredient, so this step may use only a part of `amount`. */
  isShared: boolean;
}

function scaleIngredient(ingredient: RecipeIngredient, recipe: Recipe, servings: number): ScaledIngredient {
  const qty = scaleQuantity(ingredient.qty, recipe.servings, servings);
  return {
    amount: formatQuantity(qty, ingredient.unit),
    name: getIngredientName(ingredient, qty),
    note: ingredient.note,
  };
}

export function scaleIngredients(recipe: Recipe, servings: number): ScaledIngredient[] {
  return recipe.ingredients.map(ingredient => scaleIngredient(ingredient, recipe, servings));
}

export function scaleStepIngredients(recipe: Recipe, stepIndex: number, servings: number): StepIngredient[] {
  const ingredientsByStep = recipe.steps.map(step => findStepIngredients(step, recipe.ingredients));
  return (ingredientsByStep[stepIndex] ?? []).map(ingredient => ({
    ...scaleIngredient(ingredient, recipe, servings),
    isShared: ingredientsByStep.some((others, index) => index !== stepIndex && others.includes(ingredient)),
  }));
}
