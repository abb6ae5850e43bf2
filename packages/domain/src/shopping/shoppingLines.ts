import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { AISLES, type Aisle } from '../nutrition/ingredient';
import { formatQuantity, getIngredientName, scaleQuantity } from '../nutrition/quantity';
import type { Unit } from '../nutrition/recipe';
import { findPurchase } from './shoppingEdits';
import type { ShoppingIngredient, ShoppingRecipe } from './shoppingRecipe';

/** One ingredient, summed over all listed recipes. */
export interface ShoppingLine {
  ingredientId: string;
  aisle: Aisle;
  name: string;
  /** What is left to buy, such as "350 g". For a checked line, what was bought. */
  amount: string;
  isChecked: boolean;
  /** Set when the line was checked before more of the ingredient was added. */
  alreadyCheckedAmount?: string;
  recipeIds: string[];
}

interface Contribution extends ShoppingIngredient {
  recipeId: string;
  isChecked: boolean;
}

/** Mixed units are converted to the first of these that occurs among them. */
const UNIT_PRIORITY: Unit[] = ['g', 'piece', 'ml', 'tbsp', 'tsp', 'pinch'];

/** Splits each ingredient of `entry` into its checked and its unchecked quantity, and omits what is cleared. */
function listContributions(entry: ShoppingRecipe): Contribution[] {
  return entry.ingredients.flatMap(ingredient => {
    const { checkedServings = 0, clearedServings = 0 } = findPurchase(entry, ingredient.ingredientId) ?? {};
    const parts = [
      { isChecked: false, servings: entry.servings - checkedServings },
      { isChecked: true, servings: Math.min(checkedServings, entry.servings) - clearedServings },
    ];
    return parts
      .filter(({ servings }) => servings > 0)
      .map(({ isChecked, servings }) => ({
        ...ingredient,
        qty: scaleQuantity(ingredient.qty, entry.baseServings, servings),
        recipeId: entry.recipeId,
        isChecked,
      }));
  });
}

/** Undefined for an empty list. Pieces are rounded up, because shops sell no half lemons. */
function sumIngredients(parts: ShoppingIngredient[]): ShoppingIngredient | undefined {
  const target = minBy(parts, ({ unit }) => UNIT_PRIORITY.indexOf(unit));
  if (!target) {
    return undefined;
  }
  // A conversion is an estimate, so a fraction of a gram or millilitre would be false precision.
  const conversionPrecision = target.unit === 'g' || target.unit === 'ml' ? 0 : 2;
  const total = sumBy(parts, ({ qty, unit, gramsPerUnit }) =>
    unit === target.unit ? qty : round((qty * gramsPerUnit) / target.gramsPerUnit, conversionPrecision),
  );
  const qty = round(total, 1);
  return { ...target, qty: target.unit === 'piece' ? Math.max(1, Math.ceil(qty)) : qty };
}

function mergeContributions(contributions: Contribution[]): ShoppingLine | undefined {
  const unchecked = sumIngredients(contributions.filter(({ isChecked }) => !isChecked));
  const checked = sumIngredients(contributions.filter(({ isChecked }) => isChecked));
  const shown = unchecked ?? checked;
  return (
    shown && {
      ingredientId: shown.ingredientId,
      aisle: shown.aisle,
      name: getIngredientName(shown, shown.qty),
      amount: formatQuantity(shown.qty, shown.unit),
      isChecked: !unchecked,
      alreadyCheckedAmount: unchecked && checked && formatQuantity(checked.qty, checked.unit),
      recipeIds: uniq(contributions.map(({ recipeId }) => recipeId)),
    }
  );
}

/** One line for each ingredient, ordered by aisle and name. Checking a line does not move it. */
export function buildShoppingLines(entries: readonly ShoppingRecipe[]): ShoppingLine[] {
  const contributionsByIngredient = groupBy(entries.flatMap(listContributions), 'ingredientId');
  const lines = Object.values(contributionsByIngredient).flatMap(
    contributions => mergeContributions(contributions) ?? [],
  );
  return sortBy(lines, [({ aisle }) => AISLES.indexOf(aisle), ({ name }) => deburr(name).toLowerCase()]);
}

export function groupLinesByAisle(lines: readonly ShoppingLine[]): { aisle: Aisle; lines: ShoppingLine[] }[] {
  const groups = AISLES.map(aisle => ({ aisle, lines: lines.filter(line => line.aisle === aisle) }));
  return groups.filter(group => group.lines.length > 0);
}
