import { STORAGE_LIMITS, type Recipe } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';

interface LeftoversCardProps {
  recipe: Recipe;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

export function LeftoversCard({ recipe, children }: LeftoversCardProps): ReactElement {
  const { t } = useTranslation();
  // A recipe that was cached without `storage` gets the strictest advice.
  const { storage = 'rice' } = recipe;
  return (
    <SectionCard title={t('nutrition.leftovers.title')}>
      <AppText>{t(`nutrition.leftovers.advice.${storage}`, STORAGE_LIMITS)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('nutrition.leftovers.reason')}
      </AppText>
      {children}
    </SectionCard>
  );
}
