import type { DayLog, Period, Trend } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/theme';
import {
  describeDatedEntries,
  describeLatestLevel,
  formatDayAndMonth,
  getMeasureName,
  listScaleLevels,
} from '../progressText';
import { LEVEL_HEIGHT, MARKER_ROW_HEIGHT, TrendPlot } from './TrendPlot';

/** Every plotted answer, grouped by level. */
function describeChart(trend: Trend, t: TFunction): string {
  const levels = listScaleLevels(trend, t).map(({ level, label }) =>
    describeDatedEntries(
      label,
      trend.points.filter(point => point.level === level),
      t,
    ),
  );
  return t('progress.trends.chart', { name: getMeasureName(trend, t), levels: compact(levels).join('. ') });
}

function summarizeTrend(trend: Trend, t: TFunction): string {
  const { scale, difficultDayCount, points, latest } = trend;
  const frequency =
    difficultDayCount > 0
      ? t(`progress.trends.${scale}`, { count: points.length, difficultDayCount })
      : t(`progress.trends.noDifficultDays.${scale}`);
  const level = describeLatestLevel(trend, t);
  return `${frequency} ${t('progress.trends.latest', { level, date: formatDayAndMonth(latest.date) })}`;
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {text}
    </AppText>
  );
}

interface TrendCardProps {
  trend: Trend;
  days: DayLog[];
  period: Period;
}

export function TrendCard({ trend, days, period }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const [plotWidth, setPlotWidth] = useState(0);
  const levels = listScaleLevels(trend, t);
  return (
    <SectionCard title={getMeasureName(trend, t)}>
      <Stack row gap="xs" align="flex-start" accessible role="img" aria-label={describeChart(trend, t)}>
        <View style={styles.levelAxis}>
          {levels.map(({ level, label }) => (
            <View key={level} style={styles.level}>
              <AxisLabel text={label} />
            </View>
          ))}
        </View>
        <View style={styles.plot} onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
          <TrendPlot trend={trend} days={days} levels={levels} width={plotWidth} />
          <Stack row justify="space-between">
            <AxisLabel text={formatDayAndMonth(period.firstDate)} />
            <AxisLabel text={formatDayAndMonth(period.lastDate)} />
          </Stack>
        </View>
      </Stack>
      <AppText>{summarizeTrend(trend, t)}</AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // The minimum width aligns the time axes of all cards.
  levelAxis: { minWidth: 56, paddingTop: MARKER_ROW_HEIGHT },
  level: { height: LEVEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, minWidth: 0 },
});
