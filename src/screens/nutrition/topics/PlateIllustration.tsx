import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { plateColors as colors } from '../../../constants/plateColors';
import { PlateFoods } from './PlateFoods';

export const PLATE_PARTS = ['produce', 'grain', 'protein'] as const;

const SECTOR_PATHS = {
  produce: 'M0 -96A96 96 0 0 0 0 96Z',
  grain: 'M0 0V-96A96 96 0 0 1 96 0Z',
  protein: 'M0 0H96A96 96 0 0 1 0 96Z',
};

const RIM_PATHS = {
  produce: 'M-6 -103A103.2 103.2 0 0 0 -6 103',
  grain: 'M6 -103A103.2 103.2 0 0 1 103 -6',
  protein: 'M103 6A103.2 103.2 0 0 1 6 103',
};

/** The plate's proportions alone, for small sizes. */
export function PlateIcon({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-110 -110 220 220">
      <Circle r={110} fill={colors.china} />
      {PLATE_PARTS.map(part => (
        <Path key={part} d={SECTOR_PATHS[part]} fill={colors[part]} stroke={colors.china} strokeWidth={8} />
      ))}
    </Svg>
  );
}

export function PlateIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('nutrition.plate.picture')} style={styles.frame}>
      <Svg aria-hidden width="100%" height="100%" viewBox="-165 -120 330 240">
        <Circle r={115} fill={colors.china} stroke={colors.chinaShade} strokeWidth={3} />
        {PLATE_PARTS.map(part => (
          <G key={part}>
            <Path
              d={SECTOR_PATHS[part]}
              fill={colors[`${part}Surface`]}
              stroke={colors.china}
              strokeWidth={4}
            />
            <Path
              d={RIM_PATHS[part]}
              fill="none"
              stroke={colors[part]}
              strokeWidth={6}
              strokeLinecap="round"
            />
          </G>
        ))}
        <PlateFoods />
        <G transform="translate(134 -86)">
          <Circle r={25} fill={colors.water} stroke={colors.glass} strokeWidth={5} />
          <Path
            d="M-14 -5A15 15 0 0 1 -3 -15"
            fill="none"
            stroke={colors.china}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </G>
        <G transform="translate(-143 -38)">
          <Path d="M-2.5 18L-5 108Q0 116 5 108L2.5 18Z" fill={colors.steel} />
          <Ellipse rx={15} ry={22} fill={colors.steel} />
          <Ellipse rx={10.5} ry={16.5} fill={colors.oil} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420, aspectRatio: 330 / 240, alignSelf: 'center' },
});
