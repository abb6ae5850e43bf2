import { buildAgenda, toLocalDate } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../navigation/routes';
import { AppointmentSummary } from '../AppointmentSummary';
import { describeDayAndTime } from '../describeDates';
import { QuestionsCard } from '../questions/QuestionsCard';
import { AppointmentsByMonth, type AgendaViewProps } from './AppointmentsByMonth';

export function UpcomingView({ appointments, now }: AgendaViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [next, ...later] = buildAgenda(appointments, now).upcoming;

  if (!next) {
    return (
      <>
        <EmptyState
          icon="calendar-heart"
          title={t('appointments.noneUpcoming.title')}
          message={t('appointments.noneUpcoming.message')}
        />
        <QuestionsCard appointmentId={null} appointments={appointments} />
      </>
    );
  }
  const dayAndTime = describeDayAndTime(new Date(next.startsAt), toLocalDate(now), t);
  return (
    <>
      <Touchable
        label={t('appointments.nextLabel', { dayAndTime, title: next.title })}
        onPress={() => navigation.navigate('Appointment', { id: next.id })}
      >
        <AppointmentSummary appointment={next} appointments={appointments} hasChevron />
      </Touchable>
      <AppointmentsByMonth items={later} appointments={appointments} now={now} />
    </>
  );
}
