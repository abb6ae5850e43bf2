import type { RecipeFilter } from '@sorrel/domain';
import type { TFunction } from 'i18next';

export function getFilterLabel(filter: RecipeFilter, t: TFunction): string {
  switch (filter.kind) {
    case 'suitable':
    case 'favourite':
      return t(`nutrition.filters.${filter.kind}`);
    case 'maxMinutes':
      return t('nutrition.filters.maxMinutes', { count: filter.value });
    case 'meal':
      return t(`nutrition.meals.${filter.value}`);
    case 'helpsWith':
      return filter.value === 'osteoporosis'
        ? t('nutrition.filters.boneHealth')
        : t(`vocabulary.sideEffects.${filter.value}.title`);
    case 'diet':
      return t(`vocabulary.diets.${filter.value}.title`);
    case 'therapy':
      return t(`vocabulary.therapies.${filter.value}.title`);
  }
}
