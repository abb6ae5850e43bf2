import type { Post } from '@sorrel/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GoBackButton } from '../../components/GoBackButton';
import { RequestPending } from '../../components/RequestPending';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import type { AppScreenProps } from '../../navigation/routes';
import { markCommentsRead } from '../../services/communityApi';
import { hasErrorCode } from '../../services/requestError';
import { HugButton } from './HugButton';
import { MessageCard } from './MessageCard';
import { MessageList } from './MessageList';
import { useComments, useCommunityMutation, usePost } from './useCommunity';

function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const comments = useComments(post.id);
  const { mutate: markRead } = useCommunityMutation(markCommentsRead);

  // New comments are on the last page.
  const hasLoadedAllComments = comments.isSuccess && !comments.hasNextPage;
  useEffect(() => {
    if (post.newCommentCount > 0 && hasLoadedAllComments) {
      markRead(post.id);
    }
  }, [post.id, post.newCommentCount, hasLoadedAllComments, markRead]);

  const header = (
    <Stack>
      <MessageCard kind="posts" message={post}>
        <AppText selectable>{post.body}</AppText>
        <Stack row>
          <HugButton post={post} />
        </Stack>
      </MessageCard>
      {post.commentCount > 0 && (
        <SectionHeading title={t('community.replies', { count: post.commentCount })} />
      )}
    </Stack>
  );
  return (
    <MessageList
      query={comments}
      header={header}
      renderMessage={comment => (
        <MessageCard kind="comments" message={comment}>
          <AppText selectable>{comment.body}</AppText>
        </MessageCard>
      )}
      emptyState={
        <EmptyState
          icon="comment-outline"
          title={t('community.noReplies.title')}
          message={t('community.noReplies.message')}
        />
      }
    />
  );
}

export function PostScreen({ navigation, route }: AppScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const post = usePost(id);
  const header = <ScreenHeader title={t('community.conversation')} />;

  if (hasErrorCode(post.error, 'not_found')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="comment-remove-outline"
          title={t('community.postGone.title')}
          message={t('community.postGone.message')}
        >
          <GoBackButton />
        </EmptyState>
      </Screen>
    );
  }
  if (!post.data) {
    return (
      <Screen header={header}>
        <RequestPending query={post} offlineMessage={t('community.offline')} />
      </Screen>
    );
  }
  const openComposer = (): void => navigation.navigate('Compose', { kind: 'comments', parentId: id });
  return (
    <Screen
      hasOwnScrolling
      header={header}
      footer={<Button icon="reply-outline" label={t('community.comments.write')} onPress={openComposer} />}
    >
      <PostThread post={post.data} />
    </Screen>
  );
}
