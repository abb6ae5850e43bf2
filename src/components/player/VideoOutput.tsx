import { useFocusEffect } from '@react-navigation/native';
import { isPlaybackActive } from '@sorrel/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { lightColors, radius } from '../../constants/theme';
import { createUseStyles } from '../../hooks/useTheme';
import { Button } from '../Button';
import { ContentImage } from '../ContentImage';
import { NativePlayer } from './NativePlayer';
import type { Playback } from './usePlayback';

/** Shows the poster until `playback` starts. Nothing overlays the video, because its captions are burned in. */
export function VideoOutput({
  playback,
  posterUrl,
}: {
  playback: Playback;
  posterUrl: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFullscreen, setIsFullscreen] = useState(false);
  const { file, dispatch } = playback;
  // Unmounting the player in full screen would leave the system's full-screen view open and empty.
  const uri = isPlaybackActive(playback) || isFullscreen ? file.uri : undefined;

  useFocusEffect(useCallback(() => () => dispatch({ type: 'pause' }), [dispatch]));

  return (
    <>
      <View style={styles.frame}>
        <ContentImage imageUrl={posterUrl} placeholderIcon="play-circle-outline" style={styles.poster} />
        {uri !== undefined && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <NativePlayer
              playback={playback}
              uri={uri}
              resizeMode="contain"
              shutterColor="transparent"
              fullscreen={isFullscreen}
              controls={isFullscreen}
              onFullscreenPlayerDidDismiss={() => setIsFullscreen(false)}
            />
          </View>
        )}
      </View>
      {uri !== undefined && (
        <Button
          variant="link"
          icon="fullscreen"
          label={t('player.fullscreen')}
          onPress={() => setIsFullscreen(!isFullscreen)}
        />
      )}
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    // Continues the poster's background, which is the same in both colour schemes.
    backgroundColor: lightColors.leafSurface,
  },
  // Fits a 4:3 poster into the 16:9 frame without cropping.
  poster: { flex: 1, width: '75%' },
}));
