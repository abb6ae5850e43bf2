import { addLocalDays, toLocalInstant, type AppointmentFields } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useClock';
import { useLocalMutation } from '../../hooks/useLocalWrite';
import type { AppScreenProps } from '../../navigation/routes';
import { addAppointments } from '../../session/appointmentActions';
import { AppointmentForm } from './form/AppointmentForm';
import { RepeatFields } from './form/RepeatFields';

const DEFAULT_START_TIME = '09:00';

export function NewAppointmentScreen({ route }: AppScreenProps<'NewAppointment'>): ReactElement {
  const { t } = useTranslation();
  const tomorrow = addLocalDays(useToday(), 1);
  const saveAppointments = useLocalMutation(addAppointments);
  const initialFields: AppointmentFields = {
    title: '',
    type: 'consultation',
    startsAt: toLocalInstant(route.params.date ?? tomorrow, DEFAULT_START_TIME).toISOString(),
    place: '',
    reminderLeadMin: 60,
  };
  return (
    <AppointmentForm
      title={t('appointments.form.newTitle')}
      initialFields={initialFields}
      isSaving={saveAppointments.isPending}
      isSaved={saveAppointments.isSuccess}
      onSubmit={(fields, repeat) => saveAppointments.mutate({ fields, repeat })}
    >
      <RepeatFields />
    </AppointmentForm>
  );
}
