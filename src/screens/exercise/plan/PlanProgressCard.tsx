import { getCompletedFraction, getPendingClearance, type PlanState } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Meter } from '../../../components/Meter';
import { SummaryCard } from '../../../components/SummaryCard';
import { space } from '../../../constants/theme';
import { formatPlanStatus } from './planTexts';

export function PlanProgressCard({ state }: { state: PlanState }): ReactElement {
  const { t } = useTranslation();
  const { plan, progress } = state;
  const stage = plan.stages[progress.stageIndex];
  const count = progress.sessionCount;
  return (
    <SummaryCard style={{ padding: space.md }}>
      <AppText variant="label" color="onSummaryAccent">
        {formatPlanStatus(state, t)}
      </AppText>
      <Meter fraction={getCompletedFraction(plan, progress)} trackColor="summaryBorder" />
      <AppText role="heading" variant="heading" color="onSummary">
        {stage?.title ?? t('exercise.plan.finishedTitle')}
      </AppText>

      <AppText color="onSummarySecondary">{stage?.description ?? t('exercise.plan.finishedMessage')}</AppText>
      {stage && (
        <AppText variant="label" color="onSummary">
          {getPendingClearance(plan, progress)
            ? t('exercise.plan.repeatsDone', { count })
            : t('exercise.plan.sessionsDone', { count, total: stage.workoutIds.length })}
        </AppText>
      )}
    </SummaryCard>
  );
}
