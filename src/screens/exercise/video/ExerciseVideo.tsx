import { useIsFocused } from '@react-navigation/native';
import type { Exercise } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radius } from '../../../constants/theme';
import { createUseStyles, useColors } from '../../../hooks/useTheme';
import { useMediaFile } from '../../../hooks/useMediaFile';
import { ClipErrorNotice } from './ClipErrorNotice';
import { ClipFrame } from './ClipFrame';

/** Neither downloads nor plays the clip until the user asks. */
export function ExerciseVideo({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [playback, setPlayback] = useState<'idle' | 'playing' | 'paused'>('idle');
  const clip = useMediaFile(playback === 'idle' ? null : exercise.videoUrl);
  const isPlaying = playback === 'playing';

  return (
    <>
      <ClipFrame clip={clip} exercise={exercise} isPlaying={isPlaying && isFocused}>
        {exercise.videoUrl !== null && !clip.hasFailed && (
          <Touchable
            label={t(isPlaying ? 'exercise.video.pause' : 'exercise.video.play')}
            onPress={() => setPlayback(isPlaying ? 'paused' : 'playing')}
            style={styles.overlay}
          >
            <View style={styles.button}>
              {isPlaying && clip.uri === undefined ? (
                <ActivityIndicator aria-label={t('exercise.video.loading')} color={colors.onBrand} />
              ) : (
                <Icon name={isPlaying ? 'pause' : 'play'} size={32} color="onBrand" />
              )}
            </View>
          </Touchable>
        )}
      </ClipFrame>
      <ClipErrorNotice clip={clip} />
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  overlay: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', padding: 12 },
  button: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
