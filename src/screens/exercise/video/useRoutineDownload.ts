import { getCueUrl, SPOKEN_CUES, type Routine } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import compact from 'lodash/compact';

import { useUserSession } from '../../../context/appContexts';

interface RoutineDownload {
  isCached: boolean;
  isPending: boolean;
  hasFailed: boolean;
  startDownload: () => void;
}

/** Caches every clip, poster and spoken cue that the guided view of `routine` needs. */
export function useRoutineDownload({ items }: Routine): RoutineDownload {
  const { media } = useUserSession();
  const mediaUrls = [
    ...SPOKEN_CUES.map(getCueUrl),
    ...compact(items.flatMap(({ exercise }) => [exercise.videoUrl, exercise.posterUrl])),
  ];
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => Promise.all(mediaUrls.map(mediaUrl => media.cacheMedia(mediaUrl))),
  });
  return {
    isCached: mediaUrls.every(mediaUrl => media.getCachedUri(mediaUrl) !== undefined),
    isPending,
    hasFailed: isError,
    startDownload: mutate,
  };
}
