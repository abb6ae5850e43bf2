import { appointmentCollection, findNextAppointment } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useSummaryStyles } from '../../components/SummaryCard';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/routes';
import { describeDayAndTime } from './describeDates';

interface TileProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ label, onPress, children }: TileProps): ReactElement {
  const summaryStyles = useSummaryStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={label} onPress={onPress} style={[summaryStyles.tile, styles.tile]}>
      <Icon name="calendar-clock-outline" size={22} color="onSummaryAccent" />
      {/* One line, so that a long title never pushes the goals off the screen. */}
      <AppText variant="caption" color="onSummary" numberOfLines={isLargeText ? undefined : 1} fill>
        {children}
      </AppText>
      <Icon name="chevron-right" size={22} color="onSummary" />
    </Touchable>
  );
}

/** The line in Today's summary card. */
export function NextAppointmentTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const today = useToday();
  const appointments = useRecords(appointmentCollection);
  const next = appointments && findNextAppointment(appointments, now);

  if (!next) {
    const label = t(appointments ? 'appointments.noneUpcoming.title' : 'appointments.title');
    return (
      <Tile label={label} onPress={() => navigation.navigate('Appointments')}>
        {label}
      </Tile>
    );
  }
  const dayAndTime = describeDayAndTime(new Date(next.startsAt), today, t);
  return (
    <Tile
      label={t('appointments.nextLabel', { dayAndTime, title: next.title })}
      onPress={() => navigation.navigate('Appointment', { id: next.id })}
    >
      <AppText variant="label" color="onSummary">
        {dayAndTime}
      </AppText>
      {` · ${next.title}`}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
});
