import type { Allergen } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { formatAllergens } from '../allergenText';
import { AllergyLabelNotice } from '../AllergyLabelNotice';

export function AllergensCard({ allergens }: { allergens: readonly Allergen[] }): ReactElement {
  const { t } = useTranslation();
  const names = formatAllergens(allergens, t);
  return (
    <SectionCard title={t('nutrition.allergens.title')}>
      {names === undefined ? (
        <AppText>{t('nutrition.allergens.none')}</AppText>
      ) : (
        <AppText variant="bodyStrong">{t('nutrition.allergens.contains', { allergens: names })}</AppText>
      )}
      <AllergyLabelNotice
        fallback={
          <AppText variant="caption" color="textSecondary">
            {t('nutrition.allergens.labelReminder')}
          </AppText>
        }
      />
    </SectionCard>
  );
}
