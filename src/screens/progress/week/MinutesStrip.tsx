import { computePeriodTotals, type DayLog, type LocalDate } from '@sorrel/domain';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';
import { MAX_HEADER_FONT_SCALE, radius, space } from '../../../constants/theme';
import { formatWeekdayAndDate } from '../../../helpers/dateFormats';
import { createUseStyles } from '../../../hooks/useTheme';
import { DaySprig } from '../DaySprig';
import { describeDay } from '../progressText';
import { TreatmentMarker } from '../TreatmentMarker';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
/** Keeps a two-minute exercise from filling the chart. */
const MIN_SCALE_MINUTES = 10;
const SPRIG_SIZE = 30;

function describeColumn(day: DayLog, t: TFunction): string {
  const minutes = t('progress.activeMinutes', { count: day.activeMinutes });
  return [formatWeekdayAndDate(parseISO(day.date)), minutes, describeDay(day, t)].join('. ');
}

/** `days` are Monday to Sunday. Each has a bar of its active minutes above its sprig. */
export function MinutesStrip({ days, today }: { days: DayLog[]; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekdayNames = t('calendar.weekdays', { returnObjects: true });
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(day => day.activeMinutes));
  return (
    <>
      <Stack accessible gap="none">
        <AppText variant="heading" color="primary" align="center">
          {t('progress.activeMinutes', { count: computePeriodTotals(days).activeMinutes })}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('progress.week.minutesHint')}
        </AppText>
      </Stack>
      <Stack row gap="xxs" align="stretch">
        {days.map((day, index) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={describeColumn(day, t)}
            aria-hidden={day.date > today}
            style={[styles.column, day.date === today && styles.today]}
          >
            {day.activeMinutes > 0 && (
              <AppText variant="captionStrong" color="teal" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {day.activeMinutes}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                day.activeMinutes > 0 && styles.filledBar,
                { height: (day.activeMinutes / scaleMinutes) * MAX_BAR_HEIGHT },
              ]}
            />
            <AppText
              variant="captionStrong"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {weekdayNames[index]}
            </AppText>
            <View style={styles.sprig}>
              {day.date <= today && <DaySprig doneAreas={day.doneAreas} size={SPRIG_SIZE} />}
              {day.date <= today && day.treatments.length > 0 && <TreatmentMarker style={styles.marker} />}
            </View>
          </View>
        ))}
      </Stack>
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  bar: { width: 22, minHeight: MIN_BAR_HEIGHT, borderRadius: 7, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.tealBright },
  sprig: { height: SPRIG_SIZE },
  marker: { position: 'absolute', right: -3, bottom: 0 },
}));
