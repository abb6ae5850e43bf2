import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { LEAF_PATH, LEAF_TRANSFORMS, STEM_PATH } from '../constants/sprig';
import type { ColorName } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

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
      {LEAF_TRANSFORMS.map((transform, index) => {
        const leafColor = leafColors[index];
        return (
          <G key={transform} transform={transform}>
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
