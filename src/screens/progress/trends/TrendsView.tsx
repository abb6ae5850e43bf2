import {
  getTrailingPeriod,
  listRatingTrends,
  listSymptomTrends,
  type LocalDate,
  type Period,
  type PeriodWeekCount,
} from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { useAppNavigation } from '../../../navigation/routes';
import { DEFAULT_WEEK_COUNT, PeriodSegments } from '../PeriodSegments';
import { useDayLogs } from '../useDayLogs';
import { TreatmentLegend } from './TreatmentLegend';
import { TrendCard } from './TrendCard';

function TrendList({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const days = useDayLogs(period);
  if (!days) {
    return <Skeleton count={2} height={260} />;
  }

  const trends = [...listRatingTrends(days), ...listSymptomTrends(days)];
  if (trends.length === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('progress.trends.emptyTitle')}
        message={t('progress.trends.emptyMessage')}
      >
        <Button
          variant="secondary"
          label={t('progress.trends.checkIn')}
          onPress={() => navigation.navigate('CheckIn')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <TreatmentLegend days={days} />
      {trends.map(trend => (
        <TrendCard key={trend.measure} trend={trend} days={days} period={period} />
      ))}
      <Notice message={t('progress.trends.notMonitored')} />
    </>
  );
}

export function TrendsView({ today }: { today: LocalDate }): ReactElement {
  const [weekCount, setWeekCount] = useState<PeriodWeekCount>(DEFAULT_WEEK_COUNT);
  return (
    <>
      <PeriodSegments weekCount={weekCount} onSelect={setWeekCount} />
      <TrendList period={getTrailingPeriod(today, weekCount)} />
    </>
  );
}
