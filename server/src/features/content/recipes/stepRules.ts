import { DONENESS_CUES, findStepDurations, listUncookedIngredients, type Ingredient, type RecipeSource } from '@sorrel/domain';

/** Times, temperatures, sizes and power settings, which do not change with the servings. */
const UNSCALED_NUMBER_PATTERN =
  /\d[\d.]*(\s*(to|or|by|x|-|–)\s*\d[\d.]*)?\s*(more )?((second|minute|hour|day|week|month)s?|°C|cm|mm|W)\b|\bgas \d|\btwo (forks|spoons)\b|\bfive-spice/gi;
const FIXED_AMOUNT_PATTERN =
  /[\d¼½¾]+ ?\w*|\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|sixteen|twenty|dozen|(tea|table)spoons? of|(cup|mug|glass)(ful)?s? of)\b/i;

export function checkFixedAmounts(recipe: RecipeSource): string[] {
  return recipe.steps.flatMap((step, index) => {
    const match = FIXED_AMOUNT_PATTERN.exec(step.replace(UNSCALED_NUMBER_PATTERN, ''));
    return match ? [`step ${index + 1} has the fixed amount "${match[0]}", which does not scale`] : [];
  });
}

export function checkDoneness(recipe: RecipeSource, ingredients: Ingredient[]): string[] {
  return listUncookedIngredients(recipe, ingredients).flatMap(({ id, uncookedTrait }) =>
    uncookedTrait === null
      ? []
      : [`${id} needs a cooking method and a doneness cue after "until" or "when" (${DONENESS_CUES[uncookedTrait].join(', ')})`],
  );
}

/** Traits are derived from `method` and `temperature`, so the steps must agree with both. */
export function checkPreparation({ method, temperature, steps }: RecipeSource): string[] {
  const text = steps.join(' ');
  const faults: string[] = [];
  if ((method === 'bake' || method === 'roast') && !text.includes('°C')) {
    faults.push(`method ${method} needs an oven temperature in °C`);
  }
  if (method !== 'no_cook' && findStepDurations(text).length === 0) {
    faults.push(`method ${method} needs a cooking time in a step`);
  }
  if (temperature === 'warm' && !/\b(lukewarm|just warm)\b/.test(text)) {
    faults.push('temperature warm needs a step that cools the dish until "lukewarm" or "just warm"');
  }
  return faults;
}
