import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { PageIntroduction } from '../../../components/PageIntroduction';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { IconList } from '../IconList';
import { UnwellCard } from '../UnwellCard';

const LIMIT_ICONS = {
  careTeam: 'stethoscope',
  monitoring: 'eye-off-outline',
  body: 'human-handsup',
  food: 'food-apple-outline',
} as const;

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('information.disclaimer.title')} />}>
      <PageIntroduction title={t('auth.welcome.disclaimerTitle')} message={t('auth.welcome.disclaimer')} />
      <Card>
        <IconList icons={LIMIT_ICONS} texts={t('information.disclaimer.limits', { returnObjects: true })} />
      </Card>
      <UnwellCard />
    </Screen>
  );
}
