import { PERIOD_WEEK_COUNTS, type PeriodWeekCount } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '../../components/Segments';

/** Long enough to hold a whole three-week chemotherapy cycle. */
export const DEFAULT_WEEK_COUNT = 4;

interface PeriodSegmentsProps {
  weekCount: PeriodWeekCount;
  onSelect: (weekCount: PeriodWeekCount) => void;
}

export function PeriodSegments({ weekCount, onSelect }: PeriodSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const options = PERIOD_WEEK_COUNTS.map(count => ({
    value: count,
    label: t('progress.weekCount', { count }),
  }));
  return (
    <Segments label={t('progress.period')} options={options} selectedValue={weekCount} onSelect={onSelect} />
  );
}
