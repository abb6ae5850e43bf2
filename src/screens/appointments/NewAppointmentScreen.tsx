import { addLocalDays, toLocalInstant, type AppointmentFields } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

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
  const [draftId] = useState(() => createUuid());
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
      onSubmit={(fields, repeat) => saveAppointments.mutate({ draftId, fields, repeat })}
    >
      <RepeatFields />
    </AppointmentForm>
  );
}
