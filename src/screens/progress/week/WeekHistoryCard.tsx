import {
  AREAS,
  computePeriodTotals,
  getWeekPeriod,
  type DayLog,
  type LocalDate,
  type PeriodTotals,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { AREA_ICONS } from '../../../constants/icons';
import { formatPeriod } from '../progressText';

interface WeekRowProps {
  monday: LocalDate;
  totals: PeriodTotals;
  /** The active minutes that fill the bar. */
  scaleMinutes: number;
}

function WeekRow({ monday, totals, scaleMinutes }: WeekRowProps): ReactElement {
  const { t } = useTranslation();
  const title = formatPeriod(getWeekPeriod(monday), t);
  const minutes = t('progress.activeMinutes', { count: totals.activeMinutes });
  const areaDescriptions = AREAS.map(area =>
    t('progress.week.areaCount', {
      area: t(`vocabulary.areas.${area}`),
      count: totals.areas[area].completionCount,
    }),
  );
  return (
    <Stack accessible role="img" aria-label={[title, minutes, ...areaDescriptions].join('. ')} gap="xxs">
      <Stack row wrap justify="space-between">
        <AppText variant="label">{title}</AppText>
        <Stack row>
          {AREAS.map(area => (
            <Stack key={area} row gap="xxs">
              <Icon name={AREA_ICONS[area]} size={16} />
              <AppText variant="label">{totals.areas[area].completionCount}</AppText>
            </Stack>
          ))}
        </Stack>
      </Stack>
      <Meter fraction={totals.activeMinutes / scaleMinutes} color="tealBright" trackColor="tealSurface" />
      <AppText variant="caption" color="textSecondary">
        {minutes}
      </AppText>
    </Stack>
  );
}

export function WeekHistoryCard({
  daysByMonday,
}: {
  daysByMonday: Record<LocalDate, DayLog[]>;
}): ReactElement {
  const { t } = useTranslation();
  const weeks = Object.entries(daysByMonday)
    .map(([monday, days]) => ({ monday, totals: computePeriodTotals(days) }))
    .reverse();
  const scaleMinutes = Math.max(1, ...weeks.map(week => week.totals.activeMinutes));
  return (
    <SectionCard title={t('progress.week.history')}>
      {weeks.map(week => (
        <WeekRow key={week.monday} {...week} scaleMinutes={scaleMinutes} />
      ))}
    </SectionCard>
  );
}
