import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { AppScreenProps } from '../../navigation/routes';
import { NotificationSettings } from '../reminders/NotificationSettings';
import { AppointmentLoader } from './AppointmentLoader';
import { AppointmentSummary } from './AppointmentSummary';

/** What a reminder opens while the licence is expired. The notification itself omits the title and place. */
export function LockedAppointmentScreen({ route }: AppScreenProps<'LockedAppointment'>): ReactElement {
  const { t } = useTranslation();
  return (
    <AppointmentLoader id={route.params.id}>
      {(appointment, appointments) => (
        <Screen header={<ScreenHeader title={t('appointments.detail.title')} />}>
          <AppointmentSummary appointment={appointment} appointments={appointments} />
          <Notice icon="lock-outline" message={t('appointments.detail.locked')} />
          <NotificationSettings />
        </Screen>
      )}
    </AppointmentLoader>
  );
}
