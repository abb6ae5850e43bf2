import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../../components/IconText';
import { SummaryCard, SummaryHeader, SummaryPill } from '../../../components/SummaryCard';
import { useAppNavigation } from '../../../navigation/routes';

export function WalletSummary({ findingCount }: { findingCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SummaryCard gap="xs">
      <SummaryHeader
        title={t('wallet.summary.count', { count: findingCount })}
        action={
          <SummaryPill label={t('wallet.links.title')} onPress={() => navigation.navigate('ShareLinks')} />
        }
      />
      <IconText
        gap="xs"
        icon="lock-outline"
        iconColor="onSummaryAccent"
        textColor="onSummarySecondary"
        variant="caption"
      >
        {t('wallet.summary.privacy')}
      </IconText>
    </SummaryCard>
  );
}
