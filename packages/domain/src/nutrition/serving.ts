import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import type { FoodGroup, Ingredient, IngredientsById } from './ingredient';
import type { Nutrients } from './nutrients';
import type { Unit } from './recipe';
import type { IngredientLine, RecipeSource } from './recipeSource';

const TEASPOONS_PER_TABLESPOON = 3;
const PINCHES_PER_TEASPOON = 16;

// Estimates: the part of an `infused` ingredient that passes into the liquid, and of a `sieved` one's fibre that passes the sieve.
const INFUSED_FRACTION = 0.1;
const SIEVED_FIBRE_FRACTION = 0.5;

export interface WeighedLine {
  line: IngredientLine;
  ingredient: Ingredient;
  gramsPerUnit: number;
  gramsPerServing: number;
}

/** One serving of a recipe. Weights are those of the ingredients before cooking. */
export interface Serving {
  lines: WeighedLine[];
  /** Excludes the solids that are removed before serving, as does `nutrients`. */
  grams: number;
  nutrients: Nutrients;
}

/** Returns null when the ingredient table has no weight for `unit`. */
export function getGramsPerUnit(ingredient: Ingredient, unit: Unit): number | null {
  const { gramsPerMl, gramsPerPiece, gramsPerTeaspoon } = ingredient;
  const gramsByUnit: Record<Unit, number | null> = {
    g: 1,
    ml: gramsPerMl,
    piece: gramsPerPiece,
    tsp: gramsPerTeaspoon,
    tbsp: gramsPerTeaspoon === null ? null : gramsPerTeaspoon * TEASPOONS_PER_TABLESPOON,
    pinch: gramsPerTeaspoon === null ? null : gramsPerTeaspoon / PINCHES_PER_TEASPOON,
  };
  return gramsByUnit[unit];
}

function weighLine(
  line: IngredientLine,
  source: RecipeSource,
  ingredientsById: IngredientsById,
): WeighedLine {
  const ingredient = ingredientsById.get(line.ingredientId);
  if (!ingredient) {
    throw new Error(`recipe ${source.id}: unknown ingredientId ${line.ingredientId}`);
  }
  const gramsPerUnit = getGramsPerUnit(ingredient, line.unit);
  if (gramsPerUnit === null) {
    throw new Error(`recipe ${source.id}: ingredient ${ingredient.id} has no weight for unit ${line.unit}`);
  }
  return { line, ingredient, gramsPerUnit, gramsPerServing: (line.qty * gramsPerUnit) / source.servings };
}

function getEatenGrams({ line, gramsPerServing }: WeighedLine): number {
  return line.removal === 'infused' ? gramsPerServing * INFUSED_FRACTION : gramsPerServing;
}

/** The amount of the nutrient `key` that `weighedLine` contributes to one serving. */
export function getLineNutrient(weighedLine: WeighedLine, key: keyof Nutrients): number {
  const amount = (weighedLine.ingredient.nutrients[key] * getEatenGrams(weighedLine)) / 100;
  return key === 'fibre' && weighedLine.line.removal === 'sieved' ? amount * SIEVED_FIBRE_FRACTION : amount;
}

function sumNutrients(lines: WeighedLine[]): Nutrients {
  const sumNutrient = (key: keyof Nutrients, precision: number): number =>
    round(
      sumBy(lines, line => getLineNutrient(line, key)),
      precision,
    );
  return {
    kcal: sumNutrient('kcal', 0),
    protein: sumNutrient('protein', 1),
    fat: sumNutrient('fat', 1),
    saturatedFat: sumNutrient('saturatedFat', 1),
    carbohydrate: sumNutrient('carbohydrate', 1),
    sugars: sumNutrient('sugars', 1),
    fibre: sumNutrient('fibre', 1),
    salt: sumNutrient('salt', 1),
    calciumMg: sumNutrient('calciumMg', 0),
    ironMg: sumNutrient('ironMg', 1),
  };
}

/** Throws when a line has an unknown `ingredientId`, or a `unit` for which the ingredient has no weight. */
export function computeServing(source: RecipeSource, ingredientsById: IngredientsById): Serving {
  const lines = source.ingredients.map(line => weighLine(line, source, ingredientsById));
  return { lines, grams: sumBy(lines, getEatenGrams), nutrients: sumNutrients(lines) };
}

function filterByGroup(serving: Serving, groups: FoodGroup[]): WeighedLine[] {
  return serving.lines.filter(({ ingredient }) => ingredient.groups.some(group => groups.includes(group)));
}

/** The weight of `groups` that is eaten. */
export function sumGroupGrams(serving: Serving, groups: FoodGroup[]): number {
  return sumBy(filterByGroup(serving, groups), getEatenGrams);
}

/** The weight of `groups` that flavours the dish, including `infused` ingredients in full. */
export function sumFlavouringGrams(serving: Serving, groups: FoodGroup[]): number {
  return sumBy(filterByGroup(serving, groups), line => line.gramsPerServing);
}
