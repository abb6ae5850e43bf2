import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CareTeamCallButton } from '../../components/CareTeamCallButton';
import { SectionCard } from '../../components/SectionCard';
import { useAccount } from '../../hooks/useAccount';

export function UnwellCard(): ReactElement {
  const { t } = useTranslation();
  // The number is part of the profile, and a licence can end before profile setup.
  const hasProfile = Boolean(useAccount()?.profile);
  return (
    <SectionCard title={t('settings.unwell.title')}>
      <AppText color="textSecondary">{t('settings.unwell.message')}</AppText>
      {hasProfile && <CareTeamCallButton variant="urgentOutline" />}
    </SectionCard>
  );
}
