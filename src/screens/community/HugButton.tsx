import type { Post } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useShowToast } from '../../context/appContexts';
import { describeRequestError } from '../../helpers/errorMessages';
import { setHug } from '../../services/communityApi';
import { useCommunityMutation } from './useCommunity';

export function HugButton({ post: { id, hugs, hugged } }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const toggleHug = useCommunityMutation(api => setHug(api, id, !hugged));
  return (
    <Button
      variant="link"
      icon={hugged ? 'hand-heart' : 'hand-heart-outline'}
      label={t(hugged ? 'community.hugged' : 'community.hug', { count: hugs })}
      isBusy={toggleHug.isPending}
      onPress={() =>
        toggleHug.mutate(undefined, { onError: error => showToast(describeRequestError(error, t), 'error') })
      }
    />
  );
}
