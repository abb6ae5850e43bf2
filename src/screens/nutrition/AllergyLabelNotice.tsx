import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useProfile } from '../../hooks/useAccount';
import { formatProfileAllergens } from './allergenText';

/** Reminds a user with allergies to read labels. Renders `fallback` for everyone else. */
export function AllergyLabelNotice({
  fallback = null,
}: {
  fallback?: ReactElement | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const allergens = formatProfileAllergens(useProfile(), t);
  if (allergens === undefined) {
    return fallback;
  }
  return (
    <Notice
      tone="caution"
      icon="text-box-search-outline"
      title={t('nutrition.allergens.ownLabelTitle')}
      message={t('nutrition.allergens.ownLabelReminder', { allergens })}
    />
  );
}
