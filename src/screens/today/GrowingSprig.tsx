import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withSpring, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Sprig } from '../../components/Sprig';
import { LEAF_PATH, LEAF_TRANSFORMS } from '../../constants/sprig';
import { useColors } from '../../hooks/useTheme';

// Reanimated's animations follow the system's reduced-motion setting by default and then jump to their end value.
const SPRING = { duration: 550, dampingRatio: 0.6 };
/** Lets the third leaf fill before the sprig opens. */
const OPENING_DELAY_MS = 300;

const SIZE = 58;
const PETAL_TRANSFORMS = [0, 72, 144, 216, 288].map(angle => `translate(50 47) rotate(${angle})`);

interface GrowingLayerProps {
  isGrown: boolean;
  delayMs?: number;
  children: ReactNode;
}

/** SVG shapes that scale up from the point where the leaves meet. */
function GrowingLayer({ isGrown, delayMs = 0, children }: GrowingLayerProps): ReactElement {
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isGrown ? withDelay(delayMs, withSpring(1, SPRING)) : withTiming(0) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, growthStyle]}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
        {children}
      </Svg>
    </Animated.View>
  );
}

/** A leaf fills for each true value of `filledLeaves`. With all three, the sprig straightens, opens and flowers. */
export function GrowingSprig({ filledLeaves }: { filledLeaves: boolean[] }): ReactElement {
  const colors = useColors();
  const isOpen = filledLeaves.every(Boolean);
  const openingStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withDelay(OPENING_DELAY_MS, withSpring(isOpen ? 1.2 : 1, SPRING)) },
      { rotate: withDelay(OPENING_DELAY_MS, withSpring(isOpen ? '-12deg' : '0deg', SPRING)) },
    ],
  }));

  return (
    <Animated.View aria-hidden testID="day-sprig" style={openingStyle}>
      <Sprig size={SIZE} leafColors={[null, null, null]} stemColor="leaf" />
      {LEAF_TRANSFORMS.map((transform, index) => (
        <GrowingLayer key={transform} isGrown={filledLeaves[index] === true}>
          <Path
            d={LEAF_PATH}
            transform={transform}
            fill={colors.leaf}
            stroke={colors.leaf}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </GrowingLayer>
      ))}
      <GrowingLayer isGrown={isOpen} delayMs={OPENING_DELAY_MS}>
        {PETAL_TRANSFORMS.map(transform => (
          <Ellipse key={transform} cy={-9} rx={5.5} ry={8} transform={transform} fill={colors.onSummary} />
        ))}
        <Circle cx={50} cy={47} r={4.5} fill={colors.highlight} />
      </GrowingLayer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { transformOrigin: '50% 47%' } });
