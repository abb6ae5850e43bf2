import { AREAS, hasDayEntries, toLocalDate, type LocalDate } from '@sorrel/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { MonthGrid } from '../../../components/MonthGrid';
import { MonthGridDay } from '../../../components/MonthGridDay';
import { Stack } from '../../../components/Stack';
import { space } from '../../../constants/theme';
import { formatWeekdayAndDate } from '../../../helpers/dateFormats';
import { DaySprig } from '../DaySprig';
import { describeDay } from '../progressText';
import { TreatmentMarker } from '../TreatmentMarker';
import { useDayLogs } from '../useDayLogs';
import { DayDetails } from './DayDetails';

const SPRIG_SIZE = 28;

function MonthLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack row wrap justify="center" aria-hidden>
      {AREAS.map(area => (
        <Stack key={area} row gap="xxs">
          <DaySprig doneAreas={[area]} size={20} />
          <AppText variant="caption" color="textSecondary">
            {t(`vocabulary.areas.${area}`)}
          </AppText>
        </Stack>
      ))}
      <Stack row gap="xs">
        <TreatmentMarker />
        <AppText variant="caption" color="textSecondary">
          {t('progress.treatment')}
        </AppText>
      </Stack>
    </Stack>
  );
}

export function MonthView({ today, signUpDate }: { today: LocalDate; signUpDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(today);
  const [selectedDate, setSelectedDate] = useState(today);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const days = useDayLogs({
    firstDate: toLocalDate(startOfMonth(parseISO(month))),
    lastDate: toLocalDate(endOfMonth(parseISO(month))),
  });
  const selectedDay = days?.find(day => day.date === selectedDate);

  function showDay(date: LocalDate): void {
    setSelectedDate(date);
    setIsSheetVisible(true);
  }

  function renderDay(date: LocalDate): ReactElement {
    const day = days?.find(candidate => candidate.date === date);
    const isInHistory = (date >= signUpDate && date <= today) || (day !== undefined && hasDayEntries(day));
    const isSelected = isSheetVisible && date === selectedDate;
    const sprigColor = isSelected ? 'onPrimary' : undefined;
    return (
      <MonthGridDay
        date={date}
        description={day && isInHistory ? describeDay(day, t) : undefined}
        isToday={date === today}
        isSelected={isSelected}
        isHighlighted={day?.doneAreas.length === AREAS.length}
        disabled={!isInHistory}
        onPress={() => showDay(date)}
      >
        <View style={styles.sprig}>
          {day && isInHistory && (
            <DaySprig
              doneAreas={day.doneAreas}
              size={SPRIG_SIZE}
              color={sprigColor}
              outlineColor={sprigColor}
            />
          )}
          {day && isInHistory && day.treatments.length > 0 && <TreatmentMarker style={styles.marker} />}
        </View>
      </MonthGridDay>
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <MonthGrid initialMonth={today} maximumDate={today} onMonthChange={setMonth} renderDay={renderDay} />
        <MonthLegend />
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('progress.day.hint')}
      </AppText>
      <BottomSheet
        title={formatWeekdayAndDate(parseISO(selectedDate))}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {selectedDay && <DayDetails day={selectedDay} />}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  sprig: { height: SPRIG_SIZE + space.xxs },
  marker: { position: 'absolute', right: -4, bottom: 2 },
});
