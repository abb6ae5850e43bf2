import { deriveStorage, STORAGE_LIMITS, type RecipeSource, type Serving } from '@sorrel/domain';

import { checkStoragePeriods, MAX_DRY_STORAGE_HOURS } from '../storageAdvice';

/** The app shows advice for the recipe's storage category, which the recipe's own text must not contradict. */
export function checkStorage(recipe: RecipeSource, serving: Serving): string[] {
  const storage = deriveStorage(recipe, serving);
  const text = [recipe.introduction, ...recipe.steps].join('\n');
  const periodFaults = checkStoragePeriods(text, storage === 'dry' ? MAX_DRY_STORAGE_HOURS : STORAGE_LIMITS.perishableHours);
  return storage === 'rice' && /\breheat/i.test(text) ? [...periodFaults, 'a dish with rice must not mention reheating'] : periodFaults;
}
