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
import { SummaryCard, useSummaryStyles } from '../../components/SummaryCard';
import { useToday } from '../../hooks/useClock';
import { useContent } from '../../hooks/useContent';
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

export function WeekCard({ action }: { action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const summaryStyles = useSummaryStyles();
  const summary = useWeekSummary();
  if (!summary) {
    return <Skeleton count={1} height={150} />;
  }
  const { sessionCount, minutes, countsByCategory } = summary;
  return (
    <SummaryCard gap="xs">
      <Stack row wrap justify="space-between">
        <Stack gap="none" style={styles.title}>
          <AppText role="heading" variant="subheading" color="onSummary">
            {t('exercise.week.title')}
          </AppText>
          <AppText variant="caption" color="onSummarySecondary">
            {sessionCount === 0
              ? t('exercise.week.empty')
              : `${t('exercise.sessionCount', { count: sessionCount })} · ${t('common.minutes', { count: minutes })}`}
          </AppText>
        </Stack>
        {action}
      </Stack>
      <Stack row wrap gap="xs" align="stretch">
        {WEEKLY_TARGETS.map(({ category, targetCount }) => {
          const count = countsByCategory[category] ?? 0;
          return (
            <Stack key={category} accessible gap="xs" style={[summaryStyles.tile, styles.tile]}>
              <AppText variant="captionStrong" color="onSummary">
                {t(`exercise.categories.${category}`)}
              </AppText>
              <Meter fraction={count / targetCount} color={METER_COLORS[category]} trackColor="summary" />
              <AppText variant="caption" color="onSummary">
                {count > targetCount
                  ? t('exercise.week.targetMet', { count })
                  : t('common.countOfTotal', { count, total: targetCount })}
              </AppText>
            </Stack>
          );
        })}
      </Stack>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 }, tile: { flexGrow: 1, minWidth: '29%' } });
