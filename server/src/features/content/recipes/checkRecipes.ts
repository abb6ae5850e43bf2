import { computeServing, indexIngredients, type Ingredient, type RecipeSource } from '@sorrel/domain';

import { checkIngredientReferences, checkPinches, checkQuantityPrecision, checkToppings, createMentionRule } from './ingredientRules';
import { checkNotes, checkRawIngredients, checkRemovals, checkWholeSpices } from './lineRules';
import { checkServing } from './servingRules';
import { checkDoneness, checkFixedAmounts, checkPreparation } from './stepRules';
import { checkStorage } from './storageRules';
import { checkAbsorptionMethod, checkAdditionTargets, checkEquipment, checkStepTechniques } from './techniqueRules';
import { checkMinutes, checkOvenHeating, checkParallelSteps, checkStarchWait } from './timingRules';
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
      ...checkPinches(serving),
      ...checkToppings(recipe),
      ...checkMentions(recipe, listedIngredients),
      ...checkNotes(serving),
      ...checkRawIngredients(recipe, serving),
      ...checkRemovals(recipe, serving),
      ...checkWholeSpices(recipe, serving),
      ...checkFixedAmounts(recipe),
      ...checkMinutes(recipe),
      ...checkOvenHeating(recipe),
      ...checkParallelSteps(recipe),
      ...checkStarchWait(recipe),
      ...checkAdditionTargets(recipe),
      ...checkAbsorptionMethod(recipe),
      ...checkStepTechniques(recipe),
      ...checkEquipment(recipe),
      ...checkDoneness(recipe, listedIngredients),
      ...checkPreparation(recipe),
      ...checkServing(recipe, serving),
      ...checkStorage(recipe, serving),
    ];
  }

  const recipeFaults = recipes.flatMap(recipe => checkRecipe(recipe).map(fault => `${recipe.id}: ${fault}`));
  return [...recipeFaults, ...checkVariety(recipes)];
}
