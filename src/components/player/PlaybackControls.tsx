import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { radius, shadows, space } from '../../constants/theme';
import { createUseStyles, useColors } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { Scrubber, SKIP_SEC } from './Scrubber';
import type { Playback } from './usePlayback';

/** The scrubber and the transport buttons, for the footer of a `Screen`. */
export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { status, positionSec, file, isReady, dispatch } = playback;
  const isPlaying = status === 'playing';
  const isDownloading = isPlaying && file.uri === undefined;
  const playLabel = t(positionSec > 0 ? 'player.resume' : 'player.play');

  return (
    <Stack gap="none" style={styles.controls}>
      <Scrubber playback={playback} />
      <Stack row gap="lg" justify="center">
        <Touchable
          label={t('player.skipBack', { count: SKIP_SEC })}
          disabled={!isReady}
          onPress={() => dispatch({ type: 'seek', positionSec: positionSec - SKIP_SEC })}
          style={[styles.button, styles.skip]}
        >
          <Icon name="rewind-15" size={28} />
        </Touchable>
        <Touchable
          label={isPlaying ? t('player.pause') : playLabel}
          aria-busy={isDownloading}
          disabled={!isReady}
          onPress={() => dispatch(isPlaying ? { type: 'pause' } : { type: 'play', positionSec })}
          style={[styles.button, styles.play]}
        >
          {isDownloading ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name={isPlaying ? 'pause' : 'play'} size={38} color="onPrimary" />
          )}
        </Touchable>
        <Touchable
          label={t('player.skipForward', { count: SKIP_SEC })}
          disabled={!isReady}
          onPress={() => dispatch({ type: 'seek', positionSec: positionSec + SKIP_SEC })}
          style={[styles.button, styles.skip]}
        >
          <Icon name="fast-forward-15" size={28} />
        </Touchable>
      </Stack>
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  controls: { marginTop: -space.sm },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  skip: { width: 56, height: 56, backgroundColor: colors.leafSurface },
  play: { width: 72, height: 72, backgroundColor: colors.primary, boxShadow: shadows.raised },
}));
