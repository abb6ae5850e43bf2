import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** A heart-shaped leaf with its tip at the origin, opening upwards. */
export const LEAF_PATH =
  'M0 0C-7 -9 -21 -17 -21 -30C-21 -43 -5 -46 0 -35C5 -46 21 -43 21 -30C21 -17 7 -9 0 0Z';
const STEM_PATH = 'M50 48C52 66 48 82 36 95';
const LEAF_ANGLES = [12, -92, 116];

interface SprigProps {
  size: number;
  /** The fill of the top, left and right leaf. Null draws only the leaf's outline. */
  leafColors: readonly (ColorName | null)[];
  stemColor: ColorName;
  outlineColor?: ColorName;
}

/** The Sorrel mark. Always drawn with its stem, because three bare wedges resemble the radiation sign. */
export function Sprig({ size, leafColors, stemColor, outlineColor = 'outline' }: SprigProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={STEM_PATH} fill="none" stroke={colors[stemColor]} strokeWidth={5} strokeLinecap="round" />
      {LEAF_ANGLES.map((angle, index) => {
        const leafColor = leafColors[index];
        return (
          <G key={angle} transform={`translate(50 47) rotate(${angle}) translate(0 -1.5)`}>
            <Path
              d={LEAF_PATH}
              fill={leafColor ? colors[leafColor] : 'none'}
              stroke={colors[leafColor ?? outlineColor]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
    </Svg>
  );
}
