import { getPlanState, planEnrolmentCollection } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentItemLoader } from '../../../components/ContentItemLoader';
import { useRecords } from '../../../hooks/useRecords';
import type { AppScreenProps } from '../../../navigation/routes';
import { PendingScreen } from '../PendingScreen';
import { ActivePlan } from './ActivePlan';
import { InactivePlan } from './InactivePlan';

export function ExercisePlanScreen({ route }: AppScreenProps<'ExercisePlan'>): ReactElement {
  const { t } = useTranslation();
  const enrolments = useRecords(planEnrolmentCollection);
  if (!enrolments) {
    return <PendingScreen title={t('exercise.plan.title')} />;
  }
  return (
    <ContentItemLoader type="plans" id={route.params.id} fallbackTitle={t('exercise.plan.title')}>
      {plan => {
        const state = getPlanState(plan, enrolments);
        // The key resets the scroll offset, so that a new stage's instructions are in view.
        return state.status === 'active' ? (
          <ActivePlan key={state.progress.stageIndex} state={state} />
        ) : (
          <InactivePlan state={state} status={state.status} />
        );
      }}
    </ContentItemLoader>
  );
}
