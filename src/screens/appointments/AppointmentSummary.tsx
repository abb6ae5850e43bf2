import { listOccurrences, toLocalTime, type Appointment } from '@sorrel/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Meter } from '../../components/Meter';
import { Stack } from '../../components/Stack';
import { SummaryCard, useSummaryStyles } from '../../components/SummaryCard';
import type { IconName } from '../../constants/icons';
import { space } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { APPOINTMENT_ICONS } from './appointmentIcons';
import { describeDayDistance } from './describeDates';

function SummaryLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Stack row align="flex-start">
      {!isLargeText && <Icon name={icon} size={22} color="onSummaryAccent" />}
      <AppText color="onSummary" fill>
        {text}
      </AppText>
    </Stack>
  );
}

interface AppointmentSummaryProps {
  appointment: Appointment;
  appointments: readonly Appointment[];
  /** For a card inside a control that opens the appointment. */
  hasChevron?: boolean;
}

/** The dark card with an appointment's title, time and place, and its position in a series. */
export function AppointmentSummary({
  appointment,
  appointments,
  hasChevron,
}: AppointmentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const summaryStyles = useSummaryStyles();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const start = new Date(appointment.startsAt);
  const typeTitle = t(`appointments.types.${appointment.type}.title`);
  const occurrences = listOccurrences(appointment, appointments);
  const position = occurrences.indexOf(appointment) + 1;

  return (
    <SummaryCard style={styles.card}>
      <Stack row>
        <Stack fill gap="xxs">
          <AppText variant="label" color="highlight">
            {describeDayDistance(start, today, t)}
          </AppText>
          <AppText variant={isLargeText ? 'bodyStrong' : 'heading'} color="onSummary">
            {appointment.title}
          </AppText>
        </Stack>
        {hasChevron && !isLargeText && <Icon name="chevron-right" color="onSummary" />}
      </Stack>
      <Stack style={summaryStyles.tile}>
        <SummaryLine icon="calendar-outline" text={format(start, 'EEEE, d MMMM yyyy')} />
        <SummaryLine icon="clock-outline" text={toLocalTime(start)} />
        {typeTitle !== appointment.title && (
          <SummaryLine icon={APPOINTMENT_ICONS[appointment.type]} text={typeTitle} />
        )}
        {appointment.place !== '' && <SummaryLine icon="map-marker-outline" text={appointment.place} />}
      </Stack>
      {occurrences.length > 1 && (
        <Stack gap="xs">
          <AppText variant="label" color="onSummarySecondary">
            {t('appointments.seriesPosition', { position, total: occurrences.length })}
          </AppText>
          <Meter fraction={position / occurrences.length} trackColor="summaryTile" />
        </Stack>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
