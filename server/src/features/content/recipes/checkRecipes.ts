import { computeServing, indexIngredients, type Ingredient, type RecipeSource } from '@sorrel/domain';

import { checkIngredientReferences, checkQuantityPrecision, checkToppings, createMentionRule } from './ingredientRules';
import { checkNotes, checkRawIngredients, checkRemovals } from './lineRules';
import { checkServing } from './servingRules';
import { checkDoneness, checkFixedAmounts, checkPreparation } from './stepRules';
import { checkMinutes, checkOvenHeating, checkParallelSteps } from './timingRules';
import { checkVariety } from './variety';

export function checkRecipes(recipes: RecipeSource[], ingredients: Ingredient[]): string[] {
  const ingredientsById = indexIngredients(ingredients);
  const checkMentions = createMentionRule(ingredients);

  function checkRecipe(recipe: RecipeSource): string[] {
    const referenceFaults = checkIngredientReferences(recipe, ingredientsById);
    if (referenceFaults.length > 0) {
      return referenceFaults;
    }
    const serving = computeServing(recipe, ingredientsById);
    const listedIngredients = serving.lines.map(line => line.ingredient);
    return [
      ...checkQuantityPrecision(recipe),
      ...checkToppings(recipe),
      ...checkMentions(recipe, listedIngredients),
      ...checkNotes(serving),
      ...checkRawIngredients(recipe, serving),
      ...checkRemovals(recipe, serving),
      ...checkFixedAmounts(recipe),
      ...checkMinutes(recipe),
      ...checkOvenHeating(recipe),
      ...checkParallelSteps(recipe),
      ...checkDoneness(recipe, listedIngredients),
      ...checkPreparation(recipe),
      ...checkServing(recipe, serving),
    ];
  }

  const recipeFaults = recipes.flatMap(recipe => checkRecipe(recipe).map(fault => `${recipe.id}: ${fault}`));
  return [...recipeFaults, ...checkVariety(recipes)];
}
