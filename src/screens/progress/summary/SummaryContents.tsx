import { computePeriodTotals, listOpenQuestions, questionCollection, type Period } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { SectionCard } from '../../../components/SectionCard';
import { Skeleton } from '../../../components/Skeleton';
import { AREA_ICONS } from '../../../constants/icons';
import { useRecords } from '../../../hooks/useRecords';
import { IconLine } from '../IconLine';
import { formatPeriod } from '../progressText';
import { useDayLogs } from '../useDayLogs';

export function SummaryContents({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const days = useDayLogs(period);
  const questions = useRecords(questionCollection);
  if (!days || !questions) {
    return <Skeleton count={1} height={220} />;
  }

  const { checkInCount, activeMinutes } = computePeriodTotals(days);
  const treatmentDayCount = days.filter(day => day.treatments.length > 0).length;
  return (
    <SectionCard title={t('progress.summary.contents')} accessory={<Badge label={formatPeriod(period, t)} />}>
      <IconLine icon="calendar-heart" text={t('progress.summary.treatments', { count: treatmentDayCount })} />
      <IconLine icon="chart-line" text={t('progress.summary.checkIns', { count: checkInCount })} />
      <IconLine icon={AREA_ICONS.exercise} text={t('progress.summary.activity', { count: activeMinutes })} />
      <IconLine
        icon="comment-question-outline"
        text={t('progress.summary.questions', { count: listOpenQuestions(questions).length })}
      />
    </SectionCard>
  );
}
