import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useUserSession } from '../../../context/appContexts';
import { useMediaUri } from '../../../hooks/useMediaUri';

export interface Clip {
  /** The cached file. Undefined while it downloads and after a failure. */
  uri: string | undefined;
  hasFailed: boolean;
  reportPlaybackError: () => void;
  retry: () => void;
}

/** Clips are small, so they are downloaded whole and played from the media cache. Null downloads nothing. */
export function useClip(videoUrl: string | null): Clip {
  const { media } = useUserSession();
  const download = useMediaUri(videoUrl);
  const [hasPlaybackError, setHasPlaybackError] = useState(false);
  // The cached file may be corrupt, such as a Wi-Fi portal's page that arrived with status 200.
  const replacement = useMutation({
    async mutationFn(mediaUrl: string) {
      await media.evictMedia(mediaUrl);
      return media.cacheMedia(mediaUrl);
    },
    onSuccess: () => setHasPlaybackError(false),
  });

  return {
    uri: hasPlaybackError ? undefined : (replacement.data ?? download.uri),
    hasFailed: download.hasFailed || (hasPlaybackError && !replacement.isPending),
    reportPlaybackError: () => setHasPlaybackError(true),
    retry: hasPlaybackError && videoUrl !== null ? () => replacement.mutate(videoUrl) : download.retry,
  };
}
