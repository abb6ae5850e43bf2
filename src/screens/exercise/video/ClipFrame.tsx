import {
  getPacedPlaybackRate,
  getSideLoopSeekTime,
  getSideStartTime,
  type Exercise,
  type TimelineSegment,
} from '@sorrel/domain';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Video, { type OnProgressData, type VideoRef } from 'react-native-video';

import { ContentImage } from '../../../components/ContentImage';
import { AREA_ICONS } from '../../../constants/icons';
import { radius } from '../../../constants/theme';
import { createUseStyles } from '../../../hooks/useTheme';
import type { MediaFile } from '../../../hooks/useMediaFile';

const PROGRESS_INTERVAL_MS = 100;

interface PlaybackProps {
  exercise: Exercise;
  isPlaying: boolean;
  /** In the guided view, the clip restarts with each segment and follows its side and pace. */
  segment?: TimelineSegment;
}

interface LoopingVideoProps extends PlaybackProps {
  uri: string;
  onError: () => void;
}

function LoopingVideo({ uri, exercise, isPlaying, segment, onError }: LoopingVideoProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  const [clipSeconds, setClipSeconds] = useState(0);
  const isLoaded = clipSeconds > 0;

  useEffect(() => {
    if (segment && isLoaded) {
      videoRef.current?.seek(getSideStartTime(segment.side, clipSeconds));
    }
  }, [segment, isLoaded, clipSeconds]);

  function handleProgress({ currentTime }: OnProgressData): void {
    const seekTime = getSideLoopSeekTime(segment?.side ?? null, clipSeconds, currentTime);
    if (isLoaded && seekTime !== null) {
      videoRef.current?.seek(seekTime);
    }
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity: isLoaded ? 1 : 0 }]}>
      <Video
        ref={videoRef}
        source={source}
        paused={!isPlaying || !isLoaded}
        rate={segment && isLoaded ? getPacedPlaybackRate(exercise, clipSeconds) : 1}
        repeat
        muted
        // Clips are silent, so they must not take the audio focus from the user's own music.
        disableFocus
        resizeMode="contain"
        shutterColor="transparent"
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={({ duration }) => setClipSeconds(duration)}
        onProgress={handleProgress}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface ClipFrameProps extends PlaybackProps {
  clip: MediaFile;
  /** Overlays, such as the play button. */
  children?: ReactNode;
}

/** Shows the poster until `clip` plays, and again if it fails. */
export function ClipFrame({ clip, children, ...playbackProps }: ClipFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <ContentImage
      imageUrl={playbackProps.exercise.posterUrl}
      placeholderIcon={AREA_ICONS.exercise}
      style={styles.frame}
    >
      {clip.uri !== undefined && (
        <LoopingVideo {...playbackProps} uri={clip.uri} onError={clip.reportPlaybackError} />
      )}
      {children}
    </ContentImage>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: { aspectRatio: 4 / 3, borderRadius: radius.hero, borderWidth: 1, borderColor: colors.border },
}));
