import {
  activityCollection,
  getWeekKeyRange,
  goalCollection,
  summarizeExerciseWeek,
  WEEKLY_TARGETS,
  type ExerciseWeekSummary,
} from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Meter } from '../../components/Meter';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { SummaryCard, SummaryHeader, useSummaryStyles } from '../../components/SummaryCard';
import { useToday } from '../../hooks/useClock';
import { useContent } from '../../hooks/useContent';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRecords } from '../../hooks/useRecords';

const METER_COLORS = { strength: 'leaf', stretching: 'tealBright', coordination: 'highlight' } as const;

function useWeekSummary(): ExerciseWeekSummary | undefined {
  const range = getWeekKeyRange(useToday());
  const goals = useRecords(goalCollection, range);
  const activities = useRecords(activityCollection, range);
  const exercises = useContent('exercises') ?? [];
  const workouts = useContent('workouts') ?? [];
  return goals && activities && summarizeExerciseWeek(goals, activities, [...exercises, ...workouts]);
}

interface TargetMeterProps {
  target: (typeof WEEKLY_TARGETS)[number];
  count: number;
}

function TargetMeter({ target: { category, targetCount }, count }: TargetMeterProps): ReactElement {
  const { t } = useTranslation();
  const summaryStyles = useSummaryStyles();
  const isNarrow = useIsNarrow();
  const title = (
    <AppText variant="captionStrong" color="onSummary">
      {t(`exercise.categories.${category}`)}
    </AppText>
  );
  const meter = <Meter fraction={count / targetCount} color={METER_COLORS[category]} trackColor="summary" />;
  const countLabel = (
    <AppText variant="caption" color="onSummary">
      {count > targetCount
        ? t('exercise.week.targetMet', { count })
        : t('common.countOfTotal', { count, total: targetCount })}
    </AppText>
  );

  if (isNarrow) {
    return (
      <Stack accessible gap="xxs">
        <Stack row wrap gap="none" justify="space-between">
          {title}
          {countLabel}
        </Stack>
        {meter}
      </Stack>
    );
  }
  return (
    <Stack accessible gap="xs" style={[summaryStyles.tile, styles.tile]}>
      {title}
      {meter}
      {countLabel}
    </Stack>
  );
}

export function WeekCard({ action }: { action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const summaryStyles = useSummaryStyles();
  const isNarrow = useIsNarrow();
  const summary = useWeekSummary();
  if (!summary) {
    return <Skeleton count={1} height={150} />;
  }
  const { sessionCount, minutes, countsByCategory } = summary;
  const caption =
    sessionCount === 0
      ? t('exercise.week.empty')
      : `${t('exercise.sessionCount', { count: sessionCount })} · ${t('common.minutes', { count: minutes })}`;
  return (
    <SummaryCard>
      <SummaryHeader title={t('exercise.week.title')} caption={caption} action={action} />
      <Stack row={!isNarrow} gap="xs" align="stretch" style={isNarrow && summaryStyles.tile}>
        {WEEKLY_TARGETS.map(target => (
          <TargetMeter key={target.category} target={target} count={countsByCategory[target.category] ?? 0} />
        ))}
      </Stack>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '27%' } });
