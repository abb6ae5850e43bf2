import { AREAS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/Stack';
import { SummaryCard } from '../../components/SummaryCard';
import { radius, space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { DaySprig } from './DaySprig';

/** Indexed by the number of filled leaves. */
const SPRIG_SIZES = [36, 48, 64, 84];

const PREVIEWS = [
  { name: 'month', icon: 'calendar-month-outline' },
  { name: 'week', icon: 'chart-bar' },
  { name: 'trends', icon: 'chart-line' },
] as const;

function GrowthIllustration(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg viewBox="0 0 256 140" style={StyleSheet.absoluteFill}>
        <Path d="M0 134A128 128 0 0 1 256 134Z" fill={colors.summaryTile} />
        <Circle cx={96} cy={42} r={25} fill={colors.highlight} opacity={0.2} />
        <Circle cx={96} cy={42} r={16} fill={colors.highlight} />
        <Path d="M3 135H253" stroke={colors.leaf} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <Stack row gap="none" align="flex-end" justify="center">
        {SPRIG_SIZES.map((size, leafCount) => (
          <DaySprig key={size} size={size} doneAreas={AREAS.slice(0, leafCount)} outlineColor="onBrandLeaf" />
        ))}
      </Stack>
    </View>
  );
}

export function FirstDayIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard align="center" style={styles.hero}>
        <GrowthIllustration />
        <AppText role="heading" variant="heading" color="onSummary" align="center">
          {t('progress.firstDay.title')}
        </AppText>
        <AppText color="onSummarySecondary" align="center">
          {t('progress.firstDay.message')}
        </AppText>
      </SummaryCard>
      <Card gap="md">
        {PREVIEWS.map(({ name, icon }) => (
          <Stack key={name} row accessible>
            <IconTile icon={icon} />
            <Stack fill gap="none">
              <AppText variant="bodyStrong">{t(`progress.firstDay.${name}.title`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`progress.firstDay.${name}.description`)}
              </AppText>
            </Stack>
          </Stack>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: space.xl, paddingHorizontal: space.md, borderRadius: radius.hero },
  illustration: {
    width: 256,
    height: 140,
    justifyContent: 'flex-end',
    paddingBottom: 3,
    marginBottom: space.sm,
  },
});
