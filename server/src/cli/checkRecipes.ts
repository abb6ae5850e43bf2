// Usage: npm run recipes:check -- [--details] [FILE...]
// Checks the recipes in FILE..., or the whole catalogue, and prints coverage counts and faults.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { deriveRecipe, indexIngredients, type Recipe, type RecipeSource } from '@sorrel/domain';
import { parse } from 'yaml';
import { ValidationError } from 'yup';

import { loadIngredients } from '../features/content/ingredients/loadIngredients';
import { checkRecipes } from '../features/content/recipes/checkRecipes';
import { measureCoverage } from '../features/content/recipes/coverage';
import { checkIngredientReferences } from '../features/content/recipes/ingredientRules';
import { loadRecipes } from '../features/content/recipes/loadRecipes';
import { createRecipeSource, recipeEntrySchema } from '../features/content/recipes/recipeEntry';
import { computeUniqueStepFraction, findSimilarPairs } from '../features/content/recipes/variety';

/** Collects schema errors instead of throwing at the first, so that one run reports every invalid entry. */
function readRecipeFiles(filePaths: string[]): { sources: RecipeSource[]; schemaFaults: string[] } {
  const sources: RecipeSource[] = [];
  const schemaFaults: string[] = [];
  for (const filePath of filePaths) {
    const entries: unknown = parse(readFileSync(filePath, 'utf8'));
    if (!Array.isArray(entries)) {
      throw new Error(`${filePath}: the top-level value must be a list`);
    }
    for (const [index, entry] of entries.entries()) {
      try {
        sources.push(createRecipeSource(recipeEntrySchema.validateSync(entry, { abortEarly: false })));
      } catch (error) {
        if (!(error instanceof ValidationError)) {
          throw error;
        }
        schemaFaults.push(`${filePath}, entry ${index + 1}: ${error.errors.join('; ')}`);
      }
    }
  }
  return { sources, schemaFaults };
}

function formatDetails({ id, nutrients, diets, allergens, traits, helpsWith }: Recipe): string {
  const { kcal, protein, fat, sugars, fibre, salt, calciumMg } = nutrients;
  return [
    `${id}${diets.includes('vegan') ? ' (vegan)' : ''}`,
    `kcal ${kcal} protein ${protein} fat ${fat} sugars ${sugars} fibre ${fibre} salt ${salt} calcium ${calciumMg}`,
    `allergens ${allergens.join(',')}`,
    `traits ${traits.join(',')}`,
    `helps ${helpsWith.join(',')}`,
  ].join(' | ');
}

const { values: options, positionals: filePaths } = parseArgs({
  options: { details: { type: 'boolean' } },
  allowPositionals: true,
});
const ingredients = loadIngredients();
const ingredientsById = indexIngredients(ingredients);
const { sources, schemaFaults } =
  filePaths.length > 0 ? readRecipeFiles(filePaths) : { sources: loadRecipes(), schemaFaults: [] };
const recipes = sources
  .filter(source => checkIngredientReferences(source, ingredientsById).length === 0)
  .map(source => deriveRecipe(source, ingredientsById));

if (options.details) {
  console.log(recipes.map(formatDetails).join('\n'));
}
for (const { label, count, minCount } of measureCoverage(recipes)) {
  console.log(`${label}: ${count} (catalogue minimum ${minCount})`);
}
console.log(`pairs that share 80 % of their ingredients: ${findSimilarPairs(sources).length}`);
console.log(`unique steps: ${(computeUniqueStepFraction(sources) * 100).toFixed(1)} %`);

const faults = [...schemaFaults, ...checkRecipes(sources, ingredients)];
console.log([`faults: ${faults.length}`, ...faults].join('\n'));
process.exitCode = faults.length > 0 ? 1 : 0;
