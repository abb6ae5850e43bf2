import times from 'lodash/times';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, space } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** Pulsing placeholders for `count` cards. Reanimated skips the pulse when motion is reduced. */
export function Skeleton({ count = 3, height = 116 }: { count?: number; height?: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: space.sm }, pulseStyle]}
    >
      {times(count, index => (
        <View key={index} style={{ height, borderRadius: radius.card, backgroundColor: colors.skeleton }} />
      ))}
    </Animated.View>
  );
}
