import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { AppScreenProps } from '../../navigation/routes';
import { NotificationSettings } from './NotificationSettings';
import { UpcomingReminders } from './UpcomingReminders';

export function RemindersScreen({ navigation }: AppScreenProps<'Reminders'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('reminders.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('appointments.add')}
          onPress={() => navigation.navigate('NewAppointment', {})}
        />
      }
    >
      <NotificationSettings />
      <UpcomingReminders />
    </Screen>
  );
}
