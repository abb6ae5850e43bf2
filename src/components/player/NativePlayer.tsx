import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type OnLoadData, type ReactVideoProps, type VideoRef } from 'react-native-video';

import type { Playback } from './usePlayback';

const PROGRESS_INTERVAL_MS = 500;

interface NativePlayerProps extends Omit<ReactVideoProps, 'source'> {
  playback: Playback;
  uri: string;
  metadata?: { title: string; artist: string };
}

/** Connects react-native-video to `playback` in both directions. */
export function NativePlayer({
  playback,
  uri,
  metadata,
  onEnd,
  ...videoProps
}: NativePlayerProps): ReactElement {
  const { status, pendingSeekSec, file, dispatch } = playback;
  const videoRef = useRef<VideoRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const source = useMemo(() => ({ uri, metadata }), [uri, metadata]);

  useEffect(() => {
    if (isLoaded && pendingSeekSec !== null) {
      videoRef.current?.seek(pendingSeekSec);
    }
  }, [isLoaded, pendingSeekSec]);

  function handleLoad({ duration }: OnLoadData): void {
    dispatch({ type: 'load', durationSec: duration });
    setIsLoaded(true);
  }

  function handleEnd(): void {
    dispatch({ type: 'end' });
    onEnd?.();
  }

  function handleError(): void {
    dispatch({ type: 'error' });
    file.reportPlaybackError();
  }

  // Android keeps playing through a transient loss of focus, such as a phone call, unless the app pauses.
  function handleAudioFocusChange({ hasAudioFocus }: { hasAudioFocus: boolean }): void {
    if (!hasAudioFocus) {
      dispatch({ type: 'pause' });
    }
  }

  return (
    <Video
      {...videoProps}
      ref={videoRef}
      source={source}
      paused={status !== 'playing' || !isLoaded}
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={handleLoad}
      onProgress={({ currentTime }) => dispatch({ type: 'progress', positionSec: currentTime })}
      onPlaybackStateChanged={({ isPlaying, isSeeking }) =>
        dispatch({ type: 'nativeStateChange', isPlaying, isSeeking })
      }
      // Disconnecting headphones must not continue a recording about cancer on the loudspeaker.
      onAudioBecomingNoisy={() => dispatch({ type: 'pause' })}
      onAudioFocusChanged={handleAudioFocusChange}
      onEnd={handleEnd}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
