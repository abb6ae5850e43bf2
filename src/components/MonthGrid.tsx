import type { LocalDate } from '@sorrel/domain';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { MAX_HEADER_FONT_SCALE, space } from '../constants/theme';
import { createRequiredContext } from '../context/createRequiredContext';
import { formatMonthAndYear } from '../helpers/dateFormats';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface MonthGridProps {
  /** Any date in the month to show first. */
  initialMonth: LocalDate;
  /** The month of this date is the last that the user can reach. */
  maximumDate?: LocalDate;
  /** Called with a date in the month that the user moved to. */
  onMonthChange?: (month: LocalDate) => void;
  /** Usually returns a `MonthGridDay`. */
  renderDay: (date: LocalDate) => ReactElement;
}

// Calendar takes component types for its header and days. A context keeps those types stable across renders.
const [MonthGridContext, useMonthGrid] = createRequiredContext<MonthGridProps & { month: LocalDate }>(
  'MonthGridContext',
);

function MonthHeader({ addMonth }: { addMonth: (monthCount: number) => void }): ReactElement {
  const { t } = useTranslation();
  const { month, maximumDate } = useMonthGrid();
  const isLastMonth = maximumDate !== undefined && isSameMonth(parseISO(month), parseISO(maximumDate));
  return (
    <Stack style={styles.header}>
      <Stack row>
        <IconButton
          variant="tinted"
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <AppText
          role="heading"
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          fill
        >
          {formatMonthAndYear(parseISO(month))}
        </AppText>
        <IconButton
          variant="tinted"
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={isLastMonth}
          onPress={() => addMonth(1)}
        />
      </Stack>
      <Stack row gap="none" aria-hidden>
        {t('calendar.weekdays', { returnObjects: true }).map(weekday => (
          <AppText
            key={weekday}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            fill
          >
            {weekday}
          </AppText>
        ))}
      </Stack>
    </Stack>
  );
}

function DaySlot({ date }: { date?: DateData }): ReactElement | null {
  const { renderDay } = useMonthGrid();
  return date ? renderDay(date.dateString) : null;
}

/** One month, Monday first, with buttons for the adjacent months. */
export function MonthGrid(props: MonthGridProps): ReactElement {
  const [month, setMonth] = useState(props.initialMonth);

  function handleMonthChange({ dateString }: DateData): void {
    setMonth(dateString);
    props.onMonthChange?.(dateString);
  }

  return (
    <MonthGridContext value={{ ...props, month }}>
      <Calendar
        current={props.initialMonth}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={DaySlot}
        onMonthChange={handleMonthChange}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </MonthGridContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { paddingBottom: space.xs },
});
