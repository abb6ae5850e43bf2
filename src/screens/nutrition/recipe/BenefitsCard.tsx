import { listRecipeBenefits, type Recipe, type RecipeBenefit } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../../components/IconText';
import { SectionCard } from '../../../components/SectionCard';
import { useDayProfile } from '../../../hooks/useDayProfile';

function describeBenefit(benefit: RecipeBenefit, t: TFunction): string {
  switch (benefit.kind) {
    case 'helps':
      return t(`nutrition.benefits.helps.${benefit.sideEffect}`);
    case 'avoids':
      return t('nutrition.benefits.avoids', { fact: t(`suitability.facts.${benefit.sideEffect}`) });
    case 'diets': {
      const titles = benefit.diets.map(diet => t(`vocabulary.diets.${diet}.title`).toLowerCase());
      return t('nutrition.benefits.diets', { diets: titles.join(', ') });
    }
    default:
      return t(`nutrition.benefits.${benefit.kind}`);
  }
}

/** Says why `recipe` suits the profile. Renders nothing when it does not. */
export function BenefitsCard({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { t } = useTranslation();
  const descriptions = listRecipeBenefits(recipe, useDayProfile()).map(benefit =>
    describeBenefit(benefit, t),
  );
  if (descriptions.length === 0) {
    return null;
  }
  return (
    <SectionCard title={t('nutrition.benefits.title')}>
      {descriptions.map(description => (
        <IconText key={description} icon="check">
          {description}
        </IconText>
      ))}
    </SectionCard>
  );
}
