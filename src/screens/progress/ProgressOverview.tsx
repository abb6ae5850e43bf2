import { computePeriodTotals, type DayLog, type LocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { SummaryCard, useSummaryStyles } from '../../components/SummaryCard';
import { useStreaks } from '../../hooks/useGoals';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePreferences } from '../../hooks/usePreferences';
import { DaySprig } from './DaySprig';

function StreakTile({ label, dayCount }: { label: string; dayCount: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  return (
    <Stack accessible fill={!isLargeText} gap="none" style={styles.tile}>
      <AppText variant="caption" color="onSummarySecondary">
        {label}
      </AppText>
      {dayCount === 0 ? (
        <AppText color="onSummary">{t('progress.overview.noStreak')}</AppText>
      ) : (
        <AppText variant="heading" color="highlight">
          {dayCount}{' '}
          {dayCount !== undefined && (
            <AppText color="onSummary">{t('progress.overview.days', { count: dayCount })}</AppText>
          )}
        </AppText>
      )}
    </Stack>
  );
}

function StreakTiles({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const streaks = useStreaks(today);
  return (
    <Stack row={!isLargeText} align="stretch">
      <StreakTile label={t('progress.overview.currentStreak')} dayCount={streaks?.dayCount} />
      <StreakTile label={t('progress.overview.bestStreak')} dayCount={streaks?.bestDayCount} />
    </Stack>
  );
}

/** `days` are the seven days up to `today`. */
export function ProgressOverview({ days, today }: { days: DayLog[]; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const isStreakShown = usePreferences()?.showStreak;
  const { doneGoalCount, activeMinutes } = computePeriodTotals(days);
  return (
    <SummaryCard>
      <Stack row gap="md">
        <DaySprig doneAreas={days.flatMap(day => day.doneAreas)} size={58} />
        <Stack accessible fill gap="none">
          <AppText variant="captionStrong" color="onSummaryAccent">
            {t('progress.overview.period')}
          </AppText>
          <AppText variant="subheading" color="onSummary">
            {t('progress.overview.leaves', { count: doneGoalCount })}
          </AppText>
          <AppText variant="caption" color="onSummarySecondary">
            {activeMinutes > 0
              ? t('progress.activeMinutes', { count: activeMinutes })
              : t('progress.overview.encouragement')}
          </AppText>
        </Stack>
      </Stack>
      {isStreakShown && <StreakTiles today={today} />}
    </SummaryCard>
  );
}
