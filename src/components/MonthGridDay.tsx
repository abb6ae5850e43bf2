import type { LocalDate } from '@sorrel/domain';
import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_HEADER_FONT_SCALE, radius } from '../constants/theme';
import { formatWeekdayAndDate } from '../helpers/dateFormats';
import { createUseStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface MonthGridDayProps {
  date: LocalDate;
  /** What `children` shows, for a screen reader. */
  description?: string;
  isToday: boolean;
  isSelected: boolean;
  /** Tints a day that has entries. */
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** A marker below the day's number. A selected day has the `primary` colour behind it. */
  children?: ReactNode;
}

export function MonthGridDay({
  date,
  description,
  isToday,
  isSelected,
  isHighlighted,
  disabled,
  onPress,
  children,
}: MonthGridDayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = parseISO(date);
  return (
    <Touchable
      testID="calendar-day"
      label={compact([formatWeekdayAndDate(day), isToday && t('calendar.today'), description]).join('. ')}
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.day,
        isHighlighted && styles.highlighted,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant={isToday || isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {day.getDate()}
      </AppText>
      {children}
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  day: {
    alignSelf: 'stretch',
    minWidth: 0,
    marginHorizontal: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  highlighted: { backgroundColor: colors.leafSurface },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
