import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListCard, ListRow } from '../../components/ListRow';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { RequestPending } from '../../components/RequestPending';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { deleteBlock } from '../../services/communityApi';
import { useBlocks, useCommunityMutation } from './useCommunity';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlocks();
  const unblock = useCommunityMutation(deleteBlock);
  const blocks = query.data?.items;
  return (
    <Screen header={<ScreenHeader title={t('community.blocks.title')} />}>
      <RequestErrorNotice error={unblock.error} />
      {!blocks && <RequestPending query={query} offlineMessage={t('community.offline')} />}
      {blocks?.length === 0 && (
        <EmptyState
          icon="account-check-outline"
          title={t('community.blocks.emptyTitle')}
          message={t('community.blocks.emptyMessage')}
        />
      )}
      {blocks && blocks.length > 0 && (
        <ListCard>
          {blocks.map(({ id, nickname }) => (
            <ListRow
              key={id}
              isOn
              icon="account-cancel-outline"
              title={nickname}
              description={t('community.blocks.remove')}
              onPress={() => unblock.mutate(id)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
