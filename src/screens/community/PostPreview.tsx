import type { Post } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { HugButton } from './HugButton';
import { MessageCard } from './MessageCard';

export function PostPreview({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPost = (): void => navigation.navigate('Post', { id: post.id });
  return (
    <MessageCard kind="posts" message={post}>
      {post.newCommentCount > 0 && (
        <Badge icon="bell-outline" label={t('community.newReplies', { count: post.newCommentCount })} />
      )}
      <Touchable label={post.body} onPress={openPost} style={{ justifyContent: 'center' }}>
        <AppText numberOfLines={6}>{post.body}</AppText>
      </Touchable>
      <Stack row wrap gap="none" justify="space-between">
        <HugButton post={post} />
        <Button
          variant="link"
          icon="comment-outline"
          label={t('community.replies', { count: post.commentCount })}
          onPress={openPost}
        />
      </Stack>
    </MessageCard>
  );
}
