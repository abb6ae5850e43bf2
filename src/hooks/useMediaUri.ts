import { skipToken, useQuery } from '@tanstack/react-query';

import { useUserSession } from '../context/appContexts';

interface MediaState {
  /** The local URI, once the file is on the device. */
  uri: string | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/** Downloads `mediaUrl` into the media cache, so that it also works offline from then on. */
export function useMediaUri(mediaUrl: string | null): MediaState {
  const { media } = useUserSession();
  const { data, isError, refetch } = useQuery({
    queryKey: ['media', mediaUrl],
    queryFn: mediaUrl === null ? skipToken : () => media.cacheMedia(mediaUrl),
    placeholderData: () => (mediaUrl === null ? undefined : media.getCachedUri(mediaUrl)),
    // The file can be evicted once nothing shows it, so its URI must not outlive its observers.
    gcTime: 0,
  });
  return { uri: data, hasFailed: isError, retry: () => void refetch() };
}
