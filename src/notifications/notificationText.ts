import '../locales/i18n';

import { toLocalTime, type Reminder } from '@sorrel/domain';
import { t } from 'i18next';

import { formatWeekdayAndDate } from '../helpers/dateFormats';

/** A lock screen shows this text, so it holds no diagnosis and no appointment title, type or place. */
export function getNotificationText(reminder: Reminder): { title: string; body: string } {
  if (reminder.kind === 'nudge') {
    return { title: t('reminders.notification.nudgeTitle'), body: t('reminders.notification.nudgeBody') };
  }
  const start = new Date(reminder.appointment.startsAt);
  return {
    title: t('reminders.notification.appointmentTitle'),
    // An absolute date, because "tomorrow" is wrong when the notification is read the next morning.
    body: t('reminders.notification.appointmentBody', {
      date: formatWeekdayAndDate(start),
      time: toLocalTime(start),
    }),
  };
}
