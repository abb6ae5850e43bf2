import { addLocalDays, getTrailingPeriod, getWeekPeriod, reviewWeek, type LocalDate } from '@sorrel/domain';
import { daysInWeek } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import pickBy from 'lodash/pickBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { MAX_HEADER_FONT_SCALE, space } from '../../../constants/theme';
import { formatPeriod } from '../progressText';
import { useDayLogs } from '../useDayLogs';
import { AreaTotalsCard } from './AreaTotalsCard';
import { MinutesStrip } from './MinutesStrip';
import { WeekHistoryCard } from './WeekHistoryCard';
import { WeekReviewCard } from './WeekReviewCard';

const HISTORY_WEEK_COUNT = 6;

export function WeekView({ today, signUpDate }: { today: LocalDate; signUpDate: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(today);
  const week = getWeekPeriod(selectedDate);
  const previousMonday = addLocalDays(week.firstDate, -daysInWeek);
  const firstMonday = getWeekPeriod(signUpDate).firstDate;
  const isCurrentWeek = week.lastDate >= today;

  const days = useDayLogs(getTrailingPeriod(week.lastDate, HISTORY_WEEK_COUNT));
  const daysByMonday = groupBy(days, day => getWeekPeriod(day.date).firstDate);
  const weekDays = daysByMonday[week.firstDate];

  return (
    <>
      <Card style={{ padding: space.sm }}>
        <Stack row>
          <IconButton
            variant="tinted"
            icon="chevron-left"
            label={t('progress.week.previous')}
            disabled={week.firstDate <= firstMonday}
            onPress={() => setSelectedDate(previousMonday)}
          />
          <AppText
            role="heading"
            aria-live="polite"
            variant="subheading"
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            fill
          >
            {isCurrentWeek ? t('progress.week.current') : formatPeriod(week, t)}
          </AppText>
          <IconButton
            variant="tinted"
            icon="chevron-right"
            label={t('progress.week.next')}
            disabled={isCurrentWeek}
            onPress={() => setSelectedDate(addLocalDays(week.firstDate, daysInWeek))}
          />
        </Stack>
        {weekDays ? <MinutesStrip days={weekDays} today={today} /> : <Skeleton count={1} height={230} />}
      </Card>
      {weekDays ? (
        <>
          <WeekReviewCard
            notes={reviewWeek(
              weekDays.filter(day => day.date <= today),
              daysByMonday[previousMonday] ?? [],
            )}
            isCurrentWeek={isCurrentWeek}
          />
          <AreaTotalsCard days={weekDays} />
          {week.firstDate > firstMonday && (
            <WeekHistoryCard daysByMonday={pickBy(daysByMonday, (_days, monday) => monday >= firstMonday)} />
          )}
        </>
      ) : (
        <Skeleton />
      )}
    </>
  );
}
