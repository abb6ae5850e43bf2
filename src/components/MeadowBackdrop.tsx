import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { LEAF_PATH } from '../constants/sprig';
import { useColors } from '../hooks/useTheme';

/** Fills its parent at any aspect ratio, and leaves a disc in the centre for an icon. */
export function MeadowBackdrop(): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 300 120"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path d="M0 84C60 66 110 110 170 96S260 66 300 78V120H0Z" fill={colors.leafBorder} opacity={0.55} />
      <Path d="M0 108C70 88 130 98 180 110S270 104 300 98V120H0Z" fill={colors.leaf} opacity={0.45} />
      <Circle cx={150} cy={60} r={31} fill={colors.card} />
      <Path d={LEAF_PATH} transform="translate(234 48) rotate(35) scale(0.42)" fill={colors.leaf} />
      <Path d={LEAF_PATH} transform="translate(68 54) rotate(-50) scale(0.32)" fill={colors.tealBorder} />
    </Svg>
  );
}
