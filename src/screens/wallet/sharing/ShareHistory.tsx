import { listShareFindingIds } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { RequestPending } from '../../../components/RequestPending';
import { SectionHeading } from '../../../components/SectionHeading';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppNavigation } from '../../../navigation/routes';
import { ShareCard } from './ShareCard';
import { useShares } from './useShares';

export function ShareHistory({ findingId }: { findingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useShares();
  const shares = query.isSuccess
    ? query.data.filter(share => listShareFindingIds(share).includes(findingId))
    : undefined;
  return (
    <>
      <SectionHeading title={t('wallet.links.title')} />
      {!shares && !isOnline && <AppText color="textSecondary">{t('wallet.links.offline')}</AppText>}
      {!shares && isOnline && <RequestPending query={query} offlineMessage={t('wallet.links.offline')} />}
      {shares?.length === 0 && <AppText color="textSecondary">{t('wallet.links.notShared')}</AppText>}
      {shares?.map(share => (
        <ShareCard
          key={share.id}
          share={share}
          hasFindingTitles={listShareFindingIds(share).length > 1}
          onRenew={() =>
            navigation.navigate('ShareFinding', {
              id: findingId,
              recipientLabel: share.recipientLabel,
              selectedIds: listShareFindingIds(share),
            })
          }
        />
      ))}
    </>
  );
}
