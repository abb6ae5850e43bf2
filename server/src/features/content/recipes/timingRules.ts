import { findStepDurations, type RecipeSource } from '@sorrel/domain';
import findLastIndex from 'lodash/findLastIndex';
import sumBy from 'lodash/sumBy';

/** The range by which `minutes` exceeds the timed steps and the wait for the oven, for chopping and serving. */
const MIN_UNTIMED_MINUTES = 2;
const MAX_UNTIMED_MINUTES = 25;

const MAX_PARALLEL_OVERRUN_MINUTES = 1;
/** Boiled rice and pasta that wait any longer go cold and stick together. */
const MAX_STARCH_WAIT_MINUTES = 15;
const LATE_PARALLEL_PREFIX = 'Near the end of that time';

export const STARCH = '(?:rice|noodles|vermicelli|spaghetti|linguine|tagliatelle|penne|fusilli|macaroni|pasta|quinoa|millet|bulgur|polenta)';
const EARLY_STARCH_PATTERN = new RegExp(String.raw`^Meanwhile, (?:boil|cook|simmer|give|put|set|rinse|whisk) the (?:[\w-]+ )?${STARCH}\b`);
/** A starch that is later baked, or steamed under foil, may wait. */
const FURTHER_COOKING_PATTERN = /\b(bake|seal with foil)\b/i;

/** An estimate for a domestic oven, which gives 10 minutes for 160 °C and 14 for 220 °C. */
const OVEN_DEGREES_PER_MINUTE = 16;

const OVEN_TEMPERATURE_PATTERN = /\b(?<preposition>\w+) \d+ °C \(\d+ °C fan\)/g;
/** From the start of the sentence that switches the oven on to the first use of the oven. */
const OVEN_HEATING_PATTERN = /(?<=^|\. )[^.]*?\bto (?<degrees>\d+) °C \(.*?(\b(bake|roast|oven)\b|$)/i;

export function isParallelStep(step: string): boolean {
  return step.startsWith('Meanwhile') || step.startsWith(LATE_PARALLEL_PREFIX);
}

/** A duration such as "3 minutes a side" counts twice. */
function getStepSeconds(step: string): number {
  return sumBy(findStepDurations(step), ({ label, seconds }) => (step.includes(`${label} a side`) ? seconds * 2 : seconds));
}

function sumStepMinutes(steps: string[]): number {
  return Math.ceil(sumBy(steps, getStepSeconds) / 60);
}

function sumSequentialMinutes(steps: string[]): number {
  return sumStepMinutes(steps.filter(step => !isParallelStep(step)));
}

/** The part of the oven's heating time that no timed step overlaps. */
function computeOvenWaitMinutes(steps: string[]): number {
  const match = OVEN_HEATING_PATTERN.exec(steps.join(' '));
  if (!match) {
    return 0;
  }
  const heatingMinutes = Math.ceil(Number(match.groups?.degrees) / OVEN_DEGREES_PER_MINUTE);
  return Math.max(0, heatingMinutes - sumStepMinutes([match[0]]));
}

export function checkMinutes({ minutes, activeMinutes, steps }: RecipeSource): string[] {
  const ovenWaitMinutes = computeOvenWaitMinutes(steps);
  const minMinutes = sumSequentialMinutes(steps) + ovenWaitMinutes + MIN_UNTIMED_MINUTES;
  const maxMinutes = sumStepMinutes(steps) + ovenWaitMinutes + MAX_UNTIMED_MINUTES;
  if (minutes < minMinutes || minutes > maxMinutes) {
    return [`minutes is ${minutes}, but the steps imply ${minMinutes} to ${maxMinutes}`];
  }
  return activeMinutes > minutes ? [`activeMinutes ${activeMinutes} exceeds minutes ${minutes}`] : [];
}

/** The cooking view shows one step at a time, so "Bake at 200 °C" finds the oven cold, or at an earlier temperature. */
export function checkOvenHeating({ steps }: RecipeSource): string[] {
  return [...steps.join(' ').matchAll(OVEN_TEMPERATURE_PATTERN)]
    .filter(match => match.groups?.preposition !== 'to')
    .map(([temperature]) => `no step heats the oven before "${temperature}"`);
}

/** A parallel step starts with the sequential step before it. */
function sumMinutesFromStart(steps: string[], parallelIndex: number): number {
  const startIndex = findLastIndex(steps.slice(0, parallelIndex), step => !isParallelStep(step));
  return sumSequentialMinutes(steps.slice(startIndex));
}

/** A parallel step must not leave the rest of the dish waiting. */
export function checkParallelSteps({ steps }: RecipeSource): string[] {
  return steps.flatMap((step, index) => {
    if (!isParallelStep(step)) {
      return [];
    }
    const availableMinutes = sumMinutesFromStart(steps, index) + MAX_PARALLEL_OVERRUN_MINUTES;
    return findStepDurations(step)
      .filter(({ seconds }) => seconds / 60 > availableMinutes)
      .map(({ label }) => `parallel step ${index + 1} takes ${label}, but the other steps end within ${availableMinutes}`);
  });
}

export function checkStarchWait({ steps, temperature }: RecipeSource): string[] {
  if (temperature !== 'hot' && temperature !== 'warm') {
    return [];
  }
  return steps.flatMap((step, index) => {
    if (!EARLY_STARCH_PATTERN.test(step) || FURTHER_COOKING_PATTERN.test(steps.slice(index + 1).join(' '))) {
      return [];
    }
    const waitMinutes = sumMinutesFromStart(steps, index) - sumStepMinutes([step]);
    return waitMinutes > MAX_STARCH_WAIT_MINUTES
      ? [`parallel step ${index + 1} ends ${waitMinutes} minutes early; move it, or start it with "${LATE_PARALLEL_PREFIX}"`]
      : [];
  });
}
