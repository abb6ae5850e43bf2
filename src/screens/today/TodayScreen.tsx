import { AREAS } from '@sorrel/domain';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ContentPending } from '../../components/ContentPending';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { SyncNotice } from '../../components/SyncNotice';
import { TabHeader } from '../../components/TabHeader';
import { formatWeekdayAndDate } from '../../helpers/dateFormats';
import { useProfile } from '../../hooks/useAccount';
import { useCheckIn } from '../../hooks/useCheckIn';
import { useClockValue, useToday } from '../../hooks/useClock';
import { useGoals } from '../../hooks/useGoals';
import { useAppNavigation } from '../../navigation/routes';
import { ChatButton } from '../chat/ChatButton';
import { CheckInStrip } from '../checkIn/CheckInStrip';
import { CheckInWarningCard } from '../checkIn/CheckInWarningCard';
import { RemindersButton } from '../reminders/RemindersButton';
import { DaySummary } from './DaySummary';
import { GoalCard } from './GoalCard';
import { LicenceEndNotice } from './LicenceEndNotice';
import { TherapyQuestion } from './TherapyQuestion';
import { useIsReturning } from './useIsReturning';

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
  const navigation = useAppNavigation();
  const { nickname } = useProfile();
  const today = useToday();
  const partOfDay = useClockValue(getPartOfDay);
  const goals = useGoals(today);
  const { checkIn, warning } = useCheckIn();
  const isReturning = useIsReturning(today);

  return (
    <Screen
      floatingAction={<ChatButton />}
      header={
        <TabHeader
          overline={formatWeekdayAndDate(parseISO(today))}
          title={t(`today.greetings.${isReturning ? 'returning' : partOfDay}`, { nickname })}
          action={<RemindersButton />}
        />
      }
    >
      {warning && (
        <CheckInWarningCard warning={warning}>
          <Button variant="link" label={t('checkIn.edit')} onPress={() => navigation.navigate('CheckIn')} />
        </CheckInWarningCard>
      )}
      <DaySummary goals={goals} today={today} isReturning={isReturning} />
      {!warning && <CheckInStrip energy={checkIn.energy} />}
      {goals.length === AREAS.length ? (
        <Stack role="list" aria-label={t('goals.list')} style={styles.goals}>
          {goals.map(goal => (
            <GoalCard key={goal.id} goal={goal} />
          ))}
        </Stack>
      ) : (
        <Stack style={styles.goals}>
          <ContentPending />
        </Stack>
      )}
      <TherapyQuestion today={today} />
      <SyncNotice />
      <LicenceEndNotice />
    </Screen>
  );
}

// The goals take most of the spare height, and the check-in strip the rest.
const styles = StyleSheet.create({ goals: { flexGrow: 7 } });
