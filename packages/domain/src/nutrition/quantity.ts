import round from 'lodash/round';

import type { RecipeIngredient, Unit } from './recipe';

const QUANTITY_PRECISION = 1;

/** `baseQty` must be the recipe's own quantity: scaling a scaled value compounds the rounding error. */
export function scaleQuantity(baseQty: number, baseServings: number, servings: number): number {
  return round((baseQty * servings) / baseServings, QUANTITY_PRECISION);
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
