import { getShareStatus } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { RequestPending } from '../../../components/RequestPending';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useCurrentMinute } from '../../../hooks/useClock';
import { ShareCard } from './ShareCard';
import { useShares } from './useShares';

/** Every live link. It stays reachable when the licence has expired, so it leads to no other screen. */
export function ShareLinksScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const query = useShares();
  const liveShares = query.isSuccess
    ? query.data.filter(share => getShareStatus(share, now) === 'live')
    : undefined;
  return (
    <Screen header={<ScreenHeader title={t('wallet.links.title')} />}>
      {!liveShares && <RequestPending query={query} offlineMessage={t('wallet.links.offline')} />}
      {liveShares?.length === 0 && (
        <EmptyState
          icon="link-variant-off"
          title={t('wallet.links.emptyTitle')}
          message={t('wallet.links.emptyMessage')}
        />
      )}
      {liveShares && liveShares.length > 0 && (
        <AppText color="textSecondary">{t('wallet.links.introduction')}</AppText>
      )}
      {liveShares?.map(share => (
        <ShareCard key={share.id} share={share} hasFindingTitles />
      ))}
    </Screen>
  );
}
