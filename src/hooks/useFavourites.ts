import { favouriteCollection, getNextTimestamp } from '@sorrel/domain';
import { useMemo } from 'react';

import { useLocalWrite } from './useLocalWrite';
import { useRecords } from './useRecords';

export function useFavouriteIds(): ReadonlySet<string> {
  const favourites = useRecords(favouriteCollection);
  return useMemo(
    () =>
      new Set(favourites?.filter(favourite => favourite.isFavourite).map(favourite => favourite.contentId)),
    [favourites],
  );
}

export function useToggleFavourite(): (contentId: string) => void {
  return useLocalWrite(async ({ records }, contentId: string, now) => {
    const stored = await records.findRecord(favouriteCollection, contentId);
    const updatedAt = getNextTimestamp(now, stored?.updatedAt);
    await records.saveRecord(favouriteCollection, {
      contentId,
      isFavourite: !stored?.isFavourite,
      updatedAt,
    });
  });
}
