import { getReminderTime, toLocalDate, type Appointment } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useCurrentMinute } from '../../hooks/useClock';
import { usePreferences, useSetPreference } from '../../hooks/usePreferences';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { describeDayAndTime } from './describeDates';

interface ReminderNoticeProps {
  appointment: Pick<Appointment, 'startsAt' | 'reminderLeadMin'>;
  /** In a form, a passed reminder time is a warning. For a saved appointment, the reminder has usually fired. */
  isDraft?: boolean;
}

/** Says when the reminder of `appointment` will fire, or why it will not. */
export function ReminderNotice({ appointment, isDraft }: ReminderNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const preferences = usePreferences();
  const { permission } = useReminderStatus();
  const setAppointmentReminders = useSetPreference('appointmentReminders');
  const fireAt = getReminderTime(appointment);

  if (new Date(appointment.startsAt) <= now) {
    return isDraft ? (
      <Notice tone="caution" icon="history" message={t('appointments.reminder.startPassed')} />
    ) : null;
  }
  if (!fireAt) {
    return isDraft ? null : <Notice icon="bell-off-outline" message={t('appointments.reminder.notSet')} />;
  }
  const dayAndTime = describeDayAndTime(fireAt, toLocalDate(now), t);
  if (fireAt <= now) {
    return isDraft ? (
      <Notice tone="caution" icon="bell-off-outline" message={t('appointments.reminder.draftTimePassed')} />
    ) : (
      <Notice icon="bell-outline" message={t('appointments.reminder.timePassed', { dayAndTime })} />
    );
  }
  if (preferences?.appointmentReminders === false) {
    return (
      <Notice tone="caution" icon="bell-off-outline" message={t('reminders.turnedOff.message')}>
        <Button
          variant="outline"
          label={t('reminders.turnedOff.turnOn')}
          onPress={() => setAppointmentReminders(true)}
        />
      </Notice>
    );
  }
  return (
    <>
      {permission?.allowsNotifications && (
        <Notice icon="bell-ring-outline" message={t('appointments.reminder.scheduled', { dayAndTime })} />
      )}
      <NotificationBanner />
    </>
  );
}
