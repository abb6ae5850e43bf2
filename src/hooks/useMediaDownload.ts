import { useMutation } from '@tanstack/react-query';

import { useUserSession } from '../context/appContexts';

export interface MediaDownload {
  isCached: boolean;
  isPending: boolean;
  hasFailed: boolean;
  startDownload: () => void;
}

/** Downloads all of `mediaUrls` into the media cache on request. */
export function useMediaDownload(mediaUrls: readonly string[]): MediaDownload {
  const { media } = useUserSession();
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
