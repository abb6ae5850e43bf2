import { hasAppointmentEnded, listOccurrences, toLocalTime, type Appointment } from '@sorrel/domain';
import { format } from 'date-fns/format';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { radius, space } from '../../../constants/theme';
import { formatWeekdayAndDate } from '../../../helpers/dateFormats';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createUseStyles } from '../../../hooks/useTheme';
import { useAppNavigation } from '../../../navigation/routes';

interface AppointmentRowProps {
  appointment: Appointment;
  appointments: readonly Appointment[];
  now: Date;
}

export function AppointmentRow({ appointment, appointments, now }: AppointmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const { id, title, place } = appointment;
  const start = new Date(appointment.startsAt);
  const hasEnded = hasAppointmentEnded(appointment, now);
  const dateColor = hasEnded ? 'textSecondary' : 'primary';
  const typeTitle = t(`appointments.types.${appointment.type}.title`);
  const occurrences = listOccurrences(appointment, appointments);
  const details = compact([
    toLocalTime(start),
    typeTitle !== title && typeTitle,
    occurrences.length > 1 &&
      t('common.countOfTotal', { count: occurrences.indexOf(appointment) + 1, total: occurrences.length }),
  ]).join(' · ');

  return (
    <Touchable
      label={compact([title, formatWeekdayAndDate(start), details, place]).join('. ')}
      onPress={() => navigation.navigate('Appointment', { id })}
      style={[styles.row, isLargeText && styles.stacked]}
    >
      <Stack
        row={isLargeText}
        gap={isLargeText ? 'xs' : 'none'}
        align="center"
        style={[styles.date, hasEnded && styles.pastDate]}
      >
        <AppText variant="captionStrong" color={dateColor}>
          {format(start, 'EEE')}
        </AppText>
        <AppText variant="subheading" color={dateColor}>
          {start.getDate()}
        </AppText>
      </Stack>
      <Stack fill={!isLargeText} gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="captionStrong" color="teal">
          {details}
        </AppText>
        {place !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {place}
          </AppText>
        )}
      </Stack>
      {!isLargeText && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  date: { minWidth: 52, padding: space.xs, borderRadius: radius.button, backgroundColor: colors.leafSurface },
  pastDate: { backgroundColor: colors.skeleton },
}));
