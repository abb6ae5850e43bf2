import type { Recipe } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

/** Quantities scale with `servings`, but the times and tin sizes in the steps do not. */
export function ScaledTimesNotice({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (servings === recipe.servings) {
    return null;
  }
  const baseServings = t('nutrition.servings', { count: recipe.servings });
  return <Notice message={t('nutrition.recipe.scaledTimes', { servings: baseServings })} />;
}
