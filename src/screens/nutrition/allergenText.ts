import { ALLERGENS, type Allergen, type HealthProfile } from '@sorrel/domain';
import type { TFunction } from 'i18next';

/** Returns, for example, "gluten, milk and egg". Undefined for an empty list. */
export function formatAllergens(allergens: readonly Allergen[], t: TFunction): string | undefined {
  const names = allergens.map(allergen => t(`nutrition.allergens.names.${allergen}`));
  const last = names.pop();
  return names.length > 0 ? t('nutrition.allergens.conjunction', { others: names.join(', '), last }) : last;
}

/** Undefined when `profile` has no allergy. */
export function formatProfileAllergens(profile: HealthProfile, t: TFunction): string | undefined {
  return formatAllergens(
    ALLERGENS.filter(allergen => profile.diets.includes(`${allergen}_free`)),
    t,
  );
}
