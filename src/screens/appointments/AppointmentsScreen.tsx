import { appointmentCollection, toLocalDate } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Segments } from '../../components/Segments';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { SyncNotice } from '../../components/SyncNotice';
import { useCurrentMinute } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import type { AppScreenProps } from '../../navigation/routes';
import { NotificationBanner } from '../reminders/NotificationBanner';
import { MonthView } from './list/MonthView';
import { PastView } from './list/PastView';
import { UpcomingView } from './list/UpcomingView';

const VIEWS = ['upcoming', 'past', 'month'] as const;

export function AppointmentsScreen({ navigation }: AppScreenProps<'Appointments'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const appointments = useRecords(appointmentCollection);
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const [selectedDate, setSelectedDate] = useState(toLocalDate(now));

  function openForm(): void {
    navigation.navigate('NewAppointment', { date: view === 'month' ? selectedDate : undefined });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('appointments.title')} />}
      footer={<Button icon="plus" label={t('appointments.add')} onPress={openForm} />}
    >
      <Segments
        label={t('appointments.views.label')}
        options={VIEWS.map(value => ({ value, label: t(`appointments.views.${value}`) }))}
        selectedValue={view}
        onSelect={setView}
      />
      <NotificationBanner />
      <SyncNotice />
      {!appointments && <Skeleton />}
      {/* Hidden instead of unmounted, which would discard a question that is being typed. */}
      <Stack style={{ display: view === 'upcoming' ? 'flex' : 'none' }}>
        {appointments && <UpcomingView appointments={appointments} now={now} />}
      </Stack>
      {appointments && view === 'past' && <PastView appointments={appointments} now={now} />}
      {appointments && view === 'month' && (
        <MonthView
          appointments={appointments}
          now={now}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      )}
    </Screen>
  );
}
