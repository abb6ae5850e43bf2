import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Sprig } from '../../components/Sprig';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/theme';
import { createUseStyles, useColors } from '../../hooks/useTheme';

export const BAND_SLOPE_HEIGHT = 48;

/** The diagonal green band with the mark. It is the first child of a `Screen` with `hasBrandBand`. */
export function BrandBand({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.band, { width }, style]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Stack align="center" justify="center" gap="xxs" style={styles.content}>
        <Stack row>
          <Sprig size={52} leafColors={['onBrandLeaf', 'onBrand', 'onSummaryAccent']} stemColor="leaf" />
          <AppText variant="display" color="onBrand" allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
        </Stack>
        {children}
      </Stack>
      <Svg
        aria-hidden
        width="100%"
        height={BAND_SLOPE_HEIGHT}
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
        style={styles.slope}
      >
        <Path d="M0 0H1V1L0 0.02Z" fill={colors.brand} />
      </Svg>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  band: { zIndex: 1, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: colors.brand,
  },
  // The overlap hides a hairline seam at fractional pixel densities.
  slope: { marginTop: -1 },
}));
