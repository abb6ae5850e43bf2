import { FOOD_SIDE_EFFECTS, type FoodSideEffect } from '../nutrition/deriveHelpsWith';
import { FOOD_SAFETY_TRAITS } from '../nutrition/foodTraits';
import type { Recipe } from '../nutrition/recipe';
import type { HealthProfile } from '../profile/profile';
import type { Diet } from '../profile/vocabulary';
import { FOOD_EXCLUSIONS } from '../suitability/exclusions';
import { isSuitable } from '../suitability/suitability';

/** One reason why a recipe suits a profile. The counterpart of `Conflict`. */
export type RecipeBenefit =
  | { kind: 'helps' | 'avoids'; sideEffect: FoodSideEffect }
  | { kind: 'diets'; diets: Diet[] }
  | { kind: 'foodSafety' | 'therapy' };

function listSideEffectBenefits(recipe: Recipe, profile: HealthProfile): RecipeBenefit[] {
  const ownSideEffects = FOOD_SIDE_EFFECTS.filter(sideEffect => profile.sideEffects.includes(sideEffect));
  return ownSideEffects.flatMap((sideEffect): RecipeBenefit[] => {
    if (recipe.helpsWith.includes(sideEffect)) {
      return [{ kind: 'helps', sideEffect }];
    }
    return FOOD_EXCLUSIONS[sideEffect] ? [{ kind: 'avoids', sideEffect }] : [];
  });
}

/** Empty when `recipe` does not suit `profile`. */
export function listRecipeBenefits(recipe: Recipe, profile: HealthProfile): RecipeBenefit[] {
  if (!isSuitable(recipe, profile)) {
    return [];
  }
  const benefits = listSideEffectBenefits(recipe, profile);
  if (profile.diets.length > 0) {
    benefits.push({ kind: 'diets', diets: profile.diets });
  }
  const requiresFoodSafety = !isSuitable({ diets: profile.diets, traits: [...FOOD_SAFETY_TRAITS] }, profile);
  if (requiresFoodSafety) {
    benefits.push({ kind: 'foodSafety' });
  }
  return [...benefits, { kind: 'therapy' }];
}
