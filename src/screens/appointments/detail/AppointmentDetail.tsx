import { listFollowingOccurrences, type Appointment } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListCard, ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SyncNotice } from '../../../components/SyncNotice';
import { useAppNavigation } from '../../../navigation/routes';
import { AppointmentSummary } from '../AppointmentSummary';
import { QuestionsCard } from '../questions/QuestionsCard';
import { ReminderNotice } from '../ReminderNotice';
import { SeriesDialog } from '../SeriesDialog';
import { AddToCalendarRow } from './AddToCalendarRow';

interface AppointmentDetailProps {
  appointment: Appointment;
  appointments: readonly Appointment[];
  onDelete: (appointments: Appointment[]) => void;
}

export function AppointmentDetail({
  appointment,
  appointments,
  onDelete,
}: AppointmentDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const following = listFollowingOccurrences(appointment, appointments);

  function confirmDeletion(includesFollowing: boolean): void {
    setIsConfirmingDeletion(false);
    onDelete(includesFollowing ? [appointment, ...following] : [appointment]);
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={t('appointments.delete.action')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );
  const editButton = (
    <Button
      icon="pencil-outline"
      label={t('appointments.form.editTitle')}
      onPress={() => navigation.navigate('EditAppointment', { id: appointment.id })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('appointments.detail.title')} action={deleteButton} />}
      footer={editButton}
    >
      <AppointmentSummary appointment={appointment} appointments={appointments} />
      <ReminderNotice appointment={appointment} />
      <QuestionsCard appointmentId={appointment.id} appointments={appointments} />
      <ListCard>
        <AddToCalendarRow appointments={[appointment]} />
        {following.length > 0 && <AddToCalendarRow appointments={[appointment, ...following]} />}
        <ListRow
          icon="calendar-month-outline"
          title={t('appointments.detail.showAll')}
          onPress={() => navigation.navigate('Appointments', undefined, { pop: true })}
        />
      </ListCard>
      <SyncNotice />
      {isConfirmingDeletion && (
        <SeriesDialog
          isDestructive
          icon="trash-can-outline"
          title={t('appointments.delete.title')}
          message={t('appointments.delete.message')}
          confirmLabel={t('appointments.delete.confirm')}
          cancelLabel={t('appointments.delete.keep')}
          followingCount={following.length}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
