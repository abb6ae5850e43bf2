import times from 'lodash/times';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, space } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Stack } from './Stack';

const ROW_HEIGHT = 116;

/** A picture and two lines of text, side by side up to `ROW_HEIGHT` and stacked above it. */
function SkeletonCard({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const isRow = height <= ROW_HEIGHT;
  return (
    <Card row={isRow} gap="md" style={{ height }}>
      <View style={[styles.picture, isRow ? styles.rowPicture : styles.stackedPicture]} />
      <Stack fill={isRow}>
        <View style={[styles.line, styles.title]} />
        <View style={[styles.line, styles.caption]} />
      </Stack>
    </Card>
  );
}

/** Pulsing placeholders for `count` cards. Reanimated skips the pulse when motion is reduced. */
export function Skeleton({
  count = 3,
  height = ROW_HEIGHT,
}: {
  count?: number;
  height?: number;
}): ReactElement {
  const { t } = useTranslation();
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
        <SkeletonCard key={index} height={height} />
      ))}
    </Animated.View>
  );
}

const useStyles = createUseStyles(colors => ({
  picture: { borderRadius: radius.button, backgroundColor: colors.skeleton },
  rowPicture: { height: '100%', aspectRatio: 1 },
  stackedPicture: { flex: 1 },
  line: { borderRadius: radius.pill, backgroundColor: colors.skeleton },
  title: { width: '80%', height: 14 },
  caption: { width: '50%', height: 10 },
}));
