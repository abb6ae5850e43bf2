import { getAppointmentDate, sortAppointments, toLocalDate, type LocalDate } from '@sorrel/domain';
import { parseISO } from 'date-fns/parseISO';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListRow';
import { MonthGrid } from '../../../components/MonthGrid';
import { MonthGridDay } from '../../../components/MonthGridDay';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stack } from '../../../components/Stack';
import { space } from '../../../constants/theme';
import { formatWeekdayAndDate } from '../../../helpers/dateFormats';
import { APPOINTMENT_ICONS } from '../appointmentIcons';
import { AppointmentRow } from './AppointmentRow';
import type { AgendaViewProps } from './AppointmentsByMonth';

const MARKER_SIZE = 16;
const MAX_MARKERS_PER_DAY = 2;

interface MonthViewProps extends AgendaViewProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthView({ appointments, now, selectedDate, onSelectDate }: MonthViewProps): ReactElement {
  const { t } = useTranslation();
  const appointmentsByDate = groupBy(sortAppointments(appointments), getAppointmentDate);
  const selectedAppointments = appointmentsByDate[selectedDate];

  function renderDay(date: LocalDate): ReactElement {
    const dayAppointments = appointmentsByDate[date];
    const isSelected = date === selectedDate;
    return (
      <MonthGridDay
        date={date}
        description={dayAppointments && t('appointments.count', { count: dayAppointments.length })}
        isToday={date === toLocalDate(now)}
        isSelected={isSelected}
        isHighlighted={dayAppointments !== undefined}
        onPress={() => onSelectDate(date)}
      >
        <Stack row gap="none" style={styles.markers}>
          {dayAppointments?.slice(0, MAX_MARKERS_PER_DAY).map(({ id, type }) => (
            <Icon
              key={id}
              name={APPOINTMENT_ICONS[type]}
              size={MARKER_SIZE}
              color={isSelected ? 'onPrimary' : 'primary'}
            />
          ))}
        </Stack>
      </MonthGridDay>
    );
  }

  return (
    <>
      <Card style={styles.grid}>
        <MonthGrid initialMonth={selectedDate} onMonthChange={onSelectDate} renderDay={renderDay} />
      </Card>
      <SectionHeading title={formatWeekdayAndDate(parseISO(selectedDate))} />
      {selectedAppointments ? (
        <ListCard>
          {selectedAppointments.map(appointment => (
            <AppointmentRow
              key={appointment.id}
              appointment={appointment}
              appointments={appointments}
              now={now}
            />
          ))}
        </ListCard>
      ) : (
        <AppText color="textSecondary">{t('appointments.noneOnDay')}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ grid: { padding: space.sm }, markers: { height: MARKER_SIZE } });
