import { toLocalInstant, toLocalTime } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '../../components/DateTimeField';
import { ListCard, ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { space } from '../../constants/theme';
import { useUserSession } from '../../context/appContexts';
import { useToday } from '../../hooks/useClock';
import { usePreferences, useSetPreference } from '../../hooks/usePreferences';
import { NotificationBanner } from './NotificationBanner';

const DEFAULT_NUDGE_TIME = '10:00';

/** The notification toggles, the time of the daily nudge and the permission banners. */
export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useUserSession();
  const today = useToday();
  const preferences = usePreferences();
  const setAppointmentReminders = useSetPreference('appointmentReminders');
  const setDailyNudgeTime = useSetPreference('dailyNudgeTime');

  if (!preferences) {
    return <Skeleton count={1} />;
  }
  const { appointmentReminders, dailyNudgeTime } = preferences;

  function toggleAppointmentReminders(): void {
    setAppointmentReminders(!appointmentReminders);
    if (!appointmentReminders) {
      void reminders.requestPermission();
    }
  }

  function toggleDailyNudge(): void {
    setDailyNudgeTime(dailyNudgeTime ? null : DEFAULT_NUDGE_TIME);
    if (!dailyNudgeTime) {
      void reminders.requestPermission();
    }
  }

  return (
    <Stack>
      <NotificationBanner />
      <ListCard>
        <ListRow
          icon="calendar-clock-outline"
          title={t('reminders.settings.appointments')}
          description={t('reminders.settings.appointmentsDescription')}
          isOn={appointmentReminders}
          onPress={toggleAppointmentReminders}
        />
        <ListRow
          icon="sprout-outline"
          title={t('reminders.settings.nudge')}
          description={t('reminders.settings.nudgeDescription')}
          isOn={dailyNudgeTime !== null}
          onPress={toggleDailyNudge}
        />
        {dailyNudgeTime !== null && (
          <View style={styles.timeField}>
            <DateTimeField
              mode="time"
              label={t('reminders.settings.nudgeTime')}
              value={toLocalInstant(today, dailyNudgeTime)}
              onChange={time => setDailyNudgeTime(toLocalTime(time))}
            />
          </View>
        )}
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({ timeField: { paddingVertical: space.sm } });
