import { isGroupForProfile, type CommunityGroup } from '@sorrel/domain';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ContentPending } from '../../components/ContentPending';
import { resolveIconName } from '../../components/Icon';
import { ListCard, ListRow } from '../../components/ListRow';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { SummaryCard, SummaryMessage, SummaryPill } from '../../components/SummaryCard';
import { useProfile } from '../../hooks/useAccount';
import { useContent } from '../../hooks/useContent';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation, type AppScreenProps } from '../../navigation/routes';
import { HouseRules } from './HouseRules';
import { usePosts } from './useCommunity';

function GroupSection({ title, groups }: { title: string; groups: CommunityGroup[] }): ReactElement | null {
  const navigation = useAppNavigation();
  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <ListCard>
        {sortBy(groups, group => group.sortIndex).map(group => (
          <ListRow
            key={group.id}
            icon={resolveIconName(group.icon, 'account-group-outline')}
            title={group.title}
            description={group.description}
            onPress={() => navigation.navigate('CommunityGroup', { id: group.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function CommunityScreen({ navigation }: AppScreenProps<'Community'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const groups = useContent('community-groups');
  const newReplyCount = sumBy(usePosts(undefined).data, post => post.newCommentCount);
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const [ownGroups, otherGroups] = partition(groups, group => isGroupForProfile(group, profile));

  return (
    <Screen header={<ScreenHeader title={t('community.title')} />}>
      <SummaryCard>
        <SummaryMessage
          icon="account-group"
          title={t('community.headline')}
          message={t('community.postingAs', { nickname: profile.nickname })}
        />
        <Stack row={!isLargeText} wrap={!isLargeText}>
          <SummaryPill
            label={
              newReplyCount > 0 ? t('community.newReplies', { count: newReplyCount }) : t('community.myPosts')
            }
            onPress={() => navigation.navigate('MyPosts')}
          />
          <SummaryPill label={t('community.rules.title')} onPress={() => setAreRulesVisible(true)} />
        </Stack>
      </SummaryCard>
      {!isOnline && <OfflineNotice title={t('common.connectionNeeded')} message={t('community.offline')} />}
      {!groups && <ContentPending />}
      <GroupSection title={t('community.ownGroups')} groups={ownGroups} />
      <GroupSection title={t('community.otherGroups')} groups={otherGroups} />
      <ListCard>
        <ListRow
          icon="account-cancel-outline"
          title={t('community.blocks.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </ListCard>
      <BottomSheet
        title={t('community.rules.title')}
        isVisible={areRulesVisible}
        onClose={() => setAreRulesVisible(false)}
      >
        <HouseRules />
      </BottomSheet>
    </Screen>
  );
}
