import type { Meal, RecipeSource, Serving } from '@sorrel/domain';
import sumBy from 'lodash/sumBy';

type Range = [min: number, max: number];

/** Per serving. `grams` is the weight of the listed ingredients before cooking. A minimum `salt` catches an unseasoned dish. */
const SERVING_LIMITS: Record<Meal, { grams: Range; kcal: Range; salt: Range }> = {
  breakfast: { grams: [45, 650], kcal: [150, 700], salt: [0, 2] },
  soup: { grams: [220, 800], kcal: [60, 650], salt: [0, 2] },
  salad: { grams: [120, 650], kcal: [80, 750], salt: [0.3, 2] },
  main: { grams: [150, 900], kcal: [250, 850], salt: [0.4, 2.2] },
  side: { grams: [40, 450], kcal: [30, 450], salt: [0.3, 1.2] },
  snack: { grams: [20, 350], kcal: [40, 450], salt: [0, 1.3] },
  drink: { grams: [100, 550], kcal: [0, 550], salt: [0, 1] },
  baking: { grams: [20, 220], kcal: [60, 600], salt: [0, 1.3] },
  dessert: { grams: [40, 420], kcal: [25, 550], salt: [0, 1] },
};

/** Limes share grapefruit's effect on some drugs, so they are only a seasoning: half a lime or a tablespoon of juice. */
const LIME_GRAMS: Range = [0, 16];
const LIME_IDS = ['lime', 'lime-juice'];

function checkRange(label: string, value: number, [min, max]: Range): string[] {
  return value < min || value > max ? [`${label} per serving is ${value}, outside ${min} to ${max}`] : [];
}

export function checkServing(recipe: RecipeSource, serving: Serving): string[] {
  const limits = SERVING_LIMITS[recipe.meal];
  const limeLines = serving.lines.filter(({ ingredient }) => LIME_IDS.includes(ingredient.id));
  return [
    ...checkRange('lime', Math.round(sumBy(limeLines, line => line.gramsPerServing)), LIME_GRAMS),
    ...checkRange('grams', Math.round(serving.grams), limits.grams),
    ...checkRange('kcal', serving.nutrients.kcal, limits.kcal),
    ...checkRange('salt', serving.nutrients.salt, limits.salt),
  ];
}
