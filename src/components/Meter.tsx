import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: always show the figure as text beside it. */
export function Meter({ fraction, color = 'leaf', trackColor = 'leafSurface' }: MeterProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[styles.bar, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
