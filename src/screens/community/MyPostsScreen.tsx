import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { AppScreenProps } from '../../navigation/routes';
import { MessageList } from './MessageList';
import { PostPreview } from './PostPreview';
import { usePosts } from './useCommunity';

export function MyPostsScreen({ navigation }: AppScreenProps<'MyPosts'>): ReactElement {
  const { t } = useTranslation();
  const posts = usePosts(undefined);
  const emptyState = (
    <EmptyState
      icon="pencil-outline"
      title={t('community.noOwnPosts.title')}
      message={t('community.noOwnPosts.message')}
    >
      <Button
        variant="secondary"
        label={t('community.noOwnPosts.action')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
  return (
    <Screen hasOwnScrolling header={<ScreenHeader title={t('community.myPosts')} />}>
      <MessageList
        query={posts}
        renderMessage={post => <PostPreview post={post} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
