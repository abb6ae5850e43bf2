import type { RecipeSource } from '@sorrel/domain';

import { findViolations, type TextRule } from '../textRules';
import { isParallelStep, STARCH } from './timingRules';

const GRAIN_PATTERN = /\b(?:rice|millet|buckwheat|quinoa|bulgur|freekeh)\b(?! (?:flour|drink|vinegar))/;
/** A liquid, then a lid and a low heat, with no word between them that brings the liquid to temperature. */
const COLD_START_PATTERN = /(?<!saffron |sprinkle of )\b(?:water|stock|broth)\b(?:(?!boil|simmer|bubble).)*\b(?:cover|covered|lid)\b(?:(?!boil|simmer)[^.])*\blow(?:est)?\b/i;
const HEATING_WORD_PATTERN = /\b(boil|simmer|steam)/i;

const STARCH_BOILING_PATTERN = new RegExp(String.raw`^[^.]*\b(?:boil|cook|put) the (?:[\w-]+ )?${STARCH}[^.]*\.$`);
/** An addition whose first sentence names no pan or dish. */
const UNDIRECTED_ADDITION_PATTERN = /^(?:Lower the heat and add|Add|Return|(?:Stir|Tip|Pour|Drop|Slide) in)\b(?![^.]*\b(?:in)?to the\b)/;

const SIZED_DISH_PATTERN = /\b(?:cm (?:\w+ ){0,2}|snug )(?:dish|tin)\b|\bramekin/;
const OVENPROOF_PAN_PATTERN = /\bovenproof (?:frying )?pan\b/;

const STEP_RULES: TextRule[] = [
  { description: 'skewers that could burn', pattern: /\b(?:on to skewers|Skewer the)\b[^.]*\bgrill/ },
  { description: 'no doneness cue after', pattern: new RegExp(String.raw`\b[Bb]oil the (?:[\w-]+ )?${STARCH} for \d+ minutes(?![^.]*\b(?:until|so that|for the last)\b)`) },
];

export function checkStepTechniques({ steps }: RecipeSource): string[] {
  return steps.flatMap((step, index) => findViolations(step, STEP_RULES).map(violation => `step ${index + 1} has ${violation}`));
}

/** A baking time holds only for one depth, and a pan's handle gives no sign that it has been in the oven. */
export function checkEquipment({ method, steps }: RecipeSource): string[] {
  const text = steps.join(' ');
  const faults: string[] = [];
  if (method === 'bake' && /\bdish\b/.test(text) && !SIZED_DISH_PATTERN.test(text)) {
    faults.push('a baking dish needs a size in cm, or the word "snug"');
  }
  if (OVENPROOF_PAN_PATTERN.test(text) && !text.includes('oven glove')) {
    faults.push('an ovenproof pan needs a step that says "oven glove"');
  }
  return faults;
}

/** On a low heat, cold liquid takes most of the stated time to reach a simmer, which leaves the grains hard. */
export function checkAbsorptionMethod({ steps }: RecipeSource): string[] {
  return steps.flatMap((step, index) => {
    const match = COLD_START_PATTERN.exec(step);
    if (!match) {
      return [];
    }
    const hasGrain = GRAIN_PATTERN.test(`${steps[index - 1] ?? ''} ${step}`);
    const isHeated = HEATING_WORD_PATTERN.test(step.slice(0, match.index));
    return hasGrain && !isHeated ? [`step ${index + 1} cooks a grain on a low heat without bringing it to the boil`] : [];
  });
}

/** The cooking view shows one step at a time, so "Add the prawns" after "Meanwhile, boil the rice" points to the wrong pan. */
export function checkAdditionTargets({ steps }: RecipeSource): string[] {
  return steps.flatMap((step, index) => {
    const previousStep = steps[index - 1] ?? '';
    const followsStarchStep = isParallelStep(previousStep) && STARCH_BOILING_PATTERN.test(previousStep);
    return followsStarchStep && UNDIRECTED_ADDITION_PATTERN.test(step) ? [`step ${index + 1} follows a parallel step and must name its pan`] : [];
  });
}
