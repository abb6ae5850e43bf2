import { listFollowingOccurrences, type Appointment, type AppointmentFields } from '@sorrel/domain';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '../../hooks/useLocalWrite';
import type { AppScreenProps } from '../../navigation/routes';
import { editAppointment } from '../../session/appointmentActions';
import { AppointmentLoader } from './AppointmentLoader';
import { AppointmentForm } from './form/AppointmentForm';
import { SeriesDialog } from './SeriesDialog';

interface AppointmentEditorProps {
  appointment: Appointment;
  followingCount: number;
}

function AppointmentEditor({ appointment, followingCount }: AppointmentEditorProps): ReactElement {
  const { t } = useTranslation();
  // Fixed at opening, so that a change from another device is not mistaken for an edit and overwritten.
  const [initialFields] = useState<AppointmentFields>(omit(appointment, 'id', 'series', 'updatedAt'));
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<Partial<AppointmentFields>>();
  const saveEdit = useLocalMutation(editAppointment);

  function saveChanges(changes: Partial<AppointmentFields>, includesFollowing: boolean): void {
    setUnconfirmedChanges(undefined);
    saveEdit.mutate({ appointment, changes, includesFollowing });
  }

  function handleSubmit(fields: AppointmentFields): void {
    const changes = pickBy(fields, (value, name) => value !== initialFields[name as keyof AppointmentFields]);
    if (followingCount > 0 && !isEmpty(changes)) {
      setUnconfirmedChanges(changes);
    } else {
      saveChanges(changes, false);
    }
  }

  return (
    <AppointmentForm
      title={t('appointments.form.editTitle')}
      initialFields={initialFields}
      isSaving={saveEdit.isPending}
      isSaved={saveEdit.isSuccess}
      onSubmit={handleSubmit}
    >
      {unconfirmedChanges && (
        <SeriesDialog
          icon="calendar-edit-outline"
          title={t('appointments.scope.editTitle')}
          message={t('appointments.scope.editMessage')}
          confirmLabel={t('appointments.scope.saveChanges')}
          followingCount={followingCount}
          onConfirm={includesFollowing => saveChanges(unconfirmedChanges, includesFollowing)}
          onCancel={() => setUnconfirmedChanges(undefined)}
        />
      )}
    </AppointmentForm>
  );
}

export function EditAppointmentScreen({ route }: AppScreenProps<'EditAppointment'>): ReactElement {
  return (
    <AppointmentLoader id={route.params.id}>
      {(appointment, appointments) => (
        <AppointmentEditor
          appointment={appointment}
          followingCount={listFollowingOccurrences(appointment, appointments).length}
        />
      )}
    </AppointmentLoader>
  );
}
