import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { MAX_SERVINGS, MIN_SERVINGS, type RecipeIngredient, type Unit } from './recipe';

const QUANTITY_PRECISION = 1;

/** Rounding here first removes floating-point error: 0.3 × 3 ÷ 2 evaluates to 0.4499…, not 0.45. */
const INTERMEDIATE_PRECISION = 9;

export function clampServings(servings: number): number {
  return clamp(servings, MIN_SERVINGS, MAX_SERVINGS);
}

/** `baseQty` must be the recipe's own quantity: scaling a scaled value compounds the rounding error. */
export function scaleQuantity(baseQty: number, baseServings: number, servings: number): number {
  return round(round((baseQty * servings) / baseServings, INTERMEDIATE_PRECISION), QUANTITY_PRECISION);
}

/** Returns, for example, "450 g", "2 pinches", "< 0.1 tsp", or "3" for the unit `piece`. */
export function formatQuantity(qty: number, unit: Unit): string {
  const roundedQty = round(qty, QUANTITY_PRECISION);
  const amount = roundedQty === 0 ? '< 0.1' : String(roundedQty);
  if (unit === 'piece') {
    return amount;
  }
  return unit === 'pinch' && roundedQty > 1 ? `${amount} pinches` : `${amount} ${unit}`;
}

/** The name that follows `qty`: "lemon" up to 1 and "lemons" above. */
export function getIngredientName(
  { name, pluralName }: Pick<RecipeIngredient, 'name' | 'pluralName'>,
  qty: number,
): string {
  return qty > 1 ? (pluralName ?? name) : name;
}
