import type { Ingredient, UncookedTrait } from './ingredient';
import type { RecipeSource } from './recipeSource';
import { findStepIngredients } from './stepIngredients';

const FISH_CUES = ['opaque', 'flakes easily', 'flake easily', 'cooked through', 'piping hot'];

/** A cue counts when it follows "until" or "when" in the same sentence. */
export const DONENESS_CUES: Record<UncookedTrait, string[]> = {
  raw_egg: [
    'set',
    'firm',
    'hard-boiled',
    'comes out clean',
    'coats the back',
    'cooked through',
    'piping hot',
  ],
  raw_fish: FISH_CUES,
  cold_smoked_fish: FISH_CUES,
  rare_meat: ['no pink', 'no longer pink', 'juices run clear', 'cooked through', 'falls apart'],
  unpasteurised: ['piping hot', 'cooked through'],
  raw_sprouts: ['piping hot', 'cooked through'],
};

const UNDERCOOKED_PATTERNS: Partial<Record<UncookedTrait, RegExp>> = {
  raw_egg: /\b(still runny|(is|are|stays?) runny|(runny|jammy|soft) yolks?|soft-(boil|poach))/i,
  raw_fish: /\b(rare|still (translucent|raw))\b/i,
  rare_meat: /\b(rare|still pink|slightly pink)\b/i,
};

/** "Chill until set" describes a mousse that was never cooked. */
const CHILLING_CLAUSE_PATTERN = /\b(chill|refrigerate|freeze|fridge|freezer)\b[^.]*/gi;

function hasDonenessCue(text: string, trait: UncookedTrait): boolean {
  const cuePattern = new RegExp(
    String.raw`\b(until|when)\b[^.]*\b(${DONENESS_CUES[trait].join('|')})\b(?! (\w+ )?aside| tofu| peaks)`,
    'i',
  );
  return (
    cuePattern.test(text.replace(CHILLING_CLAUSE_PATTERN, '')) && !UNDERCOOKED_PATTERNS[trait]?.test(text)
  );
}

/**
 * The members of `ingredients` that need cooking and that `source` does not provably cook through:
 * its method uses no heat, or no doneness cue follows the ingredient's first mention.
 */
export function listUncookedIngredients(source: RecipeSource, ingredients: Ingredient[]): Ingredient[] {
  return ingredients.filter(ingredient => {
    if (ingredient.uncookedTrait === null) {
      return false;
    }
    const firstStepIndex = source.steps.findIndex(step =>
      findStepIngredients(step, ingredients).includes(ingredient),
    );
    if (source.method === 'no_cook' || firstStepIndex === -1) {
      return true;
    }
    return !hasDonenessCue(source.steps.slice(firstStepIndex).join(' '), ingredient.uncookedTrait);
  });
}
