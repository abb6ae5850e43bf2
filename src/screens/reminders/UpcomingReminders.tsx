import {
  appointmentCollection,
  goalCollection,
  planReminders,
  toDateKeyRange,
  toLocalDate,
  type LocalDate,
  type Reminder,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListCard, ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { useCurrentMinute } from '../../hooks/useClock';
import { usePreferences } from '../../hooks/usePreferences';
import { useRecords } from '../../hooks/useRecords';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useAppNavigation } from '../../navigation/routes';
import { describeDayAndTime } from '../appointments/describeDates';

function ReminderRow({ reminder, today }: { reminder: Reminder; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fireTime = describeDayAndTime(reminder.fireAt, today, t);

  if (reminder.kind === 'nudge') {
    return (
      <ListRow
        icon="sprout-outline"
        title={fireTime}
        description={t('reminders.nudgeDescription')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
      />
    );
  }
  const { id, title, reminderLeadMin } = reminder.appointment;
  return (
    <ListRow
      icon="bell-ring-outline"
      title={fireTime}
      description={t('reminders.forAppointment', {
        title,
        lead: t(`appointments.leads.${reminderLeadMin ?? 'none'}`),
      })}
      onPress={() => navigation.navigate('Appointment', { id })}
    />
  );
}

export function UpcomingReminders(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = toLocalDate(now);
  const { permission } = useReminderStatus();
  const appointments = useRecords(appointmentCollection);
  const todaysGoals = useRecords(goalCollection, toDateKeyRange(today, today));
  const preferences = usePreferences();

  if (!appointments || !todaysGoals || !preferences) {
    return <Skeleton height={64} />;
  }
  const planned = planReminders({ appointments, preferences, todaysGoals }, now);
  if (planned.length === 0) {
    return (
      <EmptyState
        icon="bell-sleep-outline"
        title={t('reminders.empty.title')}
        message={t('reminders.empty.message')}
      />
    );
  }
  const nextNudge = planned.find(reminder => reminder.kind === 'nudge');
  const listed = planned.filter(reminder => reminder.kind === 'appointment' || reminder === nextNudge);
  return (
    <>
      <SectionHeading
        title={t(permission?.allowsNotifications ? 'reminders.comingUp' : 'reminders.onceAllowed')}
      />
      <AppText variant="caption" color="textSecondary">
        {t('reminders.privacy')}
      </AppText>
      <ListCard>
        {listed.map(reminder => (
          <ReminderRow key={reminder.id} reminder={reminder} today={today} />
        ))}
      </ListCard>
    </>
  );
}
