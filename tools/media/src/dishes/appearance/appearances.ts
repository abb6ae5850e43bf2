import type { Appearance, AppearanceTable } from './appearance';
import { CITRUS_FRUIT } from './citrusFruit';
import { FRUIT } from './fruit';
import { FRUITING_VEGETABLES } from './fruitingVegetables';
import { GREENS } from './greens';
import { LIQUIDS } from './liquids';
import { NUTS_AND_SPICES } from './nutsAndSpices';
import { PROTEINS } from './proteins';
import { ROOT_VEGETABLES } from './rootVegetables';
import { STAPLES } from './staples';
import { VEGETABLES } from './vegetables';

export const APPEARANCES: AppearanceTable = {
  ...CITRUS_FRUIT,
  ...FRUIT,
  ...FRUITING_VEGETABLES,
  ...GREENS,
  ...LIQUIDS,
  ...NUTS_AND_SPICES,
  ...PROTEINS,
  ...ROOT_VEGETABLES,
  ...STAPLES,
  ...VEGETABLES,
};

export function getAppearance(ingredientId: string): Appearance {
  if (!Object.hasOwn(APPEARANCES, ingredientId)) {
    throw new Error(`ingredientId "${ingredientId}" has no entry in tools/media/src/dishes/appearance`);
  }
  return APPEARANCES[ingredientId];
}
