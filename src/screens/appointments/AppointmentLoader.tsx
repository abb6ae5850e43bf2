import { appointmentCollection, type Appointment } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GoBackButton } from '../../components/GoBackButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useRecords } from '../../hooks/useRecords';

interface AppointmentLoaderProps {
  id: string;
  children: (appointment: Appointment, appointments: Appointment[]) => ReactElement;
}

/** Renders the loading screen, the screen for a deleted appointment, or `children`. */
export function AppointmentLoader({ id, children }: AppointmentLoaderProps): ReactElement {
  const { t } = useTranslation();
  const appointments = useRecords(appointmentCollection);
  const appointment = appointments?.find(candidate => candidate.id === id);

  if (appointments && appointment) {
    return children(appointment, appointments);
  }
  return (
    <Screen header={<ScreenHeader title={t('appointments.detail.title')} />}>
      {appointments ? (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('appointments.missing.title')}
          message={t('appointments.missing.message')}
        >
          <GoBackButton />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
