import type { BreathPhase } from '@sorrel/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import clamp from 'lodash/clamp';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { radius } from '../../../constants/theme';
import { createUseStyles, useColors } from '../../../hooks/useTheme';

const MIN_SIZE = 200;
const MAX_SIZE = 420;
const EXHALED_SCALE = 0.55;
const RESET_DURATION_SEC = 1;
const RING_RADII = [49, 42, 35];

/** Expands during an inhalation and contracts during an exhalation. With reduced motion only the count changes. */
export function BreathingCircle({ phase }: { phase: BreathPhase | null }): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = clamp(Math.min(width * 0.75, height * 0.35), MIN_SIZE, MAX_SIZE);
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(EXHALED_SCALE);
  const targetScale = isMotionReduced || phase?.direction === 'inhale' ? 1 : EXHALED_SCALE;
  const durationMs = (phase?.durationSec ?? RESET_DURATION_SEC) * millisecondsInSecond;

  useEffect(() => {
    scale.set(withTiming(targetScale, { duration: durationMs, easing: Easing.inOut(Easing.sin) }));
  }, [scale, targetScale, durationMs]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View aria-hidden style={[styles.outline, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          {RING_RADII.map(ringRadius => (
            <Circle
              key={ringRadius}
              cx={50}
              cy={50}
              r={ringRadius}
              fill={colors.onSummaryAccent}
              opacity={0.24}
            />
          ))}
        </Svg>
      </Animated.View>
      <View style={styles.center}>
        {phase ? (
          <AppText variant="display" color="onBrand" allowFontScaling={false}>
            {phase.count}
          </AppText>
        ) : (
          <Icon name="weather-windy" size={44} color="onBrand" />
        )}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.summaryBorder,
  },
  center: {
    width: '38%',
    height: '38%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
