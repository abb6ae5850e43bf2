import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavouriteIds, useToggleFavourite } from '../hooks/useFavourites';
import { IconButton } from './IconButton';

export function FavouriteButton({ contentId }: { contentId: string }): ReactElement {
  const { t } = useTranslation();
  const isFavourite = useFavouriteIds().has(contentId);
  const toggleFavourite = useToggleFavourite();
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'common.removeFavourite' : 'common.addFavourite')}
      onPress={() => toggleFavourite(contentId)}
    />
  );
}
