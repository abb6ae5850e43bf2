import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/appContexts';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { AppScreenProps } from '../../navigation/routes';
import { deleteAppointments } from '../../session/appointmentActions';
import { AppointmentLoader } from './AppointmentLoader';
import { AppointmentDetail } from './detail/AppointmentDetail';

export function AppointmentScreen({ navigation, route }: AppScreenProps<'Appointment'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // Owned here: the deletion unmounts AppointmentDetail, and an unmounted component gets no onSuccess.
  const removeAppointments = useLocalWrite(deleteAppointments);

  function handleDeleted(): void {
    showToast(t('appointments.delete.done'));
    navigation.goBack();
  }

  return (
    <AppointmentLoader id={route.params.id}>
      {(appointment, appointments) => (
        <AppointmentDetail
          key={appointment.id}
          appointment={appointment}
          appointments={appointments}
          onDelete={selected => removeAppointments(selected, { onSuccess: handleDeleted })}
        />
      )}
    </AppointmentLoader>
  );
}
