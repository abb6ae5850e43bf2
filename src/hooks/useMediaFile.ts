import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useUserSession } from '../context/appContexts';
import { useMediaUri } from './useMediaUri';

export interface MediaFile {
  /** The cached file. Undefined while it downloads and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
  reportPlaybackError: () => void;
  retry: () => void;
}

/** Audio and video files are small, so they are downloaded whole and played from the cache. Null downloads nothing. */
export function useMediaFile(mediaUrl: string | null): MediaFile {
  const { media } = useUserSession();
  const download = useMediaUri(mediaUrl);
  const [hasPlaybackError, setHasPlaybackError] = useState(false);
  // The cached file may be corrupt, such as a Wi-Fi portal's page that arrived with status 200.
  const replacement = useMutation({
    async mutationFn(corruptUrl: string) {
      await media.evictMedia(corruptUrl);
      return media.cacheMedia(corruptUrl);
    },
    onSuccess: () => setHasPlaybackError(false),
  });

  return {
    uri: hasPlaybackError ? undefined : (replacement.data ?? download.uri),
    hasFailed: download.hasFailed || (hasPlaybackError && !replacement.isPending),
    reportPlaybackError: () => setHasPlaybackError(true),
    retry: hasPlaybackError && mediaUrl !== null ? () => replacement.mutate(mediaUrl) : download.retry,
  };
}
