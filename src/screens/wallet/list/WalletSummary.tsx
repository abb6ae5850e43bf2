import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { SummaryCard, SummaryPill } from '../../../components/SummaryCard';
import { useAppNavigation } from '../../../navigation/routes';

export function WalletSummary({ findingCount }: { findingCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SummaryCard gap="xxs">
      <Stack row wrap justify="space-between">
        <AppText variant="heading" color="onSummary">
          {t('wallet.summary.count', { count: findingCount })}
        </AppText>
        <SummaryPill label={t('wallet.links.title')} onPress={() => navigation.navigate('ShareLinks')} />
      </Stack>
      <Stack row gap="xs">
        <Icon name="lock-outline" size={18} color="onSummaryAccent" />
        <AppText variant="caption" color="onSummarySecondary" fill>
          {t('wallet.summary.privacy')}
        </AppText>
      </Stack>
    </SummaryCard>
  );
}
