import { appointmentCollection, type Appointment } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemLoader } from '../../components/ItemLoader';
import { useRecords } from '../../hooks/useRecords';

interface AppointmentLoaderProps {
  id: string;
  children: (appointment: Appointment, appointments: Appointment[]) => ReactElement;
}

/** Renders the loading screen, the screen for a deleted appointment, or `children`. */
export function AppointmentLoader({ id, children }: AppointmentLoaderProps): ReactElement {
  const { t } = useTranslation();
  const appointments = useRecords(appointmentCollection);
  return (
    <ItemLoader
      items={appointments}
      id={id}
      fallbackTitle={t('appointments.detail.title')}
      missingState={{
        icon: 'calendar-remove-outline',
        title: t('appointments.missing.title'),
        message: t('appointments.missing.message'),
      }}
    >
      {children}
    </ItemLoader>
  );
}
