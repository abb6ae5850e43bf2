import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ContentItemLoader } from '../../components/ContentItemLoader';
import { EmptyState } from '../../components/EmptyState';
import { resolveIconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SummaryCard, SummaryMessage } from '../../components/SummaryCard';
import type { AppScreenProps } from '../../navigation/routes';
import { MessageList } from './MessageList';
import { PostPreview } from './PostPreview';
import { usePosts } from './useCommunity';

export function CommunityGroupScreen({ navigation, route }: AppScreenProps<'CommunityGroup'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const posts = usePosts(id);
  const openComposer = (): void => navigation.navigate('Compose', { kind: 'posts', parentId: id });
  return (
    <ContentItemLoader type="community-groups" id={id} fallbackTitle={t('community.title')}>
      {group => (
        <Screen
          hasOwnScrolling
          header={<ScreenHeader title={group.title} />}
          footer={<Button icon="pencil-outline" label={t('community.posts.write')} onPress={openComposer} />}
        >
          <MessageList
            query={posts}
            renderMessage={post => <PostPreview post={post} />}
            header={
              <SummaryCard>
                <SummaryMessage
                  icon={resolveIconName(group.icon, 'account-group-outline')}
                  message={group.description}
                />
              </SummaryCard>
            }
            emptyState={
              <EmptyState
                icon="forum-outline"
                title={t('community.emptyGroup.title')}
                message={t('community.emptyGroup.message')}
              />
            }
          />
        </Screen>
      )}
    </ContentItemLoader>
  );
}
