import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_SIZE } from '../../constants/theme';
import { formatClockDuration } from '../../helpers/durationFormats';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Stack } from '../Stack';
import type { Playback } from './usePlayback';

export const SKIP_SEC = 15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function TimeLabel({ seconds }: { seconds: number }): ReactElement {
  return (
    <AppText
      variant="captionStrong"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      style={styles.time}
    >
      {formatClockDuration(seconds)}
    </AppText>
  );
}

export function Scrubber({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // The slider's value stays at startSec during a drag, so that playback does not pull the thumb away.
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  const durationSec = Math.round(playback.durationSec);
  const positionSec = Math.min(Math.floor(playback.positionSec), durationSec);

  function seekTo(targetSec: number): void {
    playback.dispatch({ type: 'seek', positionSec: targetSec });
    setDrag(null);
  }

  // The native slider announces a percentage and moves by one step, so this wrapper is the accessible control.
  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={positionSec}
      aria-valuetext={t('player.positionValue', {
        position: formatClockDuration(positionSec),
        duration: formatClockDuration(durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekTo(positionSec + (nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
      }
    >
      <Stack row aria-hidden gap="xs">
        <TimeLabel seconds={drag?.currentSec ?? positionSec} />
        <View style={styles.track}>
          <Slider
            value={drag?.startSec ?? positionSec}
            maximumValue={durationSec}
            step={1}
            tapToSeek
            disabled={!playback.isReady}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.leafBorder}
            thumbTintColor={colors.primary}
            onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
            onValueChange={currentSec => setDrag(current => current && { ...current, currentSec })}
            onSlidingComplete={seekTo}
            style={styles.slider}
          />
        </View>
        <TimeLabel seconds={durationSec} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 38, fontVariant: ['tabular-nums'] },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
