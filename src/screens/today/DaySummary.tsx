import { AREAS, type Goal, type LocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Sprig } from '../../components/Sprig';
import { Stack } from '../../components/Stack';
import { SummaryCard } from '../../components/SummaryCard';
import { useStreakDays } from '../../hooks/useGoals';
import { NextAppointmentTile } from '../appointments/NextAppointmentTile';

export function DaySummary({ goals, today }: { goals: Goal[]; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const streakDays = useStreakDays(today);
  const doneAreas = goals.filter(goal => goal.done).map(goal => goal.area);

  return (
    <SummaryCard>
      <Stack row gap="md">
        <Sprig
          size={68}
          leafColors={AREAS.map(area => (doneAreas.includes(area) ? 'leaf' : null))}
          stemColor="leaf"
        />
        <Stack fill gap="none">
          <AppText variant="subheading" color="onSummary" aria-live="polite">
            {t('today.doneCount', { count: doneAreas.length, total: AREAS.length })}
          </AppText>
          {streakDays ? (
            <AppText color="onSummary">
              <AppText variant="heading" color="highlight">
                {streakDays}
              </AppText>{' '}
              {t('today.streak', { count: streakDays })}
            </AppText>
          ) : (
            <AppText color="onSummarySecondary">{t('today.noStreak')}</AppText>
          )}
        </Stack>
      </Stack>
      <NextAppointmentTile />
    </SummaryCard>
  );
}
