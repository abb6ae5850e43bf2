import { AREAS } from '@sorrel/domain';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPending } from '../../components/ContentPending';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { SyncNotice } from '../../components/SyncNotice';
import { TabHeader } from '../../components/TabHeader';
import { formatWeekdayAndDate } from '../../helpers/dateFormats';
import { useProfile } from '../../hooks/useAccount';
import { useClockValue, useToday } from '../../hooks/useClock';
import { useGoals } from '../../hooks/useGoals';
import { RemindersButton } from '../reminders/RemindersButton';
import { DaySummary } from './DaySummary';
import { GoalCard } from './GoalCard';
import { LicenceEndNotice } from './LicenceEndNotice';

function getPartOfDay(now: Date): 'night' | 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour < 5) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useProfile();
  const today = useToday();
  const partOfDay = useClockValue(getPartOfDay);
  const goals = useGoals(today);

  return (
    <Screen
      header={
        <TabHeader
          overline={formatWeekdayAndDate(parseISO(today))}
          title={t(`today.greetings.${partOfDay}`, { nickname })}
          action={<RemindersButton />}
        />
      }
    >
      <DaySummary goals={goals} today={today} />
      {goals.length === AREAS.length ? (
        <Stack role="list" aria-label={t('today.goals')}>
          {goals.map(goal => (
            <GoalCard key={goal.id} goal={goal} />
          ))}
        </Stack>
      ) : (
        <ContentPending />
      )}
      <SyncNotice />
      <LicenceEndNotice />
    </Screen>
  );
}
