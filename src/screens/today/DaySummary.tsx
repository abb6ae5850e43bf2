import { AREAS, type Goal, type LocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { SummaryCard, SummaryPill } from '../../components/SummaryCard';
import { useStreaks } from '../../hooks/useGoals';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppNavigation } from '../../navigation/routes';
import { NextAppointmentTile } from '../appointments/NextAppointmentTile';
import { GrowingSprig } from './GrowingSprig';

interface DaySummaryProps {
  goals: Goal[];
  today: LocalDate;
  isReturning: boolean;
}

function getEncouragement(doneCount: number, isReturning: boolean): 'returning' | 'none' | 'some' | 'all' {
  if (doneCount === 0) {
    return isReturning ? 'returning' : 'none';
  }
  return doneCount === AREAS.length ? 'all' : 'some';
}

export function DaySummary({ goals, today, isReturning }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const streakDays = useStreaks(today)?.dayCount;
  const isStreakShown = usePreferences()?.showStreak;
  const doneAreas = goals.filter(goal => goal.done).map(goal => goal.area);
  const progressPill = (
    <SummaryPill
      label={t('progress.title')}
      icon={isNarrow && !isLargeText ? 'chart-line' : undefined}
      onPress={() => navigation.navigate('Progress')}
    />
  );

  return (
    <SummaryCard>
      <Stack row>
        <GrowingSprig filledLeaves={AREAS.map(area => doneAreas.includes(area))} />
        <Stack fill gap="none">
          <AppText variant="subheading" color="onSummary" aria-live="polite">
            {t('today.doneCount', { count: doneAreas.length, total: AREAS.length })}
          </AppText>
          {isStreakShown && streakDays ? (
            <AppText color="onSummary">
              <AppText variant="heading" color="highlight">
                {streakDays}
              </AppText>{' '}
              {t('today.streak', { count: streakDays })}
            </AppText>
          ) : (
            <AppText variant="caption" color="onSummarySecondary">
              {t(`today.encouragements.${getEncouragement(doneAreas.length, isReturning)}`)}
            </AppText>
          )}
        </Stack>
        {!isLargeText && progressPill}
      </Stack>
      {isLargeText && progressPill}
      <NextAppointmentTile />
    </SummaryCard>
  );
}
